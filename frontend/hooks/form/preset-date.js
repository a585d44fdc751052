import { isToday } from 'date-fns/isToday';

/**
 * Returns a response's `today` as the default of a date that goes into the books. Returns null if
 * the response was cached on an earlier day, so that the date is not silently in the past.
 */
export const getPresetDate = ({ today, cachedAt }) =>
  !cachedAt || isToday(cachedAt) ? today : null;
