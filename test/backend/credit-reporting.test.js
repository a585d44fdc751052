import assert from 'node:assert/strict';
import { test } from 'node:test';
import { retryFailedJobs } from '../support/job-queue.js';
import {
  createRental,
  enableAutopay,
  renewLease,
  setCreditReporting,
} from '../support/rent-options.js';
import { RUTH, SAM } from '../support/rentals.js';
import { runScheduleConcurrently } from '../support/scheduled-run.js';

/** Creates a rental on March 1 whose tenant has opted in. */
async function createEnrolledRental(t, terms) {
  const rental = await createRental(t, terms);
  await rental.server.travelTo('2027-03-01');
  await setCreditReporting(rental, true);
  return rental;
}

/** Returns what the reporter received, as sorted `[month, amountCents]`. */
async function listReports(server) {
  const { items } = await server.visitor.get('/dev/credit-reports');
  return items.map(({ month, amountCents }) => [month, amountCents]).sort();
}

test('a paid month is reported once it has finished', async (t) => {
  const { server, tenant, lease, pay } = await createEnrolledRental(t);
  await pay(100_000);
  await server.travelTo('2027-04-01T03:00:00Z');
  assert.deepEqual(await listReports(server), []);
  await server.travelTo('2027-04-01');
  assert.deepEqual((await server.visitor.get('/dev/credit-reports')).items, [
    { leaseId: lease.id, tenantId: tenant.user.id, month: '2027-03', amountCents: 100_000 },
  ]);
});

test('concurrent and repeated runs report a month once', async (t) => {
  const { server, receive } = await createEnrolledRental(t);
  const report = t.mock.method(server.providers.creditReporter, 'report');
  await receive(100_000);
  await runScheduleConcurrently(server, '2027-04-01');
  await server.travelTo('2027-04-02');
  assert.equal(report.mock.callCount(), 1);
});

test('only rent is reported, without deposits, fees or other charges', async (t) => {
  const { server, charge, receive } = await createEnrolledRental(t, { depositCents: 50_000 });
  await charge(12_000);
  await server.travelTo('2027-03-20');
  await receive(167_000);
  await server.travelTo('2027-04-01');
  assert.deepEqual(await listReports(server), [['2027-03', 100_000]]);
});

test('failed and returned payments are not reported', async (t) => {
  const { server, pay, receive } = await createEnrolledRental(t);
  await server.setProviders({ payments: 'hold' });
  await server.gatewayReports(await pay(20_000), 'failed');
  const returnedPayment = await pay(30_000);
  await server.gatewayReports(returnedPayment, 'succeeded');
  await server.gatewayReports(returnedPayment, 'refunded');
  await receive(40_000);
  await server.travelTo('2027-04-01');
  assert.deepEqual(await listReports(server), [['2027-03', 40_000]]);
});

test('a month waits until none of its payments is pending', async (t) => {
  const { server, pay, receive } = await createEnrolledRental(t);
  await server.setProviders({ payments: 'hold' });
  await receive(40_000);
  const payment = await pay(60_000);
  await server.travelTo('2027-04-01');
  assert.deepEqual(await listReports(server), []);
  await server.gatewayReports(payment, 'succeeded');
  await server.travelTo('2027-04-02');
  assert.deepEqual(await listReports(server), [['2027-03', 100_000]]);
});

test('an unpaid month is reported only once it has been paid', async (t) => {
  const { server, receive } = await createEnrolledRental(t);
  await server.travelTo('2027-04-10');
  assert.deepEqual(await listReports(server), []);
  await receive(100_000);
  await server.travelTo('2027-04-11');
  assert.deepEqual(await listReports(server), [['2027-03', 100_000]]);
});

test('months before the opt-in month are not reported', async (t) => {
  const rental = await createRental(t);
  await enableAutopay(rental);
  await rental.server.travelTo('2027-04-20');
  await setCreditReporting(rental, true);
  await rental.server.travelTo('2027-05-01');
  assert.deepEqual(await listReports(rental.server), [['2027-04', 100_000]]);
});

