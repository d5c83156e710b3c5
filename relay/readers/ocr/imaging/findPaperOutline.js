import { greatest, sum } from 'd3-array';
import { polygonHull } from 'd3-polygon';
import { calculateMeanValue, findComponents } from './components.js';
import { BACKGROUND_CELL_PIXELS } from './estimateBackground.js';
import { createPlane } from './plane.js';

const MAX_SMOOTH_CONTRAST = 0.06;
const MIN_REGION_AREA_FRACTION = 0.01;
const MIN_INK_DARKNESS = 70;
const MIN_INKED_FRACTION = 0.001;
const MIN_SHADOW_BRIGHTNESS_RATIO = 0.4;
const MAX_HUE_DISTANCE = 0.08;

/** Marks the cells where the background has no edge. The outermost cells stay unmarked. */
function markSmoothCells(background) {
  const { width, height } = background[0];
  const smoothCells = createPlane(width, height);
  for (let y = 1; y < height - 1; y += 1) {
    for (let offset = y * width + 1; offset < (y + 1) * width - 1; offset += 1) {
      let difference = 0;
      let brightness = 0;
      for (const { data } of background) {
        difference += Math.abs(data[offset + 1] - data[offset - 1]);
        difference += Math.abs(data[offset + width] - data[offset - width]);
        brightness += data[offset];
      }
      smoothCells.data[offset] = difference < MAX_SMOOTH_CONTRAST * brightness ? 1 : 0;
    }
  }
  return smoothCells;
}

function countInkedCells(darkness, region) {
  let inkedCellCount = 0;
  for (const run of region.runs) {
    for (let x = run.left; x < run.right; x += 1) {
      const offset = (run.top * darkness.width + x) * BACKGROUND_CELL_PIXELS;
      if (darkness.data[offset] >= MIN_INK_DARKNESS) inkedCellCount += 1;
    }
  }
  return inkedCellCount;
}

function describeRegion(region, background, darkness) {
  const color = background.map((plane) => calculateMeanValue(plane, region));
  const brightness = sum(color);
  const hue = color.map((value) => value / brightness);
  return { ...region, brightness, hue, inkedCellCount: countInkedCells(darkness, region) };
}

/** A fold or a sharp shadow cuts a sheet into several regions of one hue. */
function isSamePaper(region, mainRegion) {
  const hueDistance = sum(region.hue, (value, index) => Math.abs(value - mainRegion.hue[index]));
  return (
    hueDistance <= MAX_HUE_DISTANCE &&
    region.brightness >= MIN_SHADOW_BRIGHTNESS_RATIO * mainRegion.brightness &&
    region.inkedCellCount >= MIN_INKED_FRACTION * region.area
  );
}

/**
 * Returns the sheet's convex outline as [x, y] pixels, anticlockwise. Where the sheet cannot be told from its
 * surroundings the outline is the whole image, so that no text is cropped.
 */
export function findPaperOutline(background, darkness) {
  const { width, height } = darkness;
  const regions = findComponents(markSmoothCells(background), 1)
    .filter((region) => region.area >= MIN_REGION_AREA_FRACTION * background[0].data.length)
    .map((region) => describeRegion(region, background, darkness));
  const mainRegion = greatest(regions, (region) => region.inkedCellCount * region.brightness ** 3);
  const paperRuns = regions
    .filter((region) => region === mainRegion || isSamePaper(region, mainRegion))
    .flatMap((region) => region.runs);

  const listCorners = ({ left, top, right, bottom }) => [
    [left, top],
    [left, bottom],
    [right, bottom],
    [right, top],
  ];
  if (paperRuns.length === 0) return listCorners({ left: 0, top: 0, right: width, bottom: height });
  return polygonHull(paperRuns.flatMap(listCorners)).map(([x, y]) => [
    x * BACKGROUND_CELL_PIXELS,
    y * BACKGROUND_CELL_PIXELS,
  ]);
}
