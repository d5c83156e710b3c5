import { markUncertain } from '../createField.js';
import { includesTag, isNominative, isUnreadWord } from '../tokens/token.js';
import { listTagIndexes, skipTags } from '../tokens/tokenRanges.js';
import { SURVEY_TAGS } from '../vocabulary/tagGroups.js';
import { listFacts, LOCATION_KINDS } from './facts.js';

const LABEL_PART_TAGS = ['sign', 'numberSign', 'nameLabel', 'conjunction', ...LOCATION_KINDS, ...SURVEY_TAGS];

/** True when a row has the label of kind, although it has no such fact, and does not say ঐ: OCR has lost the value. */
function hasUnreadValue(sentences, kind) {
  return sentences.some((sentence) =>
    listTagIndexes(sentence, kind).some((index) => {
      const value = sentence[skipTags(sentence, index + 1, ...LABEL_PART_TAGS)];
      return isNominative(sentence[index]) && !includesTag([sentence[index - 1], value], 'ditto');
    }),
  );
}

/** Returns the previous land's field for a row that gives none of its own. */
function inheritField(field, kind, ownSentences) {
  return hasUnreadValue(ownSentences, kind) ? markUncertain(field) : field;
}

/** Returns the sentences and table rows of a row that the previous row has no part in. */
function listOwnSentences(row, previousRow) {
  const sentences = new Set(row.facts.map((fact) => fact.sentence));
  for (const { sentence } of previousRow?.facts ?? []) sentences.delete(sentence);
  return [...sentences];
}

/** True for an allotment such as "উক্ত দাগের দক্ষিণাংশে ১২ শতক", and false where OCR may have lost the row's own dag. */
function isInPreviousDag(facts) {
  const tokens = listFacts(facts, 'area').flatMap((area) => area.sentence);
  const isInTable = tokens.some((token) => token.tableRow);
  if (isInTable) return includesTag(tokens, 'ditto') && !hasUnreadValue([tokens], 'dag');
  return !includesTag(tokens, 'number') && !tokens.some(isUnreadWord);
}

/**
 * Returns ownLand with the places, khatians and dags that its row leaves out because they are those of previousLand.
 */
export function inheritFields(ownLand, previousLand, row, previousRow) {
  const land = { ...ownLand };
  const sentences = listOwnSentences(row, previousRow);
  for (const kind of LOCATION_KINDS) land[kind] ??= inheritField(previousLand[kind], kind, sentences);
  // Every number belongs to one mouza, so a row in another mouza inherits none.
  if (previousLand.mouza && land.mouza.text !== previousLand.mouza.text) return { ...land, jlNo: ownLand.jlNo };

  if (land.khatians.length === 0) {
    land.khatians = previousLand.khatians.map((entry) => ({
      ...entry,
      number: inheritField(entry.number, 'khatian', sentences),
    }));
  }
  if (land.dags.length === 0 && land.allottee && isInPreviousDag(row.facts)) land.dags = previousLand.dags;
  return land;
}
