import { parseAmount } from '../parseAmount.js';
import { includesTag } from '../tokens/token.js';
import { hasFact, listFacts } from './facts.js';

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

/** A second "X এর মধ্যে Y" in one row is that of a plot whose dag OCR has lost. */
function hasLaterTransfer(transferred, areas) {
  return areas.slice(areas.indexOf(transferred) + 1).some((area) => area.hasPart && !area.isTotal);
}

/** A unit that belongs to no area follows a figure that OCR could not read. */
function isBeforeUnreadArea({ token, sentence }) {
  return !token.tableRow && includesTag(sentence.slice(sentence.indexOf(token)), 'areaUnit');
}

/** After other rows, an area may be their sum when it has no plot, or in prose says মোট or follows the row's own. */
function isPossibleSum(transferred, facts, candidates) {
  if (!hasFact(facts, 'dag') && !hasFact(facts, 'allottee')) return true;
  return !transferred.token.tableRow && (transferred.isTotal || candidates.indexOf(transferred) > 0);
}

/** True when a row's text leaves open whether transferred is its area. candidates are all that it could have been. */
export function isTransferAmbiguous(transferred, { facts, candidates, isTransferStated, isAfterOtherRows }) {
  const areas = listFacts(facts, 'area');
  if (transferred.isIncomplete || transferred.isSetApart) return true;
  if (hasCompetingArea(transferred, areas) || hasLaterTransfer(transferred, areas)) return true;
  if (isAfterOtherRows && isPossibleSum(transferred, facts, candidates)) return true;
  return !isTransferStated && (candidates.length > 1 || transferred.hasShareAfter || isBeforeUnreadArea(transferred));
}
