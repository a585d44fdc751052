// Picked files are stored in IndexedDB, because a `blob:` URL is revoked on reload.
import { clear, del, get, set } from 'idb-keyval';

export async function saveDraftFile(key, sourceUri) {
  const blob = await (await fetch(sourceUri)).blob();
  // Safari's private mode can store an ArrayBuffer, but not a Blob.
  await set(key, { bytes: await blob.arrayBuffer(), type: blob.type });
}

export async function getDraftFilePart({ key }) {
  const record = await get(key);
  return record ? new Blob([record.bytes], { type: record.type }) : null;
}

export async function getDraftFileUri(key) {
  const blob = await getDraftFilePart({ key });
  return blob && URL.createObjectURL(blob);
}

export const deletePickerCopy = (uri) => URL.revokeObjectURL(uri);
export const deleteDraftFile = (key) => del(key);

export const deleteAllDraftFiles = () => clear();
