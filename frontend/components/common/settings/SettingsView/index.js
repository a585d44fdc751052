import { useFocusEffect } from '@react-navigation/native';
import { router } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ConfirmSheet } from '@/components/modals';
import { Row, RowGroup, Screen } from '@/components/ui';
import { useSheet } from '@/hooks/useSheet';
import { useUser } from '@/hooks/useUser';
import { reloadUser, signOut } from '@/store/session';
import DeletionBanner from '../DeletionBanner';
import DeletionSheet from '../DeletionSheet';
import ProfileSheet from '../ProfileSheet';

/** The settings common to both roles, around the role's own sections in `children`. */
export default function SettingsView({ back, children }) {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const user = useUser();
  const sheet = useSheet();

  useFocusEffect(
    useCallback(() => {
      // Another device may have changed the profile. If the request fails, the stored one stays.
      dispatch(reloadUser()).catch(() => {});
    }, [dispatch]),
  );

  function handleSignOut() {
    dispatch(signOut());
    router.replace('/');
  }

  const confirmSignOut = () =>
    sheet.open(ConfirmSheet, {
      icon: 'log-out-outline',
      title: t('signOut.title'),
      text: t('signOut.text'),
      confirmLabel: t('signOut.action'),
      onConfirm: handleSignOut,
    });

  return (
    <Screen narrow back={back} title={t('navigation:settings')}>
      <RowGroup>
        <Row
          icon="person-outline"
          title={user.name}
          detail={user.email}
          onPress={() => sheet.open(ProfileSheet)}
        />
        <Row
          icon="notifications-outline"
          title={t('notifications.title')}
          detail={t('notifications.detail')}
          href="/notification-settings"
        />
      </RowGroup>
      {children}
      <RowGroup>
        <Row
          icon="log-out-outline"
          tone="neutral"
          title={t('signOut.action')}
          onPress={confirmSignOut}
        />
        {!user.deletionDueAt && (
          <Row
            icon="trash-outline"
            tone="danger"
            title={t('deletion.action')}
            onPress={() => sheet.open(DeletionSheet)}
          />
        )}
      </RowGroup>
      <DeletionBanner />
      {sheet.element}
    </Screen>
  );
}
