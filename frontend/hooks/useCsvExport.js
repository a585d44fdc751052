import { useAction } from './useAction';
import { useDownload } from './useDownload';

/** `run({url, params, fileName})` downloads a CSV route, and shares or saves the file. */
export function useCsvExport() {
  const download = useDownload();
  return useAction((mutate, request) => download({ ...request, mimeType: 'text/csv' }));
}
