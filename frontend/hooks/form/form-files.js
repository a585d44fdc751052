// A file field's value is a form file, or an array of them, where the API input has media ids.
import { deleteDraftFile } from '@/services/draft-files';
import { uploadFile } from '@/store/uploads';

const findFormFiles = (values) =>
  Object.values(values)
    .flat()
    .filter((value) => value?.isFile);

export function replaceFilesWithIds(values, getId) {
  const replaceFile = (value) => (value?.isFile ? getId(value) : value);
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      Array.isArray(value) ? value.map(replaceFile) : replaceFile(value),
    ]),
  );
}

/** Uploads the files in `values`, and returns `values` with each replaced by its media id. */
export async function uploadFormFiles(values, dispatch) {
  const uploadToEntry = async (file) => [file.key, await dispatch(uploadFile(file))];
  const idsByKey = new Map(await Promise.all(findFormFiles(values).map(uploadToEntry)));
  return replaceFilesWithIds(values, (file) => idsByKey.get(file.key));
}

export const deleteFormFiles = (values) =>
  Promise.allSettled(findFormFiles(values).map(({ key }) => deleteDraftFile(key)));
