import { DELINQUENCY_COLUMNS } from '@gablebook/rules/reports/delinquency.js';
import { buildReportFileName } from '@gablebook/rules/reports/file-name.js';
import { INCOME_EXPENSE_COLUMNS } from '@gablebook/rules/reports/income-expense.js';
import { RENT_ROLL_COLUMNS } from '@gablebook/rules/reports/rent-roll.js';
import { renderCsv } from '../../http/csv.js';
import { route } from '../../http/routes.js';
import { getDelinquency } from './delinquency.js';
import { streamEntriesCsv } from './entries-csv.js';
import { getIncomeExpense, listIncomeExpenseRows } from './income-expense.js';
import { sendOverdueReminder } from './reminder.js';
import { getRentRoll } from './rent-roll.js';
import {
  delinquencyOut,
  entriesQuery,
  incomeExpenseOut,
  incomeExpenseQuery,
  reminderOut,
  rentRollOut,
  reportQuery,
} from './shapes.js';

/** Returns a report's JSON and CSV routes. `getTable(report)` returns the CSV's `{columns, rows}`. */
function createReportRoutes(name, { summary, answer, getReport, getTable, ...options }) {
  const sharedOptions = { access: 'landlord', query: reportQuery, ...options };
  return [
    route(`GET /reports/${name}`, {
      ...sharedOptions,
      summary,
      answer,
      validatesResponse: false,
      run: async (ctx, { query }) => ({ name, ...(await getReport(ctx, query)) }),
    }),
    route(`GET /reports/${name}.csv`, {
      ...sharedOptions,
      summary: `${summary}, as CSV`,
      produces: 'text/csv',
      async run(ctx, { query }, reply) {
        const report = await getReport(ctx, query);
        return renderCsv(reply, {
          fileName: buildReportFileName(name, report, 'csv'),
          ...getTable(report),
        });
      },
    }),
  ];
}

export const reportRoutes = [
  ...createReportRoutes('rent-roll', {
    summary: 'Every unit with its lease, deposit and balance as of `to`',
    answer: rentRollOut,
    getReport: getRentRoll,
    getTable: ({ rows }) => ({ columns: RENT_ROLL_COLUMNS, rows }),
  }),
  ...createReportRoutes('income-expense', {
    summary: 'Income and expenses by category, and by month or property',
    query: incomeExpenseQuery,
    answer: incomeExpenseOut,
    transaction: false,
    getReport: getIncomeExpense,
    getTable: (report) => ({
      columns: INCOME_EXPENSE_COLUMNS[report.by],
      rows: listIncomeExpenseRows(report),
    }),
  }),
  ...createReportRoutes('delinquency', {
    summary: 'Every lease with anything past due as of `to`, by age',
    answer: delinquencyOut,
    transaction: false,
    getReport: getDelinquency,
    getTable: ({ rows }) => ({ columns: DELINQUENCY_COLUMNS, rows }),
  }),
  route('GET /transactions.csv', {
    summary: "Every entry that matches the entry list's filters, oldest first, as CSV",
    access: 'landlord',
    query: entriesQuery,
    produces: 'text/csv',
    transaction: false,
    run: (ctx, { query }, reply) => streamEntriesCsv(ctx, query, reply),
  }),
  route('POST /leases/:id/overdue-reminder', {
    summary: "Remind a lease's tenants of what is past due",
    access: 'landlord',
    answer: reminderOut,
    limits: ({ params }, { user }) => [
      { key: `overdue reminder ${user.id} ${params.id}`, max: 3, minutes: 60 },
    ],
    run: (ctx, { params }) => sendOverdueReminder(ctx, params.id),
  }),
];
