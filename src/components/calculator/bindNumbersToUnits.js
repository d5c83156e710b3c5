const SPACE_AFTER_DIGIT = /([০-৯]) /g; // the "২ " of ২ ক্রান্তি

/** Replaces each space after a number with a no-break space, so that ২ কড়া ২ ক্রান্তি wraps only between its parts. */
export function bindNumbersToUnits(text) {
  return text.replace(SPACE_AFTER_DIGIT, '$1\u00a0');
}
