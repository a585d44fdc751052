import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import EmptyState from '../EmptyState';

export default function NotFoundState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t('notFound.title')}
      text={t('notFound.text')}
      action={{ label: t('goHome'), href: '/', navigate: router.replace }}
    />
  );
}
