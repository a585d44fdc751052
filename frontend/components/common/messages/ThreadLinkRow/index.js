import { useTranslation } from 'react-i18next';
import { Badge, Row } from '@/components/ui';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useUser } from '@/hooks/useUser';
import { getThread } from '@/store/endpoints/messages';
import { getThreadPreview } from '../thread-text';

export default function ThreadLinkRow({ lease }) {
  const { t } = useTranslation('navigation');
  const user = useUser();
  const thread = useScreenQuery(getThread, { leaseId: lease.id }).data;
  return (
    <Row
      chevron
      icon="chatbubbles-outline"
      tone="info"
      title={t('messages')}
      detail={thread && getThreadPreview(thread, user)}
      lines={1}
      href={`/threads/${lease.id}`}
    >
      <Badge count={thread?.unreadCount} />
    </Row>
  );
}
