import { greatest, max, sort } from 'd3-array';
import { BREAK } from './token.js';

const AXES = [
  { position: 'x', size: 'width' },
  { position: 'y', size: 'height' },
];

/** A line that had room for the next word within this part of the longest line was ended by the writer. */
const FULL_LINE_RATIO = 0.88;

/** Several lines of about the same length are wrapped prose. On a form, even the longest line may not be full. */
const MIN_PROSE_LINE_COUNT = 5;
const MIN_PROSE_LINE_CHARACTER_COUNT = 40;
const MIN_FORM_LINE_CHARACTER_COUNT = 60;

/** Justified text stretches a space to about two characters. */
const MIN_COLUMN_GAP_CHARACTER_COUNT = 4;

/** Returns where the words start and end on the axis of reading. */
export function measureSpan(words, { position, size }) {
  const starts = words.map(({ boundingBox }) => boundingBox[position]);
  const ends = words.map(({ boundingBox }) => boundingBox[position] + boundingBox[size]);
  return { start: Math.min(...starts), end: Math.max(...ends) };
}

function measureExtent(words, axis) {
  const { start, end } = measureSpan(words, axis);
  return end - start;
}

/** Boxes are fractions of the page as uploaded, so the lines of a sideways photo run along y. */
function findReadingAxis(lines) {
  return greatest(AXES, (axis) => max(lines, (line) => measureExtent(line.words, axis)) ?? 0);
}

/** Returns the upper median, which a few misread words do not move. */
function measureCharacterWidth(lines, axis) {
  const words = lines.flatMap((line) => line.words);
  const widths = sort(words.map((word) => word.boundingBox[axis.size] / word.text.length));
  return widths[Math.floor(widths.length / 2)];
}

/** Returns the axis of reading, and the width of a character and the length of a full line as fractions of the page. */
export function measurePage(lines) {
  const axis = findReadingAxis(lines);
  const characterWidth = measureCharacterWidth(lines, axis);
  const lengths = sort(lines.map((line) => measureExtent(line.words, axis))).reverse();

  // A mark in the margin can lengthen one line, so the second longest is the reference.
  const referenceLength = lengths[1] ?? lengths[0];
  const hasProse = lengths[MIN_PROSE_LINE_COUNT - 1] > referenceLength * FULL_LINE_RATIO;
  const minLength = characterWidth * (hasProse ? MIN_PROSE_LINE_CHARACTER_COUNT : MIN_FORM_LINE_CHARACTER_COUNT);
  return { axis, characterWidth, fullLength: Math.max(referenceLength, minLength) };
}

export function measureLineBreak(previousLine, line, { axis, fullLength }) {
  if (!previousLine) return BREAK.paragraph;
  const filledLength = measureExtent(previousLine.words, axis) + line.words[0].boundingBox[axis.size];
  return filledLength < fullLength * FULL_LINE_RATIO ? BREAK.paragraph : BREAK.wrap;
}

/** Returns the space between two words, in character widths. */
export function measureGap(previousWord, word, { axis, characterWidth }) {
  const wordsLength = previousWord.boundingBox[axis.size] + word.boundingBox[axis.size];
  return (measureExtent([previousWord, word], axis) - wordsLength) / characterWidth;
}

export function measureWordBreak(previousWord, word, pageMetrics) {
  return measureGap(previousWord, word, pageMetrics) > MIN_COLUMN_GAP_CHARACTER_COUNT ? BREAK.column : BREAK.none;
}
