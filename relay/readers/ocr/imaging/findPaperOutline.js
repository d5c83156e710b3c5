import { greatest, group, sum } from 'd3-array';
import { polygonHull } from 'd3-polygon';
import { getCenterX, getCenterY, getHeight, getWidth } from './box.js';
import { calculateMeanValue, findComponents } from './components.js';
import { BACKGROUND_CELL_PIXELS } from './estimateBackground.js';
import { createPlane } from './plane.js';

const MAX_SMOOTH_CONTRAST = 0.06;
const MIN_REGION_AREA_FRACTION = 0.01;
const MIN_WORD_ASPECT_RATIO = 1.6;
const MIN_WORD_DENSITY_RATIO = 0.05;
const MIN_WORD_COUNT_RATIO = 0.05;
const MIN_SHADOW_BRIGHTNESS_RATIO = 0.4;
const MIN_SURROUNDING_SIZE_RATIO = 1.1;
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

function countComponentsInside(components, region) {
  const runsByRow = group(region.runs, (run) => run.top);
  return components.filter((component) => {
    const x = getCenterX(component) / BACKGROUND_CELL_PIXELS;
    const y = Math.floor(getCenterY(component) / BACKGROUND_CELL_PIXELS);
    return runsByRow.get(y)?.some((run) => x >= run.left && x < run.right);
  }).length;
}

function describeRegion(region, background, words) {
  const color = background.map((plane) => calculateMeanValue(plane, region));
  const brightness = sum(color);
  const hue = color.map((value) => value / brightness);
  return { ...region, brightness, hue, wordCount: countComponentsInside(words, region) };
}

/** A fold or a sharp shadow cuts a sheet into several regions of one hue. */
function isSamePaper(region, mainRegion) {
  const hueDistance = sum(region.hue, (value, index) => Math.abs(value - mainRegion.hue[index]));
  const isSurrounding =
    getWidth(region) > MIN_SURROUNDING_SIZE_RATIO * getWidth(mainRegion) &&
    getHeight(region) > MIN_SURROUNDING_SIZE_RATIO * getHeight(mainRegion);
  return (
    hueDistance <= MAX_HUE_DISTANCE &&
    region.brightness >= MIN_SHADOW_BRIGHTNESS_RATIO * mainRegion.brightness &&
    region.wordCount / region.area >= (MIN_WORD_DENSITY_RATIO * mainRegion.wordCount) / mainRegion.area &&
    !isSurrounding
  );
}

/** Where most of the text is in a shaded box, the main region is that box and the sheet is brighter. */
function isBrighterPaper(region, mainRegion) {
  return region.brightness > mainRegion.brightness && region.wordCount >= MIN_WORD_COUNT_RATIO * mainRegion.wordCount;
}

/**
 * Returns the sheet's convex outline as [x, y] pixels, anticlockwise. Where the sheet cannot be told from its
 * surroundings the outline is the whole image, so that no text is cropped.
 */
export function findPaperOutline(background, textComponents) {
  const { width, height } = background[0];
  const words = textComponents.filter(
    (box) => Math.max(getWidth(box) / getHeight(box), getHeight(box) / getWidth(box)) >= MIN_WORD_ASPECT_RATIO,
  );
  const regions = findComponents(markSmoothCells(background), 1)
    .filter((region) => region.area >= MIN_REGION_AREA_FRACTION * background[0].data.length)
    .map((region) => describeRegion(region, background, words));
  const mainRegion = greatest(regions, (region) => region.wordCount * region.brightness ** 3);
  const paperRuns = regions
    .filter((region) => region === mainRegion || isSamePaper(region, mainRegion) || isBrighterPaper(region, mainRegion))
    .flatMap((region) => region.runs);

  const listCorners = ({ left, top, right, bottom }) => [
    [left, top],
    [left, bottom],
    [right, bottom],
    [right, top],
  ];
  const boxes = paperRuns.length > 0 ? paperRuns : [{ left: 0, top: 0, right: width, bottom: height }];
  return polygonHull(boxes.flatMap(listCorners)).map(([x, y]) => [
    x * BACKGROUND_CELL_PIXELS,
    y * BACKGROUND_CELL_PIXELS,
  ]);
}
