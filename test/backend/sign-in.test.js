import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clientOf } from '../../dev/acting/client.js';
import { worldFor } from '../support/world.js';

const email = 'dana@example.com';

async function codeMailed(t) {
  const world = await worldFor(t);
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
  const wrong = code === '000000' ? '111111' : '000000';
  for (let tries = 0; tries < 5; tries += 1)
    await assert.rejects(verify(wrong), { code: 'code_wrong' });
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
