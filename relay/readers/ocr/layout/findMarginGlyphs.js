import { quantile } from 'd3-array';
import { getVerticalGap, getWidth } from '../imaging/box.js';
import { LETTER_HEIGHT } from '../imaging/rectifyPage.js';
import { findSegments, measureVerticalOffset } from './findSegments.js';

const MAX_MARGIN_WIDTH_FRACTION = 0.28;
const MIN_GUTTER_WIDTH = 0.9 * LETTER_HEIGHT;
const BODY_LEFT_QUANTILE = 0.2;
const MAX_ALIGNED_OFFSET = 0.2 * LETTER_HEIGHT;
const MIN_ALIGNED_FRACTION = 0.5;

function isAligned(segment, otherSegments) {
  return otherSegments.some(
    (other) => getVerticalGap(segment, other) < 0 && measureVerticalOffset(segment, other) <= MAX_ALIGNED_OFFSET,
  );
}

/**
 * Returns the set of glyphs in the endorsement column, left of the body. Item numbers and labels can stand there too;
 * they are black and share their baselines with the body, as endorsements do only by chance.
 */
export function findMarginGlyphs(glyphs, pageWidth) {
  const maxMarginWidth = MAX_MARGIN_WIDTH_FRACTION * pageWidth;
  const segments = findSegments(glyphs, MIN_GUTTER_WIDTH);
  const wideSegments = segments.filter((segment) => getWidth(segment) > maxMarginWidth);
  const bodyLeft = Math.min(maxMarginWidth, quantile(wideSegments, BODY_LEFT_QUANTILE, (segment) => segment.left) ?? 0);

  const outerSegments = segments.filter((segment) => segment.right <= bodyLeft);
  const bodySegments = segments.filter((segment) => segment.right > bodyLeft);
  const blackSegments = outerSegments.filter((segment) => !segment.letters.some((letter) => letter.isColored));
  const alignedSegments = blackSegments.filter((segment) => isAligned(segment, bodySegments));
  const labelSegments = alignedSegments.length >= MIN_ALIGNED_FRACTION * blackSegments.length ? alignedSegments : [];

  const marginSegments = outerSegments.filter((segment) => !labelSegments.includes(segment));
  return new Set(marginSegments.flatMap((segment) => [...segment.letters, ...segment.marks]));
}
