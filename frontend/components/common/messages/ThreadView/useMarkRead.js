import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { markThreadRead } from '@/store/endpoints/messages';

/** Marks the messages of `query` as read, once they are on screen and the server is reachable. */
export function useMarkRead(leaseId, query) {
  const [markRead] = markThreadRead.useMutation();
  const canMarkRead = useIsFocused() && !query.cachedAt;
  const throughId = canMarkRead && query.data?.find(({ isUnread }) => isUnread)?.id;
  useEffect(() => {
    if (throughId) markRead({ input: { leaseId, throughId }, idempotencyKey: throughId });
  }, [leaseId, throughId, markRead]);
}
