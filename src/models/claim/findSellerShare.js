import { isOwnershipRetained } from '../deed/categoryRules.js';
import { isPresent } from '../deed/describeField.js';
import { hasUnnamedOthers } from '../deed/findings.js';
import { createMatchKey } from '../deed/parsing/foldSpelling.js';
import { parseShare } from '../deed/parsing/parseShare.js';
import { sumValues } from '../sumValues.js';
import { getNameReason } from './checkSeller.js';
import { splitList } from './parseClaim.js';

/** Three shares written as ০.৩৩ add up to 0.99. */
const SHARE_SUM_TOLERANCE = 0.011;

const WHOLE_SHARE_TEXTS = ['সম্পূর্ণ', 'সম্পূর্ণ অংশ', 'পূর্ণ অংশ', 'সমুদয়', 'সমুদয় অংশ', 'একক'];

const WHOLE_SHARE = { fraction: 1, reasonCode: null, shareFields: [] };

/** True for রোকেয়া বেগম গং, and for two names in one field. */
function hasSeveralPeople({ text }) {
  return hasUnnamedOthers(text) || splitList(text).length > 1;
}

function parseOwnerShare({ share }, unitStandards) {
  const parsedShare = parseShare(share.text, unitStandards);
  const isWholeInWords = WHOLE_SHARE_TEXTS.some((text) => createMatchKey(text) === createMatchKey(share.text));
  return isWholeInWords ? { ...parsedShare, fraction: 1 } : parsedShare;
}

function isWhole(fractions) {
  if (fractions.includes(null)) return false;
  return Math.abs(sumValues(fractions) - 1) <= SHARE_SUM_TOLERANCE;
}

/** Returns each owner's fraction under the reading, as fractions or as areas, in which the shares make a whole. */
function resolveFractions(shares, totalArea) {
  const readings = [
    shares.map(({ amountDecimal }) => (amountDecimal && totalArea ? amountDecimal / totalArea.amountDecimal : null)),
    shares.map(({ fraction, isEqualShare }) => (isEqualShare ? 1 / shares.length : fraction)),
  ];
  return readings.find(isWhole) ?? null;
}

/** A share that is exactly one row's area may be that row, and not a part of every row. */
function hasRowAsShare(lands, shares) {
  const rowAmounts = lands.map((land) => land.transferredArea.amountDecimal);
  return shares.some(({ amountDecimal }) => amountDecimal !== null && rowAmounts.includes(amountDecimal));
}

/** Equal shares depend on the number of owners, which a name such as জামাল গং hides. */
function hasUncountedEqualOwners(owners, shares) {
  return shares.some((share) => share.isEqualShare) && owners.some((owner) => hasSeveralPeople(owner.name));
}

/** Returns the party of each seller, or null unless each name is certainly that of exactly one party. */
function findSellerParties(parties, sellerNames) {
  const partyLists = sellerNames.map((name) => parties.filter((party) => getNameReason(party.name, name) === 'same'));
  const isEachIdentified = partyLists.length > 0 && partyLists.every((partyList) => partyList.length === 1);
  return isEachIdentified ? [...new Set(partyLists.flat())] : null;
}

/** The donors own the land before a draft is signed, and after a deed that transfers no ownership. */
function selectOwners({ deedCategory, donors, recipients }, sellerNames) {
  return isOwnershipRetained(deedCategory) || findSellerParties(donors, sellerNames) ? donors : recipients;
}

/**
 * Returns the fraction of rows that the sellers own, or null with the reason that it is unknown.
 * @returns {{ fraction: number | null, reasonCode: string | null, shareFields: object[] }}
 */
export function findSellerShare(deed, rows, sellerNames, unitStandards) {
  const owners = selectOwners(deed, sellerNames);
  const sellers = findSellerParties(owners, sellerNames);
  const shareFields = (sellers ?? owners).map((owner) => owner.share);
  const createUnknownShare = (reasonCode) => ({ fraction: null, reasonCode, shareFields });

  if ((sellers ?? owners).some((owner) => hasSeveralPeople(owner.name))) return createUnknownShare('shares_unknown');

  const shares = owners.map((owner) => parseOwnerShare(owner, unitStandards));
  const fractions = resolveFractions(shares, deed.totalArea);
  const isEveryOwnerSelling = owners.length === 1 || sellers?.length === owners.length;
  // Stated shares that make no whole may leave a part to a co-owner whom the reader missed.
  if (isEveryOwnerSelling && (fractions !== null || !shareFields.some(isPresent))) return WHOLE_SHARE;

  if (fractions === null || hasUncountedEqualOwners(owners, shares)) return createUnknownShare('shares_unknown');
  if (rows.length < deed.lands.length && hasRowAsShare(deed.lands, shares)) return createUnknownShare('shares_unknown');
  if (sellers === null) return createUnknownShare('seller_unknown');
  if (shareFields.some((share) => share.isUncertain)) return createUnknownShare('value_uncertain');

  const fraction = sumValues(sellers.map((seller) => fractions[owners.indexOf(seller)]));
  return { fraction, reasonCode: null, shareFields };
}

/** As findSellerShare, for rows that are allotted to the sellers. */
export function findAllotteeShare(rows) {
  const hasCoOwners = rows.some((row) => hasSeveralPeople(row.allottee));
  return hasCoOwners ? { fraction: null, reasonCode: 'shares_unknown', shareFields: [] } : WHOLE_SHARE;
}
