import assert from 'node:assert/strict';
import { test } from 'node:test';
import { enableAutopay, setCreditReporting } from '../support/rent-options.js';
import { addUnit, leaseOut, rentedUnit } from '../support/rentals.js';
import { getTestServer } from '../support/test-server.js';
import { createOrder } from '../support/work-orders.js';

test("Home counts the month's rent on its last evening, when UTC is in the next month", async (t) => {
  const server = await getTestServer(t);
  const { landlord } = await rentedUnit(server);
  await server.travelTo('2027-04-01T02:00:00Z');

  const { today, rentDueCents } = await landlord.get('/home');
  assert.deepEqual([today, rentDueCents], ['2027-03-31', 100_000]);
});

test("each lease on a tenant's Home has its own deposit, options and tickets", async (t) => {
  const server = await getTestServer(t, { now: '2027-03-01' });
  const rental = await rentedUnit(server, { depositCents: 50_000, depositHeld: true });
  const { landlord, property, tenant } = rental;
  const otherUnit = await addUnit(landlord, property, { label: '3A' });
  await leaseOut(server, { landlord, unit: otherUnit });
  await enableAutopay(rental);
  await setCreditReporting(rental, true);
  await createOrder(tenant, otherUnit);

  const leaseSummaries = (await tenant.get('/home')).leases.map((lease) => [
    lease.unitLabel,
    lease.depositHeldCents,
    lease.autopay.active,
    lease.creditReporting.active,
    lease.tickets.length,
  ]);
  assert.deepEqual(leaseSummaries, [
    ['3A', 0, false, false, 1],
    ['2B', 50_000, true, true, 0],
  ]);
});
