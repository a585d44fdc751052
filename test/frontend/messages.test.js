import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import { createRental } from './support/accounts';
import { fillField, followLink, launchSignedIn, pressButton } from './support/app';

const SCREEN_HEIGHT = 800;
const KEYBOARD_HEIGHT = 300;
const SYSTEM_BARS_HEIGHT = 100;
const TAB_BAR_INSET = 80;

const getAncestors = (element) =>
  element.parent ? [element.parent, ...getAncestors(element.parent)] : [];

/** Returns the sum of `paddingBottom` over the native views around `element`. */
const sumBottomPadding = (element) =>
  getAncestors(element)
    .filter(({ type }) => type === 'View')
    .reduce((sum, { props }) => sum + (StyleSheet.flatten(props.style)?.paddingBottom ?? 0), 0);

test('a landlord reads an unread message and replies', async () => {
  const { landlord, tenant, lease } = await createRental();
  const path = `/leases/${lease.id}/messages`;
  await tenant.api.post(path, { body: 'The gate sticks.' });
  await launchSignedIn(landlord);
  await followLink(/in 1 thread/);
  await followLink(/The gate sticks/);
  await fillField('Message', 'I will oil it.');
  await pressButton('Send');

  expect(await screen.findByText('I will oil it.')).toBeOnTheScreen();
  await waitFor(async () =>
    expect((await tenant.api.get(path)).items).toMatchObject([
      { body: 'I will oil it.' },
      { readAt: expect.any(String) },
    ]),
  );
});

/** Opens a thread and its keyboard. Returns the message field. */
async function openKeyboard() {
  const { tenant } = await createRental();
  await launchSignedIn(tenant, '/chat');
  const field = await screen.findByLabelText('Message');
  const [frame] = getAncestors(field).find(({ type }) => type === KeyboardAvoidingView).children;
  fireEvent(frame, 'layout', {
    persist() {},
    nativeEvent: { layout: { y: 0, height: SCREEN_HEIGHT } },
  });
  DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
    endCoordinates: { screenY: SCREEN_HEIGHT - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT },
  });

  return field;
}

test('the message field sits directly on the open keyboard', async () => {
  const field = await openKeyboard();

  await waitFor(() => expect(sumBottomPadding(field)).toBe(KEYBOARD_HEIGHT));
});

test('the closed keyboard leaves no gap above the tab bar', async () => {
  const field = await openKeyboard();
  await waitFor(() => expect(sumBottomPadding(field)).toBe(KEYBOARD_HEIGHT));
  await act(async () =>
    DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillHide' : 'keyboardDidHide', {
      endCoordinates: { screenY: SCREEN_HEIGHT - SYSTEM_BARS_HEIGHT, height: 0 },
    }),
  );

  expect(sumBottomPadding(field)).toBe(TAB_BAR_INSET);
});
