import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '@/components/ui';

export default function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('notFound.pageTitle')} back="/">
      <EmptyState
        icon="search-outline"
        tone="neutral"
        title={t('notFound.title')}
        text={t('notFound.text')}
        action={{ label: t('goHome'), href: '/', navigate: router.replace }}
      />
    </Screen>
  );
}
