import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildPhoneUrl, formatPhone, parsePhone } from '../../rules/phone.js';
import { deriveTitle } from '../../rules/work-orders/order.js';
import { formatVisit } from '../../rules/work-orders/visit.js';

test('the title is the first sentence or line of the description', () => {
  const expectedTitles = {
    'Water is pooling under the sink. I closed the valve.': 'Water is pooling under the sink',
    'The porch light is out.\nIt flickered for a week': 'The porch light is out',
    'Help! The toilet is overflowing. Please call.': 'Help! The toilet is overflowing',
    'The tub holds approx. 2 inches of water': 'The tub holds approx. 2 inches of water',
    'No heat.': 'No heat',
    '...': '...',
  };
  for (const [description, expected] of Object.entries(expectedTitles))
    assert.equal(deriveTitle(description), expected);
});

test('a long title is truncated at a word boundary', () => {
  assert.equal(deriveTitle('dripping '.repeat(20).trim()), `${'dripping '.repeat(7).trim()}…`);
});

test('truncation does not split a surrogate pair', () => {
  assert.equal(deriveTitle(`a${'💧'.repeat(100)}`), `a${'💧'.repeat(69)}…`);
});

test('a visit window is formatted on the 12-hour clock', () => {
  const formatWindow = (visitStartTime, visitEndTime) =>
    formatVisit({ visitOn: '2027-03-09', visitStartTime, visitEndTime });
  assert.equal(formatWindow('09:00', '11:00'), 'Tue, Mar 9, 9–11 AM');
  assert.equal(formatWindow('11:30', '12:00'), 'Tue, Mar 9, 11:30 AM–12 PM');
  assert.equal(formatWindow('00:15', null), 'Tue, Mar 9, 12:15 AM');
  assert.equal(formatWindow(null, null), 'Tue, Mar 9');
});

test('every spelling of a US phone number is formatted the same', () => {
  for (const text of [
    '6145550142',
    '614.555.0142',
    '+1 (614) 555-0142',
    '\u202a1-614-555-0142\u202c',
  ])
    assert.equal(formatPhone(text), '(614) 555-0142');
});

test('an extension is dialed after a pause', () => {
  assert.equal(buildPhoneUrl(formatPhone('614-555-0142 x12')), 'tel:6145550142,12');
});

test('text that cannot be dialed is not a phone number', () => {
  for (const text of ['call Bob', '555', '614-555-0142; 911']) assert.equal(parsePhone(text), null);
});
