import assert from 'node:assert/strict';

/** Asserts that `actual` has the fields of `expected`, and ignores its other fields. */
export function assertFields(actual, expected) {
  const entries = Object.keys(expected).map((key) => [key, actual[key]]);
  assert.deepEqual(Object.fromEntries(entries), expected);
}
