import { PDF_MIME_TYPE } from '@/services/file-picker';
import { defineEndpoint } from '../define-endpoint';

const readAsDataUri = (blob) =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

/** On Android a response's Blob has no `type`. */
const applyContentType = (blob, headers) => blob.slice(0, blob.size, headers['content-type']);

/**
 * Fetches the private file `{url, size?}` as `{uri, isPdf}`. `uri` is a data URI, because neither
 * an image element nor a printed page can send the bearer token.
 */
export const getFile = defineEndpoint('GET /media/:id', (builder) =>
  builder.query({
    query: ({ url, size }) => ({
      url: url.replace('/api', ''),
      params: { size },
      responseType: 'blob',
      transformResponse: applyContentType,
      timeout: 0,
    }),
    transformResponse: async (blob) => ({
      uri: await readAsDataUri(blob),
      isPdf: blob.type === PDF_MIME_TYPE,
    }),
  }),
);
