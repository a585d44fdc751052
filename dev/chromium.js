import { existsSync } from 'node:fs';
import path from 'node:path';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

// In order of preference. The headless shell has no browser UI, so it opens pages faster.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH || candidatePaths.find(existsSync);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
  return executablePath;
}

/** Returns Playwright's launch options for the installed Chromium. */
export const getLaunchOptions = () => ({
  executablePath: findChromium(),
  // The headless shell hints fonts by default, which makes text wider than in a real browser.
  args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
});
