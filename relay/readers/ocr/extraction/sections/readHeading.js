import { BREAK, hasTag, includesTag, isContinuation, isLineStart, isNominative } from '../tokens/token.js';
import { findRunEnd, isSentenceStart, skipTags } from '../tokens/tokenRanges.js';
import { PROSE_TAGS, VALUE_TAGS } from '../vocabulary/tagGroups.js';
import { HEADING_FILLER_TAGS, HEADING_RULES } from './headingRules.js';

const MAX_HEADING_TOKEN_COUNT = 28;
const MAX_OTHER_WORD_COUNT = 2;
const HISTORY_YEAR_COUNT = '25';
const HEADING_TAGS = [...HEADING_FILLER_TAGS, ...HEADING_RULES.flatMap((rule) => rule.required.flat())];

/** An excluded word counts only in the nominative: "দাতার আমমোক্তার" is an attorney, and "আমমোক্তার দাতা" is not. */
function findKind(heading, { isNumbered, isRunIn }) {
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
  const [token, next] = [tokens[index], tokens[index + 1]];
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

/** Reads a heading that a colon or the end of its line closes. A final remark in brackets may be any text. */
function readClosedHeading(tokens, startIndex, isNumbered) {
  const endIndex = findLineEnd(tokens, startIndex, isNumbered);
  const heading = tokens.slice(startIndex, endIndex);
  const hasRemark = hasTag(heading.at(-1), 'closeBracket');
  if (!hasRemark && !isClosingColon(tokens, endIndex) && isContinuation(tokens[endIndex])) return null;

  const title = heading.slice(
    0,
    findRunEnd(heading, 1, (token) => !hasRemark || !hasTag(token, 'openBracket')),
  );
  const words = title.filter((token) => !hasTag(token, 'sign', 'number', 'itemNumber'));
  const otherWordCount = words.filter((token) => !hasTag(token, ...HEADING_TAGS)).length;
  const isEndOfParagraph =
    includesTag(heading, 'fullStop') && !isNumbered && heading[0].breakBefore !== BREAK.paragraph;
  const isProse =
    otherWordCount > Math.max(MAX_OTHER_WORD_COUNT, isNumbered ? words.length / 2 : 0) ||
    includesTag(words, ...PROSE_TAGS);
  if (isProse || isEndOfParagraph || includesTag(words, ...VALUE_TAGS)) return null;

  const kind = findKind(words, { isNumbered }) ?? findKind(heading, { isNumbered });
  return kind && { kind, heading };
}

/** Reads a heading that runs into its text, as in a certified copy. It ends in the nominative: not তফসিলের জমিতে. */
function readRunInHeading(tokens, startIndex, isNumbered) {
  const isInHeading = (token, index) =>
    (index === startIndex || isContinuation(token)) &&
    (hasTag(token, ...HEADING_TAGS) || token.key === HISTORY_YEAR_COUNT);
  const endIndex = findRunEnd(tokens, startIndex, isInHeading);
  const heading = tokens.slice(startIndex, endIndex);
  const kind = findKind(heading, { isNumbered, isRunIn: true });
  if (!kind || heading.findLast((token) => hasTag(token, 'word')).caseEnding !== '') return null;

  const isConfirmedByKind = {
    schedule: includesTag(tokens.slice(endIndex, endIndex + 3), 'district', 'upazila', 'mouza'),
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
  const match =
    (isStart ? readClosedHeading(tokens, startIndex, isNumbered) : null) ??
    readRunInHeading(tokens, startIndex, isNumbered);
  return match && { ...match, isNumbered, endIndex: startIndex + match.heading.length };
}
