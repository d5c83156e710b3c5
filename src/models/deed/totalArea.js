import { hasAllottees } from './categoryRules.js';
import { getAreaTolerance, isSameArea, sumAreas } from './parsing/areaStatements.js';

/** True when both described areas have a value, and the first exceeds the second by more than rounding. */
export function isLargerArea(area, limitArea) {
  if (area.amountDecimal === null || limitArea.amountDecimal === null) return false;
  return area.amountDecimal > limitArea.amountDecimal && !isSameArea(area, limitArea);
}

function isStatedTotalDifferent(rowAreas, rowsDecimal, statedTotalArea) {
  if (statedTotalArea.amountDecimal === null) return false;
  const rowTolerances = rowAreas.map(({ amountDecimal, standardName }) =>
    getAreaTolerance(amountDecimal, standardName !== statedTotalArea.standardName),
  );
  return Math.abs(rowsDecimal - statedTotalArea.amountDecimal) > sumAreas(rowTolerances);
}

/**
 * Returns the sum of the rows' transferred areas, or null when a row has no area or the rows go to different parties.
 * The sum is uncertain when a row is uncertain or exceeds its dag, or when the deed states another total.
 * @returns {{ amountDecimal: number, isUncertain: boolean, isRegional: boolean, hasStatedTotalMismatch: boolean,
 *   fieldPaths: string[] } | null}
 */
export function calculateTotalArea({ deedCategory, lands, statedTotalArea }) {
  const rowAreas = lands.map((land) => land.transferredArea);
  if (hasAllottees(deedCategory) || rowAreas.length === 0) return null;
  if (rowAreas.some((area) => area.amountDecimal === null)) return null;

  const amountDecimal = sumAreas(rowAreas.map((area) => area.amountDecimal));
  const hasStatedTotalMismatch = isStatedTotalDifferent(rowAreas, amountDecimal, statedTotalArea);
  // A correction deed may list the wrong schedule as well as the right one.
  const hasSupersededRows = deedCategory === 'correction' && rowAreas.length > 1;
  const hasDoubtfulRow = lands.some(
    ({ transferredArea, dagArea }) => transferredArea.isUncertain || isLargerArea(transferredArea, dagArea),
  );
  return {
    amountDecimal,
    isUncertain: hasStatedTotalMismatch || hasSupersededRows || hasDoubtfulRow,
    isRegional: rowAreas.some((area) => area.isRegional),
    hasStatedTotalMismatch,
    fieldPaths: rowAreas.map((area) => area.fieldPath),
  };
}
