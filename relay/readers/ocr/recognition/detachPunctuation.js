import { getHeight, getWidth } from '../imaging/box.js';
import { groupIntoColumns } from './assignGlyphs.js';

const MIN_DANDA_HEIGHT_IN_LETTERS = 0.8;
const MAX_DANDA_ASPECT_RATIO = 0.28;
const MIN_DANDA_FILL_FRACTION = 0.72;
const MAX_DOT_SIZE_IN_LETTERS = 0.4;

const LEADING_NUMBER = /^\P{L}*\p{Nd}/u; // :৪১৯
const TRAILING_NUMBER = /\p{Nd}\P{L}*$/u; // 241।

function isDanda(column, letterHeight) {
  const [width, height] = [getWidth(column), getHeight(column)];
  return (
    height >= MIN_DANDA_HEIGHT_IN_LETTERS * letterHeight &&
    width <= MAX_DANDA_ASPECT_RATIO * height &&
    column.glyphs[0].area >= MIN_DANDA_FILL_FRACTION * width * height
  );
}

function isColon({ glyphs }, letterHeight) {
  return (
    glyphs.length === 2 &&
    glyphs.every((dot) => Math.max(getWidth(dot), getHeight(dot)) <= MAX_DOT_SIZE_IN_LETTERS * letterHeight)
  );
}

/**
 * The models read a colon before a number, or a danda after it, as one more digit. This finds both by their shape and
 * returns them as `prefix` and `suffix`, with the `word` between them. A text that lacked them loses its confidence.
 */
export function detachPunctuation(word, letterHeight) {
  const { text, confidence } = word;
  const columns = groupIntoColumns(word.glyphs);
  const prefix = LEADING_NUMBER.test(text) && isColon(columns[0], letterHeight) ? ':' : '';
  const suffix =
    (columns.length === 1 || TRAILING_NUMBER.test(text)) && isDanda(columns.at(-1), letterHeight) ? '।' : '';
  const glyphs = columns.slice(prefix.length, columns.length - suffix.length).flatMap((column) => column.glyphs);

  const isRead = text.startsWith(prefix) && text.endsWith(suffix);
  const reading = isRead
    ? { text: text.slice(prefix.length, text.length - suffix.length), confidence }
    : { text, confidence: 0 };
  return { prefix, suffix, word: { ...word, ...reading, glyphs } };
}
