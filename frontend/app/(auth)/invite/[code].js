import { useTranslation } from 'react-i18next';
import AuthScreen from '@/components/auth/AuthScreen';
import InviteForm from '@/components/auth/InviteForm';
import SwitchAccountButton from '@/components/auth/SwitchAccountButton';
import { Button } from '@/components/ui';
import { useQueryParams } from '@/hooks/useQueryParams';
import { useUser } from '@/hooks/useUser';
import { goBack } from '@/services/navigation';

export default function InviteScreen() {
  const { t } = useTranslation('auth');
  const { code } = useQueryParams();
  // A tenant may come back through the link of an invite that they have already accepted.
  const isReturningTenant = useUser().role === 'tenant' && Boolean(code);
  return (
    <AuthScreen title={t('invite.title')} text={t('invite.text')}>
      <InviteForm defaultCode={code} />
      <Button
        variant="secondary"
        label={t(isReturningTenant ? 'goHome' : 'invite.skip')}
        onPress={() => goBack()}
      />
      <SwitchAccountButton />
    </AuthScreen>
  );
}
