// Opens every route by deep link, and audits it in the phone and desktop layouts.
import { readdirSync } from 'node:fs';
import { test as baseTest, expect } from '@playwright/test';
import { installSession } from '../../dev/browser-session.js';
import { DESKTOP_VIEWPORT } from '../../dev/chromium.js';
import { collectBrowserErrors } from './support/fixtures.js';
import { createOversizedData } from './support/oversized-data.js';
import { auditPage } from './support/page-audit.js';
import { ROUTE_CASES } from './support/route-cases.js';
import { startWebServer } from './support/web-server.js';

const APP_DIRECTORY = new URL('../../frontend/app', import.meta.url);
const SMALL_PHONE_VIEWPORT = { width: 360, height: 740 };

// The tests only read, so they share one server, and one browser context per role for its cache.
const test = baseTest.extend({
  shared: [
    async ({ browser }, provide) => {
      const server = await startWebServer();
      const baseURL = server.url;
      const data = await createOversizedData(server);
      const browserErrors = [];
      const pagesByRole = {};
      for (const role of ['landlord', 'tenant', 'visitor']) {
        const page = await browser.newPage({ baseURL });
        collectBrowserErrors(page.context(), browserErrors);
        if (role !== 'visitor') await installSession(page, baseURL, data[role]);
        pagesByRole[role] = page;
      }
      await provide({ data, pagesByRole, browserErrors });
      await Promise.all(Object.values(pagesByRole).map((page) => page.close()));
      await server.close();
    },
    { scope: 'worker' },
  ],
});

/** Returns the URL pattern of each route file, such as `/leases/[id]`. */
const listAppRoutes = () =>
  readdirSync(APP_DIRECTORY, { recursive: true })
    .filter((file) => file.endsWith('.js') && !/_layout|\+native-intent/.test(file))
    .map((file) => `/${file.replace(/\(\w+\)\/|(\/?index)?\.js$/g, '')}`);

/** Retries, because a screen may still be loading its data or measuring its layout. */
async function expectCleanAudit(page, layoutName) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expect.poll(() => auditPage(page), `${layoutName} layout`).toEqual([]);
}

test('every route file has a test case', () => {
  expect(new Set(ROUTE_CASES.map(({ route }) => route))).toEqual(new Set(listAppRoutes()));
});

for (const { role, name, title, getPath } of ROUTE_CASES) {
  test(`${name} passes the audit for a ${role}`, async ({ shared }) => {
    const page = shared.pagesByRole[role];
    await page.setViewportSize(SMALL_PHONE_VIEWPORT);
    await page.goto(getPath(shared.data));

    await expect(page).toHaveTitle(`${title} · Gablebook`);
    await expect(page.getByText("This couldn't be loaded")).toBeHidden();
    await expectCleanAudit(page, 'phone');
    await page.setViewportSize(DESKTOP_VIEWPORT);
    await expectCleanAudit(page, 'desktop');
    expect(shared.browserErrors.splice(0)).toEqual([]);
  });
}
