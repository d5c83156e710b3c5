import { bisector, median, quantile, range, sort } from 'd3-array';
import { expandBox, getCenterX, isWithinDistance, uniteBoxes } from '../imaging/box.js';
import { createPlane } from '../imaging/plane.js';
import { LETTER_HEIGHT } from '../imaging/rectifyPage.js';

/** The soft edge of a stroke lies this far outside its component. */
export const STROKE_EDGE_PIXELS = 2;

/** Many words have a descender, so a low quantile of their depths is the depth of a plain letter. */
const LETTER_HEIGHT_QUANTILE = 0.35;
const MIN_SAMPLE_COUNT = 3;
const MAX_DESCENDER_DEPTH = 1.5 * LETTER_HEIGHT;
const SMOOTHING_RADIUS = 2;

function measureLetterHeight(depths) {
  const height = Math.round(quantile(depths, LETTER_HEIGHT_QUANTILE));
  // In a word or two, a descender cannot be told from a larger font.
  const mayBeDescender = depths.length < MIN_SAMPLE_COUNT && height <= MAX_DESCENDER_DEPTH;
  return mayBeDescender ? Math.min(height, LETTER_HEIGHT) : height;
}

/** Follows the words' headlines, so that a line on curled paper comes out straight. */
function measureWords(words) {
  const anchors = words.map((word, index) => {
    const neighbors = words.slice(Math.max(0, index - SMOOTHING_RADIUS), index + SMOOTHING_RADIUS + 1);
    return { x: getCenterX(word), y: Math.round(median(neighbors, (neighbor) => neighbor.headlineY)) };
  });
  const findAnchorIndex = bisector((anchor) => anchor.x).center;
  return {
    letterHeight: measureLetterHeight(words.map((word) => word.bottom - word.headlineY)),
    getLetterTop: (x) => anchors[findAnchorIndex(anchors, x)].y,
  };
}

/** Digits and Latin letters have no headline. */
function measureSeparateLetters(letters) {
  const top = Math.round(quantile(letters, LETTER_HEIGHT_QUANTILE, (letter) => letter.top));
  const baseline = Math.round(median(letters, (letter) => letter.bottom));
  return { letterHeight: baseline - top, getLetterTop: () => top };
}

function copyGlyph(darkness, glyph, plane, originX, originYByColumn) {
  for (const run of glyph.runs) {
    const { left, top, right, bottom } = expandBox(run, STROKE_EDGE_PIXELS);
    for (let x = Math.max(left, 0); x < Math.min(right, darkness.width); x += 1) {
      const originY = originYByColumn[x - originX];
      for (let y = Math.max(top, originY, 0); y < Math.min(bottom, originY + plane.height, darkness.height); y += 1) {
        plane.data[(y - originY) * plane.width + x - originX] = darkness.data[y * darkness.width + x];
      }
    }
  }
}

/**
 * Copies a segment's glyphs, and nothing else, into a straight strip three letters high with the letters in the middle
 * third. Each of the strip's `glyphs` is a box on the strip with its `pageBox`.
 */
export function createStrip(segment, darkness, obstructions) {
  const words = segment.letters.filter((letter) => letter.headlineY !== null);
  const { letterHeight, getLetterTop } =
    words.length > 0 ? measureWords(words) : measureSeparateLetters(segment.letters);
  const pageGlyphs = sort([...segment.letters, ...segment.marks], (glyph) => glyph.left);
  const { left: originX, right } = expandBox(uniteBoxes(pageGlyphs), STROKE_EDGE_PIXELS);
  const originYByColumn = range(originX, right).map((x) => getLetterTop(x) - letterHeight);

  const plane = createPlane(right - originX, 3 * letterHeight);
  for (const glyph of pageGlyphs) copyGlyph(darkness, glyph, plane, originX, originYByColumn);

  const glyphs = pageGlyphs.map((glyph) => ({
    left: glyph.left - originX,
    top: glyph.top - originYByColumn[glyph.left - originX],
    right: glyph.right - originX,
    bottom: glyph.bottom - originYByColumn[glyph.left - originX],
    pageBox: uniteBoxes([glyph]),
    area: glyph.area,
    hasHeadline: glyph.headlineY !== null,
    isColored: glyph.isColored,
    isObstructed: obstructions.some((box) => isWithinDistance(glyph, box, 0)),
  }));
  return { plane, letterHeight, glyphs };
}
