import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/modals';
import { ChoiceRow, RowGroup } from '@/components/ui';
import { requestTenantConsent } from '@/store/endpoints/applications';

export default function ConsentRequestSheet({ lease, onClose }) {
  const { t } = useTranslation('applications');
  const joinedTenants = lease.tenants.filter(({ userId }) => userId);
  const [tenantId, setTenantId] = useState(joinedTenants[0].userId);

  async function sendRequest(mutate) {
    const application = await mutate(requestTenantConsent, { leaseId: lease.id, tenantId });
    router.push(`/applications/${application.id}`);
  }

  return (
    <ConfirmSheet
      icon="shield-checkmark-outline"
      title={t('screenTenant.title')}
      text={t('screenTenant.text')}
      confirmLabel={t('screenTenant.submit')}
      onConfirm={sendRequest}
      onClose={onClose}
    >
      <RowGroup role="radiogroup" aria-label={t('roles.tenant')}>
        {joinedTenants.map(({ userId, name, email }) => (
          <ChoiceRow
            key={userId}
            title={name}
            detail={email}
            selected={userId === tenantId}
            onPress={() => setTenantId(userId)}
          />
        ))}
      </RowGroup>
    </ConfirmSheet>
  );
}
