// The limits of docs/limits.md. Sign-in, invite-code and application rates are in rate-limits.test.js.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, test } from 'node:test';
import { workOrderChange } from '@gablebook/rules/inputs/work-orders.js';
import { LIMITS, PHOTO_SIDE_PIXELS } from '@gablebook/rules/limits.js';
import { MAX_CENTS } from '@gablebook/rules/money.js';
import sharp from 'sharp';
import { sql } from '../../backend/db/sql.js';
import { pdfWith } from '../../dev/acting/files.js';
import { createDraftListing } from '../support/listings.js';
import { usualTerms, vacantUnit } from '../support/rentals.js';
import { addExpense, fetchReport } from '../support/reports.js';
import { startTestServer } from '../support/test-server.js';
import { createOrder } from '../support/work-orders.js';

let server, landlord, unit;

before(async () => {
  server = await startTestServer();
  ({ landlord, unit } = await vacantUnit(server));
});

after(() => server.close());

const assertInvalid = (promise, fields) => assert.rejects(promise, { status: 400, fields });

const createLease = (terms) => landlord.post('/leases', usualTerms(unit, terms));

describe('body and text', () => {
  test('a body over 1 MB is rejected', async () => {
    await assert.rejects(addExpense(landlord, { note: 'x'.repeat(LIMITS.bodyBytes) }), {
      status: 413,
      message: /any other request 1 MB/,
    });
  });

  test('a name has at most 200 characters', async () => {
    const name = 'é'.repeat(LIMITS.nameLength);
    assert.equal((await landlord.patch('/me', { name })).name, name);
    await assertInvalid(landlord.patch('/me', { name: `${name}x` }), {
      name: 'Use at most 200 characters.',
    });
  });

  test('a note has at most 5,000 characters', async () => {
    const note = 'é'.repeat(LIMITS.noteLength);
    assert.equal((await addExpense(landlord, { note })).note, note);
    await assertInvalid(addExpense(landlord, { note: `${note}x` }), {
      note: 'Use at most 5,000 characters.',
    });
  });

  test('lease terms have at most 200,000 characters, even of three bytes each', async () => {
    const terms = '租'.repeat(LIMITS.termsLength);
    assert.equal((await createLease({ terms })).terms, terms);
    await assertInvalid(createLease({ terms: `${terms}x` }), {
      terms: 'Use at most 200,000 characters.',
    });
  });

  test('text over its limit is never matched against a pattern', () => {
    const { error } = workOrderChange.safeParse({ vendorPhone: `1${' \u200e'.repeat(100)}z` });
    assert.deepEqual(
      error.issues.map(({ code }) => code),
      ['too_big'],
    );
  });
});

describe('lists', () => {
  test('a huge list gets one error, not one per item', async () => {
    await assertInvalid(createLease({ tenants: Array(300_000).fill({}) }), {
      tenants: 'A lease can have at most 12 tenants.',
    });
  });

  test("unknown keys of a work order's expected values are dropped, not reported one by one", () => {
    const { expected } = workOrderChange.parse({ expected: { status: 'open', unknown: 0 } });
    assert.deepEqual(expected, { status: 'open' });
  });

  test('a listing has at most 20 photos, and a work order 10', async () => {
    const createIds = (length) => Array.from({ length }, () => randomUUID());
    await assertInvalid(createDraftListing({ landlord, unit }, { photoIds: createIds(21) }), {
      photoIds: 'Add at most 20 photos.',
    });
    await assertInvalid(createOrder(landlord, unit, { photoIds: createIds(11) }), {
      photoIds: 'Add at most 10 photos.',
    });
  });

  test('a page has 1 to 200 items', async () => {
    assert.equal((await landlord.get('/units?limit=200')).items.length, 1);
    for (const limit of [0, 201, 'all'])
      await assertInvalid(landlord.get(`/units?limit=${limit}`), {
        limit: 'Ask for 1 to 200 items.',
      });
  });
});

