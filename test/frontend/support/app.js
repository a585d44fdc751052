import { globalAgent } from 'node:http';
import { saveCredential } from '@/services/device-credential';
import { writeStoredValue } from '@/services/device-storage';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { findSignInCode } from './accounts';
import { createRouterContext } from './routes';

// Compiling the app blocks the event loop for so long that the server may close an idle socket.
globalAgent.keepAlive = false;

/** Renders the whole app at `path`. `renderRouter` is not used, because its fake timers stall real requests. */
export const launchApp = (path = '/') =>
  render(<ExpoRoot context={createRouterContext()} location={path} />);

export const pressButton = async (name) =>
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));

export const followLink = async (name) =>
  fireEvent.press(await screen.findByRole('link', { name }));

export const waitUntilLoaded = () =>
  waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));

export const fillField = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** Launches the app at `path`, and signs in as `email` with the e-mailed code. */
export async function launchAndSignIn({ email }, path) {
  launchApp(path);
  await fillField('E-mail', email);
  await pressButton('Send me a code');
  await screen.findByLabelText('Sign-in code');
  await fillField('Sign-in code', await findSignInCode(email));
}

/** Launches the app at `path`, on a phone where the account has signed in before. */
export async function launchSignedIn({ api, deviceCredential }, path) {
  await saveCredential(deviceCredential);
  await writeStoredValue('account', { user: await api.get('/me'), isSignedIn: true });
  launchApp(path);
}
