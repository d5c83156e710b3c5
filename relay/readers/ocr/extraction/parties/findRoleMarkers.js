import { findByTag, findLastByTag, hasTag, includesTag, isContinuation, isNominative } from '../tokens/token.js';
import { findRunEnd, listTagIndexes } from '../tokens/tokenRanges.js';
import { listWordKeys } from '../vocabulary/matchVocabulary.js';
import { ORDINAL_TAGS, ROLE_TAGS } from '../vocabulary/tagGroups.js';
import { OPPOSITE_ROLES } from './assignRoles.js';

const MARKER_TAGS = [...ROLE_TAGS, 'addressee'];
const EARLIER_KEYS = listWordKeys('পূর্ববর্তী, পূর্বের, আগের, সাবেক');
const DETAIL_TAGS = ['nameLabel', 'address', 'description'];
const CONNECTING_TAGS = [
  ...['slash', 'colon', 'comma', 'openBracket', 'closeBracket', 'restatement', 'conjunction'],
  ...['deed', 'deedType', 'titleWord', 'headingWord', 'price', 'land', 'attorney'],
];

/** Whoever takes the loan gives the mortgage, so ঋণ গ্রহীতা is a donor. */
function getExplicitRole(marker, previous) {
  const index = marker.findIndex((token) => hasTag(token, 'donor', 'recipient', 'addressee'));
  if (index === -1) return null;
  const isLoanRole = hasTag(marker[index - 1] ?? previous, 'loan');
  const role = hasTag(marker[index], 'donor') ? 'donor' : 'recipient';
  return isLoanRole ? OPPOSITE_ROLES[role] : role;
}

/** True for the নাম of "দাতার নাম", and not for the নামে of "দাতা নামে অভিহিত". */
function isDetailLabel(token) {
  return hasTag(token, ...DETAIL_TAGS) && isNominative(token) && isContinuation(token);
}

/** দাতার নাম introduces a party. দাতার স্বাক্ষর, দাতার পুত্র and গ্রহীতাকে only mention one. */
function isIntroduction(marker, next) {
  const lastRole = findLastByTag(marker, ...MARKER_TAGS);
  return isNominative(lastRole) || isDetailLabel(next);
}

/** পূর্ববর্তী বিক্রেতা */
function isEarlierParty(tokens, startIndex) {
  return isContinuation(tokens[startIndex]) && EARLIER_KEYS.includes(tokens[startIndex - 1]?.key);
}

function findMarkerEnd(tokens, startIndex) {
  if (hasTag(tokens[startIndex], 'addressee')) return startIndex + 1;
  const isInMarker = (token) =>
    isContinuation(token) && token.text !== ';' && hasTag(token, ...MARKER_TAGS, ...CONNECTING_TAGS);
  return findRunEnd(tokens, startIndex + 1, isInMarker);
}

/**
 * Finds each phrase that gives a role, such as "১ম পক্ষ / বায়না দাতা". role is null where it has only an ordinal.
 * @returns {{ role: 'donor' | 'recipient' | null, ordinal: object | undefined, startIndex: number, endIndex: number
 *   }[]}
 */
export function findRoleMarkers(tokens) {
  const markers = [];
  let endIndex = 0;
  for (const startIndex of listTagIndexes(tokens, ...MARKER_TAGS)) {
    if (startIndex < endIndex) continue;
    endIndex = findMarkerEnd(tokens, startIndex);
    const marker = tokens.slice(startIndex, endIndex);
    if (!isIntroduction(marker, tokens[endIndex]) || isEarlierParty(tokens, startIndex)) continue;

    const ownerRole = includesTag(marker, 'owner') ? 'donor' : null;
    markers.push({
      role: getExplicitRole(marker, tokens[startIndex - 1]) ?? ownerRole,
      ordinal: findByTag(marker, ...ORDINAL_TAGS),
      isHeading: isDetailLabel(tokens[endIndex]),
      hasColon: hasTag(marker.at(-1), 'colon'),
      startIndex,
      endIndex,
    });
  }
  return markers;
}
