// The simulated phone's keychain, storage, connection state, links and back button.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { DeviceEventEmitter } from 'react-native';

export const keychain = new Map();
const connectionListeners = new Set();

export const secureStoreMock = {
  getItemAsync: async (key) => keychain.get(key) ?? null,
  setItemAsync: async (key, value) => keychain.set(key, value),
  deleteItemAsync: async (key) => keychain.delete(key),
};

export const netInfoMock = {
  configure: jest.fn(),
  addEventListener: (listener) => connectionListeners.add(listener),
};

export const setConnected = (isConnected) =>
  connectionListeners.forEach((listener) => listener({ isConnected }));

export const openDeepLink = (url) => DeviceEventEmitter.emit('url', { url });

export const pressBackButton = () => DeviceEventEmitter.emit('hardwareBackPress');

export async function resetDevice() {
  keychain.clear();
  setConnected(true);
  await AsyncStorage.clear();
}
