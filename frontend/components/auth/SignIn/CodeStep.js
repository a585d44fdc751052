import { signInInput } from '@gablebook/rules/inputs/accounts.js';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { CodeField, Form, FormButtons } from '@/components/fields';
import { Button, Stack } from '@/components/ui';
import { useToast } from '@/contexts/toasts';
import { useAction } from '@/hooks/useAction';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useInputForm } from '@/hooks/useInputForm';
import { requestSignInCode } from '@/store/endpoints/accounts';
import { signIn } from '@/store/session';
import AuthScreen from '../AuthScreen';

export default function CodeStep({ email, onChangeEmail }) {
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const showToast = useToast();
  const form = useInputForm({
    schema: signInInput,
    defaultValues: { email, code: '' },
    onSubmit: (input) => dispatch(signIn(input)),
  });
  const requestNewCode = useAction(async (mutate) => {
    await mutate(requestSignInCode, { email });
    form.reset();
    showToast(t('code.resent'));
  });
  useAndroidBack(
    useCallback(() => {
      onChangeEmail();
      return true;
    }, [onChangeEmail]),
  );

  return (
    <AuthScreen title={t('code.title')} text={t('code.text', { email })}>
      <Form form={form}>
        <CodeField name="code" label={t('code.label')} />
        <FormButtons form={form} label={t('code.submit')} />
        <Stack gap="none">
          <Button
            compact
            variant="quiet"
            label={t('code.resend')}
            busy={requestNewCode.isPending}
            onPress={requestNewCode.run}
          />
          <Button compact variant="quiet" label={t('code.changeEmail')} onPress={onChangeEmail} />
        </Stack>
      </Form>
    </AuthScreen>
  );
}
