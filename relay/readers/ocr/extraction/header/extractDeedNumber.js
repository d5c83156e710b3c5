import { createField, createIllegibleField, isReadClearly } from '../createField.js';
import { BREAK, hasTag, includesTag, isUnknownWord } from '../tokens/token.js';
import { findRunEnd, listNeighbors, listTagIndexes, skipTags } from '../tokens/tokenRanges.js';
import { listDeedNumberIndexes } from './deedCitations.js';

const CITING_SECTION_KINDS = ['history', 'citedDeed', 'attorney', 'attachments'];
const MAX_REGISTER_DISTANCE = 16;

function isCited(tokens, index) {
  return includesTag(
    listNeighbors(tokens, index, MAX_REGISTER_DISTANCE),
    'past',
    'history',
    'firstPerson',
    'erroneous',
  );
}

/** The office's endorsement gives the number with the book and volume, anywhere on the deed. */
function listEndorsedNumbers(tokens) {
  const banglaNumbers = listDeedNumberIndexes(tokens)
    .filter((index) =>
      includesTag(tokens.slice(Math.max(0, index - MAX_REGISTER_DISTANCE), index + MAX_REGISTER_DISTANCE), 'register'),
    )
    .filter((index) => !isCited(tokens, index));
  const englishNumbers = listTagIndexes(tokens, 'registrationNumber').map((index) =>
    skipTags(tokens, index + 1, 'sign'),
  );
  return [...banglaNumbers, ...englishNumbers].map((index) => tokens[index]).filter((token) => hasTag(token, 'number'));
}

/** Where OCR doubts what follows "দলিল নং", the number is there but was filled in by hand or is partly misread. */
function readDoubtfulNumber(tokens) {
  const isMark = (token) =>
    token.breakBefore !== BREAK.paragraph && (hasTag(token, 'sign', 'number', 'itemNumber') || isUnknownWord(token));
  for (const index of listTagIndexes(tokens, 'deed')) {
    if (!tokens[index + 1]?.key.startsWith('ন') || isCited(tokens, index)) continue;
    const marks = tokens.slice(index + 2, findRunEnd(tokens, index + 2, isMark));
    if (marks.every((mark) => hasTag(mark, 'dot', 'colon') || !mark.words[0].isUncertain)) continue;
    const isNumberRead = hasTag(marks.at(-1), 'number') && isReadClearly(marks.slice(-1));
    return isNumberRead ? createField(marks.slice(-1), false) : createIllegibleField([tokens[index], ...marks]);
  }
  return null;
}

/** Returns the tokens that state this deed's own number, in the header or the office's endorsement. */
export function listOwnDeedNumbers({ sections, frontMatter, marginTokens }) {
  const headerNumbers = listDeedNumberIndexes(frontMatter)
    .filter((index) => !isCited(frontMatter, index))
    .map((index) => frontMatter[index]);
  const endorsedNumbers = [
    ...sections.filter(({ kind }) => !CITING_SECTION_KINDS.includes(kind)),
    { tokens: marginTokens },
  ].flatMap((section) => listEndorsedNumbers(section.tokens));
  return [...new Set([...headerNumbers, ...endorsedNumbers])];
}

export function extractDeedNumber(deed) {
  const numbers = listOwnDeedNumbers(deed);
  if (numbers.length === 0) return readDoubtfulNumber(deed.frontMatter);

  const clearNumbers = numbers.filter((number) => isReadClearly([number]));
  const selected = clearNumbers[0] ?? numbers[0];
  const isRepeated = numbers.some((number) => number !== selected && number.key === selected.key);
  const isContradicted = clearNumbers.some((number) => number.key !== selected.key);
  // ২৩৪৮/০৭ is deed ২৩৪৮ of the year 2007.
  return createField(
    [{ ...selected, text: selected.text.split('/')[0] }],
    (clearNumbers.length > 0 || isRepeated) && !isContradicted,
  );
}
