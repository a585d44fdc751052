import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatShortPlace } from '@gablebook/rules/place.js';

const LONG_NAME = 'Riverside Heights Apartments, Building C';

test('a short place keeps both ends of a long property name, and the unit', () => {
  assert.equal(
    formatShortPlace({ propertyName: LONG_NAME, unitLabel: '2B' }),
    'Riverside…Building C · 2B',
  );
});

test('a short place without a unit is the whole property name', () => {
  assert.equal(formatShortPlace({ propertyName: LONG_NAME, unitLabel: null }), LONG_NAME);
});
