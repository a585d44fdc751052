import {
  SPECIAL_LINES,
  SPECIAL_NAME,
  createRentalWithSpecialText,
} from '../support/special-text.js';
import { getPrintFrame, openAs, pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

/** `innerText` has a line break only where one is rendered, and `toContainText` would ignore it. */
async function expectRenderedText(scope, texts) {
  for (const text of texts)
    await expect.poll(() => scope.locator('body').innerText()).toContain(text);
}

test('a work order and its job sheet show markup, emoji and line breaks as typed', async ({
  page,
  server,
}) => {
  const { landlord, order } = await createRentalWithSpecialText(server);
  await openAs(page, server, landlord, `/work-orders/${order.id}`);
  await expectRenderedText(page, [SPECIAL_NAME, SPECIAL_LINES]);
  await pressButton(page, 'Job sheet');
  await expectRenderedText(getPrintFrame(page), [SPECIAL_NAME, SPECIAL_LINES]);
});

test('a document and its signed copy show markup, emoji and line breaks as typed', async ({
  page,
  server,
}) => {
  const { tenant, lease } = await createRentalWithSpecialText(server);
  await openAs(page, server, tenant, `/documents/${lease.documentId}`);
  await expectRenderedText(page, [SPECIAL_NAME, SPECIAL_LINES]);
  await pressButton(page, 'Save a copy');
  await pressButton(page, 'Save signed copy');
  await expectRenderedText(getPrintFrame(page), [SPECIAL_NAME, SPECIAL_LINES]);
});

test('a thread shows markup, emoji and line breaks as typed', async ({ page, server }) => {
  const { landlord, lease } = await createRentalWithSpecialText(server);
  await openAs(page, server, landlord, `/threads/${lease.id}`);
  await expectRenderedText(page, [SPECIAL_NAME, SPECIAL_LINES]);
});
