import { hasAllottees } from '../../../../../src/models/deed/categoryRules.js';
import { createEmptyLand } from '../../../../../src/models/deed/transcriptSchema.js';
import { createField, createUncertainField, markUncertain } from '../createField.js';
import { listSectionTokens } from '../sections/selectSections.js';
import { trimSigns } from '../tokens/tokenRanges.js';
import { assignAllottees } from './assignAllottees.js';
import { confirmAreas } from './confirmAreas.js';
import { createLands } from './createLands.js';
import { extractStatedTotal } from './extractStatedTotal.js';
import { findBoundaries } from './findBoundaries.js';
import { findScheduleTokens } from './findScheduleTokens.js';
import { groupRows } from './groupRows.js';
import { mergeSharedTransfers } from './mergeSharedTransfers.js';
import { readFacts } from './readFacts.js';
import { readLandClasses } from './readLandClasses.js';
import { readPlaces } from './readPlaces.js';
import { removeRepeatedRows } from './removeRepeatedRows.js';

function listDagNumbers({ dags }) {
  return dags.map((dag) => dag.number.text);
}

/** Leaves out the whole estate, which the allotments repeat. A gift or sale keeps other plots that have no allottee. */
function selectAllotments(lands, category) {
  const allotments = lands.filter((land) => land.allottee !== null && land.transferredArea !== null);
  if (allotments.length === 0) return lands;
  if (hasAllottees(category)) return allotments;
  const allottedNumbers = allotments.flatMap(listDagNumbers);
  return lands.filter(
    (land) => land.allottee || listDagNumbers(land).some((number) => !allottedNumbers.includes(number)),
  );
}

/** One set of boundaries for each row goes to that row. Otherwise the first row has them all, in doubt if several. */
function addBoundaries(lands, boundarySets) {
  const fields = boundarySets.map((set) => createField(trimSigns(set)));
  const isUnmatched = fields.length > 1 && fields.length !== lands.length;
  const rowFields = isUnmatched ? [createUncertainField(trimSigns(boundarySets.flat()))] : fields;
  return lands.map((land, index) => ({ ...land, boundaries: rowFields[index] ?? null }));
}

/** The summary does not say which of several rows a place or a class belongs to. */
function fillFromSummary(lands, deed) {
  const summaryFacts = [
    ...readPlaces(deed.frontMatter, deed),
    ...(lands.length > 1 ? [] : readLandClasses(deed.frontMatter)),
  ];
  return lands.map((land) => {
    const filledLand = { ...land };
    for (const { kind, field } of summaryFacts) filledLand[kind] ??= lands.length > 1 ? markUncertain(field) : field;
    return filledLand;
  });
}

/** Returns the transcript's lands, statedTotalArea and hasSchedule. With no schedule, one land holds the summary. */
export function extractLands(deed, partyGroups) {
  const scheduleTokens = findScheduleTokens(deed.sections);
  const boundarySets = findBoundaries([
    ...new Set([...scheduleTokens, ...listSectionTokens(deed.sections, 'boundaries')]),
  ]);
  const boundaryTokens = new Set(boundarySets.flat());
  const plotTokens = scheduleTokens.filter((token) => !boundaryTokens.has(token));
  const rows = removeRepeatedRows(mergeSharedTransfers(groupRows(readFacts(plotTokens, deed, partyGroups))));
  const statedTotalArea = extractStatedTotal(deed, scheduleTokens, rows);
  const hasSchedule = scheduleTokens.length > 0;

  if (rows.length === 0) {
    const summaryLands = fillFromSummary([{ ...createEmptyLand(), transferredArea: statedTotalArea }], deed);
    return { hasSchedule, statedTotalArea, lands: summaryLands.filter((land) => land.mouza || land.transferredArea) };
  }
  const scheduleLands = selectAllotments(createLands(assignAllottees(rows, plotTokens)), deed.category);
  const lands = addBoundaries(fillFromSummary(scheduleLands, deed), boundarySets);
  if (lands.length === 1) lands[0].transferredArea ??= markUncertain(statedTotalArea);
  return { hasSchedule, ...confirmAreas(lands, statedTotalArea, deed.category) };
}
