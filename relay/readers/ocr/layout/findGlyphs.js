import { least, range, rollup, sum } from 'd3-array';
import { getHeight, getWidth } from '../imaging/box.js';
import { calculateMeanValue, connectRuns, findComponents } from '../imaging/components.js';
import { findHeadline } from '../imaging/measureHeadlines.js';
import { LETTER_HEIGHT } from '../imaging/rectifyPage.js';
import { MIN_COLORED_CHROMA, MIN_TEXT_DARKNESS } from './inkThresholds.js';

const MIN_GLYPH_AREA = 5;
const MAX_GLYPH_HEIGHT = 4 * LETTER_HEIGHT;
const MAX_SINGLE_LINE_HEIGHT = 2.3 * LETTER_HEIGHT;
const MAX_CONTACT_WIDTH = 0.5 * LETTER_HEIGHT;
const MIN_SCRIBBLE_WIDTH = 3 * LETTER_HEIGHT;
const MAX_SCRIBBLE_ROW_COVERAGE = 0.5;

function countInkByRow({ runs }) {
  return rollup(
    runs,
    (rowRuns) => sum(rowRuns, getWidth),
    (run) => run.top,
  );
}

/** In tightly set text a descender touches the line below. The contact is the thinnest row between the lines. */
function splitTouchingLines(component) {
  if (getHeight(component) <= MAX_SINGLE_LINE_HEIGHT) return [component];

  const inkByRow = countInkByRow(component);
  const contactY = least(range(component.top + LETTER_HEIGHT, component.bottom - LETTER_HEIGHT), (y) =>
    inkByRow.get(y),
  );
  if (inkByRow.get(contactY) > MAX_CONTACT_WIDTH) return [component];

  const upperRuns = component.runs.filter((run) => run.top < contactY);
  const lowerRuns = component.runs.filter((run) => run.top >= contactY);
  return [...connectRuns(upperRuns), ...connectRuns(lowerRuns)].flatMap(splitTouchingLines);
}

/** Only a headline joins printed letters into a wide shape. A wide shape without one is a signature or a drawing. */
function isDrawing(component) {
  if (getHeight(component) > MAX_GLYPH_HEIGHT) return true;
  const width = getWidth(component);
  return (
    width >= MIN_SCRIBBLE_WIDTH && Math.max(...countInkByRow(component).values()) < MAX_SCRIBBLE_ROW_COVERAGE * width
  );
}

/**
 * Sorts a page's ink into drawings and glyphs. A glyph is one connected piece of text: a dot, a digit, or the letters
 * that share a headline. Its `centerY` is its centre of mass.
 */
export function findGlyphs({ darkness, chroma }) {
  const components = findComponents(darkness, MIN_TEXT_DARKNESS)
    .flatMap(splitTouchingLines)
    .filter((component) => component.area >= MIN_GLYPH_AREA);
  const drawings = components.filter(isDrawing);
  const glyphs = components
    .filter((component) => !drawings.includes(component))
    .map((component) => ({
      ...component,
      centerY: sum(component.runs, (run) => run.top * getWidth(run)) / component.area,
      headline: findHeadline(component),
      isColored: calculateMeanValue(chroma, component) >= MIN_COLORED_CHROMA,
    }));
  return { glyphs, drawings };
}
