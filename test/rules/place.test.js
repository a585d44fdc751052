import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatClampedPlace } from '@gablebook/rules/place.js';

test('in clamped text, the unit follows a short property name', () => {
  assert.equal(
    formatClampedPlace({ propertyName: 'Alder Court', unitLabel: '2B' }),
    'Alder Court · 2B',
  );
});

test('in clamped text, the unit precedes a long property name', () => {
  const propertyName = 'Riverside Heights North Apartments';
  assert.equal(formatClampedPlace({ propertyName, unitLabel: '2B' }), `2B · ${propertyName}`);
});
