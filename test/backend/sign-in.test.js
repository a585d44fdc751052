import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from '../../backend/db/sql.js';
import { clientOf } from '../../dev/acting/client.js';
import { requestSignInCode } from '../support/mail.js';
import { createServerPair, getTestServer } from '../support/test-server.js';

const email = 'dana@example.com';

const getWrongCode = (code) => (code === '000000' ? '111111' : '000000');

async function codeMailed(t) {
  const world = await getTestServer(t);
  await world.visitor.post('/auth/request', { email: ' Dana@Example.com ' });
  const [{ text }] = await world.mailTo(email);
  const verify = (code, more) => world.visitor.post('/auth/verify', { email, code, ...more });
  return { world, verify, code: /\d{6}/.exec(text)[0] };
}

test('a mailed code signs a new user in once, however it is pasted', async (t) => {
  const { world, verify, code } = await codeMailed(t);
  const session = await verify(` ${code.slice(0, 3)} ${code.slice(3)} `);
  assert.deepEqual(
    [session.user.email, session.user.role, session.deviceCredential],
    [email, null, undefined],
  );
  assert.equal((await clientOf(world, session).get('/me')).id, session.user.id);
  await assert.rejects(verify(code), { code: 'code_used' });
});

test('a code expires after ten minutes', async (t) => {
  const { world, verify, code } = await codeMailed(t);
  await world.travelTo('2027-02-20T16:11:00Z');
  await assert.rejects(verify(code), { code: 'code_expired' });
});

test('five wrong tries use a code up', async (t) => {
  const { verify, code } = await codeMailed(t);
  for (let tries = 0; tries < 5; tries += 1)
    await assert.rejects(verify(getWrongCode(code)), { code: 'code_wrong' });
  await assert.rejects(verify(code), { code: 'code_locked' });
});

test('the device credential gets new tokens until sign-out ends them all', async (t) => {
  const { world, verify, code } = await codeMailed(t);
  const first = await verify(code, { keepIn: 'app' });
  const refresh = () =>
    world.visitor.post('/auth/refresh', { deviceCredential: first.deviceCredential });
  await clientOf(world, await refresh()).post('/auth/sign-out');
  await assert.rejects(clientOf(world, first).get('/me'), { status: 401 });
  await assert.rejects(refresh(), { status: 401 });
});

test("a browser's credential is a cookie that scripts cannot read", async (t) => {
  const { world, code } = await codeMailed(t);
  const { headers } = await world.visitor.send('POST', '/auth/verify', { email, code });
  assert.match(headers['set-cookie'], /HttpOnly; SameSite=Strict/);
  const resumed = await world.visitor.post(
    '/auth/refresh',
    {},
    { cookie: headers['set-cookie'].split(';')[0] },
  );
  assert.equal(resumed.user.email, email);
});

/** Sends `code` 12 times at once across `servers`, and counts the responses with `status`. */
async function countConcurrentResponses(servers, code, status) {
  const responses = await Promise.all(
    Array.from({ length: 12 }, (unused, index) =>
      servers[index % 2].visitor.send('POST', '/auth/verify', { email, code }),
    ),
  );
  return responses.filter((response) => response.status === status).length;
}

test('a code sent to two servers at once opens one session', async (t) => {
  const servers = await createServerPair(t);
  assert.equal(
    await countConcurrentResponses(servers, await requestSignInCode(servers[0], email), 200),
    1,
  );
});

test('concurrent guesses on two servers share the five tries', async (t) => {
  const servers = await createServerPair(t);
  const wrongCode = getWrongCode(await requestSignInCode(servers[0], email));
  assert.equal(await countConcurrentResponses(servers, wrongCode, 400), 5);
});

test('sign-out on one server ends the token on another', async (t) => {
  const [server, otherServer] = await createServerPair(t);
  const client = await server.signIn(email);
  await clientOf(otherServer, client).get('/me');

  await client.post('/auth/sign-out');
  await assert.rejects(clientOf(otherServer, client).get('/me'), { status: 401 });
});

test('a new code differs from the previous one, and replaces it', async (t) => {
  const server = await getTestServer(t);
  const earlierCodes = [
    await requestSignInCode(server, email),
    await requestSignInCode(server, email),
  ];
  const latestCode = await requestSignInCode(server, email);
  const code = earlierCodes.find((earlierCode) => earlierCode !== latestCode);

  await assert.rejects(server.visitor.post('/auth/verify', { email, code }), {
    code: 'code_wrong',
  });
});

test('responses are the same whether or not the account exists', async (t) => {
  const server = await getTestServer(t);
  await server.signIn(email);
  async function collectResponses(address) {
    const send = (path, code) => server.visitor.send('POST', path, { email: address, code });
    const responses = [
      await send('/auth/verify', '000000'),
      await send('/auth/request'),
      await send('/auth/verify', getWrongCode(await requestSignInCode(server, address))),
    ];
    return responses.map(({ status, body }) => ({ status, body }));
  }

  assert.deepEqual(await collectResponses(email), await collectResponses('nobody@example.com'));
});

test('the database holds no code, token or device credential in plain text', async (t) => {
  const server = await getTestServer(t);
  const code = await requestSignInCode(server, email);
  const session = await server.visitor.post('/auth/verify', { email, code, keepIn: 'app' });
  const { storedText } = await server.database.first(sql`
    select concat(c, s, d) as stored_text from sign_in_codes c, sessions s, devices d`);

  assert.doesNotMatch(storedText, new RegExp(`\\b${code}\\b`));
  assert.ok(!storedText.includes(session.token) && !storedText.includes(session.deviceCredential));
});
