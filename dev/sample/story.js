import {
  compareDates,
  dateIn,
  monthStart,
  plusDays,
  plusMonths,
} from '@gablebook/rules/calendar.js';
import { moveClock } from '../controls.js';
import { seededRandom } from '../seeded-random.js';

/** Months are counted from the sample's first, so this one is the current month. */
export const THIS_MONTH = 14;

/**
 * The sample's history. Chapters plan events with `on(date, act)`, and `play` acts them out in
 * order with the clock on each day. Events after today are left out. As it plays, the story gains
 * its `landlord`, and each of its `properties` and `tenancies` gains its ids and people.
 */
export function newStory(site) {
  const today = dateIn('America/New_York', new Date());
  const firstDay = plusMonths(monthStart(today), -THIS_MONTH);
  const events = [];

  async function play() {
    let day;
    for (const { date, act } of events.sort((a, b) => compareDates(a.date, b.date))) {
      if (date > today) break;
      if (date !== day) await moveClock(site, Math.min(new Date(`${date}T15:20:00Z`), Date.now()));
      day = date;
      await act();
    }
    await moveClock(site, new Date());
  }

  return {
    site,
    today,
    random: seededRandom(7),
    properties: [],
    tenancies: [],
    date: (month, day) => plusDays(plusMonths(firstDay, month), day - 1),
    daysAgo: (days) => plusDays(today, -days),
    on: (date, act) => events.push({ date, act }),
    play,
  };
}
