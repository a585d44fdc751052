import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  dateIn,
  daysBetween,
  monthEnd,
  monthsOfRange,
  plusDays,
} from '@gablebook/rules/calendar.js';
import { formatDate, readDate } from '@gablebook/rules/date-text.js';

test('dates are read in the spellings that people use', () => {
  const spellings = [
    '03/04/2027',
    '3/4/27',
    '3-4-2027',
    ' 3.4.2027 ',
    '2027-03-04',
    '2027/3/4',
    'March 4th, 2027',
    'mar 4 2027',
    '4 Mar 2027',
    '4-MAR-27',
    '03042027',
  ];
  for (const text of spellings) assert.deepEqual(readDate(text), { date: '2027-03-04' }, text);
});

test('a date that cannot be names the cause', () => {
  assert.match(readDate('14/03/2027').problem, /month first/);
  assert.match(readDate('2/29/2027').problem, /February 2027 has no day 29/);
  assert.match(readDate('3/4').problem, /month, day and year/);
});

test("calendar dates do not depend on the device's time zone", (t) => {
  const { TZ = 'UTC' } = process.env;
  t.after(() => (process.env.TZ = TZ));
  for (const zone of ['Pacific/Honolulu', 'Asia/Tokyo', 'America/New_York']) {
    process.env.TZ = zone;
    assert.equal(formatDate('2027-03-01'), 'Mar 1, 2027');
    assert.equal(plusDays('2027-03-13', 2), '2027-03-15');
    assert.equal(daysBetween('2027-03-01', '2027-04-01'), 31);
    assert.equal(monthEnd('2028-02'), '2028-02-29');
    assert.equal(dateIn('America/Los_Angeles', '2027-03-07T01:00:00Z'), '2027-03-06');
  }
});

test('a range has every month that it touches', () => {
  assert.deepEqual(monthsOfRange('2026-12-31', '2027-02-01'), ['2026-12', '2027-01', '2027-02']);
});
