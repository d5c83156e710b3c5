import { formatNumber } from '../models/numerals.js';
import { BYTES_PER_MEGABYTE } from '../models/uploadLimits.js';

/** Formats a size in megabytes, rounded up to a tenth so that no file reads as empty: ১.২. */
export function formatMegabytes(byteCount) {
  return formatNumber(Math.ceil((byteCount / BYTES_PER_MEGABYTE) * 10) / 10, 1);
}
