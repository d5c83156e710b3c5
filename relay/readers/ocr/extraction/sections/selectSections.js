import { hasTag, includesTag } from '../tokens/token.js';
import { findRunEnd } from '../tokens/tokenRanges.js';
import { RELATION_TAGS } from '../vocabulary/tagGroups.js';

const FRONT_MATTER_KINDS = ['preamble', 'summary', 'totalArea', 'payment', 'signatures', 'citedDeed'];
const SUMMARY_ITEM_KINDS = ['totalArea', 'payment'];

export function listSectionTokens(sections, ...kinds) {
  return sections.filter((section) => kinds.includes(section.kind)).flatMap((section) => section.tokens);
}

/** Counts the sections before the deed's text begins. A stamp vendor's note or the registrar's name may be among them. */
export function countLeadingSections(sections) {
  return findRunEnd(
    sections,
    0,
    ({ kind }, index) =>
      FRONT_MATTER_KINDS.includes(kind) && (index === 0 || !includesTag(sections[index - 1].tokens, ...RELATION_TAGS)),
  );
}

/** Returns the tokens in which a deed describes itself: all that precedes the first party, and the summary. */
export function listFrontMatterTokens(sections) {
  const tokens = sections.slice(0, countLeadingSections(sections)).flatMap((section) => section.tokens);
  const endIndex = findRunEnd(tokens, 0, (token) => !hasTag(token, ...RELATION_TAGS, 'narrativeOpening'));

  const summaryIndex = sections.findIndex((section) => section.kind === 'summary');
  const summaryEnd = findRunEnd(sections, summaryIndex + 1, (section) => SUMMARY_ITEM_KINDS.includes(section.kind));
  const summarySections = summaryIndex === -1 ? [] : sections.slice(summaryIndex, summaryEnd);
  return [...new Set([...tokens.slice(0, endIndex), ...summarySections.flatMap((section) => section.tokens)])];
}
