import { test as baseTest, expect } from '@playwright/test';
import { resetPage } from './page-reset.js';
import { startWebServer } from './web-server.js';

// Chromium logs every 4xx response and every offline request, which tests cause on purpose.
const IGNORED_CONSOLE_PATTERN = /^Failed to load resource/;

export function collectBrowserErrors(context, browserErrors) {
  context.on('weberror', (webError) => browserErrors.push(webError.error().stack));
  context.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !IGNORED_CONSOLE_PATTERN.test(message.text()))
      browserErrors.push(message.text());
  });
}

/**
 * Playwright's `test` with these fixtures. A test fails on any console error or warning.
 *
 * - `server`: the real server with an empty database, serving the production web build.
 * - `serverTime`: the date or instant at which the server's clock starts, set with `test.use`.
 * - `openPage(contextOptions)`: opens a page in a new browser context, for a second user or for
 *   state that cannot be reset, such as `page.clock`.
 */
export const test = baseTest.extend({
  serverTime: [undefined, { option: true }],

  workerServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring pattern.
    async ({}, provide) => {
      const server = await startWebServer();
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  // Pages depend on this through `baseURL`, so the app is unloaded before the reset.
  async server({ workerServer, serverTime }, provide) {
    await workerServer.beginTest({ now: serverTime });
    await provide(workerServer);
    await workerServer.waitUntilIdle();
    await workerServer.endTest();
  },

  baseURL: ({ server }, provide) => provide(server.url),

  // A reused page has the app's bundle compiled, which is otherwise much of a test's time.
  workerBrowser: [
    async ({ browser, workerServer }, provide) => {
      const context = await browser.newContext({ baseURL: workerServer.url });
      const errors = [];
      collectBrowserErrors(context, errors);
      await provide({ page: await context.newPage(), errors });
      await context.close();
    },
    { scope: 'worker' },
  ],

  browserErrors: [
    async ({ workerBrowser }, provide) => {
      await provide(workerBrowser.errors);
      expect(workerBrowser.errors.splice(0)).toEqual([]);
    },
    { auto: true },
  ],

  async page({ workerBrowser, baseURL, viewport }, provide) {
    const { page } = workerBrowser;
    await page.setViewportSize(viewport);
    await provide(page);
    await resetPage(page, baseURL);
  },

  context: ({ page }, provide) => provide(page.context()),

  async openPage({ browser, baseURL, browserErrors }, provide) {
    const contexts = [];
    await provide(async (contextOptions) => {
      const context = await browser.newContext({ baseURL, ...contextOptions });
      contexts.push(context);
      collectBrowserErrors(context, browserErrors);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
