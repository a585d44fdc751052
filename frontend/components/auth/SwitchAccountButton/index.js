import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button, Stack, Text } from '@/components/ui';
import { useUser } from '@/hooks/useUser';
import { signOut } from '@/store/session';

/** Signs out without navigating, so the current link continues after the next sign-in. */
export default function SwitchAccountButton() {
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const { email } = useUser();
  return (
    <Stack gap="none">
      <Text variant="small" align="center">
        {t('signedInAs', { email })}
      </Text>
      <Button
        compact
        variant="quiet"
        label={t('switchAccount')}
        onPress={() => dispatch(signOut())}
      />
    </Stack>
  );
}
