import { createEmptyLand } from '../../../../../src/models/deed/transcriptSchema.js';
import { createField } from '../createField.js';
import { parseAmount } from '../parseAmount.js';
import { listFacts, LOCATION_KINDS } from './facts.js';
import { inheritFields } from './inheritFields.js';
import { markPlotUncertain } from './markPlotUncertain.js';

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

function createLand({ facts, whole, transferred, isTransferUncertain, isPlotUncertain, allottee }) {
  const land = {
    ...createEmptyLand(),
    allottee,
    landClass: listFacts(facts, 'landClass')[0]?.field ?? null,
    dagArea: createAreaField(whole, whole?.isHolding),
    transferredArea: createAreaField(transferred, isTransferUncertain),
    dags: listSurveyNumbers(facts, 'dag'),
    khatians: listSurveyNumbers(facts, 'khatian'),
  };
  for (const kind of LOCATION_KINDS) land[kind] = listFacts(facts, kind).at(-1)?.field ?? null;
  return isPlotUncertain ? markPlotUncertain(land) : land;
}

/** Turns rows into the transcript's lands. */
export function createLands(rows) {
  const lands = [];
  for (const [index, row] of rows.entries()) {
    const land = createLand(row);
    lands.push(index === 0 ? land : inheritFields(land, lands.at(-1), row, rows[index - 1]));
  }
  return lands;
}
