import { LIMITS, PHOTO_SIDE_PIXELS } from '@gablebook/rules/limits.js';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { Refusal } from '../../http/refusals.js';
import { limitLargeDecodes } from './large-images.js';

export const PDF = 'application/pdf';
const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif', 'image/avif'];
const THUMBNAIL_PIXELS = 320;
// PDF readers accept this many bytes before the header, and some billing sites emit blank lines there.
const PDF_HEADER_SEARCH_BYTES = 1024;

// No upload is read twice, so a cache would only hold memory.
sharp.cache(false);

const wrongType = (message) => new Refusal(415, 'wrong_type', message);

/** Detects the type of `bytes`, and returns what to store: `{contentType, content, thumbnail}`. */
export async function prepareFile(bytes) {
  if (bytes.length === 0) throw wrongType('That file is empty. Save or download it again.');
  const { mime } = (await fileTypeFromBuffer(bytes)) ?? {};
  if (mime === PDF || (!mime && hasPdfHeader(bytes))) return preparePdf(bytes);
  if (mime?.startsWith('image/hei'))
    throw wrongType('HEIC photos are not supported. Save it as a JPEG first.');
  if (!IMAGE_TYPES.includes(mime)) throw wrongType('Choose a photo (JPEG, PNG or WebP) or a PDF.');
  try {
    const format = mime === 'image/png' ? 'png' : 'jpeg';
    return await limitLargeDecodes(bytes, () => prepareImage(bytes, format));
  } catch (error) {
    if (!/pixel limit/.test(error.message))
      throw wrongType('That photo is damaged and could not be read.');
    throw new Refusal(
      413,
      'too_large',
      `A photo can have at most ${LIMITS.imagePixels / 1e6} megapixels.`,
    );
  }
}

const hasPdfHeader = (bytes) => bytes.subarray(0, PDF_HEADER_SEARCH_BYTES).includes('%PDF-');

/** A PDF is stored unchanged. Without its end marker it is a partial download that will not open. */
function preparePdf(bytes) {
  if (bytes.lastIndexOf('%%EOF') === -1)
    throw wrongType('That PDF is incomplete. Save or download it again.');
  return { contentType: PDF, content: bytes, thumbnail: null };
}

/** Drawing the picture anew turns it upright and drops its metadata, the location included. */
async function prepareImage(bytes, format) {
  const upright = sharp(bytes, {
    limitInputPixels: LIMITS.imagePixels,
    autoOrient: true,
    failOn: 'error',
  }).resize(PHOTO_SIDE_PIXELS, PHOTO_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true });
  const content = await (format === 'png' ? upright.png() : onWhite(upright)).toBuffer();
  const small = sharp(content).resize(THUMBNAIL_PIXELS, THUMBNAIL_PIXELS, {
    withoutEnlargement: true,
  });
  return { contentType: `image/${format}`, content, thumbnail: await onWhite(small).toBuffer() };
}

const onWhite = (image) => image.flatten({ background: 'white' }).jpeg({ quality: 82 });
