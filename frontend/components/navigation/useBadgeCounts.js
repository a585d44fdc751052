import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { getUnreadCount } from '@/store/endpoints/messages';

/** Returns the badge counts. They refetch after each navigation and mutation, and are not polled. */
export function useBadgeCounts() {
  const pathname = usePathname();
  const { data, refetch } = getUnreadCount.useQuery();
  useEffect(() => {
    refetch();
  }, [pathname, refetch]);
  return data ?? {};
}
