const SPACE_AFTER_DIGIT = /([০-৯]) /g; // the "২ " of ২ ক্রান্তি
const SPACE_BEFORE_DIGIT = / ([০-৯])/g; // the " ২" of আর.এস ২৬২

/** Replaces each space after a number with a no-break space, so that ২ কড়া ২ ক্রান্তি wraps only between its parts. */
export function bindNumbersToUnits(text) {
  return text.replace(SPACE_AFTER_DIGIT, '$1\u00a0');
}

/** Replaces each space before a number with a no-break space, so that আর.এস ২৬২ stays on one line. */
export function bindNumbersToLabels(text) {
  return text.replace(SPACE_BEFORE_DIGIT, '\u00a0$1');
}
