import { BREAK, hasTag, isContinuation } from '../tokens/token.js';
import { findRunEnd, findRunStart, isSentenceStart, skipTags, trimSigns } from '../tokens/tokenRanges.js';
import { isNameKey } from '../vocabulary/matchVocabulary.js';
import { ADDRESS_TAGS, PROSE_TAGS, RELATION_TAGS, ROLE_TAGS } from '../vocabulary/tagGroups.js';

const MAX_NAME_WORD_COUNT = 10;
const MAX_UNKNOWN_NAME_WORD_COUNT = 3;
const MAX_ABBREVIATION_LENGTH = 4;
const DETAIL_LABEL_TAGS = [...RELATION_TAGS, ...ADDRESS_TAGS, 'mother', 'personalDetail', 'share'];
const VALUE_LABEL_TAGS = [...DETAIL_LABEL_TAGS, 'office', 'mouza', 'nonParty'];
const NON_NAME_TAGS = [
  ...[...DETAIL_LABEL_TAGS, ...ROLE_TAGS, ...PROSE_TAGS, 'nameLabel', 'functionWord', 'conjunction', 'kinship', 'deed'],
  ...['addressee', 'attorney', 'representative', 'signature', 'notApplicable', 'numberSign', 'description', 'nonParty'],
  ...[
    'dateLabel',
    'office',
    'mouza',
    'land',
    'photo',
    'ditto',
    'officer',
    'owner',
    'headingWord',
    'powerDeed',
    'thisDeed',
    'today',
  ],
];

function isNameWord(token) {
  return hasTag(token, 'word') && !hasTag(token, ...NON_NAME_TAGS);
}

function isKnownNameWord(token) {
  return isNameKey(token.key) && token.key.length > 1;
}

/** A sign belongs to a name where it closes an abbreviation, as in মোঃ or এ. কে., or joins two words, as in আল-আমিন. */
function isNameSign(tokens, index) {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (token.hasSpaceBefore || !isNameWord(previous)) return hasTag(previous, 'deceased') && hasTag(token, 'colon');
  if (token.text === '-') return !next?.hasSpaceBefore || hasTag(previous, 'deceased');
  return (
    hasTag(token, 'dot') ||
    (hasTag(token, 'colon') && (previous.key.length <= MAX_ABBREVIATION_LENGTH || isNameKey(previous.key)))
  );
}

export function findNameEnd(tokens, startIndex) {
  if (!isNameWord(tokens[startIndex])) return startIndex;
  return findRunEnd(
    tokens,
    startIndex + 1,
    (token, index) =>
      isContinuation(token) &&
      !hasTag(tokens[index - 1], 'unnamedOthers') &&
      (isNameWord(token) || isNameSign(tokens, index)),
  );
}

/** Returns the label before tokens[index]: পিতার for "পিতার নাম :", and নাম for a name label of its own. */
function findLabel(tokens, index) {
  const labelIndex = findRunStart(tokens, index, (token) => hasTag(token, 'colon', 'dot')) - 1;
  const [owner, label] = [tokens[labelIndex - 1], tokens[labelIndex]];
  if (!hasTag(label, 'nameLabel'))
    return tokens[index].breakBefore === BREAK.paragraph && labelIndex === index - 1 ? undefined : label;
  return isContinuation(label) && hasTag(owner, ...VALUE_LABEL_TAGS, 'kinship') && owner.caseEnding !== ''
    ? owner
    : label;
}

/** Returns the first token after a name, past signs and a bracket such as (৪৫) or (নাবালক). */
function findNextLabel(tokens, endIndex) {
  const bracketLength = hasTag(tokens[endIndex], 'openBracket')
    ? tokens.slice(endIndex, endIndex + 8).findIndex((token) => hasTag(token, 'closeBracket'))
    : 0;
  return tokens[skipTags(tokens, endIndex + Math.max(0, bracketLength), 'sign', 'jointly')];
}

/** True after a heading, a role or a list number. */
function isEntryStart(tokens, index) {
  const isInHeading = (token) => hasTag(token, 'sign', 'address', 'description', 'nameLabel', 'conjunction', 'kinship');
  const previousIndex = findRunStart(tokens, index, isInHeading) - 1;
  const previous = tokens[previousIndex];
  const isPossessive = previousIndex === index - 1 && previous?.caseEnding !== '';
  return !isPossessive && hasTag(previous, 'itemNumber', 'addressee', 'attorney', 'representative', ...ROLE_TAGS);
}

