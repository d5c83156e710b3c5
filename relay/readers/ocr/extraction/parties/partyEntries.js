import { sort } from 'd3-array';
import { hasTag } from '../tokens/token.js';
import { sliceRun } from '../tokens/tokenRanges.js';
import { findPersons } from './findPersons.js';
import { findRepresentation } from './findRepresentation.js';
import { findRoleMarkers } from './findRoleMarkers.js';

/** Holds every field of the form for one person, with two addresses. */
export const MAX_DETAIL_TOKEN_COUNT = 130;

/** False for an attorney, guardian or officer, who only acts for a party. */
export function isPrincipal(person) {
  return person.representation === null;
}

/** Returns the details up to the first danda, after which the deed's text may begin. */
export function listDescription(details) {
  return sliceRun(details, 0, (token) => !hasTag(token, 'fullStop'));
}

function listDetails(tokens, entry, nextEntry) {
  const candidates = tokens.slice(entry.endIndex, nextEntry?.startIndex).slice(0, MAX_DETAIL_TOKEN_COUNT);
  return sliceRun(candidates, 0, (token) => !hasTag(token, 'verb', 'narrativeOpening'));
}

/** Returns the persons and role markers in reading order. A person's details run up to the next of either. */
export function listPartyEntries(tokens) {
  const matches = sort([...findPersons(tokens), ...findRoleMarkers(tokens)], (match) => match.startIndex);
  const entries = [];
  for (const [index, match] of matches.entries()) {
    const previous = entries.at(-1);
    const precedingTokens = tokens.slice(previous?.endIndex ?? 0, match.startIndex);
    entries.push({
      ...match,
      precedingTokens,
      details: listDetails(tokens, match, matches[index + 1]),
      representation: previous?.name ? findRepresentation(precedingTokens, previous) : null,
    });
  }
  return entries;
}
