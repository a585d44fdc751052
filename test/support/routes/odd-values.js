// Boundary and malformed values for the property tests, grouped by the kind of field they suit.
import { LIMITS } from '@gablebook/rules/limits.js';
import { MAX_CENTS } from '@gablebook/rules/money.js';
import { PORTFOLIO_TODAY } from './portfolio.js';

const encodeCursor = (keys) => Buffer.from(JSON.stringify(keys)).toString('base64url');

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

export const TEXTS = [
  "José O'Brien <b>",
  '👩‍👩‍👧 🏠',
  '🏠'.repeat(LIMITS.nameLength / 2),
  `x${'🏠'.repeat(LIMITS.nameLength / 2 - 1)}`,
  'first line\r\nsecond line\n',
  'a\0b',
  'half a pair \ud83c',
  '\u202eright to left',
  '\u200b',
  'İß\ufdfa',
  '\ufdfa'.repeat(LIMITS.nameLength),
  '\\',
  '%_',
  '...',
  "'; select 1; --",
  '{"a",NULL}',
  '$1 $& ${x} %s',
  '=1+1',
  '__proto__',
  'constructor',
  '#99999999999',
  '$99999999999999999999.99',
  'a '.repeat(LIMITS.nameLength / 2),
  'x'.repeat(LIMITS.noteLength),
  encodeCursor([Number.MAX_SAFE_INTEGER]),
  encodeCursor([-1, -1]),
  encodeCursor([LIMITS.lastDate, 0]),
  encodeCursor([0, NIL_UUID]),
  encodeCursor(['\ud83c', NIL_UUID]),
  encodeCursor(['\0', '\0', NIL_UUID]),
];

export const DATES = [
  LIMITS.firstDate,
  LIMITS.lastDate,
  PORTFOLIO_TODAY,
  ...['0000-01-01', '0099-01-01', '9999-12-31', '2027-02-30', '2027-3-1', '2027-03-29T00:00:00Z'],
  ...['1969-12-31', '2017-03-30', '2026-03-01', '2027-02-28', '2027-03-01', '2027-03-14'],
  ...['2027-03-28', '2027-03-30', '2027-04-01', '2028-02-29', '2028-03-01', '2057-01-31'],
];

export const NUMBERS = [
  ...[-1, 0, 0.25, 0.1 + 0.2, 1, 28, 29, 50, 60, 99, 100, 101, 200, 5_000, 50_000, 100_000],
  ...[2 ** 31, MAX_CENTS, MAX_CENTS + 1, Number.MAX_SAFE_INTEGER, 1e308],
];

/** Addresses, phone numbers, times, states, ZIP codes, time zones and flags. */
export const FORMATTED_VALUES = [
  ...[" O'Brien+rent@Example.com ", 'owner.landlord@example.com', 'owner.tenant@example.com'],
  ...['+44 20 7946 0958', '614.555.0142 x9', '00:00', '23:59', '24:00'],
  ...[
    'hawaii',
    'PR',
    '43206 1234',
    'utc',
    'Pacific/Kiritimati',
    'Etc/GMT+12',
    'US/Samoa',
    '+05:00',
  ],
  ...['Asia/Calcutta', 'America/Ciudad_Juarez', true, false, 'true', 'false'],
];

export const STRUCTURES = [
  [],
  {},
  [[]],
  [null],
  { toString: 1, length: 1e9 },
  { status: 'open', constructor: null },
  { reminders: { email: false } },
  [{ name: "José O'Brien <b>" }],
  [{ name: 'A', email: 'owner.landlord@example.com' }],
  [{ name: 'A', email: 'owner.tenant@example.com' }, { name: 'A' }],
  Array.from({ length: LIMITS.tenantsPerLease }, () => ({ name: '🏠'.repeat(100) })),
];

/** `undefined` leaves the field out. */
export const BLANKS = [undefined, null, '', ' \t\n', '\0', '\ud83c'];

export const HEADERS = [
  { 'idempotency-key': 'é'.repeat(4000) },
  { 'content-type': 'text/plain' },
  { 'content-type': 'application/json' },
  { 'content-type': 'application/json; charset=utf-16' },
  { 'content-type': 'multipart/form-data' },
  { 'content-type': 'multipart/form-data; boundary=x' },
  { 'content-type': ';;' },
  { 'content-encoding': 'gzip' },
  { 'accept-encoding': 'identity;q=0, compress' },
  { authorization: 'Bearer %00é' },
  { cookie: 'gablebook_device=%00%zz; =;;' },
];

export const RAW_BODIES = [
  ...['', '{', 'null', '[]', '"text"', '1e999', '\ufeff{}', '{"__proto__":{"role":"landlord"}}'],
  '['.repeat(20_000) + ']'.repeat(20_000),
  '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n%PDF-',
  Buffer.from([0xff, 0xfe, 0x7b, 0x00]),
];
