import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { createLandlord } from './support/accounts';
import { launchApp, launchSignedIn } from './support/app';
import { keychain } from './support/device';

test('signing in stores the device credential in the keychain only', async () => {
  await launchSignedIn(await createLandlord());
  await screen.findByText('Add your first property');

  const credential = keychain.get('deviceCredential');
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(credential).toEqual(expect.any(String));
  expect(JSON.stringify(storedEntries)).not.toContain(credential);
});

test('a restart needs no new code', async () => {
  await launchSignedIn(await createLandlord());
  await screen.findByText('Add your first property');
  screen.unmount();

  launchApp();
  expect(await screen.findByText('Add your first property')).toBeOnTheScreen();
});
