import { buildReportFileName } from '@gablebook/rules/reports/file-name.js';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '@/components/modals';
import { useAction } from '@/hooks/useAction';
import { useCsvExport } from '@/hooks/useCsvExport';
import { useIsWide } from '@/hooks/useIsWide';
import { useSheet } from '@/hooks/useSheet';
import { useUser } from '@/hooks/useUser';
import { exportPdf } from '@/services/file-export';
import { buildReportPdf } from './print/report-pdf';
import { describeScope } from './report-text';

/** Returns the header `actions` that export the report on screen. A phone gets one, which opens a menu. */
export function useExportActions({ data: report, isStale }) {
  const { t } = useTranslation('reports');
  const isWide = useIsWide();
  const user = useUser();
  const sheet = useSheet();
  const reportCsv = useCsvExport();
  const entriesCsv = useCsvExport();
  const pdf = useAction(() => exportPdf(buildReportPdf(report, user.name)));
  const { name, from, to, propertyId, propertyName, by } = report ?? {};
  const disabled = !report || isStale;

  const formats = [
    {
      id: 'csv',
      icon: 'download-outline',
      busy: reportCsv.isPending,
      onPress: () =>
        reportCsv.run({
          url: `/reports/${name}.csv`,
          params: { from, to, propertyId, by },
          fileName: buildReportFileName(name, report, 'csv'),
        }),
    },
    name === 'income-expense' && {
      id: 'entries',
      icon: 'list-outline',
      busy: entriesCsv.isPending,
      onPress: () =>
        entriesCsv.run({
          url: '/transactions.csv',
          params: { from, to, propertyId },
          fileName: buildReportFileName('entries', { propertyName, from, to }, 'csv'),
        }),
    },
    { id: 'pdf', icon: 'print-outline', busy: pdf.isPending, onPress: pdf.run },
  ].filter(Boolean);

  const buttons = formats
    .map(({ id, ...format }) => ({
      ...format,
      disabled,
      label: t(`export.${id}`),
      primary: id === 'csv',
    }))
    .reverse();
  const isExporting = formats.some(({ busy }) => busy);
  const menuButton = {
    icon: isExporting ? 'hourglass-outline' : 'download-outline',
    label: t('export.title'),
    disabled: disabled || isExporting,
    onPress: () =>
      sheet.open(MenuSheet, {
        title: t(`titles.${name}`),
        subtitle: describeScope(report),
        items: formats.map(({ id, icon, onPress }) => ({
          icon,
          onPress,
          title: t(`export.${id}`),
          detail: t(`export.${id}Detail`),
        })),
      }),
  };
  return { actions: isWide ? buttons : [menuButton], sheetElement: sheet.element };
}
