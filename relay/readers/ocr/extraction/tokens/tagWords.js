import { createWordKey, findExactMatch, isNameKey, isVocabularyPrefix } from '../vocabulary/matchVocabulary.js';
import { MAX_INITIAL_LENGTH, NAME_HOMONYMS } from '../vocabulary/nameWords.js';
import { listAmountTags } from './listAmountTags.js';
import { tagMisreadWord } from './tagMisreadWord.js';
import {
  BREAK,
  hasTag,
  isContinuation,
  isLineStart,
  isUncertainToken,
  joinText,
  mergeTokens,
  replaceGroups,
} from './token.js';

const PARTY_WORD_KEY = createWordKey('পক্ষ');
const SELLER_KEY = createWordKey('বায়া');
const NEGATIVE_PREFIXES = ['নি', 'না'];

const TWO_WORD_UNIT_START = /^(বর্গ|স্কযার|সাহি|সাই)$/; // the key of বর্গ in বর্গ ফুট
const FINITE_VERB_ENDING = /(?:[িইেরখ]লাম|(?:তে|যা|ে)(?:ছি|ছেন|ছে)|[িইরক](?:বে|বেন|বেক)(?:না)?|[িইর]লেন)$/; // করিলাম

/** OCR often breaks the conjunct of পক্ষ. After an ordinal, a short uncertain word in প is taken for it. */
function isMisreadPartyWord(token) {
  const isSimilar = token.key.startsWith(PARTY_WORD_KEY[0]) && token.key.length <= PARTY_WORD_KEY.length + 1;
  return isSimilar && isUncertainToken(token) && !findExactMatch(token.key);
}

/** Returns the vocabulary's entry for the words of prefixKey followed by token, or null. */
function findExtendedMatch(prefixKey, token) {
  const match = findExactMatch(prefixKey + token.key);
  if (match || prefixKey === '' || !isMisreadPartyWord(token)) return match;
  return findExactMatch(prefixKey + PARTY_WORD_KEY);
}

/** OCR drops the dots of "...... ১ম", so the line before পক্ষ can look like the end of a paragraph. */
function isInSamePhrase(token) {
  return isContinuation(token) || token.key === PARTY_WORD_KEY;
}

/** Returns the longest entry that starts at startIndex. One sign may stand between its words: সি.এস, সার-সংক্ষেপ. */
function findPhrase(tokens, startIndex) {
  let phrase = null;
  let key = '';
  let index = startIndex;
  do {
    const match = findExtendedMatch(key, tokens[index]);
    // A word of its own is not a case ending: পিতা কে. এম. হাসান.
    if (match && match.stem.length > key.length) phrase = { ...match, endIndex: index + 1 };
    key += tokens[index].key;
    index += hasTag(tokens[index + 1], 'dot', 'comma', 'colon', 'slash') ? 2 : 1;
  } while (isVocabularyPrefix(key) && hasTag(tokens[index], 'word') && isInSamePhrase(tokens[index]));
  return phrase;
}

/** Some words of the vocabulary are also names: জমির আলী, মোঃ দলিল উদ্দিন, আব্দুল মালিক, আবুল বাসার. */
function isPartOfName(tokens, index, { caseEnding }) {
  const token = tokens[index];
  const next = tokens[index + 1];
  if (!NAME_HOMONYMS.includes(token.text)) return caseEnding !== '' && isNameKey(token.key);

  const previous = tokens[index - 1]?.text === 'ঃ' ? tokens[index - 2] : tokens[index - 1];
  const isAfterName = token.breakBefore === BREAK.none && isNameKey(previous?.key);
  const isBeforeName = isNameKey(next?.key) && next.key.length > MAX_INITIAL_LENGTH && !findExactMatch(next.key);
  return isAfterName ? isBeforeName || hasTag(next, 'comma') : isBeforeName && caseEnding !== '';
}

/** The নি of নিঃস্বত্ব and the না of না-বালক are prefixes, and negate no verb. */
function isNegativePrefix(tokens, index) {
  const [token, sign, next] = tokens.slice(index, index + 3);
  return (
    NEGATIVE_PREFIXES.includes(token.text) &&
    hasTag(sign, 'colon') &&
    !sign.hasSpaceBefore &&
    hasTag(next, 'word') &&
    !next.hasSpaceBefore
  );
}

/** বায়া is the seller where it labels a name, and otherwise describes an earlier deed: বায়া দলিল. */
function isSellerLabel(tokens, index) {
  const [token, sign, next] = tokens.slice(index, index + 3);
  return token.key === SELLER_KEY && isLineStart(token) && hasTag(sign, 'colon') && next?.hasSpaceBefore;
}

function findTwoWordUnit(tokens, index) {
  if (!TWO_WORD_UNIT_START.test(tokens[index].key)) return null;
  const tags = listAmountTags(joinText(tokens.slice(index, index + 2)));
  return tags.includes('unit') ? { tags, caseEnding: '', endIndex: index + 2 } : null;
}

function tagSingleWord(tokens, index, match) {
  const token = tokens[index];
  if (match && (isPartOfName(tokens, index, match) || isNegativePrefix(tokens, index))) return token;
  if (match && isSellerLabel(tokens, index)) return { ...token, tags: ['word', 'donor'] };
  const formTags = FINITE_VERB_ENDING.test(token.key) ? ['verb'] : listAmountTags(token.text);
  if (!match && formTags.length === 0) return tagMisreadWord(tokens, index);
  return { ...token, tags: ['word', ...formTags, ...(match?.tags ?? [])], caseEnding: match?.caseEnding ?? '' };
}

function readTaggedWord(tokens, index) {
  if (!hasTag(tokens[index], 'word', 'number', 'percent')) return null;
  const match = findTwoWordUnit(tokens, index) ?? findPhrase(tokens, index);
  if (match?.endIndex > index + 1) {
    const phrase = mergeTokens(tokens.slice(index, match.endIndex), ['word', ...match.tags]);
    return { token: { ...phrase, caseEnding: match.caseEnding }, endIndex: match.endIndex };
  }
  return hasTag(tokens[index], 'number') ? null : { token: tagSingleWord(tokens, index, match), endIndex: index + 1 };
}

/** Adds the vocabulary's tags to each word, and merges the words of a phrase into one token. */
export function tagWords(tokens) {
  return replaceGroups(tokens, readTaggedWord);
}
