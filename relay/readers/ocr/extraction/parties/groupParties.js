import { hasTag, includesTag, isUnknownWord } from '../tokens/token.js';
import { PROSE_TAGS } from '../vocabulary/tagGroups.js';
import { findPersons } from './findPersons.js';
import { findRoleMarkers } from './findRoleMarkers.js';

const MAX_DETAIL_TOKEN_COUNT = 130;
const MAX_INTRODUCTION_TOKEN_COUNT = 12;

function findRepresentation(introduction) {
  if (includesTag(introduction, 'attorney')) return 'attorney';
  return includesTag(introduction, 'representative') ? 'representative' : null;
}

/** Returns the persons and role markers in reading order. A person's details run up to the next of either. */
function listEntries(tokens) {
  const entries = [...findPersons(tokens), ...findRoleMarkers(tokens)].sort(
    (left, right) => left.startIndex - right.startIndex,
  );
  return entries.map((entry, index) => {
    const precedingTokens = tokens.slice(entries[index - 1]?.endIndex ?? 0, entry.startIndex);
    const detailEnd = Math.min(entries[index + 1]?.startIndex ?? Infinity, entry.endIndex + MAX_DETAIL_TOKEN_COUNT);
    return {
      ...entry,
      precedingTokens,
      details: tokens.slice(entry.endIndex, detailEnd),
      representation: entries[index - 1]?.name
        ? findRepresentation(precedingTokens.slice(-MAX_INTRODUCTION_TOKEN_COUNT))
        : null,
    };
  });
}

export function listPersons(tokens) {
  return listEntries(tokens).filter((entry) => entry.name);
}

function isListInterrupted({ precedingTokens }) {
  return precedingTokens.length > MAX_DETAIL_TOKEN_COUNT || includesTag(precedingTokens, 'verb', 'narrativeOpening');
}

function isLeadingMarker(nextEntry) {
  if (!nextEntry?.name) return false;
  const { precedingTokens } = nextEntry;
  const proseCount = precedingTokens.filter((token) => isUnknownWord(token) || hasTag(token, ...PROSE_TAGS)).length;
  return proseCount <= 3 && !isListInterrupted(nextEntry);
}

/**
 * Gives persons their role markers. A marker labels the persons before it when they have none yet ("...... প্রথম পক্ষ",
 * "অতঃপর দাতা বলিয়া অভিহিত"), and otherwise the persons after it.
 * @returns {{ role: string | null, ordinal: object | undefined, persons: object[] }[]}
 */
export function groupParties(tokens) {
  const entries = listEntries(tokens);
  const groups = [];
  let openGroup = null;
  let unlabelledPersons = [];
  entries.forEach((entry, index) => {
    if (entry.name) {
      if (isListInterrupted(entry)) [openGroup, unlabelledPersons] = [null, []];
      (openGroup?.persons ?? unlabelledPersons).push(entry);
      return;
    }
    const { role, ordinal } = entry;
    if (!entry.isHeading && unlabelledPersons.length > 0 && entry.precedingTokens.length <= MAX_DETAIL_TOKEN_COUNT) {
      groups.push({ role, ordinal, persons: unlabelledPersons });
    } else if (isLeadingMarker(entries[index + 1])) {
      openGroup = { role, ordinal, persons: [] };
      groups.push(openGroup);
    }
    unlabelledPersons = [];
  });
  return groups;
}
