import { formatMoney } from '@gablebook/rules/money.js';
import { formatClampedPlace } from '@gablebook/rules/place.js';
import { t } from 'i18next';
import { joinParts } from '@/services/formatting';

const toAlert = (lease, rowProps) => ({
  id: lease.id,
  tone: 'warning',
  detail: joinParts(formatClampedPlace(lease), lease.tenantNames),
  ...rowProps,
});

/** Returns the alerts of ended leases that still hold a deposit, then of leases that end soon. */
export const getLeaseAlerts = ({ unsettledDeposits, expiringLeases }) => [
  ...unsettledDeposits.map((lease) =>
    toAlert(lease, {
      icon: 'key-outline',
      title: t('tenancy:settlement.alert', { amount: formatMoney(lease.heldCents) }),
      href: `/ledger/${lease.id}`,
    }),
  ),
  ...expiringLeases.map((lease) =>
    toAlert(lease, {
      icon: 'document-text-outline',
      title: t('leases:endsIn', { count: lease.daysLeft }),
      href: `/leases/${lease.id}/renew`,
    }),
  ),
];
