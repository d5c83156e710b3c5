import { range } from 'd3-array';
import { LETTER_HEIGHT_PIXELS } from '../imaging/letterHeight.js';
import { MIN_THIN_LINE_INTENSITY } from './intensityThresholds.js';

/** In fractions of the page's height. */
const MAX_BAND_TOP_FRACTION = 0.15;
const MAX_BAND_BOTTOM_FRACTION = 0.4;

/** A row's coverage is the fraction of its pixels that are foreground. */
const MIN_ORNAMENT_COVERAGE = 0.045;
const MIN_BORDER_COVERAGE = 0.6;

const MIN_ORNAMENT_HEIGHT_PIXELS = 7 * LETTER_HEIGHT_PIXELS;
const MAX_BORDER_HEIGHT_PIXELS = 4 * LETTER_HEIGHT_PIXELS;
const BORDER_EDGE_PIXELS = 2;

function measureRowCoverage({ data, width }, y) {
  let foregroundCount = 0;
  for (let offset = y * width; offset < (y + 1) * width; offset += 1) {
    if (data[offset] >= MIN_THIN_LINE_INTENSITY) foregroundCount += 1;
  }
  return foregroundCount / width;
}

/** outwardCoverages runs from the ornament's edge outward. The border ends at its last rule before a blank row. */
function measureBorderHeight(outwardCoverages) {
  let borderHeight = 0;
  for (let index = 0; index < MAX_BORDER_HEIGHT_PIXELS && outwardCoverages[index] > 0; index += 1) {
    if (outwardCoverages[index] >= MIN_BORDER_COVERAGE) borderHeight = index + BORDER_EDGE_PIXELS;
  }
  return borderHeight;
}

/**
 * Returns the box of the design at the top of a stamp paper, or null. The projection profile of text or a table falls
 * to nearly zero between lines; that of the design's ornament does not.
 */
export function findStampBand(intensity) {
  const { width, height } = intensity;
  const coverages = range(MAX_BAND_BOTTOM_FRACTION * height).map((y) => measureRowCoverage(intensity, y));
  let ornamentTop = 0;
  for (let y = 0; y < coverages.length && ornamentTop < MAX_BAND_TOP_FRACTION * height; y += 1) {
    if (coverages[y] >= MIN_ORNAMENT_COVERAGE) continue;
    if (y - ornamentTop >= MIN_ORNAMENT_HEIGHT_PIXELS) {
      const top = ornamentTop - measureBorderHeight(coverages.slice(0, ornamentTop).reverse());
      const bottom = y + measureBorderHeight(coverages.slice(y));
      return { left: 0, top, right: width, bottom };
    }
    ornamentTop = y + 1;
  }
  return null;
}
