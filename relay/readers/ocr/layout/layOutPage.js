import { groups, sort } from 'd3-array';
import { getCenterY, isCenterInside } from '../imaging/box.js';
import { fillBox } from '../imaging/plane.js';
import { LETTER_HEIGHT } from '../imaging/rectifyPage.js';
import { createStrip } from './createStrip.js';
import { discardOutliers } from './discardOutliers.js';
import { eraseRules } from './eraseRules.js';
import { eraseSeals } from './eraseSeals.js';
import { findGlyphs } from './findGlyphs.js';
import { findMarginGlyphs } from './findMarginGlyphs.js';
import { findRules } from './findRules.js';
import { findSegments, groupSegmentsIntoLines, splitAtInkChanges } from './findSegments.js';
import { findStampBand } from './findStampBand.js';
import { findTables } from './findTables.js';

const MAX_WORD_GAP = 2.2 * LETTER_HEIGHT;

/**
 * Cuts a rectified page into strips of text, erasing from its planes what is not text. `blocks` and `marginLines` have
 * the shape that they have in a RecognizedPage, but each line holds `stripIndexes` in place of words.
 */
export function layOutPage(page) {
  const { darkness } = page;
  const stampBand = findStampBand(darkness);
  if (stampBand) fillBox(darkness, stampBand, 0);
  const rules = findRules(darkness);
  eraseRules(darkness, rules);
  const seals = eraseSeals(page);
  const { glyphs, drawings } = findGlyphs(page);
  const tables = findTables(rules, darkness);

  const selectGlyphsInside = (box) => glyphs.filter((glyph) => isCenterInside(glyph, box));
  const findFreeSegments = (regionGlyphs) => discardOutliers(findSegments(regionGlyphs, MAX_WORD_GAP), glyphs);

  const strips = [];
  function layOutLines(regionSegments) {
    return groupSegmentsIntoLines(regionSegments).map((line) => {
      const segments = line.flatMap(splitAtInkChanges);
      const stripIndexes = segments.map((_, index) => strips.length + index);
      strips.push(...segments.map((segment) => createStrip(segment, darkness, [...seals, ...drawings])));
      return { kind: 'line', centerY: getCenterY(segments[0].letters[0]), stripIndexes };
    });
  }

  function layOutTable(table) {
    const rows = groups(table.cells, (cell) => cell.rowIndex).map(([, cells]) =>
      cells.map((cell) => ({
        lines: layOutLines(findSegments(selectGlyphsInside(cell), MAX_WORD_GAP)),
        columnIndex: cell.columnIndex,
        columnSpan: cell.columnSpan,
        rowSpan: cell.rowSpan,
      })),
    );
    return { kind: 'table', centerY: getCenterY(table), rows };
  }

  const freeGlyphs = glyphs.filter((glyph) => !tables.some((table) => isCenterInside(glyph, table)));
  const marginGlyphs = findMarginGlyphs(freeGlyphs, darkness.width);
  const bodyLines = layOutLines(findFreeSegments(freeGlyphs.filter((glyph) => !marginGlyphs.has(glyph))));
  const blocks = sort([...bodyLines, ...tables.map(layOutTable)], (block) => block.centerY);
  return { blocks, marginLines: layOutLines(findFreeSegments([...marginGlyphs])), strips };
}
