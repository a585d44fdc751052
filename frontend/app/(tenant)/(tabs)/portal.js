import { formatClampedPlace } from '@gablebook/rules/place.js';
import { useTranslation } from 'react-i18next';
import DeletionBanner from '@/components/common/settings/DeletionBanner';
import LeaseScope from '@/components/tenant/LeaseScope';
import PortalContent from '@/components/tenant/portal/PortalContent';
import { Screen } from '@/components/ui';
import { useInboxAction } from '@/hooks/useInboxAction';
import { useTenantLease } from '@/hooks/useTenantLease';
import { useUser } from '@/hooks/useUser';
import { getFirstName } from '@/services/formatting';

export default function TenantHomeScreen() {
  const { t } = useTranslation('portal');
  const user = useUser();
  const { query, leases, lease } = useTenantLease();
  const inboxAction = useInboxAction(query.data);
  return (
    <Screen
      pageTitle={t('navigation:portal')}
      title={t('greeting', { name: getFirstName(user.name) })}
      eyebrow={lease && formatClampedPlace(lease)}
      actions={[inboxAction]}
      query={query}
    >
      {(home) => (
        <>
          <DeletionBanner />
          <LeaseScope leases={leases} lease={lease}>
            <PortalContent home={home} lease={lease} />
          </LeaseScope>
        </>
      )}
    </Screen>
  );
}
