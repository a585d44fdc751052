import { toCalendarDate } from '@gablebook/rules/calendar.js';
import { DATE_RANGE_PRESETS } from '@gablebook/rules/date-ranges.js';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import DateRangeChip, { parseRange } from '@/components/common/filters/DateRangeChip';
import PropertyChip from '@/components/common/filters/PropertyChip';
import { Segments, useColumnStyle } from '@/components/ui';
import { useIsWide } from '@/hooks/useIsWide';
import { REPORT_NAMES } from '@/store/endpoints/reports';
import styles from './styles';

const DEFAULT_RANGES = {
  'rent-roll': DATE_RANGE_PRESETS.thisMonth,
  'income-expense': DATE_RANGE_PRESETS.last6Months,
  delinquency: () => ({}),
};

function getDisplayedRange({ name, from, to }, today) {
  const range = parseRange({ from, to });
  return range.from || range.to ? range : DEFAULT_RANGES[name](today);
}

/** Calls `onChange` with the URL parameters that changed. */
export default function ReportToolbar({ params, today = toCalendarDate(new Date()), onChange }) {
  const { t } = useTranslation('reports');
  const isWide = useIsWide();
  const options = REPORT_NAMES.map((value) => ({
    value,
    label: t(`${isWide ? 'titles' : 'shortTitles'}.${value}`),
  }));
  // The dates are reset, because another report's `from` would hide older debts in delinquency.
  const selectReport = (report) =>
    onChange({ report, from: undefined, to: undefined, by: undefined });
  return (
    <View style={[useColumnStyle(), styles.toolbar, isWide && styles.wideToolbar]}>
      <View style={isWide && styles.wideTabs}>
        <Segments
          tabs
          label={t('report')}
          options={options}
          value={params.name}
          onChange={selectReport}
        />
      </View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.chips}
      >
        <DateRangeChip
          value={getDisplayedRange(params, today)}
          today={today}
          allowUnbounded={params.name === 'delinquency'}
          onChange={onChange}
        />
        <PropertyChip
          value={params.propertyId}
          onChange={(propertyId) => onChange({ propertyId })}
        />
      </ScrollView>
    </View>
  );
}
