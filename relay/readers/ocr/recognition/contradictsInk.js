import { median, pairs } from 'd3-array';
import { getCenterY, getHeight, getHorizontalGap, getWidth } from '../imaging/box.js';
import { groupIntoColumns } from './assignGlyphs.js';

const MIN_DIGIT_HEIGHT_IN_LETTERS = 0.6;
const MAX_POINT_SIZE_IN_LETTERS = 0.5;
const MIN_SLASH_DEPTH_IN_LETTERS = 0.15;
const MIN_SLASH_HEIGHT_IN_DIGITS = 1.3;
const MIN_SPACE_WIDTH_IN_LETTERS = 0.55;
const MIN_SIX_ASPECT_RATIO = 0.73;
const MIN_MARK_AREA_IN_LETTERS = 0.02;

const NUMBER = /^\P{L}*\p{Nd}\P{L}*$/u; // (১২.৫)
const INTEGER = /^\p{Nd}+$/u; // ১২৮২৬২
const RAISED_MARK = /ঁ|র্|['"“”A-Za-z]/; // the chandrabindu of চাঁন
const POINT = /[.,](?=.*\p{Nd})/gu; // the point of ১২.৫
const DESCENDING_CHARACTER = /[^\p{Nd}.-]/gu; // a slash, a bracket or a comma
const TALL_CHARACTER = /[^.,-]/g; // a digit, a slash or a bracket

const countMatches = (text, pattern) => text.match(pattern)?.length ?? 0;

/** Spells each column of ink as 0 (tall), a slash (taller and deeper than its neighbours), a point or a dash. */
function spellColumns(columns, letterHeight) {
  const tallColumns = columns.filter((column) => getHeight(column) >= MIN_DIGIT_HEIGHT_IN_LETTERS * letterHeight);
  const digitHeight = median(tallColumns, getHeight);
  const baseline = median(tallColumns, (column) => column.bottom);

  function spellColumn(column) {
    const maxPointSize = MAX_POINT_SIZE_IN_LETTERS * letterHeight;
    const isDescending = column.bottom >= baseline + MIN_SLASH_DEPTH_IN_LETTERS * letterHeight;
    if (getCenterY(column) >= baseline - maxPointSize / 2 && getWidth(column) <= maxPointSize) return '.';
    if (isDescending && getHeight(column) >= MIN_SLASH_HEIGHT_IN_DIGITS * digitHeight) return '/';
    return tallColumns.includes(column) ? '0' : '-';
  }
  return columns.map(spellColumn).join('');
}

function isNumberMissingInk(text, glyphs, letterHeight) {
  const inkText = spellColumns(groupIntoColumns(glyphs), letterHeight);
  return [POINT, TALL_CHARACTER, DESCENDING_CHARACTER].some(
    (pattern) => countMatches(inkText, pattern) > countMatches(text, pattern),
  );
}

/** A model can run two neighbouring numbers together. */
function hasLostSpace(text, glyphs, letterHeight) {
  const gaps = pairs(groupIntoColumns(glyphs), getHorizontalGap);
  return INTEGER.test(text) && gaps.some((gap) => gap >= MIN_SPACE_WIDTH_IN_LETTERS * letterHeight);
}

/** Some fonts draw ১ like a narrow ৬. */
function hasNarrowSix(text, glyphs) {
  const columns = groupIntoColumns(glyphs);
  const isNarrowSix = (column, index) =>
    text[index] === '৬' && getWidth(column) < MIN_SIX_ASPECT_RATIO * getHeight(column);
  return columns.length === text.length && columns.some(isNarrowSix);
}

function isMissingRaisedMark(text, glyphs, letterHeight) {
  const isRaisedMark = (glyph) =>
    glyph.bottom < letterHeight &&
    glyph.area >= Math.max(MIN_MARK_AREA_IN_LETTERS * letterHeight ** 2, (getWidth(glyph) * getHeight(glyph)) / 2);
  return glyphs.some(isRaisedMark) && !RAISED_MARK.test(text);
}

/**
 * Tells whether a word's ink rules out a text: it has a point, digit, slash, space or chandrabindu that the text lacks,
 * or a digit of the wrong width. The models tend to share such a mistake, so a vote alone would confirm it.
 */
export function contradictsInk(text, glyphs, letterHeight) {
  if (!NUMBER.test(text)) return isMissingRaisedMark(text, glyphs, letterHeight);
  return (
    isNumberMissingInk(text, glyphs, letterHeight) ||
    hasLostSpace(text, glyphs, letterHeight) ||
    hasNarrowSix(text, glyphs)
  );
}
