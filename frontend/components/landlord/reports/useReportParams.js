import { router } from 'expo-router';
import { useQueryParams } from '@/hooks/useQueryParams';
import { REPORT_NAMES, useReportPrefetch } from '@/store/endpoints/reports';

const toReportInput = ({ report, from, to, propertyId, by }) => ({
  name: REPORT_NAMES.includes(report) ? report : REPORT_NAMES[0],
  from,
  to,
  propertyId,
  by,
});

/**
 * Returns the input of `getReport` from the URL, and a function that changes the URL's parameters.
 * The server supplies the default dates.
 */
export function useReportParams() {
  const queryParams = useQueryParams();
  const prefetchReport = useReportPrefetch();

  function setParams(changes) {
    prefetchReport(toReportInput({ ...queryParams, ...changes }));
    // Navigation renders synchronously, so it is deferred until the request has been sent.
    setTimeout(() => router.setParams(changes));
  }

  return [toReportInput(queryParams), setParams];
}
