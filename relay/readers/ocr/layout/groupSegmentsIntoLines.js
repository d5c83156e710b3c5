import { least, sort } from 'd3-array';
import { getVerticalGap } from '../imaging/box.js';
import { LETTER_HEIGHT_PIXELS } from '../imaging/letterHeight.js';
import { calculateCentroidY, LOCAL_LETTER_COUNT, measureVerticalOffset } from './segment.js';

const MAX_VERTICAL_OFFSET_PIXELS = 0.7 * LETTER_HEIGHT_PIXELS;

/** Returns lines from top to bottom, each an array of segments from left to right. */
export function groupSegmentsIntoLines(segments) {
  const lines = [];
  for (const segment of sort(segments, (box) => box.left)) {
    const measureOffset = (line) => measureVerticalOffset(line.at(-1), segment);
    const overlappingLines = lines.filter((line) => getVerticalGap(line.at(-1), segment) < 0);
    const nearestLine = least(overlappingLines, measureOffset);
    if (nearestLine && measureOffset(nearestLine) <= MAX_VERTICAL_OFFSET_PIXELS) nearestLine.push(segment);
    else lines.push([segment]);
  }
  return sort(lines, ([firstSegment]) => calculateCentroidY(firstSegment.letters.slice(0, LOCAL_LETTER_COUNT)));
}
