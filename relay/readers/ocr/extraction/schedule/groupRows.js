import { splitBefore } from '../tokens/tokenRanges.js';

const IDENTIFYING_KINDS = ['district', 'upazila', 'mouza', 'jlNo', 'khatian', 'dag', 'allottee'];

export function listFacts(facts, kind) {
  return facts.filter((fact) => fact.kind === kind);
}

function isRowStart(fact, row) {
  const hasKind = (kind) => row.some((other) => other.kind === kind);
  const isNewTableRow = fact.token.tableRow !== row.at(-1).token.tableRow;
  if (!hasKind('area'))
    return hasKind('dag') && (fact.kind === 'allottee' || (fact.kind === 'mouza' && hasKind('mouza')));
  if (fact.kind === 'allottee') return true;
  if (!hasKind('dag')) return IDENTIFYING_KINDS.includes(fact.kind) && row.some((other) => other.isTotal);
  if (isNewTableRow) return true;
  return IDENTIFYING_KINDS.includes(fact.kind) && (hasKind(fact.kind) || fact.sentence !== row.at(-1).sentence);
}

/** Tells a row's transferred area from its dag's whole area and from a total that follows the row. */
function assignAreas(facts, isAfterOtherRows) {
  const areas = listFacts(facts, 'area').filter((area) => !area.isRemainder);
  const rowAreas = areas.filter((area) => !area.isTotalRow);
  const isPart = (area, index) => !area.hasPart && rowAreas[index - 1]?.hasPart;
  const isRowTotal = (area, index) =>
    area.isTotal && index > 0 && !rowAreas[index - 1].isWhole && !rowAreas[index - 1].isTotal;
  const stated =
    rowAreas.find((area, index) => area.isTransferred && !isRowTotal(area, index)) ??
    rowAreas.find(isPart) ??
    rowAreas.find((area, index) => area.isReceived && !isRowTotal(area, index));
  const unlabelled = rowAreas.filter((area, index) => !area.isWhole && !isRowTotal(area, index));
  const transferred = stated ?? unlabelled.findLast((area) => area.sentence === unlabelled[0].sentence);

  const isSeparateTotal =
    transferred?.isTotal && listFacts(facts, 'dag').every((dag) => dag.sentence !== transferred.sentence);
  const position = transferred ? areas.indexOf(transferred) : rowAreas.length;
  const wholes = areas.slice(0, position);
  return {
    transferred,
    // A total in a sentence of its own may cover the earlier rows too.
    isTransferInDoubt: (!stated && unlabelled.length > 1) || (isAfterOtherRows && isSeparateTotal),
    isTransferStated: stated !== undefined,
    whole: wholes.find((area, index) => index > 0 && area.isTotal) ?? wholes[0],
    totals: areas.filter((area, index) => area.isTotal && !area.isWhole && (area.isTotalRow || index > position)),
  };
}

/** Splits a schedule's facts, in reading order, into rows. A row ends when it has an area and another plot begins. */
export function groupRows(facts) {
  return splitBefore(facts, (fact, _, row) => isRowStart(fact, row)).map((rowFacts, index) => ({
    facts: rowFacts,
    ...assignAreas(rowFacts, index > 0),
  }));
}
