// The simulated phone's keychain, storage and connection state.
import AsyncStorage from '@react-native-async-storage/async-storage';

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

export async function resetDevice() {
  keychain.clear();
  setConnected(true);
  await AsyncStorage.clear();
}
