import { dateRangeInput } from '@gablebook/rules/inputs/date-range.js';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/fields';
import { FormSheet } from '@/components/modals';
import { Grid } from '@/components/ui';
import { useInputForm } from '@/hooks/useInputForm';

export default function CustomRangeSheet({ value, onChange, onClose }) {
  const { t } = useTranslation('filters');
  const form = useInputForm({
    schema: dateRangeInput,
    defaultValues: { from: value.from ?? null, to: value.to ?? null },
    onSubmit(range) {
      onChange(range);
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      icon="calendar-outline"
      title={t('presets.custom')}
      submitLabel={t('apply')}
      onClose={onClose}
    >
      <Grid minWidth={160}>
        <DateField name="from" label={t('from')} />
        <DateField name="to" label={t('to')} />
      </Grid>
    </FormSheet>
  );
}