describe('amounts and dates', () => {
  test('the largest amounts add up to the cent', async () => {
    const date = '2020-06-15';
    for (let index = 0; index < 3; index += 1)
      await addExpense(landlord, { amountCents: MAX_CENTS, date });
    const { totals } = await fetchReport(landlord, 'income-expense', { from: date, to: date });
    assert.equal(totals.expenseCents, 29_999_999_997);
  });

  test('a larger amount is rejected', async () => {
    await assertInvalid(addExpense(landlord, { amountCents: MAX_CENTS + 1 }), {
      amountCents: 'The amount can be at most $99,999,999.99.',
    });
  });

  test('a date is from 1900 to 2099', async () => {
    for (const date of [LIMITS.firstDate, LIMITS.lastDate])
      assert.equal((await addExpense(landlord, { date })).date, date);
    for (const date of ['1899-12-31', '2100-01-01'])
      await assertInvalid(addExpense(landlord, { date }), {
        date: 'Use a year from 1900 to 2099.',
      });
  });

  test('a report covers at most 20 years', async () => {
    const fetchUntil = (to) => fetchReport(landlord, 'income-expense', { from: '2007-01-01', to });
    assert.equal((await fetchUntil('2026-12-31')).months.length, 240);
    await assertInvalid(fetchUntil('2027-01-01'), { to: 'Choose a range of at most 20 years.' });
  });

  test('a lease runs for at most 30 years', async () => {
    assert.equal((await createLease({ endOn: '2057-02-28' })).endOn, '2057-02-28');
    await assertInvalid(createLease({ endOn: '2057-03-02' }), {
      endOn: 'A lease can run for at most 30 years.',
    });
  });

  test('rent is billed at most 10 years back', async () => {
    const createBilledFrom = (billFrom) => createLease({ startOn: '2010-01-01', billFrom });
    assert.equal((await createBilledFrom('2017-02-20')).billFrom, '2017-02-20');
    await assert.rejects(createBilledFrom('2017-02-19'), { status: 400, message: /10 years back/ });
  });
});

describe('files', () => {
  const JPEG_FRAME_MARKER = Buffer.from([0xff, 0xc0]);

  const createJpeg = (width, height) =>
    sharp({ create: { width, height, channels: 3, background: 'gray' } })
      .jpeg({ optimiseCoding: false })
      .toBuffer();

  function createPdf(byteCount) {
    const bytes = Buffer.alloc(byteCount, '\n');
    pdfWith(['Scan']).copy(bytes);
    return bytes;
  }

  test('a file has at most 25 MB', async () => {
    assert.ok((await landlord.upload(createPdf(LIMITS.fileBytes))).id);
    await assert.rejects(landlord.upload(createPdf(LIMITS.fileBytes + 1)), {
      status: 413,
      message: /A file can be 25 MB/,
    });
  });

  test("a phone's 48-megapixel photo is scaled down", async () => {
    const { url } = await landlord.upload(await createJpeg(8064, 6048));
    const { bytes } = await landlord.send('GET', url);
    assert.equal((await sharp(bytes).metadata()).width, PHOTO_SIDE_PIXELS);
  });

  test('a photo over 110 megapixels is rejected from its header, without decoding', async () => {
    const jpeg = await createJpeg(8, 8);
    const heightOffset = jpeg.indexOf(JPEG_FRAME_MARKER) + 5;
    jpeg.writeUInt16BE(10_000, heightOffset);
    jpeg.writeUInt16BE(11_001, heightOffset + 2);
    await assert.rejects(landlord.upload(jpeg), { status: 413, message: /110 megapixels/ });
  });

  test('an account stores at most 5 GB', async () => {
    const user = await server.signIn('full@example.com');
    const { id } = await user.upload(pdfWith(['First']));
    await server.database.update('media', id, { byteCount: LIMITS.accountFileBytes / 5 });
    await server.database.run(sql`
      insert into media (uploader_id, content_type, byte_count, sha256, created_at)
      select uploader_id, content_type, byte_count, sha256, created_at
      from media, generate_series(1, 4) where id = ${id}`);
    await assert.rejects(user.upload(pdfWith(['Second'])), { status: 413, message: /its 5 GB/ });
  });

  test('a user uploads at most 600 files in 15 minutes', async () => {
    const user = await server.signIn('busy@example.com');
    await user.upload(pdfWith(['Receipt']));
    await server.database.run(sql`update rate_limits set used = 599`);
    await user.upload(pdfWith(['Receipt']));
    await assert.rejects(user.upload(pdfWith(['Receipt'])), {
      status: 429,
      message: /Try again in 15 minutes/,
    });
  });
});
