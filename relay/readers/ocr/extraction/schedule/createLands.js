import { createEmptyLand } from '../../../../../src/models/deed/transcriptSchema.js';
import { createField } from '../createField.js';
import { parseAmount } from '../selectAmount.js';
import { listFacts } from './facts.js';

/** A schedule states these once, and they hold for each later row until it states them again. */
const INHERITED_KINDS = ['district', 'upazila', 'mouza', 'jlNo'];

function listSurveyNumbers(facts, kind) {
  const entries = listFacts(facts, kind).map(({ surveyLabel, field }) => ({ surveyLabel, number: field }));
  const isRepeated = (entry, index) =>
    entries
      .slice(0, index)
      .some((other) => other.number.text === entry.number.text && ['', other.surveyLabel].includes(entry.surveyLabel));
  return entries.filter((entry, index) => !isRepeated(entry, index));
}

function createAreaField(area, isInDoubt = false) {
  return area ? createField([area.token], parseAmount(area.token).isClear && !isInDoubt) : null;
}

function createLand({ facts, whole, transferred, isTransferInDoubt, allottee }, previousLand) {
  const land = {
    ...createEmptyLand(),
    allottee,
    landClass: listFacts(facts, 'landClass')[0]?.field ?? null,
    dagArea: createAreaField(whole),
    transferredArea: createAreaField(transferred, isTransferInDoubt),
    dags: listSurveyNumbers(facts, 'dag'),
    khatians: listSurveyNumbers(facts, 'khatian'),
  };
  for (const kind of INHERITED_KINDS) land[kind] = listFacts(facts, kind).at(-1)?.field ?? previousLand[kind];
  if (land.mouza?.text !== previousLand.mouza?.text && previousLand.mouza) {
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
