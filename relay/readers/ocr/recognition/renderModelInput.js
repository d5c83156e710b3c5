import sharp from 'sharp';
import { expandBox, getBoundingBox } from '../imaging/box.js';
import { cropPlane, MAX_PIXEL_VALUE } from '../imaging/plane.js';
import { STROKE_EDGE_PIXELS } from '../layout/createSegmentImage.js';

const CONTRAST_GAIN = 1.2;

/**
 * Returns the part of a SegmentImage that holds glyphs as a PGM image, black on white and inputHeight pixels high.
 * scale gives letterHeight as a fraction of inputHeight, on each axis.
 */
export async function renderModelInput({ plane, letterHeight }, glyphs, { inputHeight, scale }) {
  // The models were trained on tight crops, and recognise a blank margin as punctuation.
  const { left, right } = expandBox(getBoundingBox(glyphs), STROKE_EDGE_PIXELS);
  const padding = Math.round((letterHeight / scale.y - letterHeight) / 2);
  const cropBox = { left, top: letterHeight - padding, right, bottom: 2 * letterHeight + padding };
  const { data, width, height } = cropPlane(plane, cropBox);
  const inputWidth = Math.ceil((width * scale.x * inputHeight) / letterHeight);
  const pixels = await sharp(data, { raw: { width, height, channels: 1 } })
    .resize(inputWidth, inputHeight, { fit: 'fill' })
    .linear(-CONTRAST_GAIN, MAX_PIXEL_VALUE)
    .toColourspace('b-w')
    .raw()
    .toBuffer();
  return Buffer.concat([Buffer.from(`P5 ${inputWidth} ${inputHeight} ${MAX_PIXEL_VALUE}\n`), pixels]);
}
