import { formatDate } from '@gablebook/rules/date-text.js';
import { RENT_ROLL_COLUMNS } from '@gablebook/rules/reports/rent-roll.js';
import { t } from 'i18next';
import { EMPTY_CELL } from '../report-text';
import { createScreenColumns, getUnitColumnOverrides } from '../table-columns';
import OccupancyPill from './OccupancyPill';

export const SORT_KEYS = ['unitLabel', 'balanceCents', 'rentCents', 'endOn', 'tenantNames'];

export const VIEW_KEYS = {
  leases: [
    'unitLabel',
    'status',
    'tenantNames',
    'endOn',
    'marketRentCents',
    'rentCents',
    'depositHeldCents',
    'balanceCents',
    'otherBalanceCents',
  ],
  collections: [
    'unitLabel',
    'tenantNames',
    'chargedCents',
    'collectedCents',
    'balanceCents',
    'otherBalanceCents',
    'otherDepositHeldCents',
  ],
};

export const formatLeaseEnd = ({ monthToMonth, endOn }) =>
  monthToMonth
    ? t('reports:rentRoll.monthToMonth')
    : t('reports:rentRoll.ends', { date: formatDate(endOn) });

const hideWithoutLease = (row) => (row.leaseId ? null : EMPTY_CELL);
const getDebtTone = (cents) => (cents > 0 ? 'danger' : undefined);

export const createColumns = (report) =>
  createScreenColumns(RENT_ROLL_COLUMNS, {
    unitLabel: { width: report.propertyId ? 64 : 166, ...getUnitColumnOverrides(report) },
    status: { width: 108, dropOrder: 2, renderCell: (row) => <OccupancyPill row={row} /> },
    tenantNames: { dropOrder: 6 },
    endOn: {
      dropOrder: 5,
      getValue: (row) => (row.monthToMonth ? null : row.endOn),
      formatValue: (row) => (row.monthToMonth ? formatLeaseEnd(row) : null),
      getTone: (row) => (row.endsSoon ? 'warning' : undefined),
    },
    marketRentCents: { dropOrder: 1 },
    rentCents: { formatValue: hideWithoutLease },
    depositHeldCents: { dropOrder: 3, formatValue: hideWithoutLease },
    balanceCents: {
      formatValue: hideWithoutLease,
      getTone: (row) => getDebtTone(row.balanceCents),
    },
    otherBalanceCents: {
      dropOrder: 4,
      isHiddenWhenZero: true,
      getTone: (row) => getDebtTone(row.otherBalanceCents),
    },
    otherDepositHeldCents: { dropOrder: 1, isHiddenWhenZero: true },
  });
