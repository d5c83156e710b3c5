import { sumAreas } from '../../../../../src/models/deed/parsing/areaStatements.js';
import { parseAmount } from '../parseAmount.js';
import { hasTag, includesTag } from '../tokens/token.js';
import { sliceRun, splitSentences } from '../tokens/tokenRanges.js';
import { hasFact, listFacts } from './facts.js';
import { isOtherSurvey } from './isOtherSurvey.js';
import { readAreas } from './readAreas.js';

const OWN_ACT_ENDING = /(?:[িরখ]লাম|তেছি)$/; // করিলাম, and not the করেন of an earlier sale

function getAreaDecimal(area) {
  return parseAmount(area.token).value;
}

function isProseRow(row) {
  return row?.transferred !== undefined && !row.transferred.token.tableRow;
}

function listRowDecimals(rows) {
  return rows.filter((row) => row.transferred).map((row) => getAreaDecimal(row.transferred));
}

function isRowAreaOrSum(area, rows) {
  const rowDecimals = listRowDecimals(rows);
  return [...rowDecimals, sumAreas(rowDecimals)].includes(getAreaDecimal(area));
}

/** True for an area after a row's own that is neither a whole, a remainder nor a total, and repeats no row. */
function isExtraArea(area, rows, areas) {
  if (area.isWhole || area.isRemainder || area.isTotal || area.isIncomplete || area.token.tableRow) return false;
  // A figure in square feet is usually a building's, or the same area measured again.
  if (area.hasSquareUnit) return false;
  const ownRow = rows.find(({ facts }) => facts.includes(area));
  if (areas.indexOf(area) <= areas.indexOf(ownRow?.transferred)) return false;

  const earlierAreas = areas.slice(0, areas.indexOf(area));
  const earlierRows = rows.filter((row) => earlierAreas.includes(row.transferred));
  return earlierRows.length > 0 && (area.isPortion || !isRowAreaOrSum(area, earlierRows));
}

/** Extra areas that add up to the rows only divide them, by party or by class. */
function hasUnexplainedArea(rows, areas) {
  const extraDecimals = areas.filter((area) => isExtraArea(area, rows, areas)).map(getAreaDecimal);
  const isDivision = extraDecimals.length > 1 && sumAreas(extraDecimals) === sumAreas(listRowDecimals(rows));
  return extraDecimals.length > 0 && !isDivision;
}

/** True for "তফসিল বর্ণিত জমির অর্ধেক বিক্রয় করিলাম", or "… হইতে ১০ শতক" where no row has that area. */
function isPartialTransfer(sentence, rows) {
  const scheduleIndex = sentence.findLastIndex((token) => hasTag(token, 'schedule'));
  if (scheduleIndex === -1 || !sentence.some(({ key }) => OWN_ACT_ENDING.test(key))) return false;
  const clause = sliceRun(sentence, scheduleIndex + 1, (token) => !hasTag(token, 'verb'));
  if (!includesTag(clause, 'deedType', 'transferred')) return false;
  const part = readAreas(clause).findLast((area) => area.isAfterConnector);
  return part ? !isRowAreaOrSum(part, rows) : includesTag(clause, 'fractionWord');
}

/** In "১২ দাগে ৩২ শতক ও ১৩ দাগে ১৮ শতকের মধ্যে ১০ শতক", the 10 decimals may come out of both dags. */
function isBeforeSharedPart(rows, index) {
  if (rows[index].isTransferStated || includesTag(rows[index].transferred.sentence, 'wholePlot')) return false;
  const nextStatedRow = rows.slice(index).find((row) => row.isTransferStated);
  return isProseRow(nextStatedRow) && nextStatedRow.transferred.isAfterConnector;
}

/** "সাবেক ১২০ দাগে ১২ শতক, হাল ৯৫৬ দাগে ১০ শতক" may be one plot that two surveys measured. */
function isResurveyPossible(rows, index) {
  return [rows[index - 1], rows[index + 1]].some((other) => other?.transferred && isOtherSurvey(rows[index], other));
}

/** True for a dag of which nothing is transferred: a neighbour, a right of way, an exclusion or an earlier holding. */
function isMentionOnly({ facts }) {
  return listFacts(facts, 'dag').some(({ sentence, token }) => {
    const hasNoArea = !token.tableRow && !hasFact(facts, 'area') && !includesTag(sentence, 'areaUnit');
    if (hasNoArea || includesTag(sentence, 'negation')) return true;
    return includesTag(sentence, 'verb') && !includesTag(sentence, 'transferred', 'deedType', 'received', 'connector');
  });
}

/** Sets isTransferUncertain and isPlotUncertain where the schedule's facts or the deed's text cast doubt on a row. */
export function markAmbiguousRows(rows, facts, deed) {
  // Allotments repeat and divide the areas of the whole estate.
  if (hasFact(facts, 'allottee')) return rows;

  const hasOtherArea = hasUnexplainedArea(rows, listFacts(facts, 'area'));
  const isPartTransferred = splitSentences(deed.tokens).some((sentence) => isPartialTransfer(sentence, rows));
  return rows.map((row, index) => {
    const isOverlapPossible = (isProseRow(row) && isBeforeSharedPart(rows, index)) || isResurveyPossible(rows, index);
    const isWholePossible = isPartTransferred && !row.isTransferStated;
    return {
      ...row,
      isTransferUncertain: row.isTransferUncertain || hasOtherArea || isWholePossible || isOverlapPossible,
      isPlotUncertain: index > 0 && isMentionOnly(row),
    };
  });
}
