import { getRandomBytes } from 'expo-crypto';

/** Returns 128 random bits in GUID format. `randomUUID` is missing in a browser on plain HTTP. */
export function createRandomId() {
  const hexDigits = Array.from(getRandomBytes(16), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
  return hexDigits.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
