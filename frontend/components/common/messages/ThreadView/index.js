import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  QueryBoundary,
  ScreenFrame,
  Stack,
  useColumnStyle,
  VirtualList,
} from '@/components/ui';
import { usePagedQuery } from '@/hooks/useScreenQuery';
import { useUser } from '@/hooks/useUser';
import { listMessages } from '@/store/endpoints/messages';
import Composer from '../Composer';
import MessageBubble from '../MessageBubble';
import { getThreadSubtitle, getThreadTitle } from '../thread-text';
import styles from './styles';
import { useMarkRead } from './useMarkRead';

const POLLING_INTERVAL_MS = 3000;

/** A thread's screen. The list is inverted, so the newest message stays above the keyboard. */
export default function ThreadView({ thread, back }) {
  const { t } = useTranslation('messages');
  const user = useUser();
  const columnStyle = useColumnStyle(true);
  const leaseId = thread.id;
  const query = usePagedQuery(listMessages, { leaseId }, { pollingInterval: POLLING_INTERVAL_MS });
  const latestOwnMessage = query.data?.find(({ senderId }) => senderId === user.id);
  useMarkRead(leaseId, query);

  const renderMessage = ({ item }) => (
    <MessageBubble
      message={item}
      isOwn={item.senderId === user.id}
      showReadMark={item === latestOwnMessage}
    />
  );

  return (
    <ScreenFrame
      narrow
      back={back}
      title={getThreadTitle(thread, user)}
      subtitle={getThreadSubtitle(thread)}
      footer={<RemountingComposer leaseId={leaseId} />}
    >
      <VirtualList
        inverted
        tabIndex={0}
        aria-label={t('navigation:messages')}
        role="log"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[columnStyle, styles.messages]}
        data={query.data}
        renderItem={renderMessage}
        onEndReached={query.fetchNextPage}
        ListHeaderComponent={<ThreadStatus query={query} unjoinedNames={thread.unjoinedNames} />}
        ListFooterComponent={
          query.hasNextPage ? (
            <Button variant="quiet" label={t('showEarlier')} onPress={query.fetchNextPage} />
          ) : null
        }
      />
    </ScreenFrame>
  );
}

/** A thread can be mounted as a tab and as a stack screen. Remounting on focus reloads their shared draft. */
function RemountingComposer({ leaseId }) {
  return <Composer key={String(useIsFocused())} leaseId={leaseId} />;
}

function ThreadStatus({ query, unjoinedNames }) {
  const { t } = useTranslation('messages');
  const empty = {
    icon: 'chatbubbles-outline',
    tone: 'info',
    title: t('noMessages'),
    text: t('emptyThread'),
  };
  return (
    <Stack>
      <QueryBoundary query={query} empty={empty} />
      {unjoinedNames.length > 0 && (
        <Banner
          text={t('notJoined', { count: unjoinedNames.length, names: unjoinedNames.join(', ') })}
        />
      )}
    </Stack>
  );
}
