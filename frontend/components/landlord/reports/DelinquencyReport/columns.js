import {
  AGING_COLUMNS,
  DELINQUENCY_COLUMNS,
  KIND_COLUMNS,
} from '@gablebook/rules/reports/delinquency.js';
import { t } from 'i18next';
import { Text } from '@/components/ui';
import { joinParts } from '@/services/formatting';
import { EMPTY_CELL } from '../report-text';
import { createScreenColumns, getUnitColumnOverrides } from '../table-columns';

const AGING_KEYS = AGING_COLUMNS.map(({ key }) => key);
const KIND_KEYS = KIND_COLUMNS.map(({ key }) => key);

export const SORT_KEYS = ['totalCents', 'daysLate', 'unitLabel', 'tenantNames'];

export const VIEW_KEYS = {
  age: ['tenantNames', 'unitLabel', 'daysLate', ...AGING_KEYS, 'totalCents', 'pendingCents'],
  kind: [
    'tenantNames',
    'unitLabel',
    ...KIND_KEYS,
    'totalCents',
    'lastPaymentCents',
    'lastPaymentOn',
  ],
};

const hideZero = (key) => ({
  width: 84,
  formatValue: (row) => (row[key] === 0 ? EMPTY_CELL : null),
});

const renderTenants = (row) => (
  <>
    <Text variant="tag" tone="text" numberOfLines={3}>
      {row.tenantNames}
    </Text>
    {row.isFormerTenant && (
      <Text variant="tiny" tone="warning">
        {t('reports:delinquency.formerTenant')}
      </Text>
    )}
  </>
);

export const createColumns = (report) =>
  createScreenColumns(DELINQUENCY_COLUMNS, {
    ...Object.fromEntries(
      [...AGING_KEYS, ...KIND_KEYS].map((key) => [key, { ...hideZero(key), dropOrder: 5 }]),
    ),
    tenantNames: {
      renderCell: renderTenants,
      formatValue: (row) =>
        joinParts(row.tenantNames, row.isFormerTenant && t('reports:delinquency.formerTenant')),
    },
    unitLabel: {
      width: report.propertyId ? 56 : 120,
      dropOrder: 4,
      ...getUnitColumnOverrides(report),
    },
    daysLate: { dropOrder: 3 },
    totalCents: { width: 84, getTone: () => 'danger' },
    pendingCents: {
      ...hideZero('pendingCents'),
      dropOrder: 2,
      getTone: (row) => (row.pendingCents > 0 ? 'info' : undefined),
    },
    lastPaymentCents: { dropOrder: 1 },
    lastPaymentOn: { dropOrder: 2 },
  });
