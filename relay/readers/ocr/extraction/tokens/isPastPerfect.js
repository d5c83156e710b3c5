const PAST_PERFECT = /(?:যা|ে)ছিল/; // the key of করিয়াছিলাম

/** A deed uses this tense for earlier deeds, and never for itself. */
export function isPastPerfect(token) {
  return PAST_PERFECT.test(token.key);
}
