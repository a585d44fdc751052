import { toCalendarDate } from '@gablebook/rules/calendar.js';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { listAllProperties } from '@/store/endpoints/properties';

/** Returns all `properties` with their `query`, and `today` in the first one's time zone or else in the device's. */
export function usePortfolio() {
  const query = useScreenQuery(listAllProperties, { includeArchived: true });
  const properties = query.data?.items ?? [];
  return {
    properties,
    today: properties[0]?.today ?? toCalendarDate(new Date()),
    query,
  };
}
