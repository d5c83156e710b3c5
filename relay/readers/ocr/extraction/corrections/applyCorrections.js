import { getFieldKind, mapFields } from '../../../../../src/models/deed/fieldPaths.js';
import { createUncertainField, markUncertain } from '../createField.js';
import { parseAmount } from '../parseAmount.js';
import { listSectionTokens } from '../sections/selectSections.js';
import { hasTag, includesTag, joinText } from '../tokens/token.js';
import { splitBefore, splitSentences } from '../tokens/tokenRanges.js';
import { createWordKey } from '../vocabulary/matchVocabulary.js';
import { CORRECTING_TAGS } from '../vocabulary/tagGroups.js';
import { listAmendedPaths } from './listAmendedPaths.js';
import { listReplacements } from './listReplacements.js';

const TAG_BY_FIELD_KIND = { identifier: 'number', area: 'area', money: 'money', date: 'date' };

/** A note is a sentence, together with a following sentence that only gives the correct value. */
function splitNotes(tokens) {
  const isCompletion = (sentence) =>
    includesTag(sentence, 'corrected') && !includesTag(sentence, 'erroneous', 'replacement');
  return splitBefore(splitSentences(tokens), (sentence) => !isCompletion(sentence)).map((sentences) =>
    sentences.flat(),
  );
}

function isReplacedBy(field, fieldPath, { incorrectToken, listName }) {
  if (!hasTag(incorrectToken, TAG_BY_FIELD_KIND[getFieldKind(fieldPath)])) return false;
  if (listName !== null && !fieldPath.includes(listName)) return false;
  if (!hasTag(incorrectToken, 'area', 'money')) return createWordKey(field.text) === createWordKey(incorrectToken.text);
  return parseAmount({ ...incorrectToken, text: field.text }).value === parseAmount(incorrectToken).value;
}

/**
 * A কৈফিয়ত overrides the body, as does the text of a deed of correction. A replaced value is uncertain and points to
 * the note. A value that the কৈফিয়ত only mentions is kept, and is uncertain too.
 */
export function applyCorrections(transcript, deed) {
  const noteTokens = listSectionTokens(deed.sections, 'corrections');
  const replacements = splitNotes(deed.category === 'correction' ? deed.tokens : noteTokens).flatMap(listReplacements);
  const correctingSentences = splitSentences(noteTokens).filter((sentence) =>
    includesTag(sentence, ...CORRECTING_TAGS),
  );
  const noteText = ` ${joinText(correctingSentences.flat())} `;
  const amendedPaths = listAmendedPaths(splitNotes(noteTokens), transcript);

  return mapFields(transcript, (field, fieldPath) => {
    if (field === null) return null;
    const replacement = replacements.find((candidate) => isReplacedBy(field, fieldPath, candidate));
    if (replacement) return createUncertainField([replacement.correctToken]);
    return amendedPaths.includes(fieldPath) || noteText.includes(` ${field.text} `) ? markUncertain(field) : field;
  });
}
