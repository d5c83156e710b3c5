import { hasTag, includesTag } from '../tokens/token.js';
import { splitBefore } from '../tokens/tokenRanges.js';
import { assignAreas } from './assignAreas.js';
import { hasFact, isPlotItem, listFacts, LOCATION_KINDS } from './facts.js';

const IDENTIFYING_KINDS = [...LOCATION_KINDS, 'khatian', 'dag'];

/** A table row that repeats a survey's dag is another plot, also where OCR has lost the earlier plot's area. */
function isNextTablePlot(fact, rowFacts, allFacts) {
  const { tableRow } = fact.token;
  const previousTableRow = rowFacts.at(-1).token.tableRow;
  if (!tableRow || !previousTableRow || tableRow === previousTableRow) return false;

  const surveyLabels = listFacts(rowFacts, 'dag').map((dag) => dag.surveyLabel);
  const dags = listFacts(allFacts, 'dag').filter((dag) => dag.token.tableRow === tableRow);
  const hasTableArea = listFacts(rowFacts, 'area').some((area) => area.token.tableRow);
  return dags.some((dag) => hasTableArea || surveyLabels.includes(dag.surveyLabel));
}

function isAfterPlotItem(fact, rowFacts) {
  const isNextItem = hasTag(fact.sentence[0], 'itemNumber') && fact.sentence !== rowFacts.at(-1).sentence;
  return isPlotItem(rowFacts) && isNextItem && includesTag(fact.sentence, 'area');
}

/** A row ends when it has a dag and an area, and the facts go on to identify other land. */
function isNextPlot(fact, rowFacts) {
  const [hasDag, hasArea] = [hasFact(rowFacts, 'dag'), hasFact(rowFacts, 'area')];
  const isRepeatedKind = hasFact(rowFacts, fact.kind);
  const previous = rowFacts.at(-1);
  if (fact.kind === 'allottee') return hasDag || hasArea;
  if (!hasArea) return hasDag && fact.kind === 'mouza' && isRepeatedKind;

  const isIdentifying = IDENTIFYING_KINDS.includes(fact.kind);
  // A total before any dag is that of a whole khatian.
  if (!hasDag) return isIdentifying && (rowFacts.some((other) => other.isTotal) || isAfterPlotItem(fact, rowFacts));
  if (fact.token.tableRow !== previous.token.tableRow) return true;
  return isIdentifying && (isRepeatedKind || fact.sentence !== previous.sentence);
}

/** Splits a schedule's facts into rows. A row has its facts and the properties that assignAreas gives. */
export function groupRows(facts) {
  const isRowStart = (fact, _, rowFacts) => isNextPlot(fact, rowFacts) || isNextTablePlot(fact, rowFacts, facts);
  return splitBefore(facts, isRowStart).map((rowFacts, index) => ({
    facts: rowFacts,
    ...assignAreas(rowFacts, index > 0),
  }));
}
