import { leaseFields } from '@gablebook/rules/inputs/leases.js';
import { useTranslation } from 'react-i18next';
import LeaseEditor from '@/components/landlord/leases/LeaseEditor';
import { getNewLeaseValues } from '@/components/landlord/leases/LeaseEditor/form-values';
import { Banner, Screen } from '@/components/ui';
import { useQueryParams } from '@/hooks/useQueryParams';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { goToTab } from '@/services/navigation';
import { getUnit, listFirstUnits } from '@/store/endpoints/properties';

/**
 * The optional query parameters `unitId`, `tenantName`, `tenantEmail`, `rentCents` and `startOn`
 * prefill the form. A malformed one is ignored.
 */
export default function NewLeaseScreen() {
  const { t } = useTranslation('leases');
  const { unitId = '', tenantName = '', tenantEmail = '', rentCents, startOn } = useQueryParams();
  const query = useScreenQuery(listFirstUnits);
  const units = query.data?.items ?? [];
  const hasMoreUnits = Boolean(query.data?.nextCursor);
  const needsUnitQuery = hasMoreUnits && unitId !== '';
  const unitQuery = useScreenQuery(getUnit, { id: unitId }, { skip: !needsUnitQuery });
  if (needsUnitQuery && !unitQuery.data && unitQuery.error?.status !== 404)
    return <Screen narrow back="/leases" title={t('new')} query={unitQuery} />;
  if (units.length === 0) {
    const action = { label: t('noUnits.action'), href: '/properties', navigate: goToTab };
    return (
      <Screen
        narrow
        back="/leases"
        title={t('new')}
        query={query}
        empty={{ icon: 'home-outline', title: t('noUnits.title'), text: t('noUnits.text'), action }}
      />
    );
  }
  const unit =
    units.length === 1 ? units[0] : (unitQuery.data ?? units.find(({ id }) => id === unitId));
  const defaultValues = getNewLeaseValues({
    unit,
    tenant: { name: tenantName, email: tenantEmail },
    rentCents: leaseFields.shape.rentCents.safeParse(Number(rentCents)).data,
    startOn: leaseFields.shape.startOn.safeParse(startOn).data,
    today: (unit ?? units[0]).today,
  });
  return (
    <LeaseEditor
      title={t('new')}
      units={units}
      hasMoreUnits={hasMoreUnits}
      defaultValues={defaultValues}
      draftKey={`lease:new:${unitId}:${tenantEmail}`}
    >
      <Banner text={t('editor.paperHint')} />
    </LeaseEditor>
  );
}
