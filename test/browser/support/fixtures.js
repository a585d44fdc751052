import { test as baseTest, expect } from '@playwright/test';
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
 * - `openPage(contextOptions)`: opens a page in a separate browser context, for a second user.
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

  // Browser contexts depend on this through `baseURL`, so they are closed before the reset.
  async server({ workerServer, serverTime }, provide) {
    await workerServer.beginTest({ now: serverTime });
    await provide(workerServer);
    await workerServer.waitUntilIdle();
    await workerServer.endTest();
  },

  baseURL: ({ server }, provide) => provide(server.url),

  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring pattern.
  async browserErrors({}, provide) {
    const browserErrors = [];
    await provide(browserErrors);
    expect(browserErrors).toEqual([]);
  },

  async context({ context, browserErrors }, provide) {
    collectBrowserErrors(context, browserErrors);
    await provide(context);
  },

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
