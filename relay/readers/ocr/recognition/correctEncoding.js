const DANDA_LOOKALIKE = /[|৷]/g; // the currency sign ৷
const MONEY_SUFFIX = /(?<=,\p{Nd}[০0]{2})\/[^)।,]{1,2}$/gu; // the /_ of ৫০,০০০/_, printed as /=

/** What the Bangla models emit for a shape, and its standard text. Their alphabet has no equals sign. */
const CORRECTIONS = [
  [DANDA_LOOKALIKE, '।'],
  [MONEY_SUFFIX, '/-'],
  ['আ্যা', 'অ্যা'],
  ['\u200c', ''],
];

export function correctEncoding(text) {
  return CORRECTIONS.reduce((result, [emitted, standard]) => result.replaceAll(emitted, standard), text).normalize(
    'NFC',
  );
}
