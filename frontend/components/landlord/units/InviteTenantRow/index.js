import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui';

/** An invite belongs to a lease, so for a unit without an open lease this starts a new one. */
export default function InviteTenantRow({ unit, leases }) {
  const { t } = useTranslation('units');
  const openLease = leases.find((lease) => lease.status !== 'ended');
  const href = openLease ? `/leases/${openLease.id}` : `/leases/new?unitId=${unit.id}`;
  return (
    <Row
      icon="person-add-outline"
      tone="info"
      title={t('invite.title')}
      detail={t('invite.detail')}
      href={href}
    />
  );
}
