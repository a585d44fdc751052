// Real server processes that race each other, are killed, or lose their database connections.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  terminateConnections,
  waitForLockWaiters,
  withDatabaseOutage,
  withLandlordLocked,
} from '../support/database-faults.js';
import { expireJobLocks, waitForEmptyQueue } from '../support/job-queue.js';
import { SERVER_APPLICATION_NAME, createDeployment } from '../support/production/deployment.js';
import {
  createIdempotencyKeys,
  getLedger,
  seedBalance,
  sendPayment,
} from '../support/production/payments.js';
import { SAM, booked } from '../support/rentals.js';
import { waitUntil } from '../support/wait-until.js';

const BALANCE_CENTS = 100_000;
const PAYMENT_CENTS = 1000;

const sendPayments = (server, rental, keys) =>
  Promise.all(keys.map((key) => sendPayment(server, rental, PAYMENT_CENTS, key)));

const getPaymentIds = (responses) =>
  responses.filter(({ status }) => status === 201).map(({ body }) => body.id);

/** Asserts that exactly `paymentIds` are debited, entered in the ledger and booked as income. */
async function assertSettledOnce({ database, gateway }, server, rental, paymentIds, amountCents) {
  await waitForEmptyQueue(database);
  await gateway.confirmDebits(server.createClient());
  const { payments, balanceCents } = await getLedger(server, rental);
  const paidCents = paymentIds.length * amountCents;

  assert.deepEqual([...gateway.debits.keys()].sort(), paymentIds.toSorted());
  assert.deepEqual(payments.map(({ id }) => id).sort(), paymentIds.toSorted());
  assert.equal(balanceCents, BALANCE_CENTS - paidCents);
  assert.deepEqual(await booked(server.createClient(rental.landlord)), { other_income: paidCents });
}

test('50 simultaneous payments on two servers never exceed the balance', async (t) => {
  const deployment = await createDeployment(t);
  const rental = await seedBalance(deployment, BALANCE_CENTS);
  const startServer = () => deployment.startServer(deployment.gateway.env);
  const servers = await Promise.all([startServer(), startServer()]);

  const responses = await Promise.all(
    createIdempotencyKeys('payment', 50).map((key, index) =>
      sendPayment(servers[index % 2], rental, 7000, key),
    ),
  );

  const paymentIds = getPaymentIds(responses);
  const rejections = responses.filter(({ body }) => body.error?.code === 'exceeds_balance');
  assert.deepEqual([paymentIds.length, rejections.length], [14, 36]);
  await assertSettledOnce(deployment, servers[0], rental, paymentIds, 7000);
});

test('after SIGKILL in the middle of payments, each one is settled exactly once', async (t) => {
  const deployment = await createDeployment(t);
  const { database, gateway } = deployment;
  const rental = await seedBalance(deployment, BALANCE_CENTS);
  const killedServer = await deployment.startServer(gateway.env);
  const acknowledgedKeys = createIdempotencyKeys('acknowledged', 15);
  const inFlightKeys = createIdempotencyKeys('in flight', 5);

  // At the kill, ten payments are debited but unrecorded, five are queued and five are uncommitted.
  gateway.pause();
  const acknowledgedIds = getPaymentIds(await sendPayments(killedServer, rental, acknowledgedKeys));
  await waitUntil('ten debits are in flight', () => gateway.debits.size >= 10);
  await withLandlordLocked(database, rental.landlord, async () => {
    const responsesPromise = sendPayments(killedServer, rental, inFlightKeys);
    await waitForLockWaiters(database, inFlightKeys.length);
    await killedServer.kill();
    assert.deepEqual(getPaymentIds(await responsesPromise), []);
  });

  gateway.resume();
  await expireJobLocks(database);
  const server = await deployment.startServer(gateway.env);
  const replayedIds = getPaymentIds(await sendPayments(server, rental, acknowledgedKeys));
  const retriedIds = getPaymentIds(await sendPayments(server, rental, inFlightKeys));

  assert.deepEqual(replayedIds, acknowledgedIds);
  const paymentIds = [...acknowledgedIds, ...retriedIds];
  assert.equal(paymentIds.length, 20);
  await assertSettledOnce(deployment, server, rental, paymentIds, PAYMENT_CENTS);
});

test('mail that a killed server was sending is sent by the next server', async (t) => {
  const deployment = await createDeployment(t);
  const { database, smtp } = deployment;
  const killedServer = await deployment.startServer();
  await waitUntil('the startup SMTP check has ended', () => smtp.countConnections() === 0);
  smtp.mode = 'hang';
  await killedServer.createClient().post('/auth/request', { email: SAM.email });
  await waitUntil('the mail job has started', () => smtp.countConnections() === 1);
  await killedServer.kill();

  await expireJobLocks(database);
  const mails = await deployment.withLocalServer((server) => server.mailTo(SAM.email));

  assert.deepEqual(
    mails.map(({ subject }) => subject),
    ['Your Gablebook sign-in code'],
  );
});

test('payments whose database connections are cut get 503, and settle once on retry', async (t) => {
  const deployment = await createDeployment(t);
  const { database, gateway } = deployment;
  const rental = await seedBalance(deployment, BALANCE_CENTS);
  const server = await deployment.startServer(gateway.env);
  const keys = createIdempotencyKeys('payment', 5);

  await withLandlordLocked(database, rental.landlord, async () => {
    const responsesPromise = sendPayments(server, rental, keys);
    await waitForLockWaiters(database, keys.length);
    await terminateConnections(database, SERVER_APPLICATION_NAME);
    const statuses = (await responsesPromise).map(({ status }) => status);
    assert.deepEqual(statuses, [503, 503, 503, 503, 503]);
  });
  const paymentIds = getPaymentIds(await sendPayments(server, rental, keys));

  assert.equal(paymentIds.length, keys.length);
  await assertSettledOnce(deployment, server, rental, paymentIds, PAYMENT_CENTS);
});

test('a database outage during running jobs stops neither the server nor its worker', async (t) => {
  const deployment = await createDeployment(t);
  const { database, gateway } = deployment;
  const rental = await seedBalance(deployment, BALANCE_CENTS);
  const server = await deployment.startServer(gateway.env);
  const getHealthStatus = async () => (await server.createClient().send('GET', '/health')).status;
  gateway.pause();
  const earlierResponses = await sendPayments(server, rental, createIdempotencyKeys('earlier', 3));
  await waitUntil('three debits are in flight', () => gateway.debits.size === 3);

  // The jobs end during the outage, so the worker can record neither their success nor failure.
  await withDatabaseOutage(database, SERVER_APPLICATION_NAME, async () => {
    gateway.resume();
    await waitUntil('the jobs have failed', () => server.stdout.match(/job failed/g)?.length >= 3);
    assert.equal(await getHealthStatus(), 503);
  });
  await expireJobLocks(database);
  const laterResponses = await sendPayments(server, rental, createIdempotencyKeys('later', 3));

  assert.equal(await getHealthStatus(), 200);
  const paymentIds = getPaymentIds([...earlierResponses, ...laterResponses]);
  assert.equal(paymentIds.length, 6);
  await assertSettledOnce(deployment, server, rental, paymentIds, PAYMENT_CENTS);
  assert.equal(await server.stop(), 0);
});
