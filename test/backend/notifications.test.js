import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NOTIFICATION_TOPICS } from '@gablebook/rules/notifications.js';
import { retryFailedJobs } from '../support/job-queue.js';
import { createRental } from '../support/rent-options.js';
import { SAM } from '../support/rentals.js';

const registerToken = (client, token) => client.put('/me/push-token', { token, platform: 'ios' });

const setPreferences = (client, notificationPreferences) =>
  client.patch('/me', { notificationPreferences });

/** Creates a rental with an empty outbox, whose tenant has the push token `phone`. */
async function createPushRental(t) {
  const rental = await createRental(t);
  await rental.server.finishWork();
  await rental.server.store.remove('outbox');
  await registerToken(rental.tenant, 'phone');
  return rental;
}

/** Returns the sorted destinations of the tenant's messages: `email`, or a push token. */
const listDestinations = async (server) =>
  (await server.mailTo(SAM.email)).map(({ channel, token }) => token ?? channel).sort();

const findPush = async (server) =>
  (await server.mailTo(SAM.email)).find(({ channel }) => channel === 'push');

test('a notice goes by e-mail and to each registered device', async (t) => {
  const { server, charge } = await createPushRental(t);
  await registerToken(await server.signIn(SAM.email), 'tablet');
  await charge(12_000);
  assert.deepEqual(await listDestinations(server), ['email', 'phone', 'tablet']);
});

test("a push carries its notice's id and link", async (t) => {
  const { server, tenant, lease, charge } = await createPushRental(t);
  await charge(12_000);
  const [notice] = (await tenant.get('/notices')).items;
  assert.deepEqual((await findPush(server)).data, {
    noticeId: notice.id,
    link: `/ledger/${lease.id}`,
  });
});

test('a long notice fits in a 4 kB push payload', async (t) => {
  const { server, charge } = await createPushRental(t);
  await charge(12_000, { note: '🔑'.repeat(2000) });
  assert.ok(Buffer.byteLength(JSON.stringify(await findPush(server))) < 4096);
});

for (const [channel, expected] of [
  ['email', ['phone']],
  ['push', ['email']],
]) {
  test(`disabling ${channel} for a topic leaves the other channel on`, async (t) => {
    const { server, tenant, charge } = await createPushRental(t);
    await setPreferences(tenant, { payments: { [channel]: false } });
    await charge(12_000);
    assert.deepEqual(await listDestinations(server), expected);
  });
}

test('disabling one topic leaves the others on', async (t) => {
  const { server, tenant } = await createPushRental(t);
  await setPreferences(tenant, { payments: { email: false, push: false } });
  await server.travelTo('2027-02-26');
  assert.deepEqual(await listDestinations(server), ['email', 'phone']);
});

test('a disabled topic reaches only the inbox', async (t) => {
  const { server, tenant } = await createPushRental(t);
  await setPreferences(tenant, { reminders: { email: false, push: false } });
  await server.travelTo('2027-02-26');
  assert.deepEqual(await listDestinations(server), []);
  assert.equal((await tenant.get('/notices')).items[0].topic, 'reminders');
});

test('a sign-in code is mailed with every topic disabled', async (t) => {
  const { server, tenant } = await createPushRental(t);
  for (const topic of NOTIFICATION_TOPICS)
    await setPreferences(tenant, { [topic]: { email: false } });
  await server.visitor.post('/auth/request', { email: SAM.email });
  assert.deepEqual(await listDestinations(server), ['email']);
});

test('a preference change keeps earlier changes', async (t) => {
  const { tenant } = await createRental(t);
  await setPreferences(tenant, { messages: { email: false } });
  const user = await setPreferences(tenant, { messages: { push: false } });
  assert.deepEqual(user.notificationPreferences.messages, { email: false, push: false });
});

test('an unknown topic is rejected', async (t) => {
  const { tenant } = await createRental(t);
  await assert.rejects(setPreferences(tenant, { offers: { email: false } }), {
    status: 400,
    message: 'PATCH /me: 400 Choose a notification topic that exists.',
  });
});

test("signing out ends that device's push only", async (t) => {
  const { server, tenant, charge } = await createPushRental(t);
  await registerToken(await server.signIn(SAM.email), 'tablet');
  await tenant.post('/auth/sign-out');
  await charge(12_000);
  assert.deepEqual(await listDestinations(server), ['email', 'tablet']);
});

test("a token registered by another user stops receiving the first user's notices", async (t) => {
  const { server, landlord, charge } = await createPushRental(t);
  await registerToken(landlord, 'phone');
  await charge(12_000);
  assert.deepEqual(await listDestinations(server), ['email']);
});

test('a token that the push service reports invalid is not used again', async (t) => {
  const { server, charge } = await createPushRental(t);
  const sendPush = t.mock.method(server.providers.notifier, 'sendPush', async () => ({
    isTokenInvalid: true,
  }));
  await charge(12_000);
  await server.finishWork();
  await charge(13_000);
  await server.finishWork();
  assert.equal(sendPush.mock.callCount(), 1);
});

test('a failed push is retried without repeating the other deliveries', async (t) => {
  const { server, charge } = await createPushRental(t);
  await registerToken(await server.signIn(SAM.email), 'tablet');
  const sendPush = t.mock.method(server.providers.notifier, 'sendPush');
  sendPush.mock.mockImplementationOnce(() => Promise.reject(new Error('Push service unavailable')));
  await charge(12_000);
  await retryFailedJobs(server);
  assert.deepEqual(await listDestinations(server), ['email', 'phone', 'tablet']);
});

test("a reminder's push is held until 8:00 at the property", async (t) => {
  const { server } = await createPushRental(t);
  await server.travelTo('2027-02-26T00:05:00-05:00');
  await server.travelTo('2027-02-26T07:55:00-05:00');
  assert.deepEqual(await listDestinations(server), ['email']);
  await server.travelTo('2027-02-26T08:00:00-05:00');
  assert.deepEqual(await listDestinations(server), ['email', 'phone']);
});

test('a held push whose day passed during downtime is dropped', async (t) => {
  const { server } = await createPushRental(t);
  await server.travelTo('2027-02-26T00:05:00-05:00');
  await server.travelTo('2027-02-27');
  assert.deepEqual(await listDestinations(server), ['email']);
});

test('registering a token fails with not_set_up when the server has no push', async (t) => {
  const { server, tenant } = await createRental(t);
  delete server.providers.notifier.sendPush;
  await assert.rejects(registerToken(tenant, 'phone'), { status: 503, code: 'not_set_up' });
});
