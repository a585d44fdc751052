import { readStoredValue, writeStoredValue } from '@/services/device-storage';
import { getPushPermission, getDeviceTokenInput, requestPushPermission } from '@/services/push';
import { sendAuthenticatedRequest } from './session';

const PROMPT_SHOWN_KEY = 'push-prompt-shown';

/** Sends this device's push token to the server, if the user permits notifications. */
export const registerForPush = () => async (dispatch) => {
  const { granted } = await requestPermissionOnce();
  if (!granted) return;
  const data = await getDeviceTokenInput();
  await dispatch(sendAuthenticatedRequest({ method: 'PUT', url: '/me/push-token', data }));
};

async function requestPermissionOnce() {
  if (await readStoredValue(PROMPT_SHOWN_KEY)) return getPushPermission();
  await writeStoredValue(PROMPT_SHOWN_KEY, true);
  return requestPushPermission();
}
