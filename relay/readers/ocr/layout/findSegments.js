import { least, sort } from 'd3-array';
import { getBoundingBox, getHeight, getHorizontalGap, getVerticalGap, getWidth } from '../imaging/box.js';
import { LETTER_HEIGHT_PIXELS } from '../imaging/letterHeight.js';
import { groupSegmentsIntoLines } from './groupSegmentsIntoLines.js';
import { calculateCentroidY, calculateLocalCentroidY, createSegment, isLetter, LOCAL_LETTER_COUNT } from './segment.js';

/** An offset is the vertical distance between a glyph's centroid and that of its segment. */
const MAX_LETTER_OFFSET_PIXELS = 0.55 * LETTER_HEIGHT_PIXELS;
const MAX_MARK_OFFSET_PIXELS = 1.15 * LETTER_HEIGHT_PIXELS;

/** A lower glyph may be a comma, which follows its segment within MAX_COMMA_GAP_PIXELS. */
const MIN_FULL_LETTER_HEIGHT_PIXELS = 0.8 * LETTER_HEIGHT_PIXELS;
const MAX_COMMA_GAP_PIXELS = 0.5 * LETTER_HEIGHT_PIXELS;

/** A narrower mark is a dot, which is noise beyond MAX_DOT_GAP_PIXELS from a letter. */
const MIN_DASH_WIDTH_PIXELS = 0.35 * LETTER_HEIGHT_PIXELS;
const MAX_DOT_GAP_PIXELS = 0.9 * LETTER_HEIGHT_PIXELS;

/** Appends each letter, from left to right, to the segment whose end is vertically nearest. */
function linkLetters(letters, maxGapPixels) {
  const segments = [];
  for (const letter of sort(letters, (glyph) => glyph.left)) {
    const measureOffset = (segment) =>
      Math.abs(letter.centroidY - calculateCentroidY(segment.letters.slice(-LOCAL_LETTER_COUNT)));
    const candidates = segments.filter(
      (segment) =>
        letter.left - segment.right <= maxGapPixels && getVerticalGap(segment, letter) <= MAX_LETTER_OFFSET_PIXELS,
    );
    const nearestSegment = least(candidates, measureOffset);
    if (nearestSegment && measureOffset(nearestSegment) <= MAX_LETTER_OFFSET_PIXELS) {
      Object.assign(nearestSegment, getBoundingBox([nearestSegment, letter]));
      nearestSegment.letters.push(letter);
    } else {
      segments.push(createSegment([letter]));
    }
  }
  return segments;
}

/** Returns the segment that a mark belongs to, or undefined. */
function findParentSegment(mark, segments, maxGapPixels) {
  const measureOffset = (segment) => Math.abs(mark.centroidY - calculateLocalCentroidY(segment, mark));
  const candidates = segments.filter(
    (segment) =>
      getHorizontalGap(segment, mark) <= maxGapPixels &&
      getVerticalGap(segment, mark) <= LETTER_HEIGHT_PIXELS &&
      measureOffset(segment) <= MAX_MARK_OFFSET_PIXELS,
  );
  return least(candidates, (segment) => measureOffset(segment) + Math.max(0, getHorizontalGap(segment, mark)));
}

/** A comma or a detached vowel sign can be as tall as a small letter, and then forms a segment of its own. */
function isTallMark(letter, widerSegments) {
  const maxGapPixels = getHeight(letter) < MIN_FULL_LETTER_HEIGHT_PIXELS ? MAX_COMMA_GAP_PIXELS : 0;
  return findParentSegment(letter, widerSegments, maxGapPixels) !== undefined;
}

/** A low stroke, such as that of ং, can start a new segment in the middle of a line. */
function mergeAdjacentSegments(lineSegments, maxGapPixels) {
  const mergedSegments = [];
  for (const segment of lineSegments) {
    const isAdjacent = mergedSegments.length > 0 && segment.left - mergedSegments.at(-1).right <= maxGapPixels;
    const previousLetters = isAdjacent ? mergedSegments.pop().letters : [];
    mergedSegments.push(createSegment([...previousLetters, ...segment.letters]));
  }
  return mergedSegments;
}

function attachMark(mark, segments, maxDashGapPixels) {
  const maxGapPixels = getWidth(mark) < MIN_DASH_WIDTH_PIXELS ? MAX_DOT_GAP_PIXELS : maxDashGapPixels;
  const segment = findParentSegment(mark, segments, maxGapPixels);
  if (segment?.letters.some((letter) => getHorizontalGap(letter, mark) <= maxGapPixels)) segment.marks.push(mark);
}

/** Groups glyphs into Segments with no gap wider than maxGapPixels. A mark far from every letter is discarded. */
export function findSegments(glyphs, maxGapPixels) {
  const marks = glyphs.filter((glyph) => !isLetter(glyph));
  const candidates = linkLetters(glyphs.filter(isLetter), maxGapPixels);
  const textSegments = [];
  for (const candidate of sort(candidates, (segment) => -getWidth(segment))) {
    if (candidate.letters.every((letter) => isTallMark(letter, textSegments))) marks.push(...candidate.letters);
    else textSegments.push(candidate);
  }

  const segments = groupSegmentsIntoLines(textSegments).flatMap((line) => mergeAdjacentSegments(line, maxGapPixels));
  for (const mark of marks) attachMark(mark, segments, maxGapPixels);
  return segments;
}
