import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pdfWith } from '../../dev/acting/files.js';
import { acceptInvite, enterPaperLease, inviteCodeFor } from '../../dev/acting/steps.js';
import { listMailSubjects } from '../support/mail.js';
import { DANA, RUTH, SAM, booked, usualTerms, vacantUnit } from '../support/rentals.js';
import { listCharges } from '../support/tenancy.js';
import { getTestServer } from '../support/test-server.js';

/** On June 5, drafts a lease that began on January 1. */
async function draftRunningLease(t, terms) {
  const server = await getTestServer(t, { now: '2027-06-05' });
  const { landlord, unit } = await vacantUnit(server);
  const draft = await landlord.post(
    '/leases',
    usualTerms(unit, { startOn: '2027-01-01', endOn: '2027-12-31', ...terms }),
  );
  const signedCopy = await landlord.upload(pdfWith(['Residential lease']));
  return {
    server,
    landlord,
    unit,
    draft,
    getLedger: () => landlord.get(`/leases/${draft.id}/ledger`),
    activate: (input) =>
      landlord.post(`/leases/${draft.id}/signed-on-paper`, {
        fileId: signedCopy.id,
        signedOn: '2026-12-20',
        ...input,
      }),
    invite: (lease, email) =>
      landlord.post('/invites', { leaseId: lease.id, partyId: lease.tenants[0].id, email }),
  };
}

test('a lease entered in its sixth month is first billed on the next due day', async (t) => {
  const { server, activate, getLedger } = await draftRunningLease(t);
  assert.equal((await activate()).status, 'active');
  await server.travelTo('2027-06-30');
  assert.deepEqual(listCharges(await getLedger()), []);

  await server.travelTo('2027-07-01');
  assert.deepEqual(listCharges(await getLedger()), [['rent', '2027-07-01', 100_000]]);
});

test('a tenant who joins a running lease gets no mail about its past', async (t) => {
  const { server, activate } = await draftRunningLease(t);
  await activate({ sendInvites: true });
  await acceptInvite(server, SAM.email);
  await server.travelTo('2027-06-07');

  const subjects = await listMailSubjects(server, SAM.email);
  assert.deepEqual(subjects, ['Your lease for Alder Court · 2B']);
});

test('a tenant gets no mail until they are invited', async (t) => {
  const { server, activate } = await draftRunningLease(t);
  await activate({ arrearsCents: 30_000 });
  for (const date of ['2027-06-28', '2027-07-01', '2027-07-07']) await server.travelTo(date);

  assert.deepEqual(await server.mailTo(SAM.email), []);
});

test('every party gets a signature record marked as on paper', async (t) => {
  const { landlord, activate } = await draftRunningLease(t, { tenants: [{ name: SAM.name }] });
  const document = await landlord.get(`/documents/${(await activate()).documentId}`);

  assert.equal(document.status, 'signed');
  assert.deepEqual(
    document.signatures.map(({ typedName, paperSignedOn }) => [typedName, paperSignedOn]),
    [
      [SAM.name, '2026-12-20'],
      [DANA.name, '2026-12-20'],
    ],
  );
});

test('a deposit already held is neither charged nor booked', async (t) => {
  const { landlord, activate, getLedger } = await draftRunningLease(t, { depositCents: 80_000 });
  await activate({ depositHeld: true });

  const { charges, depositHeldCents } = await getLedger();
  assert.deepEqual([charges, depositHeldCents], [[], 80_000]);
  assert.deepEqual(await booked(landlord), {});
});

test('the deposit of a lease that has started is due on the day of activation', async (t) => {
  const { activate, getLedger } = await draftRunningLease(t, { depositCents: 80_000 });
  await activate();

  assert.deepEqual(listCharges(await getLedger()), [['deposit', '2027-06-05', 80_000]]);
});

test('an earlier billFrom charges the rent since then', async (t) => {
  const { activate, getLedger } = await draftRunningLease(t);
  await activate({ billFrom: '2027-05-01' });

  assert.deepEqual(listCharges(await getLedger()), [
    ['rent', '2027-05-01', 100_000],
    ['rent', '2027-06-01', 100_000],
  ]);
});

test('arrears become a manual rent charge, which incurs no fee', async (t) => {
  const { server, activate, getLedger } = await draftRunningLease(t);
  await activate({ arrearsCents: 30_000, arrearsDueOn: '2027-05-01' });
  await server.travelTo('2027-06-30');

  assert.deepEqual(listCharges(await getLedger()), [['rent', '2027-05-01', 30_000]]);
});

test('a refused invite leaves the lease a draft', async (t) => {
  const { landlord, draft, activate } = await draftRunningLease(t, { tenants: [DANA] });

  await assert.rejects(activate({ sendInvites: true }), { code: 'email_in_use' });
  assert.equal((await landlord.get(`/leases/${draft.id}`)).status, 'draft');
});

test('a signing date in the future is rejected', async (t) => {
  const { activate } = await draftRunningLease(t);

  await assert.rejects(activate({ signedOn: '2027-06-06' }), { status: 400 });
});

test('a paper lease cannot overlap an ended lease', async (t) => {
  const { landlord, unit, activate } = await draftRunningLease(t);
  await enterPaperLease(landlord, usualTerms(unit, { startOn: '2026-01-02', endOn: '2027-01-01' }));

  await assert.rejects(activate(), { code: 'lease_overlaps' });
});

test('an invite resent to a corrected address replaces the first code', async (t) => {
  const { server, activate, invite } = await draftRunningLease(t);
  const lease = await activate({ sendInvites: true });
  const firstCode = await inviteCodeFor(server, SAM.email);
  await invite(lease, RUTH.email);

  const firstRecipient = await server.signIn(SAM.email);
  await assert.rejects(firstRecipient.post('/invites/redeem', { code: firstCode }), {
    status: 404,
  });
  const tenant = await acceptInvite(server, RUTH.email);
  assert.equal((await tenant.get(`/leases/${lease.id}`)).tenants[0].email, RUTH.email);
});

test('a tenant who has joined cannot be replaced through an invite', async (t) => {
  const { server, activate, invite } = await draftRunningLease(t);
  const lease = await activate({ sendInvites: true });
  await acceptInvite(server, SAM.email);

  await assert.rejects(invite(lease, RUTH.email), { code: 'already_joined' });
});

test('one invite joins a tenant to a lease and its renewal', async (t) => {
  const { server, landlord, unit, activate, invite } = await draftRunningLease(t);
  const lease = await activate();
  const renewal = await enterPaperLease(
    landlord,
    usualTerms(unit, { previousLeaseId: lease.id, startOn: '2028-01-01' }),
  );
  await invite(renewal, SAM.email);

  const { leases } = await (await acceptInvite(server, SAM.email)).get('/home');
  assert.deepEqual(
    leases.map(({ id }) => id),
    [lease.id, renewal.id],
  );
});

test('a roommate added by a renewal cannot read the earlier lease', async (t) => {
  const { server, landlord, unit, activate, invite } = await draftRunningLease(t);
  const lease = await activate();
  const renewal = await enterPaperLease(
    landlord,
    usualTerms(unit, { previousLeaseId: lease.id, startOn: '2028-01-01', tenants: [RUTH, SAM] }),
  );
  await invite(renewal, RUTH.email);

  const roommate = await acceptInvite(server, RUTH.email);
  await assert.rejects(roommate.get(`/leases/${lease.id}/ledger`), { status: 404 });
});
