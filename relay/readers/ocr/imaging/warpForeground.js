import { mapPoint } from './homography.js';
import { clipBox, createPlane, MAX_PIXEL_VALUE, sampleBilinear } from './plane.js';

const TILE_SIDE_PIXELS = 16;

/** Interpolation and rounding reach this far beyond a tile's source region. */
const TILE_MARGIN_PIXELS = 2;

/** The thinnest rule has a higher intensity. */
const MIN_TILE_INTENSITY = 8;

function hasForeground({ data, width, height }, homography, tile) {
  const [cornerX, cornerY] = mapPoint(homography, tile.left, tile.top);
  const [centerX, centerY] = mapPoint(homography, tile.left + TILE_SIDE_PIXELS / 2, tile.top + TILE_SIDE_PIXELS / 2);
  const radius = Math.max(Math.abs(centerX - cornerX), Math.abs(centerY - cornerY)) + TILE_MARGIN_PIXELS;
  const left = Math.max(0, Math.floor(centerX - radius));
  const top = Math.max(0, Math.floor(centerY - radius));
  const right = Math.min(width, Math.ceil(centerX + radius));
  const bottom = Math.min(height, Math.ceil(centerY + radius));
  for (let y = top; y < bottom; y += 1) {
    // A checkerboard of samples intersects every rule, also one a single pixel wide.
    for (let x = left + (y % 2); x < right; x += 2) {
      if (data[y * width + x] >= MIN_TILE_INTENSITY) return true;
    }
  }
  return false;
}

function sampleNearest({ data, width }, x, y) {
  return data[((y + 0.5) | 0) * width + ((x + 0.5) | 0)];
}

function warpTile(source, target, { homography, gain, tile }) {
  // mapPoint would allocate an array for each pixel.
  const [[xPerColumn, xPerRow, originX], [yPerColumn, yPerRow, originY], [depthPerColumn, depthPerRow]] = homography;
  const maxX = source.intensity.width - 1;
  const maxY = source.intensity.height - 1;
  for (let row = tile.top; row < tile.bottom; row += 1) {
    for (let column = tile.left; column < tile.right; column += 1) {
      const inverseDepth = 1 / (depthPerColumn * column + depthPerRow * row + 1);
      const x = (xPerColumn * column + xPerRow * row + originX) * inverseDepth;
      const y = (yPerColumn * column + yPerRow * row + originY) * inverseDepth;
      const isOnSource = x >= 0 && y >= 0 && x < maxX && y < maxY;
      if (!isOnSource) continue;

      const offset = row * target.intensity.width + column;
      target.intensity.data[offset] = Math.min(MAX_PIXEL_VALUE, (gain * sampleBilinear(source.intensity, x, y)) | 0);
      target.chroma.data[offset] = Math.min(MAX_PIXEL_VALUE, (gain * sampleNearest(source.chroma, x, y)) | 0);
    }
  }
}

/**
 * Resamples a Foreground through a homography into one of width x height pixels, and multiplies its values by gain.
 * sharp has affine transforms only, which cannot remove perspective.
 */
export function warpForeground(source, homography, { width, height }, gain) {
  const target = { intensity: createPlane(width, height), chroma: createPlane(width, height) };
  for (let top = 0; top < height; top += TILE_SIDE_PIXELS) {
    for (let left = 0; left < width; left += TILE_SIDE_PIXELS) {
      const tile = clipBox(
        { left, top, right: left + TILE_SIDE_PIXELS, bottom: top + TILE_SIDE_PIXELS },
        target.intensity,
      );
      if (hasForeground(source.intensity, homography, tile)) warpTile(source, target, { homography, gain, tile });
    }
  }
  return target;
}
