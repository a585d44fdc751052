import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { getDraftFileUri } from '@/services/draft-files';
import { PDF_MIME_TYPE } from '@/services/file-picker';
import { getFile } from '@/store/endpoints/media';

// Uploaded files are immutable.
const NO_REFETCH_OPTIONS = { refetchOnFocus: false, refetchOnMountOrArgChange: false };

/** Returns a query whose `data` is the uploaded file's `{uri, isPdf}`. `size` may be `thumbnail`. */
export function useUploadedFile(url, size) {
  const { currentData, error, refetch } = getFile.useQuery(
    { url, size },
    { ...NO_REFETCH_OPTIONS, skip: !url },
  );
  return { data: currentData, error, refetch };
}

/** Returns `fetchFileUri(url)`, which resolves to the uploaded file's data URI, for printed HTML. */
export function useFileUriFetcher() {
  const dispatch = useDispatch();
  return async (url) => {
    const { uri } = await dispatch(getFile.initiate({ url }, { subscribe: false })).unwrap();
    return uri;
  };
}

/** Returns the thumbnail `{uri, isPdf}` of a form file, whether it is local or uploaded. */
export function useFilePreview({ key, url, type }) {
  const uploadedFile = useUploadedFile(url, 'thumbnail');
  const [localUri, setLocalUri] = useState();
  useEffect(() => {
    if (!url) getDraftFileUri(key).then(setLocalUri);
  }, [key, url]);
  return uploadedFile.data ?? { uri: localUri, isPdf: type === PDF_MIME_TYPE };
}
