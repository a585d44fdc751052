import { NO_PROPERTY } from '@gablebook/rules/inputs/books.js';
import { buildReportFileName } from '@gablebook/rules/reports/file-name.js';
import { ENTRY_COLUMNS, NO_PROPERTY_NAME } from '@gablebook/rules/reports/income-expense.js';
import { pageOf } from '../../db/pages.js';
import { sql } from '../../db/sql.js';
import { streamCsv } from '../../http/csv.js';
import { buildEntryConditions } from '../books/filters.js';
import { selectEntries } from '../books/queries.js';
import { loadScope } from './scope.js';

const OLDEST_FIRST = { keys: { date: 'date', seq: 'bigint' } };

/** Streams every entry that matches the entry list's `filters`. */
export async function streamEntriesCsv(ctx, filters, reply) {
  const propertyName =
    filters.propertyId === NO_PROPERTY
      ? NO_PROPERTY_NAME
      : (await loadScope(ctx, filters.propertyId)).propertyName;
  const query = sql`
    select seq, date, type, category, amount_cents, property_name, unit_label, tenant_names, note, receipt_id
    from (${selectEntries(ctx, await buildEntryConditions(ctx, filters))}) entries`;
  return streamCsv(reply, {
    fileName: buildReportFileName('entries', { ...filters, propertyName }, 'csv'),
    columns: ENTRY_COLUMNS,
    fetchPage: (page) => pageOf(ctx.db, query, OLDEST_FIRST, page),
  });
}
