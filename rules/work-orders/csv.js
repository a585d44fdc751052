import { CATEGORY_NAMES, PRIORITY_NAMES, STATUS_NAMES } from './names.js';

export const CSV_FILE_NAME = 'work-orders.csv';

// The entry note is omitted, because it often holds a door code and exports get forwarded.
export const CSV_COLUMNS = [
  { key: 'number', title: 'Number', type: 'number' },
  { key: 'title', title: 'Title', type: 'text' },
  { key: 'propertyName', title: 'Property', type: 'text' },
  { key: 'unitLabel', title: 'Unit', type: 'text' },
  { key: 'tenantNames', title: 'Tenants', type: 'text' },
  {
    key: 'category',
    title: 'Category',
    type: 'text',
    getValue: (order) => CATEGORY_NAMES[order.category],
  },
  {
    key: 'priority',
    title: 'Priority',
    type: 'text',
    getValue: (order) => PRIORITY_NAMES[order.priority],
  },
  { key: 'status', title: 'Status', type: 'text', getValue: (order) => STATUS_NAMES[order.status] },
  { key: 'holdReason', title: 'On hold', type: 'text' },
  { key: 'createdOn', title: 'Created', type: 'date' },
  { key: 'targetOn', title: 'Target', type: 'date' },
  { key: 'daysOverdue', title: 'Days overdue', type: 'number' },
  { key: 'visitOn', title: 'Visit', type: 'date' },
  { key: 'closedOn', title: 'Closed', type: 'date' },
  { key: 'vendorName', title: 'Vendor', type: 'text' },
  { key: 'vendorPhone', title: 'Vendor phone', type: 'text' },
  { key: 'costCents', title: 'Cost', type: 'money' },
  { key: 'unpostedCents', title: 'Not in expenses', type: 'money' },
  { key: 'billedCents', title: 'Billed to tenant', type: 'money' },
  { key: 'description', title: 'Description', type: 'text' },
];
