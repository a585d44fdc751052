import { useDispatch } from 'react-redux';
import { exportFile } from '@/services/file-export';
import { sendAuthenticatedRequest } from '@/store/session';

const DOWNLOAD_TIMEOUT_MS = 5 * 60_000;

/** Returns `download({url, params, fileName, mimeType})`, which shares or saves a route's response. */
export function useDownload() {
  const dispatch = useDispatch();
  return async ({ url, params, fileName, mimeType }) => {
    // Decoding the response as text would strip a CSV file's byte-order mark.
    const bytes = await dispatch(
      sendAuthenticatedRequest({
        url,
        params,
        responseType: 'arraybuffer',
        timeout: DOWNLOAD_TIMEOUT_MS,
      }),
    );
    await exportFile({ bytes, fileName, mimeType });
  };
}
