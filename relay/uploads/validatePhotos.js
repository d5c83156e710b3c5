import sharp from 'sharp';
import { AnalysisError } from '../../src/models/errorCodes.js';
import { MAX_PHOTOS_TOTAL_BYTES } from '../../src/models/uploadLimits.js';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

/** Five times the app's largest photo. It bounds the decoder's memory. */
const MAX_PHOTO_PIXEL_COUNT = 20_000_000;

/** Decoding to a thumbnail reads every byte of a JPEG at a fraction of the full cost. */
const THUMBNAIL_SIDE_PIXELS = 32;

// libvips would otherwise keep recent pages in its operation cache after the response.
sharp.cache(false);

async function validatePhoto(photoBytes, pageNumber) {
  function throwCorruptFileError(cause) {
    throw new AnalysisError('file_corrupt', `photo ${pageNumber} is truncated or corrupt`, { cause });
  }

  if (!photoBytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new AnalysisError('unsupported_file_type', `photo ${pageNumber} is not a JPEG`);
  }

  const image = sharp(photoBytes, { limitInputPixels: false });
  const { width, height } = await image.metadata().catch(throwCorruptFileError);
  if (width * height > MAX_PHOTO_PIXEL_COUNT) {
    throw new AnalysisError(
      'upload_too_large',
      `photo ${pageNumber} of ${width} x ${height} pixels exceeds MAX_PHOTO_PIXEL_COUNT ${MAX_PHOTO_PIXEL_COUNT}`,
    );
  }

  const thumbnail = image.resize(THUMBNAIL_SIDE_PIXELS, THUMBNAIL_SIDE_PIXELS, { fit: 'inside' });
  await thumbnail.raw().toBuffer().catch(throwCorruptFileError);
}

export async function validatePhotos(files) {
  const byteCount = files.reduce((sum, photoBytes) => sum + photoBytes.length, 0);
  if (byteCount > MAX_PHOTOS_TOTAL_BYTES) {
    throw new AnalysisError(
      'upload_too_large',
      `byteCount ${byteCount} exceeds MAX_PHOTOS_TOTAL_BYTES ${MAX_PHOTOS_TOTAL_BYTES}`,
    );
  }
  await Promise.all(files.map((photoBytes, index) => validatePhoto(photoBytes, index + 1)));
}
