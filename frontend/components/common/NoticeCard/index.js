import { useTranslation } from 'react-i18next';
import { Card, Pill, Stack, Text } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { formatTimestamp } from '@/services/formatting';
import { markNoticesRead } from '@/store/endpoints/notices';

export default function NoticeCard({ notice }) {
  const { t } = useTranslation('inbox');
  // If the request fails the notice just stays unread, and its link still opens.
  const markRead = useAction((mutate) => mutate(markNoticesRead, { id: notice.id }), {
    onError() {},
  });
  return (
    <Card href={notice.link} onPress={notice.readAt ? undefined : markRead.run}>
      <Stack gap="xs">
        <Text variant="strong">{notice.subject}</Text>
        <Text variant="small">{notice.text}</Text>
      </Stack>
      <Stack row spread>
        <Text variant="caption">{formatTimestamp(notice.createdAt)}</Text>
        {!notice.readAt && <Pill tone="info" label={t('unread')} />}
      </Stack>
    </Card>
  );
}
