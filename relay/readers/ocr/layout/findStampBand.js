import { range } from 'd3-array';
import { LETTER_HEIGHT } from '../imaging/rectifyPage.js';
import { MIN_HAIRLINE_DARKNESS } from './inkThresholds.js';

const MAX_BAND_TOP_FRACTION = 0.15;
const MAX_BAND_BOTTOM_FRACTION = 0.4;
const MIN_ORNAMENT_HEIGHT = 7 * LETTER_HEIGHT;
const MIN_ORNAMENT_COVERAGE = 0.045;
const MAX_BORDER_HEIGHT = 4 * LETTER_HEIGHT;
const MIN_BORDER_COVERAGE = 0.6;

function measureRowCoverage({ data, width }, y) {
  let inkedPixelCount = 0;
  for (let offset = y * width; offset < (y + 1) * width; offset += 1) {
    if (data[offset] >= MIN_HAIRLINE_DARKNESS) inkedPixelCount += 1;
  }
  return inkedPixelCount / width;
}

/** outwardCoverages runs from the ornament's edge outward. The border ends at its last rule before a blank row. */
function measureBorderHeight(outwardCoverages) {
  let borderHeight = 0;
  for (let index = 0; index < MAX_BORDER_HEIGHT && outwardCoverages[index] > 0; index += 1) {
    if (outwardCoverages[index] >= MIN_BORDER_COVERAGE) borderHeight = index + 2;
  }
  return borderHeight;
}

/**
 * Returns the box of the design at the head of a stamp paper, or null. Text and tables leave nearly blank rows between
 * their lines; the design's ornament leaves none.
 */
export function findStampBand(darkness) {
  const { width, height } = darkness;
  const coverages = range(MAX_BAND_BOTTOM_FRACTION * height).map((y) => measureRowCoverage(darkness, y));
  let top = 0;
  for (let y = 0; y < coverages.length && top < MAX_BAND_TOP_FRACTION * height; y += 1) {
    if (coverages[y] >= MIN_ORNAMENT_COVERAGE) continue;
    if (y - top >= MIN_ORNAMENT_HEIGHT) {
      const topBorderHeight = measureBorderHeight(coverages.slice(0, top).reverse());
      return { left: 0, top: top - topBorderHeight, right: width, bottom: y + measureBorderHeight(coverages.slice(y)) };
    }
    top = y + 1;
  }
  return null;
}
