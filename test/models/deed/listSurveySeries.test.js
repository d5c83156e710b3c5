import { listSurveySeries } from '../../../src/models/deed/parsing/surveySeries.js';

test.each([
  ['সি. এস.', ['CS']],
  ['এস,এ', ['SA']],
  ['পি.এস', ['SA']],
  ['আরএস খতিয়ান', ['RS']],
  ['হাল আর এস', ['RS']],
  ['R.S.', ['RS']],
  ['বি আর এস', ['BS']],
  ['সিএস ও এসএ', ['CS', 'SA']],
  ['সাবেক', []],
  ['সিটি জরিপ', []],
  ['বি.ডি.এস', []],
  ['', []],
])('"%s" names %j', (surveyLabel, seriesList) => {
  expect(listSurveySeries(surveyLabel)).toEqual(seriesList);
});
