import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lateFeeCents } from '@gablebook/rules/ledger/late-fee.js';
import { MAX_CENTS, formatMoney, plainAmount, readAmount } from '@gablebook/rules/money.js';
import fc from 'fast-check';

test('amounts are read as people type or paste them', () => {
  const spellings = {
    '1,234.50': 123_450,
    '$1234.5': 123_450,
    ' $ 1 234.500 USD': 123_450,
    1200: 120_000,
    '1200.': 120_000,
    '.5': 50,
    19.99: 1999,
  };
  for (const [text, cents] of Object.entries(spellings))
    assert.deepEqual(readAmount(text), { cents }, text);
});

test('an amount that could mean two things names the cause', () => {
  const causes = {
    '12,50': /comma/,
    '1.234,50': /comma/,
    1.234: /two digits/,
    '-5': /minus/,
    '(5)': /minus/,
    '1e3': /such as/,
    '.': /such as/,
    '1.2.3': /such as/,
  };
  for (const [text, cause] of Object.entries(causes))
    assert.match(readAmount(text).problem, cause, text);
});

test('any amount that is shown reads back to the cent', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: MAX_CENTS }),
      (cents) => readAmount(formatMoney(cents)).cents === cents,
    ),
  );
});

test('negative amounts keep their sign', () => {
  assert.deepEqual(
    [formatMoney(-123_450), plainAmount(-30_000), plainAmount(-5)],
    ['-$1,234.50', '-300.00', '-0.05'],
  );
});

test('a percent fee rounds half up', () => {
  assert.equal(lateFeeCents({ lateFeeType: 'percent', lateFeeValue: 5, rentCents: 123_450 }), 6173);
});
