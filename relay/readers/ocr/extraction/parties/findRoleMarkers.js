import { hasTag, includesTag, isContinuation, isNominative } from '../tokens/token.js';
import { findRunEnd } from '../tokens/tokenRanges.js';
import { ORDINAL_TAGS, ROLE_TAGS } from '../vocabulary/tagGroups.js';

const MARKER_TAGS = [...ROLE_TAGS, 'addressee'];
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
  return hasTag(marker[index], 'donor') === isLoanRole ? 'recipient' : 'donor';
}

/** True for the নাম of "দাতার নাম", and not for the নামে of "দাতা নামে অভিহিত". */
function isDetailLabel(token) {
  return hasTag(token, ...DETAIL_TAGS) && isNominative(token) && isContinuation(token);
}

/** দাতার নাম introduces a party. দাতার স্বাক্ষর, দাতার পুত্র and গ্রহীতাকে only mention one. */
function isIntroduction(marker, next) {
  const lastRole = marker.findLast((token) => hasTag(token, ...MARKER_TAGS));
  return isNominative(lastRole) || isDetailLabel(next);
}

/**
 * Finds each phrase that gives a role, such as "১ম পক্ষ / বায়না দাতা". role is null where it has only an ordinal.
 * @returns {{ role: 'donor' | 'recipient' | null, ordinal: object | undefined, startIndex: number, endIndex: number }[]}
 */
export function findRoleMarkers(tokens) {
  const markers = [];
  for (let startIndex = 0; startIndex < tokens.length; startIndex += 1) {
    if (!hasTag(tokens[startIndex], ...MARKER_TAGS)) continue;
    const isInMarker = (token) =>
      isContinuation(token) && token.text !== ';' && hasTag(token, ...MARKER_TAGS, ...CONNECTING_TAGS);
    const endIndex = hasTag(tokens[startIndex], 'addressee')
      ? startIndex + 1
      : findRunEnd(tokens, startIndex + 1, isInMarker);
    const marker = tokens.slice(startIndex, endIndex);
    if (isIntroduction(marker, tokens[endIndex])) {
      const ordinal = marker.find((token) => hasTag(token, ...ORDINAL_TAGS));
      const isOwner = includesTag(marker, 'owner');
      const role = getExplicitRole(marker, tokens[startIndex - 1]) ?? (isOwner ? 'donor' : null);
      markers.push({
        role,
        ordinal,
        isHeading: isDetailLabel(tokens[endIndex]),
        startIndex,
        endIndex,
      });
    }
    startIndex = endIndex - 1;
  }
  return markers;
}
