import { least } from 'd3-array';
import { getCenterX, getHorizontalGap, uniteBoxes } from '../imaging/box.js';

export async function recognizeStrip(strip, engines) {
  const words = await engines.bangla.readText(
    strip,
    { left: 0, right: strip.plane.width },
    { letterFraction: 0.45, widthScale: 1 },
  );
  return words.flatMap((word) => {
    const glyphs = strip.glyphs.filter((glyph) => least(words, (other) => getHorizontalGap(other, glyph)) === word);
    if (glyphs.length === 0)
      glyphs.push(least(strip.glyphs, (glyph) => Math.abs(getCenterX(glyph) - getCenterX(word))));
    const isUncertain = word.confidence < 85 || glyphs.some((glyph) => glyph.isObstructed);
    return {
      text: word.text,
      confidence: word.confidence,
      isUncertain,
      pageBox: uniteBoxes(glyphs.map((glyph) => glyph.pageBox)),
    };
  });
}
