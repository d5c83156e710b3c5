import { joinText } from './tokens/token.js';

function clampFraction(value) {
  return Math.min(1, Math.max(0, value));
}

function calculateBoundingBox(boxes) {
  const x = clampFraction(Math.min(...boxes.map((box) => box.x)));
  const y = clampFraction(Math.min(...boxes.map((box) => box.y)));
  const right = clampFraction(Math.max(...boxes.map((box) => box.x + box.width)));
  const bottom = clampFraction(Math.max(...boxes.map((box) => box.y + box.height)));
  return { x, y, width: right - x, height: bottom - y };
}

/** Signs do not count, because OCR often has low confidence in an isolated comma or danda. */
export function isReadClearly(tokens) {
  return tokens.every((token) => token.key === '' || token.words.every((word) => !word.isUncertain));
}

/** Returns the Field for tokens, or null for none. A value that spans two pages is located on the first. */
export function createField(tokens, isClear = isReadClearly(tokens)) {
  const words = tokens.flatMap((token) => token.words);
  if (words.length === 0) return null;
  const { pageNumber } = words[0];
  return {
    text: joinText(tokens),
    pageNumber,
    extractionStatus: isClear ? 'clear' : 'uncertain',
    boundingBox: calculateBoundingBox(
      words.filter((word) => word.pageNumber === pageNumber).map((word) => word.boundingBox),
    ),
  };
}

export function createUncertainField(tokens) {
  return createField(tokens, false);
}

export function createIllegibleField(tokens) {
  return { ...createField(tokens), text: '', extractionStatus: 'illegible' };
}

export function markUncertain(field) {
  return field?.extractionStatus === 'clear' ? { ...field, extractionStatus: 'uncertain' } : field;
}

export function markClear(field) {
  return { ...field, extractionStatus: 'clear' };
}
