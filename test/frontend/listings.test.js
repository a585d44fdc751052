import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Linking } from 'react-native';
import {
  createEmail,
  createVacantUnit,
  publishListing,
  submitApplication,
} from './support/accounts';
import { fillField, followLink, launchApp, launchSignedIn, pressButton } from './support/app';

async function createListedUnit() {
  const { landlord, unit } = await createVacantUnit();
  return { landlord, listing: await publishListing({ landlord, unit }) };
}

const readDeviceStorage = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

test('Copy link puts the public link on the clipboard', async () => {
  const { landlord, listing } = await createListedUnit();
  await launchSignedIn(landlord, `/listings/${listing.id}`);
  await pressButton('Copy link');

  expect(await screen.findByText('Link copied')).toBeOnTheScreen();
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith(listing.publicUrl);
});

test('Open passes the public link to the system browser', async () => {
  // expo-linking delegates to React Native's module, which is the native boundary.
  const openUrlSpy = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { landlord, listing } = await createListedUnit();
  await launchSignedIn(landlord, `/listings/${listing.id}`);
  await pressButton('Open');

  await waitFor(() => expect(openUrlSpy).toHaveBeenCalledWith(listing.publicUrl));
});

test('a signed-out visitor applies from the listing page', async () => {
  const { listing } = await createListedUnit();
  launchApp(`/listing/${listing.publicSlug}`);
  await fillField('Full name', 'Nadia Brooks');
  await fillField('E-mail', createEmail());
  await fillField('Date of birth', '04231991');
  await fillField('Monthly income', '4600');
  await fillField('Prior address', '9 Elm Street');
  await pressButton('Submit application');

  expect(await screen.findByText('Application sent')).toBeOnTheScreen();
});

test('the offline cache holds the applicant list, but no birth date or screening result', async () => {
  const { landlord, listing } = await createListedUnit();
  await submitApplication(listing);
  await launchSignedIn(landlord, '/applications');
  await followLink(/Nadia Brooks/);
  await pressButton('Request screening');
  await screen.findByText('712');
  await pressButton('Back');

  // The refetched list is the last response, so all earlier cache writes have been flushed with it.
  await waitFor(async () => expect(await readDeviceStorage()).toMatch(/Nadia Brooks.*complete/));
  expect(await readDeviceStorage()).not.toMatch(/1991-04-23|creditScore/);
});
