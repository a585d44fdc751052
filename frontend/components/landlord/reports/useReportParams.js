import { useQueryParams } from '@/hooks/useQueryParams';

export const REPORT_NAMES = ['rent-roll', 'income-expense', 'delinquency'];

/** Returns the input of `getReport` from the URL. The server supplies the default dates. */
export function useReportParams() {
  const { report, from, to, propertyId, by } = useQueryParams();
  return {
    name: REPORT_NAMES.includes(report) ? report : REPORT_NAMES[0],
    from,
    to,
    propertyId,
    by,
  };
}
