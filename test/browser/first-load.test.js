import { getField } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test('the first screen shows before any font has loaded', async ({ page }) => {
  await page.route('**/*.ttf', () => {});
  await page.goto('/', { waitUntil: 'domcontentloaded' });

  await expect(getField(page, 'E-mail')).toBeVisible();
});
