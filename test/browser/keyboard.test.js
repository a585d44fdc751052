import { rentedUnit, vacantUnit } from '../support/rentals.js';
import { createRentalWithTicket } from '../support/work-orders.js';
import { getField, getText, openAs, openTab, pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const MAX_TAB_STOPS = 80;

/** Runs in the browser. A text input shows its focus as a shadow on the box around it. */
function describeFocusedElement() {
  const element = document.activeElement;
  if (element === document.body) return null;
  const { outlineStyle, outlineWidth } = getComputedStyle(element);
  const { x, y, width, height } = element.getBoundingClientRect();
  return {
    name: element.ariaLabel ?? element.textContent,
    isHidden: element.closest('[aria-hidden="true"]') !== null,
    isCovered: !element.contains(document.elementFromPoint(x + width / 2, y + height / 2)),
    hasFocusRing: element.matches('input, textarea')
      ? getComputedStyle(element.parentElement).boxShadow !== 'none'
      : outlineStyle !== 'none' && parseFloat(outlineWidth) >= 2,
  };
}

/** Presses `key` until the focus leaves the page, and describes each element that it visits. */
async function listTabStops(page, key = 'Tab') {
  const tabStops = [];
  while (tabStops.length < MAX_TAB_STOPS) {
    await page.keyboard.press(key);
    const tabStop = await page.evaluate(describeFocusedElement);
    if (!tabStop) return tabStops;
    tabStops.push(tabStop);
  }
  throw new Error(`The focus did not leave the page after ${MAX_TAB_STOPS} presses of ${key}.`);
}

test('Tab visits each kind of form control with a visible focus ring', async ({ page, server }) => {
  const { landlord } = await vacantUnit(server);
  await openAs(page, server, landlord, '/work-orders/new');
  await expect(getField(page, 'Unit')).toBeVisible();
  const tabStops = await listTabStops(page);

  expect(tabStops.map(({ name }) => name)).toEqual(
    expect.arrayContaining(['Back', 'Unit', 'What is happening?', 'Urgent', 'Create work order']),
  );
  expect(tabStops.filter(({ hasFocusRing }) => !hasFocusRing)).toEqual([]);
});

test('the focus order skips a tab that was open earlier', async ({ page, server }) => {
  const { landlord } = await vacantUnit(server);
  await openAs(page, server, landlord, '/home');
  await openTab(page, 'Properties');
  await expect(getText(page, '1 vacant')).toBeVisible();
  const tabStops = await listTabStops(page, 'Shift+Tab');

  expect(tabStops.map(({ name }) => name)).toContain('Add property');
  expect(tabStops.filter(({ isHidden }) => isHidden)).toEqual([]);
});

test('Tab scrolls a control out from under the tab bar', async ({ page, server }) => {
  const { landlord } = await vacantUnit(server);
  await page.setViewportSize({ width: 390, height: 360 });
  await openAs(page, server, landlord, '/more');
  await expect(getText(page, 'Accounting')).toBeVisible();
  const tabStops = await listTabStops(page);

  expect(tabStops.map(({ name }) => name)).toContainEqual(expect.stringContaining('Accounting'));
  expect(tabStops.filter(({ isCovered }) => isCovered)).toEqual([]);
});

test('Enter follows a link', async ({ page, server }) => {
  const { landlord, property } = await vacantUnit(server);
  await openAs(page, server, landlord, '/properties');
  await page.getByRole('link', { name: 'Alder Court' }).press('Enter');

  await expect(page).toHaveURL(`/properties/${property.id}`);
});

test('Space toggles a switch and selects a radio button', async ({ page, server }) => {
  const { landlord } = await vacantUnit(server);
  await openAs(page, server, landlord, '/work-orders/new');

  for (const control of [page.getByRole('switch'), page.getByRole('radio', { name: 'Urgent' })]) {
    await expect(control).not.toBeChecked();
    await control.press('Space');
    await expect(control).toBeChecked();
  }
});

test('the arrow keys move the focus within a group of options, and wrap', async ({
  page,
  server,
}) => {
  const { landlord } = await vacantUnit(server);
  await openAs(page, server, landlord, '/reports');

  await page.getByRole('tab', { name: 'Rent roll' }).press('ArrowLeft');
  await expect(page.getByRole('tab', { name: 'Delinquency' })).toBeFocused();
  await page.keyboard.press('ArrowRight');
  await expect(page.getByRole('tab', { name: 'Rent roll' })).toBeFocused();
});

test('Space toggles a checkbox', async ({ page, server }) => {
  const { landlord, lease } = await rentedUnit(server);
  await server.travelTo('2027-03-10');
  await openAs(page, server, landlord, `/ledger/${lease.id}`);
  await pressButton(page, 'Record payment');
  const checkbox = page.getByRole('checkbox', { name: 'Late fee' });
  await expect(checkbox).toBeChecked();
  await checkbox.press('Space');

  await expect(checkbox).not.toBeChecked();
});

test('a sheet takes the focus and keeps it', async ({ page, server }) => {
  const { landlord } = await vacantUnit(server);
  await openAs(page, server, landlord, '/properties');
  await page.getByRole('button', { name: 'Add property' }).press('Space');
  const closeButton = page.getByRole('dialog').getByRole('button', { name: 'Close' });
  await expect(closeButton).toBeFocused();

  await page.keyboard.press('Shift+Tab');
  await expect(page.getByRole('button', { name: 'Save property' })).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(closeButton).toBeFocused();
});

test('Escape closes a sheet and returns the focus to its button', async ({ page, server }) => {
  const { landlord, path } = await createRentalWithTicket(server);
  await openAs(page, server, landlord, path);
  const commentButton = page.getByRole('button', { name: 'Comment', exact: true });
  await commentButton.press('Enter');
  await expect(getField(page, 'Message')).toBeFocused();
  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(commentButton).toBeFocused();
});

test("a sheet opened from a menu returns the focus to the menu's button", async ({
  page,
  server,
}) => {
  const { landlord, unit } = await vacantUnit(server);
  await openAs(page, server, landlord, `/units/${unit.id}`);
  const menuButton = page.getByRole('button', { name: 'More actions' });
  await menuButton.press('Enter');
  await page.getByRole('button', { name: 'Edit unit' }).press('Enter');
  await expect(page.getByRole('dialog', { name: 'Edit unit' })).toBeVisible();
  await page.keyboard.press('Escape');

  await expect(menuButton).toBeFocused();
});
