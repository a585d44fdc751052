// Mocks for the native modules that jest-expo does not implement.
import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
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
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

configure({ asyncUtilTimeout: 20_000 });

beforeEach(async () => {
  // Responses from the real server arrive outside `act`, as they do on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  resetNotifications();
  await resetDevice();
});
