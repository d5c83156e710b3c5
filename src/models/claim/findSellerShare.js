import { isOwnershipRetained } from '../deed/categoryRules.js';
import { hasUnnamedOthers } from '../deed/findings.js';
import { parseShare } from '../deed/parsing/parseShare.js';
import { getNameReason } from './checkSeller.js';

/** Three shares written as ০.৩৩ add up to 0.99. */
const SHARE_SUM_TOLERANCE = 0.011;

export const WHOLE_SHARE = { fraction: 1, reasonCode: null, shareFields: [] };

/** An only owner with a share of ১/২ has a co-owner whom the reader missed. */
function hasPartialShare(owner, unitStandards) {
  const { fraction, amountDecimal } = parseShare(owner.share.text, unitStandards);
  return fraction !== null && fraction < 1 && amountDecimal === null;
}

function isWhole(fractions) {
  if (fractions.includes(null)) return false;
  return Math.abs(fractions.reduce((sum, fraction) => sum + fraction, 0) - 1) <= SHARE_SUM_TOLERANCE;
}

/** Returns each owner's fraction under the reading, as fractions or as areas, in which the shares make a whole. */
function resolveFractions(owners, totalArea, unitStandards) {
  const shares = owners.map((owner) => parseShare(owner.share.text, unitStandards));
  const readings = [
    shares.map(({ amountDecimal }) => (amountDecimal && totalArea ? amountDecimal / totalArea.amountDecimal : null)),
    shares.map(({ fraction, isEqualShare }) => (isEqualShare ? 1 / owners.length : fraction)),
  ];
  return readings.find(isWhole) ?? null;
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
 * Returns the fraction of the deed's land that the sellers own, or null with the reason that it is unknown.
 * @returns {{ fraction: number | null, reasonCode: string | null, shareFields: object[] }}
 */
export function findSellerShare(deed, sellerNames, unitStandards) {
  const owners = selectOwners(deed, sellerNames);
  const sellers = findSellerParties(owners, sellerNames);
  const shareFields = (sellers ?? owners).map((owner) => owner.share);
  const createUnknownShare = (reasonCode) => ({ fraction: null, reasonCode, shareFields });

  if ((sellers ?? owners).some((owner) => hasUnnamedOthers(owner.name.text))) {
    return createUnknownShare('shares_unknown');
  }
  const isEveryOwnerSelling =
    owners.length === 1 ? !hasPartialShare(owners[0], unitStandards) : sellers?.length === owners.length;
  if (isEveryOwnerSelling) return WHOLE_SHARE;

  const fractions = resolveFractions(owners, deed.totalArea, unitStandards);
  if (fractions === null) return createUnknownShare('shares_unknown');
  if (sellers === null) return createUnknownShare('seller_unknown');
  if (shareFields.some((share) => share.isUncertain)) return createUnknownShare('value_uncertain');

  const fraction = sellers.reduce((sum, seller) => sum + fractions[owners.indexOf(seller)], 0);
  return { fraction, reasonCode: null, shareFields };
}
