// JSON values persisted for the signed-in user: the profile, form drafts and cached responses.
// Storage errors (quota exceeded, access denied) are ignored, so the app runs without persistence.
import AsyncStorage from '@react-native-async-storage/async-storage';

const ignoreError = () => null;

export const readStoredValue = (key) =>
  AsyncStorage.getItem(key).then(JSON.parse).catch(ignoreError);

export const writeStoredValue = (key, value) =>
  AsyncStorage.setItem(key, JSON.stringify(value)).catch(ignoreError);

export const removeStoredValue = (key) => AsyncStorage.removeItem(key).catch(ignoreError);

/** Removes the drafts and cached responses of `userId`, whose keys contain that id. */
export const removeUserValues = (userId) =>
  AsyncStorage.getAllKeys()
    .then((keys) => AsyncStorage.multiRemove(keys.filter((key) => key.includes(userId))))
    .catch(ignoreError);

export const clearStoredValues = () => AsyncStorage.clear().catch(ignoreError);
