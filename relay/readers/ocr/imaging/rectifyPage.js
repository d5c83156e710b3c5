import { max, median } from 'd3-array';
import { polygonContains } from 'd3-polygon';
import { getCenterX, getCenterY } from './box.js';
import { listRunCenterValues } from './connectedComponents.js';
import { estimateBackground } from './estimateBackground.js';
import { createLineProjection, estimateLineDirection } from './estimateLineDirection.js';
import { estimateScaleAndOrientation } from './estimateScaleAndOrientation.js';
import { extractForeground } from './extractForeground.js';
import { findPageCorners } from './findPageCorners.js';
import { findPaperOutline } from './findPaperOutline.js';
import { findTextComponents } from './findTextComponents.js';
import { createHomography } from './homography.js';
import { LETTER_HEIGHT_PIXELS } from './letterHeight.js';
import { MAX_PIXEL_VALUE } from './plane.js';
import { warpForeground } from './warpForeground.js';

/** Bounds memory where the letters are very small. */
const MAX_RECTIFIED_SIDE_PIXELS = 4500;

/** A page with fainter strokes or fewer components is blank. */
const MIN_STROKE_INTENSITY = 45;
const MIN_TEXT_COMPONENT_COUNT = 5;

/** More than any printed page has. Layout analysis of a texture such as gravel would take minutes. */
const MAX_TEXT_COMPONENT_COUNT = 5000;

const measureDistance = ([startX, startY], [endX, endY]) => Math.hypot(endX - startX, endY - startY);

const rotateCorners180 = ([topLeft, topRight, bottomRight, bottomLeft]) => [bottomRight, bottomLeft, topLeft, topRight];

function calculateRectifiedSize([topLeft, topRight, bottomRight, bottomLeft], letterHeight) {
  const width = (measureDistance(topLeft, topRight) + measureDistance(bottomLeft, bottomRight)) / 2;
  const height = (measureDistance(topLeft, bottomLeft) + measureDistance(topRight, bottomRight)) / 2;
  const scale = Math.min(LETTER_HEIGHT_PIXELS / letterHeight, MAX_RECTIFIED_SIDE_PIXELS / Math.max(width, height));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}

/**
 * Returns an image's Foreground, cropped to the sheet, upright, without perspective, at full contrast and scaled to
 * LETTER_HEIGHT_PIXELS. Its `sourceMapping` maps back to the image. Returns null where the image has no text.
 */
export function rectifyPage(image) {
  const background = estimateBackground(image);
  const foreground = extractForeground(image, background);
  const candidates = findTextComponents(foreground.intensity);
  const outline = findPaperOutline(background, candidates);
  const components = candidates.filter((box) => polygonContains(outline, [getCenterX(box), getCenterY(box)]));
  const strokeIntensity = median(components, (component) => max(listRunCenterValues(foreground.intensity, component)));
  const isBlank = components.length < MIN_TEXT_COMPONENT_COUNT || strokeIntensity < MIN_STROKE_INTENSITY;
  if (isBlank || components.length > MAX_TEXT_COMPONENT_COUNT) return null;

  const lineDirection = estimateLineDirection(components);
  const { letterHeight, isUpsideDown } = estimateScaleAndOrientation(components, createLineProjection(lineDirection));
  const corners = findPageCorners(outline, image, lineDirection);
  const uprightCorners = isUpsideDown ? rotateCorners180(corners) : corners;

  const size = calculateRectifiedSize(uprightCorners, letterHeight);
  const homography = createHomography(size, uprightCorners);
  return {
    ...warpForeground(foreground, homography, size, MAX_PIXEL_VALUE / strokeIntensity),
    sourceMapping: { homography, sourceWidth: image.width, sourceHeight: image.height },
  };
}
