import { hasTag, isContinuation } from '../tokens/token.js';
import { findRunEnd } from '../tokens/tokenRanges.js';
import { isNameKey } from '../vocabulary/matchVocabulary.js';
import { INITIALS } from '../vocabulary/nameWords.js';
import { PERSON_DETAIL_TAGS, PROSE_TAGS, ROLE_TAGS } from '../vocabulary/tagGroups.js';

/** The length of মোছা. */
const MAX_ABBREVIATION_LENGTH = 4;
const NON_NAME_TAGS = [
  ...[...PERSON_DETAIL_TAGS, 'nameLabel', 'photo', 'signature', 'kinship'],
  ...[...ROLE_TAGS, 'addressee', 'attorney', 'representative', 'officer', 'owner', 'nonParty'],
  ...['deed', 'powerDeed', 'numberSign', 'dateLabel', 'office', 'mouza', 'land', 'description', 'headingWord'],
  ...[...PROSE_TAGS, 'functionWord', 'conjunction', 'notApplicable', 'ditto', 'thisDeed', 'today'],
];

const INITIAL_SEPARATOR = /[.,\s]+/; // the comma of "এস, এ", which is one token because it is also a survey

function endsWithInitial({ text }) {
  return INITIALS.includes(text.split(INITIAL_SEPARATOR).at(-1));
}

function isNameWord(token) {
  return hasTag(token, 'word') && !hasTag(token, ...NON_NAME_TAGS);
}

/**
 * A sign belongs to a name where it closes an abbreviation, as in মোঃ, এ. কে. or "এস, এম,", or joins two words: আল-
 * আমিন.
 */
function isNameSign(tokens, index) {
  const [previous, token, next] = tokens.slice(index - 1, index + 2);
  if (hasTag(previous, 'deceased') && hasTag(token, 'colon')) return true;
  if (token.hasSpaceBefore || !isNameWord(previous)) return false;
  if (token.text === '-') return !next?.hasSpaceBefore;
  if (token.text === ',') return endsWithInitial(previous) && isNameWord(next);
  const isAbbreviation = previous.key.length <= MAX_ABBREVIATION_LENGTH || isNameKey(previous.key);
  return hasTag(token, 'dot') || (hasTag(token, 'colon') && isAbbreviation);
}

/** Returns the end of the words from startIndex on that could be a person's name. Nothing follows গং. */
export function findNameEnd(tokens, startIndex) {
  if (!isNameWord(tokens[startIndex])) return startIndex;
  return findRunEnd(tokens, startIndex + 1, (token, index) => {
    if (!isContinuation(token) || hasTag(tokens[index - 1], 'unnamedOthers')) return false;
    return isNameWord(token) || isNameSign(tokens, index);
  });
}
