import assert from 'node:assert/strict';
import { test } from 'node:test';
import { contextOf, inTransaction } from '../../backend/context.js';
import { deleteUserMessages } from '../../backend/features/messages/deletion.js';
import { renderCaptionedImage, pdfWith } from '../../dev/acting/files.js';
import { acceptInvite } from '../../dev/acting/steps.js';
import {
  RUTH,
  SAM,
  addUnit,
  leaseOut,
  rentedUnit,
  usualTerms,
  vacantUnit,
} from '../support/rentals.js';
import { getTestServer } from '../support/test-server.js';

const OTTO = { name: 'Otto Lind', email: 'otto@example.com' };

const getUnreadCount = async (user) => (await user.get('/home')).unreadMessages;

const listMessageMail = async (server, { email }) =>
  (await server.mailTo(email)).filter(({ subject }) => /new message/i.test(subject));

/** Returns an active lease of the roommates Sam and Ruth, with the `path` of its messages. */
async function createThread(t) {
  const server = await getTestServer(t);
  const rental = await rentedUnit(server, { tenants: [SAM, RUTH] });
  const [sam, ruth] = rental.tenants;
  return { ...rental, server, sam, ruth, path: `/leases/${rental.lease.id}/messages` };
}

test('every party of a lease reads the same thread, newest first', async (t) => {
  const { landlord, sam, ruth, path } = await createThread(t);
  await sam.post(path, { body: '  The gate sticks.\r\nCan you look?  ' });
  await landlord.post(path, { body: 'Tomorrow.' });
  for (const reader of [landlord, sam, ruth]) {
    assert.deepEqual(
      (await reader.get(path)).items.map(({ senderName, body }) => [senderName, body]),
      [
        ['Dana Whitfield', 'Tomorrow.'],
        ['Sam Ferreira', 'The gate sticks.\nCan you look?'],
      ],
    );
  }
});

test('each reader has their own unread count', async (t) => {
  const { landlord, sam, ruth, path } = await createThread(t);
  await landlord.post(path, { body: 'The water is off on Friday.' });
  await sam.post(`${path}/read`);
  await sam.post(path, { body: 'Thanks.' });
  assert.deepEqual(await Promise.all([landlord, sam, ruth].map(getUnreadCount)), [1, 0, 2]);
});

test("a tenant's message is read once the landlord has read it, not a roommate", async (t) => {
  const { landlord, sam, ruth, path } = await createThread(t);
  await sam.post(path, { body: 'The gate sticks.' });
  await ruth.post(`${path}/read`);
  assert.equal((await sam.get(path)).items[0].readAt, null);
  await landlord.post(`${path}/read`);
  const [message] = (await sam.get(path)).items;
  assert.match(message.readAt, /^2027-02-20T/);
  assert.deepEqual(message.readerNames, ['Ruth Okafor', 'Dana Whitfield']);
});

test('a message that arrives after `throughId` stays unread', async (t) => {
  const { landlord, sam, path } = await createThread(t);
  const first = await landlord.post(path, { body: 'One' });
  await landlord.post(path, { body: 'Two' });
  await sam.post(`${path}/read`, { throughId: first.id });
  assert.deepEqual(
    (await sam.get(path)).items.map(({ isUnread }) => isUnread),
    [true, false],
  );
});

test('a message needs text or a photo', async (t) => {
  const { sam, path } = await createThread(t);
  await assert.rejects(sam.post(path, { body: ' \n ' }), {
    status: 400,
    fields: { body: 'Write a message or add a photo.' },
  });
  const pdf = await sam.upload(pdfWith(['Not a photo']));
  await assert.rejects(sam.post(path, { photoId: pdf.id }), { status: 415 });
});

test('only the parties of a lease can use its thread and see its photos', async (t) => {
  const { server, landlord, property, sam, ruth, lease, path } = await createThread(t);
  const photo = await sam.upload(await renderCaptionedImage('Gate'));
  const { photoUrl } = await sam.post(path, { photoId: photo.id });
  const unit = await addUnit(landlord, property, { label: '3A' });
  const { tenant: neighbor } = await leaseOut(server, { landlord, unit }, { tenants: [OTTO] });

  for (const party of [landlord, ruth])
    assert.equal((await party.send('GET', photoUrl)).status, 200);
  for (const url of [photoUrl, path, `/threads/${lease.id}`])
    await assert.rejects(neighbor.get(url), { status: 404 });
  for (const url of [path, `${path}/read`])
    await assert.rejects(neighbor.post(url, { body: 'Hello' }), { status: 404 });
});

test('a message sent before a tenant joins is unread when they join, and is not mailed', async (t) => {
  const server = await getTestServer(t);
  const { landlord, unit } = await vacantUnit(server);
  const lease = await landlord.post('/leases', usualTerms(unit));
  await landlord.post(`/leases/${lease.id}/send`);
  await landlord.post(`/leases/${lease.id}/messages`, { body: 'Welcome!' });
  assert.deepEqual(await listMessageMail(server, SAM), []);
  assert.equal(await getUnreadCount(await acceptInvite(server, SAM.email)), 1);
});

