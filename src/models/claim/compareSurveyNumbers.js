import { createMatchKey } from '../deed/parsing/foldSpelling.js';
import { listSurveySeries } from '../deed/parsing/surveySeries.js';
import { getFieldReason, selectBestReason } from './claimReasons.js';

const LEADING_ZEROS = /\b0+(?=\d)/g; // the second 0 of 70/01
const NUMBER_RANGE = /^(\d+)-(\d+)$/; // 262-265, or 262-65 for short

function isInRange(rangeIdentifier, identifier) {
  const match = NUMBER_RANGE.exec(rangeIdentifier);
  if (!match) return false;
  const [, firstDigits, lastDigits] = match;
  const omittedDigits = firstDigits.slice(0, -lastDigits.length);
  return Number(firstDigits) <= Number(identifier) && Number(identifier) <= Number(omittedDigits + lastDigits);
}

/** 262/1 is a plot split from 262, 143/560 is also called 560, and a hyphen is either a slash or a range. */
function canInclude(identifier, otherIdentifier) {
  const parts = identifier.replaceAll('-', '/').split('/');
  return (
    parts.includes(otherIdentifier) || parts.join('/') === otherIdentifier || isInRange(identifier, otherIdentifier)
  );
}

function compareIdentifiers(deedIdentifier, claimedIdentifier) {
  const [left, right] = [deedIdentifier, claimedIdentifier].map((identifier) => identifier.replace(LEADING_ZEROS, ''));
  if (left === right) return 'same';
  return canInclude(left, right) || canInclude(right, left) ? 'similar_number' : 'different';
}

export function hasIdentifier({ number }, identifier) {
  return compareIdentifiers(number.identifier, identifier) === 'same';
}

/** True for two dags or khatians whose labels are equal or name a common series. */
export function isSameSurvey(left, right) {
  const rightSeries = listSurveySeries(right.surveyLabel);
  return (
    createMatchKey(left.surveyLabel) === createMatchKey(right.surveyLabel) ||
    listSurveySeries(left.surveyLabel).some((series) => rightSeries.includes(series))
  );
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
