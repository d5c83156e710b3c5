import { hasTag } from '../tokens/token.js';

/** A copy says so in its title, margin or attestation. "বায়া দলিলের সহিমোহর নকল" only mentions another paper's copy. */
export function isCertifiedCopy({ sections, frontMatter, marginTokens }) {
  const bodyTokens = sections
    .filter(({ kind }) => !['history', 'attachments'].includes(kind))
    .flatMap(({ tokens }) => tokens);
  const isAttestation = (token, index) => {
    const isOfOtherPaper =
      hasTag(bodyTokens[index - 1], 'deed', 'khatian', 'deedType') && !hasTag(bodyTokens[index - 2], 'thisDeed');
    return hasTag(token, 'certifiedCopy') && !isOfOtherPaper;
  };
  return (
    [...frontMatter, ...marginTokens].some((token) => hasTag(token, 'certifiedCopy')) || bodyTokens.some(isAttestation)
  );
}
