import { http } from '@/services/http';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createRental } from './support/accounts';
import { fillField, followLink, launchApp, launchSignedIn, pressButton } from './support/app';
import { setConnected } from './support/device';
import { purgeCacheDirectory } from './support/file-system';
import { imagePickerMock, resizeImageMock } from './support/pickers';
import { sharingMock, waitForSharedFile } from './support/sharing';

const DESCRIPTION = 'The kitchen faucet drips';

/** Signs in as a new tenant, and fills in the required fields of a ticket. Returns the rental. */
async function startTicket() {
  const rental = await createRental();
  await launchSignedIn(rental.tenant);
  await followLink(/Report a problem/);
  fireEvent.press(await screen.findByRole('radio', { name: 'Plumbing' }));
  await fillField('What is happening?', DESCRIPTION);
  return rental;
}

/** Sends the ticket, and asserts that the landlord has exactly it, with `photoCount` photos. */
async function sendAndExpectTicket(landlord, { photoCount }) {
  await pressButton('Send to landlord');
  await screen.findByText('Repair #1');
  const { items } = await landlord.api.get('/work-orders');
  expect(items.map(({ description, photoUrls }) => [description, photoUrls.length])).toEqual([
    [DESCRIPTION, photoCount],
  ]);
}

async function openAssignedOrder() {
  const { landlord, tenant, unit } = await createRental();
  const { id } = await tenant.api.post('/work-orders', {
    unitId: unit.id,
    category: 'plumbing',
    description: DESCRIPTION,
  });
  await landlord.api.patch(`/work-orders/${id}`, {
    vendorName: 'Ace Plumbing',
    vendorPhone: '614 555 0142',
  });
  await launchSignedIn(landlord, `/work-orders/${id}`);
}

test('a camera photo is resized and sent with the ticket', async () => {
  const { landlord } = await startTicket();
  await pressButton('Open camera');
  await screen.findByText('Photos · 1 of 10');

  await sendAndExpectTicket(landlord, { photoCount: 1 });
  expect(resizeImageMock).toHaveBeenCalledWith({ width: 2048 });
});

test('a denied camera permission points to Settings and leaves the form usable', async () => {
  imagePickerMock.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  const { landlord } = await startTicket();
  await pressButton('Open camera');
  await pressButton('Settings');

  expect(Linking.openSettings).toHaveBeenCalled();
  await sendAndExpectTicket(landlord, { photoCount: 0 });
});

test('a denied photo library permission points to Settings', async () => {
  imagePickerMock.launchImageLibraryAsync.mockRejectedValueOnce({
    code: 'ERR_USER_REJECTED_PERMISSIONS',
  });
  await startTicket();
  await pressButton('Choose photos');
  await pressButton('Settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

test("a photo shows its upload's progress", async () => {
  await startTicket();
  const interceptorId = http.interceptors.request.use(async (config) => {
    if (config.url !== '/media') return config;
    http.interceptors.request.eject(interceptorId);
    config.onUploadProgress({ progress: 0.4 });
    return new Promise(() => {});
  });
  await pressButton('Open camera');

  expect(await screen.findByText('40%')).toBeOnTheScreen();
});

test('a draft written offline keeps its text and photo across a restart', async () => {
  const { landlord } = await startTicket();
  setConnected(false);
  await pressButton('Choose photos');
  await screen.findByText('Photos · 1 of 10');
  screen.unmount();
  purgeCacheDirectory();

  setConnected(true);
  launchApp('/repairs/new');
  await screen.findByDisplayValue(DESCRIPTION);
  await sendAndExpectTicket(landlord, { photoCount: 1 });
});

test('a failed upload can be retried', async () => {
  const { landlord } = await startTicket();
  const interceptorId = http.interceptors.request.use((config) =>
    config.url === '/media' ? Promise.reject(new Error('Network Error')) : config,
  );
  await pressButton('Open camera');
  await screen.findByRole('button', { name: 'Retry file 1' });
  http.interceptors.request.eject(interceptorId);

  await pressButton('Retry file 1');
  await waitFor(() =>
    expect(screen.queryByLabelText(/(Retry|Uploading) file 1/)).not.toBeOnTheScreen(),
  );
  await sendAndExpectTicket(landlord, { photoCount: 1 });
});

test("the call button opens the dialer with the vendor's number", async () => {
  await openAssignedOrder();
  await pressButton('Call Ace Plumbing');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:6145550142');
});

test('the job sheet opens the share sheet as a PDF', async () => {
  await openAssignedOrder();
  await pressButton('Job sheet');

  expect(await waitForSharedFile()).toEqual({
    name: 'job-sheet-1_alder-court-2b.pdf',
    mimeType: 'application/pdf',
    text: expect.stringContaining('412 Alder Court, Columbus, OH 43206'),
  });
});

test('the job sheet button is usable again when the share sheet never reports back', async () => {
  sharingMock.shareAsync.mockReturnValueOnce(new Promise(() => {}));
  await openAssignedOrder();
  await pressButton('Job sheet');
  await waitForSharedFile();

  await waitFor(() => expect(screen.getByLabelText('Job sheet')).toBeEnabled());
});
