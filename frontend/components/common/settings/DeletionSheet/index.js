import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ConfirmSheet } from '@/components/modals';
import { Section, Text } from '@/components/ui';
import { useUser } from '@/hooks/useUser';
import { requestDeletion } from '@/store/endpoints/accounts';
import { reloadUser } from '@/store/session';

const SECTION_KEYS = ['when', 'deleted', 'retained'];

export default function DeletionSheet({ onClose }) {
  const { t } = useTranslation('settings', { keyPrefix: 'deletion' });
  const dispatch = useDispatch();
  const { email, role } = useUser();

  async function submitRequest(mutate) {
    await mutate(requestDeletion);
    await dispatch(reloadUser());
  }

  return (
    <ConfirmSheet
      danger
      icon="trash-outline"
      title={t('title')}
      subtitle={email}
      confirmLabel={t('action')}
      onConfirm={submitRequest}
      onClose={onClose}
    >
      {SECTION_KEYS.map((key) => (
        <Section key={key} title={t(`${key}.title`)}>
          <Text>{t(`${key}.${role}`)}</Text>
        </Section>
      ))}
    </ConfirmSheet>
  );
}
