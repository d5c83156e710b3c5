import {
  BREAK,
  findLastByTag,
  hasTag,
  includesTag,
  isContinuation,
  isLineStart,
  isNominative,
} from '../tokens/token.js';
import { findRunEnd, isSentenceStart, skipTags } from '../tokens/tokenRanges.js';
import { PROSE_TAGS, VALUE_TAGS } from '../vocabulary/tagGroups.js';
import { HEADING_FILLER_TAGS, HEADING_RULES } from './headingRules.js';

const MAX_HEADING_TOKEN_COUNT = 28;

/** Allows for misread words, and for wordings that the vocabulary lacks. */
const MAX_OTHER_WORD_COUNT = 2;

/** A schedule begins with its district, upazila or mouza. */
const MAX_PLACE_LABEL_DISTANCE = 3;

/** The only number inside a heading: ২৫ বছরের মালিকানার বিবরণ. */
const HISTORY_YEAR_COUNT_KEY = '25';

const HEADING_TAGS = [...HEADING_FILLER_TAGS, ...HEADING_RULES.flatMap((rule) => rule.required.flat())];

/** An excluded word counts only in the nominative: "দাতার আমমোক্তার" is an attorney, and "আমমোক্তার দাতা" is not. */
function findSectionKind(heading, { isNumbered, isRunIn }) {
  const nominatives = heading.filter((token) => isNominative(token));
  const rule = HEADING_RULES.find(
    ({ required, excluded = [] }) =>
      required.every((tags) => includesTag(heading, ...tags)) && !includesTag(nominatives, ...excluded),
  );
  if (!rule || (rule.isNumbered && !isNumbered)) return null;
  return isRunIn && rule.runIn && !includesTag(heading, ...rule.runIn) ? null : rule.kind;
}

/** A hyphen inside a word, as in নাম-ঠিকানা, does not end a heading. */
function isClosingColon(tokens, index) {
  const token = tokens[index];
  const next = tokens[index + 1];
  const isInsideWord = token?.text === '-' && !token.hasSpaceBefore && hasTag(next, 'word') && !next.hasSpaceBefore;
  return hasTag(token, 'colon') && !isInsideWord;
}

/** A heading wraps only inside a bracket, or between two heading words of a numbered item. */
function findLineEnd(tokens, startIndex, isNumbered) {
  return findRunEnd(tokens, startIndex + 1, (token, index) => {
    if (isClosingColon(tokens, index) || index - startIndex >= MAX_HEADING_TOKEN_COUNT) return false;
    if (token.breakBefore !== BREAK.wrap) return token.breakBefore === BREAK.none;
    const lastBracket = tokens
      .slice(startIndex, index)
      .findLast((other) => hasTag(other, 'openBracket', 'closeBracket'));
    const isBetweenHeadingWords = [tokens[index - 1], token].every((word) => hasTag(word, ...HEADING_TAGS));
    return hasTag(lastBracket, 'openBracket') || (isNumbered && isBetweenHeadingWords);
  });
}

/** An item number is evidence of a heading, so up to half of a numbered one's words may be other words. */
function isProse(words, isNumbered) {
  const otherWordCount = words.filter((token) => !hasTag(token, ...HEADING_TAGS)).length;
  const maxOtherWordCount = Math.max(MAX_OTHER_WORD_COUNT, isNumbered ? words.length / 2 : 0);
  return otherWordCount > maxOtherWordCount || includesTag(words, ...PROSE_TAGS);
}

/** Reads a heading that a colon or the end of its line closes. A final remark in brackets may be any text. */
function readClosedHeading(tokens, startIndex, isNumbered) {
  const endIndex = findLineEnd(tokens, startIndex, isNumbered);
  const heading = tokens.slice(startIndex, endIndex);
  const hasRemark = hasTag(heading.at(-1), 'closeBracket');
  if (!hasRemark && !isClosingColon(tokens, endIndex) && isContinuation(tokens[endIndex])) return null;

  const titleEnd = hasRemark ? findRunEnd(heading, 1, (token) => !hasTag(token, 'openBracket')) : heading.length;
  const words = heading.slice(0, titleEnd).filter((token) => !hasTag(token, 'sign', 'number', 'itemNumber'));
  const isEndOfParagraph =
    includesTag(heading, 'fullStop') && !isNumbered && heading[0].breakBefore !== BREAK.paragraph;
  if (isProse(words, isNumbered) || isEndOfParagraph || includesTag(words, ...VALUE_TAGS)) return null;

  const kind = findSectionKind(words, { isNumbered }) ?? findSectionKind(heading, { isNumbered });
  return kind ? { kind, heading } : null;
}

/** Reads a heading that runs into its text, as in a certified copy. It ends in the nominative: not তফসিলের জমিতে. */
function readRunInHeading(tokens, startIndex, isNumbered) {
  const isInHeading = (token, index) =>
    (index === startIndex || isContinuation(token)) &&
    (hasTag(token, ...HEADING_TAGS) || token.key === HISTORY_YEAR_COUNT_KEY);
  const endIndex = findRunEnd(tokens, startIndex, isInHeading);
  const heading = tokens.slice(startIndex, endIndex);
  const kind = findSectionKind(heading, { isNumbered, isRunIn: true });
  if (!kind || !isNominative(findLastByTag(heading, 'word'))) return null;

  const isConfirmedByKind = {
    schedule: includesTag(tokens.slice(endIndex, endIndex + MAX_PLACE_LABEL_DISTANCE), 'district', 'upazila', 'mouza'),
    parties: isNumbered || includesTag(heading, 'address'),
    signatures: isNumbered || (isSentenceStart(tokens, startIndex) && isNominative(heading[0])),
  };
  return (isConfirmedByKind[kind] ?? isNumbered) ? { kind, heading } : null;
}

/** Returns the heading that begins at tokens[index], after its item number if it has one, or null. */
export function readHeading(tokens, index) {
  const token = tokens[index];
  const isNumbered = hasTag(token, 'itemNumber');
  const isStart = isLineStart(token) || isSentenceStart(tokens, index);
  if (token.tableRow || !(isStart || hasTag(token, 'schedule'))) return null;

  const startIndex = skipTags(tokens, index, 'itemNumber', 'sign');
  if (startIndex === tokens.length) return null;
  const closedHeading = isStart ? readClosedHeading(tokens, startIndex, isNumbered) : null;
  const match = closedHeading ?? readRunInHeading(tokens, startIndex, isNumbered);
  return match ? { ...match, isNumbered, endIndex: startIndex + match.heading.length } : null;
}
