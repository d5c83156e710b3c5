import { BACKGROUND_CELL_PIXELS } from './estimateBackground.js';
import { createPlane } from './plane.js';

/** Sensor noise, paper grain and show-through stay below this darkness. */
const NOISE_DARKNESS = 16;

const calculateLuminance = (red, green, blue) => (77 * red + 150 * green + 29 * blue) >> 8;

/**
 * Black ink keeps part or all of the paper's tint, because JPEG stores colour at a lower resolution. Only a tint
 * outside that range belongs to the ink.
 */
function measureExcessTint(tint, paperTint, reflectance) {
  const dimmedTint = paperTint * reflectance;
  return Math.max(0, tint - Math.max(paperTint, dimmedTint), Math.min(paperTint, dimmedTint) - tint);
}

/**
 * Divides an image by its background, which removes shadows and the paper's colour. Returns two planes, both zero on
 * bare paper: darkness, and chroma, which is near zero for black ink.
 */
export function separateInk({ data, width, height, channelCount }, background) {
  const [paperRed, paperGreen, paperBlue] = background.map((plane) => plane.data);
  const paperLuminances = paperRed.map((red, offset) => calculateLuminance(red, paperGreen[offset], paperBlue[offset]));
  const cellColumns = Int32Array.from({ length: width }, (_, x) => x / BACKGROUND_CELL_PIXELS);
  const darkness = createPlane(width, height);
  const chroma = createPlane(width, height);

  for (let y = 0; y < height; y += 1) {
    const cellRowOffset = Math.floor(y / BACKGROUND_CELL_PIXELS) * background[0].width;
    for (let x = 0; x < width; x += 1) {
      const cellOffset = cellRowOffset + cellColumns[x];
      const offset = (y * width + x) * channelCount;
      const paperLuminance = paperLuminances[cellOffset];
      const luminance = calculateLuminance(data[offset], data[offset + 1], data[offset + 2]);
      if (255 * (paperLuminance - luminance) <= NOISE_DARKNESS * paperLuminance) continue;

      const reflectance = luminance / paperLuminance;
      const excessTint =
        measureExcessTint(data[offset] - luminance, paperRed[cellOffset] - paperLuminance, reflectance) +
        measureExcessTint(data[offset + 2] - luminance, paperBlue[cellOffset] - paperLuminance, reflectance);
      darkness.data[y * width + x] = 255 * (1 - reflectance) - NOISE_DARKNESS;
      chroma.data[y * width + x] = Math.min(255, (255 * excessTint) / paperLuminance);
    }
  }
  return { darkness, chroma };
}
