import { mean, range, sort, sum } from 'd3-array';
import {
  getBoundingBox,
  getCenterX,
  getCenterY,
  getHeight,
  getHorizontalGap,
  getVerticalGap,
  getWidth,
} from '../imaging/box.js';
import { LETTER_HEIGHT_PIXELS } from '../imaging/letterHeight.js';

/** No text fits between rules closer than this, so they are one grid line. */
const MIN_CELL_SIDE_PIXELS = LETTER_HEIGHT_PIXELS;

/** A faint rule is detected in fragments, so a cell's side is a border where rules cover this fraction of it. */
const MIN_RULED_FRACTION = 0.4;

function clusterIntoGridLines(positions) {
  const clusters = [];
  let previousPosition = -Infinity;
  for (const position of sort(positions)) {
    if (position - previousPosition >= MIN_CELL_SIDE_PIXELS) clusters.push([]);
    clusters.at(-1).push(position);
    previousPosition = position;
  }
  return clusters.map((cluster) => mean(cluster));
}

function hasRightBorder(cell, verticalRules) {
  const rules = verticalRules.filter((rule) => Math.abs(getCenterX(rule) - cell.right) < MIN_CELL_SIDE_PIXELS);
  const ruledLength = sum(rules, (rule) => Math.max(0, -getVerticalGap(rule, cell)));
  return ruledLength >= MIN_RULED_FRACTION * getHeight(cell);
}

function hasBottomBorder(cell, horizontalRules) {
  const rules = horizontalRules.filter((rule) => Math.abs(getCenterY(rule) - cell.bottom) < MIN_CELL_SIDE_PIXELS);
  const ruledLength = sum(rules, (rule) => Math.max(0, -getHorizontalGap(rule, cell)));
  return ruledLength >= MIN_RULED_FRACTION * getWidth(cell);
}

/** Returns the box of a grid of rules, with its `cells` in reading order. */
export function buildTable({ horizontalRules, verticalRules }) {
  const box = getBoundingBox([...horizontalRules, ...verticalRules]);
  const columnLines = clusterIntoGridLines([box.left, ...verticalRules.map(getCenterX), box.right]);
  const rowLines = clusterIntoGridLines([box.top, ...horizontalRules.map(getCenterY), box.bottom]);
  const columnCount = columnLines.length - 1;
  const rowCount = rowLines.length - 1;

  /** The cell spans columns and rows until it has a border. */
  function createCell(rowIndex, columnIndex) {
    const [left, right] = columnLines.slice(columnIndex);
    const [top, bottom] = rowLines.slice(rowIndex);
    const cell = { left, top, right, bottom, rowIndex, columnIndex, rowSpan: 1, columnSpan: 1 };
    while (columnIndex + cell.columnSpan < columnCount && !hasRightBorder(cell, verticalRules)) {
      cell.columnSpan += 1;
      cell.right = columnLines[columnIndex + cell.columnSpan];
    }
    while (rowIndex + cell.rowSpan < rowCount && !hasBottomBorder(cell, horizontalRules)) {
      cell.rowSpan += 1;
      cell.bottom = rowLines[rowIndex + cell.rowSpan];
    }
    return cell;
  }

  const cells = [];
  for (const rowIndex of range(rowCount)) {
    for (const columnIndex of range(columnCount)) {
      const x = columnLines[columnIndex];
      const y = rowLines[rowIndex];
      const isSpanned = cells.some((cell) => x >= cell.left && x < cell.right && y < cell.bottom);
      if (!isSpanned) cells.push(createCell(rowIndex, columnIndex));
    }
  }
  return { ...box, cells };
}
