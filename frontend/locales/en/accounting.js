export default {
  entry: 'Entry',
  entryCount_one: '1 entry',
  entryCount_other: '{{count, number}} entries',
  types: { income: 'Income', expense: 'Expense' },
  add: { income: 'Add income', expense: 'Add expense' },
  edit: { income: 'Edit income', expense: 'Edit expense' },
  save: { income: 'Save income', expense: 'Save expense' },
  added: { income: 'Income of {{amount}} added', expense: 'Expense of {{amount}} added' },
  view: 'View',
  delete: 'Delete entry',
  confirmDelete: {
    title: 'Delete this entry of {{amount}}?',
    text: "It leaves your books and reports. This can't be undone.",
    workOrderText:
      "It leaves your books, your reports and its work order's costs. This can't be undone.",
  },
  exportCsv: 'Export CSV',
  searchLabel: 'Search note, tenant or amount',
  filters: {
    allTypes: 'All types',
    allCategories: 'All categories',
    inNetIncome: { true: 'In net income', false: 'Not in net income' },
    remove: 'Remove filter: {{label}}',
  },
  noProperty: 'No property',
  totals: { net: 'Net income', income: 'Income', expense: 'Expenses' },
  fields: {
    type: 'Type',
    category: 'Category',
    property: 'Property',
    note: 'Note',
    receipt: 'Receipt',
  },
  categoryHint: {
    scheduleE: 'Schedule E, line {{line}}',
    belowNet: 'Not part of net income',
    ledger:
      'For a lease in Gablebook, record the payment on its ledger instead, or it counts twice.',
  },
  hasReceipt: 'Receipt',
  addReceipt: 'Add a receipt',
  returned: 'Returned payment',
  workOrderLink: { title: 'Work order', detail: 'This expense is one of its costs' },
  ledgerLink: {
    title: 'Ledger of {{names}}',
    detail: 'A payment booked this entry. To change it, correct the payment there.',
  },
  empty: {
    title: 'Nothing in the books yet',
    text: 'Rent lands here by itself when it is paid. Add what you spend, with its receipt.',
    action: 'Add your first expense',
  },
  noResults: {
    title: 'No entries match',
    text: 'Try other dates or fewer filters.',
    action: 'Clear filters',
  },
};
