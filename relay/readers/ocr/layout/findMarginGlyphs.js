import { least, min, sum } from 'd3-array';
import { getVerticalGap, getWidth } from '../imaging/box.js';
import { LETTER_HEIGHT } from '../imaging/rectifyPage.js';
import { findSegments, measureVerticalOffset } from './findSegments.js';

const MAX_MARGIN_WIDTH_FRACTION = 0.28;
const MIN_GUTTER_WIDTH = 0.9 * LETTER_HEIGHT;
const EDGE_TOLERANCE = 0.6 * LETTER_HEIGHT;
const MAX_CROSSING_RATIO = 0.4;
const MAX_ALIGNED_OFFSET = 0.3 * LETTER_HEIGHT;
const MIN_LABEL_HEIGHT = 0.85 * LETTER_HEIGHT;

/** Many lines start at the body's left edge, and few cross it. */
function isLeftEdge(x, segments) {
  const startCount = segments.filter((segment) => Math.abs(segment.left - x) <= EDGE_TOLERANCE).length;
  const crossingCount = segments.filter(
    ({ left, right }) => left < x - EDGE_TOLERANCE && right > x - EDGE_TOLERANCE,
  ).length;
  return crossingCount <= MAX_CROSSING_RATIO * startCount;
}

function resemblesLabel(segment, bodySegments) {
  const neighbor = least(
    bodySegments.filter((other) => getVerticalGap(segment, other) < 0),
    (other) => other.left,
  );
  return (
    segment.letters.some((letter) => letter.bottom - (letter.headlineY ?? letter.top) >= MIN_LABEL_HEIGHT) &&
    (!neighbor || measureVerticalOffset(segment, neighbor) <= MAX_ALIGNED_OFFSET)
  );
}

/**
 * Returns the set of glyphs in the endorsement column, left of the body. Item numbers and labels can stand there too.
 * They are black, of the body's size and on its baselines, as only a few endorsements are by chance.
 */
export function findMarginGlyphs(glyphs, pageWidth) {
  const maxMarginWidth = MAX_MARGIN_WIDTH_FRACTION * pageWidth;
  const segments = findSegments(glyphs, MIN_GUTTER_WIDTH);
  const lineStarts = segments.filter((segment) => segment.right > maxMarginWidth).map((segment) => segment.left);
  const bodyLeft = min(lineStarts.filter((x) => x <= maxMarginWidth && isLeftEdge(x, segments))) ?? 0;

  const outerSegments = segments.filter((segment) => segment.right <= bodyLeft);
  const bodySegments = segments.filter((segment) => segment.right > bodyLeft);
  const blackSegments = outerSegments.filter((segment) => !segment.letters.some((letter) => letter.isColored));
  const labels = blackSegments.filter((segment) => resemblesLabel(segment, bodySegments));
  const hasLabels = sum(labels, getWidth) > (2 / 3) * sum(blackSegments, getWidth);

  const marginSegments = outerSegments.filter((segment) => !(hasLabels && labels.includes(segment)));
  return new Set(marginSegments.flatMap((segment) => [...segment.letters, ...segment.marks]));
}
