import { max } from 'd3-array';
import { getLongSide, getWidth, isWithinDistance } from '../imaging/box.js';
import { calculateMeanValue, connectRuns, findRuns } from '../imaging/connectedComponents.js';
import { LETTER_HEIGHT_PIXELS } from '../imaging/letterHeight.js';
import { transposePlane } from '../imaging/plane.js';
import { MIN_TEXT_INTENSITY, MIN_THIN_LINE_INTENSITY } from './intensityThresholds.js';

const MAX_JUNCTION_GAP_PIXELS = 0.25 * LETTER_HEIGHT_PIXELS;
const MIN_RUN_LENGTH_PIXELS = 1.6 * LETTER_HEIGHT_PIXELS;
const MIN_LONG_RULE_LENGTH_PIXELS = 3.5 * LETTER_HEIGHT_PIXELS;

/** A ridge pixel has MIN_RIDGE_CONTRAST times the intensity of the pixels this far above and below it. */
const RIDGE_RADIUS_PIXELS = 4;
const MIN_RIDGE_CONTRAST = 1.5;
const MIN_RIDGE_FRACTION = 0.7;

/** Stems interrupt a headline's ridge, so a run with this fraction of ridge pixels is a rule whatever lies below it. */
const CONTINUOUS_RIDGE_FRACTION = 0.95;
const STEM_DEPTH_PIXELS = 7;
const MAX_STEM_FRACTION = 0.2;

export const hasJunction = (firstRule, secondRule) => isWithinDistance(firstRule, secondRule, MAX_JUNCTION_GAP_PIXELS);

/** A word's headline is long and thin too, but has the stems of letters below it. */
function isRuleRun({ data, width }, run) {
  const length = getWidth(run);
  if (length < MIN_RUN_LENGTH_PIXELS) return false;

  let ridgeCount = 0;
  let stemCount = 0;
  for (let offset = run.top * width + run.left; offset < run.top * width + run.right; offset += 1) {
    const intensityAbove = data[offset - RIDGE_RADIUS_PIXELS * width] ?? 0;
    const intensityBelow = data[offset + RIDGE_RADIUS_PIXELS * width] ?? 0;
    if (data[offset] > MIN_RIDGE_CONTRAST * Math.max(intensityAbove, intensityBelow)) ridgeCount += 1;
    if (data[offset + STEM_DEPTH_PIXELS * width] >= MIN_TEXT_INTENSITY) stemCount += 1;
  }
  if (ridgeCount >= CONTINUOUS_RIDGE_FRACTION * length) return true;
  return ridgeCount >= MIN_RIDGE_FRACTION * length && stemCount <= MAX_STEM_FRACTION * length;
}

function findHorizontalRules(intensity) {
  const runs = findRuns(intensity, MIN_THIN_LINE_INTENSITY).filter((run) => isRuleRun(intensity, run));
  return connectRuns(runs).map((rule) => ({
    ...rule,
    meanIntensity: max(rule.runs, (run) => calculateMeanValue(intensity, [run])),
  }));
}

const transposeBox = ({ left, top, right, bottom }) => ({ left: top, top: left, right: bottom, bottom: right });

function findVerticalRules(intensity) {
  return findHorizontalRules(transposePlane(intensity)).map((rule) => ({
    ...transposeBox(rule),
    meanIntensity: rule.meanIntensity,
    runs: rule.runs.map(transposeBox),
  }));
}

const isLongRule = (rule) => getLongSide(rule) >= MIN_LONG_RULE_LENGTH_PIXELS;

/** A short candidate is a dash or a stroke of a letter, unless it connects two long perpendicular rules. */
function discardTextStrokes(candidates, perpendicularCandidates) {
  const perpendicularRules = perpendicularCandidates.filter(isLongRule);
  const countJunctions = (rule) => perpendicularRules.filter((other) => hasJunction(rule, other)).length;
  return candidates.filter((rule) => isLongRule(rule) || countJunctions(rule) >= 2);
}

/**
 * Returns a page's ruling lines: table rules, frames, underlines and creases. Each is a box with its `runs` and the
 * `meanIntensity` along its centre.
 */
export function findRules(intensity) {
  const horizontalCandidates = findHorizontalRules(intensity);
  const verticalCandidates = findVerticalRules(intensity);
  return {
    horizontalRules: discardTextStrokes(horizontalCandidates, verticalCandidates),
    verticalRules: discardTextStrokes(verticalCandidates, horizontalCandidates),
  };
}
