import assert from 'node:assert/strict';
import { test } from 'node:test';
import { plusDays } from '@gablebook/rules/calendar.js';
import { listMailSubjects } from '../support/mail.js';
import { createRental, enableAutopay, renewLease } from '../support/rent-options.js';
import { DANA, RUTH, SAM } from '../support/rentals.js';
import { runScheduleConcurrently } from '../support/scheduled-run.js';

const UPCOMING = 'Rent of $1,000.00 is due Mar 1';
const DUE = 'Rent of $1,000.00 is due today';
const OVERDUE = 'Rent of $1,000.00 is overdue';

/** Returns the reminders mailed to `recipient`, oldest first. */
async function listReminders(server, recipient = SAM) {
  const mails = await server.mailTo(recipient.email);
  return mails.filter(({ subject }) => subject.startsWith('Rent of')).reverse();
}

const listSubjects = async (server, recipient) =>
  (await listReminders(server, recipient)).map(({ subject }) => subject);

const getLastText = async (server) => (await listReminders(server)).at(-1).text;

async function visitDates(server, ...dates) {
  for (const date of dates) await server.travelTo(date);
}

test('reminders go out 3 days before the due date, on it, and the day after grace ends', async (t) => {
  const { server, tenant } = await createRental(t);
  for (let date = '2027-02-24'; date <= '2027-03-09'; date = plusDays(date, 1))
    await server.travelTo(date);
  const { items } = await tenant.get('/reminders');
  assert.deepEqual(
    items.map(({ sentAt }) => sentAt.slice(0, 10)),
    ['2027-03-07', '2027-03-01', '2027-02-26'],
  );
  assert.deepEqual(await listSubjects(server), [UPCOMING, DUE, OVERDUE]);
});

test('every tenant is reminded, and the landlord is not', async (t) => {
  const { server } = await createRental(t, { tenants: [SAM, RUTH] });
  await server.travelTo('2027-02-26');
  assert.deepEqual(await listSubjects(server, SAM), [UPCOMING]);
  assert.deepEqual(await listSubjects(server, RUTH), [UPCOMING]);
  assert.deepEqual(await listSubjects(server, DANA), []);
});

test('reminders for paid rent are skipped, and resume for the next month', async (t) => {
  const { server, tenant, lease, pay } = await createRental(t);
  await tenant.post(`/leases/${lease.id}/next-rent`);
  await pay(100_000);
  await visitDates(server, '2027-02-26', '2027-03-01', '2027-03-07', '2027-03-29');
  assert.deepEqual(await listSubjects(server), ['Rent of $1,000.00 is due Apr 1']);
});

test('a reminder for voided rent is skipped', async (t) => {
  const { server, landlord, ledger } = await createRental(t);
  await server.travelTo('2027-03-02');
  await landlord.post(`/charges/${(await ledger()).charges[0].id}/void`);
  await server.travelTo('2027-03-07');
  assert.deepEqual(await listSubjects(server), []);
});

test('a reminder is skipped while a pending payment covers the rent', async (t) => {
  const { server, pay } = await createRental(t);
  await server.setProviders({ payments: 'hold' });
  await server.travelTo('2027-03-05');
  await pay(100_000);
  await server.travelTo('2027-03-07');
  assert.deepEqual(await listSubjects(server), []);
});

test('the overdue reminder names the unpaid remainder, the late fee and the total', async (t) => {
  const { server, receive } = await createRental(t);
  await server.travelTo('2027-03-02');
  await receive(60_000);
  await server.travelTo('2027-03-07');
  assert.match(await getLastText(server), /\$400\.00.*late fee of \$50\.00.*\$450\.00 is due/);
});

test('the overdue reminder of a lease without a late fee names none', async (t) => {
  const { server } = await createRental(t, { lateFeeValue: 0 });
  await server.travelTo('2027-03-07');
  assert.doesNotMatch(await getLastText(server), /\bfee\b/);
});

test('reminders whose day passed during downtime are dropped', async (t) => {
  const { server } = await createRental(t);
  await visitDates(server, '2027-02-27', '2027-03-08');
  assert.deepEqual(await listSubjects(server), []);
});

test('concurrent scheduled runs send a reminder once', async (t) => {
  const { server } = await createRental(t);
  await runScheduleConcurrently(server, '2027-03-01');
  assert.deepEqual(await listSubjects(server), [DUE]);
});

test('a ledger change later the same day does not repeat the reminder', async (t) => {
  const { server, receive } = await createRental(t);
  await server.travelTo('2027-03-01');
  await receive(10_000);
  await server.travelTo('2027-03-01T20:00:00Z');
  assert.deepEqual(await listSubjects(server), [DUE]);
});

