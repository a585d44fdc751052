import { globalAgent } from 'node:http';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { findInMail } from './accounts';

// Compiling the app blocks the event loop for so long that the server may close an idle socket.
globalAgent.keepAlive = false;

/** Renders the whole app at `path`. `renderRouter` is not used, because its fake timers stall real requests. */
export const launchApp = (path = '/') =>
  render(<ExpoRoot context={getMockContext('frontend/app')} location={path} />);

export const pressButton = async (name) =>
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));

export const followLink = async (name) =>
  fireEvent.press(await screen.findByRole('link', { name }));

export const fillField = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** Launches the app at `path`, and signs in as `email` with the e-mailed code. */
export async function launchSignedIn({ email }, path) {
  launchApp(path);
  await fillField('E-mail', email);
  await pressButton('Send me a code');
  await screen.findByLabelText('Sign-in code');
  await fillField('Sign-in code', await findInMail(email, /code is (\d{6})/));
}
