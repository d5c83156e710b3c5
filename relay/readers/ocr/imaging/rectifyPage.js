import { max, median, quantile, range } from 'd3-array';
import { polygonContains } from 'd3-polygon';
import { getCenterX, getCenterY, getHeight, getWidth } from './box.js';
import { findComponents, listRunCenterValues } from './components.js';
import { estimateBackground } from './estimateBackground.js';
import { createLineProjection, estimateLineDirection } from './estimateLineDirection.js';
import { findPageCorners } from './findPageCorners.js';
import { findPaperOutline } from './findPaperOutline.js';
import { createHomography } from './homography.js';
import { measureWordShapes } from './measureWordShapes.js';
import { separateInk } from './separateInk.js';
import { warpInk } from './warpInk.js';

/** The height in pixels of a body letter on every rectified page. Layout distances are multiples of it. */
export const LETTER_HEIGHT = 20;

const MAX_RECTIFIED_SIDE_PIXELS = 4500;
const MIN_INK_DARKNESS = 28;
const MIN_STROKE_DARKNESS = 45;
const STROKE_EDGE_FRACTION = 0.4;
const SAMPLE_INTERVAL_PIXELS = 37;
const MIN_TEXT_SIDE_PIXELS = 6;
const MAX_TEXT_SIDE_FRACTION = 0.15;
const MIN_TEXT_FILL_FRACTION = 0.15;
const MIN_TEXT_COMPONENT_COUNT = 5;

/** More than any printed page has. A texture such as gravel would take minutes to lay out. */
const MAX_TEXT_COMPONENT_COUNT = 5000;

/** Faded print and blurred photos need a lower threshold than a clean scan. */
function selectInkThreshold({ data }) {
  const samples = range(0, data.length, SAMPLE_INTERVAL_PIXELS).map((offset) => data[offset]);
  const strokeDarkness =
    quantile(
      samples.filter((value) => value >= MIN_INK_DARKNESS),
      0.9,
    ) ?? 0;
  return Math.max(MIN_INK_DARKNESS, Math.round(STROKE_EDGE_FRACTION * strokeDarkness));
}

function findTextComponents(darkness) {
  const maxSidePixels = MAX_TEXT_SIDE_FRACTION * Math.max(darkness.width, darkness.height);
  return findComponents(darkness, selectInkThreshold(darkness)).filter((component) => {
    const width = getWidth(component);
    const height = getHeight(component);
    return (
      Math.min(width, height) >= MIN_TEXT_SIDE_PIXELS &&
      Math.max(width, height) <= maxSidePixels &&
      component.area >= MIN_TEXT_FILL_FRACTION * width * height
    );
  });
}

function calculateRectifiedSize([topLeft, topRight, bottomRight, bottomLeft], letterHeight) {
  const measureDistance = (start, end) => Math.hypot(end[0] - start[0], end[1] - start[1]);
  const width = (measureDistance(topLeft, topRight) + measureDistance(bottomLeft, bottomRight)) / 2;
  const height = (measureDistance(topLeft, bottomLeft) + measureDistance(topRight, bottomRight)) / 2;
  const scale = Math.min(LETTER_HEIGHT / letterHeight, MAX_RECTIFIED_SIDE_PIXELS / Math.max(width, height));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}

/**
 * Turns a page image into ink planes that are cropped to the sheet, upright, free of perspective and shadow, at full
 * contrast and at the scale of LETTER_HEIGHT. `sourceMapping` leads back to the image. Returns null for no text.
 */
export function rectifyPage(image) {
  const background = estimateBackground(image);
  const ink = separateInk(image, background);
  const candidates = findTextComponents(ink.darkness);
  const outline = findPaperOutline(background, candidates);
  const components = candidates.filter((box) => polygonContains(outline, [getCenterX(box), getCenterY(box)]));
  const strokeDarkness = median(components, (component) => max(listRunCenterValues(ink.darkness, component)));
  const isBlank = components.length < MIN_TEXT_COMPONENT_COUNT || strokeDarkness < MIN_STROKE_DARKNESS;
  if (isBlank || components.length > MAX_TEXT_COMPONENT_COUNT) return null;

  const lineDirection = estimateLineDirection(components);
  const { letterHeight, isUpsideDown } = measureWordShapes(components, createLineProjection(lineDirection));
  const corners = findPageCorners(outline, image, lineDirection);
  const uprightCorners = isUpsideDown ? [...corners.slice(2), ...corners.slice(0, 2)] : corners;

  const size = calculateRectifiedSize(uprightCorners, letterHeight);
  const homography = createHomography(size, uprightCorners);
  return {
    ...warpInk(ink, homography, size, 255 / strokeDarkness),
    sourceMapping: { homography, sourceWidth: image.width, sourceHeight: image.height },
  };
}
