import { greatest, group, sum } from 'd3-array';
import { polygonHull } from 'd3-polygon';
import { getCenterX, getCenterY, getLongSide, getShortSide, listCorners } from './box.js';
import { calculateMeanValue, findConnectedComponents } from './connectedComponents.js';
import { BACKGROUND_CELL_PIXELS } from './estimateBackground.js';
import { MIN_WORD_ASPECT_RATIO } from './findTextComponents.js';
import { createPlane } from './plane.js';

/** A cell with a steeper gradient, relative to its brightness, lies on an edge. */
const MAX_UNIFORM_GRADIENT_RATIO = 0.06;
const MIN_REGION_AREA_FRACTION = 0.01;

/** A patterned cloth also has word-shaped components, so brightness outweighs their count. */
const BRIGHTNESS_EXPONENT = 3;

/** Each ratio compares a region with the main region. */
const MIN_WORD_DENSITY_RATIO = 0.05;
const MIN_WORD_COUNT_RATIO = 0.05;
const MIN_SHADOW_BRIGHTNESS_RATIO = 0.4;
const MAX_CHROMATICITY_DISTANCE = 0.08;

/** Returns a mask of the cells where the background has no edge. The outermost cells are zero. */
function createUniformityMask(background) {
  const { width, height } = background[0];
  const mask = createPlane(width, height);
  for (let y = 1; y < height - 1; y += 1) {
    for (let offset = y * width + 1; offset < (y + 1) * width - 1; offset += 1) {
      let gradient = 0;
      let brightness = 0;
      for (const { data } of background) {
        gradient += Math.abs(data[offset + 1] - data[offset - 1]);
        gradient += Math.abs(data[offset + width] - data[offset - width]);
        brightness += data[offset];
      }
      mask.data[offset] = gradient < MAX_UNIFORM_GRADIENT_RATIO * brightness ? 1 : 0;
    }
  }
  return mask;
}

function countComponentsInside(components, region) {
  const runsByRow = group(region.runs, (run) => run.top);
  return components.filter((component) => {
    const x = getCenterX(component) / BACKGROUND_CELL_PIXELS;
    const y = Math.floor(getCenterY(component) / BACKGROUND_CELL_PIXELS);
    return runsByRow.get(y)?.some((run) => x >= run.left && x < run.right);
  }).length;
}

function measureRegion(region, background, words) {
  const color = background.map((plane) => calculateMeanValue(plane, region.runs));
  const brightness = sum(color);
  const chromaticity = color.map((value) => value / brightness);
  return { ...region, brightness, chromaticity, wordCount: countComponentsInside(words, region) };
}

/** The surface under a sheet extends past it on every side. */
function isEnclosing(outer, inner) {
  return outer.left < inner.left && outer.top < inner.top && outer.right > inner.right && outer.bottom > inner.bottom;
}

/** A fold or a sharp shadow divides a sheet into several regions of one chromaticity. */
function isSamePaper(region, mainRegion) {
  const chromaticityDistance = sum(region.chromaticity, (value, index) =>
    Math.abs(value - mainRegion.chromaticity[index]),
  );
  return (
    chromaticityDistance <= MAX_CHROMATICITY_DISTANCE &&
    region.brightness >= MIN_SHADOW_BRIGHTNESS_RATIO * mainRegion.brightness &&
    region.wordCount / region.area >= (MIN_WORD_DENSITY_RATIO * mainRegion.wordCount) / mainRegion.area &&
    !isEnclosing(region, mainRegion)
  );
}

/** Where most of the text is in a shaded box, mainRegion is that box and the sheet is brighter. */
function isBrighterPaper(region, mainRegion) {
  return region.brightness > mainRegion.brightness && region.wordCount >= MIN_WORD_COUNT_RATIO * mainRegion.wordCount;
}

function findPaperRegions(background, textComponents) {
  const words = textComponents.filter((box) => getLongSide(box) / getShortSide(box) >= MIN_WORD_ASPECT_RATIO);
  const regions = findConnectedComponents(createUniformityMask(background), 1)
    .filter((region) => region.area >= MIN_REGION_AREA_FRACTION * background[0].data.length)
    .map((region) => measureRegion(region, background, words));
  const mainRegion = greatest(regions, (region) => region.wordCount * region.brightness ** BRIGHTNESS_EXPONENT);
  return regions.filter(
    (region) => region === mainRegion || isSamePaper(region, mainRegion) || isBrighterPaper(region, mainRegion),
  );
}

/**
 * Returns the sheet's convex hull as [x, y] pixels, anticlockwise. Where the background has no uniform region, the hull
 * is the whole image, so that no text is cropped.
 */
export function findPaperOutline(background, textComponents) {
  const { width, height } = background[0];
  const paperRuns = findPaperRegions(background, textComponents).flatMap((region) => region.runs);
  const cellBoxes = paperRuns.length > 0 ? paperRuns : [{ left: 0, top: 0, right: width, bottom: height }];
  const cellHull = polygonHull(cellBoxes.flatMap(listCorners));
  return cellHull.map(([x, y]) => [x * BACKGROUND_CELL_PIXELS, y * BACKGROUND_CELL_PIXELS]);
}
