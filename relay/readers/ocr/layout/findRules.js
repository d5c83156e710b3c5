import { max } from 'd3-array';
import { getHeight, getWidth, isWithinDistance } from '../imaging/box.js';
import { calculateMeanValue, connectRuns, findRuns } from '../imaging/components.js';
import { transposePlane } from '../imaging/plane.js';
import { LETTER_HEIGHT } from '../imaging/rectifyPage.js';
import { MIN_HAIRLINE_DARKNESS, MIN_TEXT_DARKNESS } from './inkThresholds.js';

/** Rules this close to each other meet. */
export const RULE_JOINT_DISTANCE = 0.25 * LETTER_HEIGHT;

const MIN_RUN_LENGTH = 1.6 * LETTER_HEIGHT;
const MIN_LONE_RULE_LENGTH = 3.5 * LETTER_HEIGHT;

/** A pixel lies on a ridge when it is darker than the pixels this far above and below it. */
const RIDGE_RADIUS_PIXELS = 4;
const MIN_RIDGE_CONTRAST = 1.5;
const MIN_RIDGE_FRACTION = 0.7;
const UNBROKEN_RIDGE_FRACTION = 0.95;
const STEM_DEPTH_PIXELS = 7;
const MAX_STEM_FRACTION = 0.2;

/** A word's headline is long and thin too, but letters hang from it. */
function isRuleRun({ data, width }, run) {
  const length = getWidth(run);
  if (length < MIN_RUN_LENGTH) return false;

  let ridgeCount = 0;
  let stemCount = 0;
  for (let offset = run.top * width + run.left; offset < run.top * width + run.right; offset += 1) {
    const flankDarkness = Math.max(
      data[offset - RIDGE_RADIUS_PIXELS * width] ?? 0,
      data[offset + RIDGE_RADIUS_PIXELS * width] ?? 0,
    );
    if (data[offset] > MIN_RIDGE_CONTRAST * flankDarkness) ridgeCount += 1;
    if (data[offset + STEM_DEPTH_PIXELS * width] >= MIN_TEXT_DARKNESS) stemCount += 1;
  }
  return (
    ridgeCount >= MIN_RIDGE_FRACTION * length &&
    (stemCount <= MAX_STEM_FRACTION * length || ridgeCount >= UNBROKEN_RIDGE_FRACTION * length)
  );
}

function findHorizontalRules(darkness) {
  const runs = findRuns(darkness, MIN_HAIRLINE_DARKNESS).filter((run) => isRuleRun(darkness, run));
  const measureDarkness = (run) => calculateMeanValue(darkness, { runs: [run], area: getWidth(run) });
  return connectRuns(runs).map((rule) => ({ ...rule, darkness: max(rule.runs, measureDarkness) }));
}

function findVerticalRules(darkness) {
  const transposeBox = ({ left, top, right, bottom }) => ({ left: top, top: left, right: bottom, bottom: right });
  return findHorizontalRules(transposePlane(darkness)).map((rule) => ({
    ...transposeBox(rule),
    darkness: rule.darkness,
    runs: rule.runs.map(transposeBox),
  }));
}

const isLong = (rule) => Math.max(getWidth(rule), getHeight(rule)) >= MIN_LONE_RULE_LENGTH;

/** A short stroke is a dash or part of a letter, unless it joins two long rules. */
function discardStrokes(rules, crossRules) {
  const longCrossRules = crossRules.filter(isLong);
  const countJoints = (rule) =>
    longCrossRules.filter((other) => isWithinDistance(rule, other, RULE_JOINT_DISTANCE)).length;
  return rules.filter((rule) => isLong(rule) || countJoints(rule) >= 2);
}

/** Returns the components of a page's table rules, frames, underlines and creases, each with its `darkness`. */
export function findRules(darkness) {
  const horizontalRules = findHorizontalRules(darkness);
  const verticalRules = findVerticalRules(darkness);
  return {
    horizontalRules: discardStrokes(horizontalRules, verticalRules),
    verticalRules: discardStrokes(verticalRules, horizontalRules),
  };
}
