import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createRental, createVacantUnit } from './support/accounts';
import { fillField, followLink, launchApp, launchSignedIn, pressButton } from './support/app';
import { keychain, setConnected } from './support/device';
import { deviceFiles } from './support/file-system';
import { waitForSharedFile } from './support/sharing';

const readStorage = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

/** Waits until the response of the API route `path` is in the device's storage. */
const waitForCacheWrite = (path) =>
  waitFor(async () =>
    expect((await AsyncStorage.getAllKeys()).some((key) => key.endsWith(path))).toBe(true),
  );

function restartOffline(path) {
  screen.unmount();
  setConnected(false);
  launchApp(path);
}

async function signOut() {
  await followLink('Settings');
  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Cancel' });
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await screen.findByLabelText('E-mail');
}

test('a list is readable after a cold start with no connection', async () => {
  const { landlord } = await createVacantUnit();
  await launchSignedIn(landlord, '/properties');
  await waitForCacheWrite('/properties');
  restartOffline();
  await followLink('Properties');

  expect(await screen.findByText('Alder Court')).toBeOnTheScreen();
  expect(screen.getByText(/You're offline\. Last updated/)).toBeOnTheScreen();
});

test('a thread and its draft are readable after a cold start with no connection', async () => {
  const { landlord, tenant, lease } = await createRental();
  await landlord.api.post(`/leases/${lease.id}/messages`, { body: 'The gate code is 4417.' });
  await launchSignedIn(tenant, '/chat');
  await fillField('Message', 'It does not open');
  await waitForCacheWrite('/messages');
  restartOffline('/chat');

  expect(await screen.findByText('The gate code is 4417.')).toBeOnTheScreen();
  expect(await screen.findByDisplayValue('It does not open')).toBeOnTheScreen();
});

test("after a start in airplane mode, Pay shows You're offline and creates no payment", async () => {
  const { tenant, lease } = await createRental();
  await launchSignedIn(tenant);
  await waitForCacheWrite('/home');
  restartOffline();
  await followLink('Pay rent');
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();

  setConnected(true);
  await screen.findByRole('button', { name: 'Pay $1,000.00' });
  expect((await tenant.api.get(`/leases/${lease.id}/ledger`)).payments).toEqual([]);
});

test('signing out offline wipes the device at once, and drops the credential on reconnection', async () => {
  const { tenant } = await createRental();
  await launchSignedIn(tenant);
  await waitForCacheWrite('/home');
  setConnected(false);
  await signOut();
  await waitFor(async () => expect(await readStorage()).not.toMatch(/Alder Court|Sam Ferreira/));

  setConnected(true);
  await waitFor(() => expect(keychain.size).toBe(0));
});

test("signing out deletes exported files and drafts' photos", async () => {
  const { tenant } = await createRental();
  await launchSignedIn(tenant);
  await followLink(/Lease for Alder Court/);
  await pressButton('Save a copy');
  await pressButton('Save attached PDF');
  await waitForSharedFile();
  await pressButton('Close');
  await pressButton('Back');
  await followLink(/No messages yet/);
  await pressButton('Add a photo');
  await pressButton('Open camera');
  await screen.findByLabelText('Remove file 1');
  expect(deviceFiles.size).toBe(2);

  await pressButton('Back');
  await signOut();
  await waitFor(() => expect([...deviceFiles.keys()]).toEqual([]));
});
