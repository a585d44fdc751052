import assert from 'node:assert/strict';
import { test } from 'node:test';
import { reportRoutes } from '../../backend/features/reports/routes.js';
import { joinAsLandlord } from '../../dev/acting/steps.js';
import { addExpense, addMarchLease, fetchReport, startWithLease } from '../support/reports.js';

const REPORT_NAMES = ['rent-roll', 'income-expense', 'delinquency'];
const OTHER_LANDLORD = { name: 'Omar Haddad', email: 'omar@example.com' };

async function assertAllReportsReject(client, filters, expectedError) {
  for (const name of REPORT_NAMES) {
    await assert.rejects(fetchReport(client, name, filters), expectedError);
    await assert.rejects(fetchReport(client, `${name}.csv`, filters), expectedError);
  }
}

test('a backwards range is rejected', async (t) => {
  const { landlord } = await startWithLease(t);
  await assertAllReportsReject(
    landlord,
    { from: '2027-03-02', to: '2027-03-01' },
    { status: 400, fields: { to: "The end date can't be before the start date." } },
  );
});

test('a range of over 20 years is rejected, also when `to` defaults to today', async (t) => {
  const { landlord } = await startWithLease(t);
  const expectedError = { status: 400, fields: { to: 'Choose a range of at most 20 years.' } };
  await assertAllReportsReject(landlord, { from: '2007-01-01', to: '2027-01-01' }, expectedError);
  await assertAllReportsReject(landlord, { from: '1990-01-01' }, expectedError);
});

test('a malformed date is rejected', async (t) => {
  const { landlord } = await startWithLease(t);
  await assertAllReportsReject(
    landlord,
    { from: 'soon', to: '2027-03-01' },
    { status: 400, fields: { from: 'Give a real date, as YYYY-MM-DD.' } },
  );
});

test('a tenant cannot read reports', async (t) => {
  const { tenant } = await startWithLease(t);
  await assertAllReportsReject(tenant, {}, { status: 403 });
});

test("another landlord's property and lease are not found", async (t) => {
  const { server, property, lease } = await startWithLease(t);
  const otherLandlord = await joinAsLandlord(server, OTHER_LANDLORD);
  await assertAllReportsReject(otherLandlord, { propertyId: property.id }, { status: 404 });
  await assert.rejects(otherLandlord.post(`/leases/${lease.id}/overdue-reminder`), { status: 404 });
});

test("a new landlord's reports contain nothing of another's", async (t) => {
  const { server, receive } = await startWithLease(t);
  await server.travelTo('2027-03-10');
  await receive(30_000);
  const otherLandlord = await joinAsLandlord(server, OTHER_LANDLORD);
  for (const name of REPORT_NAMES) {
    const { totals } = await fetchReport(otherLandlord, name);
    assert.deepEqual(new Set(Object.values(totals)), new Set([0]));
  }
});

test('responses that skip validation match their schemas exactly', async (t) => {
  const { server, landlord, property, receive } = await startWithLease(t);
  await addMarchLease(server, { landlord, property });
  await server.travelTo('2027-04-10');
  await receive(30_000);
  await addExpense(landlord);
  for (const { url, answer } of reportRoutes.filter((route) => !route.validatesResponse)) {
    for (const by of ['month', 'property']) {
      const body = await landlord.get(`${url}?by=${by}`);
      assert.deepEqual(answer.parse(body), body);
    }
  }
});

test("a CSV's file name has the report, the property and the dates", async (t) => {
  const { landlord, property } = await startWithLease(t);
  const { headers } = await landlord.send(
    'GET',
    `/reports/rent-roll.csv?propertyId=${property.id}`,
  );
  assert.equal(
    headers['content-disposition'],
    'attachment; filename="rent-roll_alder-court_2027-02-01_2027-02-20.csv"',
  );
});
