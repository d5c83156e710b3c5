import { DEFAULT_UNIT_STANDARDS } from '../../areaUnits.js';
import { sumValues } from '../../sumValues.js';
import { convertToDecimal, getStandardName, isRegionalUnit } from './writtenUnits.js';

/** Deeds write areas to one অযুতাংশ, which is 0.01 decimal. */
const ROUNDING_TOLERANCE_DECIMAL = 0.005;

/** Deed writers round a katha of 1.653 decimals to 1.65, and a bigha of 33.06 decimals to 33. */
const REGIONAL_TOLERANCE_RATIO = 0.01;

const AREA_SIGNIFICANT_DIGIT_COUNT = 12;

/** Removes the binary rounding error of a conversion or a sum: 13.500000000000002 is 13.5. */
export function roundArea(amountDecimal) {
  return Number(amountDecimal.toPrecision(AREA_SIGNIFICANT_DIGIT_COUNT));
}

export function sumAreas(amountsDecimal) {
  return roundArea(sumValues(amountsDecimal));
}

/** Returns the largest difference that rounding explains between amountDecimal and another statement of it. */
export function getAreaTolerance(amountDecimal, isAcrossStandards) {
  return ROUNDING_TOLERANCE_DECIMAL + (isAcrossStandards ? amountDecimal * REGIONAL_TOLERANCE_RATIO : 0);
}

export function isSameArea(left, right) {
  const tolerance = getAreaTolerance(left.amountDecimal, left.standardName !== right.standardName);
  return Math.abs(left.amountDecimal - right.amountDecimal) <= tolerance;
}

/** Returns the sum of the parts in decimals, or null when a part has no value or no known size. */
export function sumParts(parts, unitStandards) {
  const amounts = parts.map(({ value, unit }) =>
    value === null ? null : convertToDecimal(value, unit, unitStandards),
  );
  return amounts.includes(null) ? null : sumAreas(amounts);
}

export function hasValue(statement) {
  return statement.amountDecimal !== null;
}

export function isMisread(statement) {
  return statement.parts.some((part) => part.value === null || part.unit === null);
}

/** The শতক of ২ বিঘা ১০ শতক may be another area, and the গন্ডা of ১ বিঘা ১০ গন্ডা need not be a twentieth of a kani. */
function hasMixedSystems(parts) {
  const systemNames = parts.map(({ unit }) => (unit === 'decimal' ? unit : getStandardName(unit)));
  return new Set(systemNames.filter(Boolean)).size > 1;
}

/** Statements use the default standards, so that a setting changes an area's size but never how its text is read. */
function createStatement(parts) {
  return {
    parts,
    amountDecimal: sumParts(parts, DEFAULT_UNIT_STANDARDS),
    standardName: parts.map((part) => getStandardName(part.unit)).find(Boolean) ?? null,
    isRegional: parts.some((part) => isRegionalUnit(part.unit)),
    hasMixedSystems: hasMixedSystems(parts),
  };
}

/** ১ একর ২০ শতক is one compound area. ১ একর ১০০ শতক and ১ বিঘা ৩৩ শতক state one area twice. */
function isCompoundPart(previous, quantity) {
  if (quantity.isRestatement || !previous.unit || !quantity.unit || previous.unit === quantity.unit) return false;

  const [previousArea, area] = [previous, quantity].map((part) => createStatement([part]));
  // A part with no value takes the rest with it, so that the rest is not reported as the whole.
  if (previousArea.amountDecimal === null || area.amountDecimal === null) return true;

  const isRemainder = area.amountDecimal < convertToDecimal(1, previous.unit, DEFAULT_UNIT_STANDARDS);
  return Number.isInteger(previous.value) && isRemainder && (previous.value === 0 || !isSameArea(previousArea, area));
}

/**
 * Groups quantities of one notation into statements. A statement gives the whole area once, in one or several units.
 * @returns {{ parts: object[], amountDecimal: number | null, standardName: string | null, isRegional: boolean,
 *   hasMixedSystems: boolean }[]}
 */
export function listAreaStatements(quantities) {
  const partLists = [];
  quantities.forEach((quantity, index) => {
    if (index > 0 && isCompoundPart(quantities[index - 1], quantity)) partLists.at(-1).push(quantity);
    else partLists.push([quantity]);
  });
  return partLists.map((parts) => createStatement(parts));
}
