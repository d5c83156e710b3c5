import { bisector, median, sort } from 'd3-array';
import { expandBox, getCenterX, getHeight, isWithinDistance, uniteBoxes } from '../imaging/box.js';
import { estimateLetterHeight } from '../imaging/measureHeadlines.js';
import { createPlane } from '../imaging/plane.js';
import { LETTER_HEIGHT } from '../imaging/rectifyPage.js';

/** The soft edge of a stroke lies this far outside its component. */
const EDGE_PIXELS = 2;
const MIN_HEADLINE_COUNT = 3;
const MAX_DESCENDER_DEPTH = 1.5 * LETTER_HEIGHT;
const SMOOTHING_RADIUS = 2;

function measureLetterHeight(letters) {
  const headlines = letters.map((letter) => letter.headline).filter(Boolean);
  if (headlines.length >= MIN_HEADLINE_COUNT) return Math.round(estimateLetterHeight(headlines));

  // In a word or two, a descender cannot be told from a larger font.
  const height = Math.round(headlines.length > 0 ? estimateLetterHeight(headlines) : median(letters, getHeight));
  return height <= MAX_DESCENDER_DEPTH ? Math.min(height, LETTER_HEIGHT) : height;
}

/** Returns a function from x to the y of the top of the letters there. */
function traceLetterTop(letters, letterHeight) {
  const words = letters.filter((letter) => letter.headline);
  if (words.length === 0) {
    const top = Math.round(median(letters, (letter) => letter.centerY) - letterHeight / 2);
    return () => top;
  }

  const anchors = sort(words, getCenterX).map((word, index, sortedWords) => ({
    x: getCenterX(word),
    y: median(
      sortedWords.slice(Math.max(0, index - SMOOTHING_RADIUS), index + SMOOTHING_RADIUS + 1),
      (neighbor) => neighbor.headline.position,
    ),
  }));
  const findAnchorIndex = bisector((anchor) => anchor.x).center;
  return (x) => Math.round(anchors[findAnchorIndex(anchors, x)].y);
}

function copyGlyph(darkness, glyph, strip, originX, originY) {
  for (const run of glyph.runs) {
    const { left, top, right, bottom } = expandBox(run, EDGE_PIXELS);
    for (let y = Math.max(top, originY, 0); y < Math.min(bottom, originY + strip.height, darkness.height); y += 1) {
      for (let x = Math.max(left, 0); x < Math.min(right, darkness.width); x += 1) {
        strip.data[(y - originY) * strip.width + x - originX] = darkness.data[y * darkness.width + x];
      }
    }
  }
}

/**
 * Copies a segment's glyphs, and nothing else, into a straight strip three letters high with the letters in the middle
 * third. Each of the strip's `glyphs` is a box on the strip with its `pageBox`.
 */
export function createStrip(segment, darkness, obstructions) {
  const letterHeight = measureLetterHeight(segment.letters);
  const getLetterTop = traceLetterTop(segment.letters, letterHeight);
  const pageGlyphs = sort([...segment.letters, ...segment.marks], (glyph) => glyph.left);
  const { left: originX, right } = expandBox(uniteBoxes(pageGlyphs), EDGE_PIXELS);
  const plane = createPlane(right - originX, 3 * letterHeight);

  const glyphs = pageGlyphs.map((glyph) => {
    const originY = getLetterTop(getCenterX(glyph)) - letterHeight;
    copyGlyph(darkness, glyph, plane, originX, originY);
    return {
      left: glyph.left - originX,
      top: glyph.top - originY,
      right: glyph.right - originX,
      bottom: glyph.bottom - originY,
      pageBox: uniteBoxes([glyph]),
      area: glyph.area,
      hasHeadline: glyph.headline !== null,
      isColored: glyph.isColored,
      isObstructed: obstructions.some((box) => isWithinDistance(glyph, box, 0)),
    };
  });
  return { plane, letterHeight, glyphs };
}
