import { sort } from 'd3-array';
import { getHeight } from '../imaging/box.js';
import { findConnectedComponents } from '../imaging/connectedComponents.js';
import { cropPlane } from '../imaging/plane.js';
import { isDot } from './isDot.js';

/** The blur between a digit and its point is below this intensity. At 130, thin strokes of digits break as well. */
const MIN_STROKE_INTENSITY = 110;
const MAX_POINT_ELEVATION_IN_LETTERS = 0.15;

function splitGlyph(glyph, { plane, letterHeight }) {
  const parts = findConnectedComponents(cropPlane(plane, glyph), MIN_STROKE_INTENSITY);
  if (parts.length !== 2) return [glyph];

  const [point, digit] = sort(parts, (part) => part.area);
  const isAtBottom = getHeight(glyph) - point.bottom <= MAX_POINT_ELEVATION_IN_LETTERS * letterHeight;
  const isProtruding = point.left < digit.left || point.right > digit.right;
  if (!isDot(point, letterHeight) || !isAtBottom || !isProtruding) return [glyph];
  return parts.map(({ left, top, right, bottom, area }) => ({
    left: glyph.left + left,
    top: glyph.top + top,
    right: glyph.left + right,
    bottom: glyph.top + bottom,
    area,
  }));
}

/** Returns a number's glyphs from left to right, with each point that blur has joined to a digit as its own glyph. */
export function splitTouchingPoints(glyphs, segmentImage) {
  const parts = glyphs.flatMap((glyph) => splitGlyph(glyph, segmentImage));
  return sort(parts, (part) => part.left);
}
