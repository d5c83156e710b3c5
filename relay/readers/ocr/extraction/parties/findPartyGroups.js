import { comparePersonNames } from '../../../../../src/models/claim/compareNames.js';
import { countLeadingSections } from '../sections/selectSections.js';
import { hasTag, includesTag, joinText } from '../tokens/token.js';
import { splitBefore } from '../tokens/tokenRanges.js';
import { groupParties, hasMarker } from './groupParties.js';

/** Witnesses, writers, neighbours and earlier owners are named in the other sections. */
const PARTY_SECTION_KINDS = ['preamble', 'summary', 'totalArea', 'payment', 'parties', 'unknownPersons'];
const PRONOUN_TAG_BY_ROLE = { donor: 'firstPerson', recipient: 'secondPerson' };
const MAX_PRONOUN_DISTANCE = 3;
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
    filledGroups.push({ ...group, role, isRoleStated: statedIndex !== -1 });
  }
  return filledGroups;
}

function findGroups({ sections, tokens }) {
  const leadingCount = countLeadingSections(sections);
  const isPartySection = (section) =>
    PARTY_SECTION_KINDS.includes(section.kind) || sections.indexOf(section) < leadingCount;
  const groups = splitBefore(
    sections,
    (section) => !isPartySection(section) || section.kind === 'unknownPersons',
  ).flatMap((run) => groupParties(run.filter(isPartySection).flatMap((section) => section.tokens)));
  const markedGroups = assignRoles(selectIntroductions(groups.filter(hasMarker), tokens));
  return fillMissingRoles(
    markedGroups,
    groups.filter((group) => !hasMarker(group)),
  );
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
 * @returns {{ role: 'donor' | 'recipient', isRoleStated: boolean, ordinal?: object, persons: object[] }[]}
 */
export function findPartyGroups({ sections, tokens, frontMatter }) {
  const groups = findGroups({ sections, tokens });
  const hasRecipient = groups.some(
    ({ role, isRoleStated, ordinal }) => role === 'recipient' && (isRoleStated || ordinal),
  );
  if (hasRecipient || !includesTag(frontMatter, 'powerDeed')) return groups;
  return findGroups({ sections: sections.map(treatAttorneyAsRecipient), tokens });
}
