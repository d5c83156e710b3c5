import { createField, isReadClearly } from '../createField.js';
import { BREAK, hasTag, isUnknownWord } from '../tokens/token.js';
import { findRunEnd, findRunStart } from '../tokens/tokenRanges.js';
import { LABEL_SPELLINGS } from '../vocabulary/labelSpellings.js';
import { RELATION_TAGS } from '../vocabulary/tagGroups.js';
import { isCommonNameWord, isNameWordClear } from './isNameWordClear.js';

/** Unknown words before মোঃ or শ্রী may be a greeting or a job title. */
function hasUnknownPrefix(words) {
  const honorificIndex = words.findIndex((word) => hasTag(word, 'honorific'));
  return words.slice(0, Math.max(0, honorificIndex)).some((word) => !isCommonNameWord(word));
}

/** True when a misread sign or digit may have cut a word off the name: মৌলঙ)| তোফায়েল. */
function isCutOff(name, deedTokens) {
  const [startIndex, lastIndex] = [name[0], name.at(-1)].map((token) => deedTokens.indexOf(token));
  const isNoise = (token) =>
    hasTag(token, 'number', 'sign') && !hasTag(token, 'comma', 'colon') && token.words[0]?.isUncertain;
  const beforeIndex = findRunStart(deedTokens, startIndex, isNoise) - 1;
  const afterIndex = findRunEnd(deedTokens, lastIndex + 1, isNoise);
  const isFragment = (token, laterToken) =>
    hasTag(token, 'word') &&
    !hasTag(token, ...Object.keys(LABEL_SPELLINGS)) &&
    !isReadClearly([token]) &&
    laterToken.breakBefore === BREAK.none;
  return isFragment(deedTokens[beforeIndex], name[0]) || isFragment(deedTokens[afterIndex], deedTokens[afterIndex]);
}

/** True when the next line begins with words and a comma, which may be the wrapped end of the name. */
function isWrapped(name, deedTokens) {
  const endIndex = deedTokens.indexOf(name.at(-1)) + 1;
  const wordsEnd = findRunEnd(deedTokens, endIndex, isUnknownWord);
  return (
    wordsEnd > endIndex && hasTag(deedTokens[wordsEnd], 'comma') && !hasTag(deedTokens[wordsEnd + 1], ...RELATION_TAGS)
  );
}

/** The party of "জামে মসজিদের পক্ষে" is জামে মসজিদ. */
function removeCaseEnding(token) {
  const { text, caseEnding } = token;
  return hasTag(token, 'organization') ? { ...token, text: text.slice(0, text.length - caseEnding.length) } : token;
}

/** Returns the Field for the name of a person or place, after its label if one is given. */
export function createNameField(name, deed, label = []) {
  const words = name.filter((token) => hasTag(token, 'word') && !hasTag(token, 'deceased'));
  const hasClearEnds = !hasUnknownPrefix(words) && !isCutOff(name, deed.tokens) && !isWrapped(name, deed.tokens);
  const hasClearWords = words.every((word) => isNameWordClear(word, deed.countByWord));
  return createField([...label, ...name.map(removeCaseEnding)], hasClearEnds && hasClearWords);
}
