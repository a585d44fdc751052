import { inviteCodeInput } from '@gablebook/rules/inputs/leases.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Form, FormButtons, TextField } from '@/components/fields';
import { useInputForm } from '@/hooks/useInputForm';
import { redeemInvite } from '@/store/endpoints/accounts';
import { reloadUser } from '@/store/session';

/** `isInGuard` is true where `AccessGuard` renders the form in place of another screen. */
export default function InviteForm({ defaultCode = '', isInGuard = false }) {
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const form = useInputForm({
    schema: inviteCodeInput,
    defaultValues: { code: defaultCode },
    async onSubmit(input, mutate) {
      const { documentToSignId } = await mutate(redeemInvite, input);
      const href = documentToSignId ? `/documents/${documentToSignId}` : '/portal';
      // The guarded screen mounts as soon as the user has a role, and its own redirect would win.
      if (isInGuard) router.replace(href);
      await dispatch(reloadUser());
      if (!isInGuard) router.replace(href);
    },
  });
  return (
    <Form form={form}>
      <TextField
        name="code"
        label={t('invite.label')}
        hint={t('invite.hint')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus={!defaultCode}
      />
      <FormButtons form={form} label={t('invite.submit')} />
    </Form>
  );
}
