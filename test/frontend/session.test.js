import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { createLandlord, createVacantUnit } from './support/accounts';
import { launchAndSignIn, launchApp } from './support/app';
import { keychain } from './support/device';

test('signing in stores the device credential in the keychain only', async () => {
  await launchAndSignIn(await createLandlord());
  await screen.findByText('Add your first property');

  const credential = keychain.get('deviceCredential');
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(credential).toEqual(expect.any(String));
  expect(JSON.stringify(storedEntries)).not.toContain(credential);
});

test('a restart needs no new code', async () => {
  await launchAndSignIn(await createLandlord());
  await screen.findByText('Add your first property');
  screen.unmount();

  launchApp();
  expect(await screen.findByText('Add your first property')).toBeOnTheScreen();
});

test('a link continues to its screen after the sign-in', async () => {
  const { landlord, unit } = await createVacantUnit();
  await launchAndSignIn(landlord, `/units/${unit.id}`);

  expect(await screen.findByText('Market rent')).toBeOnTheScreen();
});
