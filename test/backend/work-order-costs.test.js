import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signLease } from '../../dev/acting/steps.js';
import { uploadPhoto } from '../support/media.js';
import { booked, usualTerms } from '../support/rentals.js';
import { createOrder, listOrderNumbers, setUpTicket } from '../support/work-orders.js';

const LABOR = { description: 'Labor', amountCents: 30_000 };

const sumExpenses = (landlord) => booked(landlord, { type: 'expense' });

async function setUpPostedCost(t) {
  const fixture = await setUpTicket(t);
  const { landlord, path } = fixture;
  const receipt = await uploadPhoto(landlord, 'Receipt');
  await landlord.post(`${path}/costs`, { ...LABOR, receiptId: receipt.id });
  const [cost] = (await landlord.post(`${path}/expense`)).costs;
  return {
    ...fixture,
    receipt,
    costPath: `${path}/costs/${cost.id}`,
    expensePath: `/transactions/${cost.transactionId}`,
  };
}

test('case 21: a job that ends Sep 30, is paid Oct 1 and is posted twice is one October expense', async (t) => {
  const { server, landlord, path } = await setUpTicket(t);
  await server.travelTo('2027-09-30');
  await landlord.patch(path, { status: 'completed' });
  await landlord.post(`${path}/costs`, { ...LABOR, paidOn: '2027-10-01' });
  await Promise.all([landlord.post(`${path}/expense`), landlord.post(`${path}/expense`)]);

  const { months } = await landlord.get('/reports/income-expense?from=2027-09-01&to=2027-10-31');
  assert.deepEqual(
    months.map(({ expenseCents }) => expenseCents),
    [0, 30_000],
  );
});

test("an expense has its line's order, property, receipt and default date", async (t) => {
  const { landlord, order, property, receipt, expensePath } = await setUpPostedCost(t);
  const { workOrderId, propertyId, receiptUrl, date, note } = await landlord.get(expensePath);
  assert.deepEqual(
    [workOrderId, propertyId, receiptUrl, date, note],
    [order.id, property.id, receipt.url, '2027-03-02', 'Labor'],
  );
});

test('a posted receipt is not deleted with unattached uploads', async (t) => {
  const { server, landlord, receipt } = await setUpPostedCost(t);
  await server.travelTo('2027-03-20');
  assert.equal((await landlord.send('GET', receipt.url)).status, 200);
});

test('posting again adds only the new lines', async (t) => {
  const { landlord, path } = await setUpPostedCost(t);
  await landlord.post(`${path}/costs`, {
    description: 'Trap',
    amountCents: 1250,
    category: 'supplies',
  });
  assert.equal((await landlord.post(`${path}/expense`)).costCents, 31_250);
  assert.deepEqual(await sumExpenses(landlord), { repairs: 30_000, supplies: 1250 });
});

test('editing a posted line changes only the given fields of its expense', async (t) => {
  const { landlord, receipt, costPath, expensePath } = await setUpPostedCost(t);
  await landlord.patch(costPath, { amountCents: 25_000, paidOn: '2027-03-01' });
  const { amountCents, date, note, receiptId } = await landlord.get(expensePath);
  assert.deepEqual(
    [amountCents, date, note, receiptId],
    [25_000, '2027-03-01', 'Labor', receipt.id],
  );
});

test('editing the expense changes its line', async (t) => {
  const { landlord, path, expensePath } = await setUpPostedCost(t);
  await landlord.patch(expensePath, {
    amountCents: 45_000,
    category: 'capital_improvement',
    note: 'New sink',
  });
  const { costCents, costs } = await landlord.get(path);
  assert.deepEqual(
    [costCents, costs[0].category, costs[0].description],
    [45_000, 'capital_improvement', 'New sink'],
  );
});

test('removing a posted line deletes its expense', async (t) => {
  const { landlord, costPath } = await setUpPostedCost(t);
  await landlord.delete(costPath);
  assert.deepEqual(await sumExpenses(landlord), {});
});

test('deleting the expense removes its line', async (t) => {
  const { landlord, path, expensePath } = await setUpPostedCost(t);
  await landlord.delete(expensePath);
  const { costCents, costs } = await landlord.get(path);
  assert.deepEqual([costCents, costs], [0, []]);
});

