import { describeDeed } from '../deed/describeDeed.js';
import { checkArea } from './checkArea.js';
import { checkLocation } from './checkLocation.js';
import { checkSeller } from './checkSeller.js';
import { OUTCOME_BY_REASON_CODE } from './claimReasons.js';
import { parseClaim, validateClaim } from './parseClaim.js';

const OUTCOMES_BY_URGENCY = ['does_not_match', 'cannot_tell', 'matches'];

/** What a buyer must check elsewhere, because no deed shows it. */
export const BUYER_CHECKLIST_CODES = [
  'latest_khatian',
  'mutation',
  'tax_receipt',
  'registry_search',
  'possession',
  'other_heirs',
];

/** Rows repeat their mouza and khatians. Equal areas and shares are separate values, so they all stay. */
function listShownValues({ name, deedValues }) {
  const getValueKey = (value) =>
    name === 'area' ? value.fieldPath : [value.surveyLabel, value.text, value.isUncertain].join('|');
  const presentValues = deedValues.filter((value) => value.status !== 'absent');
  const keys = presentValues.map(getValueKey);
  return presentValues.filter((_, index) => keys.indexOf(keys[index]) === index);
}

function completeItem(item, claim, { deedCategory }) {
  // A correction deed holds the wrong values as well as the right ones, so a match with it proves nothing.
  const isUnprovenMatch = deedCategory === 'correction' && OUTCOME_BY_REASON_CODE[item.reasonCode] === 'matches';
  const reasonCode = isUnprovenMatch ? 'prior_deed_needed' : item.reasonCode;
  return {
    ...item,
    reasonCode,
    outcome: OUTCOME_BY_REASON_CODE[reasonCode],
    claimedText: claim[item.name].trim(),
    deedValues: listShownValues(item),
  };
}

/**
 * Compares a claim that passes validateClaim with a deed. There is one item for each text that is filled in, most
 * urgent first, and the overall outcome is the first item's. An item's name is its property in claimSchema, and its
 * deedValues are described fields. docs/deed-rules.md lists the reason codes.
 * @returns {{ outcome: 'matches' | 'does_not_match' | 'cannot_tell' | null,
 *   items: { name: string, outcome: string, reasonCode: string, claimedText: string, deedValues: object[] }[] }}
 */
export function checkClaim(claim, transcript, unitStandards) {
  const invalidTextNames = Object.keys(validateClaim(claim));
  if (invalidTextNames.length > 0) throw new RangeError(`claim has invalid texts: ${invalidTextNames.join(', ')}`);

  const parsedClaim = parseClaim(claim);
  const deed = describeDeed(transcript, unitStandards);
  const location = checkLocation(deed, parsedClaim);
  const items = [
    ...(parsedClaim.sellerNames.length > 0 ? [checkSeller(deed, parsedClaim.sellerNames, location)] : []),
    ...location.items,
    ...(parsedClaim.area === null ? [] : [checkArea(deed, parsedClaim, location, unitStandards)]),
  ].map((item) => completeItem(item, claim, deed));

  const sortedItems = OUTCOMES_BY_URGENCY.flatMap((outcome) => items.filter((item) => item.outcome === outcome));
  return { outcome: sortedItems[0]?.outcome ?? null, items: sortedItems };
}
