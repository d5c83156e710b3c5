import { cross, greatest, max, mean, range, sum } from 'd3-array';

const RADIANS_PER_DEGREE = Math.PI / 180;
const COARSE_POINT_COUNT = 3000;
const FINE_POINT_COUNT = 8000;
const COARSE_BIN_PIXELS = 6;
const FINE_BIN_PIXELS = 2;

/** Each search tries stepCount steps to either side of the last one's result. */
const COARSE_SEARCH = { stepCount: 6, stepDegrees: 0.6, convergenceStep: 2.5e-5 };
const MEDIUM_SEARCH = { stepCount: 3, stepDegrees: 0.15, convergenceStep: 6e-6 };
const FINE_SEARCH = { stepCount: 2, stepDegrees: 0.05, convergenceStep: 2e-6 };

function samplePoints(components, pointCount) {
  const interval = Math.ceil(sum(components, (component) => component.area) / pointCount);
  const points = [];
  let skipCount = 0;
  for (const component of components) {
    for (const run of component.runs) {
      let x = run.left + skipCount;
      for (; x < run.right; x += interval) points.push({ x, y: run.top });
      skipCount = x - run.right;
    }
  }
  return points;
}

function projectOffset(x, y, cosine, sine, convergence) {
  return (y * cosine - x * sine) / (1 + convergence * (x * cosine + y * sine));
}

/** Returns a function that gives a pixel's distance across the lines. It is constant along one line of text. */
export function createLineProjection({ center, angle, convergence }) {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return (x, y) => projectOffset(x - center.x, y - center.y, cosine, sine, convergence);
}

/** Returns a function that scores a direction. The score peaks where ink and gaps alternate most sharply. */
function createDirectionScorer(points, center, binPixels) {
  const offsetsX = Float64Array.from(points, ({ x }) => x - center.x);
  const offsetsY = Float64Array.from(points, ({ y }) => y - center.y);
  const radius = 1.5 * max(offsetsX, (x, index) => Math.hypot(x, offsetsY[index])) + 2 * binPixels;
  const histogram = new Int32Array(Math.ceil((2 * radius) / binPixels));
  return function scoreDirection({ angle, convergence }) {
    const cosine = Math.cos(angle);
    const sine = Math.sin(angle);
    histogram.fill(0);
    for (let index = 0; index < offsetsX.length; index += 1) {
      const distance = projectOffset(offsetsX[index], offsetsY[index], cosine, sine, convergence);
      histogram[((distance + radius) / binPixels) | 0] += 1;
    }
    let score = 0;
    for (let index = 2; index < histogram.length; index += 1) score += (histogram[index] - histogram[index - 2]) ** 2;
    return score;
  };
}

function listNearbyDirections({ center, angle, convergence }, { stepCount, stepDegrees, convergenceStep }) {
  const steps = range(-stepCount, stepCount + 1);
  return cross(steps, steps, (angleSteps, convergenceSteps) => ({
    center,
    angle: angle + angleSteps * stepDegrees * RADIANS_PER_DEGREE,
    convergence: convergence + convergenceSteps * convergenceStep,
  }));
}

/**
 * Finds how the lines of text run, from projection profiles. `angle` is their direction at `center`, in radians
 * clockwise, and may be half a turn from the reading direction. `convergence` is the change of slope per pixel across
 * the lines that perspective causes.
 */
export function estimateLineDirection(components) {
  const coarsePoints = samplePoints(components, COARSE_POINT_COUNT);
  const center = { x: mean(coarsePoints, (point) => point.x), y: mean(coarsePoints, (point) => point.y) };
  const scoreCoarsely = createDirectionScorer(coarsePoints, center, COARSE_BIN_PIXELS);
  const scoreFinely = createDirectionScorer(samplePoints(components, FINE_POINT_COUNT), center, FINE_BIN_PIXELS);

  const parallelDirections = range(-45, 135).map((degrees) => ({
    center,
    angle: degrees * RADIANS_PER_DEGREE,
    convergence: 0,
  }));
  let direction = greatest(parallelDirections, scoreCoarsely);
  direction = greatest(listNearbyDirections(direction, COARSE_SEARCH), scoreCoarsely);
  direction = greatest(listNearbyDirections(direction, MEDIUM_SEARCH), scoreFinely);
  return greatest(listNearbyDirections(direction, FINE_SEARCH), scoreFinely);
}
