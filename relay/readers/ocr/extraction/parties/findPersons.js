import { findNameEnd } from '../names/findNameEnd.js';
import { BREAK, filterByTag, hasTag, includesTag, isUnknownWord } from '../tokens/token.js';
import { findRunEnd, trimSigns } from '../tokens/tokenRanges.js';
import { createWordKey, isNameKey } from '../vocabulary/matchVocabulary.js';
import { MAX_INITIAL_LENGTH } from '../vocabulary/nameWords.js';
import { ADDRESS_TAGS } from '../vocabulary/tagGroups.js';
import { describeNameContext, findLabel } from './describeNameContext.js';
import { parseItemNumber } from './listNumbers.js';

/** An organization's name can be this long. */
const MAX_NAME_WORD_COUNT = 10;

/** More words, none of them a common name, are prose. */
const MAX_UNKNOWN_NAME_WORD_COUNT = 3;
const MIN_KNOWN_WORD_RATIO = 1 / 3;

const ALIAS_KEY = createWordKey('ওরফে');

function isKnownNameWord(token) {
  return isNameKey(token.key) && token.key.length > 1;
}

function isLivingPersonName(words) {
  const hasFullWord = words.some((word) => word.key.length > MAX_INITIAL_LENGTH);
  return hasFullWord && words.length <= MAX_NAME_WORD_COUNT && !hasTag(words[0], 'deceased');
}

/** The weaker the evidence around the words, the more of them must be known names. */
function isPerson(words, context, isAfterPerson) {
  if (context.isDetailOfOtherPerson || context.isPresenter) return false;
  if (!isLivingPersonName(words) || words[0].key === ALIAS_KEY) return false;

  const knownWordCount = words.filter(isKnownNameWord).length;
  if (context.hasRelation) {
    // "আব্দুল করিম, অবসরপ্রাপ্ত শিক্ষক, পিতা ..." has one person.
    const isDescription = isAfterPerson && hasTag(context.label, 'comma');
    return knownWordCount > 0 || (words.length <= MAX_UNKNOWN_NAME_WORD_COUNT && !isDescription);
  }
  if (includesTag(words.slice(1), 'organization')) {
    return context.hasNameLabel || context.isEntryStart || context.isClauseStart;
  }
  if (context.hasNameLabel) return context.hasDetails || knownWordCount > 0;

  const isNextInList = isAfterPerson && hasTag(context.label, 'comma', 'conjunction') && words.length > 1;
  const isIntroduced =
    isNextInList ||
    context.isEntryStart ||
    (context.isIntroducedAsKin && (context.hasDetails || context.isAfterConjunction));
  return isIntroduced && knownWordCount > words.length * MIN_KNOWN_WORD_RATIO;
}

/** Separates the last words of a full line, such as a place or "৬ মাস", from a name that begins the next line. */
function findCandidateEnd(tokens, startIndex) {
  const endIndex = findNameEnd(tokens, startIndex);
  const isOnFirstLine = (token, index) => index < endIndex && token.breakBefore === BREAK.none;
  const lineEnd = findRunEnd(tokens, startIndex + 1, isOnFirstLine);
  if (endIndex - lineEnd < 2 || !isKnownNameWord(tokens[lineEnd])) return endIndex;
  const isPlace = hasTag(findLabel(tokens, startIndex), ...ADDRESS_TAGS, 'office', 'mouza');
  const isEndOfDate = tokens.slice(startIndex, lineEnd).every((token) => hasTag(token, 'dateWord', 'only'));
  return isPlace || isEndOfDate ? lineEnd : endIndex;
}

/** True for the one unknown word of "(১) আব্দুল করিম, … এবং (২) টুক্কু,", which only its list number identifies. */
function isNextListedName(tokens, { name, startIndex, endIndex }, previousPerson) {
  if (!previousPerson || name.length !== 1 || !isUnknownWord(name[0]) || !hasTag(tokens[endIndex], 'comma', 'fullStop'))
    return false;
  const previousNumber = parseItemNumber(tokens[previousPerson.startIndex - 1]);
  const isSameSentence = !includesTag(tokens.slice(previousPerson.endIndex, startIndex), 'fullStop', 'verb');
  return isSameSentence && previousNumber !== null && parseItemNumber(tokens[startIndex - 1]) === previousNumber + 1;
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
    const endIndex = findCandidateEnd(tokens, startIndex);
    const name = trimSigns(tokens.slice(startIndex, endIndex));
    const words = filterByTag(name, 'word');
    const isAfterPerson = persons.at(-1)?.endIndex === startIndex - 1;
    const candidate = { name, startIndex, endIndex };
    const isIntroduced =
      words.length > 0 && isPerson(words, describeNameContext(tokens, startIndex, endIndex), isAfterPerson);
    if (isIntroduced || isNextListedName(tokens, candidate, persons.at(-1))) persons.push(candidate);
    startIndex = Math.max(endIndex, startIndex + 1);
  }
  return persons;
}
