import { api } from '../api';
import { defineMutation, defineQuery } from '../define-endpoint';

/** The first is the default. */
export const REPORT_NAMES = ['rent-roll', 'income-expense', 'delinquency'];

// Immer skips a frozen object, where it would otherwise traverse and freeze thousands of rows.
export const getReport = defineQuery('/reports/:name', { transformResponse: Object.freeze });
export const sendOverdueReminder = defineMutation('POST /leases/:id/overdue-reminder');

/** Returns a function that starts a `getReport` request, which the screen's query then joins. */
export const useReportPrefetch = () => api.usePrefetch(getReport.name, { force: true });
