import assert from 'node:assert/strict';
import { test } from 'node:test';
import { contextOf, inTransaction } from '../../backend/context.js';
import { deleteUserApplications } from '../../backend/features/applications/deletion.js';
import {
  APPLICATION_INPUT,
  createApplication,
  createListedUnit,
  createScreenedApplication,
  submitApplication,
} from '../support/listings.js';
import { listMailSubjects } from '../support/mail.js';
import { RUTH, vacantUnit } from '../support/rentals.js';
import { findTablesContaining } from '../support/table-search.js';
import { getTestServer } from '../support/test-server.js';

const { applicantEmail } = APPLICATION_INPUT;

async function listApplicantNames(landlord, query = '') {
  const { items } = await landlord.get(`/applications${query}`);
  return items.map(({ fullName }) => fullName);
}

test('the landlord reads the normalized answers', async (t) => {
  const overrides = { applicantEmail: ' Nadia@Example.com ', fullName: ' Nadia   Brooks' };
  const { landlord, path } = await createApplication(await getTestServer(t), overrides);
  const application = await landlord.get(path);
  const { consent, ...expectedAnswers } = APPLICATION_INPUT;
  for (const [name, expected] of Object.entries(expectedAnswers))
    assert.equal(application[name], expected);
});

test('a new application notifies the landlord', async (t) => {
  const { landlord, path } = await createApplication(await getTestServer(t));
  const [notice] = (await landlord.get('/notices')).items;
  assert.deepEqual(
    [notice.topic, notice.text, notice.link],
    ['applications', 'Nadia Brooks has applied.', path],
  );
});

test('Home counts an application until it is decided', async (t) => {
  const { landlord, path } = await createApplication(await getTestServer(t));
  assert.equal((await landlord.get('/home')).applicationsToReview, 1);
  await landlord.post(`${path}/approve`);
  assert.equal((await landlord.get('/home')).applicationsToReview, 0);
});

test('a birth date with a mistyped year is rejected', async (t) => {
  const server = await getTestServer(t);
  const { listing } = await createListedUnit(server);
  await assert.rejects(submitApplication(server, listing, { dob: '2026-04-23' }), {
    fields: { dob: 'Check the year. You must be at least 16 to apply.' },
  });
});

test('concurrent identical submissions create one application', async (t) => {
  const server = await getTestServer(t);
  const { landlord, listing } = await createListedUnit(server);
  await Promise.all([submitApplication(server, listing), submitApplication(server, listing)]);
  assert.deepEqual(await listApplicantNames(landlord), ['Nadia Brooks']);
  assert.equal((await server.mailTo(applicantEmail)).length, 1);
});

test('a different submission with the same address does not overwrite the first', async (t) => {
  const server = await getTestServer(t);
  const { landlord, listing } = await createApplication(server);
  await submitApplication(server, listing, { fullName: 'Theo Brooks' });
  assert.deepEqual(await listApplicantNames(landlord), ['Theo Brooks', 'Nadia Brooks']);
});

test('submissions for one address are rate-limited', async (t) => {
  const server = await getTestServer(t);
  const { listing } = await createListedUnit(server);
  for (let count = 0; count < 10; count += 1) await submitApplication(server, listing);
  await assert.rejects(submitApplication(server, listing), { status: 429 });
});

test('applications are filtered by status', async (t) => {
  const server = await getTestServer(t);
  const { landlord, listing, path } = await createApplication(server);
  await submitApplication(server, listing, { fullName: 'Theo Brooks' });
  await landlord.post(`${path}/decline`);
  assert.deepEqual(await listApplicantNames(landlord, '?status=submitted'), ['Theo Brooks']);
});

test('summaries omit the birth date and the screening results', async (t) => {
  const { landlord } = await createScreenedApplication(await getTestServer(t));
  const [summary] = (await landlord.get('/applications/summaries')).items;
  assert.deepEqual([summary.dob, summary.screening], [undefined, { status: 'complete' }]);
});

test('the private link shows the status without the birth date or the report', async (t) => {
  const server = await getTestServer(t);
  const { key } = await createScreenedApplication(server);
  const { status, dob, screening } = await server.visitor.get(`/public/applications/${key}`);
  assert.deepEqual([status, dob, screening], ['screening', undefined, undefined]);
});

test('the private key is not stored in plain text', async (t) => {
  const server = await getTestServer(t);
  const { key } = await createApplication(server);
  assert.equal(key.length, 43);
  assert.deepEqual(await findTablesContaining(server, key), []);
});

test('the application id is not a private key', async (t) => {
  const server = await getTestServer(t);
  const { application } = await createApplication(server);
  await assert.rejects(server.visitor.delete(`/public/applications/${application.id}`), {
    status: 404,
  });
});

