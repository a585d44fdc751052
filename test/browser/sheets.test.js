import { vacantUnit } from '../support/rentals.js';
import { createRentalWithTicket } from '../support/work-orders.js';
import { getField, openAs, pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const KEYBOARD_OPEN_VIEWPORT = { width: 360, height: 380 };

test("the options of a list's filter scroll inside their sheet", async ({ page, server }) => {
  const { landlord } = await vacantUnit(server);
  await openAs(page, server, landlord, '/accounting');
  await pressButton(page, 'Category: All categories');
  const options = page.getByRole('dialog').getByRole('radio');
  await options.first().hover();
  await page.mouse.wheel(0, 5000);

  await expect(options.last()).toBeInViewport();
});

test('a form sheet shows its focused field and its button above the keyboard', async ({
  page,
  server,
}) => {
  const { landlord } = await vacantUnit(server);
  await page.setViewportSize(KEYBOARD_OPEN_VIEWPORT);
  await openAs(page, server, landlord, '/accounting');
  await pressButton(page, 'Add expense');
  await getField(page, 'Note').focus();

  await expect(getField(page, 'Note')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Save expense' })).toBeInViewport({ ratio: 1 });
});

test('opening a sheet dismisses an earlier toast that has a button', async ({ page, server }) => {
  const { landlord, path } = await createRentalWithTicket(server);
  await openAs(page, server, landlord, path);
  await pressButton(page, 'Start work');
  const undoButton = page.getByRole('button', { name: 'Undo' });
  await expect(undoButton).toBeVisible();

  await pressButton(page, 'Mark completed');

  await expect(page.getByRole('dialog')).toBeVisible();
  // The toast would expire by itself within the default timeout.
  await expect(undoButton).toBeHidden({ timeout: 3000 });
});
