// The simulated phone's notification permission, push token and notification taps.
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';

export const notificationState = {};
const responseListeners = new Set();

const getPermission = async () => ({ granted: notificationState.isGranted });

export const notificationsMock = {
  AndroidImportance: { DEFAULT: 5 },
  setNotificationChannelAsync: async () => {},
  setNotificationHandler() {},
  getPermissionsAsync: getPermission,
  requestPermissionsAsync() {
    notificationState.promptCount += 1;
    return getPermission();
  },
  getDevicePushTokenAsync: async () => ({ type: Platform.OS, data: notificationState.token }),
  getLastNotificationResponse: () => notificationState.lastResponse,
  clearLastNotificationResponse() {
    notificationState.lastResponse = null;
  },
  addNotificationReceivedListener: () => ({ remove() {} }),
  addNotificationResponseReceivedListener(listener) {
    responseListeners.add(listener);
    return { remove: () => responseListeners.delete(listener) };
  },
};

export function tapNotification(data) {
  const response = { notification: { request: { content: { data } } } };
  notificationState.lastResponse = response;
  responseListeners.forEach((listener) => listener(response));
}

export function resetNotifications() {
  Object.assign(notificationState, {
    isGranted: false,
    promptCount: 0,
    token: randomUUID(),
    lastResponse: null,
  });
}
