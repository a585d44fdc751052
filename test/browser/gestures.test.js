import { uploadPhoto } from '../support/media.js';
import { vacantUnit } from '../support/rentals.js';
import { createOrder } from '../support/work-orders.js';
import { openAs, pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const RESTING_TRANSFORM = 'matrix(1, 0, 0, 1, 0, 0)';

const getSheetPanel = (page) => page.getByRole('dialog').locator('[style*="translateY"]');

/** Opens the unit form's sheet, and drags its heading down by `distance` without releasing it. */
async function dragSheetDown(page, server, distance) {
  const { landlord, property } = await vacantUnit(server);
  await openAs(page, server, landlord, `/properties/${property.id}`);
  await pressButton(page, 'Add unit');
  const heading = page.getByRole('dialog').getByRole('heading');
  await expect(getSheetPanel(page)).toHaveCSS('transform', RESTING_TRANSFORM);
  const { x, y } = await heading.boundingBox();
  await page.mouse.move(x + 5, y + 5);
  await page.mouse.down();
  await page.mouse.move(x + 5, y + 5 + distance, { steps: 3 });
}

test('a long drag closes a sheet', async ({ page, server }) => {
  await dragSheetDown(page, server, 150);
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a sheet follows a short drag, and returns when it is released', async ({ page, server }) => {
  await dragSheetDown(page, server, 30);
  await expect(getSheetPanel(page)).toHaveCSS('transform', 'matrix(1, 0, 0, 1, 0, 30)');
  await page.mouse.up();

  await expect(getSheetPanel(page)).toHaveCSS('transform', RESTING_TRANSFORM);
});

test('a double click zooms a photo', async ({ page, server }) => {
  const { landlord, unit } = await vacantUnit(server);
  const photo = await uploadPhoto(landlord, 'Sink');
  const order = await createOrder(landlord, unit, { photoIds: [photo.id] });
  await openAs(page, server, landlord, `/work-orders/${order.id}`);
  await page
    .getByRole('button')
    .filter({ has: page.locator('img') })
    .first()
    .click();
  const image = page.getByRole('dialog').getByRole('img');
  await image.dblclick();

  const expectedWidth = page.viewportSize().width * 2.5;
  await expect.poll(async () => (await image.boundingBox()).width).toBe(expectedWidth);
});
