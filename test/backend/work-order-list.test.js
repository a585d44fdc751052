import assert from 'node:assert/strict';
import { test } from 'node:test';
import { workOrderInput } from '@gablebook/rules/inputs/work-orders.js';
import { contextOf, inTransaction } from '../../backend/context.js';
import { createOrder as createOrderInTransaction } from '../../backend/features/work-orders/create.js';
import { waitForLockWaiters } from '../support/database-faults.js';
import { ALDER_COURT, vacantUnit } from '../support/rentals.js';
import { getTestServer } from '../support/test-server.js';
import { createOrder, listOrderNumbers, setUpTicket } from '../support/work-orders.js';

/**
 * Creates five orders on March 1 and moves to March 10. Order 1 is low, 2 is overdue, 3 is urgent
 * and in progress, and 4 and 5 were completed after 2 and 3 days.
 */
async function setUpOrders(t) {
  const server = await getTestServer(t, { now: '2027-03-01' });
  const { landlord, property, unit } = await vacantUnit(server);
  const harbor = await landlord.post('/properties', { ...ALDER_COURT, name: 'Harbor Row' });
  const createAtPath = async (...args) =>
    `/work-orders/${(await createOrder(landlord, ...args)).id}`;
  await createAtPath(null, {
    propertyId: harbor.id,
    category: 'electrical',
    priority: 'low',
    description: 'Porch light flickers',
  });
  await createAtPath(unit, { category: 'appliance', description: "Dishwasher won't drain" });
  const urgentPath = await createAtPath(unit, { priority: 'urgent' });
  const furnacePath = await createAtPath(unit, {
    category: 'hvac',
    description: '=Furnace is 50% weaker',
  });
  const gutterPath = await createAtPath(null, {
    propertyId: harbor.id,
    category: 'other',
    description: 'Loose gutter',
  });
  await landlord.patch(urgentPath, {
    status: 'in_progress',
    vendorName: 'Muñoz & Sons',
    vendorPhone: '614.555.0142',
    targetOn: '2027-03-20',
  });
  await landlord.patch(furnacePath, { vendorName: 'muñoz & sons' });
  await server.travelTo('2027-03-03');
  await landlord.post(`${furnacePath}/completion`, { amountCents: 30_000 });
  await server.travelTo('2027-03-04');
  await landlord.post(`${gutterPath}/completion`, { amountCents: 8050, addToExpenses: false });
  await server.travelTo('2027-03-10');
  return { server, landlord, property, unit, harbor };
}

test('urgent and overdue orders lead the list, and closed ones follow latest first', async (t) => {
  const { landlord } = await setUpOrders(t);
  assert.deepEqual(await listOrderNumbers(landlord), [3, 2, 1, 5, 4]);
});

test('the cursor continues the list where the page ended', async (t) => {
  const { landlord } = await setUpOrders(t);
  const { nextCursor } = await landlord.get('/work-orders?limit=2');
  assert.deepEqual(await listOrderNumbers(landlord, { cursor: nextCursor }), [1, 5, 4]);
});

test('each filter selects its orders', async (t) => {
  const { landlord, harbor, unit } = await setUpOrders(t);
  const cases = [
    [{ status: 'open' }, [2, 1]],
    [{ active: false }, [5, 4]],
    [{ propertyId: harbor.id }, [1, 5]],
    [{ unitId: unit.id, status: 'completed' }, [4]],
    [{ priority: 'urgent' }, [3]],
    [{ category: 'appliance' }, [2]],
    [{ vendorName: 'Muñoz & SONS' }, [3, 4]],
    [{ overdue: true }, [2]],
  ];
  for (const [filters, expected] of cases)
    assert.deepEqual(await listOrderNumbers(landlord, filters), expected, JSON.stringify(filters));
});

test('search matches number, text, unit and vendor, whatever the case, accents or punctuation', async (t) => {
  const { landlord } = await setUpOrders(t);
  const cases = [
    ['#4', [4]],
    ['5', [5]],
    ['WASHER', [2]],
    ['drain won’t', [2]],
    ['unit 2b', [3, 2, 4]],
    ['Alder Court · 2B', [3, 2, 4]],
    ['harbor light', [1]],
    ['munoz & sons', [3, 4]],
    ['50%', [4]],
    ['%', []],
    ['p_rch\\', []],
  ];
  for (const [search, expected] of cases)
    assert.deepEqual(await listOrderNumbers(landlord, { search }), expected, search);
});

