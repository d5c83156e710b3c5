import { comparePersonNames } from '../../../../../src/models/claim/compareNames.js';
import { listDeedNumberIndexes } from '../header/deedCitations.js';
import { countLeadingSections } from '../sections/selectSections.js';
import { hasTag, includesTag, joinText } from '../tokens/token.js';
import { splitBefore } from '../tokens/tokenRanges.js';
import { assignRoles } from './assignRoles.js';
import { groupParties, hasMarker } from './groupParties.js';
import { readRelation } from './readPersonDetails.js';

/** Witnesses, writers, neighbours and earlier owners are named in the other sections. */
const PARTY_SECTION_KINDS = ['preamble', 'summary', 'totalArea', 'payment', 'parties', 'unknownPersons'];
const PRONOUN_TAG_BY_ROLE = { donor: 'firstPerson', recipient: 'secondPerson' };
const MAX_PRONOUN_DISTANCE = 3;

function hasProseBetween(group, laterGroup, tokens) {
  const [startIndex, endIndex] = [group.persons.at(-1), laterGroup.persons[0]].map(({ name }) =>
    tokens.indexOf(name[0]),
  );
  const between = tokens.slice(startIndex, endIndex);
  return (
    between.filter((token) => hasTag(token, 'verb', 'dag')).length > 1 || listDeedNumberIndexes(between).length > 0
  );
}

/** Two cousins may share a name, so different fathers make different persons. */
function isSamePerson(left, right) {
  const compareNames = (leftName, rightName) => comparePersonNames(joinText(leftName), joinText(rightName));
  if (compareNames(left.name, right.name) !== 'same') return false;
  const relationNames = [left, right].map(({ details }) => readRelation(details)?.name);
  return relationNames.includes(undefined) || compareNames(...relationNames) !== 'different';
}

/** The parties are introduced together. Groups after the deed's text has begun repeat them, or name other people. */
function selectIntroductions(groups, tokens) {
  const introductions = [];
  const parties = [];
  for (const group of groups) {
    const sides = new Set(introductions.map(({ role, ordinal }) => ordinal?.key ?? role));
    if (sides.size > 1 && hasProseBetween(introductions.at(-1), group, tokens)) break;
    const persons = group.persons.filter((person) => !parties.some((party) => isSamePerson(party, person)));
    parties.push(...persons.filter((person) => person.representation === null));
    if (persons.length > 0) introductions.push({ ...group, persons });
  }
  return introductions;
}

/**
 * Gives a role that no marker has given to persons who have none: to "আমি" as the donor and "আপনি" as the recipient,
 * or else, as a guess, to the first such persons, whose heading OCR may have lost.
 */
function fillMissingRoles(groups, unmarkedGroups) {
  const isIntroducedBy = ({ persons }, ...tags) =>
    includesTag(persons[0].precedingTokens.slice(-MAX_PRONOUN_DISTANCE), ...tags);
  const names = groups.flatMap(({ persons }) => persons.map((person) => joinText(person.name)));
  const candidates = unmarkedGroups.filter(({ persons }) => !names.includes(joinText(persons[0].name)));
  const filledGroups = [...groups];
  for (const [role, pronounTag] of Object.entries(PRONOUN_TAG_BY_ROLE)) {
    if (groups.some((group) => group.role === role)) continue;
    const statedIndex = candidates.findIndex((group) => isIntroducedBy(group, pronounTag));
    if (statedIndex === -1 && (filledGroups.length === 0 || candidates.length === 0)) continue;
    const [group] = candidates.splice(Math.max(0, statedIndex), 1);
    filledGroups.push({ ...group, role, isRoleGuessed: statedIndex === -1 });
  }
  return filledGroups;
}

function hasRelation({ persons }) {
  return persons.some(({ details }) => readRelation(details) !== null);
}

/** Where a person with a father or husband is left with no role, a bare name may have taken that role. */
function markBareNames(groups, unmarkedGroups) {
  if (!unmarkedGroups.some(hasRelation)) return groups;
  const isBareName = (group) => !hasRelation(group) && !includesTag(group.persons[0].name, 'organization');
  return groups.map((group) => (isBareName(group) ? { ...group, isRoleGuessed: true } : group));
}

/** A partition may list its co-owners with no ordinals. Each is then a side, in order. */
function splitCoOwners(persons) {
  return persons.map((person, index) => ({ role: index === 0 ? 'donor' : 'recipient', persons: [person] }));
}

/** Returns the tokens of each run of sections in which parties may be introduced. */
function listPartyPassages(sections) {
  const leadingSections = sections.slice(0, countLeadingSections(sections));
  const isPartySection = (section) => PARTY_SECTION_KINDS.includes(section.kind) || leadingSections.includes(section);
  const runs = splitBefore(sections, (section) => !isPartySection(section) || section.kind === 'unknownPersons');
  return runs.map((run) => run.filter(isPartySection).flatMap((section) => section.tokens));
}

function findGroups(deed) {
  const { sections, tokens } = deed;
  const groups = listPartyPassages(sections).flatMap(groupParties);
  const markedGroups = assignRoles(selectIntroductions(groups.filter(hasMarker), tokens), deed);
  const unmarkedGroups = groups.filter((group) => !hasMarker(group));
  if (markedGroups.length === 0 && deed.category === 'partition') {
    return splitCoOwners(unmarkedGroups[0]?.persons ?? []);
  }
  return fillMissingRoles(markBareNames(markedGroups, unmarkedGroups), unmarkedGroups);
}

/** In a power of attorney, আমমোক্তার alone names the recipient. */
function treatAttorneyAsRecipient({ kind, tokens }) {
  const isBareAttorney = (token, index) => hasTag(token, 'attorney') && !hasTag(tokens[index + 1], 'donor');
  return {
    kind: kind === 'attorney' ? 'parties' : kind,
    tokens: tokens.map((token, index) =>
      isBareAttorney(token, index) ? { ...token, tags: ['word', 'recipient'] } : token,
    ),
  };
}

/**
 * Returns the groups of persons that the deed introduces under a role, with their attorneys and guardians.
 * @returns {{ role: 'donor' | 'recipient', isRoleGuessed?: boolean, ordinal?: object, persons: object[] }[]}
 */
export function findPartyGroups(deed) {
  const groups = findGroups(deed);
  const hasRecipient = groups.some(
    ({ role, isRoleGuessed, ordinal }) => role === 'recipient' && (!isRoleGuessed || ordinal),
  );
  if (hasRecipient || deed.category !== 'power_of_attorney') return groups;
  return findGroups({ ...deed, sections: deed.sections.map(treatAttorneyAsRecipient) });
}
