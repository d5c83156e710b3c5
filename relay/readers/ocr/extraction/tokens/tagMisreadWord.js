import { findMisreadAmountWord } from '../vocabulary/findMisreadAmountWord.js';
import { findMisreadLabel } from '../vocabulary/findMisreadLabel.js';
import { listAmountTags } from './listAmountTags.js';
import { hasTag, includesTag, isUncertainToken } from './token.js';
import { sliceBefore } from './tokenRanges.js';

/** The words of an amount follow its digits within this many tokens. */
const MAX_AMOUNT_TOKEN_COUNT = 10;

/** The length of মো. */
const MAX_ABBREVIATION_LENGTH = 2;
const LABEL_ENDING_KEYS = ['নং', 'নম্বর', 'নাম'];

/**
 * A word before a colon, নং or নাম is a label, unless it is an abbreviation or the part of a word after its visarga.
 */
function isInLabelPosition(tokens, index) {
  const [token, next, afterNext] = tokens.slice(index, index + 3);
  const isAfterVisarga = !token.hasSpaceBefore && hasTag(tokens[index - 1], 'colon');
  if (token.key.length <= MAX_ABBREVIATION_LENGTH || isAfterVisarga) return false;
  const isBeforeColon = hasTag(next, 'colon') && (next.text !== '-' || afterNext?.hasSpaceBefore);
  return isBeforeColon || LABEL_ENDING_KEYS.includes(next?.key);
}

/**
 * Returns the unknown word at tokens[index] with the tags of the word that it misreads, if there is one. A number
 * word or unit also gets that spelling as amountText, because an amount is parsed from its text.
 */
export function tagMisreadWord(tokens, index) {
  const token = tokens[index];
  const isAfterNumber = includesTag(sliceBefore(tokens, index, MAX_AMOUNT_TOKEN_COUNT), 'number');
  const amountText = isAfterNumber ? findMisreadAmountWord(token.key) : null;
  if (amountText) return { ...token, amountText, tags: ['word', ...listAmountTags(amountText)] };

  const isUncertain = isUncertainToken(token);
  const label = findMisreadLabel(token.key, { isLabelPosition: isInLabelPosition(tokens, index), isUncertain });
  return label ? { ...token, tags: ['word', ...label.tags], caseEnding: label.caseEnding } : token;
}