test('a month that finished while opted out is never reported', async (t) => {
  const rental = await createEnrolledRental(t);
  await rental.receive(100_000);
  await setCreditReporting(rental, false);
  await rental.server.travelTo('2027-04-01');
  await setCreditReporting(rental, true);
  await rental.server.travelTo('2027-04-02');
  assert.deepEqual(await listReports(rental.server), []);
});

test('a report is retried with the same id after a reporter error', async (t) => {
  const { server, receive } = await createEnrolledRental(t);
  const report = t.mock.method(server.providers.creditReporter, 'report');
  report.mock.mockImplementationOnce(() => Promise.reject(new Error('Reporter unavailable')));
  await receive(100_000);
  await server.travelTo('2027-04-01');
  await retryFailedJobs(server);
  assert.deepEqual(report.mock.calls[1].arguments, report.mock.calls[0].arguments);
});

test('opting out cancels the retry of a failed report', async (t) => {
  const rental = await createEnrolledRental(t);
  const report = t.mock.method(rental.server.providers.creditReporter, 'report');
  report.mock.mockImplementationOnce(async () => {
    await setCreditReporting(rental, false);
    throw new Error('Reporter unavailable');
  });
  await rental.receive(100_000);
  await rental.server.travelTo('2027-04-01');
  await retryFailedJobs(rental.server);
  assert.equal(report.mock.callCount(), 1);
});

test("one tenant's opt-in does not enroll a roommate", async (t) => {
  const { server, tenant, receive } = await createEnrolledRental(t, { tenants: [SAM, RUTH] });
  await receive(100_000);
  await server.travelTo('2027-04-01');
  const { items } = await server.visitor.get('/dev/credit-reports');
  assert.deepEqual(
    items.map(({ tenantId }) => tenantId),
    [tenant.user.id],
  );
});

test('Home lists the months sent', async (t) => {
  const { server, tenant, receive } = await createEnrolledRental(t);
  await receive(100_000);
  await server.travelTo('2027-04-01');
  const { lastReportedMonth, reports } = (await tenant.get('/home')).leases[0].creditReporting;
  assert.equal(lastReportedMonth, '2027-03');
  assert.deepEqual(reports, [{ month: '2027-03', amountCents: 100_000 }]);
});

test('a mid-month renewal continues the enrollment, with one report for that month', async (t) => {
  const rental = await createEnrolledRental(t, { endOn: '2027-04-15' });
  await rental.receive(100_000);
  await enableAutopay(rental);
  await renewLease(rental);
  await rental.server.travelTo('2027-04-20');
  await rental.server.travelTo('2027-05-01');
  assert.deepEqual(await listReports(rental.server), [
    ['2027-03', 100_000],
    ['2027-04', 50_000 + 55_000],
  ]);
});

test("a renewal's rent is not reported for a tenant who left", async (t) => {
  const rental = await createEnrolledRental(t, { endOn: '2027-03-31', tenants: [SAM, RUTH] });
  await rental.receive(100_000);
  const renewal = await renewLease(rental, { tenants: [RUTH] });
  await rental.server.travelTo('2027-04-01');
  await renewal.receive(110_000);
  await rental.server.travelTo('2027-05-01');
  assert.deepEqual(await listReports(rental.server), [['2027-03', 100_000]]);
});

test('opting in fails with not_set_up when the server has no reporter', async (t) => {
  const rental = await createRental(t, {}, { providers: { creditReporter: undefined } });
  await assert.rejects(setCreditReporting(rental, true), { status: 503, code: 'not_set_up' });
});

test('the months of a renewal that is signed after they have finished are reported', async (t) => {
  const rental = await createEnrolledRental(t, { endOn: '2027-03-31' });
  await rental.receive(100_000);
  await rental.server.travelTo('2027-05-03');
  const renewal = await renewLease(rental);
  await renewal.receive(110_000, { paidOn: '2027-04-01' });
  await rental.server.travelTo('2027-05-04');
  assert.deepEqual(await listReports(rental.server), [
    ['2027-03', 100_000],
    ['2027-04', 110_000],
  ]);
});
