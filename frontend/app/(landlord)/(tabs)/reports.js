import { useTranslation } from 'react-i18next';
import { describeScope } from '@/components/landlord/reports/report-text';
import ReportBody from '@/components/landlord/reports/ReportBody';
import ReportToolbar from '@/components/landlord/reports/ReportToolbar';
import { useExportActions } from '@/components/landlord/reports/useExportActions';
import { useReportParams } from '@/components/landlord/reports/useReportParams';
import { ScreenFrame } from '@/components/ui';
import { useIsWide } from '@/hooks/useIsWide';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { getReport } from '@/store/endpoints/reports';

export default function ReportsScreen() {
  const { t } = useTranslation('reports');
  const isWide = useIsWide();
  const [params, setParams] = useReportParams();
  const query = useScreenQuery(getReport, params);
  const { actions, sheetElement } = useExportActions(query);
  return (
    <ScreenFrame
      title={isWide ? t(`titles.${params.name}`) : t('navigation:reports')}
      subtitle={query.data && describeScope(query.data)}
      actions={actions}
    >
      <ReportToolbar params={params} today={query.data?.today} onChange={setParams} />
      <ReportBody query={query} />
      {sheetElement}
    </ScreenFrame>
  );
}
