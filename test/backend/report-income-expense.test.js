import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertFields } from '../support/assert-fields.js';
import { addExpense, fetchReport, splitCsvLines, startWithLease } from '../support/reports.js';

const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const fetchIncome = (landlord, filters = MARCH) => fetchReport(landlord, 'income-expense', filters);

test('every month of the range is listed, empty ones too', async (t) => {
  const { server, landlord, receive } = await startWithLease(t);
  await server.travelTo('2027-03-10');
  await receive(100_000);
  await addExpense(landlord);
  const { months } = await fetchIncome(landlord, { from: '2027-02-01', to: '2027-04-30' });
  assert.deepEqual(months, [
    { month: '2027-02', incomeCents: 0, expenseCents: 0, netCents: 0 },
    { month: '2027-03', incomeCents: 100_000, expenseCents: 30_000, netCents: 70_000 },
    { month: '2027-04', incomeCents: 0, expenseCents: 0, netCents: 0 },
  ]);
});

test('any range counts exactly the entries dated inside it', async (t) => {
  const { landlord } = await startWithLease(t);
  const dates = [
    '2026-12-31',
    '2027-01-01',
    '2027-01-02',
    '2027-01-30',
    '2027-01-31',
    '2027-02-01',
    '2027-02-28',
    '2027-03-15',
  ];
  // Powers of two give each subset of the entries a distinct sum.
  for (const [index, date] of dates.entries())
    await addExpense(landlord, { date, amountCents: 2 ** index });
  for (let first = 0; first < dates.length; first += 1) {
    for (let last = first; last < dates.length; last += 1) {
      const { totals } = await fetchIncome(landlord, { from: dates[first], to: dates[last] });
      assert.equal(totals.expenseCents, 2 ** (last + 1) - 2 ** first);
    }
  }
});

test('an edited or deleted entry changes the next report', async (t) => {
  const { landlord } = await startWithLease(t);
  const entry = await addExpense(landlord);
  await landlord.patch(`/transactions/${entry.id}`, {
    date: '2027-02-10',
    category: 'taxes',
    amountCents: 500,
  });
  const afterEdit = await fetchIncome(landlord);
  assert.deepEqual([afterEdit.categories, afterEdit.previous.expenseCents], [[], 500]);
  await landlord.delete(`/transactions/${entry.id}`);
  assert.equal((await fetchIncome(landlord)).previous.expenseCents, 0);
});

test('deposits, improvements and principal are listed but are no part of net income', async (t) => {
  const { server, landlord, receive } = await startWithLease(t, { depositCents: 80_000 });
  await server.travelTo('2027-03-01');
  await receive(180_000);
  await addExpense(landlord, { category: 'capital_improvement' });
  await addExpense(landlord, { category: 'mortgage_principal' });
  const { totals, categories } = await fetchIncome(landlord);
  assert.deepEqual(totals, { incomeCents: 100_000, expenseCents: 0, netCents: 100_000 });
  assert.deepEqual(
    categories.filter((row) => !row.inNetIncome).map((row) => [row.category, row.amountCents]),
    [
      ['security_deposit', 80_000],
      ['capital_improvement', 30_000],
      ['mortgage_principal', 30_000],
    ],
  );
});

test('the Schedule E view has a column for entries with no property', async (t) => {
  const { landlord, property } = await startWithLease(t);
  await addExpense(landlord, { propertyId: property.id });
  await addExpense(landlord, { amountCents: 4_500 });
  const { properties, categories } = await fetchIncome(landlord, { ...MARCH, by: 'property' });
  assert.deepEqual(
    properties.map((row) => [row.propertyId, row.netCents]),
    [
      [property.id, -30_000],
      [null, -4_500],
    ],
  );
  assertFields(categories[0], { scheduleELine: 14, amountsCents: [30_000, 4_500], entryCount: 2 });
});

test('the property filter applies to both periods', async (t) => {
  const { landlord, property } = await startWithLease(t);
  for (const date of ['2027-02-10', '2027-03-10']) {
    await addExpense(landlord, { date, propertyId: property.id });
    await addExpense(landlord, { date });
  }
  const { totals, previous } = await fetchIncome(landlord, { ...MARCH, propertyId: property.id });
  assert.deepEqual([totals.expenseCents, previous.expenseCents], [30_000, 30_000]);
});

test('the CSV has a row per month and category, with a return as a negative number', async (t) => {
  const { server, landlord, receive } = await startWithLease(t);
  await server.travelTo('2027-04-02');
  const payment = await receive(30_000, { paidOn: '2027-03-30' });
  await landlord.post(`/payments/${payment.id}/reverse`, { reason: 'bounced' });
  const body = await fetchReport(landlord, 'income-expense.csv', {
    from: '2027-03-01',
    to: '2027-04-30',
  });
  assert.deepEqual(splitCsvLines(body), [
    'Month,Type,Category,Amount,In net income,Schedule E line',
    '2027-03,Income,Rent,300.00,Yes,3',
    '2027-04,Income,Rent,-300.00,Yes,3',
  ]);
});

test('a work-order cost is reported as unposted until it becomes an expense', async (t) => {
  const { server, landlord, property, unit } = await startWithLease(t);
  await server.travelTo('2027-03-10');
  const order = await landlord.post('/work-orders', {
    unitId: unit.id,
    category: 'plumbing',
    description: 'Leak',
    entryPermitted: true,
  });
  await landlord.post(`/work-orders/${order.id}/costs`, {
    description: 'Labor',
    amountCents: 12_000,
  });
  const fetchAmounts = async () => {
    const { unpostedCosts, totals } = await fetchIncome(landlord, {
      ...MARCH,
      propertyId: property.id,
    });
    return { unposted: unpostedCosts.amountCents, expense: totals.expenseCents };
  };
  assert.deepEqual(await fetchAmounts(), { unposted: 12_000, expense: 0 });
  await landlord.post(`/work-orders/${order.id}/expense`);
  assert.deepEqual(await fetchAmounts(), { unposted: 0, expense: 12_000 });
});
