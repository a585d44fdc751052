import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DATE_RANGE_PRESETS, getPreviousRange } from '@gablebook/rules/date-ranges.js';

const formatRange = ({ from, to }) => `${from} ${to}`;
const formatPreviousRange = (from, to) => formatRange(getPreviousRange({ from, to }));

test('each preset is an inclusive range relative to today', () => {
  const ranges = Object.entries(DATE_RANGE_PRESETS).map(([name, getRange]) => [
    name,
    formatRange(getRange('2028-03-09')),
  ]);
  assert.deepEqual(Object.fromEntries(ranges), {
    thisMonth: '2028-03-01 2028-03-31',
    lastMonth: '2028-02-01 2028-02-29',
    last6Months: '2027-10-01 2028-03-09',
    yearToDate: '2028-01-01 2028-03-09',
    last12Months: '2027-03-01 2028-02-29',
    lastYear: '2027-01-01 2027-12-31',
  });
});

test('whole months are compared with as many whole months', () => {
  assert.equal(formatPreviousRange('2027-02-01', '2027-02-28'), '2027-01-01 2027-01-31');
  assert.equal(formatPreviousRange('2027-01-01', '2027-12-31'), '2026-01-01 2026-12-31');
});

test('a range that ends mid-month is compared up to the same day of the month', () => {
  assert.equal(formatPreviousRange('2027-01-01', '2027-03-09'), '2026-10-01 2026-12-09');
});

test('a range that starts mid-month is compared with as many days', () => {
  assert.equal(formatPreviousRange('2027-03-05', '2027-03-14'), '2027-02-23 2027-03-04');
});
