import { BACKGROUND_CELL_PIXELS } from './estimateBackground.js';
import { createPlane, MAX_PIXEL_VALUE } from './plane.js';

/**
 * @typedef {object} Foreground Both planes are zero on blank paper.
 * @property {import('./plane.js').Plane} intensity How much darker than the background a pixel is.
 * @property {import('./plane.js').Plane} chroma How far its colour is from the background's. Near zero for black ink.
 */

/** Sensor noise, paper grain and show-through stay below this intensity. */
const NOISE_FLOOR_INTENSITY = 16;

/** The weights are those of ITU-R BT.601, in 256ths. */
const calculateLuma = (red, green, blue) => (77 * red + 150 * green + 29 * blue) >> 8;

/**
 * A colour difference is a channel's value less the luma. Black ink keeps part or all of backgroundDifference, because
 * JPEG subsamples chroma, so only the part of pixelDifference outside that range belongs to the foreground.
 */
function measureExcessDifference(pixelDifference, backgroundDifference, reflectance) {
  const attenuatedDifference = backgroundDifference * reflectance;
  const minDifference = Math.min(backgroundDifference, attenuatedDifference);
  const maxDifference = Math.max(backgroundDifference, attenuatedDifference);
  return Math.max(0, pixelDifference - maxDifference, minDifference - pixelDifference);
}

/** Divides an image by its background, which removes shadows and the paper's colour, and returns the Foreground. */
export function extractForeground({ data, width, height, channelCount }, background) {
  const [backgroundReds, backgroundGreens, backgroundBlues] = background.map((plane) => plane.data);
  const backgroundLumas = backgroundReds.map((red, cellOffset) =>
    calculateLuma(red, backgroundGreens[cellOffset], backgroundBlues[cellOffset]),
  );
  const cellColumns = Int32Array.from({ length: width }, (_, x) => x / BACKGROUND_CELL_PIXELS);
  const intensity = createPlane(width, height);
  const chroma = createPlane(width, height);

  for (let y = 0; y < height; y += 1) {
    const cellRowOffset = Math.floor(y / BACKGROUND_CELL_PIXELS) * background[0].width;
    for (let x = 0; x < width; x += 1) {
      const cellOffset = cellRowOffset + cellColumns[x];
      const offset = (y * width + x) * channelCount;
      const backgroundLuma = backgroundLumas[cellOffset];
      const luma = calculateLuma(data[offset], data[offset + 1], data[offset + 2]);
      if (MAX_PIXEL_VALUE * (backgroundLuma - luma) <= NOISE_FLOOR_INTENSITY * backgroundLuma) continue;

      const reflectance = luma / backgroundLuma;
      const excessDifference =
        measureExcessDifference(data[offset] - luma, backgroundReds[cellOffset] - backgroundLuma, reflectance) +
        measureExcessDifference(data[offset + 2] - luma, backgroundBlues[cellOffset] - backgroundLuma, reflectance);
      intensity.data[y * width + x] = MAX_PIXEL_VALUE * (1 - reflectance) - NOISE_FLOOR_INTENSITY;
      chroma.data[y * width + x] = Math.min(MAX_PIXEL_VALUE, (MAX_PIXEL_VALUE * excessDifference) / backgroundLuma);
    }
  }
  return { intensity, chroma };
}
