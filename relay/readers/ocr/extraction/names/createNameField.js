import { createField, isReadClearly } from '../createField.js';
import { BREAK, hasTag, isUncertainToken, isUnknownWord, removeCaseEndings } from '../tokens/token.js';
import { findRunEnd, findRunStart } from '../tokens/tokenRanges.js';
import { LABEL_SPELLINGS } from '../vocabulary/labelSpellings.js';
import { isNameKey } from '../vocabulary/matchVocabulary.js';
import { RELATION_TAGS } from '../vocabulary/tagGroups.js';
import { isCommonNameWord, isNameWordClear } from './isNameWordClear.js';

const LABEL_TAGS = Object.keys(LABEL_SPELLINGS);

/** Unknown words before মোঃ or শ্রী may be a greeting or a job title. */
function hasUnknownPrefix(words) {
  const honorificIndex = words.findIndex((word) => hasTag(word, 'honorific'));
  return honorificIndex > 0 && !words.slice(0, honorificIndex).every(isCommonNameWord);
}

function isMisreadLetter(token) {
  return hasTag(token, 'number', 'sign') && !hasTag(token, 'comma', 'colon') && isUncertainToken(token);
}

function isWordFragment(token) {
  return hasTag(token, 'word') && !hasTag(token, ...LABEL_TAGS) && !isReadClearly([token]);
}

/** True when a letter misread as a sign or digit may have separated a word from the name: মৌলঙ)| তোফায়েল. */
function isTruncated(name, deedTokens) {
  const previous = deedTokens[findRunStart(deedTokens, deedTokens.indexOf(name[0]), isMisreadLetter) - 1];
  const next = deedTokens[findRunEnd(deedTokens, deedTokens.indexOf(name.at(-1)) + 1, isMisreadLetter)];
  const hasFragmentBefore = isWordFragment(previous) && name[0].breakBefore === BREAK.none;
  const hasFragmentAfter = isWordFragment(next) && next.breakBefore === BREAK.none;
  return hasFragmentBefore || hasFragmentAfter;
}

/** True when the next line begins with words and a comma, which may be the wrapped end of the name. */
function isWrapped(name, deedTokens) {
  const endIndex = deedTokens.indexOf(name.at(-1)) + 1;
  const wordsEnd = findRunEnd(deedTokens, endIndex, isUnknownWord);
  return (
    wordsEnd > endIndex && hasTag(deedTokens[wordsEnd], 'comma') && !hasTag(deedTokens[wordsEnd + 1], ...RELATION_TAGS)
  );
}

/** True for "রাসেল মিয়ার পক্ষে", where the last word probably has a case ending. */
function isInflected(name, deedTokens) {
  const lastWord = name.at(-1);
  if (!lastWord.key.endsWith('র') || hasTag(lastWord, 'organization') || isNameKey(lastWord.key)) return false;
  return hasTag(deedTokens[deedTokens.indexOf(lastWord) + 1], 'representative', 'toward');
}

/** Returns the Field for the name of a person or place, after its label if one is given. */
export function createNameField(name, deed, label = []) {
  const words = name.filter((token) => hasTag(token, 'word') && !hasTag(token, 'deceased'));
  const hasClearEnds = !hasUnknownPrefix(words) && !isTruncated(name, deed.tokens) && !isWrapped(name, deed.tokens);
  const hasClearWords =
    words.every((word) => isNameWordClear(word, deed.tokensByText)) && !isInflected(name, deed.tokens);
  // The party of "জামে মসজিদের পক্ষে" is জামে মসজিদ.
  return createField([...label, ...removeCaseEndings(name, 'organization')], hasClearEnds && hasClearWords);
}
