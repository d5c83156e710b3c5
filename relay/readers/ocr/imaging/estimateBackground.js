import { createPlane } from './plane.js';

export const BACKGROUND_CELL_PIXELS = 4;

/** A mark up to twice this many cells wide is ink. Anything wider is shadow, stain or shading. */
const CLOSING_RADIUS_CELLS = 2;

/** Takes the mean of a 2 x 2 block in each cell. */
function subsampleChannel({ data, width, height, channelCount }, channelIndex) {
  const cells = createPlane(Math.ceil(width / BACKGROUND_CELL_PIXELS), Math.ceil(height / BACKGROUND_CELL_PIXELS));
  for (let cellY = 0; cellY < cells.height; cellY += 1) {
    const y = cellY * BACKGROUND_CELL_PIXELS;
    const down = y + 1 < height ? width * channelCount : 0;
    for (let cellX = 0; cellX < cells.width; cellX += 1) {
      const x = cellX * BACKGROUND_CELL_PIXELS;
      const across = x + 1 < width ? channelCount : 0;
      const offset = (y * width + x) * channelCount + channelIndex;
      const total = data[offset] + data[offset + across] + data[offset + down] + data[offset + down + across];
      cells.data[cellY * cells.width + cellX] = total >> 2;
    }
  }
  return cells;
}

/** The result is transposed, so that two calls dilate in both directions. */
function dilateRows({ data, width, height }) {
  const dilated = new Uint8Array(data.length);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const lastOffset = y * width + Math.min(width - 1, x + CLOSING_RADIUS_CELLS);
      let maximum = 0;
      for (let offset = y * width + Math.max(0, x - CLOSING_RADIUS_CELLS); offset <= lastOffset; offset += 1) {
        maximum = Math.max(maximum, data[offset]);
      }
      dilated[x * height + y] = maximum;
    }
  }
  return { data: dilated, width: height, height: width };
}

function dilateAndInvert(plane) {
  const dilated = dilateRows(dilateRows(plane));
  for (let offset = 0; offset < dilated.data.length; offset += 1) dilated.data[offset] = 255 - dilated.data[offset];
  return dilated;
}

/**
 * Returns the image without its ink, by morphological closing: a red, a green and a blue plane with one value per
 * BACKGROUND_CELL_PIXELS square.
 */
export function estimateBackground(image) {
  return [0, 1, 2].map((channelIndex) => dilateAndInvert(dilateAndInvert(subsampleChannel(image, channelIndex))));
}
