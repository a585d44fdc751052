import { useTranslation } from 'react-i18next';
import ThreadList from '@/components/common/messages/ThreadList';
import ThreadView from '@/components/common/messages/ThreadView';
import { usePagedQuery } from '@/hooks/useScreenQuery';
import { listThreads } from '@/store/endpoints/messages';

/** A tenant's only thread opens directly. Several are listed. */
export default function TenantMessagesScreen() {
  const { t } = useTranslation('portal');
  const query = usePagedQuery(listThreads);
  if (query.data?.length === 1) {
    const [thread] = query.data;
    return <ThreadView key={thread.id} thread={thread} />;
  }
  const empty = {
    icon: 'chatbubbles-outline',
    title: t('noLease.title'),
    text: t('noLease.text'),
    action: { label: t('noLease.action'), href: '/invite' },
  };
  return <ThreadList query={query} empty={empty} />;
}
