import { median } from 'd3-array';
import { getHeight, getWidth } from '../imaging/box.js';
import { buildTable } from './buildTable.js';
import { hasJunction } from './findRules.js';

/** A longer rule, relative to the page, is a page border, a fold or the paper's edge. */
const MAX_RULE_WIDTH_FRACTION = 0.97;
const MAX_RULE_HEIGHT_FRACTION = 0.72;

/** A crease that crosses a table has less than this fraction of the intensity of the table's own rules. */
const MIN_RELATIVE_INTENSITY = 0.4;

/** A grid with one column is a frame. */
const MIN_COLUMN_COUNT = 2;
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

/** Returns the ruled tables of a page of width x height pixels. */
export function findTables(rules, { width, height }) {
  const horizontalRules = rules.horizontalRules.filter((rule) => getWidth(rule) <= MAX_RULE_WIDTH_FRACTION * width);
  const verticalRules = rules.verticalRules.filter((rule) => getHeight(rule) <= MAX_RULE_HEIGHT_FRACTION * height);
  const printedGrids = groupRulesIntoGrids({ horizontalRules, verticalRules }).map(discardFaintRules);
  // A discarded rule may have been all that connected two tables.
  const tables = printedGrids.flatMap(groupRulesIntoGrids).map(buildTable);
  return tables.filter((table) => table.columnCount >= MIN_COLUMN_COUNT);
}
