import { groups, sort } from 'd3-array';
import { getCenterY, isCenterInside } from '../imaging/box.js';
import { LETTER_HEIGHT_PIXELS } from '../imaging/letterHeight.js';
import { fillBox } from '../imaging/plane.js';
import { createSegmentImage } from './createSegmentImage.js';
import { discardOutliers } from './discardOutliers.js';
import { eraseRules } from './eraseRules.js';
import { eraseSeals } from './eraseSeals.js';
import { findGlyphs } from './findGlyphs.js';
import { findMarginGlyphs } from './findMarginGlyphs.js';
import { findRules } from './findRules.js';
import { findSegments } from './findSegments.js';
import { findStampBand } from './findStampBand.js';
import { findTables } from './findTables.js';
import { groupSegmentsIntoLines } from './groupSegmentsIntoLines.js';
import { splitAtColorChanges } from './splitAtColorChanges.js';

/** A wider gap separates columns, not the words of justified text. */
const MAX_WORD_GAP_PIXELS = 2.2 * LETTER_HEIGHT_PIXELS;

/** Erases everything but text from page, and returns its glyphs, its tables, and the boxes that occlude text. */
function separateTextFromGraphics(page) {
  const stampBand = findStampBand(page.intensity);
  if (stampBand) fillBox(page.intensity, stampBand, 0);
  const rules = findRules(page.intensity);
  eraseRules(page.intensity, rules);
  const seals = eraseSeals(page);
  const { glyphs, graphics } = findGlyphs(page);
  return { glyphs, tables: findTables(rules, glyphs, page.intensity), occluders: [...seals, ...graphics] };
}

/**
 * Divides a rectified page into `segmentImages`, and modifies its planes. `blocks` and `marginLines` have the shape
 * that they have in a RecognizedPage, but each line holds `segmentIndexes` instead of words.
 */
export function analyzeLayout(page) {
  const { glyphs, tables, occluders } = separateTextFromGraphics(page);
  const segmentImages = [];

  function createLine(lineSegments) {
    const segmentIndexes = [];
    for (const segment of lineSegments.flatMap(splitAtColorChanges)) {
      segmentIndexes.push(segmentImages.length);
      segmentImages.push(createSegmentImage(segment, page.intensity, occluders));
    }
    return { kind: 'line', centerY: getCenterY(lineSegments[0].letters[0]), segmentIndexes };
  }

  function createRegionLines(regionGlyphs) {
    const segments = discardOutliers(findSegments(regionGlyphs, MAX_WORD_GAP_PIXELS), glyphs);
    return groupSegmentsIntoLines(segments).map(createLine);
  }

  function createCell(cellBox) {
    const { columnIndex, columnSpan, rowSpan } = cellBox;
    const cellGlyphs = glyphs.filter((glyph) => isCenterInside(glyph, cellBox));
    const lines = groupSegmentsIntoLines(findSegments(cellGlyphs, MAX_WORD_GAP_PIXELS)).map(createLine);
    return { lines, columnIndex, columnSpan, rowSpan };
  }

  function createTable(table) {
    const rows = groups(table.cells, (cell) => cell.rowIndex).map(([, cells]) => cells.map(createCell));
    return { kind: 'table', centerY: getCenterY(table), rows };
  }

  const nonTableGlyphs = glyphs.filter((glyph) => !tables.some((table) => isCenterInside(glyph, table)));
  const marginGlyphs = findMarginGlyphs(nonTableGlyphs, page.intensity.width);
  const bodyLines = createRegionLines(nonTableGlyphs.filter((glyph) => !marginGlyphs.has(glyph)));
  const blocks = sort([...bodyLines, ...tables.map(createTable)], (block) => block.centerY);
  return { blocks, marginLines: createRegionLines([...marginGlyphs]), segmentImages };
}
