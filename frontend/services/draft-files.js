// Picked files are moved from the cache directory, which the OS may purge and sign-out does not clear.
import { Directory, File, Paths } from 'expo-file-system';

const getDirectory = () => new Directory(Paths.document, 'draft-files');
const getFile = (key) => new File(getDirectory(), key);

export async function saveDraftFile(key, sourceUri) {
  getDirectory().create({ idempotent: true });
  new File(sourceUri).move(getFile(key));
}

/** Deletes a picker's temporary copy. A `uri` outside the cache directory is not the app's to delete. */
export function deletePickerCopy(uri) {
  if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
}

export const getDraftFileUri = async (key) => getFile(key).uri;

/** Returns the `FormData` part for the file, or null if it no longer exists. */
export const getDraftFilePart = async ({ key, name, type }) =>
  getFile(key).exists ? { uri: getFile(key).uri, name, type } : null;

export async function deleteDraftFile(key) {
  if (getFile(key).exists) getFile(key).delete();
}

export async function deleteAllDraftFiles() {
  if (getDirectory().exists) getDirectory().delete();
}
