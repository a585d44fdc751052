import { END_OF_TIME, compareDates } from '../calendar.js';

/**
 * Turns dated changes, `{on, cents}`, into the stretches of days over which their running sum
 * stayed the same and above zero, `{fromOn, untilOn, cents}`. `untilOn` is the first day after.
 */
export function stretchesOf(changes) {
  const ordered = [...changes].sort((a, b) => compareDates(a.on, b.on));
  const stretches = [];
  let cents = 0;
  ordered.forEach((change, index) => {
    cents += change.cents;
    const last = stretches.at(-1);
    if (ordered[index + 1]?.on === change.on || last?.cents === cents) return;
    if (last) last.untilOn = change.on;
    stretches.push({ fromOn: change.on, untilOn: END_OF_TIME, cents });
  });
  return stretches.filter((stretch) => stretch.cents > 0);
}
