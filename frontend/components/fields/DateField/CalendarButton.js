import { toCalendarDate, toLocalNoon } from '@gablebook/rules/calendar.js';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import Sheet from '@/components/modals/Sheet';
import { Button, IconButton } from '@/components/ui';
import { useSheet } from '@/hooks/useSheet';
import { color } from '@/styles/theme';

/** Android has a dialog of its own. On iOS the calendar goes in a sheet. */
export default function CalendarButton({ value, onChange, title, label }) {
  const sheet = useSheet();
  const onPick = (day) => onChange(toCalendarDate(day));

  function openCalendar() {
    Keyboard.dismiss();
    const initialDay = value ? toLocalNoon(value) : new Date();
    if (Platform.OS !== 'android') return sheet.open(CalendarSheet, { title, initialDay, onPick });
    return DateTimePickerAndroid.open({
      mode: 'date',
      value: initialDay,
      onChange: ({ type }, day) => type === 'set' && onPick(day),
    });
  }

  return (
    <>
      <IconButton
        variant="bare"
        icon="calendar-outline"
        tone="secondary"
        label={label}
        onPress={openCalendar}
      />
      {sheet.element}
    </>
  );
}

function CalendarSheet({ title, initialDay, onPick, onClose }) {
  const { t } = useTranslation();
  const [day, setDay] = useState(initialDay);
  const confirmDay = () => {
    onPick(day);
    onClose();
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('done')} onPress={confirmDay} />}
    >
      <DateTimePicker
        mode="date"
        display="inline"
        themeVariant="dark"
        accentColor={color.accent}
        value={day}
        onChange={(event, picked) => setDay(picked ?? day)}
      />
    </Sheet>
  );
}
