import {
  BREAK,
  hasTag,
  includesTag,
  isContinuation,
  isLineStart,
  isNominative,
  isUnreadWord,
} from '../tokens/token.js';
import {
  findIndexBefore,
  isSentenceStart,
  listFollowing,
  skipBracket,
  skipTags,
  sliceBefore,
} from '../tokens/tokenRanges.js';
import { PERSON_DETAIL_TAGS, RELATION_TAGS, ROLE_TAGS } from '../vocabulary/tagGroups.js';

const VALUE_LABEL_TAGS = [...PERSON_DETAIL_TAGS, 'office', 'mouza', 'nonParty'];
const HEADING_END_TAGS = ['sign', 'address', 'description', 'nameLabel', 'conjunction', 'kinship'];
const INTRODUCING_TAGS = [...ROLE_TAGS, 'itemNumber', 'addressee', 'attorney', 'representative'];
const MAX_BRACKET_TOKEN_COUNT = 8;

/** A form's row may hold a second label and value after the name. */
const MAX_FORM_ROW_TOKEN_COUNT = 8;

/** As many as in "কর্তৃক অত্র অফিসে নিবন্ধনের জন্য উপস্থাপিত". */
const ENDORSEMENT_TOKEN_COUNT = 6;

/** Returns the token that labels tokens[index]: পিতার for "পিতার নাম :", and নাম for a name label of its own. */
export function findLabel(tokens, index) {
  const labelIndex = findIndexBefore(tokens, index, 'colon', 'dot');
  const owner = tokens[labelIndex - 1];
  const label = tokens[labelIndex];
  if (hasTag(label, 'nameLabel')) {
    const hasOwner = isContinuation(label) && hasTag(owner, ...VALUE_LABEL_TAGS, 'kinship') && !isNominative(owner);
    return hasOwner ? owner : label;
  }
  const isEndOfOtherParagraph = tokens[index].breakBefore === BREAK.paragraph && labelIndex === index - 1;
  return isEndOfOtherParagraph ? undefined : label;
}

/** Returns the first token after a name, past signs and a bracket such as (৪৫) or (নাবালক). */
function findNextLabel(tokens, endIndex) {
  return tokens[skipTags(tokens, skipBracket(tokens, endIndex, MAX_BRACKET_TOKEN_COUNT), 'sign', 'jointly')];
}

/** True after a heading, a role or a list number. In "দাতার আবেদনে" the role only owns the next word. */
function isEntryStart(tokens, index) {
  const previousIndex = findIndexBefore(tokens, index, ...HEADING_END_TAGS);
  const previous = tokens[previousIndex];
  return hasTag(previous, ...INTRODUCING_TAGS) && (isNominative(previous) || previousIndex < index - 1);
}

/** True after "নাম ও ঠিকানা:", where a name comes before the address. */
function isAfterNameAndAddress(tokens, index) {
  const labelIndex = findIndexBefore(tokens, index, 'sign');
  const nameIndex = findIndexBefore(tokens, labelIndex, 'sign', 'conjunction', 'headingWord', 'personalDetail');
  return hasTag(tokens[labelIndex], 'address') && hasTag(tokens[nameIndex], 'nameLabel');
}

/** True for the father in "রহিম উদ্দিনের পুত্র" and "রহিম উদ্দিন এর পুত্র". */
function isBeforeChild(tokens, endIndex) {
  const genitiveIndex = tokens[endIndex]?.key === 'এর' ? endIndex : endIndex - 1;
  return tokens[genitiveIndex].key.endsWith('র') && hasTag(tokens[genitiveIndex + 1], 'kinship');
}

/** In a form, an unreadable label in the row above the father's or husband's is that of the name. */
function hasMisreadNameLabel(tokens, label, endIndex) {
  if (!isUnreadWord(label) || !isLineStart(label)) return false;
  return hasTag(tokens.slice(endIndex, endIndex + MAX_FORM_ROW_TOKEN_COUNT).find(isLineStart), ...RELATION_TAGS);
}

/** True after "ও তাহার মাতা", which introduces the mother as a further person. */
function isJoinedMother(tokens, index) {
  const [conjunction, pronoun, label] = sliceBefore(tokens, index, 3);
  const isPossessive = hasTag(pronoun, 'functionWord') && !hasTag(pronoun, 'jointly');
  return hasTag(conjunction, 'conjunction') && isPossessive && hasTag(label, 'mother');
}

/** The registrar's endorsement names whoever presented the deed: সম্পাদনকারী আব্দুল করিম কর্তৃক উপস্থাপিত. */
function isPresenter(tokens, startIndex, endIndex) {
  const predicate = listFollowing(tokens, endIndex - 1, ENDORSEMENT_TOKEN_COUNT);
  const isEndorsement = includesTag(predicate, 'presentation') && !includesTag(predicate, ...RELATION_TAGS);
  return isEndorsement && hasTag(tokens[startIndex - 1], ...ROLE_TAGS);
}

/** Returns what the tokens around a possible name, tokens[startIndex, endIndex), say about it. */
export function describeNameContext(tokens, startIndex, endIndex) {
  const label = findLabel(tokens, startIndex);
  const nextLabel = findNextLabel(tokens, endIndex);
  const isRelativeValue = hasTag(label, 'kinship') && hasTag(tokens[startIndex - 1], 'colon', 'nameLabel');
  const isDetailValue =
    hasTag(label, ...VALUE_LABEL_TAGS) &&
    !isAfterNameAndAddress(tokens, startIndex) &&
    !isJoinedMother(tokens, startIndex);
  return {
    label,
    isDetailOfOtherPerson: isRelativeValue || isDetailValue || isBeforeChild(tokens, endIndex),
    isPresenter: isPresenter(tokens, startIndex, endIndex),
    hasNameLabel: hasTag(label, 'nameLabel') && isNominative(label),
    hasRelation: hasTag(nextLabel, ...RELATION_TAGS) && ['', 'র'].includes(nextLabel.caseEnding),
    hasDetails: hasTag(nextLabel, ...PERSON_DETAIL_TAGS),
    isEntryStart: isEntryStart(tokens, startIndex) || hasMisreadNameLabel(tokens, label, endIndex),
    isClauseStart: hasTag(label, 'verb') || isSentenceStart(tokens, startIndex),
    // "এবং তাহার স্ত্রী"
    isAfterConjunction: hasTag(tokens[findIndexBefore(tokens, startIndex, 'kinship', 'functionWord')], 'conjunction'),
    isIntroducedAsKin: hasTag(label, 'kinship') && hasTag(tokens[startIndex - 2], 'word'),
  };
}
