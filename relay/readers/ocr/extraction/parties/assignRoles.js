import { hasAllottees } from '../../../../../src/models/deed/categoryRules.js';
import { hasTag, includesTag } from '../tokens/token.js';
import { listFollowing, listTagIndexes } from '../tokens/tokenRanges.js';
import { ORDINAL_TAGS } from '../vocabulary/tagGroups.js';

export const OPPOSITE_ROLES = { donor: 'recipient', recipient: 'donor' };

/** As many as in "নিকট উক্ত জমি সাফ বিক্রয়". */
const PREDICATE_TOKEN_COUNT = 5;

/** Reads the first party's role from "২য় পক্ষের নিকট বিক্রয় করিলেন". Returns null where the text does not say. */
function readFirstPartyRole(tokens) {
  const receiverIndex = listTagIndexes(tokens, ...ORDINAL_TAGS).find((index) => {
    const predicate = listFollowing(tokens, index, PREDICATE_TOKEN_COUNT);
    const isTransferredTo = hasTag(predicate[0], 'toward') && includesTag(predicate, 'deedType', 'transferred');
    return isTransferredTo && !includesTag(predicate, 'connector', 'money', 'advance');
  });
  if (receiverIndex === undefined) return null;
  return hasTag(tokens[receiverIndex], 'firstParty') ? 'recipient' : 'donor';
}

/** Converts between a group's role and the first party's, in either direction. */
function getRelativeRole({ ordinal }, role) {
  return hasTag(ordinal, 'firstParty') ? role : OPPOSITE_ROLES[role];
}

/**
 * Gives a role to each group that has only an ordinal. In a partition or exchange ১ম পক্ষ is the donor by convention.
 * In other deeds it may be either side, so the same choice is only inferred unless another group or the text states it.
 */
export function assignRoles(groups, { tokens, category }) {
  if (hasAllottees(category)) {
    return groups.map((group) => ({ ...group, role: group.ordinal ? getRelativeRole(group, 'donor') : group.role }));
  }
  const statedGroup = groups.find(({ role, ordinal }) => role && ordinal);
  const firstPartyRole = statedGroup ? getRelativeRole(statedGroup, statedGroup.role) : readFirstPartyRole(tokens);
  return groups.map((group) => ({
    ...group,
    role: group.role ?? getRelativeRole(group, firstPartyRole ?? 'donor'),
    isRoleInferred: group.isRoleInferred || (group.role === null && firstPartyRole === null),
  }));
}
