import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ConfirmSheet } from '@/components/modals';
import { Stack, Text } from '@/components/ui';
import { useUser } from '@/hooks/useUser';
import { requestDeletion } from '@/store/endpoints/accounts';
import { reloadUser } from '@/store/session';

export default function DeletionSheet({ onClose }) {
  const { t } = useTranslation('settings', { keyPrefix: 'deletion' });
  const dispatch = useDispatch();
  const { email, role } = useUser();
  const sectionKeys = role ? ['when', 'deleted', 'retained'] : ['when', 'deleted'];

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
      {sectionKeys.map((key) => (
        <Stack key={key} gap="xs">
          <Text variant="strong" role="heading" aria-level={3}>
            {t(`${key}.title`)}
          </Text>
          <Text tone="secondary">{t(`${key}.${role ?? 'noRole'}`)}</Text>
        </Stack>
      ))}
    </ConfirmSheet>
  );
}
