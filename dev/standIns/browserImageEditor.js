import { MAX_PHOTO_LONG_SIDE_PIXELS } from '../../src/models/uploadLimits.js';
import { readBlob } from './readBlob.js';

const JPEG_OPTIONS = { type: 'image/jpeg', quality: 0.85 };

async function encodePage(uri, { shouldRotate = false } = {}) {
  const bitmap = await createImageBitmap(await readBlob(uri));
  const scale = Math.min(1, MAX_PHOTO_LONG_SIDE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const width = Math.round(bitmap.width * scale);
  const height = Math.round(bitmap.height * scale);

  const canvas = shouldRotate ? new OffscreenCanvas(height, width) : new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  if (shouldRotate) {
    context.translate(height, 0);
    context.rotate(Math.PI / 2);
  }
  context.drawImage(bitmap, 0, 0, width, height);
  return URL.createObjectURL(await canvas.convertToBlob(JPEG_OPTIONS));
}

export const browserImageEditor = { encodePage };
