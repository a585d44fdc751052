import { openSettings } from 'expo-linking';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { getPushPermission } from '@/services/push';

/** Points to the system settings while this phone blocks notifications. */
export default function PushPermissionBanner() {
  const { t } = useTranslation('settings');
  const [permission, setPermission] = useState(null);
  useForegroundEffect(useCallback(() => getPushPermission().then(setPermission), []));
  if (!permission || permission.granted) return null;
  return (
    <Banner
      tone="warning"
      text={t('notifications.pushBlocked')}
      action={{ label: t('notifications.openSettings'), onPress: openSettings }}
    />
  );
}
