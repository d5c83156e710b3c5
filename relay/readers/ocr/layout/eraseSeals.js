import { quantile } from 'd3-array';
import { expandBox, getHeight, getWidth } from '../imaging/box.js';
import { findComponents, findRuns, listRunCenterValues } from '../imaging/components.js';
import { createPlane, cropPlane, fillBox } from '../imaging/plane.js';
import { LETTER_HEIGHT } from '../imaging/rectifyPage.js';

const MIN_SEAL_SIZE = 4 * LETTER_HEIGHT;
const MAX_SEAL_SIZE = 20 * LETTER_HEIGHT;

/** A wider frame holds an endorsement, which may give the deed's number. */
const MAX_SEAL_ASPECT_RATIO = 2.4;
const MIN_SEAL_CHROMA = 10;
const MIN_OUTLINE_DARKNESS = 45;
const MAX_OUTLINE_FILL_FRACTION = 0.3;

/** An outline includes the print that touches it, so its lighter part is the seal's own ink. */
const SEAL_DARKNESS_QUANTILE = 0.35;
const PRINT_TO_SEAL_DARKNESS_RATIO = 1.5;
const MAX_SEAL_DARKNESS = 165;

function hasSealSize(component) {
  const longSide = Math.max(getWidth(component), getHeight(component));
  const shortSide = Math.min(getWidth(component), getHeight(component));
  return shortSide >= MIN_SEAL_SIZE && longSide <= Math.min(MAX_SEAL_SIZE, MAX_SEAL_ASPECT_RATIO * shortSide);
}

const isHollow = (outline) => outline.area <= MAX_OUTLINE_FILL_FRACTION * getWidth(outline) * getHeight(outline);

function estimatePrintDarkness(darkness, outline) {
  const sealDarkness = quantile(listRunCenterValues(darkness, outline), SEAL_DARKNESS_QUANTILE);
  return Math.min(MAX_SEAL_DARKNESS, Math.round(PRINT_TO_SEAL_DARKNESS_RATIO * sealDarkness));
}

/** Seal ink is lighter than print. In the seal's box, this erases ink of minChroma except strokes of printDarkness. */
function eraseSeal({ darkness, chroma }, seal, { minChroma, printDarkness }) {
  const printMask = createPlane(getWidth(seal), getHeight(seal));
  for (const run of findRuns(cropPlane(darkness, seal), printDarkness)) fillBox(printMask, expandBox(run, 1), 1);

  for (let y = 0; y < printMask.height; y += 1) {
    for (let x = 0; x < printMask.width; x += 1) {
      const offset = (seal.top + y) * darkness.width + seal.left + x;
      if (chroma.data[offset] >= minChroma && printMask.data[y * printMask.width + x] === 0) darkness.data[offset] = 0;
    }
  }
  fillBox(chroma, seal, 0);
}

/** Erases seals and thumbprints from a page's planes, keeps the print under them, and returns their boxes. */
export function eraseSeals(page) {
  const coloredSeals = findComponents(page.chroma, MIN_SEAL_CHROMA).filter(hasSealSize);
  for (const seal of coloredSeals) {
    eraseSeal(page, seal, { minChroma: MIN_SEAL_CHROMA, printDarkness: MAX_SEAL_DARKNESS });
  }

  // On a photocopy, only its large and hollow outline tells a seal from print.
  const graySeals = findComponents(page.darkness, MIN_OUTLINE_DARKNESS).filter(hasSealSize).filter(isHollow);
  for (const seal of graySeals) {
    eraseSeal(page, seal, { minChroma: 0, printDarkness: estimatePrintDarkness(page.darkness, seal) });
  }
  return [...coloredSeals, ...graySeals];
}
