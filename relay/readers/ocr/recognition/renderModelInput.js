import { expandBox, getBoundingBox } from '../imaging/box.js';
import { cropPlane, MAX_PIXEL_VALUE, sampleBilinear } from '../imaging/plane.js';
import { STROKE_EDGE_PIXELS } from '../layout/createSegmentImage.js';

const CONTRAST_GAIN = 1.2;

/**
 * Returns the part of a SegmentImage that holds glyphs as a PGM image, black on white and inputHeight pixels high.
 * scale gives letterHeight as a fraction of inputHeight, on each axis. A page needs about 100 such images, so small
 * that starting a sharp pipeline would cost many times as much as resampling one.
 */
export function renderModelInput({ plane, letterHeight }, glyphs, { inputHeight, scale }) {
  // The models were trained on tight crops, and recognise a blank margin as punctuation.
  const { left, right } = expandBox(getBoundingBox(glyphs), STROKE_EDGE_PIXELS);
  const padding = Math.round((letterHeight / scale.y - letterHeight) / 2);
  const top = letterHeight - padding;
  const bottom = 2 * letterHeight + padding;
  const inputWidth = Math.ceil(((right - left) * scale.x * inputHeight) / letterHeight);
  const stepX = (right - left) / inputWidth;
  const stepY = (bottom - top) / inputHeight;

  // A border of one pixel keeps every pixel centre within the range of sampleBilinear.
  const crop = cropPlane(plane, expandBox({ left, top, right, bottom }, 1));
  const pixels = new Uint8ClampedArray(inputWidth * inputHeight);
  for (let y = 0; y < inputHeight; y += 1) {
    for (let x = 0; x < inputWidth; x += 1) {
      const intensity = sampleBilinear(crop, (x + 0.5) * stepX + 0.5, (y + 0.5) * stepY + 0.5);
      pixels[y * inputWidth + x] = MAX_PIXEL_VALUE - CONTRAST_GAIN * intensity;
    }
  }
  return Buffer.concat([
    Buffer.from(`P5 ${inputWidth} ${inputHeight} ${MAX_PIXEL_VALUE}\n`),
    Buffer.from(pixels.buffer),
  ]);
}
