import { least, range, rollup, sum } from 'd3-array';
import { getHeight, getWidth } from '../imaging/box.js';
import { connectRuns } from '../imaging/connectedComponents.js';
import { LETTER_HEIGHT_PIXELS } from '../imaging/letterHeight.js';

/** A word with signs above and below it is this high. */
const MAX_SINGLE_LINE_HEIGHT_PIXELS = 2.3 * LETTER_HEIGHT_PIXELS;

/** A narrower component of that height is a bracket. */
const MIN_WORD_WIDTH_PIXELS = 1.3 * LETTER_HEIGHT_PIXELS;
const MAX_CUT_WIDTH_PIXELS = 0.5 * LETTER_HEIGHT_PIXELS;

/**
 * In tightly set text a descender touches the line below. Returns the parts of a component, cut at the minimum of its
 * horizontal projection profile.
 */
export function splitTouchingLines(component) {
  if (getWidth(component) < MIN_WORD_WIDTH_PIXELS || getHeight(component) <= MAX_SINGLE_LINE_HEIGHT_PIXELS) {
    return [component];
  }

  const pixelCountByRow = rollup(
    component.runs,
    (rowRuns) => sum(rowRuns, getWidth),
    (run) => run.top,
  );
  const innerRows = range(component.top + LETTER_HEIGHT_PIXELS, component.bottom - LETTER_HEIGHT_PIXELS);
  const cutY = least(innerRows, (y) => pixelCountByRow.get(y));
  if (pixelCountByRow.get(cutY) > MAX_CUT_WIDTH_PIXELS) return [component];

  const upperRuns = component.runs.filter((run) => run.top < cutY);
  const lowerRuns = component.runs.filter((run) => run.top >= cutY);
  return [...connectRuns(upperRuns), ...connectRuns(lowerRuns)].flatMap(splitTouchingLines);
}
