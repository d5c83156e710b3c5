import { quantile } from 'd3-array';
import { getBoxArea, getLongSide, getShortSide } from './box.js';
import { findConnectedComponents } from './connectedComponents.js';

/** A component of several joined letters is at least this many times as long as it is high. */
export const MIN_WORD_ASPECT_RATIO = 1.6;

const MIN_FOREGROUND_INTENSITY = 28;

/** A prime, so that the samples do not line up in columns. */
const SAMPLE_INTERVAL_PIXELS = 37;

/** This quantile of the foreground is the intensity at a stroke's centre, and its edge has this fraction of that. */
const STROKE_CENTER_QUANTILE = 0.9;
const STROKE_EDGE_FRACTION = 0.4;

/** A smaller component is noise. A larger or sparser one is a frame, a seal or an ornament. */
const MIN_SIDE_PIXELS = 6;
const MAX_SIDE_FRACTION = 0.15;
const MIN_FILL_RATIO = 0.15;

/** Faded print and blurred photos need a lower threshold than a clean scan. */
function selectBinarizationThreshold({ data }) {
  const foregroundSamples = [];
  for (let offset = 0; offset < data.length; offset += SAMPLE_INTERVAL_PIXELS) {
    if (data[offset] >= MIN_FOREGROUND_INTENSITY) foregroundSamples.push(data[offset]);
  }
  const strokeIntensity = quantile(foregroundSamples, STROKE_CENTER_QUANTILE) ?? 0;
  return Math.max(MIN_FOREGROUND_INTENSITY, Math.round(STROKE_EDGE_FRACTION * strokeIntensity));
}

/** Returns the connected components that have the size and fill ratio of text, at any scale and rotation. */
export function findTextComponents(intensity) {
  const maxSidePixels = MAX_SIDE_FRACTION * Math.max(intensity.width, intensity.height);
  return findConnectedComponents(intensity, selectBinarizationThreshold(intensity)).filter(
    (component) =>
      getShortSide(component) >= MIN_SIDE_PIXELS &&
      getLongSide(component) <= maxSidePixels &&
      component.area >= MIN_FILL_RATIO * getBoxArea(component),
  );
}
