import { useSelector } from 'react-redux';

/** Returns the message of the first failed upload among `files`, or undefined. */
export const useUploadError = (files) =>
  useSelector((state) => files.map(({ key }) => state.uploads[key]?.error?.message).find(Boolean));
