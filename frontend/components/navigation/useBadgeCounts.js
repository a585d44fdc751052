import { getHome } from '@/store/endpoints/home';

/** Returns the cached `GET /home` response, whose counts are the badges, without fetching it. */
export const useBadgeCounts = () => getHome.useQueryState().data ?? {};
