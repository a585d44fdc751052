import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addUnit } from '../support/rentals.js';
import { assertRefused, createTenancy, listCharges } from '../support/tenancy.js';

const MARCH_LEASE = { endOn: '2027-03-31', depositCents: 100_000, lateFeeValue: 0 };
const APRIL_RENEWAL = {
  startOn: '2027-04-01',
  endOn: '2027-04-30',
  rentCents: 110_000,
  depositCents: 110_000,
  lateFeeValue: 0,
};

test('a renewal charges its own rent, and only the rise in deposit', async (t) => {
  const { server, receive, renewLease, getLedger } = await createTenancy(t, MARCH_LEASE);
  await receive(200_000);
  const renewal = await renewLease(APRIL_RENEWAL);
  await server.travelTo('2027-04-01');

  assert.deepEqual(listCharges(await getLedger(renewal)), [
    ['deposit', '2027-04-01', 10_000],
    ['rent', '2027-04-01', 110_000],
  ]);
});

test('a renewal takes over the deposit on its first day', async (t) => {
  const { server, lease, receive, renewLease, getLedger } = await createTenancy(t, MARCH_LEASE);
  await receive(200_000);
  const renewal = await renewLease(APRIL_RENEWAL);
  const getHeldCents = async () => [
    (await getLedger(lease)).depositHeldCents,
    (await getLedger(renewal)).depositHeldCents,
  ];

  await server.travelTo('2027-03-31');
  assert.deepEqual(await getHeldCents(), [100_000, 0]);
  await server.travelTo('2027-04-01');
  assert.deepEqual(await getHeldCents(), [0, 100_000]);
});

test('a renewal ends a month-to-month lease the day before, and no day is billed twice', async (t) => {
  const { server, landlord, lease, renewLease, getLedger } = await createTenancy(t, {
    endOn: '2027-03-31',
    monthToMonth: true,
    lateFeeValue: 0,
  });
  const renewal = await renewLease({ startOn: '2027-04-16' });
  await server.travelTo('2027-04-16');

  assert.equal((await landlord.get(`/leases/${lease.id}`)).endOn, '2027-04-15');
  assert.deepEqual(listCharges(await getLedger(lease)).at(-1), ['rent', '2027-04-01', 50_000]);
  assert.deepEqual(listCharges(await getLedger(renewal)), [['rent', '2027-04-16', 50_000]]);
});

test('a renewal entered months late is billed from its start', async (t) => {
  const { renewLease, getLedger } = await createTenancy(t, {
    today: '2027-06-05',
    endOn: '2027-03-31',
  });
  const renewal = await renewLease({ startOn: '2027-04-01', billFrom: '2027-06-05' });

  const dueDates = listCharges(await getLedger(renewal)).map(([, dueOn]) => dueOn);
  assert.deepEqual(dueDates, ['2027-04-01', '2027-05-01', '2027-06-01']);
});

test('a renewal cannot start on days already charged', async (t) => {
  const tenancy = await createTenancy(t);
  const renewEarly = () => tenancy.renewLease({ startOn: '2027-03-31' });

  await assertRefused(tenancy, renewEarly, 'days_already_charged');
});

test('a lease is renewed only once', async (t) => {
  const tenancy = await createTenancy(t, MARCH_LEASE);
  await tenancy.renewLease(APRIL_RENEWAL);
  const renewAgain = () => tenancy.renewLease({ startOn: '2027-05-01' });

  await assertRefused(tenancy, renewAgain, 'already_renewed');
});

test('a renewal is for the same unit', async (t) => {
  const tenancy = await createTenancy(t, MARCH_LEASE);
  const otherUnit = await addUnit(tenancy.landlord, tenancy.property, { label: '3A' });
  const renewElsewhere = () => tenancy.renewLease({ ...APRIL_RENEWAL, unitId: otherUnit.id });

  await assertRefused(tenancy, renewElsewhere, 'other_unit');
});

test('a signed renewal takes a lease off the expiring list', async (t) => {
  const { landlord, renewLease } = await createTenancy(t, MARCH_LEASE);
  assert.equal((await landlord.get('/home')).expiringLeases.length, 1);
  await renewLease({ startOn: '2027-04-01' });

  assert.deepEqual((await landlord.get('/home')).expiringLeases, []);
});

test('an unpaid deposit stays owed through a renewal, and is credited when that ends', async (t) => {
  const { server, renewLease, findCharge } = await createTenancy(t, MARCH_LEASE);
  await renewLease(APRIL_RENEWAL);

  await server.travelTo('2027-04-29');
  assert.equal((await findCharge('deposit')).creditedCents, 0);
  await server.travelTo('2027-04-30');
  assert.equal((await findCharge('deposit')).creditedCents, 100_000);
});

test("ending a renewal early credits the first lease's unpaid deposit", async (t) => {
  const { server, renewLease, endLease, findCharge } = await createTenancy(t, MARCH_LEASE);
  const renewal = await renewLease({ ...APRIL_RENEWAL, monthToMonth: true });
  await server.travelTo('2027-04-20');
  await endLease('2027-04-15', renewal);

  assert.equal((await findCharge('deposit')).creditedCents, 100_000);
});

test('a bounced rise in deposit is credited at the end, also after a settlement', async (t) => {
  const tenancy = await createTenancy(t, MARCH_LEASE);
  const { server, receive, getLedger } = tenancy;
  await receive(200_000);
  const renewal = await tenancy.renewLease(APRIL_RENEWAL);
  await tenancy.reversePayment(await receive(10_000, { leaseId: renewal.id }), 'bounced');
  await server.travelTo('2027-04-29');
  await tenancy.settleDeposit(0, renewal);
  await server.travelTo('2027-05-01');

  assert.equal((await getLedger(renewal)).balanceCents, APRIL_RENEWAL.rentCents);
});

test("a renewal's deposit pays its own charges first, and then the earlier lease's", async (t) => {
  const { server, lease, receive, charge, renewLease, settleDeposit, getLedger } =
    await createTenancy(t, MARCH_LEASE);
  await receive(200_000);
  await charge(30_000);
  const renewal = await renewLease({ ...APRIL_RENEWAL, rentCents: 80_000, depositCents: 100_000 });
  await server.travelTo('2027-05-01');
  await settleDeposit(100_000, renewal);

  assert.equal((await getLedger(renewal)).balanceCents, 0);
  assert.equal((await getLedger(lease)).balanceCents, 10_000);
});

test('settling a renewal waits for a payment pending on the earlier lease', async (t) => {
  const tenancy = await createTenancy(t, MARCH_LEASE);
  await tenancy.receive(150_000);
  await tenancy.pay(50_000);
  const renewal = await tenancy.renewLease(APRIL_RENEWAL);
  await tenancy.server.travelTo('2027-04-02');

  await assertRefused(tenancy, () => tenancy.settleDeposit(0, renewal), 'payments_pending');
});

test('autopay includes the rise in deposit of a renewal activated on its first day', async (t) => {
  const { server, tenant, lease, receive, renewLease, getLedger } = await createTenancy(
    t,
    MARCH_LEASE,
  );
  await receive(200_000);
  await tenant.put(`/leases/${lease.id}/autopay`, {
    active: true,
    paymentMethodRef: tenant.bankRef,
  });
  await server.travelTo('2027-04-01');
  const renewal = await renewLease(APRIL_RENEWAL);

  assert.equal((await getLedger(renewal)).pendingCents, 120_000);
});
