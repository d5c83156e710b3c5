import { createPlane, MAX_PIXEL_VALUE } from './plane.js';

export const BACKGROUND_CELL_PIXELS = 4;

/** A mark up to twice this many cells wide is foreground. Anything wider is a shadow, a stain or shading. */
const CLOSING_RADIUS_CELLS = 2;
const RGB_CHANNEL_INDEXES = [0, 1, 2];

/** Takes the mean of a 2 x 2 block in each cell. */
function subsampleChannel({ data, width, height, channelCount }, channelIndex) {
  const cells = createPlane(Math.ceil(width / BACKGROUND_CELL_PIXELS), Math.ceil(height / BACKGROUND_CELL_PIXELS));
  for (let cellY = 0; cellY < cells.height; cellY += 1) {
    const y = cellY * BACKGROUND_CELL_PIXELS;
    const strideY = y + 1 < height ? width * channelCount : 0;
    for (let cellX = 0; cellX < cells.width; cellX += 1) {
      const x = cellX * BACKGROUND_CELL_PIXELS;
      const strideX = x + 1 < width ? channelCount : 0;
      const offset = (y * width + x) * channelCount + channelIndex;
      const blockSum =
        data[offset] + data[offset + strideX] + data[offset + strideY] + data[offset + strideY + strideX];
      cells.data[cellY * cells.width + cellX] = blockSum / 4;
    }
  }
  return cells;
}

function dilateRowsAndTranspose({ data, width, height }) {
  const dilatedData = new Uint8Array(data.length);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const firstOffset = y * width + Math.max(0, x - CLOSING_RADIUS_CELLS);
      const lastOffset = y * width + Math.min(width - 1, x + CLOSING_RADIUS_CELLS);
      let maxValue = 0;
      for (let offset = firstOffset; offset <= lastOffset; offset += 1) maxValue = Math.max(maxValue, data[offset]);
      dilatedData[x * height + y] = maxValue;
    }
  }
  return { data: dilatedData, width: height, height: width };
}

function invertInPlace(plane) {
  const { data } = plane;
  for (let offset = 0; offset < data.length; offset += 1) data[offset] = MAX_PIXEL_VALUE - data[offset];
  return plane;
}

const dilatePlane = (plane) => dilateRowsAndTranspose(dilateRowsAndTranspose(plane));
const erodePlane = (plane) => invertInPlace(dilatePlane(invertInPlace(plane)));

/**
 * Returns the image without its foreground, by greyscale morphological closing: a red, a green and a blue plane with
 * one value per square cell of BACKGROUND_CELL_PIXELS. sharp's morphology is binary only.
 */
export function estimateBackground(image) {
  return RGB_CHANNEL_INDEXES.map((channelIndex) => erodePlane(dilatePlane(subsampleChannel(image, channelIndex))));
}
