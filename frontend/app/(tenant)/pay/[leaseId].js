import { MIN_PAYMENT_CENTS } from '@gablebook/rules/money.js';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import PayRentForm from '@/components/tenant/payments/PayRentForm';
import { EmptyState, Screen } from '@/components/ui';
import { useFreshQuery } from '@/hooks/useFreshQuery';
import { combineQueries, useScreenQuery } from '@/hooks/useScreenQuery';
import { useUser } from '@/hooks/useUser';
import { getHome } from '@/store/endpoints/home';
import { listAllPaymentMethods } from '@/store/endpoints/payments';

/** Returns the locale key of the reason that `lease` cannot be paid online, or null. */
function getBlockingReason(lease, services) {
  if (!lease || lease.payableCents < MIN_PAYMENT_CENTS) return 'nothingDue';
  if (!services.payments) return 'noGateway';
  return lease.hasPayoutAccount ? null : 'noPayoutAccount';
}

export default function PayRentScreen() {
  const { t } = useTranslation('payments');
  const { services } = useUser();
  const { leaseId } = useLocalSearchParams();
  const homeQuery = useScreenQuery(getHome);
  const methodsQuery = useScreenQuery(listAllPaymentMethods);
  const query = useFreshQuery(combineQueries(homeQuery, methodsQuery));
  const lease = homeQuery.data?.leases.find(({ id }) => id === leaseId);
  const reason = getBlockingReason(lease, services);
  if (query.data && !reason)
    return <PayRentForm key={leaseId} lease={lease} methods={methodsQuery.data.items} />;
  return (
    <Screen narrow back="/portal" title={t('payRent')} query={query}>
      {() => (
        <EmptyState
          icon="card-outline"
          tone="info"
          title={t(`blocked.${reason}.title`)}
          text={t(`blocked.${reason}.text`)}
        />
      )}
    </Screen>
  );
}
