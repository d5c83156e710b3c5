import { formatSurveyLabel } from '../../../src/models/deed/formatSurveyLabel.js';

test.each([
  ['আর,এস', 'আর.এস'],
  ['আরএস', 'আর.এস'],
  ['বি আর এস', 'বি.আর.এস'],
  ['সি,এস, এস,এ', 'সি.এস, এস.এ'],
  ['সাবেক', 'সাবেক'],
  ['', ''],
])('writes the survey label %j as %j', (surveyLabel, expected) => {
  expect(formatSurveyLabel(surveyLabel)).toBe(expected);
});
