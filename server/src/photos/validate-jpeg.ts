import sharp from 'sharp';
import { ApiError } from '../errors/api-error.js';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const MAX_PIXEL_COUNT = 4096 * 4096;

/** Returns `body` if it is a complete JPEG image, and throws `invalid_photo` otherwise. */
export async function validateJpeg(body: unknown): Promise<Buffer> {
  if (!Buffer.isBuffer(body) || !body.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new ApiError('invalid_photo', 'The body must be a JPEG with Content-Type image/jpeg.');
  }
  try {
    // Only a full decode detects truncated image data.
    await sharp(body, { limitInputPixels: MAX_PIXEL_COUNT }).raw().toBuffer();
  } catch (error) {
    throw new ApiError(
      'invalid_photo',
      `The JPEG is corrupt or has more than ${MAX_PIXEL_COUNT} pixels.`,
      { cause: error },
    );
  }
  return body;
}
