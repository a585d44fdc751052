import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSmtpSender, verifySmtpLogin } from '../../backend/providers/smtp.js';
import { listJobs, waitForEmptyQueue } from '../support/job-queue.js';
import { RUTH, SAM, booked, rentedUnit } from '../support/rentals.js';
import { startSmtpServer } from '../support/smtp-server.js';
import { getTestServer } from '../support/test-server.js';
import { waitUntil } from '../support/wait-until.js';

const SHORT_TIMEOUT_MS = 50;
// More than one runner executes at a time.
const BLOCKING_JOB_COUNT = 12;

const neverResolve = () => new Promise(() => {});

async function createRentDue(t) {
  const server = await getTestServer(t, { now: '2027-03-01', isolated: true });
  const rental = await rentedUnit(server);
  await server.finishWork();
  return { server, ...rental };
}

/** Replaces the server's recording notifier with real SMTP, and returns the SMTP server. */
async function connectSmtpServer(t, server) {
  const smtp = await startSmtpServer();
  t.after(smtp.close);
  Object.assign(server.settings, { smtpUrl: smtp.url, mailFrom: 'rent@example.com' });
  server.providers.notifier.sendEmail = (mail) => createSmtpSender(server.settings)(mail);
  return smtp;
}

/** Waits for a logged error, and removes it from `loggedErrors` because it is expected. */
async function takeLoggedError(server) {
  return (await waitUntil('an error is logged', () => server.loggedErrors.shift())).err;
}

/** Calls `causeFault` with a short provider timeout, and returns the error that it logs. */
async function causeTimeout(server, causeFault) {
  server.settings.providerTimeoutMs = SHORT_TIMEOUT_MS;
  await causeFault();
  const error = await takeLoggedError(server);
  server.settings.providerTimeoutMs = undefined;
  return error;
}

/** Delays every call of `provider[methodName]` until `callback` has finished. */
async function withProviderPaused(t, provider, methodName, callback) {
  let resume;
  const resumed = new Promise((resolve) => (resume = resolve));
  const originalMethod = provider[methodName];
  t.mock.method(provider, methodName, (input) => resumed.then(() => originalMethod(input)));
  await callback().finally(resume);
}

const listDebits = (server) => server.store.list('debits');

test('mail that SMTP rejects is delivered once after it recovers', async (t) => {
  const { server, charge } = await createRentDue(t);
  const smtp = await connectSmtpServer(t, server);
  smtp.mode = 'reject';
  await charge(4000);
  assert.equal((await takeLoggedError(server)).code, 'EENVELOPE');

  smtp.mode = 'accept';
  await waitForEmptyQueue(server.database);
  assert.equal(smtp.findMessages(SAM.email, /\$40\.00/).length, 1);
});

test("a failed job's stored error omits the address that SMTP quoted", async (t) => {
  const server = await getTestServer(t, { isolated: true });
  const smtp = await connectSmtpServer(t, server);
  smtp.mode = 'reject';
  await server.visitor.post('/auth/request', { email: SAM.email });

  assert.match((await takeLoggedError(server)).stack, /sam@example\.com/);
  const getLastError = async () => (await listJobs(server.database))[0].lastError;
  assert.equal(await waitUntil('the failure is stored', getLastError), 'EENVELOPE');
});

test('a hanging SMTP connection is closed, and the mail is delivered once later', async (t) => {
  const { server, charge } = await createRentDue(t);
  const smtp = await connectSmtpServer(t, server);
  smtp.mode = 'hang';
  assert.equal((await causeTimeout(server, () => charge(4000))).code, 'ETIMEDOUT');
  await waitUntil('the connection is closed', () => smtp.countConnections() === 0);

  smtp.mode = 'accept';
  await waitForEmptyQueue(server.database);
  assert.equal(smtp.findMessages(SAM.email, /\$40\.00/).length, 1);
});

test('an SMTP outage at startup is only a warning', async (t) => {
  const smtp = await startSmtpServer();
  t.after(smtp.close);
  smtp.mode = 'unavailable';
  const log = { warn: t.mock.fn() };

  await verifySmtpLogin({ smtpUrl: smtp.url }, log);
  assert.equal(log.warn.mock.callCount(), 1);
});

test('a gateway that hangs after the debit is sent the same order again', async (t) => {
  const { server, landlord, pay } = await createRentDue(t);
  const { paymentGateway } = server.providers;
  const { createPayment } = paymentGateway;
  const { mock } = t.mock.method(paymentGateway, 'createPayment');
  mock.mockImplementationOnce((order) => createPayment(order).then(neverResolve));
  await server.setProviders({ payments: 'hold' });

  assert.equal((await causeTimeout(server, () => pay(100_000))).code, 'ETIMEDOUT');
  await waitForEmptyQueue(server.database);

  const debits = await listDebits(server);
  assert.deepEqual(
    mock.calls.map((call) => call.arguments),
    [debits, debits],
  );
  await server.gatewayReports({ id: debits[0].paymentId }, 'succeeded');
  assert.deepEqual(await booked(landlord), { rent: 100_000 });
});

test('a payment stays reserved while the gateway fails, and settles after it recovers', async (t) => {
  const { server, landlord, pay } = await createRentDue(t);
  const { mock } = t.mock.method(server.providers.paymentGateway, 'createPayment', () => {
    throw new Error('Status 502');
  });
  await pay(100_000);
  await takeLoggedError(server);
  await assert.rejects(pay(100_000), { code: 'exceeds_balance' });

  mock.restore();
  await waitForEmptyQueue(server.database);
  await server.finishWork();
  assert.equal((await listDebits(server)).length, 1);
  assert.deepEqual(await booked(landlord), { rent: 100_000 });
});

test('adding a payment method while the gateway hangs returns 503', async (t) => {
  const { server, tenant } = await createRentDue(t);
  t.mock.method(server.providers.paymentGateway, 'startMethodSetup', neverResolve);

  await causeTimeout(server, () =>
    assert.rejects(tenant.post('/payment-methods/setup', { method: 'card' }), { status: 503 }),
  );
});

test('a callback whose verification times out gets 503, so that the provider resends it', async (t) => {
  const server = await getTestServer(t, { settings: { providerTimeoutMs: SHORT_TIMEOUT_MS } });
  t.mock.method(server.providers.paymentGateway, 'confirm', neverResolve);

  await assert.rejects(server.visitor.post('/callbacks/payments', {}), { status: 503 });
});

test('hanging mail does not block payments', async (t) => {
  const { server, charge, pay } = await createRentDue(t);

  await withProviderPaused(t, server.providers.notifier, 'sendEmail', async () => {
    for (let index = 0; index < BLOCKING_JOB_COUNT; index += 1) await charge(100);
    const payment = await pay(100_000);
    const debit = await waitUntil('a debit exists', async () => (await listDebits(server))[0]);
    assert.equal(debit.paymentId, payment.id);
  });
});

test('a hanging gateway does not block mail', async (t) => {
  const { server, pay } = await createRentDue(t);
  const smtp = await connectSmtpServer(t, server);

  await withProviderPaused(t, server.providers.paymentGateway, 'createPayment', async () => {
    for (let index = 0; index < BLOCKING_JOB_COUNT; index += 1) await pay(100);
    await server.visitor.post('/auth/request', { email: RUTH.email });
    assert.match((await smtp.waitForMessage(RUTH.email)).text, /sign-in code/);
  });
});
