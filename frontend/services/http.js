import axios from 'axios';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { isOnline } from './connection';

/** The web app shares the API's origin. A phone build reads it from `EXPO_PUBLIC_API_URL`. */
export const SERVER_ORIGIN = Platform.OS === 'web' ? '' : process.env.EXPO_PUBLIC_API_URL;

export const http = axios.create({
  baseURL: `${SERVER_ORIGIN}/api`,
  timeout: 20_000,
  // Requests carry a bearer token. Otherwise axios delays each one to read an XSRF cookie.
  withXSRFToken: false,
});

/** Request errors are plain `{status, code, message, fields}` objects, so Redux can store them. */
const createNetworkError = (code) => ({
  status: 0,
  code,
  message: t(`common:networkError.${code}`),
});

/** True for a network error or a 5xx status, after which a write may or may not have committed. */
export const isOutcomeUnknown = ({ status }) => !status || status >= 500;

/**
 * Returns the response body. While offline it throws immediately: requests are never queued.
 * `onResponse` receives the whole response, whatever its status.
 */
export async function sendRequest({ onResponse, ...config }) {
  if (!isOnline()) throw createNetworkError('offline');
  try {
    const response = await http.request(config);
    onResponse?.(response);
    return response.data;
  } catch ({ response }) {
    if (response) onResponse?.(response);
    throw {
      ...createNetworkError('unreachable'),
      ...response?.data?.error,
      status: response?.status ?? 0,
    };
  }
}
