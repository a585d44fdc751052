// Mocks the native modules that jest-expo does not implement, and resets the phone for each test.
import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking, NativeModules } from 'react-native';
import { resetDevice } from './device';
import { resetNotifications } from './notifications';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => jest.requireActual('./device').netInfoMock);
jest.mock('expo-secure-store', () => jest.requireActual('./device').secureStoreMock);
jest.mock('expo-notifications', () => jest.requireActual('./notifications').notificationsMock);
jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('node:crypto').randomBytes }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-webview', () => jest.requireActual('./web-view'));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('react-native-reanimated', () => jest.requireActual('./reanimated').reanimatedMock);

NativeModules.RNSVGSvgViewModule = { toDataURL: jest.fn() };
Linking.addEventListener = (eventName, listener) =>
  DeviceEventEmitter.addListener(eventName, listener);

// Node has these, and Hermes does not.
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
])
  delete Intl[name];
delete Array.prototype.toSorted;

configure({ asyncUtilTimeout: 20_000 });

beforeEach(async () => {
  // Responses from the real server arrive outside `act`, as they do on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  resetNotifications();
  await resetDevice();
});
