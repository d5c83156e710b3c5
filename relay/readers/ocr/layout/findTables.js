import { mean, median, range, sort, sum } from 'd3-array';
import {
  getCenterX,
  getCenterY,
  getHeight,
  getHorizontalGap,
  getVerticalGap,
  getWidth,
  isWithinDistance,
  uniteBoxes,
} from '../imaging/box.js';
import { LETTER_HEIGHT } from '../imaging/rectifyPage.js';
import { RULE_JOINT_DISTANCE } from './findRules.js';

/** No text fits between rules closer than this, so they are one grid line. */
const MIN_CELL_SIZE = LETTER_HEIGHT;
const MAX_WIDTH_FRACTION = 0.97;
const MAX_HEIGHT_FRACTION = 0.72;
const MIN_RELATIVE_DARKNESS = 0.4;
const MIN_RULED_FRACTION = 0.4;

function groupJoinedRules({ horizontalRules, verticalRules }) {
  let grids = horizontalRules.map((rule) => ({ horizontalRules: [rule], verticalRules: [] }));
  for (const verticalRule of verticalRules) {
    const joinedGrids = grids.filter((grid) =>
      grid.horizontalRules.some((rule) => isWithinDistance(rule, verticalRule, RULE_JOINT_DISTANCE)),
    );
    grids = grids.filter((grid) => !joinedGrids.includes(grid));
    grids.push({
      horizontalRules: joinedGrids.flatMap((grid) => grid.horizontalRules),
      verticalRules: [verticalRule, ...joinedGrids.flatMap((grid) => grid.verticalRules)],
    });
  }
  return grids.filter((grid) => grid.horizontalRules.length >= 2);
}

function listGridLines(positions) {
  const clusters = [];
  for (const position of sort(positions)) {
    if (position - clusters.at(-1)?.at(-1) < MIN_CELL_SIZE) clusters.at(-1).push(position);
    else clusters.push([position]);
  }
  return clusters.map((cluster) => mean(cluster));
}

function hasRightRule(box, verticalRules) {
  const rules = verticalRules.filter((rule) => Math.abs(getCenterX(rule) - box.right) < MIN_CELL_SIZE);
  return sum(rules, (rule) => Math.max(0, -getVerticalGap(rule, box))) >= MIN_RULED_FRACTION * getHeight(box);
}

function hasBottomRule(box, horizontalRules) {
  const rules = horizontalRules.filter((rule) => Math.abs(getCenterY(rule) - box.bottom) < MIN_CELL_SIZE);
  return sum(rules, (rule) => Math.max(0, -getHorizontalGap(rule, box))) >= MIN_RULED_FRACTION * getWidth(box);
}

function buildTable({ horizontalRules, verticalRules }) {
  const bounds = uniteBoxes([...horizontalRules, ...verticalRules]);
  const columnLines = listGridLines([bounds.left, ...verticalRules.map(getCenterX), bounds.right]);
  const rowLines = listGridLines([bounds.top, ...horizontalRules.map(getCenterY), bounds.bottom]);
  const columnCount = columnLines.length - 1;
  const rowCount = rowLines.length - 1;

  function growCell(rowIndex, columnIndex) {
    const [left, right] = columnLines.slice(columnIndex);
    const [top, bottom] = rowLines.slice(rowIndex);
    const cell = { left, top, right, bottom, rowIndex, columnIndex, rowSpan: 1, columnSpan: 1 };
    while (columnIndex + cell.columnSpan < columnCount && !hasRightRule(cell, verticalRules)) {
      cell.columnSpan += 1;
      cell.right = columnLines[columnIndex + cell.columnSpan];
    }
    while (rowIndex + cell.rowSpan < rowCount && !hasBottomRule(cell, horizontalRules)) {
      cell.rowSpan += 1;
      cell.bottom = rowLines[rowIndex + cell.rowSpan];
    }
    return cell;
  }

  const cells = [];
  for (const rowIndex of range(rowCount)) {
    for (const columnIndex of range(columnCount)) {
      const [x, y] = [columnLines[columnIndex], rowLines[rowIndex]];
      const isSpanned = cells.some((cell) => x >= cell.left && x < cell.right && y < cell.bottom);
      if (!isSpanned) cells.push(growCell(rowIndex, columnIndex));
    }
  }
  return { ...bounds, columnCount, cells };
}

/** A crease that crosses a table is much fainter than the table's own rules. */
function discardCreases({ horizontalRules, verticalRules }) {
  const minDarkness = MIN_RELATIVE_DARKNESS * median([...horizontalRules, ...verticalRules], (rule) => rule.darkness);
  const isPrinted = (rule) => rule.darkness >= minDarkness;
  return { horizontalRules: horizontalRules.filter(isPrinted), verticalRules: verticalRules.filter(isPrinted) };
}

/**
 * Returns the ruled tables as boxes with their cells in reading order. A frame with one column is not a table, and a
 * rule that runs the length of the page is a border, a fold or the paper's edge.
 */
export function findTables(rules, { width, height }) {
  const horizontalRules = rules.horizontalRules.filter((rule) => getWidth(rule) <= MAX_WIDTH_FRACTION * width);
  const verticalRules = rules.verticalRules.filter((rule) => getHeight(rule) <= MAX_HEIGHT_FRACTION * height);
  return groupJoinedRules({ horizontalRules, verticalRules })
    .map(discardCreases)
    .flatMap(groupJoinedRules)
    .map(buildTable)
    .filter((table) => table.columnCount >= 2);
}
