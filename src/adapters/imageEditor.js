import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { MAX_PHOTO_COUNT, MAX_PHOTO_LONG_SIDE_PIXELS, MAX_PHOTOS_TOTAL_BYTES } from '../models/uploadLimits.js';
import { StorageError } from '../services/StorageError.js';

const MAX_PHOTO_BYTES = MAX_PHOTOS_TOTAL_BYTES / MAX_PHOTO_COUNT;
const JPEG_QUALITIES = [0.85, 0.7, 0.5];
const QUARTER_TURN_DEGREES = 90;

/** Saves at the best quality at which a full set of such pages fits the upload limit. */
async function saveJpeg(image, [quality, ...lowerQualities]) {
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality }).catch((cause) => {
    throw new StorageError('write_failed', 'the encoded page could not be written', { cause });
  });
  const file = new File(uri);
  if (file.size <= MAX_PHOTO_BYTES || lowerQualities.length === 0) return uri;
  file.delete();
  return saveJpeg(image, lowerQualities);
}

/** The context and each image hold a native bitmap until they are released. */
async function renderImage(context, readImage) {
  const image = await context.renderAsync();
  try {
    return await readImage(image);
  } finally {
    image.release();
  }
}

/**
 * Resolves with the URI of a temporary JPEG within the upload limits. Every image is re-encoded, which also converts
 * HEIC and drops GPS tags. shouldRotate turns it a quarter clockwise.
 */
async function encodePage(uri, { shouldRotate = false } = {}) {
  const context = ImageManipulator.manipulate(uri);
  try {
    const size = await renderImage(context, ({ width, height }) => ({ width, height }));
    const longSideName = size.width > size.height ? 'width' : 'height';
    if (size[longSideName] > MAX_PHOTO_LONG_SIDE_PIXELS) context.resize({ [longSideName]: MAX_PHOTO_LONG_SIDE_PIXELS });
    if (shouldRotate) context.rotate(QUARTER_TURN_DEGREES);
    return await renderImage(context, (image) => saveJpeg(image, JPEG_QUALITIES));
  } finally {
    context.release();
  }
}

export const imageEditor = { encodePage };
