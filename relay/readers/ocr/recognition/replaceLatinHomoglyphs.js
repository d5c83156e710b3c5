const LATIN_HOMOGLYPH = /[089]/g; // 8, which resembles ৪
const BANGLA_DIGIT_BY_HOMOGLYPH = { 0: '০', 8: '৪', 9: '৭' };

export function replaceLatinHomoglyphs(text) {
  return text.replace(LATIN_HOMOGLYPH, (digit) => BANGLA_DIGIT_BY_HOMOGLYPH[digit]);
}
