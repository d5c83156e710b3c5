import { cross, greatest, max, mean, range, sum } from 'd3-array';

const RADIANS_PER_DEGREE = Math.PI / 180;
const COARSE_POINT_COUNT = 6000;
const FINE_POINT_COUNT = 20000;
const COARSE_BIN_PIXELS = 6;
const FINE_BIN_PIXELS = 2;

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

/** Returns a function that gives a pixel's distance across the lines. It is constant along one line of text. */
export function createLineProjection({ center, angle, convergence }) {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return function projectAcrossLines(x, y) {
    const along = (x - center.x) * cosine + (y - center.y) * sine;
    const across = (y - center.y) * cosine - (x - center.x) * sine;
    return across / (1 + convergence * along);
  };
}

/** Returns a function that scores a direction. The score peaks where ink and gaps alternate most sharply. */
function createDirectionScorer(points, center, binPixels) {
  const radius = 2 * max(points, ({ x, y }) => Math.hypot(x - center.x, y - center.y)) + binPixels;
  return function scoreDirection(direction) {
    const projectAcrossLines = createLineProjection(direction);
    const histogram = new Int32Array(Math.ceil((2 * radius) / binPixels));
    for (const { x, y } of points) histogram[Math.floor((projectAcrossLines(x, y) + radius) / binPixels)] += 1;
    let score = 0;
    for (let index = 2; index < histogram.length; index += 1) score += (histogram[index] - histogram[index - 2]) ** 2;
    return score;
  };
}

function listNearbyDirections({ center, angle, convergence }, stepCount, stepDegrees, convergenceStep) {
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
  direction = greatest(listNearbyDirections(direction, 8, 0.5, 2e-5), scoreCoarsely);
  direction = greatest(listNearbyDirections(direction, 3, 0.15, 6e-6), scoreFinely);
  return greatest(listNearbyDirections(direction, 2, 0.05, 2e-6), scoreFinely);
}
