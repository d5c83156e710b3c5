import { cross, greatest, max, mean, range, sum } from 'd3-array';

/**
 * @typedef {object} LineDirection
 * @property {{ x: number, y: number }} center
 * @property {number} angleRadians The lines' direction at center, clockwise. It may oppose the reading direction.
 * @property {number} convergence The change of slope per pixel across the lines, which perspective causes.
 */

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Half a turn, whose ends are far from both an upright and a sideways page. */
const INITIAL_ANGLES_DEGREES = range(-45, 135);

const COARSE_PROFILE = { pointCount: 3000, binPixels: 6 };
const FINE_PROFILE = { pointCount: 8000, binPixels: 2 };

/** Each grid search tries stepCount steps to either side of the previous result. */
const COARSE_GRID = { stepCount: 6, stepDegrees: 0.6, convergenceStep: 2.5e-5 };
const MEDIUM_GRID = { stepCount: 3, stepDegrees: 0.15, convergenceStep: 6e-6 };
const FINE_GRID = { stepCount: 2, stepDegrees: 0.05, convergenceStep: 2e-6 };

/** Convergence can project a point this many times as far from the centre as it lies. */
const MAX_PROJECTION_GAIN = 1.5;
const GRADIENT_SPAN_BINS = 2;

function samplePoints(components, pointCount) {
  const intervalPixels = Math.ceil(sum(components, (component) => component.area) / pointCount);
  const points = [];
  let skipCount = 0;
  for (const component of components) {
    for (const run of component.runs) {
      let x = run.left + skipCount;
      for (; x < run.right; x += intervalPixels) points.push({ x, y: run.top });
      skipCount = x - run.right;
    }
  }
  return points;
}

function projectOffset(x, y, cosine, sine, convergence) {
  return (y * cosine - x * sine) / (1 + convergence * (x * cosine + y * sine));
}

/** Returns a function that gives a pixel's distance across the lines. It is constant along one line of text. */
export function createLineProjection({ center, angleRadians, convergence }) {
  const cosine = Math.cos(angleRadians);
  const sine = Math.sin(angleRadians);
  return (x, y) => projectOffset(x - center.x, y - center.y, cosine, sine, convergence);
}

function centerPoints(points, center) {
  const offsetsX = new Float64Array(points.map(({ x }) => x - center.x));
  const offsetsY = new Float64Array(points.map(({ y }) => y - center.y));
  return { offsetsX, offsetsY, maxDistance: max(offsetsX, (x, index) => Math.hypot(x, offsetsY[index])) };
}

function calculateProjectionProfile({ offsetsX, offsetsY, maxDistance }, { angleRadians, convergence }, binPixels) {
  const cosine = Math.cos(angleRadians);
  const sine = Math.sin(angleRadians);
  const radius = MAX_PROJECTION_GAIN * maxDistance + GRADIENT_SPAN_BINS * binPixels;
  const profile = new Int32Array(Math.ceil((2 * radius) / binPixels));
  for (let index = 0; index < offsetsX.length; index += 1) {
    const distance = projectOffset(offsetsX[index], offsetsY[index], cosine, sine, convergence);
    profile[((distance + radius) / binPixels) | 0] += 1;
  }
  return profile;
}

/** The sum peaks where lines and the gaps between them alternate most sharply. */
function sumSquaredGradients(profile) {
  let total = 0;
  for (let index = GRADIENT_SPAN_BINS; index < profile.length; index += 1) {
    const gradient = profile[index] - profile[index - GRADIENT_SPAN_BINS];
    total += gradient * gradient;
  }
  return total;
}

function createDirectionScorer(points, center, binPixels) {
  const centeredPoints = centerPoints(points, center);
  return (direction) => sumSquaredGradients(calculateProjectionProfile(centeredPoints, direction, binPixels));
}

function listNearbyDirections({ center, angleRadians, convergence }, { stepCount, stepDegrees, convergenceStep }) {
  const steps = range(-stepCount, stepCount + 1);
  return cross(steps, steps, (angleSteps, convergenceSteps) => ({
    center,
    angleRadians: angleRadians + angleSteps * stepDegrees * RADIANS_PER_DEGREE,
    convergence: convergence + convergenceSteps * convergenceStep,
  }));
}

/** Returns the LineDirection of a page's text components, by a coarse-to-fine search over projection profiles. */
export function estimateLineDirection(components) {
  const coarsePoints = samplePoints(components, COARSE_PROFILE.pointCount);
  const finePoints = samplePoints(components, FINE_PROFILE.pointCount);
  const center = { x: mean(coarsePoints, (point) => point.x), y: mean(coarsePoints, (point) => point.y) };
  const scoreCoarseProfile = createDirectionScorer(coarsePoints, center, COARSE_PROFILE.binPixels);
  const scoreFineProfile = createDirectionScorer(finePoints, center, FINE_PROFILE.binPixels);

  const initialDirections = INITIAL_ANGLES_DEGREES.map((angleDegrees) => ({
    center,
    angleRadians: angleDegrees * RADIANS_PER_DEGREE,
    convergence: 0,
  }));
  let direction = greatest(initialDirections, scoreCoarseProfile);
  direction = greatest(listNearbyDirections(direction, COARSE_GRID), scoreCoarseProfile);
  direction = greatest(listNearbyDirections(direction, MEDIUM_GRID), scoreFineProfile);
  return greatest(listNearbyDirections(direction, FINE_GRID), scoreFineProfile);
}
