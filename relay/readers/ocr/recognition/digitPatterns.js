export const DIGIT = /\p{Nd}/u; // ৭ or 7
export const UNAMBIGUOUS_LATIN_DIGIT = /[1-7]/; // 5, which resembles no Bangla digit
export const TWO_DIGITS = /\p{Nd}.*\p{Nd}/u; // ৪১
