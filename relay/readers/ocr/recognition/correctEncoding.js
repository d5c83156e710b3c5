const DANDA_HOMOGLYPH = /[|৷]/g; // the currency sign ৷
const MONEY_SUFFIX = /(?<=,\p{Nd}[০0]{2})\/[^)।,]{1,2}$/gu; // the /_ of ৫০,০০০/_, printed as /=
const INITIAL_RI = /(?<![\p{L}\p{M}])(খা?|ঝ)(?=ণ(?!\u09cd))/gu; // the খ of খণের, but not of খণ্ড
const FINAL_ANUSVARA = /(?<=^(ন|ম|ই|তা|সা|পি|পী|এব))ৎং?(?!\p{L})/gu; // the ৎ of নৎ
const BASTU_WITHOUT_VOWEL = /বাস্ত(?=$|ভিট|\p{P})/gu; // বাস্ত, but not the start of বাস্তব
const ZERO_WIDTH_NON_JOINER = '\u200c';

/** What the Bangla models output for a shape, and its standard encoding. Their character set lacks = and ঋ. */
const CORRECTIONS = [
  [DANDA_HOMOGLYPH, '।'],
  [MONEY_SUFFIX, '/-'],
  [INITIAL_RI, 'ঋ'],
  [FINAL_ANUSVARA, 'ং'],
  [BASTU_WITHOUT_VOWEL, 'বাস্তু'],
  ['আ্যা', 'অ্যা'],
  [ZERO_WIDTH_NON_JOINER, ''],
];

export function correctEncoding(text) {
  let correctedText = text;
  for (const [pattern, replacement] of CORRECTIONS) correctedText = correctedText.replaceAll(pattern, replacement);
  return correctedText.normalize('NFC');
}
