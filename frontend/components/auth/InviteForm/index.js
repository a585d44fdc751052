import { inviteCodeInput } from '@gablebook/rules/inputs/leases.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Form, FormButtons, TextField } from '@/components/fields';
import { useInputForm } from '@/hooks/useInputForm';
import { redeemInvite } from '@/store/endpoints/accounts';
import { reloadUser } from '@/store/session';

export default function InviteForm({ defaultCode = '' }) {
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const form = useInputForm({
    schema: inviteCodeInput,
    defaultValues: { code: defaultCode },
    async onSubmit(input, mutate) {
      const { documentToSignId } = await mutate(redeemInvite, input);
      await dispatch(reloadUser());
      router.replace(documentToSignId ? `/documents/${documentToSignId}` : '/portal');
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
