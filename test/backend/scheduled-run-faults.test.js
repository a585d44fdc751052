import assert from 'node:assert/strict';
import { test } from 'node:test';
import { contextOf } from '../../backend/context.js';
import { raw, sql } from '../../backend/db/sql.js';
import { runSchedule } from '../../backend/workflows/scheduled-run.js';
import { waitForLockWaiters, withLandlordLocked } from '../support/database-faults.js';
import { enableAutopay } from '../support/rent-options.js';
import { RUTH, SAM, addUnit, leaseOut, rentedUnit } from '../support/rentals.js';
import { createServerPair, getTestServer } from '../support/test-server.js';

/** Runs the schedule for `date` on both `servers`, after both have selected the same due work. */
async function raceScheduledRuns(servers, landlord, date) {
  const { database } = servers[0];
  for (const server of servers) await server.clock.set(`${date}T16:00:00Z`);
  let runPromises;
  await withLandlordLocked(database, landlord, async () => {
    runPromises = servers.map((server) => runSchedule(contextOf(server)));
    await waitForLockWaiters(database, servers.length);
  });
  await Promise.all(runPromises);
  await servers[0].finishWork();
}

/** Reads the table directly, so that the result shows what the scheduled run itself wrote. */
async function listChargeKinds({ database }, lease) {
  const charges = await database.all(
    sql`select kind from charges where lease_id = ${lease.id} order by seq`,
  );
  return charges.map(({ kind }) => kind);
}

/** Creates three leases of two landlords, and makes every charge on the first lease fail. */
async function createLeasesWithOneBroken(server) {
  const broken = await rentedUnit(server);
  const unit = await addUnit(broken.landlord, broken.property, { label: '3A' });
  const sameLandlord = await leaseOut(server, { ...broken, unit }, { tenants: [RUTH] });
  const otherLandlord = await rentedUnit(
    server,
    { tenants: [{ name: 'Kim Tran', email: 'kim@example.com' }] },
    { owner: { name: 'Lee Novak', email: 'lee@example.com' } },
  );
  await server.database.run(
    sql`alter table charges add constraint injected_fault check (lease_id <> '${raw(broken.lease.id)}')`,
  );
  return [broken.lease, sameLandlord.lease, otherLandlord.lease];
}

test('a schedule run by two servers creates one rent charge and one late fee', async (t) => {
  const servers = await createServerPair(t);
  const { landlord, lease } = await rentedUnit(servers[0]);
  await raceScheduledRuns(servers, landlord, '2027-03-01');
  await raceScheduledRuns(servers, landlord, '2027-03-07');

  assert.deepEqual(await listChargeKinds(servers[0], lease), ['rent', 'late_fee']);
});

test('a schedule run by two servers starts one autopay debit', async (t) => {
  const servers = await createServerPair(t);
  const rental = await rentedUnit(servers[0]);
  await enableAutopay(rental);
  await raceScheduledRuns(servers, rental.landlord, '2027-03-01');

  const debits = await servers[0].store.list('debits');
  assert.deepEqual(
    debits.map(({ amountCents }) => amountCents),
    [100_000],
  );
});

test('a schedule run by two servers sends one reminder', async (t) => {
  const servers = await createServerPair(t);
  const { landlord } = await rentedUnit(servers[0]);
  const earlierMails = await servers[0].mailTo(SAM.email);
  await raceScheduledRuns(servers, landlord, '2027-02-26');

  const mails = await servers[0].mailTo(SAM.email);
  assert.equal(mails.length, earlierMails.length + 1);
  assert.match(mails[0].subject, /rent.* due/i);
});

test("one lease's error does not hold up the others' rent", async (t) => {
  const server = await getTestServer(t, { isolated: true });
  const leases = await createLeasesWithOneBroken(server);
  await server.travelTo('2027-03-01');

  const failedIds = new Set(server.loggedErrors.splice(0).map(({ id }) => id));
  const chargeKinds = await Promise.all(leases.map((lease) => listChargeKinds(server, lease)));
  assert.deepEqual([...failedIds], [leases[0].id]);
  assert.deepEqual(chargeKinds, [[], ['rent'], ['rent']]);
});

test('a lease that failed is charged by the first run after its error is fixed', async (t) => {
  const server = await getTestServer(t, { isolated: true });
  const [brokenLease] = await createLeasesWithOneBroken(server);
  await server.travelTo('2027-03-01');
  server.loggedErrors.length = 0;

  await server.database.run(sql`alter table charges drop constraint injected_fault`);
  await server.travelTo('2027-03-02');
  assert.deepEqual(await listChargeKinds(server, brokenLease), ['rent']);
});
