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

/** True for a sentence that names earlier plots again, and for a table row on a page that was sent twice. */
function isRepetition(row, earlierRows) {
  const earlierNumbers = earlierRows.flatMap(({ facts }) => listFacts(facts, 'dag')).map((dag) => dag.field.text);
  if (!listFacts(row.facts, 'dag').every((dag) => earlierNumbers.includes(dag.field.text))) return false;
  if (!row.transferred || row.transferred.isTotal) return true;

  const equalRows = earlierRows.filter((other) => hasSameArea(other, row));
  if (row.transferred.token.tableRow) return equalRows.some((other) => getPageNumber(other) !== getPageNumber(row));
  return !hasFact(row.facts, 'khatian') || equalRows.length > 0;
}

/** Returns 'plot' for a row that describes land of its own, and otherwise what the row is. */
function classifyRow(row, plots, isLastRow) {
  const { facts, transferred } = row;
  const previous = plots.at(-1);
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

/** Keeps the rows that describe land of their own, so that no area is counted twice. */
export function removeRepeatedRows(rows) {
  const plots = [];
  let pendingFacts = [];
  for (const row of rows) {
    const rowKind = classifyRow(row, plots, row === rows.at(-1));
    if (rowKind === 'plot') {
      plots.push({ ...row, facts: [...pendingFacts, ...row.facts] });
      pendingFacts = [];
    }
    if (rowKind === 'otherSurvey') plots.at(-1).facts.push(...row.facts);
    if (rowKind === 'repetition') plots.at(-1).totals.push(...listRestatedTotals(row));
    if (rowKind === 'repetition' || rowKind === 'introduction') {
      pendingFacts = row.facts.filter((fact) => SHARED_KINDS.includes(fact.kind));
    }
  }
  // A place or khatian given only after the rows holds for all of them.
  plots[0]?.facts.push(...pendingFacts.filter((fact) => !hasFact(plots[0].facts, fact.kind)));
  return plots;
}
