import { findNameEnd } from '../names/findNameEnd.js';
import { filterByTag, hasTag, includesTag, isLineStart, isUnknownWord } from '../tokens/token.js';
import { listTagIndexes, skipTags } from '../tokens/tokenRanges.js';
import { PROSE_TAGS } from '../vocabulary/tagGroups.js';
import { readListNumber } from './listNumbers.js';
import { isPrincipal, listPartyEntries, MAX_DETAIL_TOKEN_COUNT } from './partyEntries.js';

const MAX_LABEL_TOKEN_COUNT = 5;

/** A greeting or a misread label may stand between a marker and its first person. */
const MAX_INTERVENING_WORD_COUNT = 3;

/** Text with more verbs is the deed's own, and not a remark on a person. */
const MAX_REMARK_VERB_COUNT = 2;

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

/** The next list number continues a list after a remark, such as "বর্তমানে বিদেশে আছেন". */
function isListResumed({ persons }, person) {
  const { precedingTokens } = person;
  const isRemark =
    precedingTokens.length <= MAX_DETAIL_TOKEN_COUNT &&
    filterByTag(precedingTokens, 'verb').length <= MAX_REMARK_VERB_COUNT;
  return isRemark && persons.length > 0 && readListNumber(person) === persons.filter(isPrincipal).length + 1;
}

function isNextPersonOf(group, person) {
  if (group === null) return false;
  if (isListInterrupted(person)) return isListResumed(group, person);
  return group.persons.length === 0 || !hasUnknownLabel(person);
}

function isLeadingMarker(nextEntry) {
  if (!nextEntry?.name) return false;
  const { precedingTokens } = nextEntry;
  const interveningWordCount = precedingTokens.filter(
    (token) => isUnknownWord(token) || hasTag(token, ...PROSE_TAGS),
  ).length;
  return interveningWordCount <= MAX_INTERVENING_WORD_COUNT && !isListInterrupted(nextEntry);
}

/** A marker does not reach back across the deed's header or price. */
function isTrailingMarker({ isHeading, precedingTokens }) {
  const isNear = precedingTokens.length <= MAX_DETAIL_TOKEN_COUNT;
  return !isHeading && isNear && !includesTag(precedingTokens, 'register', 'nature', 'money');
}

/** True when a mother or a deceased parent is named before the marker, although no person was found there. */
function isAfterUnreadPerson({ precedingTokens }, previousEntry) {
  if (previousEntry?.name) return false;
  const tokens = precedingTokens.slice(-MAX_DETAIL_TOKEN_COUNT);
  return listTagIndexes(tokens, 'mother', 'deceased').some((labelIndex) => {
    const nameIndex = skipTags(tokens, labelIndex + 1, 'sign', 'nameLabel');
    return findNameEnd(tokens, nameIndex) > nameIndex;
  });
}

/** A marker between two persons may label either, so its role is inferred when the later person is left without one. */
function markAmbiguousRole(group, nextGroup) {
  const isNextUnmarked = nextGroup !== undefined && !hasMarker(nextGroup);
  return { ...group, isRoleInferred: Boolean(group.isRoleInferred || (group.isMarkerBeforePerson && isNextUnmarked)) };
}

/**
 * Groups persons under their role markers. A marker labels the persons before it when they have none yet ("......
 * প্রথম পক্ষ", "অতঃপর দাতা বলিয়া অভিহিত"), and otherwise the persons after it. A group may be left with no marker.
 * @returns {{ role: string | null, isRoleInferred: boolean, ordinal: object | undefined, persons: object[] }[]}
 */
export function groupParties(tokens) {
  const entries = listPartyEntries(tokens);
  const groups = [];
  let currentGroup = null;
  for (const [index, entry] of entries.entries()) {
    if (entry.name) {
      if (!isNextPersonOf(currentGroup, entry)) {
        currentGroup = { role: null, persons: [] };
        groups.push(currentGroup);
      }
      currentGroup.persons.push(entry);
      continue;
    }

    const { role, ordinal, isHeading, hasColon } = entry;
    const isMarkerBeforePerson = isLeadingMarker(entries[index + 1]);
    if (currentGroup !== null && !hasMarker(currentGroup) && isTrailingMarker(entry)) {
      Object.assign(currentGroup, {
        role,
        ordinal,
        isMarkerBeforePerson,
        isRoleInferred: hasColon && isMarkerBeforePerson,
      });
      currentGroup = null;
    } else if (isHeading || isMarkerBeforePerson) {
      const isRoleInferred = !isHeading && !hasColon && isAfterUnreadPerson(entry, entries[index - 1]);
      currentGroup = { role, ordinal, isRoleInferred, persons: [] };
      groups.push(currentGroup);
    }
  }
  const nonEmptyGroups = groups.filter((group) => group.persons.length > 0);
  return nonEmptyGroups.map((group, index) => markAmbiguousRole(group, nonEmptyGroups[index + 1]));
}
