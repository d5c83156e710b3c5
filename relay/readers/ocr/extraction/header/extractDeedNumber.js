import { createField, createIllegibleField, isReadClearly } from '../createField.js';
import { BREAK, hasTag, includesTag, isContinuation, isUnknownWord } from '../tokens/token.js';
import { findRunEnd, listNeighbors, listPreceding, listTagIndexes, skipTags } from '../tokens/tokenRanges.js';
import { listDeedNumberIndexes } from './deedCitations.js';

const CITING_SECTION_KINDS = ['history', 'citedDeed', 'attorney', 'attachments'];
const CITING_TAGS = ['past', 'history', 'firstPerson', 'erroneous'];
const LABEL_TOKEN_COUNT = 4;
const MAX_REGISTER_DISTANCE = 16;

function isCited(tokens, index) {
  const sentence = listNeighbors(tokens, index, MAX_REGISTER_DISTANCE);
  const isStory = includesTag(sentence, 'verb') && !includesTag(sentence, 'register', 'thisDeed');
  return isStory || includesTag(sentence, ...CITING_TAGS) || hasQualifier(tokens, index, 'earlier');
}

function hasQualifier(tokens, index, tag) {
  return includesTag(listPreceding(tokens, index, LABEL_TOKEN_COUNT), tag);
}

/** Returns the tokens of each section that is not about other deeds. */
function listOwnPassages(sections) {
  return sections.filter(({ kind }) => !CITING_SECTION_KINDS.includes(kind)).map((section) => section.tokens);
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

/** A line that begins with "দলিল নং" after the parties is probably about this deed, unless the header has a blank one. */
function guessNumber({ sections, frontMatter }) {
  if (includesTag(frontMatter, 'numberSign')) return null;
  const tokens = listOwnPassages(sections).flat();
  const isOwnLine = (index) =>
    hasTag(listPreceding(tokens, index)[0], 'deed') && !tokens[index].tableRow && !isCited(tokens, index);
  const numberIndex = listDeedNumberIndexes(tokens).find(isOwnLine);
  return numberIndex === undefined ? null : createField([tokens[numberIndex]], false);
}

/** Returns the tokens that state this deed's own number, in the header or the office's endorsement. */
export function listOwnDeedNumbers({ sections, frontMatter, marginTokens, category }) {
  const isCitedPower = (index) => category !== 'power_of_attorney' && hasQualifier(frontMatter, index, 'powerDeed');
  const headerNumbers = listDeedNumberIndexes(frontMatter)
    .filter((index) => !isCited(frontMatter, index) && !isCitedPower(index))
    .map((index) => frontMatter[index]);
  const endorsedNumbers = [...listOwnPassages(sections), marginTokens].flatMap(listEndorsedNumbers);
  const marginNumbers = listDeedNumberIndexes(marginTokens).map((index) => marginTokens[index]);
  return [...new Set([...headerNumbers, ...endorsedNumbers, ...marginNumbers])];
}

/** In running text OCR can join the number to that of the next item: "৩। দলিল নং ২৩৪৮৪। তারিখ" has no item ৪. */
function isJoinedToItemNumber(number, tokens) {
  const index = tokens.indexOf(number);
  if (index === -1 || !hasTag(tokens[index + 1], 'fullStop', 'dot', 'closeBracket')) return false;
  const isItemNumber = (token) => hasTag(token, 'itemNumber');
  const expectedItemNumber = Number(tokens.slice(0, index).findLast(isItemNumber)?.key ?? 0) + 1;
  const nextItemNumber = Number(tokens.slice(index).find(isItemNumber)?.key);
  const isItemMissing = nextItemNumber > expectedItemNumber;
  return isItemMissing && isContinuation(tokens[index + 2]) && number.key.endsWith(String(expectedItemNumber));
}

export function extractDeedNumber(deed) {
  const numbers = listOwnDeedNumbers(deed);
  if (numbers.length === 0) return readDoubtfulNumber(deed.frontMatter) ?? guessNumber(deed);

  const clearNumbers = numbers.filter(
    (number) => isReadClearly([number]) && !isJoinedToItemNumber(number, deed.tokens),
  );
  const selected = clearNumbers[0] ?? numbers[0];
  const isRepeated = numbers.some((number) => number !== selected && number.key === selected.key);
  const isContradicted = clearNumbers.some((number) => number.key !== selected.key);
  // ২৩৪৮/০৭ is deed ২৩৪৮ of the year 2007.
  return createField(
    [{ ...selected, text: selected.text.split('/')[0] }],
    (clearNumbers.length > 0 || isRepeated) && !isContradicted,
  );
}
