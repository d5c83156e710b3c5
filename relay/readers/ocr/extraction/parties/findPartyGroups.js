import { countLeadingSections } from '../sections/selectSections.js';
import { findByTag, findLastByTag, hasTag } from '../tokens/token.js';
import { splitBefore } from '../tokens/tokenRanges.js';
import { assignRoles } from './assignRoles.js';
import { fillMissingRoles } from './fillMissingRoles.js';
import { groupParties, hasMarker } from './groupParties.js';
import { parseItemNumber } from './listNumbers.js';
import { selectIntroductions } from './selectIntroductions.js';

/** Witnesses, writers, neighbours and earlier owners are named in the other sections. */
const PARTY_SECTION_KINDS = ['preamble', 'summary', 'totalArea', 'payment', 'parties', 'unknownPersons'];

/** A partition may list its co-owners with no ordinals. Each is then a side, in order. */
function splitCoOwners(persons) {
  return persons.map((person, index) => ({ role: index === 0 ? 'donor' : 'recipient', persons: [person] }));
}

/** True for "১ নং দাতার পক্ষে আমমোক্তার:" inside a list of parties, whose next number follows the attorney. */
function isInsidePartyList({ kind, isNumbered, body }, previousSection) {
  if (kind !== 'attorney' || isNumbered || previousSection.kind !== 'parties') return false;
  const previousNumber = parseItemNumber(findLastByTag(previousSection.body, 'itemNumber'));
  return previousNumber !== null && parseItemNumber(findByTag(body, 'itemNumber')) === previousNumber + 1;
}

/** Returns the tokens of each run of sections in which parties may be introduced. */
function listPartyPassages(sections) {
  const leadingSections = sections.slice(0, countLeadingSections(sections));
  const isPartySection = (section) =>
    PARTY_SECTION_KINDS.includes(section.kind) ||
    leadingSections.includes(section) ||
    isInsidePartyList(section, sections[sections.indexOf(section) - 1]);
  const runs = splitBefore(sections, (section) => !isPartySection(section) || section.kind === 'unknownPersons');
  return runs.map((run) => run.filter(isPartySection).flatMap((section) => section.tokens));
}

function findGroupsWithRoles(deed) {
  const { sections, tokens } = deed;
  const groups = listPartyPassages(sections).flatMap(groupParties);
  const markedGroups = assignRoles(selectIntroductions(groups.filter(hasMarker), tokens), deed);
  const unmarkedGroups = groups.filter((group) => !hasMarker(group));
  if (markedGroups.length === 0 && deed.category === 'partition') {
    return splitCoOwners(unmarkedGroups[0]?.persons ?? []);
  }
  return fillMissingRoles(markedGroups, unmarkedGroups);
}

/** In a power of attorney, আমমোক্তার alone names the recipient. */
function retagAttorneyAsRecipient({ kind, tokens }) {
  const isUnqualifiedAttorney = (token, index) => hasTag(token, 'attorney') && !hasTag(tokens[index + 1], 'donor');
  return {
    kind: kind === 'attorney' ? 'parties' : kind,
    tokens: tokens.map((token, index) =>
      isUnqualifiedAttorney(token, index) ? { ...token, tags: ['word', 'recipient'] } : token,
    ),
  };
}

/**
 * Returns the groups of persons that the deed introduces under a role, with their attorneys and guardians.
 * @returns {{ role: 'donor' | 'recipient', isRoleInferred?: boolean, ordinal?: object, persons: object[] }[]}
 */
export function findPartyGroups(deed) {
  const groups = findGroupsWithRoles(deed);
  const hasRecipient = groups.some(
    ({ role, isRoleInferred, ordinal }) => role === 'recipient' && (!isRoleInferred || ordinal),
  );
  if (hasRecipient || deed.category !== 'power_of_attorney') return groups;
  return findGroupsWithRoles({ ...deed, sections: deed.sections.map(retagAttorneyAsRecipient) });
}
