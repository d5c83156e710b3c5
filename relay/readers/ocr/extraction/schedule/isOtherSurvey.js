import { hasFact, listFacts } from './facts.js';

/** A dag with no survey of its own is in that of its khatian. */
function listDagSurveys({ facts }) {
  const khatianLabel = listFacts(facts, 'khatian').at(-1)?.surveyLabel ?? '';
  return [...new Set(listFacts(facts, 'dag').map((dag) => dag.surveyLabel || khatianLabel))];
}

/** True when two rows give their dags in different surveys, so that they may be one plot. */
export function isOtherSurvey(row, previous) {
  const labels = [...listDagSurveys(row), ...listDagSurveys(previous)];
  return hasFact(row.facts, 'dag') && !labels.includes('') && new Set(labels).size === labels.length;
}
