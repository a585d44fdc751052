import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { getUnreadCount } from '@/store/endpoints/messages';

// Without the query's status, a refetch that changes no count renders nothing.
const selectData = ({ data }) => ({ data });

/** Returns the badge counts. They refetch after each navigation and mutation, and are not polled. */
export function useBadgeCounts() {
  const pathname = usePathname();
  const { data, refetch } = getUnreadCount.useQuery(undefined, { selectFromResult: selectData });
  useEffect(() => {
    refetch();
  }, [pathname, refetch]);
  return data ?? {};
}
