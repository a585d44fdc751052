import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DANA } from '../support/rentals.js';
import { LEAK_TITLE, listRepairNotices, setUpTicket } from '../support/work-orders.js';

const VISIT = {
  vendorName: 'Ace Plumbing',
  visitOn: '2027-03-09',
  visitStartTime: '09:00',
  visitEndTime: '11:00',
};

const countReminders = async (tenant) =>
  (await listRepairNotices(tenant)).filter(({ subject }) => subject.includes('visit tomorrow'))
    .length;

test('a new ticket reaches the landlord by inbox and mail, with a link to the order', async (t) => {
  const { server, landlord, tenant, path } = await setUpTicket(t);
  const [notice] = await listRepairNotices(landlord);
  const mail = (await server.mailTo(DANA.email)).find(({ subject }) => subject === notice.subject);
  assert.deepEqual([notice.subject, notice.link], [`Repair #1 is new: ${LEAK_TITLE}`, path]);
  assert.ok(mail.text.includes(path));
  assert.deepEqual(await listRepairNotices(tenant), []);
});

test('a status change and a visit in one request send the tenant one notice', async (t) => {
  const { landlord, tenant, path } = await setUpTicket(t);
  await landlord.patch(path, { status: 'in_progress', ...VISIT });
  const notices = await listRepairNotices(tenant);
  assert.equal(notices.length, 1);
  assert.match(notices[0].subject, /is in progress/);
  assert.match(notices[0].text, /Ace Plumbing is coming on Tue, Mar 9, 9–11 AM/);
});

test('a shared comment notifies the other party', async (t) => {
  const { landlord, tenant, path } = await setUpTicket(t);
  await landlord.post(`${path}/comments`, { body: 'Is it still dripping?' });
  await tenant.post(`${path}/comments`, { body: 'Yes, slowly.' });
  assert.match((await listRepairNotices(tenant))[0].text, /Dana Whitfield: Is it still dripping\?/);
  assert.match((await listRepairNotices(landlord))[0].text, /Sam Ferreira: Yes, slowly\./);
});

test('the visit reminder is sent once, from 8 AM local time on the day before', async (t) => {
  const { server, landlord, tenant, path } = await setUpTicket(t);
  await landlord.patch(path, VISIT);
  await server.travelTo('2027-03-08T07:30:00-05:00');
  assert.equal(await countReminders(tenant), 0);
  await server.travelTo('2027-03-08T08:00:00-05:00');
  await server.travelTo('2027-03-08T15:00:00-05:00');
  assert.equal(await countReminders(tenant), 1);
});

test('a rescheduled visit gets a new reminder', async (t) => {
  const { server, landlord, tenant, path } = await setUpTicket(t);
  await landlord.patch(path, VISIT);
  await server.travelTo('2027-03-08');
  await landlord.patch(path, { visitOn: '2027-03-12' });
  await server.travelTo('2027-03-11');
  assert.equal(await countReminders(tenant), 2);
});

test('a reminder whose day has passed is dropped', async (t) => {
  const { server, landlord, tenant, path } = await setUpTicket(t);
  await landlord.patch(path, VISIT);
  await server.travelTo('2027-03-09');
  assert.equal(await countReminders(tenant), 0);
});

test('a cancelled order sends no reminder', async (t) => {
  const { server, landlord, tenant, path } = await setUpTicket(t);
  await landlord.patch(path, VISIT);
  await tenant.patch(path, { status: 'cancelled' });
  await server.travelTo('2027-03-08');
  assert.equal(await countReminders(tenant), 0);
});
