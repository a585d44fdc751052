import { screen, within } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Modal, Platform } from 'react-native';
import {
  addPaymentMethod,
  createLandlord,
  createRental,
  createVacantUnit,
} from './support/accounts';
import { fillField, launchApp, launchSignedIn, pressButton, waitUntilLoaded } from './support/app';
import { openDeepLink, pressBackButton } from './support/device';

test('a link opens its screen in front of an open sheet', async () => {
  const { landlord, unit } = await createVacantUnit();
  await launchSignedIn(landlord, '/properties');
  await pressButton('Add property');
  await screen.findByText('Save property');
  openDeepLink(`gablebook://units/${unit.id}`);

  expect(await screen.findByText('Market rent')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
});

test("the gateway's return leaves the autopay sheet open, with the new card", async () => {
  const { tenant } = await createRental();
  openAuthSessionAsync.mockImplementationOnce(async (pageUrl, returnUrl) => {
    await addPaymentMethod(tenant, 'card');
    if (Platform.OS === 'android') openDeepLink(returnUrl);
  });
  await launchSignedIn(tenant, '/portal?sheet=autopay');
  await screen.findByText('Turn on autopay');
  const sheet = screen.UNSAFE_getByType(Modal).instance;
  await pressButton('Add card');

  expect(await screen.findByRole('radio', { name: /Card/ })).toBeChecked();
  expect(screen.UNSAFE_getByType(Modal).instance === sheet).toBe(true);
});

test('a toast renders inside the open sheet, which would cover it', async () => {
  const { tenant } = await createRental();
  await launchSignedIn(tenant, '/portal?sheet=autopay');
  await screen.findByText('Turn on autopay');
  openAuthSessionAsync.mockRejectedValueOnce(new Error('No browser is installed'));
  await pressButton('Add card');

  const sheet = within(screen.UNSAFE_getByType(Modal));
  expect(await sheet.findByText('No browser is installed')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('the back button goes from a linked screen to its parent', async () => {
    const { landlord, unit } = await createVacantUnit();
    await launchSignedIn(landlord, `/units/${unit.id}`);
    await screen.findByText('Market rent');
    await waitUntilLoaded();
    pressBackButton();

    expect(await screen.findByLabelText('Add unit')).toBeOnTheScreen();
  });

  test('the back button goes from the sign-in code to the e-mail address', async () => {
    const { email } = await createLandlord();
    launchApp();
    await fillField('E-mail', email);
    await pressButton('Send me a code');
    await screen.findByLabelText('Sign-in code');
    pressBackButton();

    expect(await screen.findByDisplayValue(email)).toBeOnTheScreen();
  });
}
