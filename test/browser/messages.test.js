import { DESKTOP_VIEWPORT } from '../../dev/chromium.js';
import { rentedUnit } from '../support/rentals.js';
import {
  attachPhoto,
  fillFields,
  followLink,
  getField,
  getText,
  holdRequests,
  openAs,
  openTab,
  pressButton,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const MESSAGE_LIST_PATTERN = '**/api/leases/*/messages';

test('an open thread shows a reply and the read mark without a reload', async ({
  page,
  openPage,
  server,
}) => {
  const { landlord, tenant, lease } = await rentedUnit(server);
  await openAs(page, server, tenant);
  await openTab(page, 'Messages');
  await fillFields(page, { Message: 'The gate <b>sticks</b>.' });
  await pressButton(page, 'Send');
  await expect(page.getByRole('log')).toContainText(/The gate <b>sticks<\/b>\..*Sent/);
  await expect(getField(page, 'Message')).toHaveValue('');

  const landlordPage = await openPage({ viewport: DESKTOP_VIEWPORT });
  await openAs(landlordPage, server, landlord, `/threads/${lease.id}`);
  await fillFields(landlordPage, { Message: 'I will oil it.' });
  await landlordPage.keyboard.press('Enter');
  await expect(getText(page, 'I will oil it.')).toBeVisible();
  await expect(getText(page, 'Read by Dana')).toBeVisible();
});

test('reading a thread clears the unread counts on Home and the tab bar', async ({
  page,
  server,
}) => {
  const { landlord, tenant, lease } = await rentedUnit(server);
  for (const body of ['Hello', 'Are you there?'])
    await tenant.post(`/leases/${lease.id}/messages`, { body });
  await openAs(page, server, landlord);
  await expect(page.getByRole('navigation')).toContainText('More2');
  await followLink(page, /Unread 2 in 1 thread/);
  await followLink(page, /Are you there\? 2 unread/);
  await expect(page.getByRole('log')).toContainText('Hello');
  await pressButton(page, 'Back');
  await openTab(page, 'Home');

  await expect(getText(page, 'No new messages')).toBeVisible();
  await expect(page.getByRole('navigation')).toHaveText(/More$/);
});

test('a photo is sent without text and opens full screen', async ({ page, server }) => {
  const { tenant } = await rentedUnit(server);
  await openAs(page, server, tenant, '/chat');
  await pressButton(page, 'Add a photo');
  await attachPhoto(page);
  await pressButton(page, 'Send');
  await pressButton(page, 'Photo from Sam');

  await expect(page.getByRole('img', { name: 'Photo from Sam' })).toBeVisible();
});

test('text typed while a message is being sent stays in the field', async ({ page, server }) => {
  const { tenant } = await rentedUnit(server);
  await openAs(page, server, tenant, '/chat');
  await page.route('**/messages', async (route) => {
    if (route.request().method() === 'POST') await fillFields(page, { Message: 'First. Second.' });
    await route.continue();
  });
  await fillFields(page, { Message: 'First.' });
  await pressButton(page, 'Send');

  await expect(page.getByRole('log')).toContainText('First.');
  await expect(getField(page, 'Message')).toHaveValue('Second.');
});

test('a draft sent from Home is gone from the Messages tab', async ({ page, server }) => {
  const { tenant } = await rentedUnit(server);
  await openAs(page, server, tenant, '/chat');
  await fillFields(page, { Message: 'The gate sticks.' });
  await openTab(page, 'Home');
  await followLink(page, /No messages yet/);
  await pressButton(page, 'Send');
  await expect(page.getByRole('log')).toContainText('The gate sticks.');
  await pressButton(page, 'Back');
  await openTab(page, 'Messages');

  await expect(getField(page, 'Message')).toHaveValue('');
});

/** Opens a thread of 55 messages, whose first page ends at "Line 6." */
async function openLongThread(page, server) {
  const { landlord, tenant, lease } = await rentedUnit(server);
  for (let number = 1; number <= 55; number += 1)
    await landlord.post(`/leases/${lease.id}/messages`, { body: `Line ${number}.` });
  await openAs(page, server, tenant, '/chat');
  await expect(getText(page, 'Line 55.')).toBeInViewport();
}

async function scrollUpUntilVisible(page, text) {
  await page.getByRole('log').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -5000);
    await expect(getText(page, text)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100], timeout: 30_000 });
}

test('scrolling up a long thread loads its earlier messages', async ({ page, server }) => {
  await openLongThread(page, server);

  await scrollUpUntilVisible(page, 'Line 1.');

  await expect(page.getByRole('button', { name: 'Show earlier' })).toBeHidden();
});

test('earlier messages requested during a refetch load after it', async ({ page, server }) => {
  await openLongThread(page, server);
  const heldRequests = await holdRequests(page, MESSAGE_LIST_PATTERN);
  await expect.poll(heldRequests.getCount).toBeGreaterThan(0);
  await scrollUpUntilVisible(page, 'Line 6.');

  heldRequests.release();

  await expect(getText(page, 'Line 5.')).toBeVisible();
});
