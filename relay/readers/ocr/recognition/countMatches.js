/** pattern must have the global flag. */
export const countMatches = (text, pattern) => text.match(pattern)?.length ?? 0;
