import { least, min, sum } from 'd3-array';
import { getVerticalGap, getWidth } from '../imaging/box.js';
import { LETTER_HEIGHT_PIXELS } from '../imaging/letterHeight.js';
import { findSegments } from './findSegments.js';
import { measureVerticalOffset } from './segment.js';

const MAX_MARGIN_WIDTH_FRACTION = 0.28;
const MIN_GUTTER_WIDTH_PIXELS = 0.9 * LETTER_HEIGHT_PIXELS;
const EDGE_TOLERANCE_PIXELS = 0.6 * LETTER_HEIGHT_PIXELS;

/** The segments that cross the body's left edge, relative to those that start at it. */
const MAX_CROSSING_RATIO = 0.4;
const MAX_LABEL_OFFSET_PIXELS = 0.3 * LETTER_HEIGHT_PIXELS;
const MIN_LABEL_HEIGHT_PIXELS = 0.85 * LETTER_HEIGHT_PIXELS;

/** A few endorsements look like labels by chance, so labels must make up this much of the black text's width. */
const MIN_LABEL_WIDTH_FRACTION = 2 / 3;

function isLeftEdge(x, segments) {
  const outerX = x - EDGE_TOLERANCE_PIXELS;
  const startCount = segments.filter((segment) => Math.abs(segment.left - x) <= EDGE_TOLERANCE_PIXELS).length;
  const crossingCount = segments.filter((segment) => segment.left < outerX && segment.right > outerX).length;
  return crossingCount <= MAX_CROSSING_RATIO * startCount;
}

function findBodyLeft(segments, pageWidth) {
  const maxMarginWidth = MAX_MARGIN_WIDTH_FRACTION * pageWidth;
  const lineStarts = segments.filter((segment) => segment.right > maxMarginWidth).map((segment) => segment.left);
  return min(lineStarts.filter((x) => x <= maxMarginWidth && isLeftEdge(x, segments))) ?? 0;
}

/** A label has the body's letter height and lies on one of its baselines. */
function isLabelCandidate(segment, bodySegments) {
  const overlappingSegments = bodySegments.filter((other) => getVerticalGap(segment, other) < 0);
  const neighbor = least(overlappingSegments, (other) => other.left);
  const hasBodyHeight = segment.letters.some(
    (letter) => letter.bottom - (letter.headlineY ?? letter.top) >= MIN_LABEL_HEIGHT_PIXELS,
  );
  return hasBodyHeight && (!neighbor || measureVerticalOffset(segment, neighbor) <= MAX_LABEL_OFFSET_PIXELS);
}

function findLabels(outerSegments, bodySegments) {
  const blackSegments = outerSegments.filter((segment) => !segment.letters.some((letter) => letter.isColored));
  const candidates = blackSegments.filter((segment) => isLabelCandidate(segment, bodySegments));
  return sum(candidates, getWidth) > MIN_LABEL_WIDTH_FRACTION * sum(blackSegments, getWidth) ? candidates : [];
}

/** Returns the set of glyphs in the endorsement column, left of the body. Outdented item labels belong to the body. */
export function findMarginGlyphs(glyphs, pageWidth) {
  const segments = findSegments(glyphs, MIN_GUTTER_WIDTH_PIXELS);
  const bodyLeft = findBodyLeft(segments, pageWidth);
  const outerSegments = segments.filter((segment) => segment.right <= bodyLeft);
  const bodySegments = segments.filter((segment) => segment.right > bodyLeft);
  const labels = findLabels(outerSegments, bodySegments);
  const marginSegments = outerSegments.filter((segment) => !labels.includes(segment));
  return new Set(marginSegments.flatMap((segment) => [...segment.letters, ...segment.marks]));
}
