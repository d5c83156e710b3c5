import { getHeight, getWidth } from '../imaging/box.js';
import { groupIntoColumns } from './groupIntoColumns.js';

const MIN_BAR_WIDTH_IN_LETTERS = 0.5;
const MAX_BAR_HEIGHT_IN_LETTERS = 0.25;

/** The equals sign of ৫০০/= follows more closely, and belongs to its sum. */
const MIN_SPACE_WIDTH_IN_LETTERS = 0.25;

function isEqualsSign({ glyphs }, letterHeight) {
  const isBar = (glyph) =>
    getWidth(glyph) >= MIN_BAR_WIDTH_IN_LETTERS * letterHeight &&
    getHeight(glyph) <= MAX_BAR_HEIGHT_IN_LETTERS * letterHeight;
  return glyphs.length === 2 && glyphs.every(isBar);
}

/**
 * The Bangla models have no equals sign, and output a letter or a digit for it. This detects it by its shape, and returns
 * the parts of a SegmentImage from left to right, as `{ glyphs, isEqualsSign }`.
 */
export function splitAtEqualsSigns({ glyphs, letterHeight }) {
  const parts = [];
  let previousRight = -Infinity;
  for (const column of groupIntoColumns(glyphs)) {
    const isAfterSpace = column.left - previousRight >= MIN_SPACE_WIDTH_IN_LETTERS * letterHeight;
    const isSign = isAfterSpace && isEqualsSign(column, letterHeight);
    if (parts.at(-1)?.isEqualsSign !== isSign) parts.push({ glyphs: [], isEqualsSign: isSign });
    parts.at(-1).glyphs.push(...column.glyphs);
    previousRight = column.right;
  }
  return parts;
}
