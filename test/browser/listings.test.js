import { renderCaptionedImage } from '../../dev/acting/files.js';
import { createListedUnit, createPublishedListing } from '../support/listings.js';
import { vacantUnit } from '../support/rentals.js';
import {
  attachPhoto,
  fillFields,
  followLink,
  getText,
  openAs,
  pressButton,
} from './support/actions.js';
import { readPublicUrl, submitApplicationForm } from './support/applications.js';
import { expect, test } from './support/fixtures.js';

async function createListingWithPhotos(server) {
  const rental = await vacantUnit(server);
  const photos = [];
  for (const caption of ['Kitchen', 'Porch'])
    photos.push(await rental.landlord.upload(await renderCaptionedImage(caption)));
  const listing = await createPublishedListing(rental, { photoIds: photos.map(({ id }) => id) });
  return { ...rental, listing };
}

test('publishing lists a vacant unit, and the public form accepts an application', async ({
  page,
  server,
  openPage,
}) => {
  const { landlord, unit } = await vacantUnit(server);
  await openAs(page, server, landlord, `/units/${unit.id}`);
  await followLink(page, 'Advertise');
  await fillFields(page, { Title: 'Sunny one-bedroom', Description: 'Top floor.' });
  await pressButton(page, 'Publish');
  const publicUrl = await readPublicUrl(page);
  await pressButton(page, 'Back');
  await expect(getText(page, /^Listed$/)).toBeVisible();

  const applicantPage = await openPage();
  await applicantPage.goto(publicUrl);
  await submitApplicationForm(applicantPage);
  expect((await landlord.get('/applications')).items).toMatchObject([
    { fullName: 'Nadia Brooks', dob: '1991-04-23', monthlyIncomeCents: 460_000 },
  ]);
});

test('a draft is saved with its photo and stays private', async ({ page, server }) => {
  const { landlord, unit } = await vacantUnit(server);
  await openAs(page, server, landlord, `/listings/new?unitId=${unit.id}`);
  await fillFields(page, { Title: 'Sunny one-bedroom' });
  await attachPhoto(page);
  await expect(page.getByRole('button', { name: 'Remove file 1' })).toBeEnabled();
  await pressButton(page, 'Save draft');

  await expect(getText(page, 'Only you can see this listing')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open Photos, file 1' })).toBeVisible();
});

test('editing a published listing saves the new rent and the remaining photo', async ({
  page,
  server,
}) => {
  const { landlord, listing } = await createListingWithPhotos(server);
  await openAs(page, server, landlord, `/listings/${listing.id}`);
  await followLink(page, 'Edit listing');
  await fillFields(page, { 'Monthly rent': '1175' });
  await pressButton(page, 'Remove file 1');
  await pressButton(page, 'Save changes');

  await expect(getText(page, '$1,175.00')).toBeVisible();
  expect(await landlord.get(`/listings/${listing.id}`)).toMatchObject({
    status: 'published',
    photoUrls: [listing.photoUrls[1]],
  });
});

test('a visitor pages through the photos', async ({ page, server }) => {
  const { listing } = await createListingWithPhotos(server);
  await page.goto(listing.publicUrl);
  await expect(page.getByRole('img', { name: 'Photo 1 of 2' })).toBeVisible();
  await pressButton(page, 'Next photo');

  const secondPhoto = page.getByRole('img', { name: 'Photo 2 of 2' });
  await expect(secondPhoto).toBeInViewport({ ratio: 0.9 });
  await expect(secondPhoto).toHaveJSProperty('naturalWidth', 800);
});

test('after unpublishing, the link says that the listing is not available', async ({
  page,
  server,
}) => {
  const { landlord, listing } = await createListedUnit(server);
  await openAs(page, server, landlord, `/listings/${listing.id}`);
  await pressButton(page, 'Unpublish');
  await expect(getText(page, 'Only you can see this listing')).toBeVisible();

  await page.goto(listing.publicUrl);
  await expect(getText(page, 'This listing is not available')).toBeVisible();
});
