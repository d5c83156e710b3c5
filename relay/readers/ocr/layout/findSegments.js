import { least, sort, sum } from 'd3-array';
import { getHeight, getHorizontalGap, getVerticalGap, getWidth, uniteBoxes } from '../imaging/box.js';
import { LETTER_HEIGHT } from '../imaging/rectifyPage.js';

const MIN_LETTER_HEIGHT = 0.5 * LETTER_HEIGHT;
const MIN_FULL_LETTER_HEIGHT = 0.8 * LETTER_HEIGHT;
const MIN_LETTER_AREA = 25;
const MAX_LETTER_OFFSET = 0.55 * LETTER_HEIGHT;
const MAX_MARK_OFFSET = 1.15 * LETTER_HEIGHT;
const MAX_LINE_OFFSET = 0.7 * LETTER_HEIGHT;
const MIN_DASH_WIDTH = 0.35 * LETTER_HEIGHT;
const MIN_SPACE_WIDTH = 0.3 * LETTER_HEIGHT;
const MAX_COMMA_GAP = 0.5 * LETTER_HEIGHT;
const MAX_DOT_GAP = 0.9 * LETTER_HEIGHT;
const NEIGHBOR_COUNT = 4;

const isLetter = (glyph) => getHeight(glyph) >= MIN_LETTER_HEIGHT && glyph.area >= MIN_LETTER_AREA;

function calculateCenterY(glyphs) {
  return sum(glyphs, (glyph) => glyph.centerY * glyph.area) / sum(glyphs, (glyph) => glyph.area);
}

/** A line on curled paper bends, so its height is measured at the letters nearest to box. */
function calculateCenterYNear(segment, box) {
  return calculateCenterY(sort(segment.letters, (letter) => getHorizontalGap(letter, box)).slice(0, NEIGHBOR_COUNT));
}

export function measureVerticalOffset(first, second) {
  return Math.abs(calculateCenterYNear(first, second) - calculateCenterYNear(second, first));
}

function chainLetters(letters, maxGap) {
  const segments = [];
  for (const letter of sort(letters, (glyph) => glyph.left)) {
    const measureOffset = (segment) =>
      Math.abs(letter.centerY - calculateCenterY(segment.letters.slice(-NEIGHBOR_COUNT)));
    const openSegments = segments.filter((segment) => letter.left - segment.right <= maxGap);
    const segment = least(openSegments, measureOffset);
    if (segment && measureOffset(segment) <= MAX_LETTER_OFFSET) {
      Object.assign(segment, uniteBoxes([segment, letter]));
      segment.letters.push(letter);
    } else {
      segments.push({ ...uniteBoxes([letter]), letters: [letter] });
    }
  }
  return segments;
}

function findHostSegment(glyph, segments, maxGap) {
  const candidates = segments
    .filter((segment) => getHorizontalGap(segment, glyph) <= maxGap && getVerticalGap(segment, glyph) <= LETTER_HEIGHT)
    .map((segment) => ({ segment, offset: Math.abs(glyph.centerY - calculateCenterYNear(segment, glyph)) }))
    .filter(({ offset }) => offset <= MAX_MARK_OFFSET);
  return least(candidates, ({ segment, offset }) => offset + Math.max(0, getHorizontalGap(segment, glyph)))?.segment;
}

/** A comma or a detached vowel sign can be as tall as a small letter, and then starts a chain of its own. */
function isTallMark(letter, longerChains) {
  const maxGap = getHeight(letter) < MIN_FULL_LETTER_HEIGHT ? MAX_COMMA_GAP : 0;
  return findHostSegment(letter, longerChains, maxGap) !== undefined;
}

/** A low stroke, such as that of ং, can start a new chain that the following letters continue. */
function mergeNeighbors(line, maxGap) {
  const segments = [];
  for (const chain of line) {
    const isNeighbor = chain.left - segments.at(-1)?.right <= maxGap;
    const letters = isNeighbor ? [...segments.pop().letters, ...chain.letters] : chain.letters;
    segments.push({ ...uniteBoxes(letters), letters: sort(letters, (letter) => letter.left), marks: [] });
  }
  return segments;
}

/**
 * Groups glyphs into segments: stretches of one line with no gap wider than maxGap pixels. A segment is a box with its
 * `letters` from left to right and its `marks`, such as dots and vowel signs. A mark far from any letter is dropped.
 */
export function findSegments(glyphs, maxGap) {
  const marks = glyphs.filter((glyph) => !isLetter(glyph));
  const chains = [];
  for (const chain of sort(chainLetters(glyphs.filter(isLetter), maxGap), (segment) => -getWidth(segment))) {
    if (chain.letters.every((letter) => isTallMark(letter, chains))) marks.push(...chain.letters);
    else chains.push(chain);
  }

  const segments = groupSegmentsIntoLines(chains).flatMap((line) => mergeNeighbors(line, maxGap));
  for (const mark of marks) {
    const maxMarkGap = getWidth(mark) < MIN_DASH_WIDTH ? MAX_DOT_GAP : maxGap;
    const segment = findHostSegment(mark, segments, maxMarkGap);
    if (segment?.letters.some((letter) => getHorizontalGap(letter, mark) <= maxMarkGap)) segment.marks.push(mark);
  }
  return segments;
}

/** Cuts a segment where its ink changes colour, so that a value filled in by pen is read at its own size. */
export function splitAtInkChanges(segment) {
  const parts = [];
  for (const letter of segment.letters) {
    const previous = parts.at(-1);
    const isSamePart =
      previous &&
      (previous.letters.at(-1).isColored === letter.isColored || letter.left - previous.right < MIN_SPACE_WIDTH);
    const letters = isSamePart ? [...parts.pop().letters, letter] : [letter];
    parts.push({ ...uniteBoxes(letters), letters, marks: [] });
  }
  for (const mark of segment.marks) least(parts, (part) => getHorizontalGap(part, mark)).marks.push(mark);
  return parts;
}

/** Returns lines from top to bottom, each an array of segments from left to right. */
export function groupSegmentsIntoLines(segments) {
  const lines = [];
  for (const segment of sort(segments, (box) => box.left)) {
    const measureOffset = (line) => measureVerticalOffset(line.at(-1), segment);
    const line = least(
      lines.filter((other) => getVerticalGap(other.at(-1), segment) < 0),
      measureOffset,
    );
    if (line && measureOffset(line) <= MAX_LINE_OFFSET) line.push(segment);
    else lines.push([segment]);
  }
  return sort(lines, (line) => calculateCenterY(line[0].letters.slice(0, NEIGHBOR_COUNT)));
}
