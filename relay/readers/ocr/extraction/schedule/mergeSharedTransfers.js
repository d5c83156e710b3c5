import { sumAreas } from '../../../../../src/models/deed/parsing/areaStatements.js';
import { parseAmount } from '../parseAmount.js';
import { findRunStart } from '../tokens/tokenRanges.js';
import { hasFact, listFacts } from './facts.js';
import { isOtherSurvey } from './isOtherSurvey.js';

/** "এস.এ ৪১৯ দাগে ৯০ শতক, যাহা আর.এস ৯৫৬ দাগে ৪০ শতক, তন্মধ্যে ৮ শতক" */
function isSamePlotResurveyed(row, previous) {
  return row.facts[0].sentence === previous.facts.at(-1).sentence && isOtherSurvey(row, previous);
}

/** "১২ দাগে ১০ শতক, ১৩ দাগে ২০ শতক, একুনে ৩০ শতকের কাতে ৮ শতক" */
function isOutOfSeveralDags({ facts, whole }) {
  const isOwnDagTotal = hasFact(facts, 'dag') && listFacts(facts, 'area')[0] === whole;
  return whole?.isTotal && !isOwnDagTotal;
}

/** True when the area that row transfers comes out of the previous row's dags as well. */
function isSharedTransfer(row, previous) {
  if (!row.transferred || row.transferred.token.tableRow || hasFact(row.facts, 'allottee')) return false;
  if (!previous.transferred) return !hasFact(row.facts, 'dag') || row.whole?.isTotal;
  if (previous.isTransferStated || !row.isTransferStated) return false;
  return isSamePlotResurveyed(row, previous) || isOutOfSeveralDags(row);
}

/**
 * Where a schedule gives only each dag's area, and no other figure than their sum, the dags may be transferred whole.
 */
function inferWholePlotTransfers(rows) {
  const plotRows = rows.filter(({ facts }) => hasFact(facts, 'dag') && hasFact(facts, 'area'));
  if (!plotRows.every(({ transferred, whole }) => !transferred && whole && !whole.hasPart)) return rows;

  const sumDecimal = sumAreas(plotRows.map((row) => parseAmount(row.whole.token).value));
  if (rows.some(({ transferred }) => transferred && parseAmount(transferred.token).value !== sumDecimal)) return rows;
  return rows.map((row) =>
    plotRows.includes(row) ? { ...row, transferred: row.whole, whole: undefined, isTransferUncertain: true } : row,
  );
}

/** Makes one row of the dags that share one transferred area. */
export function mergeSharedTransfers(groupedRows) {
  const rows = [];
  for (const row of inferWholePlotTransfers(groupedRows)) {
    const firstSharingIndex = findRunStart(rows, rows.length, (previous) => isSharedTransfer(row, previous));
    const sharingRows = rows.splice(firstSharingIndex);
    const whole = row.whole ?? (sharingRows.length === 1 ? sharingRows[0].whole : undefined);
    rows.push({ ...row, whole, facts: [...sharingRows, row].flatMap(({ facts }) => facts) });
  }
  return rows;
}
