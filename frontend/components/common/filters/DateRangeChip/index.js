import { DATE_RANGE_PRESETS } from '@gablebook/rules/date-ranges.js';
import { date } from '@gablebook/rules/inputs/fields.js';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '@/components/modals';
import { Chip } from '@/components/ui';
import { useSheet } from '@/hooks/useSheet';
import { formatDateRange } from '@/services/formatting';
import CustomRangeSheet from './CustomRangeSheet';

const UNBOUNDED_PRESET = { allDates: () => ({ from: undefined, to: undefined }) };

const dateSchema = date();

/** Omits a malformed date from the URL. The screen's query shows the server's error for it. */
export const parseRange = ({ from, to }) => ({
  from: dateSchema.safeParse(from).data,
  to: dateSchema.safeParse(to).data,
});

/** Selects the `{from, to}` range `value` by preset or by typing. `allowUnbounded` adds "All dates". */
export default function DateRangeChip({ value, today, allowUnbounded, onChange }) {
  const { t } = useTranslation('filters');
  const sheet = useSheet();
  const range = parseRange(value);
  const presets = { ...(allowUnbounded && UNBOUNDED_PRESET), ...DATE_RANGE_PRESETS };
  const isSelected = ({ from, to }) => from === range.from && to === range.to;
  // Presets can coincide. In January, the last match is "Last year", not "Last 12 full months".
  const presetName = Object.keys(presets).findLast((name) => isSelected(presets[name](today)));
  const label = presetName ? t(`presets.${presetName}`) : formatDateRange(range);

  const openPresets = () =>
    sheet.open(OptionSheet, {
      title: t('dates'),
      options: [...Object.keys(presets), 'custom'].map((name) => ({
        value: name,
        label: t(`presets.${name}`),
      })),
      value: presetName ?? 'custom',
      onChange: (name) =>
        name === 'custom'
          ? sheet.open(CustomRangeSheet, { value: range, onChange })
          : onChange(presets[name](today)),
    });

  return (
    <>
      <Chip
        label={label}
        aria-label={`${t('dates')}: ${label}`}
        icon="chevron-down"
        onPress={openPresets}
      />
      {sheet.element}
    </>
  );
}
