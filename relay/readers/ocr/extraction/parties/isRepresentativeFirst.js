import { hasTag, includesTag } from '../tokens/token.js';
import { findIndexBefore, listTagIndexes } from '../tokens/tokenRanges.js';
import { ROLE_TAGS } from '../vocabulary/tagGroups.js';
import { isPrincipal, listDescription } from './partyEntries.js';

/** As many as in "এর পক্ষে নির্বাহী পরিচালক জনাব". */
const INTRODUCTION_TOKEN_COUNT = 5;

/** True for "Y এর পক্ষে" and "সরকারের পক্ষে", and false for "দাতার পক্ষে". */
function hasNamedPrincipal(tokens) {
  return listTagIndexes(tokens, 'representative').some((index) => {
    const owner = tokens[index - 1];
    return owner?.key.endsWith('র') && !hasTag(owner, ...ROLE_TAGS, 'guardian', 'attorney');
  });
}

/** True for "সভাপতি, কাজলা জামে মসজিদ", unless it is given as an occupation. */
function hasOfficerTitle(tokens) {
  return listTagIndexes(tokens, 'officer').some((index) => {
    const isOccupation = hasTag(tokens[findIndexBefore(tokens, index, 'colon')], 'personalDetail');
    return !isOccupation && includesTag(tokens.slice(index), 'organization');
  });
}

/** True when one of persons was read as a party, but may act for a party who is named later or was not recognized. */
export function isRepresentativeFirst(persons) {
  if (hasNamedPrincipal(persons[0].precedingTokens.slice(-INTRODUCTION_TOKEN_COUNT))) return true;
  return persons.some((person, index) => {
    const isRepresented = index < persons.length - 1 && !isPrincipal(persons[index + 1]);
    if (isRepresented || includesTag(person.name, 'organization')) return false;
    const description = listDescription(person.details);
    return hasNamedPrincipal(description) || (isPrincipal(person) && hasOfficerTitle(description));
  });
}
