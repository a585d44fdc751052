import { useDispatch } from 'react-redux';
import { exportCsv } from '@/services/file-export';
import { sendAuthenticatedRequest } from '@/store/session';
import { useAction } from './useAction';

const DOWNLOAD_TIMEOUT_MS = 5 * 60_000;

/** `run({url, params, fileName})` downloads a CSV route, and shares or saves the file. */
export function useCsvExport() {
  const dispatch = useDispatch();
  return useAction(async (mutate, { url, params, fileName }) => {
    // Decoding the response as text would strip its byte-order mark.
    const bytes = await dispatch(
      sendAuthenticatedRequest({
        url,
        params,
        responseType: 'arraybuffer',
        timeout: DOWNLOAD_TIMEOUT_MS,
      }),
    );
    await exportCsv({ bytes, fileName });
  });
}
