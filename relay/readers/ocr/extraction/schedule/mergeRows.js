import { sumAreas } from '../../../../../src/models/deed/parsing/areaStatements.js';
import { parseAmount } from '../selectAmount.js';
import { listFacts } from './groupRows.js';

function hasKind(row, kind) {
  return listFacts(row.facts, kind).length > 0;
}

function isSameArea(left, right) {
  return left !== undefined && right !== undefined && parseAmount(left.token).value === parseAmount(right.token).value;
}

/** True when two rows give one plot's numbers in different surveys, each with the same area. */
function isOtherSurvey(row, previous) {
  const listLabels = ({ facts }) => listFacts(facts, 'dag').map((dag) => dag.surveyLabel);
  const labels = [...new Set(listLabels(row)), ...new Set(listLabels(previous))];
  return (
    !labels.includes('') && new Set(labels).size === labels.length && isSameArea(row.transferred, previous.transferred)
  );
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

/**
 * Reduces rows to those with a transferred area of their own.
 * @returns {{ rows: object[], totals: object[] }} totals are the areas that restate the sum of the rows.
 */
export function mergeRows(groupedRows) {
  const rows = [];
  const totals = [];
  for (const groupedRow of transferWholePlots(groupedRows)) {
    let row = groupedRow;
    totals.push(...row.totals);
    while (rows.length > 0 && isPooledInto(groupedRow, rows.at(-1))) {
      const previous = rows.pop();
      const whole = groupedRow.whole ?? (row === groupedRow ? previous.whole : undefined);
      row = { ...row, whole, facts: [...previous.facts, ...row.facts] };
    }

    const previous = rows.at(-1);
    if (previous && !hasKind(row, 'allottee') && isRepetition(row, rows)) {
      if (row.transferred?.isTotal) totals.push(row.transferred);
      rows.push({
        facts: row.facts.filter((fact) => fact.kind !== 'dag' && fact.kind !== 'area'),
        isContextOnly: true,
      });
    } else if (previous && !hasKind(row, 'allottee') && isOtherSurvey(row, previous)) {
      previous.facts.push(...row.facts);
    } else {
      rows.push(row);
    }
  }
  return { rows, totals };
}
