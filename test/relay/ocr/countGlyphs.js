import { analyzeLayout } from '../../../relay/readers/ocr/layout/analyzeLayout.js';

export function countGlyphsByLine({ segmentImages }, lines) {
  return lines.map((line) => line.segmentIndexes.flatMap((segmentIndex) => segmentImages[segmentIndex].glyphs).length);
}

/** Returns the glyph count of each line of a page's body. A synthetic word is one glyph. */
export function countBodyGlyphs(page) {
  const layout = analyzeLayout(page);
  return countGlyphsByLine(layout, layout.blocks);
}
