import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ConfirmSheet } from '@/components/modals';
import { Row, RowGroup, Screen } from '@/components/ui';
import { useSheet } from '@/hooks/useSheet';
import { useUser } from '@/hooks/useUser';
import { signOut } from '@/store/session';
import ProfileSheet from '../ProfileSheet';

/** The settings common to both roles, around the role's own sections in `children`. */
export default function SettingsView({ back, children }) {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const user = useUser();
  const sheet = useSheet();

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
      </RowGroup>
      {children}
      <RowGroup>
        <Row
          icon="log-out-outline"
          tone="neutral"
          title={t('signOut.action')}
          onPress={confirmSignOut}
        />
      </RowGroup>
      {sheet.element}
    </Screen>
  );
}
