const DANDA_HOMOGLYPH = /[|৷]/g; // the currency sign ৷
const MONEY_SUFFIX = /(?<=,\p{Nd}[০0]{2})\/[^)।,]{1,2}$/gu; // the /_ of ৫০,০০০/_, printed as /=
const ZERO_WIDTH_NON_JOINER = '\u200c';

/** What the Bangla models output for a shape, and its standard encoding. Their character set has no equals sign. */
const CORRECTIONS = [
  [DANDA_HOMOGLYPH, '।'],
  [MONEY_SUFFIX, '/-'],
  ['আ্যা', 'অ্যা'],
  [ZERO_WIDTH_NON_JOINER, ''],
];

export function correctEncoding(text) {
  let correctedText = text;
  for (const [pattern, replacement] of CORRECTIONS) correctedText = correctedText.replaceAll(pattern, replacement);
  return correctedText.normalize('NFC');
}
