import { hasTag } from '../tokens/token.js';
import { findRunEnd } from '../tokens/tokenRanges.js';
import { RELATION_TAGS } from '../vocabulary/tagGroups.js';

const FRONT_MATTER_KINDS = ['preamble', 'summary', 'totalArea', 'payment', 'signatures', 'citedDeed'];
const SUMMARY_ITEM_KINDS = ['totalArea', 'payment'];

export function listSectionTokens(sections, ...kinds) {
  return sections.filter((section) => kinds.includes(section.kind)).flatMap((section) => section.tokens);
}

/** Returns the tokens in which a deed describes itself: all that precedes the first party, and the summary. */
export function listFrontMatterTokens(sections) {
  const leadingCount = findRunEnd(sections, 0, (section) => FRONT_MATTER_KINDS.includes(section.kind));
  const tokens = sections.slice(0, leadingCount).flatMap((section) => section.tokens);
  const endIndex = findRunEnd(tokens, 0, (token) => !hasTag(token, ...RELATION_TAGS, 'narrativeOpening'));

  const summaryIndex = sections.findIndex((section) => section.kind === 'summary');
  const summaryEnd = findRunEnd(sections, summaryIndex + 1, (section) => SUMMARY_ITEM_KINDS.includes(section.kind));
  const summarySections = summaryIndex === -1 ? [] : sections.slice(summaryIndex, summaryEnd);
  return [...new Set([...tokens.slice(0, endIndex), ...summarySections.flatMap((section) => section.tokens)])];
}
