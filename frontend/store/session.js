// Thunks that open, refresh and close the session.
import { t } from 'i18next';
import {
  CREDENTIAL_STORAGE,
  deleteCredential,
  readCredential,
  saveCredential,
} from '@/services/device-credential';
import {
  clearStoredValues,
  readStoredValue,
  removeUserValues,
  writeStoredValue,
} from '@/services/device-storage';
import { deleteAllDraftFiles } from '@/services/draft-files';
import { deleteExportedFiles } from '@/services/file-export';
import { sendRequest } from '@/services/http';
import { cancelCacheWrites } from '@/services/offline-cache';
import { sessionClosed, sessionOpened } from './session-slice';

// The owner of the data stored on this device: `{user, isSignedIn}`.
const STORED_ACCOUNT_KEY = 'account';
// Set by a sign-out that has not reached the server yet.
const PENDING_SIGN_OUT_KEY = 'pending-sign-out';

const addBearerToken = (config, token) => ({
  ...config,
  headers: { ...config.headers, Authorization: `Bearer ${token}` },
});

const requestNewSession = async () =>
  sendRequest({
    method: 'POST',
    url: '/auth/refresh',
    data: { deviceCredential: await readCredential() },
  });

const isStoredUser = async ({ id }) => (await readStoredValue(STORED_ACCOUNT_KEY))?.user.id === id;

async function clearDeviceData() {
  await cancelCacheWrites();
  await Promise.allSettled([clearStoredValues(), deleteAllDraftFiles(), deleteExportedFiles()]);
}

const openSession = (session) => async (dispatch) => {
  if (!(await isStoredUser(session.user))) await clearDeviceData();
  await writeStoredValue(STORED_ACCOUNT_KEY, { user: session.user, isSignedIn: true });
  dispatch(sessionOpened(session));
};

/** Restores the stored user without a request. The first authenticated request fetches a token. */
export const restoreSession = () => async (dispatch) => {
  const storedAccount = await readStoredValue(STORED_ACCOUNT_KEY);
  dispatch(storedAccount?.isSignedIn ? sessionOpened(storedAccount) : sessionClosed());
  await flushPendingSignOut();
};

export const signIn = (input) => async (dispatch) => {
  await flushPendingSignOut();
  const data = { ...input, keepIn: CREDENTIAL_STORAGE };
  const { deviceCredential, ...session } = await sendRequest({
    method: 'POST',
    url: '/auth/verify',
    data,
  });
  await saveCredential(deviceCredential);
  await dispatch(openSession(session));
};

/** Works offline: local data is cleared now, and the credential is revoked on reconnection. */
export const signOut = () => async (dispatch) => {
  dispatch(sessionClosed());
  await clearDeviceData();
  await writeStoredValue(PENDING_SIGN_OUT_KEY, true);
  await flushPendingSignOut();
};

let signOutPromise = null;

export function flushPendingSignOut() {
  signOutPromise ??= revokeCredentialIfPending().finally(() => {
    signOutPromise = null;
  });
  return signOutPromise;
}

async function revokeCredentialIfPending() {
  if (!(await readStoredValue(PENDING_SIGN_OUT_KEY))) return;
  try {
    const { token } = await requestNewSession();
    await sendRequest(addBearerToken({ method: 'POST', url: '/auth/sign-out' }, token));
  } catch (error) {
    const isAlreadyRevoked = error.status === 401;
    if (!isAlreadyRevoked) return;
  }
  await deleteCredential();
  await clearStoredValues();
}

let refreshPromise = null;

/** Concurrent callers share one refresh request. */
const refreshToken = () => (dispatch) => {
  refreshPromise ??= dispatch(fetchToken()).finally(() => {
    refreshPromise = null;
  });
  return refreshPromise;
};

const fetchToken = () => async (dispatch, getState) => {
  try {
    const session = await requestNewSession();
    // Another browser tab may have replaced the cookie with that of a different user.
    if (session.user.id !== getState().session.user?.id)
      throw { status: 401, message: t('auth:sessionEnded') };
    await dispatch(openSession(session));
    return session.token;
  } catch (error) {
    const { user } = getState().session;
    if (error.status === 401 && user) await dispatch(expireSession(user));
    throw error;
  }
};

/** Retains the drafts in case `user` signs in again, unless another browser tab signed them out. */
const expireSession = (user) => async (dispatch) => {
  if (await isStoredUser(user))
    await writeStoredValue(STORED_ACCOUNT_KEY, { user, isSignedIn: false });
  else await removeUserValues(user.id);
  dispatch(sessionClosed());
};

/** Retries once with a new token after a 401, which is safe because a 401 has no side effects. */
export const sendAuthenticatedRequest = (config) => async (dispatch, getState) => {
  const { token } = getState().session;
  try {
    if (token) return await sendRequest(addBearerToken(config, token));
  } catch (error) {
    if (error.status !== 401) throw error;
  }
  return sendRequest(addBearerToken(config, await dispatch(refreshToken())));
};

/** Refetches the profile after a mutation has changed it. */
export const reloadUser = () => async (dispatch, getState) => {
  const user = await dispatch(sendAuthenticatedRequest({ url: '/me' }));
  if (getState().session.user) await dispatch(openSession({ ...getState().session, user }));
};
