import { comparePersonNames } from '../../../../../src/models/claim/compareNames.js';
import { listSectionTokens } from '../sections/selectSections.js';
import { hasTag, joinText } from '../tokens/token.js';
import { splitBefore } from '../tokens/tokenRanges.js';
import { groupParties, listPersons } from './groupParties.js';

/** Witnesses, writers, neighbours and earlier owners are named in the other sections. */
const PARTY_SECTION_KINDS = ['preamble', 'summary', 'totalArea', 'payment', 'parties'];
const OPPOSITE_ROLES = { donor: 'recipient', recipient: 'donor' };

/** A side with only an ordinal has the role that the other side lacks. With none stated, ১ম পক্ষ is the donor. */
function inferRole({ ordinal }, groups) {
  const isFirst = hasTag(ordinal, 'firstParty');
  const otherSide = groups.find((group) => group.role && hasTag(group.ordinal, 'firstParty') !== isFirst);
  if (otherSide) return OPPOSITE_ROLES[otherSide.role];
  return isFirst ? 'donor' : 'recipient';
}

/** Both sides of an exchange or partition may be called দাতা, and then only their ordinals tell them apart. */
function assignRoles(groups) {
  const hasOneRole = groups.length > 1 && groups.every(({ role, ordinal }) => ordinal && role === groups[0].role);
  const statedGroups = hasOneRole ? groups.map((group) => ({ ...group, role: null })) : groups;
  return statedGroups.map((group) => ({
    ...group,
    role: group.role ?? inferRole(group, statedGroups),
    isRoleStated: group.role !== null,
  }));
}

function hasProseBetween(group, laterGroup, tokens) {
  const [startIndex, endIndex] = [group.persons.at(-1), laterGroup.persons[0]].map(({ name }) =>
    tokens.indexOf(name[0]),
  );
  return tokens.slice(startIndex, endIndex).filter((token) => hasTag(token, 'verb', 'dag')).length > 1;
}

/** The parties are introduced together. Groups after the deed's text has begun repeat them, or name other people. */
function selectIntroductions(groups, tokens) {
  const introductions = [];
  const names = [];
  for (const group of groups) {
    const sides = new Set(introductions.map(({ role, ordinal }) => ordinal?.key ?? role));
    if (sides.size > 1 && hasProseBetween(introductions.at(-1), group, tokens)) break;
    const persons = group.persons.filter((person) =>
      names.every((name) => comparePersonNames(name, joinText(person.name)) !== 'same'),
    );
    names.push(...persons.filter((person) => person.representation === null).map((person) => joinText(person.name)));
    if (persons.length > 0) introductions.push({ ...group, persons });
  }
  return introductions;
}

/** Where OCR has lost the role in one "... নাম ও ঠিকানা" heading, it is the role that no other heading has. */
function findUnreadGroups(groups, sections) {
  const roles = new Set(groups.map((group) => group.role));
  const isBesideParties = (index) =>
    [sections[index - 1], sections[index + 1]].some((section) => section?.kind === 'parties');
  const section = sections.find(({ kind }, index) => kind === 'unknownPersons' && isBesideParties(index));
  if (roles.size !== 1 || !section) return [];
  return [{ role: OPPOSITE_ROLES[groups[0].role], isRoleStated: false, persons: listPersons(section.body) }];
}

/**
 * Returns the groups of persons that the deed introduces under a role, with their attorneys and guardians.
 * @returns {{ role: 'donor' | 'recipient', isRoleStated: boolean, ordinal?: object, persons: object[] }[]}
 */
export function findPartyGroups({ sections, tokens }) {
  const sectionRuns = splitBefore(sections, ({ kind }) => !PARTY_SECTION_KINDS.includes(kind));
  const allGroups = sectionRuns.flatMap((run) => groupParties(listSectionTokens(run, ...PARTY_SECTION_KINDS)));
  const groups = assignRoles(selectIntroductions(allGroups, tokens));
  return [...groups, ...findUnreadGroups(groups, sections)];
}
