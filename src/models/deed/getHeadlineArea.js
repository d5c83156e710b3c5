import { hasAllottees } from './categoryRules.js';

/**
 * Returns the one area that stands for a described deed: the sum of its rows, or else its stated total, or null.
 * fieldPath is null for a sum of several rows.
 * @returns {{ amountDecimal: number, isUncertain: boolean, isRegional: boolean, fieldPath: string | null } | null}
 */
export function getHeadlineArea({ deedCategory, totalArea, statedTotalArea }) {
  if (hasAllottees(deedCategory)) return null;
  if (totalArea) return { ...totalArea, fieldPath: totalArea.fieldPaths.length > 1 ? null : totalArea.fieldPaths[0] };
  return statedTotalArea.amountDecimal === null ? null : statedTotalArea;
}
