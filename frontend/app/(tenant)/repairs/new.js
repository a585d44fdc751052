import { formatClampedPlace } from '@gablebook/rules/place.js';
import { useTranslation } from 'react-i18next';
import TicketForm from '@/components/tenant/repairs/TicketForm';
import { EmptyState, Screen } from '@/components/ui';
import { useQueryParams } from '@/hooks/useQueryParams';
import { useTenantLease } from '@/hooks/useTenantLease';

/** The optional query parameter `unitId` preselects one of several rented units. */
export default function NewTicketScreen() {
  const { t } = useTranslation('repairs');
  const { unitId } = useQueryParams();
  const { query, leases } = useTenantLease();
  const activeLeases = leases.filter(({ status }) => status === 'active');
  if (activeLeases.length === 0) {
    return (
      <Screen narrow back="/repairs" title={t('report')} query={query}>
        {() => (
          <EmptyState icon="key-outline" title={t('noLease.title')} text={t('noLease.text')} />
        )}
      </Screen>
    );
  }
  // A lease and its signed renewal are both active on the same unit.
  const labelsByUnitId = new Map(
    activeLeases.map((lease) => [lease.unitId, formatClampedPlace(lease)]),
  );
  return (
    <TicketForm
      unitOptions={[...labelsByUnitId].map(([value, label]) => ({ value, label }))}
      defaultUnitId={labelsByUnitId.has(unitId) ? unitId : activeLeases[0].unitId}
    />
  );
}
