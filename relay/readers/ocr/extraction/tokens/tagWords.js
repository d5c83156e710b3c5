import { NUMBER_WORD_TYPES, tokenizeAmount } from '../../../../../src/models/deed/parsing/tokenizeAmount.js';
import { findMisreadAmountWord, findMisreadLabel } from '../vocabulary/matchMisreadWords.js';
import { createWordKey, findExactMatch, isNameKey, isVocabularyPrefix } from '../vocabulary/matchVocabulary.js';
import { NAME_HOMONYMS } from '../vocabulary/nameWords.js';
import { BREAK, hasTag, includesTag, isContinuation, joinText, mergeTokens, replaceGroups } from './token.js';

const TAG_BY_UNIT = { taka: 'moneyUnit', paisa: 'moneyUnit', ana: 'shareUnit', til: 'shareUnit', percent: 'shareUnit' };
const MAX_AMOUNT_TOKEN_COUNT = 10;
const SIDE_KEY = createWordKey('পক্ষ');
const LABEL_ENDING_KEYS = ['নং', 'নম্বর', 'নাম'];

const TWO_WORD_UNIT_START = /^(বর্গ|স্কযার|সাহি|সাই)$/; // the key of বর্গ in বর্গ ফুট
const FINITE_VERB_ENDING = /(?:[িইেরখ]লাম|(?:তে|যা|ে)(?:ছি|ছেন|ছে)|[িইরক](?:বে|বেন|বেক)(?:না)?|[িইর]লেন)$/; // করিলাম

/** Returns the tags for the part that a word plays in an amount. */
function listAmountTags(text) {
  const parts = tokenizeAmount(text);
  const { type, unit } = parts.at(-1) ?? {};
  if (type === 'unit') return ['unit', TAG_BY_UNIT[unit] ?? 'areaUnit'];
  if (NUMBER_WORD_TYPES.includes(type)) return parts.length === 1 ? ['numberWord', type] : ['numberWord'];
  return type === 'connector' || type === 'restatement' ? [type] : [];
}

/** OCR often breaks the conjunct of পক্ষ. After an ordinal, a short doubtful word in প is taken for it. */
function isMisreadSide({ key, words }) {
  return (
    key.startsWith(SIDE_KEY[0]) && key.length <= SIDE_KEY.length + 1 && words[0].isUncertain && !findExactMatch(key)
  );
}

/** Returns the longest entry that starts at startIndex. One sign may stand between its words: সি.এস, সার-সংক্ষেপ. */
function findPhrase(tokens, startIndex) {
  let phrase = null;
  let key = '';
  let index = startIndex;
  do {
    const match =
      findExactMatch(key + tokens[index].key) ??
      (key && isMisreadSide(tokens[index]) ? findExactMatch(key + SIDE_KEY) : null);
    // A word of its own is not a case ending: পিতা কে. এম. হাসান.
    if (match && match.stem.length > key.length) phrase = { ...match, endIndex: index + 1 };
    key += tokens[index].key;
    index += hasTag(tokens[index + 1], 'dot', 'comma', 'colon', 'slash') ? 2 : 1;
  } while (isVocabularyPrefix(key) && hasTag(tokens[index], 'word') && isContinuation(tokens[index]));
  return phrase;
}

/** Some words of the vocabulary are also names: জমির আলী, মোঃ দলিল উদ্দিন, আব্দুল মালিক, আবুল বাসার. */
function isPartOfName(tokens, index, { caseEnding }) {
  const [token, next] = [tokens[index], tokens[index + 1]];
  if (!NAME_HOMONYMS.includes(token.text)) return caseEnding !== '' && isNameKey(token.key);

  const isAfterName =
    token.breakBefore === BREAK.none && isNameKey(tokens[tokens[index - 1]?.text === 'ঃ' ? index - 2 : index - 1]?.key);
  const isBeforeName = next?.key.length > 2 && isNameKey(next.key) && !findExactMatch(next.key);

  return isAfterName ? isBeforeName || hasTag(next, 'comma') : isBeforeName && caseEnding !== '';
}

/** A word before a colon, নং or নাম is a label, unless it is the end of a longer word or an abbreviation. */
function isInLabelPosition(tokens, index) {
  const [token, next, afterNext] = tokens.slice(index, index + 3);
  const isBeforeColon = hasTag(next, 'colon') && (next.text !== '-' || afterNext?.hasSpaceBefore);
  return (
    token.key.length > 2 &&
    (token.hasSpaceBefore || !hasTag(tokens[index - 1], 'colon')) &&
    (isBeforeColon || LABEL_ENDING_KEYS.includes(next?.key))
  );
}

function createGroup(tokens, startIndex, { endIndex, tags, caseEnding = '' }) {
  return { token: { ...mergeTokens(tokens.slice(startIndex, endIndex), ['word', ...tags]), caseEnding }, endIndex };
}

/** A misread number word or unit gets its spelling as amountText, because the amount is parsed from its text. */
function tagMisreadWord(tokens, index) {
  const token = tokens[index];
  const isAfterNumber = includesTag(tokens.slice(Math.max(0, index - MAX_AMOUNT_TOKEN_COUNT), index), 'number');
  const amountWord = isAfterNumber ? findMisreadAmountWord(token.key) : null;
  if (amountWord) return { ...token, amountText: amountWord, tags: ['word', ...listAmountTags(amountWord)] };

  const label = findMisreadLabel(token.key, {
    isLabelPosition: isInLabelPosition(tokens, index),
    isUncertain: token.words[0].isUncertain,
  });
  return label ? { ...token, tags: ['word', ...label.tags], caseEnding: label.caseEnding } : token;
}

function readTaggedWord(tokens, index) {
  const token = tokens[index];
  if (token.text === '%') return createGroup(tokens, index, { endIndex: index + 1, tags: listAmountTags('%') });
  if (!hasTag(token, 'word', 'number')) return null;

  const phrase = findPhrase(tokens, index);
  if (phrase?.endIndex > index + 1) return createGroup(tokens, index, phrase);
  if (hasTag(token, 'number') || (phrase && isPartOfName(tokens, index, phrase))) return null;

  const pairTags = TWO_WORD_UNIT_START.test(token.key) ? listAmountTags(joinText(tokens.slice(index, index + 2))) : [];
  if (pairTags.includes('unit')) return createGroup(tokens, index, { endIndex: index + 2, tags: pairTags });

  if (FINITE_VERB_ENDING.test(token.key)) {
    return createGroup(tokens, index, { endIndex: index + 1, tags: ['verb', ...(phrase?.tags ?? [])] });
  }

  const tags = [...listAmountTags(token.text), ...(phrase?.tags ?? [])];
  const taggedToken =
    tags.length > 0
      ? { ...token, tags: ['word', ...tags], caseEnding: phrase?.caseEnding ?? '' }
      : tagMisreadWord(tokens, index);
  return { token: taggedToken, endIndex: index + 1 };
}

/** Adds the vocabulary's tags to each word, and merges the words of a phrase into one token. */
export function tagWords(tokens) {
  return replaceGroups(tokens, readTaggedWord);
}
