export const AGING_COLUMNS = [
  { key: 'days1To30Cents', title: '1–30 days', type: 'money' },
  { key: 'days31To60Cents', title: '31–60 days', type: 'money' },
  { key: 'days61To90Cents', title: '61–90 days', type: 'money' },
  { key: 'over90Cents', title: 'Over 90 days', type: 'money' },
];

export const KIND_COLUMNS = [
  { key: 'rentCents', title: 'Rent', type: 'money' },
  { key: 'lateFeeCents', title: 'Late fees', type: 'money' },
  { key: 'otherCents', title: 'Other charges', type: 'money' },
];

export const PENDING_COLUMN = { key: 'pendingCents', title: 'Pending', type: 'money' };

export const DELINQUENCY_COLUMNS = [
  { key: 'propertyName', title: 'Property', type: 'text' },
  { key: 'unitLabel', title: 'Unit', type: 'text' },
  { key: 'tenantNames', title: 'Tenants', type: 'text' },
  {
    key: 'isFormerTenant',
    title: 'Tenancy',
    type: 'text',
    getValue: (row) => (row.isFormerTenant ? 'Former' : 'Current'),
  },
  { key: 'daysLate', title: 'Days late', type: 'number' },
  ...AGING_COLUMNS,
  { key: 'totalCents', title: 'Total', type: 'money' },
  ...KIND_COLUMNS,
  PENDING_COLUMN,
  { key: 'lastPaymentOn', title: 'Last paid on', type: 'date' },
  { key: 'lastPaymentCents', title: 'Last payment', type: 'money' },
];
