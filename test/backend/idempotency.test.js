import assert from 'node:assert/strict';
import { test } from 'node:test';
import { routeTable } from '../../backend/route-table.js';
import { clientOf } from '../../dev/acting/client.js';
import { joinAsLandlord } from '../../dev/acting/steps.js';
import { waitForLockWaiters, withLandlordLocked } from '../support/database-faults.js';
import { ALDER_COURT, DANA, RUTH, rentedUnit } from '../support/rentals.js';
import { createServerPair, getTestServer } from '../support/test-server.js';

const KEY_HEADER = { 'idempotency-key': 'key' };

const sendPayment = (client, lease, amountCents) =>
  client.send(
    'POST',
    '/payments',
    { leaseId: lease.id, amountCents, method: 'offline' },
    KEY_HEADER,
  );

const summarizeResponse = ({ status, headers }) => [status, headers['idempotent-replayed']];

/** Sends payments of `amounts` in order under one key. Returns each `[status, replay header]`. */
async function sendPaymentSequence(t, amounts) {
  const { landlord, lease } = await rentedUnit(await getTestServer(t, { now: '2027-03-01' }));
  const responses = [];
  for (const amountCents of amounts)
    responses.push(await sendPayment(landlord, lease, amountCents));
  return responses.map(summarizeResponse);
}

test('a retry that reaches another server before the original commits is replayed', async (t) => {
  const servers = await createServerPair(t, { now: '2027-03-01' });
  const { database } = servers[0];
  const { landlord, lease, ledger } = await rentedUnit(servers[0]);
  const responsePromises = [];

  await withLandlordLocked(database, landlord, async () => {
    for (const server of servers) {
      responsePromises.push(sendPayment(clientOf(server, landlord), lease, 30_000));
      await waitForLockWaiters(database, responsePromises.length);
    }
  });

  const [original, retry] = await Promise.all(responsePromises);
  assert.deepEqual(summarizeResponse(retry), [201, 'true']);
  assert.deepEqual(retry.body, original.body);
  assert.equal((await ledger()).payments.length, 1);
});

test('an edited request cannot reuse the key of a saved one', async (t) => {
  assert.deepEqual(await sendPaymentSequence(t, [30_000, 40_000, 30_000]), [
    [201, 'false'],
    [409, 'false'],
    [201, 'true'],
  ]);
});

test('a corrected request can reuse the key of a rejected one', async (t) => {
  assert.deepEqual(await sendPaymentSequence(t, [200_000, 200_000, 30_000]), [
    [409, 'false'],
    [409, 'true'],
    [201, 'false'],
  ]);
});

test('a request that is rejected before its key is checked has no replay header', async (t) => {
  assert.deepEqual(await sendPaymentSequence(t, [30_000, -1]), [
    [201, 'false'],
    [400, undefined],
  ]);
});

test("a key does not replay another user's response", async (t) => {
  const server = await getTestServer(t);
  const createProperty = async (owner) =>
    (await joinAsLandlord(server, owner)).post('/properties', ALDER_COURT, KEY_HEADER);

  assert.notEqual((await createProperty(DANA)).id, (await createProperty(RUTH)).id);
});

test('only POST routes that are safe to repeat bypass the transaction that stores keys', () => {
  const bypassingRoutes = routeTable.filter(
    ({ method, access, transaction }) => method === 'POST' && access !== 'public' && !transaction,
  );
  assert.deepEqual(
    bypassingRoutes.map(({ url }) => url),
    ['/media', '/payment-methods/setup'],
  );
});
