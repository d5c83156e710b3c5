import { hasTag, includesTag } from '../tokens/token.js';
import { findRunEnd, sliceRun } from '../tokens/tokenRanges.js';
import { RELATION_TAGS } from '../vocabulary/tagGroups.js';

/** The sections that give the numbers and parties of other deeds. */
export const CITING_SECTION_KINDS = ['history', 'citedDeed', 'attorney', 'attachments'];

const FRONT_MATTER_KINDS = ['preamble', 'summary', 'totalArea', 'payment', 'signatures', 'citedDeed'];
const SUMMARY_ITEM_KINDS = ['totalArea', 'payment'];

export function listSectionTokens(sections, ...kinds) {
  return sections.filter((section) => kinds.includes(section.kind)).flatMap((section) => section.tokens);
}

/**
 * Counts the sections before the deed's text begins. A stamp vendor's note or the registrar's name may be among them.
 */
export function countLeadingSections(sections) {
  return findRunEnd(sections, 0, ({ kind }, index) => {
    const isAfterParty = index > 0 && includesTag(sections[index - 1].tokens, ...RELATION_TAGS);
    return FRONT_MATTER_KINDS.includes(kind) && !isAfterParty;
  });
}

/** The summary's lines for the area and the price are also headings, so each of them begins a section. */
function listSummaryTokens(sections) {
  const startIndex = sections.findIndex((section) => section.kind === 'summary');
  if (startIndex === -1) return [];
  const endIndex = findRunEnd(sections, startIndex + 1, (section) => SUMMARY_ITEM_KINDS.includes(section.kind));
  return sections.slice(startIndex, endIndex).flatMap((section) => section.tokens);
}

/** Returns the tokens in which a deed describes itself: all that precedes the first party, and the summary. */
export function listFrontMatterTokens(sections) {
  const leadingTokens = sections.slice(0, countLeadingSections(sections)).flatMap((section) => section.tokens);
  const headerTokens = sliceRun(leadingTokens, 0, (token) => !hasTag(token, ...RELATION_TAGS, 'narrativeOpening'));
  return [...new Set([...headerTokens, ...listSummaryTokens(sections)])];
}
