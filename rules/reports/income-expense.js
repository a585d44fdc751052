import { BELOW_NET_CATEGORIES, CATEGORY_NAMES, SCHEDULE_E_LINES } from '../categories.js';

export const NO_PROPERTY_NAME = 'No property';

const RENTS_RECEIVED_LINE = 3;
const TYPE_NAMES = { income: 'Income', expense: 'Expense' };

export const isInNetIncome = (category) => !BELOW_NET_CATEGORIES.includes(category);

/** Returns the Schedule E line of `category`, or null if it is no part of net income. */
export const getScheduleELine = (category) =>
  isInNetIncome(category) ? (SCHEDULE_E_LINES[category] ?? RENTS_RECEIVED_LINE) : null;

const PROPERTY_COLUMN = { key: 'propertyName', title: 'Property', type: 'text' };

const AMOUNT_COLUMNS = [
  { key: 'type', title: 'Type', type: 'text', getValue: (row) => TYPE_NAMES[row.type] },
  {
    key: 'category',
    title: 'Category',
    type: 'text',
    getValue: (row) => CATEGORY_NAMES[row.category],
  },
  { key: 'amountCents', title: 'Amount', type: 'money' },
  {
    key: 'inNetIncome',
    title: 'In net income',
    type: 'text',
    getValue: (row) => (isInNetIncome(row.category) ? 'Yes' : 'No'),
  },
  {
    key: 'scheduleELine',
    title: 'Schedule E line',
    type: 'number',
    getValue: (row) => getScheduleELine(row.category),
  },
];

/** The summary's columns, keyed by the report's `by` parameter. */
export const INCOME_EXPENSE_COLUMNS = {
  month: [{ key: 'month', title: 'Month', type: 'date' }, ...AMOUNT_COLUMNS],
  property: [PROPERTY_COLUMN, ...AMOUNT_COLUMNS],
};

export const ENTRY_COLUMNS = [
  { key: 'date', title: 'Date', type: 'date' },
  ...AMOUNT_COLUMNS,
  PROPERTY_COLUMN,
  { key: 'unitLabel', title: 'Unit', type: 'text' },
  { key: 'tenantNames', title: 'Tenants', type: 'text' },
  { key: 'note', title: 'Note', type: 'text' },
  {
    key: 'receiptId',
    title: 'Receipt',
    type: 'text',
    getValue: (row) => (row.receiptId ? 'Yes' : null),
  },
];
