import { getFieldKind, mapFields } from '../../../../src/models/deed/fieldPaths.js';
import { createField, markUncertain } from './createField.js';
import { listSectionTokens } from './sections/selectSections.js';
import { parseAmount } from './selectAmount.js';
import { hasTag, includesTag, joinText } from './tokens/token.js';
import { splitBefore, splitSentences } from './tokens/tokenRanges.js';
import { createWordKey } from './vocabulary/matchVocabulary.js';

const TAG_BY_FIELD_KIND = { identifier: 'number', area: 'area', money: 'money', date: 'date' };
const LIST_NAME_BY_TAG = { dag: 'dags', khatian: 'khatians' };

/** A number that says where the mistake is: ২ নং পাতার ৫ লাইনে. */
function isLocation(sentence, index) {
  const nounIndex =
    hasTag(sentence[index + 1], 'numberSign') || sentence[index + 1]?.hasSpaceBefore === false ? index + 2 : index + 1;
  return hasTag(sentence[nounIndex], 'sheet', 'textLocation');
}

/** Reads "৪৫৬ এর স্থলে ৪৬৫ হইবে". The wrong value comes first, unless the sentence calls the second one the mistake. */
function listReplacements(sentence) {
  if (!includesTag(sentence, 'replacement', 'erroneous', 'corrected')) return [];
  const indexes = [...sentence.keys()].filter(
    (index) => hasTag(sentence[index], ...Object.values(TAG_BY_FIELD_KIND)) && !isLocation(sentence, index),
  );
  return indexes.slice(1).flatMap((secondIndex, position) => {
    const firstIndex = indexes[position];
    const [first, second] = [sentence[firstIndex], sentence[secondIndex]];
    const between = sentence.slice(firstIndex + 1, secondIndex);
    const isPair = indexes.length === 2 || includesTag(between, 'replacement', 'corrected');
    if (!isPair || first.tags[0] !== second.tags[0]) return [];

    const isSecondWritten = includesTag(between, 'replacement') && includesTag(sentence.slice(secondIndex), 'written');
    const isReversed =
      isSecondWritten || (includesTag(between, 'erroneous') && !includesTag(between, 'corrected', 'verb'));
    const noun = sentence.slice(0, secondIndex).findLast((token) => hasTag(token, 'dag', 'khatian'));
    const listName = Object.entries(LIST_NAME_BY_TAG).find(
      ([tag]) => hasTag(noun, tag) && hasTag(first, 'number'),
    )?.[1];
    return { wrong: isReversed ? second : first, right: isReversed ? first : second, listName };
  });
}

/** A note is a sentence, together with a following sentence that only gives the correct value. */
function splitNotes(tokens) {
  const isCompletion = (sentence) =>
    includesTag(sentence, 'corrected') && !includesTag(sentence, 'erroneous', 'replacement');
  return splitBefore(splitSentences(tokens), (sentence) => !isCompletion(sentence)).map((sentences) =>
    sentences.flat(),
  );
}

function isWrongValue(field, fieldPath, { wrong, listName = '' }) {
  if (!hasTag(wrong, TAG_BY_FIELD_KIND[getFieldKind(fieldPath)]) || !fieldPath.includes(listName)) return false;
  if (!hasTag(wrong, 'area', 'money')) return createWordKey(field.text) === createWordKey(wrong.text);
  return parseAmount({ ...wrong, text: field.text }).value === parseAmount(wrong).value;
}

/**
 * A কৈফিয়ত overrides the body, as does the text of a deed of correction. A replaced value is uncertain and points to
 * the note. A value that the কৈফিয়ত only mentions is kept, and is uncertain too.
 */
export function applyCorrections(transcript, deed) {
  const noteTokens = listSectionTokens(deed.sections, 'corrections');
  const replacements = splitNotes(deed.category === 'correction' ? deed.tokens : noteTokens).flatMap(listReplacements);
  const correctingSentences = splitSentences(noteTokens).filter((sentence) =>
    includesTag(sentence, 'replacement', 'erroneous', 'corrected'),
  );
  const noteText = ` ${joinText(correctingSentences.flat())} `;

  return mapFields(transcript, (field, fieldPath) => {
    if (field === null) return null;
    const replacement = replacements.find((candidate) => isWrongValue(field, fieldPath, candidate));
    if (replacement) return createField([replacement.right], false);
    return noteText.includes(` ${field.text} `) ? markUncertain(field) : field;
  });
}
