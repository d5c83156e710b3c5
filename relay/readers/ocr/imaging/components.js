import { group } from 'd3-array';

/**
 * @typedef {import('./box.js').Box} Run A box one pixel high.
 * @typedef {import('./box.js').Box & { runs: Run[], area: number }} Component Pixels that touch, also diagonally.
 */

/** Returns the runs of pixels at or above a positive threshold, in row order. */
export function findRuns({ data, width, height }, threshold) {
  const view = new DataView(data.buffer, data.byteOffset, data.length);
  const runs = [];
  for (let y = 0; y < height; y += 1) {
    const rowOffset = y * width;
    for (let x = 0; x < width; x += 1) {
      // Most of a page is blank, so it is skipped four pixels at a time.
      while (x + 4 < width && view.getInt32(rowOffset + x, true) === 0) x += 4;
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

  const isPassed = (other, run) => other.bottom < run.top || (other.bottom === run.top && other.right < run.left);
  let firstIndex = 0;
  runs.forEach((run, runIndex) => {
    while (isPassed(runs[firstIndex], run)) firstIndex += 1;
    for (let index = firstIndex; runs[index].bottom === run.top && runs[index].left <= run.right; index += 1) {
      parentIndexes[findRootIndex(runIndex)] = findRootIndex(index);
    }
  });

  return Array.from(group(runs, (_, index) => findRootIndex(index)).values(), createComponent);
}

export function findComponents(plane, threshold) {
  return connectRuns(findRuns(plane, threshold));
}

/** The centre of a run lies on the spine of its stroke, where the ink is darkest. */
export function listRunCenterValues({ data, width }, { runs }) {
  return runs.map((run) => data[run.top * width + Math.floor((run.left + run.right) / 2)]);
}

export function calculateMeanValue({ data, width }, { runs, area }) {
  let total = 0;
  for (const run of runs) {
    for (let x = run.left; x < run.right; x += 1) total += data[run.top * width + x];
  }
  return total / area;
}
