import { BREAK, hasTag, includesTag, isContinuation, isLineStart } from '../tokens/token.js';
import { findRunEnd, isSentenceStart, skipTags } from '../tokens/tokenRanges.js';
import { PROSE_TAGS, VALUE_TAGS } from '../vocabulary/tagGroups.js';
import { HEADING_FILLER_TAGS, HEADING_RULES } from './headingRules.js';

const MAX_HEADING_TOKEN_COUNT = 28;
const MAX_OTHER_WORD_COUNT = 2;
const HEADING_TAGS = [...HEADING_FILLER_TAGS, ...HEADING_RULES.flatMap((rule) => rule.required.flat())];

function findRule(heading, isRunIn) {
  const rule = HEADING_RULES.find(
    ({ required, excluded = [] }) =>
      required.every((tags) => includesTag(heading, ...tags)) && !includesTag(heading, ...excluded),
  );
  return isRunIn && rule?.runIn && !includesTag(heading, ...rule.runIn) ? undefined : rule;
}

/** A hyphen inside a word, as in নাম-ঠিকানা, does not end a heading. */
function isClosingColon(tokens, index) {
  const [token, next] = [tokens[index], tokens[index + 1]];
  return (
    hasTag(token, 'colon') &&
    (token.text !== '-' || token.hasSpaceBefore || !hasTag(next, 'word') || next.hasSpaceBefore)
  );
}

/** Reads a heading that a colon or the end of its line closes. */
function readClosedHeading(tokens, startIndex, isNumbered) {
  const endIndex = findRunEnd(tokens, startIndex + 1, (token, index) => {
    const isWrapped =
      isNumbered && isContinuation(token) && [tokens[index - 1], token].every((word) => hasTag(word, ...HEADING_TAGS));
    const isInBracket = hasTag(
      tokens.slice(startIndex, index).findLast((other) => hasTag(other, 'openBracket', 'closeBracket')),
      'openBracket',
    );
    const isOnLine = token.breakBefore === BREAK.none || isWrapped || (isInBracket && isContinuation(token));
    return isOnLine && !isClosingColon(tokens, index) && index - startIndex < MAX_HEADING_TOKEN_COUNT;
  });
  if (!isClosingColon(tokens, endIndex) && isContinuation(tokens[endIndex])) return null;

  const heading = tokens.slice(startIndex, endIndex);
  const isSentenceEnd = includesTag(heading, 'fullStop') && !isNumbered && heading[0].breakBefore !== BREAK.paragraph;
  // A remark in brackets may be any text: তফসিল (প্রথম পক্ষ পাইলেন).
  const title = heading.slice(
    0,
    findRunEnd(heading, 1, (token) => !hasTag(token, 'openBracket')),
  );
  const words = (hasTag(heading.at(-1), 'closeBracket') ? title : heading).filter(
    (token) => !hasTag(token, 'sign', 'number', 'itemNumber'),
  );
  const otherWordCount = words.filter((token) => !hasTag(token, ...HEADING_TAGS)).length;
  const maxOtherWordCount = Math.max(MAX_OTHER_WORD_COUNT, isNumbered ? words.length / 2 : 0);
  if (isSentenceEnd || otherWordCount > maxOtherWordCount || includesTag(words, ...PROSE_TAGS, ...VALUE_TAGS))
    return null;
  const rule = findRule(words, false) ?? findRule(heading, false);
  return rule && (isNumbered || !rule.isNumbered) ? { kind: rule.kind, heading } : null;
}

/** Reads a heading that runs into its text, as in a certified copy. It ends in the nominative: not তফসিলের জমিতে. */
function readRunInHeading(tokens, startIndex, isNumbered) {
  const endIndex = findRunEnd(
    tokens,
    startIndex,
    (token, index) =>
      (index === startIndex || isContinuation(token)) && (hasTag(token, ...HEADING_TAGS) || token.key === '25'),
  );
  const heading = tokens.slice(startIndex, endIndex);
  const rule = findRule(heading, true);
  if (!rule || (rule.isNumbered && !isNumbered) || heading.findLast((token) => hasTag(token, 'word')).caseEnding !== '')
    return null;

  const isConfirmedByKind = {
    schedule: includesTag(tokens.slice(endIndex, endIndex + 3), 'district', 'upazila', 'mouza'),
    parties: isNumbered || includesTag(heading, 'address'),
    signatures: isNumbered || (isSentenceStart(tokens, startIndex) && heading[0].caseEnding === ''),
  };
  return (isConfirmedByKind[rule.kind] ?? isNumbered) ? { kind: rule.kind, heading } : null;
}

function readHeading(tokens, index) {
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

/**
 * Splits a deed at its headings, which are known by their words and never by their item numbers. The text before the
 * first heading is the 'preamble'. A section's tokens include its heading.
 * @returns {{ kind: string, isNumbered: boolean, heading: object[], body: object[], tokens: object[] }[]}
 */
export function splitSections(tokens) {
  const starts = [{ kind: 'preamble', isNumbered: false, heading: [], startIndex: 0, endIndex: 0 }];
  let index = 0;
  while (index < tokens.length) {
    const match = readHeading(tokens, index);
    if (match) starts.push({ ...match, startIndex: index });
    index = match?.endIndex ?? index + 1;
  }
  return starts.map(({ startIndex, endIndex, ...section }, sectionIndex) => {
    const sectionEnd = starts[sectionIndex + 1]?.startIndex;
    return { ...section, body: tokens.slice(endIndex, sectionEnd), tokens: tokens.slice(startIndex, sectionEnd) };
  });
}
