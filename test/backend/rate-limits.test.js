// Requests alternate between two servers on one database, so a limit holds only if it is shared.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getCallerAddress } from '../../backend/http/rate-limits.js';
import { clientOf } from '../../dev/acting/client.js';
import { APPLICATION_INPUT, createListedUnit } from '../support/listings.js';
import { SAM } from '../support/rentals.js';
import { createServerPair } from '../support/test-server.js';

const MAX_REQUEST_COUNT = 250;
const TRUSTED_PROXY = { settings: { trustProxy: '127.0.0.1' } };

/** Calls `sendRequest(client, index)` until it returns 429, and returns how many were admitted. */
async function countAdmittedRequests(servers, sendRequest, session) {
  for (let index = 0; index < MAX_REQUEST_COUNT; index += 1) {
    const { status } = await sendRequest(clientOf(servers[index % 2], session), index);
    if (status === 429) return index;
  }
  return Infinity;
}

const requestCode = (client, email, forwardedFor) =>
  client.send('POST', '/auth/request', { email }, { 'x-forwarded-for': forwardedFor });

const countCodesForAddress = (servers) =>
  countAdmittedRequests(servers, (client, index) =>
    requestCode(client, SAM.email, `203.0.113.${index}`),
  );

test('one address gets 10 codes in 15 minutes and 30 in a day, from any callers', async (t) => {
  const servers = await createServerPair(t, TRUSTED_PROXY);
  const admittedCounts = [];
  for (const time of ['17:00', '17:16', '17:32', '17:48']) {
    await servers[0].clock.set(`2027-02-20T${time}Z`);
    admittedCounts.push(await countCodesForAddress(servers));
  }
  assert.deepEqual(admittedCounts, [10, 10, 10, 0]);
});

test('one caller requests 100 codes, and an untrusted X-Forwarded-For gains no more', async (t) => {
  const servers = await createServerPair(t);
  const sendRequest = (client, index) =>
    requestCode(client, `user${index}@example.com`, `203.0.113.${index}`);
  assert.equal(await countAdmittedRequests(servers, sendRequest), 100);
});

test('one caller tries 200 codes, without limiting others behind the trusted proxy', async (t) => {
  const servers = await createServerPair(t, TRUSTED_PROXY);
  const tryCode = (client, forwardedFor) =>
    client.send(
      'POST',
      '/auth/verify',
      { email: SAM.email, code: '000000' },
      { 'x-forwarded-for': forwardedFor },
    );
  const sendFromOneNetwork = (client, index) => tryCode(client, `2001:db8:0:1::${index}`);

  assert.equal(await countAdmittedRequests(servers, sendFromOneNetwork), 200);
  assert.equal((await tryCode(servers[0].visitor, '2001:db8:0:2::1')).status, 400);
});

test('IPv4 callers of a dual-stack server are counted separately', () => {
  assert.equal(getCallerAddress('::ffff:203.0.113.7'), '203.0.113.7');
});

test('one user tries 20 invite codes', async (t) => {
  const servers = await createServerPair(t);
  const session = await servers[0].signIn(SAM.email);
  const sendRequest = (client) => client.send('POST', '/invites/redeem', { code: 'ABCDEFGH' });
  assert.equal(await countAdmittedRequests(servers, sendRequest, session), 20);
});

test('one caller submits 60 applications', async (t) => {
  const servers = await createServerPair(t);
  const { listing } = await createListedUnit(servers[0]);
  const sendRequest = (client, index) =>
    client.send('POST', `/public/listings/${listing.publicSlug}/applications`, {
      ...APPLICATION_INPUT,
      applicantEmail: `applicant${index}@example.com`,
    });
  assert.equal(await countAdmittedRequests(servers, sendRequest), 60);
});

test('one caller tries 200 application keys', async (t) => {
  const servers = await createServerPair(t);
  const sendRequest = (client, index) => client.send('GET', `/public/applications/key${index}`);
  assert.equal(await countAdmittedRequests(servers, sendRequest), 200);
});
