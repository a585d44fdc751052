import assert from 'node:assert/strict';
import { test } from 'node:test';
import { booked } from '../support/rentals.js';
import { assertRefused, createTenancy } from '../support/tenancy.js';

const createNextRent = (client, lease) => client.post(`/leases/${lease.id}/next-rent`);

test('a tenant can create the next rent from ten days before it is due', async (t) => {
  const tenancy = await createTenancy(t, { today: '2027-03-21' });
  const { server, tenant, lease } = tenancy;
  await assertRefused(tenancy, () => createNextRent(tenant, lease), 'too_early');

  await server.travelTo('2027-03-22');
  assert.equal((await createNextRent(tenant, lease)).dueOn, '2027-04-01');
});

test('rent created early is in the balance, and is not due yet', async (t) => {
  const { landlord, lease, getLedger } = await createTenancy(t);
  await createNextRent(landlord, lease);

  const { balanceCents, dueCents, nextDueOn } = await getLedger();
  assert.deepEqual([balanceCents, dueCents, nextDueOn], [200_000, 100_000, '2027-04-01']);
});

test('rent created early is not charged again on its due day', async (t) => {
  const { server, landlord, lease, charged } = await createTenancy(t);
  await createNextRent(landlord, lease);
  await createNextRent(landlord, lease);
  await server.travelTo('2027-06-01');

  const dueDates = (await charged('rent')).map(([dueOn]) => dueOn);
  assert.deepEqual(dueDates, ['2027-03-01', '2027-04-01', '2027-05-01', '2027-06-01']);
});

test('a prepayment is income on the day it is received', async (t) => {
  const { landlord, receive } = await createTenancy(t);
  await receive(200_000, { withNextRent: true });

  assert.deepEqual(await booked(landlord, { to: '2027-03-01' }), { rent: 200_000 });
});

test('a refused prepayment creates no charge', async (t) => {
  const tenancy = await createTenancy(t);
  const overpay = () => tenancy.receive(200_001, { withNextRent: true });

  await assertRefused(tenancy, overpay, 'exceeds_balance');
});

test('there is no next rent after the last period', async (t) => {
  const tenancy = await createTenancy(t, { endOn: '2027-03-31' });
  const { landlord, lease } = tenancy;

  await assertRefused(tenancy, () => createNextRent(landlord, lease), 'no_more_rent');
});
