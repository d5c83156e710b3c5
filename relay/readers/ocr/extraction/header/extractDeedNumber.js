import { createField, createIllegibleField, createUncertainField, isReadClearly } from '../createField.js';
import { CITING_SECTION_KINDS } from '../sections/selectSections.js';
import {
  BREAK,
  findByTag,
  findLastByTag,
  hasTag,
  includesTag,
  isContinuation,
  isUncertainToken,
  isUnknownWord,
} from '../tokens/token.js';
import { listNeighbors, listPreceding, listTagIndexes, skipTags, sliceRun } from '../tokens/tokenRanges.js';
import { listDeedNumberIndexes } from './listDeedNumberIndexes.js';

const CITING_TAGS = ['past', 'history', 'firstPerson', 'erroneous'];

/** As many as in "মূল দলিল নং:". */
const LABEL_TOKEN_COUNT = 4;

/** An endorsement lists the book, volume, pages and year between the word for its register and the deed's number. */
const MAX_REGISTER_DISTANCE = 16;

const YEAR = /^(?:19|20)?\d\d$/; // 2023 or 23

function isCited(tokens, index) {
  const sentence = listNeighbors(tokens, index, MAX_REGISTER_DISTANCE);
  const isNarrative = includesTag(sentence, 'verb') && !includesTag(sentence, 'register', 'thisDeed');
  return isNarrative || includesTag(sentence, ...CITING_TAGS) || hasQualifier(tokens, index, 'earlier');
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
  const isNearRegister = (index) =>
    includesTag(tokens.slice(Math.max(0, index - MAX_REGISTER_DISTANCE), index + MAX_REGISTER_DISTANCE), 'register');
  const indexes = [
    ...listDeedNumberIndexes(tokens).filter(isNearRegister),
    ...listTagIndexes(tokens, 'registrationNumber').map((index) => skipTags(tokens, index + 1, 'sign')),
  ];
  return indexes
    .filter((index) => hasTag(tokens[index], 'number') && !isCited(tokens, index))
    .map((index) => tokens[index]);
}

/** Where the text after "দলিল নং" is uncertain, the number was filled in by hand or is partly misread. */
function readUncertainNumber(tokens) {
  const isValuePart = (token) =>
    token.breakBefore !== BREAK.paragraph && (hasTag(token, 'sign', 'number', 'itemNumber') || isUnknownWord(token));
  for (const index of listTagIndexes(tokens, 'deed')) {
    // The handwriting can overlap নং, so only its first letter is required.
    const hasNumberSign = tokens[index + 1]?.key.startsWith('ন');
    if (!hasNumberSign || isCited(tokens, index)) continue;
    const valueTokens = sliceRun(tokens, index + 2, isValuePart);
    if (valueTokens.every((token) => hasTag(token, 'dot', 'colon') || !isUncertainToken(token))) continue;
    const isNumberRead = hasTag(valueTokens.at(-1), 'number') && isReadClearly(valueTokens.slice(-1));
    return isNumberRead
      ? createUncertainField(valueTokens.slice(-1))
      : createIllegibleField([tokens[index], ...valueTokens]);
  }
  return null;
}

/**
 * A line that begins with "দলিল নং" after the parties is probably about this deed, unless the header has a blank one.
 */
function inferNumberFromPosition({ sections, frontMatter }) {
  if (includesTag(frontMatter, 'numberSign')) return null;
  const tokens = listOwnPassages(sections).flat();
  const isOwnLine = (index) =>
    hasTag(listPreceding(tokens, index)[0], 'deed') && !tokens[index].tableRow && !isCited(tokens, index);
  const numberIndex = listDeedNumberIndexes(tokens).find(isOwnLine);
  return numberIndex === undefined ? null : createUncertainField([tokens[numberIndex]]);
}

/** Returns the tokens that state this deed's own number, in the header or the office's endorsement. */
export function listOwnDeedNumbers({ sections, frontMatter, marginTokens, category }) {
  const isCitedPower = (index) => category !== 'power_of_attorney' && hasQualifier(frontMatter, index, 'powerDeed');
  const isCitedAgreement = (index) => category === 'sale' && hasQualifier(frontMatter, index, 'advance');
  const headerNumbers = listDeedNumberIndexes(frontMatter)
    .filter((index) => !isCited(frontMatter, index) && !isCitedPower(index) && !isCitedAgreement(index))
    .map((index) => frontMatter[index]);
  const endorsedNumbers = [...listOwnPassages(sections), marginTokens].flatMap(listEndorsedNumbers);
  const marginNumbers = listDeedNumberIndexes(marginTokens).map((index) => marginTokens[index]);
  return [...new Set([...headerNumbers, ...endorsedNumbers, ...marginNumbers])];
}

/** In running text OCR can join the number to that of the next item: "৩। দলিল নং ২৩৪৮৪। তারিখ" has no item ৪. */
function isJoinedToItemNumber(number, tokens) {
  const index = tokens.indexOf(number);
  if (index === -1 || !hasTag(tokens[index + 1], 'fullStop', 'dot', 'closeBracket')) return false;
  const expectedItemNumber = Number(findLastByTag(tokens.slice(0, index), 'itemNumber')?.key ?? 0) + 1;
  const nextItemNumber = Number(findByTag(tokens.slice(index), 'itemNumber')?.key);
  const isItemMissing = nextItemNumber > expectedItemNumber;
  return isItemMissing && isContinuation(tokens[index + 2]) && number.key.endsWith(String(expectedItemNumber));
}

/** True for ২০২৩/৫০৮৭, which may begin with the year, and for ৫০৮৭-২৩, which may end with it. */
function isYearAmbiguous({ key }) {
  const [first, second] = key.split('/');
  return key.includes('-') || (YEAR.test(first) && second !== undefined && !YEAR.test(second));
}

export function extractDeedNumber(deed) {
  const numbers = listOwnDeedNumbers(deed);
  if (numbers.length === 0) return readUncertainNumber(deed.frontMatter) ?? inferNumberFromPosition(deed);

  const clearNumbers = numbers.filter(
    (number) => isReadClearly([number]) && !isJoinedToItemNumber(number, deed.tokens),
  );
  const selected = clearNumbers[0] ?? numbers[0];

  // A font's Bangla and Latin digits are not misread alike, so two uncertain readings confirm each other
  // across scripts.
  const isInBothScripts = numbers.some((number) => number.key === selected.key && number.text !== selected.text);
  const isContradicted = clearNumbers.some((number) => number.key !== selected.key);
  // ২৩৪৮/০৭ is deed ২৩৪৮ of the year 2007.
  const [text] = selected.text.split('/');
  return createField(
    [{ ...selected, text }],
    (clearNumbers.length > 0 || isInBothScripts) && !isContradicted && !isYearAmbiguous(selected),
  );
}
