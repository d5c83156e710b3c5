import { bisector, median, quantile, range, sort } from 'd3-array';
import { expandBox, getBoundingBox, getCenterX, isWithinDistance } from '../imaging/box.js';
import { LETTER_HEIGHT_PIXELS } from '../imaging/letterHeight.js';
import { clipBox, createPlane } from '../imaging/plane.js';

/**
 * @typedef {object} SegmentImage
 * @property {import('../imaging/plane.js').Plane} plane Three zones of letterHeight: the upper zone, the letters from
 *   headline to baseline, and the lower zone.
 * @property {number} letterHeight In pixels.
 * @property {object[]} glyphs Boxes on the plane, from left to right, each with its `pageBox` on the rectified page.
 */

/** The anti-aliased edge of a stroke extends this far outside its component. */
export const STROKE_EDGE_PIXELS = 2;

const ZONE_COUNT = 3;

/** Many words have a descender, so a low quantile of their depths is the depth of a plain letter. */
const LETTER_HEIGHT_QUANTILE = 0.35;

/** With fewer words, a descender of this depth is indistinguishable from a larger font. */
const MIN_WORD_COUNT = 3;
const MAX_DESCENDER_DEPTH_PIXELS = 1.5 * LETTER_HEIGHT_PIXELS;
const MEDIAN_FILTER_RADIUS_WORDS = 2;

function measureLetterHeight(words) {
  const height = Math.round(quantile(words, LETTER_HEIGHT_QUANTILE, (word) => word.bottom - word.headlineY));
  const isAmbiguous = words.length < MIN_WORD_COUNT && height <= MAX_DESCENDER_DEPTH_PIXELS;
  return isAmbiguous ? Math.min(height, LETTER_HEIGHT_PIXELS) : height;
}

/** getLetterTop follows the words' headlines, which dewarps a line on curled paper. */
function measureFromHeadlines(words) {
  const anchors = words.map((word, index) => {
    const neighbors = words.slice(
      Math.max(0, index - MEDIAN_FILTER_RADIUS_WORDS),
      index + MEDIAN_FILTER_RADIUS_WORDS + 1,
    );
    return { x: getCenterX(word), y: Math.round(median(neighbors, (neighbor) => neighbor.headlineY)) };
  });
  const findNearestAnchorIndex = bisector((anchor) => anchor.x).center;
  return {
    letterHeight: measureLetterHeight(words),
    getLetterTop: (x) => anchors[findNearestAnchorIndex(anchors, x)].y,
  };
}

/** Digits and Latin letters have no headline. */
function measureFromBoxes(letters) {
  const top = Math.round(quantile(letters, LETTER_HEIGHT_QUANTILE, (letter) => letter.top));
  const baseline = Math.round(median(letters, (letter) => letter.bottom));
  return { letterHeight: baseline - top, getLetterTop: () => top };
}

/** The target's top left pixel is at originX on the source, and each of its columns starts at its own y. */
function copyGlyph(glyph, source, target, { originX, originYByColumn }) {
  for (const run of glyph.runs) {
    const { left, top, right, bottom } = clipBox(expandBox(run, STROKE_EDGE_PIXELS), source);
    for (let x = left; x < right; x += 1) {
      const originY = originYByColumn[x - originX];
      const endY = Math.min(bottom, originY + target.height);
      for (let y = Math.max(top, originY); y < endY; y += 1) {
        target.data[(y - originY) * target.width + x - originX] = source.data[y * source.width + x];
      }
    }
  }
}

/** Copies a segment's glyphs, and nothing else, into a SegmentImage. occluders are the boxes of seals and signatures. */
export function createSegmentImage(segment, intensity, occluders) {
  const words = segment.letters.filter((letter) => letter.headlineY !== null);
  const { letterHeight, getLetterTop } =
    words.length > 0 ? measureFromHeadlines(words) : measureFromBoxes(segment.letters);
  const pageGlyphs = sort([...segment.letters, ...segment.marks], (glyph) => glyph.left);
  const { left: originX, right } = expandBox(getBoundingBox(pageGlyphs), STROKE_EDGE_PIXELS);
  const originYByColumn = range(originX, right).map((x) => getLetterTop(x) - letterHeight);

  const plane = createPlane(right - originX, ZONE_COUNT * letterHeight);
  for (const glyph of pageGlyphs) copyGlyph(glyph, intensity, plane, { originX, originYByColumn });

  const glyphs = pageGlyphs.map((glyph) => ({
    left: glyph.left - originX,
    top: glyph.top - originYByColumn[glyph.left - originX],
    right: glyph.right - originX,
    bottom: glyph.bottom - originYByColumn[glyph.left - originX],
    pageBox: getBoundingBox([glyph]),
    area: glyph.area,
    hasHeadline: glyph.headlineY !== null,
    isColored: glyph.isColored,
    isOccluded: occluders.some((box) => isWithinDistance(glyph, box, 0)),
  }));
  return { plane, letterHeight, glyphs };
}
