import { groups, median } from 'd3-array';
import { expandBox, getHeight, getWidth, isCenterInside, isWithinDistance } from '../imaging/box.js';
import { LETTER_HEIGHT_PIXELS } from '../imaging/letterHeight.js';
import { buildTable } from './buildTable.js';
import { hasJunction } from './findRules.js';
import { isLetter } from './segment.js';

/** A longer rule, relative to the page, is a page border, a fold or the paper's edge. */
const MAX_RULE_WIDTH_FRACTION = 0.97;
const MAX_RULE_HEIGHT_FRACTION = 0.72;

/** A crease that crosses a table has less than this fraction of the intensity of the table's own rules. */
const MIN_RELATIVE_INTENSITY = 0.4;

/** A table's text stays in its cells, apart from a descender that touches a rule or a word or two that overflow. */
const MIN_CROSSING_DEPTH_PIXELS = 0.4 * LETTER_HEIGHT_PIXELS;
const MAX_CROSSED_WORD_COUNT = 2;

const MIN_HORIZONTAL_RULE_COUNT = 2;

/** A grid is a set of rules that junctions connect. */
function groupRulesIntoGrids({ horizontalRules, verticalRules }) {
  let grids = horizontalRules.map((rule) => ({ horizontalRules: [rule], verticalRules: [] }));
  for (const verticalRule of verticalRules) {
    const connectedGrids = grids.filter((grid) => grid.horizontalRules.some((rule) => hasJunction(rule, verticalRule)));
    grids = grids.filter((grid) => !connectedGrids.includes(grid));
    grids.push({
      horizontalRules: connectedGrids.flatMap((grid) => grid.horizontalRules),
      verticalRules: [verticalRule, ...connectedGrids.flatMap((grid) => grid.verticalRules)],
    });
  }
  return grids.filter((grid) => grid.horizontalRules.length >= MIN_HORIZONTAL_RULE_COUNT);
}

function discardFaintRules({ horizontalRules, verticalRules }) {
  const medianIntensity = median([...horizontalRules, ...verticalRules], (rule) => rule.meanIntensity);
  const isPrinted = (rule) => rule.meanIntensity >= MIN_RELATIVE_INTENSITY * medianIntensity;
  return { horizontalRules: horizontalRules.filter(isPrinted), verticalRules: verticalRules.filter(isPrinted) };
}

function isCrossingText(lineBoxes, words) {
  const crossedWords = words.filter((word) => {
    const interior = expandBox(word, -MIN_CROSSING_DEPTH_PIXELS);
    return lineBoxes.some((lineBox) => isWithinDistance(lineBox, interior, 0));
  });
  return crossedWords.length > MAX_CROSSED_WORD_COUNT;
}

/** The detected part of a crease ends in the text, and so does a grid that it forms with the paper's edge. */
function hasSideInText(table, words) {
  const leftSide = { ...table, right: table.left };
  const rightSide = { ...table, left: table.right };
  return isCrossingText([leftSide, rightSide], words);
}

/** A grid in which no two cells of a row hold text is a frame. */
function hasTextColumns({ cells }, letters) {
  const textCells = cells.filter((cell) => letters.some((letter) => isCenterInside(letter, cell)));
  return groups(textCells, (cell) => cell.rowIndex).some(([, rowCells]) => rowCells.length > 1);
}

/** Returns the ruled tables among the rules and glyphs of a page of width x height pixels. */
export function findTables(rules, glyphs, { width, height }) {
  const letters = glyphs.filter(isLetter);
  const words = glyphs.filter((glyph) => glyph.headlineY !== null);
  const horizontalRules = rules.horizontalRules.filter(
    (rule) => getWidth(rule) <= MAX_RULE_WIDTH_FRACTION * width && !isCrossingText(rule.runs, words),
  );
  const verticalRules = rules.verticalRules.filter(
    (rule) => getHeight(rule) <= MAX_RULE_HEIGHT_FRACTION * height && !isCrossingText(rule.runs, words),
  );
  const printedGrids = groupRulesIntoGrids({ horizontalRules, verticalRules }).map(discardFaintRules);
  // A discarded rule may have been all that connected two tables.
  const tables = printedGrids.flatMap(groupRulesIntoGrids).map(buildTable);
  return tables.filter((table) => hasTextColumns(table, letters) && !hasSideInText(table, words));
}
