import { extent, maxIndex, median, quantile } from 'd3-array';
import { getHeight, getWidth } from './box.js';

const MIN_WORD_ASPECT_RATIO = 1.1;
const MIN_HEADLINE_COVERAGE = 0.7;
const MIN_WORD_HEIGHT_PIXELS = 7;
const MIN_VOTE_COUNT = 6;

/** Many words have a descender, so a low quantile of their depths is the depth of a plain letter. */
const LETTER_HEIGHT_QUANTILE = 0.35;

/**
 * Finds the headline (matra), the stroke that joins the letters of a Bangla word along their top. Returns its
 * position and how far the ink extends before and after it, or null for a component that has none, such as a digit.
 */
export function findHeadline(component, projectAcrossLines = (x, y) => y) {
  const { left, top, right, bottom, runs } = component;
  const [start, end] = extent([left, right].flatMap((x) => [top, bottom].map((y) => projectAcrossLines(x, y))));
  const profile = new Int32Array(Math.ceil(end - start) + 1);
  for (const run of runs) {
    for (let x = run.left; x < run.right; x += 1) profile[Math.round(projectAcrossLines(x, run.top) - start)] += 1;
  }

  const peakIndex = maxIndex(profile);
  const firstIndex = profile.findIndex((count) => count > 0);
  const lastIndex = profile.findLastIndex((count) => count > 0);
  const height = lastIndex - firstIndex + 1;
  const length = Math.max(getWidth(component), getHeight(component));
  const isWord = height >= MIN_WORD_HEIGHT_PIXELS && length >= MIN_WORD_ASPECT_RATIO * height;
  if (!isWord || profile[peakIndex] < MIN_HEADLINE_COVERAGE * length) return null;

  const isHeadlineRow = (index) => profile[index] >= 0.8 * profile[peakIndex];
  let startIndex = peakIndex;
  let endIndex = peakIndex;
  while (isHeadlineRow(startIndex - 1)) startIndex -= 1;
  while (isHeadlineRow(endIndex + 1)) endIndex += 1;
  return {
    position: start + startIndex,
    extentBefore: endIndex - firstIndex + 1,
    extentAfter: lastIndex - startIndex + 1,
  };
}

/** Returns the distance from the top of the headline to the baseline, for upright words. */
export function estimateLetterHeight(headlines) {
  return quantile(headlines, LETTER_HEIGHT_QUANTILE, (headline) =>
    Math.max(headline.extentAfter, headline.extentBefore),
  );
}

/** Letters hang from their headline, which gives a page's letter height and tells up from down without any OCR. */
export function measureHeadlines(components, projectAcrossLines) {
  const headlines = components.map((component) => findHeadline(component, projectAcrossLines)).filter(Boolean);
  if (headlines.length < MIN_VOTE_COUNT) return { letterHeight: median(components, getHeight), isUpsideDown: false };

  const invertedHeadlines = headlines.filter((headline) => headline.extentBefore > headline.extentAfter);
  return {
    letterHeight: estimateLetterHeight(headlines),
    isUpsideDown: invertedHeadlines.length > headlines.length / 2,
  };
}
