import { getBoundingBox, getHorizontalGap, getVerticalGap } from '../imaging/box.js';
import { LETTER_HEIGHT_PIXELS } from '../imaging/letterHeight.js';

const MAX_TEXT_DISTANCE_PIXELS = 4 * LETTER_HEIGHT_PIXELS;
const MAX_OUTLIER_LETTER_COUNT = 3;

function isOutlier(segment, textBox) {
  const { letters } = segment;
  if (letters.length > MAX_OUTLIER_LETTER_COUNT || letters.some((letter) => letter.headlineY !== null)) return false;
  const isColored = letters.some((letter) => letter.isColored);
  return (
    getHorizontalGap(segment, textBox) > MAX_TEXT_DISTANCE_PIXELS ||
    (isColored && getVerticalGap(segment, textBox) > MAX_TEXT_DISTANCE_PIXELS)
  );
}

/**
 * Where the sheet could not be cropped, the pattern of a cloth yields short segments all around the text. Black ones
 * above or below the text are kept, because the last rows of a table may hold only numbers.
 */
export function discardOutliers(segments, pageGlyphs) {
  const textBox = getBoundingBox(pageGlyphs.filter((glyph) => glyph.headlineY !== null && !glyph.isColored));
  return segments.filter((segment) => !isOutlier(segment, textBox));
}
