import { useTranslation } from 'react-i18next';
import PushPermissionBanner from '@/components/common/settings/PushPermissionBanner';
import TopicSwitches from '@/components/common/settings/TopicSwitches';
import { Banner, Screen, Section, Text } from '@/components/ui';
import { useUser } from '@/hooks/useUser';
import { isPushSupported } from '@/services/push';

const SETTINGS_HREFS = { landlord: '/settings', tenant: '/account' };

export default function NotificationSettingsScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'notifications' });
  const { role, services } = useUser();
  return (
    <Screen narrow back={SETTINGS_HREFS[role]} title={t('screenTitle')}>
      <Text variant="small">{t('intro')}</Text>
      <Section title={t('channels.email.title')}>
        <TopicSwitches channel="email" />
      </Section>
      <Section title={t('channels.push.title')}>
        {services.push && isPushSupported() && <PushPermissionBanner />}
        {services.push ? <TopicSwitches channel="push" /> : <Banner text={t('pushNotSetUp')} />}
      </Section>
    </Screen>
  );
}
