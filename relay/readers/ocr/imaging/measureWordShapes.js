import { extent, maxIndex, median } from 'd3-array';
import { getHeight, getWidth } from './box.js';

const MIN_WORD_ASPECT_RATIO = 1.6;
const MIN_BODY_ROW_COVERAGE = 0.12;
const MIN_HEADLINE_COVERAGE = 0.7;
const MIN_VOTE_COUNT = 6;

/** Counts a component's pixels by their distance across the lines. */
function calculateProfile({ left, top, right, bottom, runs }, projectAcrossLines) {
  const [start, end] = extent([left, right].flatMap((x) => [top, bottom].map((y) => projectAcrossLines(x, y))));
  const profile = new Int32Array(Math.ceil(end - start) + 1);
  for (const run of runs) {
    for (let x = run.left; x < run.right; x += 1) profile[Math.round(projectAcrossLines(x, run.top) - start)] += 1;
  }
  return profile;
}

/** The height runs from the headline to the last densely inked row, which leaves out thin descenders. */
function measureBody(component, projectAcrossLines) {
  const profile = calculateProfile(component, projectAcrossLines);
  const length = Math.max(getWidth(component), getHeight(component));
  const isBodyRow = (pixelCount) => pixelCount >= MIN_BODY_ROW_COVERAGE * length;
  const firstIndex = profile.findIndex(isBodyRow);
  const lastIndex = profile.findLastIndex(isBodyRow);
  const peakIndex = maxIndex(profile);
  return {
    height: Math.max(lastIndex - peakIndex, peakIndex - firstIndex) + 1,
    isWord: length >= MIN_WORD_ASPECT_RATIO * profile.filter(Boolean).length && firstIndex !== -1,
    hasHeadline: profile[peakIndex] >= MIN_HEADLINE_COVERAGE * length,
    isUpsideDown: peakIndex > (firstIndex + lastIndex) / 2,
  };
}

/**
 * Returns a page's letter height in pixels, and whether the page is upside down. Bangla letters hang from a headline
 * (matra) that joins them along their top, so the densest row of a word tells up from down without any OCR.
 */
export function measureWordShapes(components, projectAcrossLines) {
  const words = components
    .map((component) => measureBody(component, projectAcrossLines))
    .filter((body) => body.isWord && body.hasHeadline);
  if (words.length < MIN_VOTE_COUNT) return { letterHeight: median(components, getHeight), isUpsideDown: false };
  return {
    letterHeight: median(words, (word) => word.height),
    isUpsideDown: words.filter((word) => word.isUpsideDown).length > words.length / 2,
  };
}
