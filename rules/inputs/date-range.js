import { z } from 'zod';
import { plusMonths } from '../calendar.js';
import { LIMITS } from '../limits.js';
import { date } from './fields.js';

/** A `superRefine` check that `from` and `to`, where both are set, are in order and within the limit. */
export function checkDateRange({ from, to }, context) {
  if (!from || !to) return;
  const addIssue = (message) => context.addIssue({ code: 'custom', path: ['to'], message });
  if (to < from) addIssue("The end date can't be before the start date.");
  if (to >= plusMonths(from, LIMITS.rangeYears * 12))
    addIssue(`Choose a range of at most ${LIMITS.rangeYears} years.`);
}

export const dateRangeInput = z.object({ from: date(), to: date() }).superRefine(checkDateRange);
