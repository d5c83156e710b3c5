import { hasAllottees } from '../../../../../src/models/deed/categoryRules.js';
import { createEmptyLand } from '../../../../../src/models/deed/transcriptSchema.js';
import { createField, markUncertain } from '../createField.js';
import { listSectionTokens } from '../sections/selectSections.js';
import { selectAmount } from '../selectAmount.js';
import { splitSentences, trimSigns } from '../tokens/tokenRanges.js';
import { confirmAreas } from './confirmAreas.js';
import { createLands } from './createLands.js';
import { findBoundaries } from './findBoundaries.js';
import { findScheduleTokens } from './findScheduleTokens.js';
import { groupRows, listFacts } from './groupRows.js';
import { mergeRows } from './mergeRows.js';
import { readAllottees } from './readAllottees.js';
import { readAreas } from './readAreas.js';
import { readLandClasses } from './readLandClasses.js';
import { readPlaces } from './readPlaces.js';
import { readSurveyNumbers } from './readSurveyNumbers.js';

const SUMMARY_KINDS = ['district', 'upazila', 'mouza', 'landClass'];

/** Returns all that the schedule states, in reading order. Each fact has a kind, its first token and its sentence. */
function readFacts(tokens, context) {
  const facts = [
    ...(hasAllottees(context.deed.category) ? readAllottees(tokens, context) : []),
    ...readPlaces(tokens, context.deed),
    ...readSurveyNumbers(tokens),
    ...readLandClasses(tokens),
    ...readAreas(tokens),
  ];
  const indexByToken = new Map(tokens.map((token, index) => [token, index]));
  const sentenceByToken = new Map(
    splitSentences(tokens).flatMap((sentence) => sentence.map((token) => [token, sentence])),
  );
  return facts
    .map((fact) => ({ ...fact, sentence: sentenceByToken.get(fact.token) }))
    .sort((left, right) => indexByToken.get(left.token) - indexByToken.get(right.token));
}

/** The summary and the form's item for the area each state the total once. */
function listStatedTotals({ frontMatter, sections }, scheduleTokens) {
  const scheduleTokenSet = new Set(scheduleTokens);
  const totalSections = sections.filter(({ kind, tokens }) => kind === 'totalArea' && !scheduleTokenSet.has(tokens[0]));
  return [frontMatter, ...totalSections.map((section) => section.tokens)].flatMap((tokens) => {
    const areas = readAreas(tokens).filter((area) => !area.isWhole && !scheduleTokenSet.has(area.token));
    return areas.find((area) => area.isTotal) ?? areas[0] ?? [];
  });
}

/** One set of boundaries for each row goes to that row. Otherwise the sets describe the land as a whole. */
function addBoundaries(lands, boundarySets) {
  const isPerRow = boundarySets.length === lands.length;
  return lands.map((land, index) => {
    const sharedTokens = index === 0 ? boundarySets.flat() : [];
    return { ...land, boundaries: createField(trimSigns(isPerRow ? boundarySets[index] : sharedTokens)) };
  });
}

function fillFromSummary(land, summaryFacts) {
  const filledLand = { ...land };
  for (const kind of SUMMARY_KINDS) filledLand[kind] ??= listFacts(summaryFacts, kind)[0]?.field ?? null;
  return filledLand;
}

/** Returns the transcript's lands, statedTotalArea and hasSchedule. */
export function extractLands(deed, partyGroups) {
  const scheduleTokens = findScheduleTokens(deed.sections);
  const boundarySets = findBoundaries([
    ...new Set([...scheduleTokens, ...listSectionTokens(deed.sections, 'boundaries')]),
  ]);
  const boundaryTokens = new Set(boundarySets.flat());
  const plotTokens = scheduleTokens.filter((token) => !boundaryTokens.has(token));
  const { rows, total } = mergeRows(groupRows(readFacts(plotTokens, { deed, partyGroups })));

  const totalAreas = [...listStatedTotals(deed, scheduleTokens), ...(total ? [total] : [])];
  const statedTotalArea = selectAmount([...new Set(totalAreas.map((area) => area.token))]);
  const summaryFacts = [...readPlaces(deed.frontMatter, deed), ...readLandClasses(deed.frontMatter)];
  if (rows.length === 0) {
    const land = fillFromSummary({ ...createEmptyLand(), transferredArea: statedTotalArea }, summaryFacts);
    return {
      hasSchedule: scheduleTokens.length > 0,
      statedTotalArea,
      lands: land.mouza || statedTotalArea ? [land] : [],
    };
  }

  const allLands = createLands(rows);
  // A partition first describes the whole estate, which its allotments then repeat.
  const allottedLands = allLands.filter((land) => land.allottee !== null && land.transferredArea !== null);
  const lands = (allottedLands.length > 0 ? allottedLands : allLands).map((land) =>
    fillFromSummary(land, summaryFacts),
  );
  if (lands.length === 1) lands[0].transferredArea ??= markUncertain(statedTotalArea);
  return { hasSchedule: true, ...confirmAreas(addBoundaries(lands, boundarySets), statedTotalArea, deed.category) };
}
