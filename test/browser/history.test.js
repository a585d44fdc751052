import { DESKTOP_VIEWPORT } from '../../dev/chromium.js';
import { vacantUnit } from '../support/rentals.js';
import { followLink, openAs, openTab, pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const expectTitle = (page, title) => expect(page).toHaveTitle(`${title} · Gablebook`);

async function expectBackToVisit(page, titles) {
  for (const title of titles) {
    await page.goBack();
    await expectTitle(page, title);
  }
}

test("the browser's Back retraces screens and tabs", async ({ page, server }) => {
  const { landlord } = await vacantUnit(server);
  await openAs(page, server, landlord, '/home');
  for (const tab of ['Properties', 'More', 'Properties']) await openTab(page, tab);
  await followLink(page, 'Alder Court');
  await followLink(page, '2B');
  await expectTitle(page, 'Alder Court · 2B');

  await expectBackToVisit(page, ['Alder Court', 'Properties', 'More', 'Properties', 'Home']);
});

test("the browser's Back returns to a screen that was left by the sidebar", async ({
  page,
  server,
}) => {
  const { landlord } = await vacantUnit(server);
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await openAs(page, server, landlord, '/properties');
  await followLink(page, 'Alder Court');
  await expectTitle(page, 'Alder Court');
  await openTab(page, 'Leases');
  await expectTitle(page, 'Leases');

  await expectBackToVisit(page, ['Alder Court', 'Properties']);
});

test("the browser's Back closes an open sheet", async ({ page, server }) => {
  const { landlord } = await vacantUnit(server);
  await openAs(page, server, landlord, '/home');
  await openTab(page, 'Properties');
  await pressButton(page, 'Add property');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();

  await expect(page.getByRole('dialog')).toBeHidden();
});

test("after a deep link, the app's Back opens the parent screen", async ({ page, server }) => {
  const { landlord, unit } = await vacantUnit(server);
  await openAs(page, server, landlord, `/units/${unit.id}`);
  await expectTitle(page, 'Alder Court · 2B');
  await pressButton(page, 'Back');

  await expectTitle(page, 'Alder Court');
});

/** Opens the property list and one property in turn, which adds two stack screens each round. */
async function buildLongHistory(page, server, roundCount) {
  const { landlord } = await vacantUnit(server);
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await openAs(page, server, landlord, '/reports?report=delinquency');
  for (let round = 0; round < roundCount; round += 1) {
    await openTab(page, 'Properties');
    await followLink(page, 'Alder Court');
    await expectTitle(page, 'Alder Court');
  }
}

test('a long history keeps only its latest screens mounted', async ({ page, server }) => {
  await buildLongHistory(page, server, 6);

  await expect(page.getByRole('main', { includeHidden: true })).toHaveCount(5);
});

test("the browser's Back remounts the older screens of a long history", async ({
  page,
  server,
}) => {
  await buildLongHistory(page, server, 4);

  const earlierRounds = Array(3).fill(['Alder Court', 'Properties']).flat();
  await expectBackToVisit(page, ['Properties', ...earlierRounds, 'Delinquency']);
});
