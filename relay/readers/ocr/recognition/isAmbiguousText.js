/** In a blurred image, some fonts' comma is indistinguishable from a point. */
const POINT_BEFORE_HUNDREDS = /[1-9১-৯]\p{Nd}*\.\p{Nd}[0০]{2}(?!\p{Nd})/u; // ৪.২০০, for ৪,২০০
const POINT_IN_SUM = /\p{Nd}\.(\p{Nd}{3}\/-|\p{Nd}{2},\p{Nd}{3})/u; // ৮.৫৭৫/- or ২.৩৫,০০০

/** The models split the conjunct ব্ব into two letters. */
const SPLIT_CONJUNCT = /(?<!\u09cd)বব/; // জববার, for জব্বার

/** Some fonts set the chandrabindu too low to be detected. These parts of names nearly always have one. */
const MISSING_CHANDRABINDU = /^খা\p{P}*$|গাও|চাদ/u; // খা, for খাঁ

const AMBIGUOUS_PATTERNS = [POINT_BEFORE_HUNDREDS, POINT_IN_SUM, SPLIT_CONJUNCT, MISSING_CHANDRABINDU];

/** Tells whether text is what the models, with any confidence, also output for a different value. */
export function isAmbiguousText(text) {
  return AMBIGUOUS_PATTERNS.some((pattern) => pattern.test(text));
}
