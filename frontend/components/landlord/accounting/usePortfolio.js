import { toCalendarDate } from '@gablebook/rules/calendar.js';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { listAllProperties } from '@/store/endpoints/properties';

/** Returns all `properties`, and `today` in the first one's time zone or else in the device's. */
export function usePortfolio() {
  const { data, error } = useScreenQuery(listAllProperties, { includeArchived: true });
  const properties = data?.items ?? [];
  return {
    properties,
    today: properties[0]?.today ?? toCalendarDate(new Date()),
    cachedAt: data?.cachedAt,
    isLoading: !data && !error,
  };
}
