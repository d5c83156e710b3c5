import { createMatchKey } from './parsing/foldSpelling.js';
import { listSurveySeries } from './parsing/surveySeries.js';

const SERIES_BY_AGE = ['CS', 'SA', 'RS', 'BS'];
const CURRENT_SURVEY_WORDS = ['হাল', 'সিটি', 'মহানগর'];

/** A later survey has a higher rank. সাবেক and an empty label have the lowest. */
function getSurveyRank({ surveyLabel }) {
  const labelKey = createMatchKey(surveyLabel);
  if (CURRENT_SURVEY_WORDS.some((word) => labelKey.includes(createMatchKey(word)))) return SERIES_BY_AGE.length;
  return Math.max(-1, ...listSurveySeries(surveyLabel).map((series) => SERIES_BY_AGE.indexOf(series)));
}

/** Returns those of a row's dags that belong to its latest survey, by which people name the plot today. */
export function selectLatestDags(dags) {
  const ranks = dags.map(getSurveyRank);
  return dags.filter((_, index) => ranks[index] === Math.max(...ranks));
}
