import { addMethod } from '../../dev/acting/steps.js';
import { enableAutopay } from '../support/rent-options.js';
import { RUTH, SAM, rentedUnit } from '../support/rentals.js';
import { openAs, pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const getAutopaySwitch = (page) => page.getByRole('switch', { name: /Autopay/ });

test('autopay turned on from Home with a new card collects the rent', async ({ page, server }) => {
  const { tenant, ledger } = await rentedUnit(server);
  await openAs(page, server, tenant);
  await expect(getAutopaySwitch(page)).toContainText('Mar 1');
  await getAutopaySwitch(page).click();
  await pressButton(page, 'Add card');
  await pressButton(page, 'Add a test card');
  await expect(page.getByRole('radio', { name: /Visa/ })).toBeChecked();
  await pressButton(page, 'Turn on autopay');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getAutopaySwitch(page)).toBeChecked();

  await server.travelTo('2027-03-01');
  expect((await ledger()).payments).toMatchObject([
    { method: 'card', amountCents: 100_000, status: 'succeeded' },
  ]);
});

test('autopay is turned on from Pay Rent', async ({ page, server }) => {
  const { tenant, lease } = await rentedUnit(server);
  await server.travelTo('2027-03-01');
  await openAs(page, server, tenant, `/pay/${lease.id}`);
  await getAutopaySwitch(page).click();
  await expect(page.getByRole('dialog')).toContainText('$1,000.00 is already due');
  await pressButton(page, 'Turn on autopay');

  await expect(getAutopaySwitch(page)).toContainText('Next on Apr 1');
});

test('autopay is turned off from Home', async ({ page, server }) => {
  const rental = await rentedUnit(server);
  await enableAutopay(rental);
  await openAs(page, server, rental.tenant);
  await getAutopaySwitch(page).click();
  await pressButton(page, 'Turn off autopay');

  await expect(getAutopaySwitch(page)).not.toBeChecked();
});

test('autopay is moved to another payment method', async ({ page, server }) => {
  const rental = await rentedUnit(server);
  await enableAutopay(rental);
  await addMethod(server, rental.tenant, 'card');
  await openAs(page, server, rental.tenant);
  await getAutopaySwitch(page).click();
  await pressButton(page, 'Use another account or card');
  await page.getByRole('radio', { name: /Visa/ }).click();
  await pressButton(page, 'Save autopay');

  await expect(getAutopaySwitch(page)).toContainText('from Visa');
});

test("a roommate's autopay is shown read-only", async ({ page, server }) => {
  const rental = await rentedUnit(server, { tenants: [SAM, RUTH] });
  await enableAutopay(rental);
  await openAs(page, server, rental.tenants[1]);

  await expect(page.getByRole('main')).toContainText('Sam Ferreira has autopay on');
  await expect(getAutopaySwitch(page)).toBeHidden();
});
