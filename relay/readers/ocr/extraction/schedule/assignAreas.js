import { sliceRun } from '../tokens/tokenRanges.js';
import { listFacts } from './facts.js';
import { isTransferAmbiguous } from './isTransferAmbiguous.js';

/** মোট after a plain area adds it to earlier rows. As a row's first area, or after a whole, it is the row's own. */
function isSumOfRows(area, index, areas) {
  return area.isTotal && index > 0 && !areas[index - 1].isWhole && !areas[index - 1].isTotal;
}

/** True for Y in "X এর মধ্যে Y". */
function isLastPart(area, index, areas) {
  return !area.hasPart && areas[index - 1]?.hasPart;
}

/**
 * Tells a row's transferred area from its dag's whole area and from the totals that follow the row.
 * @returns {{ transferred?: object, whole?: object, totals: object[], isTransferStated: boolean,
 *   isTransferUncertain: boolean }}
 */
export function assignAreas(facts, isAfterOtherRows) {
  const areas = listFacts(facts, 'area').filter((area) => !area.isRemainder);
  const rowAreas = areas.filter((area) => !area.isTotalRow);
  const isOwnArea = (area, index) => !isSumOfRows(area, index, rowAreas);
  // Whatever follows the sum of several rows restates that sum.
  const ownAreas = isAfterOtherRows ? sliceRun(rowAreas, 0, isOwnArea) : rowAreas.filter(isOwnArea);
  const stated =
    ownAreas.find((area) => area.isTransferred) ??
    rowAreas.find(isLastPart) ??
    ownAreas.find((area) => area.isReceived);
  const candidates = ownAreas.filter((area) => !area.isWhole);
  const transferred = stated ?? candidates.findLast((area) => area.sentence === candidates[0].sentence);

  const isTransferStated = stated !== undefined;
  const row = { facts, candidates, isTransferStated, isAfterOtherRows };
  const transferredIndex = transferred ? areas.indexOf(transferred) : rowAreas.length;
  const [firstWhole, ...laterWholes] = areas.slice(0, transferredIndex);
  return {
    transferred,
    whole: laterWholes.find((area) => area.isTotal) ?? firstWhole,
    totals: areas.filter(
      (area, index) => area.isTotal && !area.isWhole && (area.isTotalRow || index > transferredIndex),
    ),
    isTransferStated,
    isTransferUncertain: transferred !== undefined && isTransferAmbiguous(transferred, row),
  };
}
