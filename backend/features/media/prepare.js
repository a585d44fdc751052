import { LIMITS, PHOTO_SIDE_PIXELS } from '@gablebook/rules/limits.js';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { Refusal } from '../../http/refusals.js';

export const PDF = 'application/pdf';
const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif', 'image/avif'];
const THUMBNAIL_PIXELS = 320;

// No upload is read twice, so a cache would only hold memory.
sharp.cache(false);

const wrongType = (message) => new Refusal(415, 'wrong_type', message);

/** Judges a file by its content, and answers what to store: `{contentType, content, thumbnail}`. */
export async function prepareFile(bytes) {
  const { mime } = (await fileTypeFromBuffer(bytes)) ?? {};
  if (mime === PDF) return { contentType: PDF, content: bytes, thumbnail: null };
  if (mime?.startsWith('image/hei'))
    throw wrongType('HEIC photos are not supported. Save it as a JPEG first.');
  if (!IMAGE_TYPES.includes(mime)) throw wrongType('Choose a photo (JPEG, PNG or WebP) or a PDF.');
  try {
    return await prepareImage(bytes, mime === 'image/png' ? 'png' : 'jpeg');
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
