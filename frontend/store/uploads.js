import { createSlice } from '@reduxjs/toolkit';
import { t } from 'i18next';
import { getDraftFilePart } from '@/services/draft-files';
import { sendAuthenticatedRequest } from './session';

// Enough for a 25 MB file on a slow connection.
const UPLOAD_TIMEOUT_MS = 5 * 60_000;

/** Upload state by file key: `{progress}`, then `{id}` or `{error}`. */
export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState: {},
  reducers: {
    uploadChanged(state, { payload: { key, ...upload } }) {
      state[key] = upload;
    },
  },
});

const activeUploads = new Map();

/** Returns the media id of a form file, and uploads it unless it is uploaded or in flight. */
export const uploadFile = (file) => async (dispatch, getState) => {
  const mediaId = file.id ?? getState().uploads[file.key]?.id;
  if (mediaId) return mediaId;
  if (!activeUploads.has(file.key)) {
    activeUploads.set(
      file.key,
      postFile(file, dispatch).finally(() => activeUploads.delete(file.key)),
    );
  }
  return activeUploads.get(file.key);
};

async function postFile(file, dispatch) {
  const setUploadState = (upload) =>
    dispatch(uploadsSlice.actions.uploadChanged({ key: file.key, ...upload }));
  setUploadState({ progress: 0 });
  try {
    const { id } = await dispatch(
      sendAuthenticatedRequest({
        method: 'POST',
        url: '/media',
        data: await buildFormData(file),
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress }) => progress < 1 && setUploadState({ progress }),
      }),
    );
    setUploadState({ id });
    return id;
  } catch (error) {
    setUploadState({ error: { status: error.status, message: error.message } });
    throw error;
  }
}

async function buildFormData(file) {
  const filePart = await getDraftFilePart(file);
  if (!filePart) throw { status: 404, message: t('files:missing') };
  const formData = new FormData();
  formData.append('file', filePart, file.name);
  return formData;
}
