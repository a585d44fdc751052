import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FAKE_SCREENING_RESULT } from '../../dev/stand-ins/screening.js';
import {
  APPLICATION_INPUT,
  createApplication,
  createScreenedApplication,
  findApplicationKey,
} from '../support/listings.js';
import { RUTH, SAM, rentedUnit } from '../support/rentals.js';
import { getTestServer } from '../support/test-server.js';

const getScreening = async ({ landlord, path }) => (await landlord.get(path)).screening;
const giveConsent = (server, key, body) =>
  server.visitor.post(`/public/applications/${key}/consent`, body);
const sendCallback = (server, reportId, overrides) =>
  server.callbacks.send('screening', { reportId, ...FAKE_SCREENING_RESULT, ...overrides });

async function createPendingScreening(server) {
  await server.setProviders({ screening: 'hold' });
  return createScreenedApplication(server);
}

/** Starts a server whose screening provider has the given `request` and trusts every callback. */
const startWithProvider = (t, request) =>
  getTestServer(t, {
    providers: { screeningProvider: { request, confirm: ({ body }) => JSON.parse(body) } },
  });

async function createTenantApplication(server) {
  const { landlord, lease, tenant } = await rentedUnit(server);
  const input = { leaseId: lease.id, tenantId: tenant.user.id };
  const { id } = await landlord.post('/applications', input);
  const key = await findApplicationKey(server, SAM.email);
  return { landlord, input, id, key, path: `/applications/${id}` };
}

test('screening without consent orders no report', async (t) => {
  const server = await getTestServer(t);
  const fixture = await createApplication(server, { consent: false });
  await assert.rejects(fixture.landlord.post(`${fixture.path}/screening`), {
    status: 409,
    code: 'consent_required',
  });
  await server.finishWork();
  assert.equal(await getScreening(fixture), null);
  assert.deepEqual(await server.store.list('screenings'), []);
});

test('screening without consent mails a link through which the applicant consents', async (t) => {
  const server = await getTestServer(t);
  const { landlord, path } = await createApplication(server, { consent: false });
  await landlord.send('POST', `${path}/screening`, {}, { 'idempotency-key': 'first' });
  const [mail] = await server.mailTo(APPLICATION_INPUT.applicantEmail);
  assert.match(mail.subject, /^Your consent to screening/);

  await giveConsent(server, await findApplicationKey(server));
  assert.equal((await landlord.post(`${path}/screening`)).status, 'screening');
});

test("the receipt's link still works after a consent request", async (t) => {
  const server = await getTestServer(t);
  const { landlord, path, key } = await createApplication(server, { consent: false });
  await landlord.send('POST', `${path}/screening`);
  await server.finishWork();
  assert.ok((await giveConsent(server, key)).consentAt);
});

test('consent: false is not recorded as consent', async (t) => {
  const server = await getTestServer(t);
  const { key } = await createApplication(server, { consent: false });
  await assert.rejects(giveConsent(server, key, { consent: false }), { status: 400 });
});

test('a report is pending until the callback delivers its results', async (t) => {
  const server = await getTestServer(t);
  const fixture = await createPendingScreening(server);
  assert.equal((await getScreening(fixture)).status, 'pending');

  await sendCallback(server, fixture.reportId, { evictionsCount: 1 });
  const { status, creditScore, evictionsCount, criminalRecordsCount } = await getScreening(fixture);
  assert.deepEqual(
    [status, creditScore, evictionsCount, criminalRecordsCount],
    ['complete', 712, 1, 0],
  );
});

test('a failed screening can be retried', async (t) => {
  const server = await getTestServer(t);
  await server.setProviders({ screening: 'fail' });
  const fixture = await createScreenedApplication(server);
  assert.equal((await getScreening(fixture)).status, 'failed');

  await server.setProviders({ screening: 'succeed' });
  await fixture.landlord.post(`${fixture.path}/screening`);
  await server.finishWork();
  assert.equal((await getScreening(fixture)).status, 'complete');
});

test('a complete screening cannot be requested again', async (t) => {
  const { landlord, path } = await createScreenedApplication(await getTestServer(t));
  await assert.rejects(landlord.post(`${path}/screening`), { code: 'already_screened' });
});

test('concurrent requests order one report', async (t) => {
  const server = await getTestServer(t);
  const { landlord, path } = await createApplication(server);
  const sendRequest = () => landlord.send('POST', `${path}/screening`);
  const responses = await Promise.all([sendRequest(), sendRequest()]);
  await server.finishWork();
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
  assert.equal((await server.store.list('screenings')).length, 1);
});

test('a repeated callback notifies the landlord once', async (t) => {
  const server = await getTestServer(t);
  const { landlord, reportId } = await createPendingScreening(server);
  await Promise.all([sendCallback(server, reportId), sendCallback(server, reportId)]);
  const { items } = await landlord.get('/notices');
  assert.equal(
    items.filter(({ subject }) => subject.startsWith('Screening report ready')).length,
    1,
  );
});

