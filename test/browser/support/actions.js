import { readFile } from 'node:fs/promises';
import { renderCaptionedImage, pdfWith } from '../../../dev/acting/files.js';
import { installSession } from '../../../dev/browser-session.js';
import { expect } from './fixtures.js';

/** Opens `path` signed in as `account`, an API client such as `rental.landlord`. */
export async function openAs(page, server, account, path = '/') {
  await installSession(page, server.url, account);
  await page.goto(path);
}

// Screens lower in the navigation stack, and inactive tabs, stay in the DOM with `aria-hidden`.
// Role locators skip them already; text and label locators need this filter.
const onActiveScreen = (page, locator) =>
  locator.and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });

export const getText = (page, text) => onActiveScreen(page, page.getByText(text));

export const getField = (page, label) =>
  onActiveScreen(page, page.getByLabel(label, { exact: true }));

export const pressButton = (scope, name) =>
  scope.getByRole('button', { name, exact: true }).click();

/** Presses the button whose name contains `text`, such as a row with a title and a detail. */
export const pressRow = (scope, text) => scope.getByRole('button', { name: text }).click();

export const followLink = (scope, name) => scope.getByRole('link', { name }).click();

export const openTab = (page, name) => followLink(page.getByRole('navigation'), name);

/** Presses `buttonName` in the open sheet, and waits for the sheet to close. */
export async function submitSheet(page, buttonName) {
  await pressButton(page.getByRole('dialog'), buttonName);
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Opens the filter chip titled `title`, and selects `optionName`. */
export async function selectFilter(page, title, optionName) {
  await pressRow(page, `${title}:`);
  await page.getByRole('radio', { name: optionName }).click();
}

/** Fills text fields from `valuesByLabel`, in order. */
export async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel))
    await getField(page, label).fill(value);
}

/** Presses `buttonName` and selects `files` in the file dialog, each `{name, mimeType, buffer}`. */
export async function attachFiles(page, buttonName, files) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooserPromise).setFiles(files);
}

/** Attaches one generated JPEG through the "Choose photos" button. */
export async function attachPhoto(page) {
  const buffer = await renderCaptionedImage('Photo');
  await attachFiles(page, 'Choose photos', { name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** Attaches a generated PDF that contains `text`, and waits for its thumbnail. */
export async function attachPdf(page, text) {
  await attachFiles(page, 'Choose a PDF', {
    name: 'file.pdf',
    mimeType: 'application/pdf',
    buffer: pdfWith([text]),
  });
  await expect(page.getByRole('button', { name: 'Remove file 1' })).toBeEnabled();
}

/** Presses the button whose name contains `buttonText`, and returns the download that it starts. */
export async function downloadFile(page, buttonText) {
  const downloadPromise = page.waitForEvent('download');
  await pressRow(page, buttonText);
  const download = await downloadPromise;
  const bytes = await readFile(await download.path());
  return { name: download.suggestedFilename(), bytes, text: bytes.toString() };
}

export const getPrintFrame = (page) => page.frameLocator('#print-frame');

/** Completes the sign-in form on the current page with the e-mailed code. */
export async function signInWithCode(page, server, email) {
  await fillFields(page, { 'E-mail': email });
  await pressButton(page, 'Send me a code');
  await expect(getField(page, 'Sign-in code')).toBeVisible();
  const [latestMail] = await server.mailTo(email.trim().toLowerCase());
  await fillFields(page, { 'Sign-in code': /\d{6}/.exec(latestMail.text)[0] });
}

/** Signs out from the open settings screen. */
export async function signOut(page) {
  await pressButton(page, 'Sign out');
  await submitSheet(page, 'Sign out');
}

/** Signs the open document with `typedName` and a drawn stroke. */
export async function signOpenDocument(page, typedName) {
  await pressButton(page, 'Sign');
  await fillFields(page, { 'Type your full name': typedName });
  const signaturePad = page.getByRole('img', { name: 'Draw your signature' });
  await signaturePad.hover({ position: { x: 30, y: 100 } });
  const { x, y } = await signaturePad.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 90, y + 30, { steps: 4 });
  await page.mouse.move(x + 220, y + 110, { steps: 4 });
  await page.mouse.up();
  await page.getByRole('switch', { name: /I agree to sign/ }).click();
  await pressButton(page, 'Sign document');
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Lets the next request to `urlPattern` reach the server, and drops its response. */
export const dropNextResponse = (page, urlPattern) =>
  page.route(urlPattern, (route) => route.fetch().then(() => route.abort()), { times: 1 });

/** Blocks the requests to `urlPattern` until `release` is called. `getCount` returns how many arrived. */
export async function holdRequests(page, urlPattern) {
  let requestCount = 0;
  let release;
  const releasePromise = new Promise((resolve) => {
    release = resolve;
  });
  await page.route(urlPattern, async (route) => {
    requestCount += 1;
    await releasePromise;
    await route.continue();
  });
  return { release, getCount: () => requestCount };
}
