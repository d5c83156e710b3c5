import { createLazyGetter } from '../createLazyGetter.js';
import { createMatchKey, listFoldedWords } from './foldSpelling.js';

/** Oldest first. */
export const SURVEY_SERIES = ['CS', 'SA', 'RS', 'BS'];

/** Dots, commas and spaces between the letters are ignored. */
export const SURVEY_SPELLINGS = {
  CS: ['সি.এস', 'ডি.এস', 'ক্যাডাস্ট্রাল', 'C.S', 'D.S'],
  SA: ['এস.এ', 'পি.এস', 'এম.আর', 'এম.আর.আর', 'S.A', 'P.S', 'M.R'],
  RS: ['আর.এস', 'রিভিশন', 'রিভিশনাল', 'R.S'],
  BS: ['বি.এস', 'বি.আর.এস', 'B.S', 'B.R.S'],
};

/** The digital survey has no series, although its name ends like ডি.এস. */
const DIGITAL_SURVEY_SPELLINGS = ['বি.ডি.এস', 'B.D.S'];

/** Longest first, so that বি আর এস is not read as আর এস. */
const SPELLING_WORD_COUNTS = [3, 2, 1];

const getSeriesByKey = createLazyGetter(() => {
  const entries = [...Object.entries(SURVEY_SPELLINGS), [null, DIGITAL_SURVEY_SPELLINGS]];
  return new Map(entries.flatMap(([series, spellings]) => spellings.map((text) => [createMatchKey(text), series])));
});

/** Returns every series that a label names: two for সি.এস ও এস.এ, and none for সাবেক, হাল, সিটি or নামজারি. */
export function listSurveySeries(surveyLabel) {
  const words = listFoldedWords(surveyLabel);
  const seriesList = [];
  while (words.length > 0) {
    const wordCount = SPELLING_WORD_COUNTS.find((count) => getSeriesByKey().has(words.slice(0, count).join(''))) ?? 1;
    const series = getSeriesByKey().get(words.splice(0, wordCount).join(''));
    if (series) seriesList.push(series);
  }
  return seriesList;
}
