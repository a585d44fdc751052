import { useTranslation } from 'react-i18next';
import NoticeCard from '@/components/common/NoticeCard';
import { ListScreen } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { usePagedQuery } from '@/hooks/useScreenQuery';
import { listNotices, markNoticesRead } from '@/store/endpoints/notices';

export default function InboxScreen() {
  const { t } = useTranslation('inbox');
  const query = usePagedQuery(listNotices);
  const markAllRead = useAction((mutate) => mutate(markNoticesRead));
  const hasUnread = query.data?.some((notice) => !notice.readAt);
  return (
    <ListScreen
      narrow
      back="/"
      title={t('title')}
      actions={[
        hasUnread && { icon: 'checkmark-done', label: t('markAllRead'), onPress: markAllRead.run },
      ]}
      query={query}
      empty={{ icon: 'notifications-outline', title: t('empty.title'), text: t('empty.text') }}
      renderItem={(notice) => <NoticeCard notice={notice} />}
    />
  );
}