test('search follows a renamed unit and property', async (t) => {
  const { landlord, unit, harbor } = await setUpOrders(t);
  await landlord.patch(`/units/${unit.id}`, { label: 'Loft' });
  await landlord.patch(`/properties/${harbor.id}`, { name: 'Pier House' });
  assert.deepEqual(await listOrderNumbers(landlord, { search: 'loft' }), [3, 2, 4]);
  assert.deepEqual(await listOrderNumbers(landlord, { search: 'pier' }), [1, 5]);
});

test("an order becomes overdue at midnight in its property's time zone", async (t) => {
  const server = await getTestServer(t, { now: '2027-03-01' });
  const { landlord, unit } = await vacantUnit(server, { property: { state: 'CA' } });
  await createOrder(landlord, unit, { priority: 'urgent' });
  await server.travelTo('2027-03-02T23:50:00-08:00');
  assert.deepEqual(await listOrderNumbers(landlord, { overdue: true }), []);
  await server.travelTo('2027-03-03T00:00:00-08:00');
  assert.deepEqual(await listOrderNumbers(landlord, { overdue: true }), [1]);
});

test('the status counts follow the filters', async (t) => {
  const { landlord, unit } = await setUpOrders(t);
  const { counts } = await landlord.get(`/work-orders/overview?unitId=${unit.id}`);
  assert.deepEqual(counts, { open: 1, in_progress: 1, completed: 1, cancelled: 0 });
});

test('Home counts active orders and lists the urgent and overdue ones', async (t) => {
  const { landlord } = await setUpOrders(t);
  const home = await landlord.get('/home');
  assert.deepEqual([home.openWorkOrders, home.urgentWorkOrders, home.overdueWorkOrders], [3, 1, 1]);
  assert.deepEqual(
    home.workOrderAlerts.map(({ number }) => number),
    [3, 2],
  );
});

test('vendor suggestions merge spellings and keep the last known phone number', async (t) => {
  const { landlord } = await setUpOrders(t);
  const { items } = await landlord.get('/work-orders/vendors');
  assert.deepEqual(items, [{ name: 'muñoz & sons', phone: '(614) 555-0142' }]);
});

test('the summary totals spend by category, property and vendor', async (t) => {
  const { landlord } = await setUpOrders(t);
  const { byCategory, byProperty, byVendor, ...totals } = await landlord.get(
    '/work-orders/summary?from=2027-03-01&to=2027-03-31',
  );
  const toPairs = (rows) => rows.map(({ key, name, amountCents }) => [name ?? key, amountCents]);
  assert.deepEqual(totals, {
    openCount: 3,
    overdueCount: 1,
    createdCount: 5,
    completedCount: 2,
    medianDays: 2.5,
    spendCents: 38_050,
    unpostedCents: 8050,
  });
  assert.deepEqual(toPairs(byCategory), [
    ['hvac', 30_000],
    ['other', 8050],
  ]);
  assert.deepEqual(toPairs(byProperty), [
    ['Alder Court', 30_000],
    ['Harbor Row', 8050],
  ]);
  assert.deepEqual(toPairs(byVendor), [
    ['muñoz & sons', 30_000],
    [null, 8050],
  ]);
});

test('the summary of a past range counts what was open on its last day', async (t) => {
  const { landlord } = await setUpOrders(t);
  const summary = await landlord.get('/work-orders/summary?from=2027-03-01&to=2027-03-03');
  assert.deepEqual([summary.openCount, summary.overdueCount, summary.spendCents], [4, 0, 30_000]);
});

test('the CSV has a row per filtered order, with plain amounts and inert formulas', async (t) => {
  const { landlord } = await setUpOrders(t);
  const csv = await landlord.get('/work-orders.csv?category=hvac');
  const [header, ...rows] = csv.trimEnd().split('\r\n');
  assert.match(header, /^\ufeffNumber,Title,Property,Unit,/);
  assert.deepEqual(rows, [
    "4,'=Furnace is 50% weaker,Alder Court,2B,,Heat & AC,Normal,Completed,,2027-03-01,2027-03-08,0,,2027-03-03,muñoz & sons,,300.00,0.00,0.00,'=Furnace is 50% weaker",
  ]);
});

test('an order created while its unit is renamed is found by the new label', async (t) => {
  const { server, landlord, unit } = await setUpTicket(t);
  const input = workOrderInput.parse({
    unitId: unit.id,
    category: 'hvac',
    description: 'No heat.',
  });
  let renameRequest;
  await inTransaction({ ...contextOf(server), user: landlord.user }, async (ctx) => {
    await createOrderInTransaction(ctx, input);
    renameRequest = landlord.patch(`/units/${unit.id}`, { label: 'Garden' });
    await Promise.race([renameRequest, waitForLockWaiters(server.database, 1)]);
  });
  await renameRequest;

  assert.deepEqual(await listOrderNumbers(landlord, { search: 'garden' }), [1, 2]);
});
