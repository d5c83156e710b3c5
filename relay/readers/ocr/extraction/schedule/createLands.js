import { createEmptyLand } from '../../../../../src/models/deed/transcriptSchema.js';
import { createField } from '../createField.js';
import { parseAmount } from '../parseAmount.js';
import { listFacts, LOCATION_KINDS } from './facts.js';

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

function createLand({ facts, whole, transferred, isTransferUncertain, allottee }, previousLand) {
  const land = {
    ...createEmptyLand(),
    allottee,
    landClass: listFacts(facts, 'landClass')[0]?.field ?? null,
    dagArea: createAreaField(whole),
    transferredArea: createAreaField(transferred, isTransferUncertain),
    dags: listSurveyNumbers(facts, 'dag'),
    khatians: listSurveyNumbers(facts, 'khatian'),
  };
  for (const kind of LOCATION_KINDS) land[kind] = listFacts(facts, kind).at(-1)?.field ?? previousLand[kind];
  // Every number belongs to one mouza, so a row in another mouza inherits none.
  if (previousLand.mouza && land.mouza.text !== previousLand.mouza.text) {
    return { ...land, jlNo: listFacts(facts, 'jlNo').at(-1)?.field ?? null };
  }
  if (land.khatians.length === 0) land.khatians = previousLand.khatians;
  // An allotment of "উক্ত দাগের দক্ষিণাংশ" names no dag of its own.
  if (land.dags.length === 0 && land.allottee) land.dags = previousLand.dags;
  return land;
}

/** Turns rows into the transcript's lands. */
export function createLands(rows) {
  const lands = [];
  for (const row of rows) lands.push(createLand(row, lands.at(-1) ?? createEmptyLand()));
  return lands;
}
