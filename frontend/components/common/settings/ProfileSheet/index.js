import { profileInput } from '@gablebook/rules/inputs/accounts.js';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { TextField } from '@/components/fields';
import { FormSheet } from '@/components/modals';
import { useInputForm } from '@/hooks/useInputForm';
import { useUser } from '@/hooks/useUser';
import { updateOwnProfile } from '@/store/endpoints/accounts';
import { reloadUser } from '@/store/session';

export default function ProfileSheet({ onClose }) {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const { name, email } = useUser();
  const form = useInputForm({
    schema: profileInput,
    defaultValues: { name },
    draftKey: 'profile',
    isEdit: true,
    async onSubmit(input, mutate) {
      await mutate(updateOwnProfile, input);
      await dispatch(reloadUser());
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      icon="person-outline"
      title={t('profile.title')}
      subtitle={email}
      submitLabel={t('profile.submit')}
      onClose={onClose}
    >
      <TextField name="name" label={t('profile.name')} autoComplete="name" autoCapitalize="words" />
    </FormSheet>
  );
}
