import { getBoxArea, getHeight, getLongSide, getWidth } from '../imaging/box.js';
import { groupIntoColumns } from './groupIntoColumns.js';

const MIN_DANDA_HEIGHT_IN_LETTERS = 0.8;
const MAX_DANDA_ASPECT_RATIO = 0.28;
const MIN_DANDA_FILL_RATIO = 0.72;
const MAX_DOT_SIZE_IN_LETTERS = 0.4;

const LEADING_NUMBER = /^\P{L}*\p{Nd}/u; // :৪১৯
const TRAILING_NUMBER = /\p{Nd}\P{L}*$/u; // 241।

function isDanda(column, letterHeight) {
  return (
    getHeight(column) >= MIN_DANDA_HEIGHT_IN_LETTERS * letterHeight &&
    getWidth(column) <= MAX_DANDA_ASPECT_RATIO * getHeight(column) &&
    column.glyphs[0].area >= MIN_DANDA_FILL_RATIO * getBoxArea(column)
  );
}

function isColon({ glyphs }, letterHeight) {
  return glyphs.length === 2 && glyphs.every((dot) => getLongSide(dot) <= MAX_DOT_SIZE_IN_LETTERS * letterHeight);
}

/**
 * The models recognise a colon before a number, or a danda after it, as one more digit. This detects both by their shape
 * and returns them as `prefix` and `suffix`, with the `word` between them. A text that lacks them gets zero confidence.
 */
export function detachPunctuation(word, letterHeight) {
  const { text } = word;
  const columns = groupIntoColumns(word.glyphs);
  const hasColon = LEADING_NUMBER.test(text) && isColon(columns[0], letterHeight);
  const hasDanda = (columns.length === 1 || TRAILING_NUMBER.test(text)) && isDanda(columns.at(-1), letterHeight);
  const prefix = hasColon ? ':' : '';
  const suffix = hasDanda ? '।' : '';
  const glyphs = columns.slice(prefix.length, columns.length - suffix.length).flatMap((column) => column.glyphs);

  if (!text.startsWith(prefix) || !text.endsWith(suffix)) {
    return { prefix, suffix, word: { ...word, glyphs, confidence: 0 } };
  }
  return { prefix, suffix, word: { ...word, glyphs, text: text.slice(prefix.length, text.length - suffix.length) } };
}
