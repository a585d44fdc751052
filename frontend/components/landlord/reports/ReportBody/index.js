import { ScrollView, View } from 'react-native';
import { QueryBoundary, useColumnStyle } from '@/components/ui';
import DelinquencyReport from '../DelinquencyReport';
import IncomeReport from '../IncomeReport';
import RentRollReport from '../RentRollReport';
import styles from './styles';

const REPORT_COMPONENTS = {
  'rent-roll': RentRollReport,
  'income-expense': IncomeReport,
  delinquency: DelinquencyReport,
};

/** Renders the last loaded report, dimmed while `query` loads another. */
export default function ReportBody({ query }) {
  const columnStyle = useColumnStyle();
  const { data: report, isStale } = query;
  if (!report) {
    return (
      <ScrollView contentContainerStyle={columnStyle}>
        <QueryBoundary query={query} />
      </ScrollView>
    );
  }
  const Report = REPORT_COMPONENTS[report.name];
  return (
    <View aria-busy={isStale} style={[styles.body, isStale && styles.stale]}>
      {Boolean(query.error || query.cachedAt) && (
        <View style={[columnStyle, styles.banner]}>
          <QueryBoundary query={query} />
        </View>
      )}
      <Report report={report} />
    </View>
  );
}
