import { createMatchKey } from '../deed/parsing/foldSpelling.js';
import { getFieldReason, OUTCOME_BY_REASON_CODE, selectBestReason, selectWorstReason } from './claimReasons.js';
import { compareMouzaNames } from './compareNames.js';
import { compareSurveyNumbers, hasIdentifier, isSameSurvey } from './compareSurveyNumbers.js';

/** True when the deed may have schedule rows that were not read. */
export function isScheduleIncomplete({ findings, hasSchedule, totalArea, statedTotalArea }) {
  if (totalArea && statedTotalArea.amountDecimal !== null) {
    return totalArea.hasStatedTotalMismatch && statedTotalArea.amountDecimal > totalArea.amountDecimal;
  }
  // Without a schedule, the only row is the summary table's, which covers all of the land.
  return hasSchedule && findings.some((finding) => finding.code === 'pages_missing');
}

function isMismatch(reasonCode) {
  return OUTCOME_BY_REASON_CODE[reasonCode] === 'does_not_match';
}

function createNumberCriterion(name, listName, claimedValues, survey) {
  return {
    name,
    claimedValues,
    compareRow: (row, identifier) => compareSurveyNumbers(row[listName], identifier, survey),
    listDeedValues: (row) => row[listName].map(({ surveyLabel, number }) => ({ ...number, surveyLabel })),
  };
}

function listCriteria({ mouzas, dagNumbers, khatianNumbers, survey }) {
  const mouzaCriterion = {
    name: 'mouza',
    claimedValues: mouzas,
    compareRow: (row, mouza) => getFieldReason(row.mouza, compareMouzaNames(row.mouza.text, mouza)),
    listDeedValues: (row) => [row.mouza],
  };
  return [
    mouzaCriterion,
    createNumberCriterion('dagNumber', 'dags', dagNumbers, survey),
    createNumberCriterion('khatianNumber', 'khatians', khatianNumbers, survey),
  ].filter((criterion) => criterion.claimedValues.length > 0);
}

/** Looks for one claimed value in candidateRows, and returns the rows that it selects. */
function findValue(deed, candidateRows, compareRow) {
  const reasonCode = selectBestReason(candidateRows.map(compareRow));
  const outcome = OUTCOME_BY_REASON_CODE[reasonCode];
  if (outcome !== 'does_not_match') {
    return { reasonCode, rows: candidateRows.filter((row) => OUTCOME_BY_REASON_CODE[compareRow(row)] === outcome) };
  }
  if (deed.lands.some((row) => compareRow(row) === 'same')) return { reasonCode: 'other_row', rows: candidateRows };
  const isPossiblyUnread = reasonCode === 'not_in_deed' && isScheduleIncomplete(deed);
  return { reasonCode: isPossiblyUnread ? 'schedule_incomplete' : reasonCode, rows: candidateRows };
}

/**
 * Looks for each value of a criterion in candidateRows. earlierGroups holds the rows of each value checked before;
 * each of them must keep a row, or one dag's khatian would pass for that of two dags.
 */
function checkCriterion(deed, criterion, candidateRows, earlierGroups) {
  const results = criterion.claimedValues.map((value) =>
    findValue(deed, candidateRows, (row) => criterion.compareRow(row, value)),
  );
  const reasonCode = selectWorstReason(results.map((result) => result.reasonCode));
  const groups = results.map((result) => result.rows);
  const rows = candidateRows.filter((row) => groups.some((group) => group.includes(row)));

  const excludedRows = earlierGroups.filter((group) => !group.some((row) => rows.includes(row))).flat();
  if (reasonCode !== 'same' || excludedRows.length === 0) return { reasonCode, rows, groups };

  const excludedReason = selectBestReason(
    excludedRows.flatMap((row) => criterion.claimedValues.map((value) => criterion.compareRow(row, value))),
  );
  return { reasonCode: isMismatch(excludedReason) ? 'other_row' : excludedReason, rows: candidateRows, groups };
}

/** Each mouza and each survey numbers its own plots, so one number can stand for unrelated land in two rows. */
function isNumberReused(rows, listName, identifier) {
  const [firstUse, ...otherUses] = rows
    .map((row) => ({
      // Two illegible mouzas may be different ones.
      mouzaKey: row.mouza.status === 'illegible' ? row.mouza.fieldPath : createMatchKey(row.mouza.text),
      entries: row[listName].filter((entry) => hasIdentifier(entry, identifier)),
    }))
    .filter(({ entries }) => entries.length > 0);
  const isInFirstSurvey = (entry) => firstUse.entries.some((firstEntry) => isSameSurvey(entry, firstEntry));
  return otherUses.some(({ mouzaKey, entries }) => mouzaKey !== firstUse.mouzaKey || !entries.some(isInFirstSurvey));
}

function hasReusedNumber(rows, { dagNumbers, khatianNumbers }) {
  if (dagNumbers.length > 0) return dagNumbers.some((identifier) => isNumberReused(rows, 'dags', identifier));
  return khatianNumbers.some((identifier) => isNumberReused(rows, 'khatians', identifier));
}

/**
 * Checks the mouza, the dags and the khatians in turn, each within the rows that the ones before it selected.
 * @returns {{ items: object[], rows: object[], rowGroups: object[][], isRowKnown: boolean }} rows are the schedule
 *   rows that the claim can be about, and rowGroups divides them by claimed value. isRowKnown is false when the claim
 *   may be about only some of them, or about other land.
 */
export function checkLocation(deed, parsedClaim) {
  const items = [];
  let rows = deed.lands;
  let rowGroups = [rows];
  let isRowAmbiguous = false;

  for (const criterion of listCriteria(parsedClaim)) {
    const { reasonCode, rows: selectedRows, groups } = checkCriterion(deed, criterion, rows, rowGroups);
    items.push({ name: criterion.name, reasonCode, deedValues: selectedRows.flatMap(criterion.listDeedValues) });

    if (OUTCOME_BY_REASON_CODE[reasonCode] === 'cannot_tell' && rows.length > 1) isRowAmbiguous = true;
    // A dag identifies its rows even when the mouza's spelling is in doubt.
    if (criterion.name === 'dagNumber' && reasonCode === 'same') isRowAmbiguous = false;

    rows = selectedRows;
    rowGroups = [...rowGroups, ...groups].map((group) => group.filter((row) => selectedRows.includes(row)));
  }

  const isOtherLand = items.some(({ reasonCode }) => isMismatch(reasonCode) || reasonCode === 'schedule_incomplete');
  const isRowKnown = !isRowAmbiguous && !isOtherLand && !hasReusedNumber(rows, parsedClaim);
  return { items, rows, rowGroups, isRowKnown };
}
