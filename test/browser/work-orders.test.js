import { DESKTOP_VIEWPORT } from '../../dev/chromium.js';
import { uploadPhoto } from '../support/media.js';
import { vacantUnit } from '../support/rentals.js';
import { LEAK_TITLE, createOrder, createRentalWithTicket } from '../support/work-orders.js';
import {
  downloadFile,
  fillFields,
  followLink,
  getPrintFrame,
  getText,
  openAs,
  pressButton,
  pressRow,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test('a landlord raises an order from a vacant unit', async ({ page, server }) => {
  const { landlord, unit } = await vacantUnit(server);
  await openAs(page, server, landlord, `/units/${unit.id}`);
  await followLink(page, 'New work order');
  await page.getByRole('radio', { name: 'Other' }).click();
  await fillFields(page, { 'What is happening?': 'Repaint the bedroom' });
  await pressButton(page, 'Create work order');
  await expect(page.getByRole('heading', { name: 'Work order #1' })).toBeVisible();

  await pressButton(page, 'Back');
  await expect(page.getByRole('link', { name: 'Repaint the bedroom Open' })).toBeVisible();
});

test('on the board, one tap moves an order to the next column, and Undo moves it back', async ({
  page,
  server,
}) => {
  const { landlord } = await createRentalWithTicket(server);
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await openAs(page, server, landlord, '/work-orders');

  await pressButton(page, 'Start #1');
  await expect(page.getByRole('region', { name: 'In progress' })).toContainText(LEAK_TITLE);
  await pressButton(page, 'Undo');
  await expect(page.getByRole('region', { name: 'In progress' })).not.toContainText(LEAK_TITLE);
  await expect(page.getByRole('region', { name: 'Open' })).toContainText(LEAK_TITLE);
});

test('the list and its CSV follow the search and the filters', async ({ page, server }) => {
  const { landlord, unit } = await createRentalWithTicket(server);
  await createOrder(landlord, unit, { description: 'Loose gutter', priority: 'low' });
  await createOrder(landlord, unit, { description: 'Blocked gutter' });
  await openAs(page, server, landlord, '/work-orders');
  await page.getByRole('searchbox').fill('gutter');
  await expect(page.getByRole('article')).toHaveCount(2);
  await pressButton(page, 'Filters');
  await pressButton(page, 'Priority: Any priority');
  await page.getByRole('radio', { name: 'Normal' }).click();
  await expect(page.getByRole('article')).toHaveText([/Blocked gutter/]);

  const { text: csv } = await downloadFile(page, 'Export CSV');

  expect(csv).toMatch(/^\ufeffNumber,.*\r\n3,Blocked gutter,.*\r\n$/);
});

test('the comment sheet says who will read a private note', async ({ page, server }) => {
  const { landlord, tenant, path } = await createRentalWithTicket(server);
  await openAs(page, server, landlord, path);
  await pressButton(page, 'Comment');
  await expect(getText(page, 'Sam Ferreira can read this.')).toBeVisible();
  await page.getByRole('radio', { name: 'Private note' }).click();
  await expect(getText(page, 'Only you can read this.')).toBeVisible();
  await fillFields(page, { Message: 'Third leak this year' });
  await pressButton(page, 'Save note');

  await expect(page.getByRole('listitem').first()).toContainText('Third leak this year');
  expect((await tenant.get(path)).timeline).toHaveLength(1);
});

test("saving over another user's edit of the same field needs a second save", async ({
  page,
  server,
}) => {
  const { landlord, tenant, path } = await createRentalWithTicket(server);
  await openAs(page, server, landlord, path);
  await pressButton(page, 'Entry permitted');
  await fillFields(page, { 'Entry note': 'Key is in the lockbox' });
  await tenant.patch(path, { entryNote: 'Dog at home' });

  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Someone else has just changed this');
  expect((await landlord.get(path)).entryNote).toBe('Dog at home');
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Key is in the lockbox' })).toBeVisible();
});

test('an order and its expense link to each other', async ({ page, server }) => {
  const { landlord, path } = await createRentalWithTicket(server);
  await landlord.post(`${path}/completion`, { amountCents: 18_450 });
  await openAs(page, server, landlord, path);
  await pressRow(page, '$184.50');
  await followLink(page, 'Open expense');
  await expect(page).toHaveURL(/\/accounting\//);

  await followLink(page.getByRole('main'), /work order/i);
  await expect(page).toHaveURL(path);
});

test('the job sheet has the address, entry note and shared photos, and nothing private', async ({
  page,
  server,
}) => {
  const { landlord, tenant, path } = await createRentalWithTicket(server);
  await tenant.patch(path, { entryNote: 'Door code <b>4411</b>' });
  await tenant.post(`${path}/comments`, { photoIds: [(await uploadPhoto(tenant, 'Sink')).id] });
  const privatePhoto = await uploadPhoto(landlord, 'Quote');
  await landlord.post(`${path}/comments`, {
    body: 'Get a second quote',
    photoIds: [privatePhoto.id],
    private: true,
  });
  await landlord.post(`${path}/costs`, {
    description: 'Service call',
    amountCents: 9500,
    receiptId: privatePhoto.id,
  });
  await openAs(page, server, landlord, path);
  await pressButton(page, 'Job sheet');

  const jobSheet = getPrintFrame(page).locator('body');
  await expect(jobSheet).toContainText('412 Alder Court, Columbus, OH 43206');
  await expect(jobSheet).toContainText('Door code <b>4411</b>');
  await expect(jobSheet.locator('img')).toHaveJSProperty('naturalWidth', 800);
  await expect(jobSheet).not.toContainText(/second quote|Service call|95\.00/);
});

test('a long list renders only the rows near the viewport', async ({ page, server }) => {
  const { landlord, unit } = await vacantUnit(server);
  for (let index = 0; index < 60; index += 1) await createOrder(landlord, unit);
  await openAs(page, server, landlord, '/work-orders');
  await page.getByRole('article').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await getText(page, '#60 ·').count()).toBe(1);
  }).toPass({ intervals: [100] });
  await expect(getText(page, '#20 ·')).toHaveCount(0);
});

test('a list renders more than its first rows in a browser that is never idle', async ({
  openPage,
  server,
}) => {
  const { landlord, unit } = await vacantUnit(server);
  for (let index = 0; index < 12; index += 1) await createOrder(landlord, unit);
  const page = await openPage();
  await page.addInitScript(() => {
    window.requestIdleCallback = () => 1;
  });

  await openAs(page, server, landlord, '/work-orders');

  await expect(page.getByRole('article')).toHaveCount(12);
});
