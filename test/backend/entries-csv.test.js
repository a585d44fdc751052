import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { sql } from '../../backend/db/sql.js';
import { joinAsLandlord } from '../../dev/acting/steps.js';
import { addExpense, splitCsvLines, startWithLease } from '../support/reports.js';

const fetchLines = async (landlord, query = '') =>
  splitCsvLines(await landlord.get(`/transactions.csv?${query}`));

test('the entries CSV has a returned payment as a number and a formula as text', async (t) => {
  const { server, landlord, receive } = await startWithLease(t);
  await server.travelTo('2027-03-09');
  const payment = await receive(30_000, { paidOn: '2027-03-03', note: '=1+1' });
  await landlord.post(`/payments/${payment.id}/reverse`, { reason: 'bounced' });
  assert.deepEqual(await fetchLines(landlord), [
    'Date,Type,Category,Amount,In net income,Schedule E line,Property,Unit,Tenants,Note,Receipt',
    "2027-03-03,Income,Rent,300.00,Yes,3,Alder Court,2B,Sam Ferreira,'=1+1,",
    "2027-03-09,Income,Rent,-300.00,Yes,3,Alder Court,2B,Sam Ferreira,'=1+1,",
  ]);
});

test("the entries CSV takes the entry list's filters", async (t) => {
  const { landlord, property } = await startWithLease(t);
  await addExpense(landlord, { note: 'Ladder' });
  await addExpense(landlord, { note: 'Drill' });
  await addExpense(landlord, { note: 'Ladder', propertyId: property.id });
  const lines = await fetchLines(landlord, 'propertyId=none&search=ladder');
  assert.deepEqual(lines.slice(1), ['2027-03-10,Expense,Repairs,300.00,Yes,14,,,,Ladder,']);
});

test("the entries CSV contains nothing of another landlord's", async (t) => {
  const { server, landlord } = await startWithLease(t);
  await addExpense(landlord);
  const otherLandlord = await joinAsLandlord(server, {
    name: 'Omar Haddad',
    email: 'omar@example.com',
  });
  assert.equal((await fetchLines(otherLandlord)).length, 1);
});

test('an entries CSV of several pages has every entry once', async (t) => {
  const { server, landlord } = await startWithLease(t);
  await server.database.run(sql`
    insert into transactions (owner_id, type, category, amount_cents, date, created_at)
    select ${landlord.user.id}, 'expense', 'supplies', cents, '2027-01-05', now()
    from generate_series(1, 2500) as cents`);
  const rows = (await fetchLines(landlord)).slice(1);
  assert.deepEqual([rows.length, new Set(rows).size], [2500, 2500]);
});

test('the entries CSV is compressed for a client that accepts it', async (t) => {
  const { landlord } = await startWithLease(t);
  await addExpense(landlord);
  const { bytes } = await landlord.send('GET', '/transactions.csv', undefined, {
    'accept-encoding': 'gzip',
  });
  assert.equal(gunzipSync(bytes).toString(), await landlord.get('/transactions.csv'));
});
