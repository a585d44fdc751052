import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import ThreadView from '@/components/common/messages/ThreadView';
import { Screen } from '@/components/ui';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useUser } from '@/hooks/useUser';
import { getThread } from '@/store/endpoints/messages';

export default function ThreadScreen() {
  const { t } = useTranslation('navigation');
  const { leaseId } = useLocalSearchParams();
  const backHref = useUser().role === 'landlord' ? '/messages' : '/portal';
  const query = useScreenQuery(getThread, { leaseId });
  if (!query.data) return <Screen narrow back={backHref} title={t('messages')} query={query} />;
  return <ThreadView key={query.data.id} back={backHref} thread={query.data} />;
}
