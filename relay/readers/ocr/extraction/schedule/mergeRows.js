import { sumAreas } from '../../../../../src/models/deed/parsing/areaStatements.js';
import { parseAmount } from '../selectAmount.js';
import { includesTag } from '../tokens/token.js';
import { findRunStart } from '../tokens/tokenRanges.js';
import { listFacts } from './groupRows.js';

/** Text between two rows may state these for the rows that follow. */
const CARRIED_KINDS = ['district', 'upazila', 'mouza', 'jlNo', 'khatian'];

function hasKind(row, kind) {
  return listFacts(row.facts, kind).length > 0;
}

function isSameArea(left, right) {
  return left !== undefined && right !== undefined && parseAmount(left.token).value === parseAmount(right.token).value;
}

/** True when two rows give their dags in different surveys, so that they may be one plot. */
function isOtherSurvey(row, previous) {
  const listLabels = ({ facts }) =>
    listFacts(facts, 'dag').map((dag) => dag.surveyLabel || (listFacts(facts, 'khatian').at(-1)?.surveyLabel ?? ''));
  const labels = [...new Set(listLabels(row)), ...new Set(listLabels(previous))];
  return !labels.includes('') && new Set(labels).size === labels.length;
}

/** True for a sentence that names earlier plots again, and for a table row on a page that was sent twice. */
function isRepetition(row, earlierRows) {
  const earlierNumbers = earlierRows.flatMap(({ facts }) => listFacts(facts, 'dag')).map((dag) => dag.field.text);
  if (!listFacts(row.facts, 'dag').every((dag) => earlierNumbers.includes(dag.field.text))) return false;
  if (!row.transferred || row.transferred.isTotal) return true;

  const getPageNumber = ({ transferred }) => transferred.token.words[0].pageNumber;
  const equalRows = earlierRows.filter((other) => isSameArea(other.transferred, row.transferred));
  if (row.transferred.token.tableRow) return equalRows.some((other) => getPageNumber(other) !== getPageNumber(row));
  return !hasKind(row, 'khatian') || equalRows.length > 0;
}

/** In "১২ দাগে ১০ শতক, ১৩ দাগে ২০ শতক, একুনে ৩০ শতকের কাতে ৮ শতক", one area is transferred out of several dags. */
function isPooledInto(row, previous) {
  if (!row.transferred || hasKind(row, 'allottee') || row.transferred.token.tableRow) return false;
  if (
    row.isTransferStated &&
    !previous.isTransferStated &&
    row.facts[0].sentence === previous.facts.at(-1).sentence &&
    hasKind(row, 'dag') &&
    isOtherSurvey(row, previous)
  )
    return true;
  if (!previous.transferred) return !hasKind(row, 'dag') || row.whole?.isTotal === true;
  return (
    !previous.isTransferStated &&
    row.isTransferStated &&
    row.whole?.isTotal === true &&
    (!hasKind(row, 'dag') || listFacts(row.facts, 'area')[0] !== row.whole)
  );
}

/** Where a schedule gives only each dag's area, and no other figure than their sum, the dags may pass whole. */
function transferWholePlots(rows) {
  const plotRows = rows.filter((row) => hasKind(row, 'dag') && hasKind(row, 'area'));
  if (!plotRows.every(({ transferred, whole }) => !transferred && whole && !whole.hasPart)) return rows;

  const sum = sumAreas(plotRows.map((row) => parseAmount(row.whole.token).value));
  if (rows.some(({ transferred }) => transferred && parseAmount(transferred.token).value !== sum)) return rows;
  return rows.map((row) =>
    plotRows.includes(row) ? { ...row, transferred: row.whole, whole: undefined, isTransferInDoubt: true } : row,
  );
}

function poolRows(rows, row) {
  const startIndex = findRunStart(rows, rows.length, (previous) => isPooledInto(row, previous));
  const pooledRows = rows.splice(startIndex);
  return {
    ...row,
    whole: row.whole ?? (pooledRows.length === 1 ? pooledRows[0].whole : undefined),
    facts: [...pooledRows, row].flatMap(({ facts }) => facts),
  };
}

/** Where earlier rows have subtotals, the first total after the last row is one too. */
function findGrandTotal(rows) {
  const hasSubtotals = rows.slice(0, -1).some((row) => row.totals.length > 0);
  const totals = rows.at(-1)?.totals.slice(hasSubtotals ? 1 : 0) ?? [];
  return totals.findLast((area) => area.isTotal) ?? totals[0];
}

/**
 * Reduces rows to those that describe land of their own.
 * @returns {{ rows: object[], total: object | undefined }} total is the area that restates the sum of the rows.
 */
export function mergeRows(groupedRows) {
  const rows = [];
  let carriedFacts = [];
  const plotRows = transferWholePlots(groupedRows);
  for (const groupedRow of plotRows) {
    const row = poolRows(rows, groupedRow);
    const previous = hasKind(row, 'allottee') ? undefined : rows.at(-1);
    const isMention = !hasKind(row, 'area') && row.facts.every((fact) => includesTag(fact.sentence, 'verb'));
    if (previous && isMention) continue;

    if (previous && isRepetition(row, rows)) {
      const isRestated = row.transferred?.isTotal || (row.transferred?.isTransferred && !hasKind(row, 'dag'));
      previous.totals.push(...(isRestated ? [row.transferred] : []), ...row.totals);
      carriedFacts = row.facts.filter((fact) => CARRIED_KINDS.includes(fact.kind));
    } else if (!hasKind(row, 'dag') && !hasKind(row, 'allottee') && groupedRow !== plotRows.at(-1)) {
      carriedFacts = row.facts.filter((fact) => CARRIED_KINDS.includes(fact.kind));
    } else if (previous && isOtherSurvey(row, previous) && isSameArea(row.transferred, previous.transferred)) {
      previous.facts.push(...row.facts);
    } else {
      rows.push({ ...row, facts: [...carriedFacts, ...row.facts] });
      carriedFacts = [];
    }
  }
  // A place or khatian given only after the rows holds for all of them.
  rows[0]?.facts.push(...carriedFacts.filter((fact) => !hasKind(rows[0], fact.kind)));
  return { rows, total: findGrandTotal(rows) };
}