for (const [tenant, expectedBodies] of [
  [SAM, ['Welcome, Sam!']],
  [OTTO, []],
]) {
  test(`a voided lease sent again to ${tenant.name} shows only what was written to them`, async (t) => {
    const server = await getTestServer(t);
    const { landlord, unit } = await vacantUnit(server);
    const path = `/leases/${(await landlord.post('/leases', usualTerms(unit))).id}`;
    const { documentId } = await landlord.post(`${path}/send`);
    await landlord.post(`${path}/messages`, { body: 'Welcome, Sam!' });
    await landlord.post(`/documents/${documentId}/void`);
    await landlord.patch(path, { tenants: [tenant] });
    await landlord.post(`${path}/send`);

    const { items } = await (await acceptInvite(server, tenant.email)).get(`${path}/messages`);
    assert.deepEqual(
      items.map(({ body }) => body),
      expectedBodies,
    );
  });
}

test('a draft lease accepts no message', async (t) => {
  const { landlord, unit } = await vacantUnit(await getTestServer(t));
  const lease = await landlord.post('/leases', usualTerms(unit));
  await assert.rejects(landlord.post(`/leases/${lease.id}/messages`, { body: 'Hello' }), {
    code: 'not_sent',
  });
});

test('a conversation sends each party one mail', async (t) => {
  const { server, landlord, sam, path } = await createThread(t);
  for (const body of ['One', 'Two', 'Three']) {
    await landlord.post(path, { body });
    await sam.post(`${path}/read`);
  }
  for (const tenant of [SAM, RUTH]) {
    const mail = await listMessageMail(server, tenant);
    assert.equal(mail.length, 1);
    assert.match(mail[0].text, /^Dana Whitfield: One/);
  }
});

test('messages left unread after the first mail are mailed together later', async (t) => {
  const { server, landlord, sam, path } = await createThread(t);
  for (const body of ['One', 'Two', 'Three']) await landlord.post(path, { body });
  await sam.post(`${path}/read`);
  await server.travelTo('2027-02-20T17:00:00Z');
  await server.travelTo('2027-02-20T18:00:00Z');

  const mail = await listMessageMail(server, RUTH);
  assert.equal(mail.length, 2);
  assert.match(mail[0].text, /^Dana Whitfield: Two\n\nDana Whitfield: Three/);
  assert.equal((await listMessageMail(server, SAM)).length, 1);
});

test('reading a thread marks its inbox notice as read', async (t) => {
  const { landlord, sam, path } = await createThread(t);
  await landlord.post(path, { body: 'Hello' });
  await sam.post(`${path}/read`);
  const notice = (await sam.get('/notices')).items.find(({ topic }) => topic === 'messages');
  assert.notEqual(notice.readAt, null);
});

test('threads are listed by their latest message, then the leases without one', async (t) => {
  const { server, landlord, property, sam, path } = await createThread(t);
  const unit = await addUnit(landlord, property, { label: '3A' });
  await leaseOut(server, { landlord, unit }, { tenants: [OTTO] });
  await sam.post(path, { body: 'The gate sticks.' });
  const firstPage = await landlord.get('/threads?limit=1');
  const secondPage = await landlord.get(`/threads?limit=1&cursor=${firstPage.nextCursor}`);
  assert.deepEqual(
    [...firstPage.items, ...secondPage.items].map((thread) => [
      thread.unitLabel,
      thread.lastMessage?.body,
      thread.unreadCount,
    ]),
    [
      ['2B', 'The gate sticks.', 1],
      ['3A', undefined, 0],
    ],
  );
});

test('threads are searched by tenant, property and unit', async (t) => {
  const { landlord } = await createThread(t);
  const countThreads = async (search) =>
    (await landlord.get(`/threads?search=${search}`)).items.length;
  assert.equal(await countThreads('okafor ALDER 2b'), 1);
  assert.equal(await countThreads('okafor 3a'), 0);
});

test("deleteUserMessages removes the user's text and photos, and leaves other senders'", async (t) => {
  const { server, landlord, sam, path } = await createThread(t);
  const photo = await sam.upload(await renderCaptionedImage('Gate'));
  await sam.post(path, { body: 'My gate code is 4417.', photoId: photo.id });
  await landlord.post(path, { body: 'Thanks.' });
  await inTransaction(contextOf(server), (ctx) => deleteUserMessages(ctx, sam.user.id));

  assert.deepEqual(
    (await landlord.get(path)).items.map(({ body }) => body),
    ['Thanks.'],
  );
  assert.equal((await sam.send('GET', photo.url)).status, 404);
  assert.doesNotMatch(JSON.stringify(await landlord.get('/notices')), /gate code/);
});

test('a thread shows its previous message once its last one is deleted', async (t) => {
  const { server, landlord, sam, path } = await createThread(t);
  await landlord.post(path, { body: 'Welcome.' });
  await sam.post(path, { body: 'Thanks.' });
  await inTransaction(contextOf(server), (ctx) => deleteUserMessages(ctx, sam.user.id));

  const [thread] = (await landlord.get('/threads')).items;
  assert.equal(thread.lastMessage.body, 'Welcome.');
});

test('a message is rejected when every other party has deleted their account', async (t) => {
  const server = await getTestServer(t);
  const { landlord, tenant, lease } = await rentedUnit(server);
  await landlord.post('/me/deletion');
  await server.travelTo('2027-03-23');
  await assert.rejects(tenant.post(`/leases/${lease.id}/messages`, { body: 'Hello' }), {
    code: 'no_recipient',
  });
});
