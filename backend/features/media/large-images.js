import { LIMITS, PHOTO_SIDE_PIXELS } from '@gablebook/rules/limits.js';
import sharp from 'sharp';

let previousDecode = Promise.resolve();

/**
 * Calls `decode` at once for an image of the size that the app uploads, and one at a time for larger
 * ones. A progressive JPEG is decoded whole, which near the pixel limit takes hundreds of megabytes.
 */
export async function limitLargeDecodes(bytes, decode) {
  const { width, height } = await sharp(bytes, { limitInputPixels: LIMITS.imagePixels }).metadata();
  if (width * height <= PHOTO_SIDE_PIXELS ** 2) return decode();
  previousDecode = previousDecode.then(decode, decode);
  return previousDecode;
}
