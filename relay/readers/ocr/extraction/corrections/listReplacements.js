import { pairs } from 'd3-array';
import { findLastByTag, hasTag, includesTag } from '../tokens/token.js';
import { listTagIndexes } from '../tokens/tokenRanges.js';
import { CORRECTING_TAGS } from '../vocabulary/tagGroups.js';

const VALUE_TYPE_TAGS = ['number', 'area', 'money', 'date'];

/** True for a number that locates the error in the deed: ২ নং পাতার ৫ লাইনে, or ২য় পাতায়. */
function isLocation(sentence, index) {
  const next = sentence[index + 1];
  const hasSuffix = hasTag(next, 'numberSign') || next?.hasSpaceBefore === false;
  return hasTag(hasSuffix ? sentence[index + 2] : next, 'sheet', 'textLocation');
}

/** True for "৪৬৫ এর স্থলে ভুলক্রমে ৪৫৬ লেখা হইয়াছে", and false for "৪৫৬ এর স্থলে ৪৬৫ হইবে". */
function isCorrectValueFirst(tokensBetween, tokensAfter) {
  const isSecondWritten = includesTag(tokensBetween, 'replacement') && includesTag(tokensAfter, 'written');
  const isSecondErroneous = includesTag(tokensBetween, 'erroneous') && !includesTag(tokensBetween, 'corrected', 'verb');
  return isSecondWritten || isSecondErroneous;
}

/** Returns the transcript's list that holds the value at sentence[index], or null when the sentence names none. */
function findListName(sentence, index) {
  const noun = findLastByTag(sentence.slice(0, index), 'dag', 'khatian');
  if (!noun || !hasTag(sentence[index], 'number')) return null;
  return hasTag(noun, 'dag') ? 'dags' : 'khatians';
}

/**
 * Returns each pair of values of which a sentence replaces one with the other.
 * @returns {{ incorrectToken: object, correctToken: object, listName: 'dags' | 'khatians' | null }[]}
 */
export function listReplacements(sentence) {
  if (!includesTag(sentence, ...CORRECTING_TAGS)) return [];
  const valueIndexes = listTagIndexes(sentence, ...VALUE_TYPE_TAGS).filter((index) => !isLocation(sentence, index));

  const replacements = [];
  for (const [firstIndex, secondIndex] of pairs(valueIndexes)) {
    const first = sentence[firstIndex];
    const second = sentence[secondIndex];
    const tokensBetween = sentence.slice(firstIndex + 1, secondIndex);
    const isPair = valueIndexes.length === 2 || includesTag(tokensBetween, 'replacement', 'corrected');
    if (!isPair || first.tags[0] !== second.tags[0]) continue;

    const isReversed = isCorrectValueFirst(tokensBetween, sentence.slice(secondIndex));
    replacements.push({
      incorrectToken: isReversed ? second : first,
      correctToken: isReversed ? first : second,
      listName: findListName(sentence, secondIndex),
    });
  }
  return replacements;
}
