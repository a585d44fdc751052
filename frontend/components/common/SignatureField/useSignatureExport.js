import { useEffect, useEffectEvent, useRef } from 'react';
import { deleteDraftFile } from '@/services/draft-files';
import { createPngFormFile } from '@/services/file-picker';

// `toDataURL` captures the native view, which is updated on a later frame than React's commit.
const NATIVE_UPDATE_DELAY_MS = 100;

/**
 * Rasterizes the SVG after each stroke and passes the file to the field's `onChange`. A submit
 * waits for it. Returns the SVG's ref.
 */
export function useSignatureExport(signature, { onChange, trackPendingEdit }) {
  const svgRef = useRef(null);
  const trackExport = useEffectEvent((promise) => trackPendingEdit(promise));

  useEffect(() => {
    if (signature.isDrawing || (!signature.path && !signature.text)) return undefined;
    let isCurrent = true;

    async function exportSignature() {
      await new Promise((resolve) => setTimeout(resolve, NATIVE_UPDATE_DELAY_MS));
      if (!isCurrent) return null;
      const base64 = await new Promise((resolve) => svgRef.current.toDataURL(resolve));
      const file = await createPngFormFile(base64);
      if (isCurrent) onChange(file);
      return file;
    }

    // After a failure the field stays empty, so the submit asks for a signature.
    const filePromise = exportSignature().catch(() => null);
    trackExport(filePromise);
    return () => {
      isCurrent = false;
      onChange(null);
      filePromise.then((file) => file && deleteDraftFile(file.key));
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- An effect event is never a dependency.
  }, [signature, onChange]);

  return svgRef;
}
