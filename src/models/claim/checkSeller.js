import { hasAllottees, isOwnershipRetained } from '../deed/categoryRules.js';
import { isPresent } from '../deed/describeField.js';
import { hasUnnamedOthers } from '../deed/findings.js';
import { createMatchKey } from '../deed/parsing/foldSpelling.js';
import { getFieldReason, selectBestReason, selectWorstReason } from './claimReasons.js';
import { comparePersonNames } from './compareNames.js';

const CONVEYING_CATEGORIES = ['sale', 'heba', 'gift'];

/** These only clear or amend a title that another document gave. */
const SUPPLEMENTARY_CATEGORIES = ['release', 'correction'];

export function getNameReason(nameField, sellerName) {
  return getFieldReason(nameField, comparePersonNames(nameField.text, sellerName));
}

function findInParties(parties, sellerName) {
  const reasonCode = selectBestReason(parties.map((party) => getNameReason(party.name, sellerName)));
  const isPossiblyUnnamed = reasonCode === 'not_in_deed' && parties.some((party) => hasUnnamedOthers(party.name.text));
  return isPossiblyUnnamed ? 'unnamed_parties' : reasonCode;
}

/** What it means that the seller is a recipient depends on what the deed does. */
function getRecipientReason({ deedCategory, deedType }) {
  if (deedType.isUncertain) return 'deed_type_unknown';
  if (isOwnershipRetained(deedCategory)) return 'ownership_not_transferred';
  if (SUPPLEMENTARY_CATEGORIES.includes(deedCategory)) return 'prior_deed_needed';
  return CONVEYING_CATEGORIES.includes(deedCategory) ? 'seller_is_recipient' : 'deed_type_unknown';
}

function checkParty(deed, sellerName) {
  const donorReason = findInParties(deed.donors, sellerName);
  const recipientReason = findInParties(deed.recipients, sellerName);
  if (donorReason === 'same' || donorReason === 'same_but_uncertain') {
    const isOwner = isOwnershipRetained(deed.deedCategory) && !deed.deedType.isUncertain;
    return { reasonCode: isOwner ? 'donor_remains_owner' : 'seller_is_donor', role: 'donor' };
  }
  if (recipientReason === 'same') return { reasonCode: getRecipientReason(deed), role: 'recipient' };
  if (recipientReason === 'not_in_deed' && donorReason === 'similar_name') {
    return { reasonCode: donorReason, role: 'donor' };
  }
  return { reasonCode: recipientReason, role: 'recipient' };
}

/** Cousins often share a name, and a row names its allottee without the father who tells them apart. */
export function hasNamesakes({ donors, recipients }, sellerName) {
  const namesakes = [...donors, ...recipients].filter((party) => getNameReason(party.name, sellerName) === 'same');
  const relationKeys = namesakes.map((party) => createMatchKey(party.relation.text)).filter((key) => key !== '');
  return new Set(relationKeys).size > 1;
}

/** In a partition or exchange every party gives and receives, so only a row's allottee owns that row. */
function checkAllottee(deed, sellerName, rows, isRowKnown) {
  const parties = [...deed.donors, ...deed.recipients];
  const allotteeReasons = rows.map((row) => getNameReason(row.allottee, sellerName));
  if (allotteeReasons.includes('same')) {
    if (deed.deedType.isUncertain) return { reasonCode: 'deed_type_unknown', role: 'allottee' };
    if (hasNamesakes(deed, sellerName)) return { reasonCode: 'allottee_unknown', role: 'allottee' };
    return { reasonCode: isRowKnown ? 'seller_is_allottee' : 'row_unknown', role: 'allottee' };
  }

  const partyReason = findInParties(parties, sellerName);
  if (partyReason !== 'same') return { reasonCode: partyReason, role: 'party' };
  const isAllottedToOthers =
    isRowKnown &&
    selectBestReason(allotteeReasons) === 'not_in_deed' &&
    rows.every((row) => findInParties(parties, row.allottee.text) === 'same');
  return { reasonCode: isAllottedToOthers ? 'allotted_to_other' : 'allottee_unknown', role: 'allottee' };
}

/** A gift or a sale to several people can also give each of them their own rows. */
export function hasNamedAllottee({ lands }) {
  return lands.some((land) => isPresent(land.allottee));
}

function checkSellerName(deed, sellerName, { rowGroups, isRowKnown }) {
  const partyResult = checkParty(deed, sellerName);
  const isAllotted =
    hasAllottees(deed.deedCategory) || (partyResult.reasonCode === 'seller_is_recipient' && hasNamedAllottee(deed));
  return isAllotted ? rowGroups.map((rows) => checkAllottee(deed, sellerName, rows, isRowKnown)) : [partyResult];
}

function listNameFields({ donors, recipients }, rows, role) {
  if (role === 'allottee') return rows.map((row) => row.allottee);
  const partiesByRole = { donor: donors, recipient: recipients, party: [...donors, ...recipients] };
  return partiesByRole[role].map((party) => party.name);
}

/** Checks that the deed makes each of today's sellers an owner. role says whose names deedValues holds. */
export function checkSeller(deed, sellerNames, location) {
  const results = sellerNames.flatMap((sellerName) => checkSellerName(deed, sellerName, location));
  const reasonCode = selectWorstReason(results.map((result) => result.reasonCode));
  const { role } = results.find((result) => result.reasonCode === reasonCode);
  return { name: 'sellerName', reasonCode, role, deedValues: listNameFields(deed, location.rows, role) };
}
