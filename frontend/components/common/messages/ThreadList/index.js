import { useTranslation } from 'react-i18next';
import { Card, ListScreen, Pill, Stack, Text } from '@/components/ui';
import { useUser } from '@/hooks/useUser';
import { formatTimestamp } from '@/services/formatting';
import { getThreadPreview, getThreadSubtitle, getThreadTitle } from '../thread-text';

/** A screen that lists threads. Its props are those of `ListScreen`. */
export default function ThreadList(listProps) {
  const { t } = useTranslation('navigation');
  return (
    <ListScreen
      title={t('messages')}
      renderItem={(thread) => <ThreadCard thread={thread} />}
      {...listProps}
    />
  );
}

function ThreadCard({ thread }) {
  const { t } = useTranslation('messages');
  const user = useUser();
  const { id, lastMessage, unreadCount } = thread;
  return (
    <Card href={`/threads/${id}`}>
      <Stack row>
        <Stack grow gap="none">
          <Text variant="strong" numberOfLines={1}>
            {getThreadTitle(thread, user)}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {getThreadSubtitle(thread)}
          </Text>
        </Stack>
        <Text variant="caption">
          {lastMessage ? formatTimestamp(lastMessage.sentAt) : t('noMessages')}
        </Text>
      </Stack>
      {lastMessage && (
        <Stack row>
          <Stack grow>
            <Text variant="small" tone={unreadCount > 0 ? 'text' : undefined} numberOfLines={2}>
              {getThreadPreview(thread, user)}
            </Text>
          </Stack>
          {unreadCount > 0 && <Pill tone="info" label={t('unreadCount', { count: unreadCount })} />}
        </Stack>
      )}
    </Card>
  );
}
