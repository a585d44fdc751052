import { http } from '@/services/http';
import { screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { Platform } from 'react-native';
import { createRental } from './support/accounts';
import { launchAndSignIn, launchApp, launchSignedIn } from './support/app';
import { notificationState, tapNotification } from './support/notifications';

const addCharge = ({ landlord, lease }) =>
  landlord.api.post('/charges', {
    leaseId: lease.id,
    kind: 'other',
    amountCents: 2500,
    note: 'Lost key',
  });

async function findPush({ email }) {
  const { data } = await axios.get(`${process.env.EXPO_PUBLIC_API_URL}/dev/outbox`, {
    params: { to: email },
  });
  return data.items.find(({ channel }) => channel === 'push');
}

async function launchAsTenant(path) {
  const rental = await createRental();
  await launchSignedIn(rental.tenant, path);
  return rental;
}

const getLatestNotice = async ({ tenant }) => (await tenant.api.get('/notices')).items[0];

afterEach(() => http.interceptors.response.clear());

test("a signed-in phone registers the device's own token", async () => {
  notificationState.isGranted = true;
  const rental = await launchAsTenant();

  await waitFor(async () => {
    await addCharge(rental);
    expect(await findPush(rental.tenant)).toMatchObject({
      token: notificationState.token,
      platform: Platform.OS,
    });
  });
});

test('tapping a push opens its link and marks its notice read', async () => {
  const rental = await launchAsTenant();
  await screen.findByText('Hi, Sam');
  await addCharge(rental);
  const { id, link } = await getLatestNotice(rental);
  tapNotification({ noticeId: id, link });

  expect(await screen.findByRole('heading', { name: 'Ledger' })).toBeOnTheScreen();
  await waitFor(async () => expect((await getLatestNotice(rental)).readAt).not.toBeNull());
});

test('a push that launches the app opens its link', async () => {
  const { lease } = await launchAsTenant();
  await screen.findByText('Hi, Sam');
  screen.unmount();

  tapNotification({ link: `/ledger/${lease.id}` });
  launchApp();
  expect(await screen.findByRole('heading', { name: 'History' })).toBeOnTheScreen();
});

test('a denied permission is not requested again after a restart', async () => {
  await launchAsTenant();
  await screen.findByText('Autopay');
  screen.unmount();

  launchApp();
  await screen.findByText('Autopay');
  expect(notificationState.promptCount).toBe(1);
});

test('a denied permission points to the system settings', async () => {
  await launchAsTenant('/notification-settings');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('no permission is requested when the server has no push', async () => {
  // All test files share one server, so its response is edited instead of its providers.
  http.interceptors.response.use((response) => {
    if (response.data.user) response.data.user.services.push = false;
    return response;
  });
  await launchAndSignIn((await createRental()).tenant);

  await screen.findByText('Autopay');
  expect(notificationState.promptCount).toBe(0);
});
