// `npm run screenshots` renders the README's images from the web build and the sample accounts.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { migrate } from '../backend/db/migrate.js';
import { WEB_BUILD_DIRECTORY } from '../backend/web/build-directory.js';
import { installSession } from './browser-session.js';
import { DESKTOP_VIEWPORT, PHONE_VIEWPORT, getLaunchOptions } from './chromium.js';
import { signInAs } from './controls.js';
import { createIfMissing, dropDatabase, siblingUrl } from './databases.js';
import { loadSampleOnce } from './sample/load.js';
import { startDevServer } from './site.js';

const DATABASE_NAME = 'gablebook_screenshots';
const OUTPUT_DIRECTORY = path.resolve('docs/images');
const GAP_PIXELS = 24;
// Badges and counts load without a spinner.
const SETTLE_DELAY_MS = 1500;
const LANDLORD_EMAIL = 'dana@example.com';
const TENANT_EMAIL = 'sam@example.com';

const IMAGES = {
  'phone.png': {
    viewport: PHONE_VIEWPORT,
    screens: [
      { email: LANDLORD_EMAIL, href: '/home' },
      { email: LANDLORD_EMAIL, href: '/work-orders' },
      { email: LANDLORD_EMAIL, href: '/reports?report=income-expense' },
      { email: TENANT_EMAIL, href: '/portal' },
    ],
  },
  'desktop.png': {
    viewport: DESKTOP_VIEWPORT,
    screens: [{ email: LANDLORD_EMAIL, href: '/reports?report=rent-roll' }],
  },
};

async function captureScreen({ browser, site, origin }, viewport, { email, href }) {
  const page = await browser.newPage({ viewport, deviceScaleFactor: 1.5 });
  await installSession(page, origin, await signInAs(site, email));
  await page.goto(origin + href);
  await page.getByRole('heading', { level: 1 }).waitFor();
  await page.getByRole('progressbar').waitFor({ state: 'detached' });
  await page.waitForTimeout(SETTLE_DELAY_MS);
  return page.screenshot();
}

async function captureImages(environment) {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [fileName, { viewport, screens }] of Object.entries(IMAGES)) {
    const screenshots = [];
    for (const screen of screens)
      screenshots.push(await captureScreen(environment, viewport, screen));
    const join = { across: screenshots.length, shim: GAP_PIXELS, background: '#374151' };
    const image = screenshots.length > 1 ? sharp(screenshots, { join }) : sharp(screenshots[0]);
    await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, fileName));
  }
}

const databaseUrl = siblingUrl(DATABASE_NAME);
await createIfMissing(databaseUrl);
await migrate(databaseUrl);
const site = await startDevServer({ databaseUrl, settings: { webDirectory: WEB_BUILD_DIRECTORY } });
const browser = await chromium.launch(getLaunchOptions());
try {
  await loadSampleOnce(site, { wanted: true });
  await captureImages({ browser, site, origin: await site.listen() });
} finally {
  await browser.close();
  await site.close();
  await dropDatabase(DATABASE_NAME);
}
