import { markUncertain } from '../createField.js';
import { parseAmount } from '../parseAmount.js';
import { includesTag } from '../tokens/token.js';
import { hasFact, isPlotItem, listFacts, LOCATION_KINDS } from './facts.js';
import { isOtherSurvey } from './isOtherSurvey.js';

/** Text that is not a row may state these for the rows around it. */
const SHARED_KINDS = [...LOCATION_KINDS, 'khatian'];

function hasSameArea(left, right) {
  if (!left.transferred || !right.transferred) return false;
  return parseAmount(left.transferred.token).value === parseAmount(right.transferred.token).value;
}

function getPageNumber({ transferred }) {
  return transferred.token.words[0].pageNumber;
}

/** One dag can lie in several khatians of a survey, each with its own area. */
function isInOtherKhatian(row, earlierRow) {
  const earlierKhatians = listFacts(earlierRow.facts, 'khatian');
  return listFacts(row.facts, 'khatian').some(({ surveyLabel, field }) => {
    const sameSurvey = earlierKhatians.filter((khatian) => khatian.surveyLabel === surveyLabel);
    return sameSurvey.length > 0 && sameSurvey.every((khatian) => khatian.field.text !== field.text);
  });
}

/** Each mouza numbers its own dags. */
function isInOtherMouza(row, earlierRows) {
  const mouza = listFacts(row.facts, 'mouza').at(-1)?.field;
  const earlierMouzas = earlierRows.flatMap(({ facts }) => listFacts(facts, 'mouza'));
  if (!mouza || !hasFact(row.facts, 'dag') || earlierMouzas.length === 0) return false;
  return earlierMouzas.every(({ field }) => field.text !== mouza.text);
}

/** True for a sentence that names earlier plots again, and for a table row on a page that was sent twice. */
function isRepetition(row, earlierRows) {
  const earlierNumbers = earlierRows.flatMap(({ facts }) => listFacts(facts, 'dag')).map((dag) => dag.field.text);
  if (!listFacts(row.facts, 'dag').every((dag) => earlierNumbers.includes(dag.field.text))) return false;
  if (!row.transferred || row.transferred.isTotal) return true;
  if (isInOtherMouza(row, earlierRows)) return false;

  const equalRows = earlierRows.filter((other) => hasSameArea(other, row));
  if (row.transferred.token.tableRow) return equalRows.some((other) => getPageNumber(other) !== getPageNumber(row));
  return !hasFact(row.facts, 'khatian') || equalRows.some((other) => !isInOtherKhatian(row, other));
}

/** True for "১ম পক্ষের মোট ৩০ শতক" after that party's plots. */
function isAllotteeSubtotal({ facts, transferred }, plots) {
  const isIdentified = [...SHARED_KINDS, 'dag'].some((kind) => hasFact(facts, kind));
  if (!transferred?.isTotal || transferred.token.tableRow || isIdentified) return false;
  const allotteeName = listFacts(facts, 'allottee')[0]?.field.text;
  const allottedFacts = plots.filter((plot) => plot.transferred).flatMap((plot) => plot.facts);
  return listFacts(allottedFacts, 'allottee').some(({ field }) => field.text === allotteeName);
}

/** Returns 'plot' for a row that describes land of its own, and otherwise what the row is. */
function classifyRow(row, plots, isLastRow) {
  const { facts, transferred } = row;
  const previous = plots.at(-1);
  if (isAllotteeSubtotal(row, plots)) return 'subtotal';
  if (hasFact(facts, 'allottee') || (!hasFact(facts, 'dag') && !isLastRow && isPlotItem(facts))) return 'plot';
  if (previous && !hasFact(facts, 'area') && facts.every(({ sentence }) => includesTag(sentence, 'verb'))) {
    return 'prose';
  }
  if (previous && isRepetition(row, plots)) return 'repetition';
  if (!hasFact(facts, 'dag') && !transferred?.token.tableRow && !isLastRow) return 'introduction';
  return previous && isOtherSurvey(row, previous) && hasSameArea(row, previous) ? 'otherSurvey' : 'plot';
}

function listRestatedTotals({ facts, transferred, totals }) {
  const isTotal = transferred?.isTotal || (transferred?.isTransferred && !hasFact(facts, 'dag'));
  return isTotal ? [transferred, ...totals] : totals;
}

/** A row that repeats an earlier dag and area under another khatian or mouza may be that row, misread. */
function isPossibleRepetition(row, plots) {
  const listDags = ({ facts }) => listFacts(facts, 'dag').map((dag) => dag.field.text);
  const isEqualRow = (plot) => hasSameArea(plot, row) && listDags(plot).join() === listDags(row).join();
  return plots.some((plot) => isEqualRow(plot) && !row.transferred.token.tableRow && !hasFact(row.facts, 'allottee'));
}

/** Where a place or khatian follows each row, grouping has given it to the next row. Moves each back, as uncertain. */
function moveFactsBack(plots, kind, trailingFacts) {
  const factLists = [...plots.slice(1).map((plot) => listFacts(plot.facts, kind)), trailingFacts];
  for (const [index, plot] of plots.entries()) {
    const ownFacts = factLists.slice(index).find((facts) => facts.length > 0);
    plot.facts = [
      ...plot.facts.filter((fact) => fact.kind !== kind),
      ...ownFacts.map((fact) => ({ ...fact, field: markUncertain(fact.field) })),
    ];
  }
}

/** A place or khatian given only after the rows holds for all of them. */
function addTrailingFacts(plots, facts) {
  for (const kind of SHARED_KINDS) {
    const trailingFacts = listFacts(facts, kind);
    if (trailingFacts.length === 0 || hasFact(plots[0].facts, kind)) continue;
    if (plots.some((plot) => hasFact(plot.facts, kind))) moveFactsBack(plots, kind, trailingFacts);
    else plots[0].facts.push(...trailingFacts);
  }
}

/** Keeps the rows that describe land of their own, so that no area is counted twice. */
export function removeRepeatedRows(rows) {
  const plots = [];
  let pendingFacts = [];
  for (const row of rows) {
    const rowKind = classifyRow(row, plots, row === rows.at(-1));
    if (rowKind === 'plot') {
      const isTransferUncertain = row.isTransferUncertain || isPossibleRepetition(row, plots);
      plots.push({ ...row, isTransferUncertain, facts: [...pendingFacts, ...row.facts] });
      pendingFacts = [];
    }
    if (rowKind === 'otherSurvey') plots.at(-1).facts.push(...row.facts);
    if (rowKind === 'subtotal') plots.at(-1).totals.push(...row.totals);
    if (rowKind === 'repetition') plots.at(-1).totals.push(...listRestatedTotals(row));
    if (rowKind === 'repetition' || rowKind === 'introduction') {
      pendingFacts = row.facts.filter((fact) => SHARED_KINDS.includes(fact.kind));
    }
  }
  if (plots.length > 0) addTrailingFacts(plots, pendingFacts);
  return plots;
}
