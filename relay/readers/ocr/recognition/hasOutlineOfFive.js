import { greatest, group } from 'd3-array';
import { getHeight } from '../imaging/box.js';
import { findConnectedComponents } from '../imaging/connectedComponents.js';
import { cropPlane } from '../imaging/plane.js';
import { MIN_TEXT_INTENSITY } from '../layout/intensityThresholds.js';

// Each concavity is a fraction of the digit's height.
const MAX_LEFT_CONCAVITY = 0.06;
const MIN_RIGHT_CONCAVITY = 0.15;
const MAX_RIGHT_CONCAVITY = 0.38;

/** Returns how far a profile, the outward extent of each row in pixels, falls below its convex hull. */
function measureConcavity(profile) {
  let maxDepth = 0;
  for (let startY = 0; startY < profile.length; startY += 1) {
    for (let endY = startY + 2; endY < profile.length; endY += 1) {
      const slope = (profile[endY] - profile[startY]) / (endY - startY);
      for (let y = startY + 1; y < endY; y += 1) {
        maxDepth = Math.max(maxDepth, profile[startY] + slope * (y - startY) - profile[y]);
      }
    }
  }
  return maxDepth;
}

/**
 * Tells whether the digit in box is convex on the left and notched on the right, as ৫ is. ০ has no notch, ৪ has one on
 * each side, and the right side of ৮ is concave far more deeply.
 */
export function hasOutlineOfFive(box, plane) {
  const components = findConnectedComponents(cropPlane(plane, box), MIN_TEXT_INTENSITY);
  const runs = greatest(components, (component) => component.area)?.runs ?? [];
  const rows = [...group(runs, (run) => run.top).values()];
  const leftConcavity = measureConcavity(rows.map((rowRuns) => -rowRuns[0].left)) / getHeight(box);
  const rightConcavity = measureConcavity(rows.map((rowRuns) => rowRuns.at(-1).right)) / getHeight(box);
  return (
    leftConcavity <= MAX_LEFT_CONCAVITY &&
    rightConcavity >= MIN_RIGHT_CONCAVITY &&
    rightConcavity <= MAX_RIGHT_CONCAVITY
  );
}
