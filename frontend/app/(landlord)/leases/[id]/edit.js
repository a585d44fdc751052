import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import LeaseEditor from '@/components/landlord/leases/LeaseEditor';
import { toFormValues } from '@/components/landlord/leases/LeaseEditor/form-values';
import { Screen } from '@/components/ui';
import { useFreshQuery } from '@/hooks/useFreshQuery';
import { combineQueries, useScreenQuery } from '@/hooks/useScreenQuery';
import { getLease } from '@/store/endpoints/leases';
import { listFirstUnits } from '@/store/endpoints/properties';

export default function EditLeaseScreen() {
  const { t } = useTranslation('leases');
  const { id } = useLocalSearchParams();
  const query = useFreshQuery(
    combineQueries(useScreenQuery(getLease, { id }), useScreenQuery(listFirstUnits)),
  );
  if (!query.data) return <Screen narrow back={`/leases/${id}`} title={t('edit')} query={query} />;
  const [lease, units] = query.data;
  return (
    <LeaseEditor
      title={t('edit')}
      leaseId={id}
      units={units.items}
      hasMoreUnits={Boolean(units.nextCursor)}
      defaultValues={toFormValues(lease)}
      draftKey={`lease:${id}`}
    />
  );
}
