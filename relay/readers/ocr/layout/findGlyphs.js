import { sum } from 'd3-array';
import { getHeight, getWidth } from '../imaging/box.js';
import { calculateMeanValue, findConnectedComponents } from '../imaging/connectedComponents.js';
import { LETTER_HEIGHT_PIXELS } from '../imaging/letterHeight.js';
import { findLeaderDots } from './findLeaderDots.js';
import { MIN_TEXT_INTENSITY } from './intensityThresholds.js';
import { splitTouchingLines } from './splitTouchingLines.js';

/**
 * A Glyph is one connected component of text: a dot, a digit, or the letters that share a headline (matra).
 * @typedef {import('../imaging/connectedComponents.js').Component & GlyphFeatures} Glyph
 * @typedef {{ centroidY: number, headlineY: number | null, isColored: boolean }} GlyphFeatures
 */

/** A decimal point has at least this area. */
const MIN_GLYPH_AREA_PIXELS = 5;
const MAX_GLYPH_HEIGHT_PIXELS = 4 * LETTER_HEIGHT_PIXELS;
const MIN_COLORED_CHROMA = 16;

/** A headline is longer than any stroke of a digit, and spans at least this fraction of its component. */
const MIN_HEADLINE_LENGTH_PIXELS = 1.3 * LETTER_HEIGHT_PIXELS;
const MIN_HEADLINE_WIDTH_FRACTION = 1 / 3;

/** The letters extend this far below a headline. The fraction, of the component's height, applies to small print. */
const MIN_LETTER_DEPTH_PIXELS = 0.8 * LETTER_HEIGHT_PIXELS;
const MIN_LETTER_DEPTH_FRACTION = 0.85;

const MIN_SIGNATURE_WIDTH_PIXELS = 3 * LETTER_HEIGHT_PIXELS;
const MIN_SIGNATURE_HEIGHT_PIXELS = 1.4 * LETTER_HEIGHT_PIXELS;

function findHeadlineY(component) {
  const minLength = Math.max(MIN_HEADLINE_LENGTH_PIXELS, MIN_HEADLINE_WIDTH_FRACTION * getWidth(component));
  const maxY = component.bottom - Math.min(MIN_LETTER_DEPTH_PIXELS, MIN_LETTER_DEPTH_FRACTION * getHeight(component));
  return component.runs.find((run) => getWidth(run) >= minLength && run.top <= maxY)?.top ?? null;
}

function addGlyphFeatures(component, chroma) {
  return {
    ...component,
    centroidY: sum(component.runs, (run) => run.top * getWidth(run)) / component.area,
    headlineY: findHeadlineY(component),
    isColored: calculateMeanValue(chroma, component.runs) >= MIN_COLORED_CHROMA,
  };
}

function isSignature(component) {
  const isLarge =
    getWidth(component) >= MIN_SIGNATURE_WIDTH_PIXELS && getHeight(component) >= MIN_SIGNATURE_HEIGHT_PIXELS;
  return isLarge && component.isColored && component.headlineY === null;
}

const isGraphic = (component) => isSignature(component) || getHeight(component) > MAX_GLYPH_HEIGHT_PIXELS;

/** Classifies the connected components of a Foreground as `glyphs` or `graphics`. */
export function findGlyphs({ intensity, chroma }) {
  const components = findConnectedComponents(intensity, MIN_TEXT_INTENSITY)
    .flatMap(splitTouchingLines)
    .filter((component) => component.area >= MIN_GLYPH_AREA_PIXELS)
    .map((component) => addGlyphFeatures(component, chroma));
  const graphics = components.filter(isGraphic);
  const nonTextComponents = new Set([...graphics, ...findLeaderDots(components)]);
  return { glyphs: components.filter((component) => !nonTextComponents.has(component)), graphics };
}
