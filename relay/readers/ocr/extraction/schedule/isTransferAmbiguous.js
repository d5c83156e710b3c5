import { parseAmount } from '../parseAmount.js';
import { includesTag } from '../tokens/token.js';
import { listFacts } from './facts.js';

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

/** An area in a sentence of its own may be the sum of all rows, if it says মোট or the row has another. */
function isPossibleSum(transferred, facts, candidates) {
  const isInOwnSentence = listFacts(facts, 'dag').every((dag) => dag.sentence !== transferred.sentence);
  return isInOwnSentence && (transferred.isTotal || candidates.indexOf(transferred) > 0);
}

/** True when a row's text leaves open whether transferred is its area. candidates are all that it could have been. */
export function isTransferAmbiguous(transferred, { facts, candidates, isTransferStated, isAfterOtherRows }) {
  if (transferred.isIncomplete || hasCompetingArea(transferred, listFacts(facts, 'area'))) return true;
  if (isAfterOtherRows && isPossibleSum(transferred, facts, candidates)) return true;
  return !isTransferStated && (candidates.length > 1 || isBeforeUnreadArea(transferred));
}