test('a late failure callback does not replace a complete report', async (t) => {
  const server = await getTestServer(t);
  const fixture = await createScreenedApplication(server);
  await sendCallback(server, fixture.reportId, { status: 'failed' });
  assert.equal((await getScreening(fixture)).status, 'complete');
});

test('a callback that arrives before request() returns is kept', async (t) => {
  const server = await startWithProvider(t, async (applicationId, { reportId }) => {
    await sendCallback(server, reportId);
    return { providerRef: 'early' };
  });
  const { status, providerRef } = await getScreening(await createScreenedApplication(server));
  assert.deepEqual([status, providerRef], ['complete', 'early']);
});

test('an unsigned callback is rejected', async (t) => {
  const server = await getTestServer(t);
  const fixture = await createPendingScreening(server);
  const event = { reportId: fixture.reportId, ...FAKE_SCREENING_RESULT };
  await assert.rejects(server.visitor.post('/callbacks/screening', event), { code: 'unverified' });
  assert.equal((await getScreening(fixture)).status, 'pending');
});

test('a reportUrl must be HTTPS', async (t) => {
  const server = await getTestServer(t);
  const { reportId } = await createPendingScreening(server);
  const response = await sendCallback(server, reportId, { reportUrl: 'javascript:void(0)' });
  assert.equal(response.statusCode, 400);
});

test('a report that arrives after the decline is acknowledged and not stored', async (t) => {
  const server = await getTestServer(t);
  const fixture = await createPendingScreening(server);
  await fixture.landlord.post(`${fixture.path}/decline`);
  assert.equal((await sendCallback(server, fixture.reportId)).statusCode, 200);
  assert.equal(await getScreening(fixture), null);
});

test('an order that the provider rejects immediately fails the report', async (t) => {
  const server = await startWithProvider(t, async () => ({ status: 'failed' }));
  assert.equal((await getScreening(await createScreenedApplication(server))).status, 'failed');
});

test('after a provider error the request is repeated with the same reportId', async (t) => {
  const requestedReportIds = [];
  const server = await startWithProvider(t, async (applicationId, { reportId }) => {
    requestedReportIds.push(reportId);
    if (requestedReportIds.length === 1) throw new Error('Connection reset');
    return { providerRef: 'second-attempt' };
  });
  const { reportId } = await createScreenedApplication(server);
  await server.travelTo('2027-02-21');
  assert.deepEqual(requestedReportIds, [reportId, reportId]);
  assert.equal(server.loggedErrors.pop().task, 'sendScreeningRequest');
});

test('a report that is pending for over 14 days fails', async (t) => {
  const server = await getTestServer(t, { now: '2027-03-01' });
  const fixture = await createPendingScreening(server);
  await server.travelTo('2027-03-14');
  assert.equal((await getScreening(fixture)).status, 'pending');
  await server.travelTo('2027-03-16');
  assert.equal((await getScreening(fixture)).status, 'failed');
});

test('without a provider, screening is reported as not set up', async (t) => {
  const server = await getTestServer(t, { providers: { screeningProvider: undefined } });
  const { landlord, path } = await createApplication(server);
  await assert.rejects(landlord.post(`${path}/screening`), { status: 503, code: 'not_set_up' });
});

test('a current tenant is screened after giving details and consent', async (t) => {
  const server = await getTestServer(t);
  const { landlord, path, key } = await createTenantApplication(server);
  await assert.rejects(landlord.post(`${path}/screening`), { code: 'consent_required' });

  await giveConsent(server, key, { ...APPLICATION_INPUT, fullName: SAM.name });
  await landlord.post(`${path}/screening`);
  await server.finishWork();
  const { applicantEmail, dob, screening } = await landlord.get(path);
  assert.deepEqual([applicantEmail, dob, screening.status], [SAM.email, '1991-04-23', 'complete']);
});

test('a current tenant cannot consent without their details', async (t) => {
  const server = await getTestServer(t);
  const { key } = await createTenantApplication(server);
  await assert.rejects(giveConsent(server, key), ({ fields }) => fields.dob === 'Enter a date.');
});

test('asking a current tenant again reuses the undecided application', async (t) => {
  const { landlord, input, id } = await createTenantApplication(await getTestServer(t));
  assert.equal((await landlord.post('/applications', input)).id, id);
});

test('a user who is not on the lease cannot be asked for consent', async (t) => {
  const server = await getTestServer(t);
  const { landlord, lease } = await rentedUnit(server);
  const { user } = await server.signIn(RUTH.email);
  await assert.rejects(landlord.post('/applications', { leaseId: lease.id, tenantId: user.id }), {
    status: 404,
  });
});
