import { formatDate } from '@gablebook/rules/date-text.js';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/fields';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { listAllLeases } from '@/store/endpoints/leases';

/** Selects the signed lease of `unitId` whose tenants can see the order. */
export default function LeaseField({ unitId }) {
  const { t } = useTranslation('workOrders');
  const query = useScreenQuery(listAllLeases, { unitId });
  const leases = query.data?.items ?? [];
  const signedLeases = leases.filter((lease) => lease.unitId === unitId && lease.activatedOn);

  function getLeaseLabel({ tenantNames: names, status, startOn, endOn, today }) {
    if (status === 'ended') return t('sharing.endedLease', { names, date: formatDate(endOn) });
    return startOn > today ? t('sharing.futureLease', { names, date: formatDate(startOn) }) : names;
  }

  return (
    <SelectField
      name="leaseId"
      label={t('sharing.label')}
      hint={t('sharing.hint')}
      emptyLabel={t('sharing.nobody')}
      query={query}
      options={signedLeases.map((lease) => ({ value: lease.id, label: getLeaseLabel(lease) }))}
    />
  );
}
