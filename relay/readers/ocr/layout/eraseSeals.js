import { quantile } from 'd3-array';
import { getHeight, getWidth } from '../imaging/box.js';
import { findComponents } from '../imaging/components.js';
import { LETTER_HEIGHT } from '../imaging/rectifyPage.js';
import { MIN_COLORED_CHROMA } from './inkThresholds.js';

const MIN_SEAL_SIZE = 4 * LETTER_HEIGHT;
const MAX_SEAL_SIZE = 20 * LETTER_HEIGHT;

/** A wider frame holds an endorsement, which may give the deed's number. */
const MAX_SEAL_ASPECT_RATIO = 1.8;
const SEAL_DARKNESS_QUANTILE = 0.9;
const MAX_SEAL_DARKNESS = 150;

function isSeal(component) {
  const longSide = Math.max(getWidth(component), getHeight(component));
  const shortSide = Math.min(getWidth(component), getHeight(component));
  return shortSide >= MIN_SEAL_SIZE && longSide <= Math.min(MAX_SEAL_SIZE, MAX_SEAL_ASPECT_RATIO * shortSide);
}

function listColoredOffsets({ data, width }, box) {
  const offsets = [];
  for (let y = box.top; y < box.bottom; y += 1) {
    for (let offset = y * width + box.left; offset < y * width + box.right; offset += 1) {
      if (data[offset] >= MIN_COLORED_CHROMA) offsets.push(offset);
    }
  }
  return offsets;
}

/** Erases coloured seals and thumbprints from both planes, keeps the darker print under them, and returns their boxes. */
export function eraseSeals({ darkness, chroma }) {
  const seals = findComponents(chroma, MIN_COLORED_CHROMA).filter(isSeal);
  for (const seal of seals) {
    const offsets = listColoredOffsets(chroma, seal);
    const sealDarkness = Math.min(
      MAX_SEAL_DARKNESS,
      quantile(offsets, SEAL_DARKNESS_QUANTILE, (offset) => darkness.data[offset]),
    );
    for (const offset of offsets) {
      darkness.data[offset] = Math.max(0, (255 * (darkness.data[offset] - sealDarkness)) / (255 - sealDarkness));
      chroma.data[offset] = 0;
    }
  }
  return seals;
}
