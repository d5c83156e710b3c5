import { sort } from 'd3-array';
import { hasTag, includesTag } from '../tokens/token.js';
import { sliceRun } from '../tokens/tokenRanges.js';
import { findPersons } from './findPersons.js';
import { findRoleMarkers } from './findRoleMarkers.js';

/** Holds every field of the form for one person, with two addresses. */
export const MAX_DETAIL_TOKEN_COUNT = 130;

/** Holds a phrase that cites an attorney's power by its date and number. */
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

/** False for an attorney, guardian or officer, who only acts for a party. */
export function isPrincipal(person) {
  return person.representation === null;
}

function listDetails(tokens, entry, nextEntry) {
  const candidates = tokens.slice(entry.endIndex, nextEntry?.startIndex).slice(0, MAX_DETAIL_TOKEN_COUNT);
  return sliceRun(candidates, 0, (token) => !hasTag(token, 'verb', 'narrativeOpening'));
}

/** Returns the persons and role markers in reading order. A person's details run up to the next of either. */
export function listPartyEntries(tokens) {
  const entries = sort([...findPersons(tokens), ...findRoleMarkers(tokens)], (entry) => entry.startIndex);
  return entries.map((entry, index) => {
    const previous = entries[index - 1];
    const precedingTokens = tokens.slice(previous?.endIndex ?? 0, entry.startIndex);
    return {
      ...entry,
      precedingTokens,
      details: listDetails(tokens, entry, entries[index + 1]),
      representation: previous?.name ? findRepresentation(listIntroduction(precedingTokens), previous.name) : null,
    };
  });
}
