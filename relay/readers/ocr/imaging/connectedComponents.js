import { group } from 'd3-array';

/**
 * @typedef {import('./box.js').Box} Run A box one pixel high.
 * @typedef {import('./box.js').Box & { runs: Run[], area: number }} Component An 8-connected component.
 */

const PIXELS_PER_INT32 = 4;

/** Returns the runs of pixels at or above a positive threshold, in row order. */
export function findRuns({ data, width, height }, threshold) {
  const dataView = new DataView(data.buffer, data.byteOffset, data.length);
  const runs = [];
  for (let y = 0; y < height; y += 1) {
    const rowOffset = y * width;
    for (let x = 0; x < width; x += 1) {
      // Most of a plane is zero, so one comparison skips several pixels.
      while (x + PIXELS_PER_INT32 < width && dataView.getInt32(rowOffset + x, true) === 0) x += PIXELS_PER_INT32;
      if (data[rowOffset + x] < threshold) continue;
      const left = x;
      while (x < width && data[rowOffset + x] >= threshold) x += 1;
      runs.push({ top: y, bottom: y + 1, left, right: x });
    }
  }
  return runs;
}

function createComponent(runs) {
  const component = { top: runs[0].top, bottom: runs.at(-1).bottom, left: runs[0].left, right: 0, runs, area: 0 };
  for (const { left, right } of runs) {
    component.left = Math.min(component.left, left);
    component.right = Math.max(component.right, right);
    component.area += right - left;
  }
  return component;
}

/** Tells whether earlierRun ends before the upper left neighbour of run's first pixel, in row order. */
function isBeforeNeighborhood(earlierRun, run) {
  return earlierRun.bottom < run.top || (earlierRun.bottom === run.top && earlierRun.right < run.left);
}

/** Groups runs, given in row order, into components by union-find. */
export function connectRuns(runs) {
  const parentIndexes = Int32Array.from(runs.keys());

  function findRootIndex(runIndex) {
    let index = runIndex;
    while (parentIndexes[index] !== index) {
      parentIndexes[index] = parentIndexes[parentIndexes[index]];
      index = parentIndexes[index];
    }
    return index;
  }

  let firstNeighborIndex = 0;
  runs.forEach((run, runIndex) => {
    while (isBeforeNeighborhood(runs[firstNeighborIndex], run)) firstNeighborIndex += 1;
    for (let index = firstNeighborIndex; runs[index].bottom === run.top && runs[index].left <= run.right; index += 1) {
      parentIndexes[findRootIndex(runIndex)] = findRootIndex(index);
    }
  });

  const runsByRootIndex = group(runs, (_, runIndex) => findRootIndex(runIndex));
  return Array.from(runsByRootIndex.values(), createComponent);
}

export function findConnectedComponents(plane, threshold) {
  return connectRuns(findRuns(plane, threshold));
}

/** The centre of a run lies on the medial axis of its stroke, where the intensity peaks. */
export function listRunCenterValues({ data, width }, { runs }) {
  return runs.map((run) => data[run.top * width + Math.floor((run.left + run.right) / 2)]);
}

export function calculateMeanValue({ data, width }, runs) {
  let valueSum = 0;
  let pixelCount = 0;
  for (const { left, top, right } of runs) {
    for (let x = left; x < right; x += 1) valueSum += data[top * width + x];
    pixelCount += right - left;
  }
  return valueSum / pixelCount;
}
