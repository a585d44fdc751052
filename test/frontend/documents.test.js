import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { Path } from 'react-native-svg';
import { WebView } from 'react-native-webview';
import { createRental } from './support/accounts';
import { fillField, launchSignedIn, pressButton } from './support/app';
import { fireGesture } from './support/gestures';
import { waitForSharedFile } from './support/sharing';

test("a paper lease's signature record opens in the share sheet", async () => {
  const { tenant, lease } = await createRental();
  await launchSignedIn(tenant, `/documents/${lease.documentId}`);
  await pressButton('Save a copy');
  await pressButton('Save signed copy');

  const sharedFile = await waitForSharedFile();
  expect(sharedFile).toMatchObject({
    name: 'lease-for-alder-court-2b_signed.pdf',
    mimeType: 'application/pdf',
  });
  expect(sharedFile.text).toMatch(/Sam Ferreira, Tenant.*Signed on paper.*Mar 1, 2027/s);
});

test('an attached PDF is passed to the viewer page', async () => {
  const { tenant, lease } = await createRental();
  await launchSignedIn(tenant, `/documents/${lease.documentId}`);
  const webView = await waitFor(() => screen.UNSAFE_getByType(WebView));
  webView.props.onMessage({ nativeEvent: { data: 'ready' } });

  const { base64 } = JSON.parse(webView.instance.postMessage.mock.lastCall[0]);
  expect(atob(base64)).toMatch(/^%PDF-/);
});

test('a PDF from the document picker is attached to a new document', async () => {
  const { landlord, lease } = await createRental();
  await launchSignedIn(landlord, `/leases/${lease.id}`);
  await pressButton('Add document');
  await fillField('Title', 'Pet addendum');
  await pressButton('Choose a PDF');
  await pressButton('Save and review');

  await screen.findByText('Attached file');
  const { items } = await landlord.api.get('/documents', { params: { leaseId: lease.id } });
  const { id } = items.find(({ title }) => title === 'Pet addendum');
  expect((await landlord.api.get(`/documents/${id}`)).fileContentType).toBe('application/pdf');
});

test('a tenant signs with a drawn stroke', async () => {
  const { landlord, tenant, lease } = await createRental();
  const { id } = await landlord.api.post('/documents', {
    leaseId: lease.id,
    title: 'Pet addendum',
    terms: 'One cat.',
  });
  await landlord.api.post(`/documents/${id}/send`);
  let capturedPath;
  NativeModules.RNSVGSvgViewModule.toDataURL.mockImplementationOnce(
    (viewTag, options, callback) => {
      capturedPath = screen.UNSAFE_getByType(Path).props.d;
      callback('');
    },
  );
  await launchSignedIn(tenant, `/documents/${id}`);
  await pressButton('Sign');
  await fillField('Type your full name', 'Sam Ferreira');
  fireEvent.press(screen.getByRole('switch'));
  fireGesture('Pan', [
    { x: 10, y: 80 },
    { x: 60, y: 20 },
  ]);
  await pressButton('Sign document');

  expect(await screen.findByLabelText('Signature of Sam Ferreira')).toBeOnTheScreen();
  expect(capturedPath).toBe('M10.0 80.0l0 0L60.0 20.0');
});
