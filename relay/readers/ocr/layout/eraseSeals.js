import { quantile } from 'd3-array';
import { expandBox, getBoxArea, getHeight, getLongSide, getShortSide, getWidth } from '../imaging/box.js';
import { findConnectedComponents, findRuns, listRunCenterValues } from '../imaging/connectedComponents.js';
import { LETTER_HEIGHT_PIXELS } from '../imaging/letterHeight.js';
import { createPlane, cropPlane, fillBox } from '../imaging/plane.js';

const MIN_SEAL_SIDE_PIXELS = 4 * LETTER_HEIGHT_PIXELS;
const MAX_SEAL_SIDE_PIXELS = 20 * LETTER_HEIGHT_PIXELS;

/** A wider frame holds an endorsement, which may give the deed's number. */
const MAX_SEAL_ASPECT_RATIO = 2.4;
const MIN_SEAL_CHROMA = 10;
const MIN_OUTLINE_INTENSITY = 45;
const MAX_OUTLINE_FILL_RATIO = 0.3;

/** An outline's component includes the text that touches it, so a low quantile is the seal's own intensity. */
const SEAL_INTENSITY_QUANTILE = 0.35;
const TEXT_TO_SEAL_INTENSITY_RATIO = 1.5;
const MAX_SEAL_INTENSITY = 165;
const TEXT_MASK_MARGIN_PIXELS = 1;

function hasSealSize(component) {
  const shortSide = getShortSide(component);
  const maxLongSide = Math.min(MAX_SEAL_SIDE_PIXELS, MAX_SEAL_ASPECT_RATIO * shortSide);
  return shortSide >= MIN_SEAL_SIDE_PIXELS && getLongSide(component) <= maxLongSide;
}

const isOutline = (component) => component.area <= MAX_OUTLINE_FILL_RATIO * getBoxArea(component);

function estimateTextThreshold(intensity, outline) {
  const sealIntensity = quantile(listRunCenterValues(intensity, outline), SEAL_INTENSITY_QUANTILE);
  return Math.min(MAX_SEAL_INTENSITY, Math.round(TEXT_TO_SEAL_INTENSITY_RATIO * sealIntensity));
}

/** In the seal's box, erases the pixels of at least minChroma, except strokes whose intensity reaches textThreshold. */
function eraseSeal({ intensity, chroma }, seal, { minChroma, textThreshold }) {
  const textMask = createPlane(getWidth(seal), getHeight(seal));
  for (const run of findRuns(cropPlane(intensity, seal), textThreshold)) {
    fillBox(textMask, expandBox(run, TEXT_MASK_MARGIN_PIXELS), 1);
  }

  for (let y = 0; y < textMask.height; y += 1) {
    for (let x = 0; x < textMask.width; x += 1) {
      const offset = (seal.top + y) * intensity.width + seal.left + x;
      if (chroma.data[offset] >= minChroma && textMask.data[y * textMask.width + x] === 0) intensity.data[offset] = 0;
    }
  }
  fillBox(chroma, seal, 0);
}

/** Erases seals and thumbprints from a Foreground, keeps the text under them, and returns their boxes. */
export function eraseSeals(foreground) {
  const { intensity, chroma } = foreground;
  const coloredSeals = findConnectedComponents(chroma, MIN_SEAL_CHROMA).filter(hasSealSize);
  for (const seal of coloredSeals) {
    eraseSeal(foreground, seal, { minChroma: MIN_SEAL_CHROMA, textThreshold: MAX_SEAL_INTENSITY });
  }

  // A photocopy has no chroma, so a seal is detected by its large outline.
  const graySeals = findConnectedComponents(intensity, MIN_OUTLINE_INTENSITY).filter(hasSealSize).filter(isOutline);
  for (const seal of graySeals) {
    eraseSeal(foreground, seal, { minChroma: 0, textThreshold: estimateTextThreshold(intensity, seal) });
  }
  return [...coloredSeals, ...graySeals];
}
