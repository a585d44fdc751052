import { ENTRY_TYPES } from '@gablebook/rules/inputs/books.js';
import { checkDateRange } from '@gablebook/rules/inputs/date-range.js';
import { date, id, oneOf } from '@gablebook/rules/inputs/fields.js';
import { AGING_COLUMNS } from '@gablebook/rules/reports/delinquency.js';
import { RENT_ROLL_COLUMNS, UNIT_STATUS_NAMES } from '@gablebook/rules/reports/rent-roll.js';
import * as z from 'zod';
import { centsOut, dateOut, filterQuery, idOut } from '../../http/shapes.js';
import { entryFilters } from '../books/filters.js';

const GROUPINGS = ['month', 'property'];
const filters = { from: date(), to: date(), propertyId: id('Choose a property.') };

export const entriesQuery = filterQuery(entryFilters).superRefine(checkDateRange);
export const reportQuery = filterQuery(filters).superRefine(checkDateRange);
export const incomeExpenseQuery = filterQuery({ ...filters, by: oneOf(GROUPINGS) }).superRefine(
  checkDateRange,
);

/** The amounts that both a row and the totals have. */
export const RENT_ROLL_AMOUNTS = RENT_ROLL_COLUMNS.filter(({ type }) => type === 'money').map(
  ({ key }) => key,
);
export const DELINQUENCY_AMOUNTS = [
  ...AGING_COLUMNS.map(({ key }) => key),
  'totalCents',
  'rentCents',
  'lateFeeCents',
  'otherCents',
  'pendingCents',
];

const describeAmounts = (fields) => Object.fromEntries(fields.map((field) => [field, centsOut]));

const filtersOut = {
  name: z.string(),
  from: dateOut.nullable(),
  to: dateOut,
  today: dateOut,
  propertyId: idOut.nullable(),
  propertyName: z.string().nullable(),
};

const unitOut = {
  unitId: idOut,
  unitLabel: z.string(),
  propertyId: idOut,
  propertyName: z.string(),
};

export const rentRollOut = z.object({
  ...filtersOut,
  asOf: dateOut,
  rows: z.array(
    z.object({
      ...unitOut,
      beds: z.int(),
      baths: z.number(),
      status: z.enum(Object.keys(UNIT_STATUS_NAMES)),
      leaseId: idOut.nullable(),
      tenantNames: z.string().nullable(),
      startOn: dateOut.nullable(),
      endOn: dateOut.nullable(),
      monthToMonth: z.boolean(),
      endsSoon: z.boolean(),
      otherLeaseIds: z
        .array(idOut)
        .describe("The unit's other leases that owe money or hold a deposit."),
      ...describeAmounts(RENT_ROLL_AMOUNTS),
    }),
  ),
  totals: z.object({
    units: z.int(),
    occupied: z.int(),
    endingSoon: z.int(),
    vacancyLossCents: centsOut.describe('The monthly market rent of the vacant units.'),
    ...describeAmounts(RENT_ROLL_AMOUNTS),
  }),
});

export const delinquencyOut = z.object({
  ...filtersOut,
  asOf: dateOut,
  rows: z.array(
    z.object({
      ...unitOut,
      leaseId: idOut,
      tenantNames: z.string(),
      isFormerTenant: z.boolean(),
      daysLate: z.int(),
      lastPaymentOn: dateOut.nullable(),
      lastPaymentCents: centsOut.nullable(),
      ...describeAmounts(DELINQUENCY_AMOUNTS),
    }),
  ),
  totals: z.object(describeAmounts(DELINQUENCY_AMOUNTS)),
});

const netIncomeOut = describeAmounts(['incomeCents', 'expenseCents', 'netCents']);

export const incomeExpenseOut = z.object({
  ...filtersOut,
  by: z.enum(GROUPINGS),
  months: z.array(z.object({ month: z.string(), ...netIncomeOut })).optional(),
  properties: z
    .array(z.object({ propertyId: idOut.nullable(), propertyName: z.string(), ...netIncomeOut }))
    .optional(),
  categories: z.array(
    z.object({
      type: z.enum(ENTRY_TYPES),
      category: z.string(),
      inNetIncome: z.boolean(),
      scheduleELine: z.int().nullable(),
      amountCents: centsOut,
      entryCount: z.int(),
      previousCents: centsOut,
      amountsCents: z.array(centsOut).describe('One amount per item of `months` or `properties`.'),
    }),
  ),
  totals: z.object(netIncomeOut),
  unpostedCosts: z
    .object({ amountCents: centsOut, workOrderCount: z.int() })
    .describe('Work-order costs dated in the range that are not in the books yet.'),
  previous: z.object({ from: dateOut, to: dateOut, ...netIncomeOut }),
});

export const reminderOut = z.object({
  leaseId: idOut,
  amountCents: centsOut,
  recipientCount: z.int(),
});
