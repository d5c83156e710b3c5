import { pairs } from 'd3-array';
import { hasTag, isUnknownWord } from '../tokens/token.js';
import { findIndexBefore } from '../tokens/tokenRanges.js';

const ITEM_LETTERS = [...'কখগঘঙচছজঝঞ'];

/** Returns 2 for the item number ২। or (খ), and null for any other kind of token. */
export function parseItemNumber(token) {
  if (!hasTag(token, 'itemNumber')) return null;
  return ITEM_LETTERS.indexOf(token.key) + 1 || Number(token.key) || null;
}

/** Returns the number directly before a person's name or its label, or null. */
export function readListNumber({ precedingTokens }) {
  const index = findIndexBefore(precedingTokens, precedingTokens.length, 'sign', 'nameLabel');
  return parseItemNumber(precedingTokens[index]);
}

/** True when tokens hold listNumber followed by a word that may be a name. */
function hasNumberedName(tokens, listNumber) {
  return tokens.some((token, index) => parseItemNumber(token) === listNumber && isUnknownWord(tokens[index + 1]));
}

/** True when the list numbers skip a person, whose name was not recognized or is on a missing page. */
export function hasSkippedListNumber(persons) {
  const listNumbers = persons.map(readListNumber);
  if (hasNumberedName(persons[0].precedingTokens, listNumbers[0] - 1)) return true;
  if (listNumbers[0] === 1 && hasNumberedName(persons.at(-1).details, persons.length + 1)) return true;
  return pairs(listNumbers).some(([previous, next]) => previous !== null && next > previous + 1);
}

/** True when the list number on a new page does not follow that of previousPerson: the pages may be out of order. */
export function isFromOtherList(person, previousPerson) {
  const getPageNumber = ({ name }) => name[0].words[0].pageNumber;
  const listNumber = readListNumber(person);
  if (listNumber === null || getPageNumber(person) === getPageNumber(previousPerson)) return false;
  return readListNumber(previousPerson) !== listNumber - 1;
}
