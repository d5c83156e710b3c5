const TWO_LETTERS = /\p{L}.*\p{L}/u; // দাগ

/** Noise is often recognised as one letter, but seldom with certainty as two. */
export const isCertainWord = (word) => !word.isUncertain && TWO_LETTERS.test(word.text);
