import { getBoundingBox } from '../imaging/box.js';

/** Groups glyphs, sorted from left to right, that overlap horizontally. A column is a box with its `glyphs`. */
export function groupIntoColumns(glyphs) {
  const glyphGroups = [];
  let right = -Infinity;
  for (const glyph of glyphs) {
    if (glyph.left >= right) glyphGroups.push([]);
    glyphGroups.at(-1).push(glyph);
    right = Math.max(right, glyph.right);
  }
  return glyphGroups.map((columnGlyphs) => ({ ...getBoundingBox(columnGlyphs), glyphs: columnGlyphs }));
}
