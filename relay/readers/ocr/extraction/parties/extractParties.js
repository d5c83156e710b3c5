import { comparePersonNames } from '../../../../../src/models/claim/compareNames.js';
import { createField, markUncertain } from '../createField.js';
import { createNameField } from '../names/createNameField.js';
import { hasTag, joinText } from '../tokens/token.js';
import { groupParties } from './groupParties.js';
import { readAddress, readRelation } from './readPersonDetails.js';
import { readShare } from './readShare.js';

/** Witnesses, writers, neighbours and earlier owners are named in the other sections. */
const PARTY_SECTION_KINDS = ['preamble', 'summary', 'totalArea', 'payment', 'parties'];

function getRole({ role, ordinal }) {
  return role ?? (hasTag(ordinal, 'firstParty') ? 'donor' : 'recipient');
}

/** The parties are introduced once. Later groups repeat them in a signature block, an allotment or an affidavit. */
function selectIntroductions(groups) {
  const selectedGroups = [];
  for (const group of groups) {
    const knownNames = selectedGroups.flatMap(({ persons }) => persons.map((person) => joinText(person.name)));
    const hasBothRoles = new Set(selectedGroups.map(getRole)).size === 2;
    const isNew = (person) =>
      knownNames.every((name) => {
        const comparison = comparePersonNames(name, joinText(person.name));
        return comparison !== 'same';
      }) &&
      (!hasBothRoles || readRelation(person.details) !== null);
    const persons = group.persons.filter(isNew);
    if (persons.length > 0) selectedGroups.push({ ...group, persons });
  }
  return selectedGroups;
}

/** Returns the groups of persons that the deed introduces under a role, with their attorneys and guardians. */
export function findPartyGroups({ sections }) {
  const firstPartyIndex = sections.findIndex((section) => section.kind === 'parties');
  const isPartySection = ({ kind }, index) =>
    PARTY_SECTION_KINDS.includes(kind) || (index < firstPartyIndex && kind === 'citedDeed');
  return selectIntroductions(groupParties(sections.filter(isPartySection).flatMap((section) => section.tokens)));
}

/** "উভয়ের পিতা" or "সর্ব সাং" after the last person of a list also describes those before. */
function readOwnOrJointDetail(persons, index, readDetail) {
  const [ownDetail, ...laterDetails] = persons.slice(index).map((person) => readDetail(person.details));
  return ownDetail ?? laterDetails.find((detail) => detail?.isJoint);
}

function createParties(group, deed) {
  const persons = group.persons.filter((person, index) => index === 0 || person.representation === null);
  return persons.map((person, index) => {
    const relation = readOwnOrJointDetail(persons, index, readRelation);
    return {
      name: createNameField(person.name, deed),
      relation: relation ? createNameField(relation.name, deed, relation.label) : null,
      address: createField(readOwnOrJointDetail(persons, index, readAddress)?.tokens ?? []),
      share: readShare(person, deed),
    };
  });
}

/** In a sale, "১ম পক্ষ" alone may be either side, so the names are uncertain unless the other side has a role. */
export function extractParties(deed, partyGroups, deedCategory) {
  const isRoleInDoubt = deedCategory === 'sale' && partyGroups.every((group) => group.role === null);
  const [donors, recipients] = ['donor', 'recipient'].map((role) =>
    partyGroups
      .filter((group) => getRole(group) === role)
      .flatMap((group) => createParties(group, deed))
      .map((party) => (isRoleInDoubt ? { ...party, name: markUncertain(party.name) } : party)),
  );
  return { donors, recipients };
}
