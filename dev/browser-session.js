import { DEVICE_COOKIE } from '../backend/features/accounts/routes.js';

/** Gives a Playwright `page` the cookie and stored account that signing in at `origin` would. */
export async function installSession(page, origin, { user, deviceCredential }) {
  const cookie = {
    ...DEVICE_COOKIE,
    value: deviceCredential,
    domain: new URL(origin).hostname,
    httpOnly: true,
  };
  await page.context().addCookies([cookie]);
  await page.goto(`${origin}/api/health`);
  await page.evaluate((account) => localStorage.setItem('account', JSON.stringify(account)), {
    user,
    isSignedIn: true,
  });
}
