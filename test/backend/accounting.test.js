import assert from 'node:assert/strict';
import { test } from 'node:test';
import { renderCaptionedImage, pdfWith } from '../../dev/acting/files.js';
import { RUTH, rentedUnit, vacantUnit } from '../support/rentals.js';
import { getTestServer } from '../support/test-server.js';

const EXPENSE = { type: 'expense', category: 'repairs', amountCents: 30_000, date: '2027-03-10' };

/** Books $1,000 of rent, a $500 deposit, a $300 repair, $84.50 of supplies and $140 of principal. */
async function createBooks(t) {
  const server = await getTestServer(t, { now: '2027-03-01' });
  const { landlord, property, receive } = await rentedUnit(server, { depositCents: 50_000 });
  await receive(150_000);
  const addExpense = (changes) =>
    landlord.post('/transactions', { ...EXPENSE, propertyId: property.id, ...changes });
  const repair = await addExpense({ note: 'Water heater, 10% off' });
  await addExpense({ category: 'mortgage_principal', amountCents: 14_000, date: '2027-03-31' });
  await addExpense({
    category: 'supplies',
    amountCents: 8_450,
    date: '2027-04-01',
    note: 'Paint from O’Neil Hardware',
    propertyId: null,
  });
  const listEntries = (filters) => landlord.get(`/transactions?${new URLSearchParams(filters)}`);
  const listCategories = async (filters) =>
    (await listEntries(filters)).items.map(({ category }) => category).sort();
  return { server, landlord, property, repair, listEntries, listCategories };
}

test('totals keep deposits and principal out of net income', async (t) => {
  const { listEntries } = await createBooks(t);
  assert.deepEqual((await listEntries()).totals, {
    incomeCents: 100_000,
    expenseCents: 38_450,
    netCents: 61_550,
    belowNet: [
      { category: 'mortgage_principal', amountCents: 14_000 },
      { category: 'security_deposit', amountCents: 50_000 },
    ],
    entryCount: 5,
  });
});

test('each filter selects its entries, and the totals add up to them', async (t) => {
  const { property, listEntries } = await createBooks(t);
  const cases = [
    [{ type: 'income' }, ['rent', 'security_deposit']],
    [{ type: 'expense', inNetIncome: true }, ['repairs', 'supplies']],
    [{ inNetIncome: false }, ['mortgage_principal', 'security_deposit']],
    [{ category: 'repairs' }, ['repairs']],
    [{ from: '2027-03-10', to: '2027-03-31' }, ['mortgage_principal', 'repairs']],
    [{ propertyId: 'none' }, ['supplies']],
    [{ propertyId: property.id, inNetIncome: true }, ['rent', 'repairs']],
    [{ type: 'income', category: 'repairs' }, []],
  ];
  for (const [filters, expected] of cases) {
    const { items, totals } = await listEntries(filters);
    const sumAmounts = (rows) => rows.reduce((sum, { amountCents }) => sum + amountCents, 0);
    assert.deepEqual(items.map(({ category }) => category).sort(), expected);
    assert.equal(
      totals.incomeCents + totals.expenseCents + sumAmounts(totals.belowNet),
      sumAmounts(items),
    );
  }
});

test("the totals equal the income report's", async (t) => {
  const { landlord, property, listEntries } = await createBooks(t);
  const range = { from: '2027-03-01', to: '2027-04-01' };
  const pickAmounts = ({ incomeCents, expenseCents, netCents }) => [
    incomeCents,
    expenseCents,
    netCents,
  ];
  for (const filters of [
    range,
    { ...range, to: '2027-03-09' },
    { ...range, propertyId: property.id },
  ]) {
    const report = await landlord.get(`/reports/income-expense?${new URLSearchParams(filters)}`);
    assert.deepEqual(pickAmounts((await listEntries(filters)).totals), pickAmounts(report.totals));
  }
});

test('search matches every term against note, category, property, unit, tenant and amount', async (t) => {
  const { listCategories } = await createBooks(t);
  const cases = [
    ['  HEATER   water ', ['repairs']],
    ["o'neil", ['supplies']],
    ['principal', ['mortgage_principal']],
    ['alder heater', ['repairs']],
    ['2b', ['rent', 'security_deposit']],
    ['ferreira rent', ['rent']],
    ['$84.5', ['supplies']],
    ['1,000', ['rent']],
    ['heater paint', []],
    ['9'.repeat(30), []],
  ];
  for (const [search, expected] of cases)
    assert.deepEqual(await listCategories({ search }), expected, search);
});

test('search treats LIKE wildcards as text', async (t) => {
  const { listCategories } = await createBooks(t);
  assert.deepEqual(await listCategories({ search: '%' }), ['repairs']);
  assert.deepEqual(await listCategories({ search: '_' }), []);
  assert.deepEqual(await listCategories({ search: '\\' }), []);
});

test('the totals on the first page cover all pages', async (t) => {
  const { listEntries } = await createBooks(t);
  const firstPage = await listEntries({ limit: 3 });
  const secondPage = await listEntries({ limit: 3, cursor: firstPage.nextCursor });
  assert.equal(firstPage.totals.entryCount, 5);
  assert.deepEqual([secondPage.items.length, secondPage.totals], [2, null]);
});

test('totals follow an edit and a deletion', async (t) => {
  const { landlord, repair, listEntries } = await createBooks(t);
  await landlord.patch(`/transactions/${repair.id}`, { amountCents: 25_000 });
  assert.equal((await listEntries()).totals.expenseCents, 33_450);
  await landlord.delete(`/transactions/${repair.id}`);
  assert.equal((await listEntries()).totals.expenseCents, 8_450);
});

test('a range that ends before it starts is rejected', async (t) => {
  const { listEntries } = await createBooks(t);
  await assert.rejects(listEntries({ from: '2027-04-01', to: '2027-03-01' }), { status: 400 });
});

test("another landlord sees none of a landlord's entries", async (t) => {
  const { server, property, repair } = await createBooks(t);
  const { landlord: otherLandlord } = await vacantUnit(server, { owner: RUTH });
  for (const query of ['', `propertyId=${property.id}`, 'search=alder'])
    assert.equal((await otherLandlord.get(`/transactions?${query}`)).totals.entryCount, 0);
  await assert.rejects(otherLandlord.get(`/transactions/${repair.id}`), { status: 404 });
});

test('an entry that a payment booked cannot be edited or deleted', async (t) => {
  const { landlord, listEntries } = await createBooks(t);
  const path = `/transactions/${(await listEntries({ category: 'rent' })).items[0].id}`;
  await assert.rejects(landlord.patch(path, { amountCents: 1 }), { code: 'booked_by_payment' });
  await assert.rejects(landlord.delete(path), { code: 'booked_by_payment' });
});

test('a receipt can be a photo or a PDF', async (t) => {
  const { landlord } = await vacantUnit(await getTestServer(t));
  const receipts = {
    'image/jpeg': await renderCaptionedImage('Receipt'),
    'application/pdf': pdfWith(['Receipt']),
  };
  for (const [contentType, bytes] of Object.entries(receipts)) {
    const receiptId = (await landlord.upload(bytes)).id;
    const { receiptUrl } = await landlord.post('/transactions', { ...EXPENSE, receiptId });
    assert.equal((await landlord.send('GET', receiptUrl)).headers['content-type'], contentType);
  }
});
