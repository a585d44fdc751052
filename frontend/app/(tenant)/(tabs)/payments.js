import { formatClampedPlace } from '@gablebook/rules/place.js';
import { useTranslation } from 'react-i18next';
import LedgerView from '@/components/common/ledger/LedgerView';
import LeaseScope from '@/components/tenant/LeaseScope';
import { Screen } from '@/components/ui';
import { useTenantLease } from '@/hooks/useTenantLease';

export default function TenantPaymentsScreen() {
  const { t } = useTranslation('navigation');
  const { query, leases, lease } = useTenantLease();
  return (
    <Screen title={t('payments')} subtitle={lease && formatClampedPlace(lease)} query={query}>
      {() => (
        <LeaseScope leases={leases} lease={lease}>
          <LedgerView lease={lease} />
        </LeaseScope>
      )}
    </Screen>
  );
}
