import sharp from 'sharp';
import { createBitmap, createSvg } from './bitmap.js';

const TILE_SIZE_PX = 160;
const MAX_TILE_ROTATION_DEGREES = 20;
const WOOD_TILE = '<path d="M10 0q14 80 0 160h9q10-80 0-160M62 0q-16 80 0 160h4V0M110 0q10 80 0 160h22q-12-80 0-160"/>';
const CHECKED_TILE = '<path d="M0 0h50v160H0M100 0h8v160h-8"/><path d="M0 0h160v50H0M0 100h160v8H0"/>';
const FLORAL_TILE =
  '<ellipse cx="50" cy="50" rx="38" ry="13"/><ellipse cx="50" cy="50" rx="13" ry="38"/><circle cx="125" cy="125" r="14"/>';

const BACKGROUND_BY_NAME = {
  darkWood: { color: '#4d3120', tile: WOOD_TILE, tileColor: '#2c190e55' },
  lightWood: { color: '#c9a571', tile: WOOD_TILE, tileColor: '#96703e44' },
  blackDesk: { color: '#1e1f23', tile: WOOD_TILE, tileColor: '#2c2d3355' },
  paleDesk: { color: '#d5d4cf', tile: WOOD_TILE, tileColor: '#c4c2bb44' },
  checkedCloth: { color: '#2f6b58', tile: CHECKED_TILE, tileColor: '#b0303088' },
  floralCloth: { color: '#d9c6c9', tile: FLORAL_TILE, tileColor: '#8c2f55aa' },
};

export const BACKGROUND_NAMES = Object.keys(BACKGROUND_BY_NAME);

/** Returns a bitmap of the surface under the sheet. */
export function drawBackground(backgroundName, size, random) {
  const { color, tile, tileColor } = BACKGROUND_BY_NAME[backgroundName];
  const content = `
    <pattern id="tile" width="${TILE_SIZE_PX}" height="${TILE_SIZE_PX}" patternUnits="userSpaceOnUse"
      patternTransform="rotate(${random.getOffset(MAX_TILE_ROTATION_DEGREES)})"><g fill="${tileColor}">${tile}</g></pattern>
    <rect width="100%" height="100%" fill="${color}"/>
    <rect width="100%" height="100%" fill="url(#tile)"/>`;
  return createBitmap(sharp(createSvg(size, content)));
}
