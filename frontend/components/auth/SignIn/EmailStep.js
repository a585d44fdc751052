import { codeRequestInput } from '@gablebook/rules/inputs/accounts.js';
import { usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EMAIL_INPUT_PROPS, Form, FormButtons, TextField } from '@/components/fields';
import { useInputForm } from '@/hooks/useInputForm';
import { requestSignInCode } from '@/store/endpoints/accounts';
import AuthScreen from '../AuthScreen';

export default function EmailStep({ defaultEmail, onCodeSent }) {
  const { t } = useTranslation('auth');
  const isInviteLink = usePathname().startsWith('/invite');
  const form = useInputForm({
    schema: codeRequestInput,
    defaultValues: { email: defaultEmail },
    async onSubmit(input, mutate) {
      await mutate(requestSignInCode, input);
      onCodeSent(input.email);
    },
  });
  return (
    <AuthScreen title={t('email.title')} text={t(isInviteLink ? 'email.inviteText' : 'email.text')}>
      <Form form={form}>
        <TextField
          name="email"
          label={t('email.label')}
          hint={t('email.hint')}
          autoComplete="email"
          autoFocus
          {...EMAIL_INPUT_PROPS}
        />
        <FormButtons form={form} label={t('email.submit')} />
      </Form>
    </AuthScreen>
  );
}
