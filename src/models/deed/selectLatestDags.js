import { createMatchKey } from './parsing/foldSpelling.js';
import { listSurveySeries, SURVEY_SERIES } from './parsing/surveySeries.js';

const CURRENT_SURVEY_WORDS = ['হাল', 'সিটি', 'মহানগর'];

/** A later survey has a higher rank. সাবেক and an empty label have the lowest. */
function getSurveyRank({ surveyLabel }) {
  const labelKey = createMatchKey(surveyLabel);
  if (CURRENT_SURVEY_WORDS.some((word) => labelKey.includes(createMatchKey(word)))) return SURVEY_SERIES.length;
  return Math.max(-1, ...listSurveySeries(surveyLabel).map((series) => SURVEY_SERIES.indexOf(series)));
}

/** Returns those of a row's dags that belong to its latest survey, by which people name the plot today. */
export function selectLatestDags(dags) {
  const ranks = dags.map(getSurveyRank);
  return dags.filter((_, index) => ranks[index] === Math.max(...ranks));
}
