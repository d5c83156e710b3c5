import { convertArea } from '../areaUnits.js';
import { hasAllottees } from '../deed/categoryRules.js';
import { getAreaTolerance, roundArea, sumAreas } from '../deed/parsing/areaStatements.js';
import { getStandardName } from '../deed/parsing/writtenUnits.js';
import { isLargerArea } from '../deed/totalArea.js';
import { isScheduleIncomplete } from './checkLocation.js';
import { getNameReason, hasNamedAllottee, hasNamesakes } from './checkSeller.js';
import { hasIdentifier, isSameSurvey } from './compareSurveyNumbers.js';
import { findAllotteeShare, findSellerShare } from './findSellerShare.js';

/** People call 1.65 decimals a katha and 33 decimals a bigha, which is 0.18% less than 720 square feet gives. */
const SPOKEN_ROUNDING_RATIO = 0.002;

const AREA_FINDING_CODES = ['area_words_mismatch', 'area_total_mismatch', 'area_exceeds_dag'];

function selectAllottedRows(deed, rows, sellerNames) {
  if (sellerNames.length === 0) return rows.length === 1 ? rows : [];
  if (sellerNames.some((name) => hasNamesakes(deed, name))) return [];
  return rows.filter((row) => sellerNames.some((name) => getNameReason(row.allottee, name) === 'same'));
}

/** Returns why the rows' areas cannot be compared with anything, or null when they can. */
function findAreaDoubt({ findings, statedTotalArea }, areas) {
  const hasAreaFinding = findings.some(
    ({ code, fieldPaths }) =>
      AREA_FINDING_CODES.includes(code) &&
      (fieldPaths.includes('statedTotalArea') || areas.some((area) => fieldPaths.includes(area.fieldPath))),
  );
  if (areas.length === 0 || areas.some((area) => area.status === 'absent')) return 'value_missing';
  if (hasAreaFinding || areas.some((area) => isLargerArea(area, statedTotalArea))) return 'deed_inconsistent';
  if (areas.some((area) => area.isUncertain)) return 'value_uncertain';
  return areas.some((area) => area.amountDecimal === null) ? 'unit_unknown' : null;
}

/** True when a row's area is spread over several dags of one survey, and the claim names only some of them. */
function hasUnclaimedDag({ dags }, dagNumbers) {
  const isClaimed = (dag) => dagNumbers.some((identifier) => hasIdentifier(dag, identifier));
  // A list such as আর.এস ২৬২, ২৬৩ labels only its first number.
  const canShareSurvey = (left, right) =>
    left.surveyLabel === '' || right.surveyLabel === '' || isSameSurvey(left, right);
  const claimedDags = dags.filter(isClaimed);
  return dags.some((dag) => !isClaimed(dag) && claimedDags.some((claimedDag) => canShareSurvey(dag, claimedDag)));
}

/** Returns claimedDecimal minus limitDecimal, or 0 when rounding explains the difference. */
function calculateDifference(claimedDecimal, limitDecimal, isConverted) {
  const tolerance = getAreaTolerance(limitDecimal, false) + (isConverted ? limitDecimal * SPOKEN_ROUNDING_RATIO : 0);
  return Math.abs(claimedDecimal - limitDecimal) <= tolerance ? 0 : roundArea(claimedDecimal - limitDecimal);
}

/** More than all of the rows hold is a mismatch whichever row or share is meant, so that is decided first. */
function compareAreas({ claimedDecimal, deedDecimal, isConverted }, share, rowDoubtCode, hasUnreadRows) {
  const deedDifference = calculateDifference(claimedDecimal, deedDecimal, isConverted);
  if (deedDifference > 0 && hasUnreadRows) return { reasonCode: 'schedule_incomplete' };
  if (deedDifference > 0) return { reasonCode: 'area_exceeds_deed', excessDecimal: deedDifference };
  if (share.fraction === null) return { reasonCode: share.reasonCode };
  if (share.fraction === 1) return { reasonCode: rowDoubtCode ?? (deedDifference === 0 ? 'area_equal' : 'area_part') };

  const shareDecimal = roundArea(deedDecimal * share.fraction);
  const shareDifference = calculateDifference(claimedDecimal, shareDecimal, isConverted);
  if (shareDifference > 0) return { reasonCode: 'area_exceeds_share', shareDecimal, excessDecimal: shareDifference };
  return { reasonCode: rowDoubtCode ?? 'area_within_share', shareDecimal };
}

function findRowDoubt(location, rows, dagNumbers) {
  if (!location.isRowKnown) return 'row_unknown';
  return rows.some((row) => hasUnclaimedDag(row, dagNumbers)) ? 'dag_area_unknown' : null;
}

/** Checks the claimed area against the rows that checkLocation selected, and against the sellers' share of them. */
export function checkArea(deed, { area, areaUnit, sellerNames, dagNumbers }, location, unitStandards) {
  const isAllotted = hasAllottees(deed.deedCategory) || hasNamedAllottee(deed);
  const rows = isAllotted ? selectAllottedRows(deed, location.rows, sellerNames) : location.rows;
  const areas = rows.map((row) => row.transferredArea);
  const share = isAllotted ? findAllotteeShare(rows) : findSellerShare(deed, rows, sellerNames, unitStandards);
  const standardNames = new Set([getStandardName(areaUnit), ...areas.map((rowArea) => rowArea.standardName)]);
  const claimedDecimal = roundArea(convertArea(area, areaUnit, 'decimal', unitStandards));
  const item = {
    name: 'area',
    deedValues: [...areas, ...share.shareFields],
    claimedDecimal,
    deedDecimal: null,
    shareDecimal: null,
    excessDecimal: null,
    standardNames: [...standardNames].filter(Boolean),
  };
  if (isAllotted && rows.length === 0) return { ...item, reasonCode: 'allottee_unknown' };

  const amounts = areas.map((rowArea) => rowArea.amountDecimal);
  const deedDecimal = amounts.length === 0 || amounts.includes(null) ? null : sumAreas(amounts);
  const areaDoubtCode = findAreaDoubt(deed, areas);
  if (areaDoubtCode) return { ...item, deedDecimal, reasonCode: areaDoubtCode };

  const comparison = compareAreas(
    { claimedDecimal, deedDecimal, isConverted: standardNames.size > 1 },
    share,
    findRowDoubt(location, rows, dagNumbers),
    isScheduleIncomplete(deed),
  );
  return { ...item, deedDecimal, ...comparison };
}
