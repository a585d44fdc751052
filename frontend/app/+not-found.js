import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui';
import NotFoundState from '@/components/ui/QueryBoundary/NotFoundState';

export default function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('notFound.pageTitle')} back="/">
      <NotFoundState />
    </Screen>
  );
}
