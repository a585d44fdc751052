// A browser holds the credential in an HttpOnly cookie, which the server sets and clears.
export const CREDENTIAL_STORAGE = 'cookie';

export const readCredential = async () => null;

export async function saveCredential() {}

export async function deleteCredential() {}
