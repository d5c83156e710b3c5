import { extent, maxIndex, median } from 'd3-array';
import { getHeight, getLongSide, listCorners } from './box.js';
import { MIN_WORD_ASPECT_RATIO } from './findTextComponents.js';

/** A row's coverage is its pixel count as a fraction of the component's length. */
const MIN_BODY_ROW_COVERAGE = 0.12;
const MIN_HEADLINE_COVERAGE = 0.7;

/** With fewer words that have a headline, the page is not Bangla print. */
const MIN_WORD_COUNT = 6;

/** Counts a component's pixels by their distance across the lines. */
function calculateProjectionProfile(component, projectAcrossLines) {
  const [minDistance, maxDistance] = extent(listCorners(component), ([x, y]) => projectAcrossLines(x, y));
  const profile = new Int32Array(Math.ceil(maxDistance - minDistance) + 1);
  for (const { left, top, right } of component.runs) {
    for (let x = left; x < right; x += 1) profile[Math.round(projectAcrossLines(x, top) - minDistance)] += 1;
  }
  return profile;
}

/** letterHeight runs from the headline to the farthest body row, which excludes thin descenders. */
function measureComponent(component, projectAcrossLines) {
  const profile = calculateProjectionProfile(component, projectAcrossLines);
  const length = getLongSide(component);
  const rowCount = profile.filter((pixelCount) => pixelCount > 0).length;
  const isBodyRow = (pixelCount) => pixelCount >= MIN_BODY_ROW_COVERAGE * length;
  const firstIndex = profile.findIndex(isBodyRow);
  const lastIndex = profile.findLastIndex(isBodyRow);
  const peakIndex = maxIndex(profile);
  return {
    letterHeight: Math.max(lastIndex - peakIndex, peakIndex - firstIndex) + 1,
    isWord: length >= MIN_WORD_ASPECT_RATIO * rowCount && profile[peakIndex] >= MIN_HEADLINE_COVERAGE * length,
    isUpsideDown: peakIndex > (firstIndex + lastIndex) / 2,
  };
}

/**
 * Returns a page's letterHeight in pixels, and isUpsideDown. A headline (matra) joins Bangla letters along their top, so
 * the peak of a word's projection profile gives its orientation without any OCR.
 */
export function estimateScaleAndOrientation(components, projectAcrossLines) {
  const words = components
    .map((component) => measureComponent(component, projectAcrossLines))
    .filter((measurement) => measurement.isWord);
  if (words.length < MIN_WORD_COUNT) return { letterHeight: median(components, getHeight), isUpsideDown: false };
  return {
    letterHeight: median(words, (word) => word.letterHeight),
    isUpsideDown: words.filter((word) => word.isUpsideDown).length > words.length / 2,
  };
}