/** True after "নাম ও ঠিকানা:", where a name comes before the address. */
function isNameAndAddressLabel(tokens, index) {
  const labelIndex = findRunStart(tokens, index, (token) => hasTag(token, 'sign')) - 1;
  const nameIndex =
    findRunStart(tokens, labelIndex, (token) => hasTag(token, 'sign', 'conjunction', 'headingWord', 'personalDetail')) -
    1;
  return hasTag(tokens[labelIndex], 'address') && hasTag(tokens[nameIndex], 'nameLabel');
}

/** True for the father in "মৃত রহিম উদ্দিনের পুত্র". */
function isParentName(tokens, endIndex) {
  const isGenitive = tokens[endIndex - 1].key.endsWith('র') && hasTag(tokens[endIndex], 'kinship');
  return isGenitive || (tokens[endIndex]?.key === 'এর' && hasTag(tokens[endIndex + 1], 'kinship'));
}

function isPersonName(tokens, { startIndex, endIndex }, previousPerson) {
  const words = tokens.slice(startIndex, endIndex).filter((token) => hasTag(token, 'word'));
  const label = findLabel(tokens, startIndex);
  const isRelative = hasTag(label, 'kinship') && hasTag(tokens[startIndex - 1], 'colon', 'nameLabel');
  const isOtherValue = isRelative || (hasTag(label, ...VALUE_LABEL_TAGS) && !isNameAndAddressLabel(tokens, startIndex));
  const isWellFormed = words.length <= MAX_NAME_WORD_COUNT && words.some((word) => word.key.length > 2);
  if (isOtherValue || !isWellFormed || hasTag(words[0], 'deceased') || isParentName(tokens, endIndex)) return false;

  const nextLabel = findNextLabel(tokens, endIndex);
  const isAfterName = previousPerson?.endIndex === startIndex - 1;
  const isPlausible =
    words.some(isKnownNameWord) ||
    (words.length <= MAX_UNKNOWN_NAME_WORD_COUNT && !(isAfterName && hasTag(label, 'comma')));
  if (hasTag(nextLabel, ...RELATION_TAGS)) return isPlausible && ['', 'র'].includes(nextLabel.caseEnding);

  const isLabelled = hasTag(label, 'nameLabel') && label.caseEnding === '';
  if (words.some((word) => hasTag(word, 'organization') && word !== words[0])) {
    return (
      isLabelled || isEntryStart(tokens, startIndex) || hasTag(label, 'verb') || isSentenceStart(tokens, startIndex)
    );
  }
  const isDescribed = hasTag(nextLabel, ...DETAIL_LABEL_TAGS);
  const hasKnownWords = words.filter(isKnownNameWord).length > words.length / 3;
  if (isLabelled) return isDescribed || words.some(isKnownNameWord);
  const isListed = words.length > 1 && isAfterName && hasTag(label, 'comma', 'conjunction');
  return (
    hasKnownWords &&
    (isListed ||
      isEntryStart(tokens, startIndex) ||
      (isDescribed && hasTag(label, 'kinship') && hasTag(tokens[startIndex - 2], 'word')))
  );
}

/** A place that fills its line to the end must not take in the name that begins the next line. */
function findValueEnd(tokens, startIndex) {
  const endIndex = findNameEnd(tokens, startIndex);
  const lineIndex = findRunEnd(
    tokens,
    startIndex + 1,
    (token, index) => index < endIndex && token.breakBefore === BREAK.none,
  );
  const isNameOnNextLine = endIndex - lineIndex > 1 && isKnownNameWord(tokens[lineIndex]);
  return isNameOnNextLine && hasTag(findLabel(tokens, startIndex), ...ADDRESS_TAGS, 'office', 'mouza')
    ? lineIndex
    : endIndex;
}

/**
 * Finds each person or organization that the tokens introduce: by a name label, by a father or husband after the name,
 * or by a list number or role before it.
 * @returns {{ name: object[], startIndex: number, endIndex: number }[]}
 */
export function findPersons(tokens) {
  const persons = [];
  let startIndex = 0;
  while (startIndex < tokens.length) {
    const endIndex = findValueEnd(tokens, startIndex);
    if (endIndex > startIndex && isPersonName(tokens, { startIndex, endIndex }, persons.at(-1))) {
      persons.push({ name: trimSigns(tokens.slice(startIndex, endIndex)), startIndex, endIndex });
    }
    startIndex = Math.max(endIndex, startIndex + 1);
  }
  return persons;
}
