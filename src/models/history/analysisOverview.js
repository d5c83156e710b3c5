import { describeDeed } from '../deed/describeDeed.js';
import { hasText } from '../deed/describeField.js';
import { getHeadlineArea } from '../deed/getHeadlineArea.js';
import { listFieldsToReview } from '../deed/listFieldsToReview.js';
import { selectLatestDags } from '../deed/selectLatestDags.js';

function createOverviewValue(field) {
  return field && hasText(field) ? { text: field.identifier ?? field.text, isUncertain: field.isUncertain } : null;
}

/** Returns the values of a described deed that make its title and its row in a list. */
function getDeedOverview(deed) {
  const dagLists = deed.lands.map(({ dags }) => selectLatestDags(dags.filter((dag) => hasText(dag.number))));
  // The title's dag and mouza come from one row, because a dag's number means nothing in another mouza.
  const firstDagRowIndex = dagLists.findIndex((dags) => dags.length > 0);
  const rowIndex = firstDagRowIndex === -1 ? 0 : firstDagRowIndex;
  const area = getHeadlineArea(deed);
  return {
    deedType: createOverviewValue(deed.deedType),
    dag: createOverviewValue(dagLists[rowIndex]?.[0]?.number),
    hasMoreDags: new Set(dagLists.flat().map((dag) => dag.number.identifier)).size > 1,
    mouza: createOverviewValue(deed.lands[rowIndex]?.mouza),
    area: area && { amountDecimal: area.amountDecimal, isUncertain: area.isUncertain, isRegional: area.isRegional },
    hasFieldsToReview: listFieldsToReview(deed).length > 0,
  };
}

/** Returns what a list row shows of an analysis. documentKind and deed are null until there is a result. */
export function getAnalysisOverview({ status, errorCode, pageCount, result, unitStandards }) {
  const documentKind = result?.transcript.documentKind ?? null;
  const deed = documentKind === 'deed' ? getDeedOverview(describeDeed(result.transcript, unitStandards)) : null;
  return { status, errorCode, pageCount, documentKind, deed };
}