test("a reminder's day begins in the property's time zone", async (t) => {
  const { server } = await createRental(t, {}, { property: { state: 'CA' } });
  await server.travelTo('2027-02-26T07:55:00Z');
  assert.deepEqual(await listSubjects(server), []);
  await server.travelTo('2027-02-26T08:05:00Z');
  assert.deepEqual(await listSubjects(server), [UPCOMING]);
});

test('two rents due within 3 days each get their first reminder', async (t) => {
  const { server } = await createRental(t, { startOn: '2027-02-28' });
  await visitDates(server, '2027-02-25', '2027-02-26');
  assert.deepEqual(await listSubjects(server), ['Rent of $35.71 is due Feb 28', UPCOMING]);
});

test('back-billed months share one overdue reminder', async (t) => {
  const { server } = await createRental(t, { startOn: '2026-12-01', billFrom: '2026-12-01' });
  await server.travelTo('2027-02-26');
  assert.deepEqual((await listSubjects(server)).sort(), [UPCOMING, 'Rent of $3,000.00 is overdue']);
});

test('no reminder is sent for a period after an early end', async (t) => {
  const { server, landlord, lease } = await createRental(t);
  await server.travelTo('2027-03-20');
  await landlord.post(`/leases/${lease.id}/end`, { endOn: '2027-03-31' });
  await visitDates(server, '2027-03-29', '2027-04-01');
  assert.deepEqual(await listSubjects(server), []);
});

test('the first reminder names the amount that autopay then takes', async (t) => {
  const rental = await createRental(t);
  await enableAutopay(rental);
  await rental.charge(12_000, { dueOn: '2027-02-28' });
  await visitDates(rental.server, '2027-02-26', '2027-03-01');
  assert.match(await getLastText(rental.server), /Autopay will take \$1,120\.00/);
  assert.equal((await rental.ledger()).payments[0].amountCents, 112_000);
});

test("a renewal's first reminder names the autopay that it inherits", async (t) => {
  const rental = await createRental(t, { endOn: '2027-03-31' });
  await enableAutopay(rental);
  await renewLease(rental);
  await rental.server.travelTo('2027-03-29');
  assert.match(await getLastText(rental.server), /Autopay will take \$1,100\.00/);
});

/** Returns the subjects mailed 3 days before the due date, with autopay on and the rent paid early. */
async function listSubjectsAfterEarlyPayment(t, terms) {
  const rental = await createRental(t, terms);
  await enableAutopay(rental);
  await rental.receive(100_000, { withNextRent: true });
  const earlierMails = await rental.server.mailTo(SAM.email);
  await rental.server.travelTo('2027-02-26');
  const mails = await rental.server.mailTo(SAM.email);
  return mails.slice(0, mails.length - earlierMails.length).map(({ subject }) => subject);
}

test('with the rent paid early, the tenant is told what else autopay will take', async (t) => {
  const subjects = await listSubjectsAfterEarlyPayment(t, { depositCents: 80_000 });
  assert.deepEqual(subjects, ['Autopay will take $800.00 on Mar 1']);
});

test('with the rent paid early and nothing else to take, autopay sends no notice', async (t) => {
  assert.deepEqual(await listSubjectsAfterEarlyPayment(t), []);
});

test('a reminder is recorded for the channels that the tenant has left on', async (t) => {
  const { server, tenant } = await createRental(t);
  await tenant.put('/me/push-token', { token: 'device-token', platform: 'ios' });
  await server.travelTo('2027-02-26');
  await tenant.patch('/me', { notificationPreferences: { reminders: { email: false } } });
  await server.travelTo('2027-03-01');

  const { items } = await tenant.get('/reminders');
  assert.deepEqual(
    items.map(({ kind, channel }) => `${kind} ${channel}`),
    ['due push', 'upcoming push', 'upcoming email'],
  );
});

test("inherited autopay announces a renewal's rise in deposit when its rent is paid early", async (t) => {
  const rental = await createRental(t, { endOn: '2027-03-31' });
  const { server, landlord } = rental;
  await enableAutopay(rental);
  const renewal = await renewLease(rental, { depositCents: 10_000 });
  await landlord.post(`/leases/${renewal.lease.id}/next-rent`);
  await renewal.receive(110_000);
  await server.travelTo('2027-03-29');
  assert.ok(
    (await listMailSubjects(server, SAM.email)).includes('Autopay will take $100.00 on Apr 1'),
  );
});
