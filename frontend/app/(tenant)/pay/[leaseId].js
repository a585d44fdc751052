import { MIN_PAYMENT_CENTS } from '@gablebook/rules/money.js';
import { useTranslation } from 'react-i18next';
import PayRentForm from '@/components/tenant/payments/PayRentForm';
import { EmptyState, Screen } from '@/components/ui';
import { useFreshQuery } from '@/hooks/useFreshQuery';
import { combineQueries, useScreenQuery } from '@/hooks/useScreenQuery';
import { useTenantLease } from '@/hooks/useTenantLease';
import { useUser } from '@/hooks/useUser';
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
  const { query: homeQuery, lease } = useTenantLease();
  const methodsQuery = useScreenQuery(listAllPaymentMethods);
  const query = useFreshQuery(combineQueries(homeQuery, methodsQuery));
  const reason = getBlockingReason(lease, services);
  if (query.data && !reason) return <PayRentForm lease={lease} methods={methodsQuery.data.items} />;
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
