import { createEmptyLand } from '../../../../../src/models/deed/transcriptSchema.js';
import { createField, markUncertain } from '../createField.js';
import { parseAmount } from '../parseAmount.js';
import { includesTag, isNominative } from '../tokens/token.js';
import { listTagIndexes, skipTags } from '../tokens/tokenRanges.js';
import { SURVEY_TAGS } from '../vocabulary/tagGroups.js';
import { listFacts, LOCATION_KINDS } from './facts.js';

const LABEL_PART_TAGS = ['sign', 'numberSign', 'nameLabel', 'conjunction', ...LOCATION_KINDS, ...SURVEY_TAGS];

/** A number that recurs in the same survey, or with no survey, is listed once. */
function listSurveyNumbers(facts, kind) {
  const entries = [];
  for (const { surveyLabel, field } of listFacts(facts, kind)) {
    const isDuplicate = (entry) => entry.number.text === field.text && ['', entry.surveyLabel].includes(surveyLabel);
    if (!entries.some(isDuplicate)) entries.push({ surveyLabel, number: field });
  }
  return entries;
}

function createAreaField(area, isUncertain = false) {
  return area ? createField([area.token], parseAmount(area.token).isClear && !isUncertain) : null;
}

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

function createLand({ facts, whole, transferred, isTransferUncertain, allottee }, previousLand, ownSentences) {
  const land = {
    ...createEmptyLand(),
    allottee,
    landClass: listFacts(facts, 'landClass')[0]?.field ?? null,
    dagArea: createAreaField(whole, whole?.isHolding),
    transferredArea: createAreaField(transferred, isTransferUncertain),
    dags: listSurveyNumbers(facts, 'dag'),
    khatians: listSurveyNumbers(facts, 'khatian'),
  };
  for (const kind of LOCATION_KINDS) {
    land[kind] = listFacts(facts, kind).at(-1)?.field ?? inheritField(previousLand[kind], kind, ownSentences);
  }
  // Every number belongs to one mouza, so a row in another mouza inherits none.
  if (previousLand.mouza && land.mouza.text !== previousLand.mouza.text) {
    return { ...land, jlNo: listFacts(facts, 'jlNo').at(-1)?.field ?? null };
  }
  if (land.khatians.length === 0) {
    land.khatians = previousLand.khatians.map((entry) => ({
      ...entry,
      number: inheritField(entry.number, 'khatian', ownSentences),
    }));
  }
  // An allotment of "উক্ত দাগের দক্ষিণাংশ" names no dag of its own.
  if (land.dags.length === 0 && land.allottee) land.dags = previousLand.dags;
  return land;
}

/** Turns rows into the transcript's lands. */
export function createLands(rows) {
  const lands = [];
  for (const [index, row] of rows.entries()) {
    lands.push(createLand(row, lands.at(-1) ?? createEmptyLand(), listOwnSentences(row, rows[index - 1])));
  }
  return lands;
}
