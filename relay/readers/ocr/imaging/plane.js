/**
 * @typedef {{ data: Uint8Array, width: number, height: number }} Plane One byte per pixel, row by row.
 */

export function createPlane(width, height) {
  return { data: new Uint8Array(width * height), width, height };
}

export function transposePlane({ data, width, height }) {
  const transposed = new Uint8Array(data.length);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      // Most of a page is zero, and a write across rows misses the cache.
      if (data[y * width + x] !== 0) transposed[x * height + y] = data[y * width + x];
    }
  }
  return { data: transposed, width: height, height: width };
}

/** Sets the pixels of box to value. The box may extend past the plane. */
export function fillBox({ data, width, height }, box, value) {
  const left = Math.max(0, box.left);
  const right = Math.max(0, Math.min(width, box.right));
  for (let y = Math.max(0, box.top); y < Math.min(height, box.bottom); y += 1) {
    data.fill(value, y * width + left, y * width + right);
  }
}

/** Returns a copy of the pixels of box. Pixels outside the plane are zero. */
export function cropPlane({ data, width, height }, box) {
  const crop = createPlane(box.right - box.left, box.bottom - box.top);
  const left = Math.max(0, box.left);
  const right = Math.min(width, box.right);
  for (let y = Math.max(0, box.top); y < Math.min(height, box.bottom); y += 1) {
    crop.data.set(data.subarray(y * width + left, y * width + right), (y - box.top) * crop.width + left - box.left);
  }
  return crop;
}