test("changes made in Accounting appear on the order's timeline, for the landlord only", async (t) => {
  const { landlord, tenant, path, expensePath } = await setUpPostedCost(t);
  const listEventKinds = async (account) =>
    (await account.get(path)).timeline.map(({ kind }) => kind);
  await landlord.patch(expensePath, { amountCents: 45_000 });
  await landlord.delete(expensePath);
  assert.deepEqual((await listEventKinds(landlord)).slice(-2), ['cost_changed', 'cost_removed']);
  assert.deepEqual(await listEventKinds(tenant), ['created']);
});

test("the expense cannot become income or leave the order's property", async (t) => {
  const { landlord, expensePath } = await setUpPostedCost(t);
  for (const change of [{ type: 'income', category: 'rent' }, { propertyId: null }])
    await assert.rejects(landlord.patch(expensePath, change), { code: 'work_order_expense' });
});

test('a cost line is not reachable through another order', async (t) => {
  const { landlord, unit, order, costPath } = await setUpPostedCost(t);
  const otherOrder = await createOrder(landlord, unit);
  await assert.rejects(landlord.delete(costPath.replace(order.id, otherOrder.id)), { status: 404 });
});

test('completion records and posts the cost in one request', async (t) => {
  const { landlord, path } = await setUpTicket(t);
  assert.equal(
    (await landlord.post(`${path}/completion`, { amountCents: 18_450 })).status,
    'completed',
  );
  assert.deepEqual(await sumExpenses(landlord), { repairs: 18_450 });
});

test('completing from two devices records the cost once', async (t) => {
  const { landlord, path } = await setUpTicket(t);
  const sendCompletion = () => landlord.send('POST', `${path}/completion`, { amountCents: 18_450 });
  await Promise.all([sendCompletion(), sendCompletion()]);
  assert.deepEqual(await sumExpenses(landlord), { repairs: 18_450 });
});

test('unposted costs are flagged on Home and in the list', async (t) => {
  const { landlord, unit, path } = await setUpTicket(t);
  await createOrder(landlord, unit);
  await landlord.post(`${path}/completion`, { amountCents: 18_450, addToExpenses: false });

  const { unpostedWorkOrders, unpostedCostCents } = await landlord.get('/home');
  assert.deepEqual([unpostedWorkOrders, unpostedCostCents], [1, 18_450]);
  assert.deepEqual(await listOrderNumbers(landlord, { unposted: true }), [1]);
  assert.deepEqual(await sumExpenses(landlord), {});
});

test('billing raises a charge on the lease and leaves the expense unchanged', async (t) => {
  const { landlord, path, charged } = await setUpPostedCost(t);
  await landlord.post(`${path}/charge`, { amountCents: 12_000 });
  assert.deepEqual(await charged('other'), [['2027-03-12', 12_000]]);
  assert.deepEqual(await sumExpenses(landlord), { repairs: 30_000 });
});

test('a voided bill no longer counts as billed', async (t) => {
  const { landlord, path } = await setUpPostedCost(t);
  const charge = await landlord.post(`${path}/charge`, { amountCents: 12_000 });
  assert.equal((await landlord.get(path)).billedCents, 12_000);
  await landlord.post(`/charges/${charge.id}/void`);
  assert.equal((await landlord.get(path)).billedCents, 0);
});

test('a bill still names its own lease after a renewal takes over the order', async (t) => {
  const { server, landlord, unit, lease, path } = await setUpTicket(t, { endOn: '2027-03-31' });
  await landlord.post(`${path}/charge`, { amountCents: 12_000 });
  await signLease(
    server,
    landlord,
    usualTerms(unit, { startOn: '2027-04-01', previousLeaseId: lease.id }),
  );
  await server.travelTo('2027-04-01');

  const order = await landlord.get(path);
  assert.notEqual(order.leaseId, lease.id);
  assert.deepEqual(order.bills, [
    { leaseId: lease.id, tenantNames: 'Sam Ferreira', amountCents: 12_000 },
  ]);
});

test('an order with no lease cannot be billed', async (t) => {
  const { landlord, unit } = await setUpTicket(t);
  const { id } = await createOrder(landlord, unit);
  await assert.rejects(landlord.post(`/work-orders/${id}/charge`, { amountCents: 100 }), {
    code: 'no_lease',
  });
});

test('move-out damage can be billed to an ended lease', async (t) => {
  const { server, landlord, unit, lease, charged } = await setUpTicket(t, { endOn: '2027-03-31' });
  await server.travelTo('2027-04-03');
  const { id } = await createOrder(landlord, unit, { leaseId: lease.id });
  await landlord.post(`/work-orders/${id}/charge`, { amountCents: 25_000, dueOn: '2027-04-03' });
  assert.deepEqual(await charged('other'), [['2027-04-03', 25_000]]);
});
