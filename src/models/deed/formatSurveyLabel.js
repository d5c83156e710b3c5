import { SURVEY_SPELLINGS } from './parsing/surveySeries.js';

const LETTER_SEPARATOR = /[\s.,]/g; // the comma of আর,এস
const INNER_COMMA = /,(?=\S)/g; // the first and last commas of সি,এস, এস,এ

const removeSeparators = (label) => label.replace(LETTER_SEPARATOR, '');

const SPELLING_BY_LETTERS = new Map(
  Object.values(SURVEY_SPELLINGS)
    .flat()
    .map((spelling) => [removeSeparators(spelling), spelling]),
);

/** Writes a survey's initials with dots, because আর,এস in a list reads as two items. It changes no letter. */
export function formatSurveyLabel(surveyLabel) {
  return SPELLING_BY_LETTERS.get(removeSeparators(surveyLabel)) ?? surveyLabel.replace(INNER_COMMA, '.');
}
