import * as SecureStore from 'expo-secure-store';

const KEYCHAIN_KEY = 'deviceCredential';
// Restoring a backup on another iPhone must not sign that one in.
const SAVE_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** The `keepIn` value of `POST /auth/verify`: a phone stores the credential in its keychain. */
export const CREDENTIAL_STORAGE = 'app';

export const readCredential = () => SecureStore.getItemAsync(KEYCHAIN_KEY);

export const saveCredential = (credential) =>
  SecureStore.setItemAsync(KEYCHAIN_KEY, credential, SAVE_OPTIONS);

export const deleteCredential = () => SecureStore.deleteItemAsync(KEYCHAIN_KEY);
