import { test as baseTest, expect } from '@playwright/test';
import { WEB_BUILD_DIRECTORY } from '../../../backend/web/build-directory.js';
import { startTestServer } from '../../support/test-server.js';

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
 * - `server`: the real server on its own database, serving the production web build.
 * - `serverOptions`: options for `startTestServer`, set with `test.use`.
 * - `openPage(contextOptions)`: opens a page in a separate browser context, for a second user.
 */
export const test = baseTest.extend({
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, provide) {
    const server = await startTestServer({
      ...serverOptions,
      settings: { webDirectory: WEB_BUILD_DIRECTORY },
    });
    await provide({ ...server, url: await server.listen() });
    await server.close();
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

  async openPage({ browser, browserErrors }, provide) {
    const contexts = [];
    await provide(async (contextOptions) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      collectBrowserErrors(context, browserErrors);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
