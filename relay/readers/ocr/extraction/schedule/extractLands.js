import { createEmptyLand } from '../../../../../src/models/deed/transcriptSchema.js';
import { markUncertain } from '../createField.js';
import { listSectionTokens } from '../sections/selectSections.js';
import { createWordKey } from '../vocabulary/matchVocabulary.js';
import { addBoundaries } from './addBoundaries.js';
import { assignAllottees } from './assignAllottees.js';
import { confirmAreas } from './confirmAreas.js';
import { createLands } from './createLands.js';
import { extractStatedTotal } from './extractStatedTotal.js';
import { listFacts } from './facts.js';
import { findBoundaries } from './findBoundaries.js';
import { findScheduleTokens } from './findScheduleTokens.js';
import { groupRows } from './groupRows.js';
import { markAmbiguousRows } from './markAmbiguousRows.js';
import { mergeSharedTransfers } from './mergeSharedTransfers.js';
import { readFacts } from './readFacts.js';
import { readLandClasses } from './readLandClasses.js';
import { readPlaces } from './readPlaces.js';
import { removeRepeatedRows } from './removeRepeatedRows.js';
import { selectAllotments } from './selectAllotments.js';

/** The schedule's mouzas are uncertain when the summary clearly names one that is not among them. */
function markContradictedMouzas(lands, deed) {
  const summaryMouza = listFacts(readPlaces(listSectionTokens(deed.sections, 'summary'), deed), 'mouza')[0]?.field;
  const isSummaryMouza = ({ mouza }) =>
    mouza === null || createWordKey(mouza.text) === createWordKey(summaryMouza.text);
  if (summaryMouza?.extractionStatus !== 'clear' || lands.some(isSummaryMouza)) return lands;
  return lands.map((land) => ({ ...land, mouza: markUncertain(land.mouza) }));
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
  const facts = readFacts(plotTokens, deed, partyGroups);
  const rows = markAmbiguousRows(removeRepeatedRows(mergeSharedTransfers(groupRows(facts))), facts, deed);
  const statedTotalArea = extractStatedTotal(deed, scheduleTokens, rows);
  const hasSchedule = scheduleTokens.length > 0;

  if (rows.length === 0) {
    const summaryLands = fillFromSummary([{ ...createEmptyLand(), transferredArea: statedTotalArea }], deed);
    return { hasSchedule, statedTotalArea, lands: summaryLands.filter((land) => land.mouza || land.transferredArea) };
  }
  const scheduleLands = selectAllotments(createLands(assignAllottees(rows, plotTokens)), deed.category);
  const lands = addBoundaries(fillFromSummary(markContradictedMouzas(scheduleLands, deed), deed), boundarySets);
  // A single row whose area OCR has lost probably transfers the stated total.
  if (lands.length === 1) lands[0].transferredArea ??= markUncertain(statedTotalArea);
  return { hasSchedule, ...confirmAreas(lands, statedTotalArea, deed.category) };
}
