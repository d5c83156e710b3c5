import { getHorizontalGap, getVerticalGap, uniteBoxes } from '../imaging/box.js';
import { LETTER_HEIGHT } from '../imaging/rectifyPage.js';

const MAX_DISTANCE_FROM_TEXT = 4 * LETTER_HEIGHT;
const MAX_OUTLIER_LETTER_COUNT = 3;

/**
 * Where the sheet could not be cropped, the pattern of a cloth leaves short segments all around the text. Black ones
 * above or below the text stay, because the last rows of a table may hold only numbers.
 */
export function discardOutliers(segments, pageGlyphs) {
  const textBox = uniteBoxes(pageGlyphs.filter((glyph) => glyph.headlineY !== null && !glyph.isColored));

  function isOutlier(segment) {
    const { letters } = segment;
    if (letters.length > MAX_OUTLIER_LETTER_COUNT || letters.some((letter) => letter.headlineY !== null)) return false;
    const isColored = letters.some((letter) => letter.isColored);
    return (
      getHorizontalGap(segment, textBox) > MAX_DISTANCE_FROM_TEXT ||
      (isColored && getVerticalGap(segment, textBox) > MAX_DISTANCE_FROM_TEXT)
    );
  }
  return segments.filter((segment) => !isOutlier(segment));
}
