import { distance } from 'fastest-levenshtein';
import { LABEL_SPELLINGS } from './labelSpellings.js';
import { findExactMatch, isNameKey, listStems, listWordKeys, REPH } from './matchVocabulary.js';

/** The lengths from which a word tolerates one edit and two. Shorter words have other real words as neighbours. */
const MIN_LENGTHS_IN_TEXT = [6, 11];
const MIN_LENGTHS_AS_LABEL = [3, 7];

/** With fewer letters left, a label without its vowel signs or its reph equals other words. */
const MIN_CONSONANT_COUNT = 4;
const MIN_LENGTH_WITHOUT_REPH = 5;

/** In running text only these labels are worth the risk of a false match, such as তালিকা for বালিকা. */
const ESSENTIAL_TAGS = [
  ...['donor', 'recipient', 'attorney', 'nonParty', 'husband', 'address', 'personalDetail', 'execution', 'registry'],
  ...['summary', 'history', 'apportionment', 'schedule', 'boundary', 'correction', 'affidavit', 'register', 'price'],
  ...['upazila', 'khatian', 'mutation', 'land', 'quantity', 'total', 'transferred'],
];

const VOWEL_SIGN = /[\u09be-\u09cd]/g; // the ি and া of খতিয়ান, which OCR often swaps

/** Of two labels at the same distance, the earlier is chosen, so the commonest come first. */
const COMMONEST_LABELS = 'পিতা, মাতা, স্বামী, দাতা, দাগ, মৌজা';
const LABEL_KEYS = listWordKeys([COMMONEST_LABELS, ...Object.values(LABEL_SPELLINGS)].join());
const ESSENTIAL_LABEL_KEYS = ESSENTIAL_TAGS.flatMap((tag) => listWordKeys(LABEL_SPELLINGS[tag]));
const LABELS_IN_TEXT = indexLabelsByWordLength(ESSENTIAL_LABEL_KEYS, MIN_LENGTHS_IN_TEXT);
const LABELS_IN_LABEL_POSITION = indexLabelsByWordLength(LABEL_KEYS, MIN_LENGTHS_AS_LABEL);
const LABEL_KEY_BY_CONSONANTS = new Map(
  LABEL_KEYS.map((key) => [key.replace(VOWEL_SIGN, ''), key]).filter(
    ([consonants]) => consonants.length >= MIN_CONSONANT_COUNT,
  ),
);

/** OCR drops the small stroke of a reph, which counts as two edits: অ্যাটনি for অ্যাটর্নি. */
const LABEL_KEY_BY_KEY_WITHOUT_REPH = new Map(
  LABEL_KEYS.filter((key) => key.includes(REPH))
    .map((key) => [key.replace(REPH, ''), key])
    .filter(([keyWithoutReph]) => keyWithoutReph.length >= MIN_LENGTH_WITHOUT_REPH),
);

/** Lists, for each length of a word, the labels that are within their allowed edits of that length. */
function indexLabelsByWordLength(keys, minLengths) {
  const labelsByLength = [];
  for (const key of keys) {
    const maxEditCount = minLengths.filter((length) => key.length >= length).length;
    if (maxEditCount === 0) continue;
    for (let length = key.length - maxEditCount; length <= key.length + maxEditCount; length += 1) {
      labelsByLength[length] ??= [];
      labelsByLength[length].push({ key, maxEditCount });
    }
  }
  return labelsByLength;
}

function findNearestLabel(stem, isLabelPosition) {
  const labels = (isLabelPosition ? LABELS_IN_LABEL_POSITION : LABELS_IN_TEXT)[stem.length] ?? [];
  let nearest = null;
  for (const { key, maxEditCount } of labels) {
    const editCount = distance(stem, key);
    if (editCount <= maxEditCount && editCount < (nearest?.editCount ?? Infinity)) nearest = { key, editCount };
  }
  return nearest?.key;
}

/**
 * As findExactMatch, for a label with misread letters. More edits are allowed where only a label can stand, and any
 * vowel signs in an uncertain word. A known name is never a label.
 */
export function findMisreadLabel(key, { isLabelPosition, isUncertain }) {
  if (isNameKey(key)) return null;
  const shouldIgnoreVowels = isUncertain || isLabelPosition;
  for (const { stem, caseEnding } of listStems(key).reverse()) {
    const consonantMatch = shouldIgnoreVowels ? LABEL_KEY_BY_CONSONANTS.get(stem.replace(VOWEL_SIGN, '')) : undefined;
    const labelKey =
      findNearestLabel(stem, isLabelPosition) ?? LABEL_KEY_BY_KEY_WITHOUT_REPH.get(stem) ?? consonantMatch;
    if (labelKey) return { ...findExactMatch(labelKey), caseEnding };
  }
  return null;
}
