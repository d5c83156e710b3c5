import { mapPoint } from './homography.js';
import { createPlane } from './plane.js';

const TILE_PIXELS = 16;

/** Fainter ink is too faint to be even a hairline. */
const MIN_TILE_DARKNESS = 8;

function hasInkNear({ data, width, height }, centerX, centerY, radius) {
  const left = Math.max(0, Math.floor(centerX - radius));
  const right = Math.min(width, Math.ceil(centerX + radius));
  const bottom = Math.min(height, Math.ceil(centerY + radius));
  for (let y = Math.max(0, Math.floor(centerY - radius)); y < bottom; y += 1) {
    // A chequerboard of samples meets every line, also one a single pixel wide.
    for (let x = left + (y % 2); x < right; x += 2) {
      if (data[y * width + x] >= MIN_TILE_DARKNESS) return true;
    }
  }
  return false;
}

/** Resamples both ink planes through a homography into width x height planes, and multiplies them by gain. */
export function warpInk(ink, homography, { width, height }, gain) {
  const darkness = createPlane(width, height);
  const chroma = createPlane(width, height);
  const coefficients = homography.flat();

  function warpTile(left, top) {
    const [xPerColumn, xPerRow, originX, yPerColumn, yPerRow, originY, depthPerColumn, depthPerRow] = coefficients;
    const { data: source, width: sourceWidth, height: sourceHeight } = ink.darkness;
    const right = Math.min(width, left + TILE_PIXELS);
    for (let row = top; row < Math.min(height, top + TILE_PIXELS); row += 1) {
      for (let column = left; column < right; column += 1) {
        const scale = 1 / (depthPerColumn * column + depthPerRow * row + 1);
        const x = (xPerColumn * column + xPerRow * row + originX) * scale;
        const y = (yPerColumn * column + yPerRow * row + originY) * scale;
        if (!(x >= 0 && y >= 0 && x < sourceWidth - 1 && y < sourceHeight - 1)) continue;

        const upperOffset = (y | 0) * sourceWidth + (x | 0);
        const lowerOffset = upperOffset + sourceWidth;
        const nearestOffset = ((y + 0.5) | 0) * sourceWidth + ((x + 0.5) | 0);
        const fractionX = x - (x | 0);
        const upper = source[upperOffset] + fractionX * (source[upperOffset + 1] - source[upperOffset]);
        const lower = source[lowerOffset] + fractionX * (source[lowerOffset + 1] - source[lowerOffset]);
        darkness.data[row * width + column] = Math.min(255, (gain * (upper + (y - (y | 0)) * (lower - upper))) | 0);
        chroma.data[row * width + column] = Math.min(255, (gain * ink.chroma.data[nearestOffset]) | 0);
      }
    }
  }

  // Most tiles are blank paper, and are skipped.
  for (let top = 0; top < height; top += TILE_PIXELS) {
    for (let left = 0; left < width; left += TILE_PIXELS) {
      const [cornerX, cornerY] = mapPoint(homography, left, top);
      const [centerX, centerY] = mapPoint(homography, left + TILE_PIXELS / 2, top + TILE_PIXELS / 2);
      const radius = Math.max(Math.abs(centerX - cornerX), Math.abs(centerY - cornerY)) + 2;
      if (hasInkNear(ink.darkness, centerX, centerY, radius)) warpTile(left, top);
    }
  }
  return { darkness, chroma };
}
