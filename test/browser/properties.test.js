import { joinAsLandlord } from '../../dev/acting/steps.js';
import { DANA, rentedUnit, vacantUnit } from '../support/rentals.js';
import { fillFields, getField, getText, openAs, pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test('a unit added with rent 1200 is listed as vacant at $1,200.00', async ({ page, server }) => {
  await openAs(page, server, await joinAsLandlord(server, DANA));
  await pressButton(page, 'Add your first property');
  await fillFields(page, {
    Name: 'Alder Court',
    'Street address': '412 Alder Court',
    City: 'Columbus',
    'ZIP code': '43206',
  });
  await getField(page, 'State').selectOption('Ohio');
  await pressButton(page, 'Save property');
  await pressButton(page, 'Add the first unit');
  await fillFields(page, { Label: '2B' });
  await getField(page, 'Monthly rent').pressSequentially('1200');
  await pressButton(page, 'Save unit');

  await expect(page.getByRole('link', { name: /2B/ })).toContainText(/\$1,200\.00.*Vacant/);
});

test('an invalid amount is named beside its field, and the input survives a reload', async ({
  page,
  server,
}) => {
  const { landlord, property } = await vacantUnit(server);
  await openAs(page, server, landlord, `/properties/${property.id}`);
  await pressButton(page, 'Add unit');
  await fillFields(page, { Label: '3A', 'Monthly rent': '1.200,50' });
  await pressButton(page, 'Save unit');
  await expect(page.getByRole('alert')).toContainText('A comma can only separate thousands');

  await page.reload();
  await pressButton(page, 'Add unit');
  await expect(getField(page, 'Label')).toHaveValue('3A');
  await expect(getField(page, 'Monthly rent')).toHaveValue('1.200,50');
});

test('an edited unit shows its new rent in the list after going back', async ({ page, server }) => {
  const { landlord, property } = await vacantUnit(server);
  await openAs(page, server, landlord, `/properties/${property.id}`);
  await page.getByRole('link', { name: /2B/ }).click();
  await expect(getText(page, 'Market rent')).toBeVisible();
  await pressButton(page, 'More actions');
  await pressButton(page, 'Edit unit');
  await fillFields(page, { 'Monthly rent': '$1,234.5' });
  await pressButton(page, 'Save unit');
  await pressButton(page, 'Back');

  await expect(page.getByRole('link', { name: /2B/ })).toContainText('$1,234.50');
});

test('a property without an active lease can be deleted', async ({ page, server }) => {
  const { landlord, property } = await vacantUnit(server);
  await openAs(page, server, landlord, `/properties/${property.id}`);
  await deleteOpenProperty(page);

  await expect(getText(page, 'No properties yet')).toBeVisible();
});

test('deleting a property with an active lease is refused with the reason', async ({
  page,
  server,
}) => {
  const { landlord, property } = await rentedUnit(server);
  await openAs(page, server, landlord, `/properties/${property.id}`);
  await deleteOpenProperty(page);

  await expect(page.getByRole('alert')).toContainText('Unit 2B has an active lease');
});

async function deleteOpenProperty(page) {
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete property');
  await pressButton(page.getByRole('dialog', { name: 'Delete Alder Court?' }), 'Delete property');
}
