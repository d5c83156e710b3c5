import { hasTag, includesTag, isLineStart, isUnknownWord } from '../tokens/token.js';
import { findRunEnd } from '../tokens/tokenRanges.js';
import { PROSE_TAGS } from '../vocabulary/tagGroups.js';
import { findPersons } from './findPersons.js';
import { findRoleMarkers } from './findRoleMarkers.js';

const MAX_DETAIL_TOKEN_COUNT = 130;
const MAX_LABEL_TOKEN_COUNT = 5;
const MAX_INTRODUCTION_TOKEN_COUNT = 12;

/** Returns the words that introduce a person, which begin after the person's list number. */
function listIntroduction(precedingTokens) {
  const tokens = precedingTokens.slice(-MAX_INTRODUCTION_TOKEN_COUNT);
  return tokens.slice(tokens.findLastIndex((token) => hasTag(token, 'itemNumber')) + 1);
}

function findRepresentation(introduction, previousName) {
  if (includesTag(introduction, 'attorney', 'powerDeed')) return 'attorney';
  const isOfficer = includesTag(previousName, 'organization') && includesTag(introduction, 'officer');
  return isOfficer || includesTag(introduction, 'representative') ? 'representative' : null;
}

/** Returns the persons and role markers in reading order. A person's details run up to the next of either. */
function listEntries(tokens) {
  const entries = [...findPersons(tokens), ...findRoleMarkers(tokens)].sort(
    (left, right) => left.startIndex - right.startIndex,
  );
  return entries.map((entry, index) => {
    const precedingTokens = tokens.slice(entries[index - 1]?.endIndex ?? 0, entry.startIndex);
    const maxEnd = Math.min(entries[index + 1]?.startIndex ?? Infinity, entry.endIndex + MAX_DETAIL_TOKEN_COUNT);
    const detailEnd = findRunEnd(
      tokens,
      entry.endIndex,
      (token, tokenIndex) => tokenIndex < maxEnd && !hasTag(token, 'verb', 'narrativeOpening'),
    );
    return {
      ...entry,
      precedingTokens,
      details: tokens.slice(entry.endIndex, detailEnd),
      representation: entries[index - 1]?.name
        ? findRepresentation(listIntroduction(precedingTokens), entries[index - 1].name)
        : null,
    };
  });
}

export function hasMarker({ role, ordinal }) {
  return role !== null || ordinal !== undefined;
}

function isListInterrupted({ precedingTokens }) {
  return (
    precedingTokens.length > MAX_DETAIL_TOKEN_COUNT ||
    includesTag(precedingTokens, 'verb', 'narrativeOpening', 'schedule')
  );
}

/** True when the person's line begins with a label that is neither a role nor নাম, such as a misread role. */
function hasUnknownLabel({ precedingTokens, representation }) {
  const label = precedingTokens.slice(precedingTokens.findLastIndex(isLineStart));
  const isLabel = label.length <= MAX_LABEL_TOKEN_COUNT && hasTag(label.at(-1), 'colon') && !label[0].tableRow;
  return isLabel && representation === null && !includesTag(label, 'nameLabel', 'itemNumber', 'numberSign');
}

function isLeadingMarker(nextEntry) {
  if (!nextEntry?.name) return false;
  const { precedingTokens } = nextEntry;
  const proseCount = precedingTokens.filter((token) => isUnknownWord(token) || hasTag(token, ...PROSE_TAGS)).length;
  return proseCount <= 3 && !isListInterrupted(nextEntry);
}

/** A marker does not reach back across the deed's header or price. */
function isTrailingMarker({ isHeading, precedingTokens }) {
  const isNear = precedingTokens.length <= MAX_DETAIL_TOKEN_COUNT;
  return !isHeading && isNear && !includesTag(precedingTokens, 'register', 'nature', 'money');
}

/** A marker between two persons may label either, so it is a guess when the later person is left without one. */
function markAmbiguousRole(group, nextGroup) {
  const isNextUnmarked = nextGroup !== undefined && !hasMarker(nextGroup);
  return { ...group, isRoleGuessed: Boolean(group.isMarkerBeforePerson) && isNextUnmarked };
}

/**
 * Groups persons under their role markers. A marker labels the persons before it when they have none yet ("......
 * প্রথম পক্ষ", "অতঃপর দাতা বলিয়া অভিহিত"), and otherwise the persons after it. A group may be left with no marker.
 * @returns {{ role: string | null, isRoleGuessed: boolean, ordinal: object | undefined, persons: object[] }[]}
 */
export function groupParties(tokens) {
  const entries = listEntries(tokens);
  const groups = [];
  let openGroup = null;
  entries.forEach((entry, index) => {
    if (entry.name) {
      if (openGroup === null || isListInterrupted(entry) || (openGroup.persons.length > 0 && hasUnknownLabel(entry))) {
        openGroup = { role: null, persons: [] };
        groups.push(openGroup);
      }
      openGroup.persons.push(entry);
      return;
    }
    const { role, ordinal, isHeading } = entry;
    const isMarkerBeforePerson = isLeadingMarker(entries[index + 1]);
    if (openGroup !== null && !hasMarker(openGroup) && isTrailingMarker(entry)) {
      Object.assign(openGroup, { role, ordinal, isMarkerBeforePerson });
      openGroup = null;
    } else if (isHeading || isMarkerBeforePerson) {
      openGroup = { role, ordinal, persons: [] };
      groups.push(openGroup);
    }
  });
  return groups
    .filter((group) => group.persons.length > 0)
    .map((group, index, personGroups) => markAmbiguousRole(group, personGroups[index + 1]));
}
