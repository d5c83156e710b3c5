import { listSurveySeries } from '../deed/parsing/surveySeries.js';
import { getFieldReason, selectBestReason } from './claimReasons.js';

/** 262/1 is a plot split from 262, and 143/560 is also called 560. Neither is certainly the same plot or another. */
function compareIdentifiers(left, right) {
  if (left === right) return 'same';
  return left.split('/').includes(right) || right.split('/').includes(left) ? 'similar_number' : 'different';
}

function compareEntry({ surveyLabel, number }, identifier, survey) {
  const reasonCode = getFieldReason(number, compareIdentifiers(number.identifier, identifier));
  const seriesList = listSurveySeries(surveyLabel);
  if (survey === null || seriesList.includes(survey)) return reasonCode;
  // সাবেক and হাল are relative to the deed's date, so they may be any survey.
  if (seriesList.length === 0) return reasonCode === 'same' ? 'survey_unknown' : reasonCode;
  return reasonCode === 'same' ? 'other_survey' : 'not_in_deed';
}

/** Returns the reason code for one claimed number against one row's dags or khatians. survey may be null. */
export function compareSurveyNumbers(entries, identifier, survey) {
  const reasonCode = selectBestReason(entries.map((entry) => compareEntry(entry, identifier, survey)));
  // Every survey renumbers the plots, so a row says nothing about a survey that it does not name.
  const hasSurvey = survey === null || entries.some((entry) => listSurveySeries(entry.surveyLabel).includes(survey));
  return reasonCode === 'not_in_deed' && !hasSurvey ? 'survey_missing' : reasonCode;
}
