import { useTranslation } from 'react-i18next';
import SettingsView from '@/components/common/settings/SettingsView';
import PaymentMethodList from '@/components/tenant/payments/PaymentMethodList';
import { Row, RowGroup } from '@/components/ui';

export default function TenantSettingsScreen() {
  const { t } = useTranslation('settings');
  return (
    <SettingsView>
      <PaymentMethodList />
      <RowGroup>
        <Row
          icon="key-outline"
          title={t('invite.title')}
          detail={t('invite.detail')}
          href="/invite"
        />
      </RowGroup>
    </SettingsView>
  );
}
