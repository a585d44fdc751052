import { placeName } from '@gablebook/rules/place.js';
import { t } from 'i18next';
import { joinParts } from '@/services/formatting';

export const getExpiringLeaseAlerts = ({ expiringLeases }) =>
  expiringLeases.map((lease) => ({
    id: lease.id,
    icon: 'document-text-outline',
    tone: 'warning',
    title: t('leases:endsIn', { count: lease.daysLeft }),
    detail: joinParts(placeName(lease), lease.tenantNames),
    href: `/leases/${lease.id}`,
  }));
