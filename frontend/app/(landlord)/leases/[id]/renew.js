import { formatDate } from '@gablebook/rules/date-text.js';
import { formatMoney } from '@gablebook/rules/money.js';
import { formatClampedPlace } from '@gablebook/rules/place.js';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import LeaseEditor from '@/components/landlord/leases/LeaseEditor';
import { getRenewalValues } from '@/components/landlord/leases/LeaseEditor/form-values';
import { useLeaseDetails } from '@/components/landlord/leases/useLeaseDetails';
import { Banner, Screen } from '@/components/ui';
import { useFreshQuery } from '@/hooks/useFreshQuery';

export default function RenewLeaseScreen() {
  const { t } = useTranslation('tenancy');
  const { id } = useLocalSearchParams();
  const { query: detailsQuery, lease, ledger, renewal } = useLeaseDetails(id);
  const query = useFreshQuery(detailsQuery);
  const title = t('renewal.title');
  if (!query.data) return <Screen narrow back={`/leases/${id}`} title={title} query={query} />;
  if (!lease.activatedOn) return <Redirect href={`/leases/${id}`} />;
  if (renewal) return <Redirect href={`/leases/${renewal.id}`} />;
  return (
    <LeaseEditor
      title={title}
      subtitle={formatClampedPlace(lease)}
      units={[{ id: lease.unitId, today: lease.today }]}
      defaultValues={getRenewalValues(lease, ledger)}
      draftKey={`lease:renewal:${id}`}
    >
      <Banner
        text={t(lease.monthToMonth ? 'renewal.currentOpenTerm' : 'renewal.currentFixedTerm', {
          amount: formatMoney(lease.rentCents),
          date: formatDate(lease.endOn),
        })}
        action={{ label: t('renewal.openLease'), href: `/leases/${id}` }}
      />
    </LeaseEditor>
  );
}
