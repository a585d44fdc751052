import { setCreditReporting } from '../support/rent-options.js';
import { rentedUnit } from '../support/rentals.js';
import { openAs, pressButton, pressRow } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const getCreditSwitch = (page) => page.getByRole('switch', { name: /Build credit/ });

test('a tenant opts in and later sees the month that was sent', async ({ page, server }) => {
  const { tenant, receive } = await rentedUnit(server);
  await server.travelTo('2027-03-01');
  await openAs(page, server, tenant);
  await getCreditSwitch(page).click();
  await pressButton(page, 'Start reporting');
  await expect(getCreditSwitch(page)).toBeChecked();

  await receive(100_000);
  await server.travelTo('2027-04-01');
  await page.reload();
  await pressRow(page, '1 month reported');
  await expect(page.getByRole('dialog')).toContainText('March 2027$1,000.00');
});

test('a tenant can still opt out after the lease has ended', async ({ page, server }) => {
  const rental = await rentedUnit(server, { endOn: '2027-03-15' });
  await setCreditReporting(rental, true);
  await server.travelTo('2027-03-20');
  await openAs(page, server, rental.tenant);
  await getCreditSwitch(page).click();
  await pressButton(page, 'Stop reporting');
  await expect(page.getByRole('dialog')).toBeHidden();

  const enrollment = await rental.tenant.get(`/leases/${rental.lease.id}/credit-reporting`);
  expect(enrollment.status).toBe('cancelled');
});
