import assert from 'node:assert/strict';
import { test } from 'node:test';
import Fastify from 'fastify';
import { renderCsv, streamCsv } from '../../backend/http/csv.js';

const FILE = {
  fileName: 'entries.csv',
  columns: [
    { key: 'note', title: 'Note', type: 'text' },
    { key: 'amountCents', title: 'Amount', type: 'money' },
  ],
};

const requestCsv = (createBody) =>
  Fastify()
    .get('/', async (request, reply) => createBody(reply))
    .inject('/');

async function encodeRow(row) {
  const { body } = await requestCsv((reply) => renderCsv(reply, { ...FILE, rows: [row] }));
  return body.slice(body.indexOf('\r\n') + 2, -2);
}

test('a CSV without rows has a byte-order mark and the header row', async () => {
  const response = await requestCsv((reply) => renderCsv(reply, { ...FILE, rows: [] }));
  assert.deepEqual(response.rawPayload, Buffer.from('\ufeffNote,Amount\r\n'));
});

test('a CSV is sent as a named attachment', async () => {
  const { headers } = await requestCsv((reply) => renderCsv(reply, { ...FILE, rows: [] }));
  assert.equal(headers['content-type'], 'text/csv; charset=utf-8');
  assert.equal(headers['content-disposition'], 'attachment; filename="entries.csv"');
});

test('a negative amount stays a number', async () => {
  assert.equal(await encodeRow({ note: 'Returned', amountCents: -30_000 }), 'Returned,-300.00');
});

test('null is an empty cell and zero is not', async () => {
  assert.equal(await encodeRow({ note: null, amountCents: 0 }), ',0.00');
});

test('text that starts like a formula gets an apostrophe', async () => {
  for (const note of ['=1+1', '+1', '-1', '@SUM(A1)', ' =1+1', '＝1+1']) {
    assert.equal(await encodeRow({ note }), `'${note},`);
  }
});

test('text with a separator, quote or line break is quoted', async () => {
  for (const note of ['a,b', 'a;=1+1', 'a\t=1+1', 'a\nb', 'a\rb']) {
    assert.equal(await encodeRow({ note }), `"${note}",`);
  }
  assert.equal(await encodeRow({ note: '2" pipe' }), '"2"" pipe",');
});

test('a streamed CSV follows the cursor through every page', async () => {
  const rows = ['a', 'b', 'c'].map((note) => ({ note, amountCents: 5 }));
  const fetchPage = async ({ limit, cursor = 0 }) => ({
    items: rows.slice(cursor, cursor + limit),
    nextCursor: cursor + limit < rows.length ? cursor + limit : null,
  });
  const { body } = await requestCsv((reply) =>
    streamCsv(reply, { ...FILE, fetchPage, pageSize: 2 }),
  );
  assert.equal(body, '\ufeffNote,Amount\r\na,0.05\r\nb,0.05\r\nc,0.05\r\n');
});
