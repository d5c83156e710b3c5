import { hasTag, includesTag } from '../tokens/token.js';
import { listTagIndexes } from '../tokens/tokenRanges.js';

const OTHER_PAPER_SECTION_KINDS = ['history', 'attachments'];

/** True for "বায়া দলিলের সহিমোহর নকল", and false for "অত্র দলিলের সহিমোহর নকল". */
function isCopyOfOtherPaper(tokens, index) {
  return hasTag(tokens[index - 1], 'deed', 'khatian', 'deedType') && !hasTag(tokens[index - 2], 'thisDeed');
}

/** A copy identifies itself in its title, margin or attestation. */
export function isCertifiedCopy({ sections, frontMatter, marginTokens }) {
  if (includesTag([...frontMatter, ...marginTokens], 'certifiedCopy')) return true;
  const tokens = sections
    .filter(({ kind }) => !OTHER_PAPER_SECTION_KINDS.includes(kind))
    .flatMap((section) => section.tokens);
  return listTagIndexes(tokens, 'certifiedCopy').some((index) => !isCopyOfOtherPaper(tokens, index));
}
