import Constants, { ExecutionEnvironment } from 'expo-constants';
import { t } from 'i18next';
import { Platform } from 'react-native';

/** False in a browser and in Expo Go, which cannot receive this app's pushes. */
export const isPushSupported = () =>
  Platform.OS !== 'web' && Constants.executionEnvironment !== ExecutionEnvironment.StoreClient;

// Loaded on demand, because the import throws in Expo Go on Android. The platform check lets Metro
// leave the package out of the web bundle.
const loadNotifications = () => (Platform.OS === 'web' ? null : require('expo-notifications'));

/** Returns `{granted, canAskAgain}`. */
export const getPushPermission = () => loadNotifications().getPermissionsAsync();

/** Shows the system prompt if the system still allows one. Returns `{granted, canAskAgain}`. */
export async function requestPushPermission() {
  await createAndroidChannel();
  return loadNotifications().requestPermissionsAsync();
}

/** Returns the device's own APNs or FCM token, as the body of `PUT /me/push-token`. */
export async function getDeviceTokenInput() {
  await createAndroidChannel();
  const { type, data } = await loadNotifications().getDevicePushTokenAsync();
  return { platform: type, token: data };
}

async function createAndroidChannel() {
  if (Platform.OS !== 'android') return;
  const Notifications = loadNotifications();
  await Notifications.setNotificationChannelAsync('default', {
    name: t('settings:notifications.title'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/**
 * Calls `onReceive()` for a push that arrives in the foreground, and `onOpen(data)` for a tapped
 * one, including the one that launched the app. Returns the unsubscribe function.
 */
export function subscribeToPushes({ onReceive, onOpen }) {
  const Notifications = loadNotifications();

  function handleResponse({ notification }) {
    Notifications.clearLastNotificationResponse();
    onOpen(notification.request.content.data ?? {});
  }

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscriptions = [
    Notifications.addNotificationReceivedListener(onReceive),
    Notifications.addNotificationResponseReceivedListener(handleResponse),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
