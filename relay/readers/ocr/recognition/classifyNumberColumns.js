import { median, sort } from 'd3-array';
import { getCenterX, getCenterY, getHeight, getWidth } from '../imaging/box.js';
import { groupIntoColumns } from './groupIntoColumns.js';
import { isDot } from './isDot.js';
import { splitTouchingPoints } from './splitTouchingPoints.js';

const MIN_DIGIT_HEIGHT_IN_LETTERS = 0.6;
const MAX_POINT_SIZE_IN_LETTERS = 0.5;
const MIN_SLASH_DEPTH_IN_LETTERS = 0.15;
const MIN_SLASH_HEIGHT_IN_DIGITS = 1.3;

/** Kerning moves a point's centre at most this far into a digit's box. A dot further inside is part of the digit. */
const MAX_KERNING_IN_LETTERS = 0.1;

/** As groupIntoColumns, except that each of points that kerning has moved under a digit's edge stays a column. */
function separateKernedPoints(glyphs, points, letterHeight) {
  const maxKerning = MAX_KERNING_IN_LETTERS * letterHeight;
  const isInsideGlyph = (x) =>
    glyphs.some((glyph) => !points.includes(glyph) && x > glyph.left + maxKerning && x < glyph.right - maxKerning);
  const separatePoints = points.filter((point) => !isInsideGlyph(getCenterX(point)));
  const otherGlyphs = glyphs.filter((glyph) => !separatePoints.includes(glyph));
  return sort([...groupIntoColumns(otherGlyphs), ...groupIntoColumns(separatePoints)], getCenterX);
}

/** Returns a number's columns, each with its `shape`: 0 for any digit, a slash, a point (also for a comma) or a dash. */
export function classifyNumberColumns(wordGlyphs, segmentImage) {
  const { letterHeight } = segmentImage;
  const glyphs = splitTouchingPoints(wordGlyphs, segmentImage);
  const isTall = (column) => getHeight(column) >= MIN_DIGIT_HEIGHT_IN_LETTERS * letterHeight;
  const tallColumns = groupIntoColumns(glyphs).filter(isTall);
  const digitHeight = median(tallColumns, getHeight);
  const baseline = median(tallColumns, (column) => column.bottom);
  const maxPointSize = MAX_POINT_SIZE_IN_LETTERS * letterHeight;
  const isOnBaseline = (box) => getCenterY(box) >= baseline - maxPointSize / 2;

  function classifyColumn(column) {
    const isDescending = column.bottom >= baseline + MIN_SLASH_DEPTH_IN_LETTERS * letterHeight;
    if (isOnBaseline(column) && getWidth(column) <= maxPointSize) return '.';
    if (isDescending && getHeight(column) >= MIN_SLASH_HEIGHT_IN_DIGITS * digitHeight) return '/';
    return isTall(column) ? '0' : '-';
  }

  const points = glyphs.filter((glyph) => isOnBaseline(glyph) && isDot(glyph, letterHeight));
  const columns = separateKernedPoints(glyphs, points, letterHeight);
  return columns.map((column) => ({ ...column, shape: classifyColumn(column) }));
}
