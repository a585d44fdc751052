import { useState } from 'react';
import { deleteDraftFile } from '@/services/draft-files';
import { pickPdf, pickPhotos, takePhoto } from '@/services/file-picker';

const PICKERS = { camera: takePhoto, library: pickPhotos, pdf: pickPdf };

/**
 * `pickFrom(source)` opens a picker, and calls `onPick` with at most `remainingCount` files. It
 * resolves to false if it set `errorReason`.
 */
export function useFilePicker({ remainingCount, onPick }) {
  const [isPending, setIsPending] = useState(false);
  const [errorReason, setErrorReason] = useState(null);

  async function pickFrom(source) {
    setErrorReason(null);
    setIsPending(true);
    try {
      const files = await PICKERS[source](remainingCount);
      // A browser's file dialog ignores `selectionLimit`.
      const excessFiles = files.splice(remainingCount);
      excessFiles.forEach(({ key }) => deleteDraftFile(key));
      if (excessFiles.length > 0) setErrorReason('tooMany');
      if (files.length > 0) onPick(files);
      return excessFiles.length === 0;
    } catch (error) {
      setErrorReason(error?.reason ?? 'unreadable');
      return false;
    } finally {
      setIsPending(false);
    }
  }

  return { pickFrom, isPending, errorReason };
}
