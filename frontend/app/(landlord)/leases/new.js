import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import LeaseEditor from '@/components/landlord/leases/LeaseEditor';
import { getNewLeaseValues } from '@/components/landlord/leases/LeaseEditor/form-values';
import { Screen } from '@/components/ui';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { goToTab } from '@/services/navigation';
import { listAllUnits } from '@/store/endpoints/properties';

/** The optional query parameters `unitId`, `tenantName` and `tenantEmail` prefill the form. */
export default function NewLeaseScreen() {
  const { t } = useTranslation('leases');
  const { unitId = '', tenantName = '', tenantEmail = '' } = useLocalSearchParams();
  const query = useScreenQuery(listAllUnits);
  const units = query.data?.items ?? [];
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
  const unit = units.length === 1 ? units[0] : units.find(({ id }) => id === unitId);
  const defaultValues = getNewLeaseValues(unit, { name: tenantName, email: tenantEmail });
  return (
    <LeaseEditor
      title={t('new')}
      units={units}
      defaultValues={defaultValues}
      draftKey={`lease:new:${unitId}:${tenantEmail}`}
    />
  );
}
