import { BREAK } from './token.js';

const AXES = [
  { position: 'x', size: 'width' },
  { position: 'y', size: 'height' },
];

/** A line that had room for the next word within this part of the longest line was ended by the writer. */
const FULL_LINE_RATIO = 0.88;

/** On a page of short lines, even the longest is not full. */
const MIN_FULL_LINE_CHARACTER_COUNT = 60;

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
export function measurePage(lines) {
  const [horizontal, vertical] = AXES.map((axis) => {
    const [longest = 0, secondLongest = longest] = lines
      .map((line) => measureExtent(line.words, axis))
      .sort((left, right) => right - left);
    // A mark in the margin can lengthen one line.
    return { axis, fullLength: secondLongest };
  });
  const { axis, fullLength } = horizontal.fullLength >= vertical.fullLength ? horizontal : vertical;

  const characterWidths = lines
    .flatMap((line) => line.words.map((word) => word.boundingBox[axis.size] / word.text.length))
    .sort((left, right) => left - right);
  const characterWidth = characterWidths[Math.floor(characterWidths.length / 2)];
  return { axis, characterWidth, fullLength: Math.max(fullLength, characterWidth * MIN_FULL_LINE_CHARACTER_COUNT) };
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
