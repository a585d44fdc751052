// After each test, closes the app and fails the test if it logged an error.
import { format } from 'node:util';
import * as storeModule from '@/store';
import { api } from '@/store/api';
import { cleanup } from '@testing-library/react-native';

const createStoreSpy = jest.spyOn(storeModule, 'createStore');
const consoleErrorSpy = jest.spyOn(console, 'error');

afterEach(() => {
  cleanup();
  // Cancels RTK Query's cache expiry timers, which would keep the process alive for a minute.
  for (const { value: store } of createStoreSpy.mock.results)
    store.dispatch(api.util.resetApiState());

  expect(consoleErrorSpy.mock.calls.map((args) => format(...args))).toEqual([]);
});
