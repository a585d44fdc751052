// Each picker returns an array of form files: `{isFile, key, name, type}`.
import { LIMITS, PHOTO_SIDE_PIXELS } from '@gablebook/rules/limits.js';
import * as DocumentPicker from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { deletePickerCopy, saveDraftFile } from './draft-files';
import { createRandomId } from './random-id';

export const PDF_MIME_TYPE = 'application/pdf';
const JPEG_QUALITY = 0.8;

/** `reason` is `cameraDenied`, `photosDenied` or `tooLarge`. */
class FilePickerError extends Error {
  constructor(reason) {
    super(`File picker failed: reason=${reason}`);
    this.reason = reason;
  }
}

async function createFormFile(uri, name, type) {
  const key = createRandomId();
  await saveDraftFile(key, uri);
  return { isFile: true, key, name, type };
}

/** Converts the `url` of an uploaded file to a form file, for an edit form's default values. */
export function toFormFile(url) {
  if (!url) return null;
  const id = url.split('/').at(-1);
  return { isFile: true, key: id, id, url };
}

/** Returns the URI of the encoded image. The native bitmaps would otherwise wait for a garbage collection. */
async function renderToFile(context, saveOptions) {
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync(saveOptions);
  context.release();
  image.release();
  return uri;
}

/** Re-encoding also converts HEIC to JPEG and strips the EXIF location before the upload. */
async function resizePhoto({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > PHOTO_SIDE_PIXELS) {
    context.resize(width >= height ? { width: PHOTO_SIDE_PIXELS } : { height: PHOTO_SIDE_PIXELS });
  }
  const jpegUri = await renderToFile(context, { format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return createFormFile(jpegUri, 'photo.jpg', 'image/jpeg');
}

/** Awaits an image picker's `resultPromise`. A permission error is thrown with `deniedReason`. */
async function importPhotos(resultPromise, deniedReason) {
  const result = await resultPromise.catch((error) => {
    const isPermissionError = /permission/i.test(`${error.code} ${error.message}`);
    throw isPermissionError ? new FilePickerError(deniedReason) : error;
  });
  const assets = result.assets ?? [];
  try {
    const files = [];
    // Sequential, because each decoded photo takes tens of megabytes.
    for (const asset of assets) files.push(await resizePhoto(asset));
    return files;
  } finally {
    for (const { uri } of assets) deletePickerCopy(uri);
  }
}

export async function takePhoto() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new FilePickerError('cameraDenied');
  return importPhotos(ImagePicker.launchCameraAsync({ mediaTypes: 'images' }), 'cameraDenied');
}

export function pickPhotos(maxCount) {
  const options = {
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  };
  return importPhotos(ImagePicker.launchImageLibraryAsync(options), 'photosDenied');
}

export async function pickPdf() {
  const { assets } = await DocumentPicker.getDocumentAsync({ type: PDF_MIME_TYPE, base64: false });
  const asset = assets?.[0];
  if (!asset) return [];
  if (asset.size > LIMITS.fileBytes) throw new FilePickerError('tooLarge');
  return [await createFormFile(asset.uri, asset.name, PDF_MIME_TYPE)];
}

export async function createPngFormFile(base64) {
  const context = ImageManipulator.manipulate(`data:image/png;base64,${base64}`);
  const pngUri = await renderToFile(context, { format: SaveFormat.PNG });
  return createFormFile(pngUri, 'drawing.png', 'image/png');
}
