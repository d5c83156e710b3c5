import { group, least, range, rollup, sum } from 'd3-array';
import { getHeight, getHorizontalGap, getWidth } from '../imaging/box.js';
import { calculateMeanValue, connectRuns, findComponents } from '../imaging/components.js';
import { LETTER_HEIGHT } from '../imaging/rectifyPage.js';
import { MIN_COLORED_CHROMA, MIN_TEXT_DARKNESS } from './inkThresholds.js';

const MIN_GLYPH_AREA = 5;
const MAX_GLYPH_HEIGHT = 4 * LETTER_HEIGHT;
const MAX_SINGLE_LINE_HEIGHT = 2.3 * LETTER_HEIGHT;
const MAX_CONTACT_WIDTH = 0.5 * LETTER_HEIGHT;
const MIN_HEADLINE_LENGTH = 1.3 * LETTER_HEIGHT;
const MAX_DOT_SIZE = 0.4 * LETTER_HEIGHT;
const MAX_LEADER_GAP = 0.75 * LETTER_HEIGHT;
const MIN_LEADER_DOT_COUNT = 3;
const MIN_SIGNATURE_WIDTH = 3 * LETTER_HEIGHT;
const MIN_SIGNATURE_HEIGHT = 1.4 * LETTER_HEIGHT;

function countInkByRow({ runs }) {
  return rollup(
    runs,
    (rowRuns) => sum(rowRuns, getWidth),
    (run) => run.top,
  );
}

/** In tightly set text a descender touches the line below. The contact is the thinnest row between the lines. */
function splitTouchingLines(component) {
  const isBracket = getWidth(component) < MIN_HEADLINE_LENGTH;
  if (isBracket || getHeight(component) <= MAX_SINGLE_LINE_HEIGHT) return [component];

  const inkByRow = countInkByRow(component);
  const contactY = least(range(component.top + LETTER_HEIGHT, component.bottom - LETTER_HEIGHT), (y) =>
    inkByRow.get(y),
  );
  if (inkByRow.get(contactY) > MAX_CONTACT_WIDTH) return [component];

  const upperRuns = component.runs.filter((run) => run.top < contactY);
  const lowerRuns = component.runs.filter((run) => run.top >= contactY);
  return [...connectRuns(upperRuns), ...connectRuns(lowerRuns)].flatMap(splitTouchingLines);
}

function isDrawing(shape) {
  const isLarge = getWidth(shape) >= MIN_SIGNATURE_WIDTH && getHeight(shape) >= MIN_SIGNATURE_HEIGHT;
  const isSignature = isLarge && shape.isColored && shape.headlineY === null;
  return isSignature || getHeight(shape) > MAX_GLYPH_HEIGHT;
}

/** The dots of a line to be filled in would be read as decimal points. */
function findLeaderDots(shapes) {
  const dots = shapes.filter((shape) => Math.max(getWidth(shape), getHeight(shape)) <= MAX_DOT_SIZE);
  const dotsByRow = group(dots, (dot) => Math.round(dot.centerY));
  return dots.filter((dot) => {
    const levelDots = [-1, 0, 1].flatMap((offset) => dotsByRow.get(Math.round(dot.centerY) + offset) ?? []);
    return levelDots.filter((other) => getHorizontalGap(dot, other) <= MAX_LEADER_GAP).length >= MIN_LEADER_DOT_COUNT;
  });
}

function findHeadlineY(component) {
  const minLength = Math.max(MIN_HEADLINE_LENGTH, getWidth(component) / 3);
  const maxY = component.bottom - Math.min(0.8 * LETTER_HEIGHT, 0.85 * getHeight(component));
  return component.runs.find((run) => getWidth(run) >= minLength && run.top <= maxY)?.top ?? null;
}

/**
 * Sorts a page's ink into drawings and glyphs. A glyph is one connected piece of text: a dot, a digit, or the letters
 * that share a headline. Its `centerY` is its centre of mass.
 */
export function findGlyphs({ darkness, chroma }) {
  const shapes = findComponents(darkness, MIN_TEXT_DARKNESS)
    .flatMap(splitTouchingLines)
    .filter((component) => component.area >= MIN_GLYPH_AREA)
    .map((component) => ({
      ...component,
      centerY: sum(component.runs, (run) => run.top * getWidth(run)) / component.area,
      headlineY: findHeadlineY(component),
      isColored: calculateMeanValue(chroma, component) >= MIN_COLORED_CHROMA,
    }));
  const drawings = shapes.filter(isDrawing);
  const excludedShapes = new Set([...drawings, ...findLeaderDots(shapes)]);
  return { glyphs: shapes.filter((shape) => !excludedShapes.has(shape)), drawings };
}
