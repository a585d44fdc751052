import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { LIMITS } from '@gablebook/rules/limits.js';
import sharp from 'sharp';
import { renderCaptionedImage, pdfWith } from '../../dev/acting/files.js';
import { RUTH, leaseOut, vacantUnit } from '../support/rentals.js';
import { getTestServer } from '../support/test-server.js';

const EXPENSE = { type: 'expense', category: 'repairs', amountCents: 30_000, date: '2027-02-10' };

test('a photo is turned upright and loses its location', async (t) => {
  const { landlord } = await vacantUnit(await getTestServer(t));
  const photo = await sharp(await renderCaptionedImage('Sink'))
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '39/1 57/1 0/1' } })
    .toBuffer();
  const { bytes } = await landlord.send('GET', (await landlord.upload(photo)).url);
  const { exif, width, height } = await sharp(bytes).metadata();
  assert.deepEqual([exif, width, height], [undefined, 600, 800]);
});

test('a file is judged by its content and size, not by its name', async (t) => {
  const { landlord } = await vacantUnit(await getTestServer(t));
  await assert.rejects(landlord.upload(Buffer.from('<html></html>'), 'photo.jpg'), { status: 415 });
  await assert.rejects(landlord.upload((await renderCaptionedImage('Cut')).subarray(0, 200)), {
    status: 415,
  });
  await assert.rejects(landlord.upload(Buffer.alloc(LIMITS.fileBytes + 1)), { status: 413 });
  assert.equal(
    (await landlord.upload(pdfWith(['Lease']), 'scan.txt')).contentType,
    'application/pdf',
  );
});

test('photos from cameras, scanners and editors are accepted', async (t) => {
  const { landlord } = await vacantUnit(await getTestServer(t));
  const jpeg = await sharp(await renderCaptionedImage('Sink'))
    .resize(80)
    .toBuffer();
  const photos = {
    cmyk: await sharp(jpeg).toColourspace('cmyk').toBuffer(),
    progressive: await sharp(jpeg).jpeg({ progressive: true }).toBuffer(),
    withAppendedVideo: Buffer.concat([jpeg, Buffer.alloc(1000, 7)]),
    sixteenBit: await sharp(jpeg).toColourspace('rgb16').png().toBuffer(),
    webp: await sharp(jpeg).webp().toBuffer(),
  };
  for (const [kind, photo] of Object.entries(photos)) {
    const { bytes } = await landlord.send('GET', (await landlord.upload(photo)).url);
    assert.equal((await sharp(bytes).metadata()).width, 80, kind);
  }
});

test('a PDF with blank lines before its header is stored unchanged', async (t) => {
  const { landlord } = await vacantUnit(await getTestServer(t));
  const pdf = Buffer.concat([Buffer.from('\r\n\r\n'), pdfWith(['Invoice'])]);
  const { headers, bytes } = await landlord.send('GET', (await landlord.upload(pdf)).url);
  assert.deepEqual([headers['content-type'], bytes], ['application/pdf', pdf]);
});

test('a file of several chunks downloads byte for byte', async (t) => {
  const { landlord } = await vacantUnit(await getTestServer(t));
  const pdf = pdfWith([randomBytes(400_000).toString('hex')]);
  const { url } = await landlord.upload(pdf);
  const { headers, bytes } = await landlord.send('GET', url, undefined, {
    'accept-encoding': 'br',
  });
  assert.equal(Number(headers['content-length']), pdf.length);
  assert.ok(bytes.equals(pdf));
});

test("a PNG's thumbnail is a small JPEG", async (t) => {
  const { landlord } = await vacantUnit(await getTestServer(t));
  const { url } = await landlord.upload(
    await sharp(await renderCaptionedImage('Sink'))
      .png()
      .toBuffer(),
  );
  const { headers, bytes } = await landlord.send('GET', `${url}?size=thumbnail`);
  const { format, width } = await sharp(bytes).metadata();
  assert.deepEqual([headers['content-type'], format, width], ['image/jpeg', 'jpeg', 320]);
});

test('a partly downloaded file is rejected with its cause', async (t) => {
  const { landlord } = await vacantUnit(await getTestServer(t));
  await assert.rejects(landlord.upload(pdfWith(['Lease']).subarray(0, 200)), /PDF is incomplete/);
  await assert.rejects(landlord.upload(Buffer.alloc(0)), /file is empty/);
});

test("a lease's file is for its parties, and a receipt for the landlord alone", async (t) => {
  const world = await getTestServer(t);
  const rental = await vacantUnit(world);
  const { landlord } = rental;
  const [lease, receipt] = [
    await landlord.upload(pdfWith(['Lease'])),
    await landlord.upload(pdfWith(['Receipt'])),
  ];
  const { tenant } = await leaseOut(world, rental, { fileId: lease.id });
  await landlord.post('/transactions', { ...EXPENSE, receiptId: receipt.id });
  const { landlord: stranger } = await vacantUnit(world, { owner: RUTH });

  const statuses = ({ url }) =>
    Promise.all(
      [landlord, tenant, stranger, world.visitor].map(
        async (reader) => (await reader.send('GET', url)).status,
      ),
    );
  assert.deepEqual(await statuses(lease), [200, 200, 404, 401]);
  assert.deepEqual(await statuses(receipt), [200, 404, 404, 401]);
  await assert.rejects(stranger.post('/transactions', { ...EXPENSE, receiptId: receipt.id }), {
    status: 404,
  });
});

test('uploads that nothing holds are swept, and attached ones stay', async (t) => {
  const world = await getTestServer(t);
  const { landlord } = await vacantUnit(world);
  const [loose, kept] = [
    await landlord.upload(pdfWith(['Loose'])),
    await landlord.upload(pdfWith(['Kept'])),
  ];
  await landlord.post('/transactions', { ...EXPENSE, receiptId: kept.id });
  await world.travelTo('2027-03-20');
  assert.equal((await landlord.send('GET', loose.url)).status, 404);
  assert.equal((await landlord.send('GET', kept.url)).status, 200);
});
