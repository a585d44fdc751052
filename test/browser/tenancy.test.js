import { acceptInvite, enterPaperLease, inviteCodeFor } from '../../dev/acting/steps.js';
import {
  RUTH,
  SAM,
  addUnit,
  booked,
  rentedUnit,
  usualTerms,
  vacantUnit,
} from '../support/rentals.js';
import {
  attachPdf,
  fillFields,
  followLink,
  getField,
  getText,
  openAs,
  pressButton,
  pressRow,
  submitSheet,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

async function attachSignedCopy(page) {
  await pressButton(page, 'Save and review');
  await pressButton(page, 'Already signed on paper');
  await attachPdf(page, 'Signed');
}

test('a unit goes through paper lease, renewal with a rent rise, move-out and settlement', async ({
  page,
  server,
}) => {
  test.slow();
  const { landlord, unit } = await vacantUnit(server);
  const dialog = page.getByRole('dialog');

  await test.step('enter a running paper lease', async () => {
    await openAs(page, server, landlord, `/leases/new?unitId=${unit.id}`);
    await fillFields(page, {
      'Tenant name': SAM.name,
      'Tenant e-mail': SAM.email,
      'Start date': '4/1/2026',
      Deposit: '1,000',
    });
    await attachSignedCopy(page);
    await expect(dialog).toContainText('The first charge is $1,000.00, due Mar 1, 2027.');
    await fillFields(page, { 'Earlier rent still unpaid': '100' });
    await expect(dialog.getByRole('switch', { name: 'I already hold this deposit' })).toBeChecked();
    await submitSheet(page, 'Activate lease');
    await expect(page.getByRole('link', { name: 'Ledger' })).toContainText('$100.00');
  });
  const tenant = await acceptInvite(server, SAM.email);

  await test.step('record the last rent early', async () => {
    await followLink(page, 'Ledger');
    await pressButton(page, 'Record payment');
    await dialog.getByRole('switch', { name: 'Pay March rent early' }).click();
    await expect(getField(page, 'Amount')).toHaveValue('1,100.00');
    await submitSheet(page, 'Save payment');
  });

  await test.step('renew from Home at a higher rent', async () => {
    await page.goto('/home');
    await followLink(page, 'Lease ends in 39 days');
    await expect(getField(page, 'Tenant name')).toHaveValue(SAM.name);
    await expect(getField(page, 'Start date')).toHaveValue('04/01/2027');
    await fillFields(page, { 'Monthly rent': '1,200' });
    await attachSignedCopy(page);
    await submitSheet(page, 'Activate lease');
  });

  await test.step('end the renewal early, and credit the unused days', async () => {
    await server.travelTo('2027-04-12');
    await page.reload();
    await pressRow(page, 'End lease');
    await fillFields(page, { 'Last day': '4/10/2027' });
    await dialog.getByRole('switch', { name: /20 unused days \$800\.00 off April/ }).click();
    await submitSheet(page, 'End lease');
  });

  await test.step('settle the deposit, with a charge for damage', async () => {
    await pressRow(page, 'Settle deposit');
    await pressButton(page, 'Charge for damage or cleaning');
    await fillFields(page, { Amount: '250', 'What it is for': 'Broken door' });
    await pressButton(page, 'Save charge');
    await expect(dialog).toContainText('You pay back$350.00');
    await submitSheet(page, 'Settle deposit');
  });

  await openAs(page, server, tenant, '/payments');
  await expect(page.getByRole('main')).toContainText(
    'Deposit$1,000.00April rent-$400.00Broken door-$250.00Returned to you$350.00',
  );
  expect(await booked(landlord)).toEqual({ rent: 150_000, other_income: 25_000 });
});

test("an invite is sent to a corrected address from the unit's screen", async ({
  page,
  server,
}) => {
  const { landlord, unit } = await vacantUnit(server);
  const draft = await landlord.post('/leases', usualTerms(unit));
  await landlord.post(`/leases/${draft.id}/send`);
  await openAs(page, server, landlord, `/units/${unit.id}`);
  await pressRow(page, 'Invite tenant');
  await fillFields(page, { 'E-mail': ' Sam.F@Example.com ' });
  await submitSheet(page, 'Send invite');

  expect(await inviteCodeFor(server, 'sam.f@example.com')).toHaveLength(8);
});

test('a fixed-term lease is continued month to month', async ({ page, server }) => {
  const { landlord, lease } = await rentedUnit(server);
  await openAs(page, server, landlord, `/leases/${lease.id}`);
  await pressRow(page, 'Continue month to month');
  await submitSheet(page, 'Continue');

  await expect(getText(page, 'Feb 29, 2028, then month to month')).toBeVisible();
});

test("a tenant's Home leads to a balance left on an earlier lease", async ({ page, server }) => {
  const { landlord, tenant, unit, lease } = await rentedUnit(server, { endOn: '2027-03-31' });
  await enterPaperLease(
    landlord,
    usualTerms(unit, { previousLeaseId: lease.id, startOn: '2027-04-01' }),
  );
  await server.travelTo('2027-04-01');
  await openAs(page, server, tenant);
  await expect(getText(page, '$1,050.00 is still due')).toBeVisible();
  await pressButton(page, 'Show');
  await followLink(page, 'Pay rent');

  await expect(getField(page, 'Amount')).toHaveValue('1,050.00');
});

test('the lease list is searched by unit', async ({ page, server }) => {
  const { landlord, property, unit } = await vacantUnit(server);
  const otherUnit = await addUnit(landlord, property, { label: '3A' });
  await landlord.post('/leases', usualTerms(unit));
  await landlord.post('/leases', usualTerms(otherUnit, { tenants: [RUTH] }));
  await openAs(page, server, landlord, '/leases');
  await expect(getText(page, SAM.name)).toBeVisible();
  await page.getByRole('searchbox').fill('3a');

  await expect(getText(page, SAM.name)).toBeHidden();
  await expect(getText(page, RUTH.name)).toBeVisible();
});