test('approving twice mails the decision once', async (t) => {
  const server = await getTestServer(t);
  const { landlord, path } = await createApplication(server);
  await landlord.post(`${path}/approve`);
  await landlord.post(`${path}/approve`);
  const subjects = await listMailSubjects(server, applicantEmail);
  assert.deepEqual(subjects, [
    'You are approved for 412 Alder Court · 2B',
    'Your application for 412 Alder Court · 2B',
  ]);
});

test('a decision is final', async (t) => {
  const { landlord, path } = await createApplication(await getTestServer(t));
  await landlord.post(`${path}/decline`);
  await assert.rejects(landlord.post(`${path}/approve`), { code: 'already_decided' });
  await assert.rejects(landlord.post(`${path}/screening`), { code: 'already_decided' });
});

test('declining without screening sends no adverse-action notice', async (t) => {
  const server = await getTestServer(t);
  const { landlord, path } = await createApplication(server);
  await landlord.post(`${path}/decline`);
  const [mail] = await server.mailTo(applicantEmail);
  assert.match(mail.text, /has declined your application/);
  assert.doesNotMatch(mail.text, /adverse action/);
});

test("declining after screening sends an adverse-action notice with the agency's details", async (t) => {
  const server = await getTestServer(t);
  const { landlord, path } = await createScreenedApplication(server);
  await landlord.post(`${path}/decline`);
  const [mail] = await server.mailTo(applicantEmail);
  assert.match(mail.text, /Example Screening Bureau\n100 Example Plaza.*\n\(800\) 555-0142/);
  assert.match(mail.text, /free copy .* within 60 days.* dispute/);
  assert.match(mail.text, /report of Feb 20, 2027 was 712\.\n\nScores range from 300 to 850/);
});

test('an application for a deleted unit can only be declined', async (t) => {
  const { landlord, unit, path } = await createApplication(await getTestServer(t));
  await landlord.delete(`/units/${unit.id}`);
  await assert.rejects(landlord.post(`${path}/approve`), { code: 'unit_deleted' });
  await assert.rejects(landlord.post(`${path}/screening`), { code: 'unit_deleted' });
  assert.equal((await landlord.post(`${path}/decline`)).status, 'declined');
});

test("deletion through the private link leaves no copy of the applicant's data", async (t) => {
  const server = await getTestServer(t);
  const { landlord, path, key } = await createScreenedApplication(server);
  await landlord.post(`${path}/approve`, {}, { 'idempotency-key': 'approve' });
  await server.finishWork();
  assert.ok((await findTablesContaining(server, 'Nadia')).includes('stored_answers'));

  await server.visitor.delete(`/public/applications/${key}`);
  for (const text of ['Nadia', applicantEmail, '1991-04-23', 'Example Screening Bureau'])
    assert.deepEqual(await findTablesContaining(server, text), []);
});

test('a landlord deletes an application that was not screened', async (t) => {
  const { landlord, path } = await createApplication(await getTestServer(t));
  await landlord.delete(path);
  assert.deepEqual(await listApplicantNames(landlord), []);
});

test('a landlord cannot delete a screened application', async (t) => {
  const { landlord, path } = await createScreenedApplication(await getTestServer(t));
  await assert.rejects(landlord.delete(path), { code: 'already_screened' });
});

test("deleteUserApplications deletes only that applicant's applications", async (t) => {
  const server = await getTestServer(t);
  const { landlord, listing } = await createApplication(server);
  await submitApplication(server, listing, { applicantEmail: RUTH.email, fullName: RUTH.name });
  const { user } = await server.signIn(applicantEmail);
  await inTransaction(contextOf(server), (ctx) => deleteUserApplications(ctx, user));
  assert.deepEqual(await listApplicantNames(landlord), [RUTH.name]);
});

test('deleteUserApplications deletes the applications that a landlord received', async (t) => {
  const server = await getTestServer(t);
  const { landlord } = await createScreenedApplication(server);
  await inTransaction(contextOf(server), (ctx) => deleteUserApplications(ctx, landlord.user));
  assert.deepEqual(await findTablesContaining(server, 'Nadia'), []);
});

test('another landlord has no access to an application', async (t) => {
  const server = await getTestServer(t);
  const { path } = await createApplication(server);
  const { landlord: otherLandlord } = await vacantUnit(server, { owner: RUTH });
  assert.deepEqual(await listApplicantNames(otherLandlord), []);
  await assert.rejects(otherLandlord.get(path), { status: 404 });
  await assert.rejects(otherLandlord.delete(path), { status: 404 });
  for (const action of ['screening', 'approve', 'decline'])
    await assert.rejects(otherLandlord.post(`${path}/${action}`), { status: 404 });
});
