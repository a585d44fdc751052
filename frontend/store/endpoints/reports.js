import { defineMutation, defineQuery } from '../define-endpoint';

// Immer skips a frozen object, where it would otherwise traverse and freeze thousands of rows.
export const getReport = defineQuery('/reports/:name', { transformResponse: Object.freeze });
export const sendOverdueReminder = defineMutation('POST /leases/:id/overdue-reminder');
