import { quantile } from 'd3-array';
import { getHeight, getWidth } from '../imaging/box.js';
import { findComponents } from '../imaging/components.js';
import { LETTER_HEIGHT } from '../imaging/rectifyPage.js';
import { MIN_COLORED_CHROMA } from './inkThresholds.js';

const MIN_SEAL_SIZE = 4 * LETTER_HEIGHT;
const MAX_SEAL_SIZE = 20 * LETTER_HEIGHT;

/** A wider frame holds an endorsement, which may give the deed's number. */
const MAX_SEAL_ASPECT_RATIO = 1.8;
const MIN_OUTLINE_DARKNESS = 45;
const MAX_OUTLINE_FILL_FRACTION = 0.25;
const SEAL_DARKNESS_QUANTILE = 0.9;
const MAX_SEAL_DARKNESS = 150;

function hasSealSize(component) {
  const longSide = Math.max(getWidth(component), getHeight(component));
  const shortSide = Math.min(getWidth(component), getHeight(component));
  return shortSide >= MIN_SEAL_SIZE && longSide <= Math.min(MAX_SEAL_SIZE, MAX_SEAL_ASPECT_RATIO * shortSide);
}

function listOffsets({ data, width }, box, threshold) {
  const offsets = [];
  for (let y = box.top; y < box.bottom; y += 1) {
    for (let offset = y * width + box.left; offset < y * width + box.right; offset += 1) {
      if (data[offset] >= threshold) offsets.push(offset);
    }
  }
  return offsets;
}

/** Seal ink is lighter than print, so subtracting its darkness leaves the print under it. */
function subtractSealInk({ darkness, chroma }, offsets) {
  const sealDarkness = Math.min(
    MAX_SEAL_DARKNESS,
    quantile(offsets, SEAL_DARKNESS_QUANTILE, (offset) => darkness.data[offset]),
  );
  for (const offset of offsets) {
    darkness.data[offset] = Math.max(0, (255 * (darkness.data[offset] - sealDarkness)) / (255 - sealDarkness));
    chroma.data[offset] = 0;
  }
}

/** Erases seals and thumbprints from a page's planes, and returns their boxes. */
export function eraseSeals(page) {
  const coloredSeals = findComponents(page.chroma, MIN_COLORED_CHROMA).filter(hasSealSize);
  for (const seal of coloredSeals) subtractSealInk(page, listOffsets(page.chroma, seal, MIN_COLORED_CHROMA));

  // On a photocopy, only its large and hollow outline tells a seal from print.
  const isHollow = (outline) => outline.area <= MAX_OUTLINE_FILL_FRACTION * getWidth(outline) * getHeight(outline);
  const graySeals = findComponents(page.darkness, MIN_OUTLINE_DARKNESS).filter(hasSealSize).filter(isHollow);
  for (const seal of graySeals) subtractSealInk(page, listOffsets(page.darkness, seal, 1));
  return [...coloredSeals, ...graySeals];
}
