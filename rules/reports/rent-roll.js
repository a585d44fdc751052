export const UNIT_STATUS_NAMES = { occupied: 'Occupied', vacant: 'Vacant', archived: 'Deleted' };

/** A lease ends soon when it has no signed renewal and at most this many days left. */
export const ENDS_SOON_DAYS = 60;

export const RENT_ROLL_COLUMNS = [
  { key: 'propertyName', title: 'Property', type: 'text' },
  { key: 'unitLabel', title: 'Unit', type: 'text' },
  { key: 'beds', title: 'Beds', type: 'number' },
  { key: 'baths', title: 'Baths', type: 'number' },
  {
    key: 'status',
    title: 'Status',
    type: 'text',
    getValue: (row) => UNIT_STATUS_NAMES[row.status],
  },
  { key: 'tenantNames', title: 'Tenants', type: 'text' },
  { key: 'startOn', title: 'Lease start', type: 'date' },
  { key: 'endOn', title: 'Lease end', type: 'date' },
  {
    key: 'monthToMonth',
    title: 'Month to month',
    type: 'text',
    getValue: (row) => (row.monthToMonth ? 'Yes' : null),
  },
  { key: 'marketRentCents', title: 'Market rent', type: 'money' },
  { key: 'rentCents', title: 'Rent', type: 'money' },
  { key: 'depositHeldCents', title: 'Deposit held', type: 'money' },
  { key: 'balanceCents', title: 'Balance', type: 'money' },
  { key: 'otherBalanceCents', title: 'Other leases owe', type: 'money' },
  { key: 'otherDepositHeldCents', title: 'Other deposits', type: 'money' },
  { key: 'chargedCents', title: 'Charged', type: 'money' },
  { key: 'collectedCents', title: 'Collected', type: 'money' },
];
