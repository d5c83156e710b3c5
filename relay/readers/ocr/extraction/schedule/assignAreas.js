import { parseAmount } from '../parseAmount.js';
import { includesTag } from '../tokens/token.js';
import { listFacts } from './facts.js';

/** মোট after a plain area adds it to earlier rows. As a row's first area, or after a whole, it is the row's own. */
function isSumOfRows(area, index, areas) {
  return area.isTotal && index > 0 && !areas[index - 1].isWhole && !areas[index - 1].isTotal;
}

/** True for Y in "X এর মধ্যে Y". */
function isLastPart(area, index, areas) {
  return !area.hasPart && areas[index - 1]?.hasPart;
}

/** True when another figure in the sentence may be the area transferred, or a second part of it. */
function hasCompetingArea(transferred, areas) {
  const getValue = (area) => parseAmount(area.token).value;
  return areas.some((area, index) => {
    if (area.sentence !== transferred.sentence || getValue(area) === getValue(transferred)) return false;
    // "বিক্রীত ১০ শতক, যাহার মধ্যে ২ শতক রাস্তা"
    if (index < areas.indexOf(transferred)) return area.hasTransferLabel && !transferred.isTransferred;
    return !area.isTotal && !area.isWhole && (area.isTransferred || !area.isRemainder);
  });
}

/** A unit that belongs to no area follows a figure that OCR could not read. */
function isBeforeUnreadArea({ token, sentence }) {
  return !token.tableRow && includesTag(sentence.slice(sentence.indexOf(token)), 'areaUnit');
}

/**
 * Tells a row's transferred area from its dag's whole area and from the totals that follow the row.
 * @returns {{ transferred?: object, whole?: object, totals: object[], isTransferStated: boolean,
 *   isTransferUncertain: boolean }}
 */
export function assignAreas(facts, isAfterOtherRows) {
  const areas = listFacts(facts, 'area').filter((area) => !area.isRemainder);
  const rowAreas = areas.filter((area) => !area.isTotalRow);
  const ownAreas = rowAreas.filter((area, index) => !isSumOfRows(area, index, rowAreas));
  const stated =
    ownAreas.find((area) => area.isTransferred) ??
    rowAreas.find(isLastPart) ??
    ownAreas.find((area) => area.isReceived);
  const unlabelledAreas = ownAreas.filter((area) => !area.isWhole);
  const transferred = stated ?? unlabelledAreas.findLast((area) => area.sentence === unlabelledAreas[0].sentence);

  // A total in a sentence of its own may cover the earlier rows too.
  const isSeparateTotal =
    transferred?.isTotal && listFacts(facts, 'dag').every((dag) => dag.sentence !== transferred.sentence);
  const isAmbiguous =
    transferred && (transferred.isIncomplete || hasCompetingArea(transferred, listFacts(facts, 'area')));
  const isInferred = transferred && !stated && (unlabelledAreas.length > 1 || isBeforeUnreadArea(transferred));
  const transferredIndex = transferred ? areas.indexOf(transferred) : rowAreas.length;
  const [firstWhole, ...laterWholes] = areas.slice(0, transferredIndex);
  return {
    transferred,
    whole: laterWholes.find((area) => area.isTotal) ?? firstWhole,
    totals: areas.filter(
      (area, index) => area.isTotal && !area.isWhole && (area.isTotalRow || index > transferredIndex),
    ),
    isTransferStated: stated !== undefined,
    isTransferUncertain: Boolean(isAmbiguous || isInferred || (isAfterOtherRows && isSeparateTotal)),
  };
}
