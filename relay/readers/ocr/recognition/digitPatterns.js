export const DIGIT = /\p{Nd}/u; // ৭ or 7
export const UNAMBIGUOUS_LATIN_DIGIT = /[1-7]/; // 5, which resembles no Bangla digit
export const TWO_DIGITS = /\p{Nd}.*\p{Nd}/u; // ৪১
export const NUMBER = /^\P{L}*\p{Nd}\P{L}*$/u; // (১২.৫)
export const TALL_CHARACTER = /[^.,-]/g; // a digit, a slash or a bracket
