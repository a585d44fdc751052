import { profileInput } from '@gablebook/rules/inputs/accounts.js';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Form, FormButtons, TextField } from '@/components/fields';
import { useInputForm } from '@/hooks/useInputForm';
import { updateOwnProfile } from '@/store/endpoints/accounts';
import { reloadUser } from '@/store/session';

export default function LandlordForm() {
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const form = useInputForm({
    schema: profileInput,
    defaultValues: { name: '' },
    async onSubmit(input, mutate) {
      await mutate(updateOwnProfile, { ...input, role: 'landlord' });
      await dispatch(reloadUser());
    },
  });
  return (
    <Form form={form}>
      <TextField
        name="name"
        label={t('role.name')}
        hint={t('role.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
      />
      <FormButtons form={form} label={t('role.submit')} />
    </Form>
  );
}
