import { createField, markUncertain } from '../createField.js';
import { createNameField } from '../names/createNameField.js';
import { BREAK, filterByTag, hasTag, includesTag, isContinuation, isUnreadWord } from '../tokens/token.js';
import { listWordKeys } from '../vocabulary/matchVocabulary.js';
import { isRepresentativeFirst } from './isRepresentativeFirst.js';
import { hasSkippedListNumber, isFromOtherList, parseItemNumber } from './listNumbers.js';
import { isPrincipal, listDescription } from './partyEntries.js';
import { readAddress, readRelation } from './readPersonDetails.js';
import { readShares } from './readShares.js';

/** A name label and its signs may stand between the list number and the name. */
const MAX_LIST_MARK_DISTANCE = 5;

const OTHER_PERSONS_KEYS = listWordKeys('আরও, আরো, অন্যান্য, প্রমুখ');

/** "উভয়ের পিতা" or "সর্ব সাং" after the last person of a list also describes those before, and "পিতা ঐ" repeats. */
function readOwnOrJointDetail(persons, index, readDetail) {
  const ownDetail = readDetail(persons[index].details);
  if (ownDetail?.isDitto) return index > 0 ? readOwnOrJointDetail(persons, index - 1, readDetail) : undefined;
  if (ownDetail) return ownDetail;

  const laterDetails = persons
    .slice(index + 1)
    .map((person) => readDetail(person.details))
    .filter(Boolean);
  const hasOnlyName = !includesTag(persons[index].details, 'word');
  const laterDetail = laterDetails.find((detail) => detail.isJoint || hasOnlyName);
  return laterDetail && { ...laterDetail, isInferred: !laterDetail.isJoint };
}

/** A later person with no list number or "এবং", or with an unread word after it, may be under a lost heading. */
function isListed({ precedingTokens, name }, firstPerson) {
  const { tableRow } = name[0];
  if (tableRow) {
    const isRoleUnread = precedingTokens.some((token) => token.tableRow === tableRow && isUnreadWord(token));
    return firstPerson.name[0].tableRow !== undefined && !isRoleUnread;
  }
  const introduction = precedingTokens.slice(-MAX_LIST_MARK_DISTANCE);
  const markIndex = introduction.findLastIndex((token) => hasTag(token, 'itemNumber', 'conjunction', 'numberSign'));
  if (markIndex === -1 || parseItemNumber(introduction[markIndex]) === 1) return false;
  return !introduction.slice(markIndex).some(isUnreadWord);
}

function isListContinued(persons, index) {
  const person = persons[index];
  const isAfterProse = includesTag(person.precedingTokens, 'verb');
  return isListed(person, persons[0]) && !isAfterProse && !isFromOtherList(person, persons[index - 1]);
}

/** Under names in adjacent columns, the reading order does not show whose details are whose. */
function isBesidePreviousName({ precedingTokens, name }) {
  const hasColumnGap = [...precedingTokens, name[0]].some((token) => token.breakBefore === BREAK.column);
  return hasColumnGap && !includesTag(precedingTokens, 'word');
}

/** The গং of "X, পিং Y গং" belongs to X. A name is uncertain when it stands for others in other words: সহ আরও ৩ জন. */
function createPartyNameField({ name, details }, deed) {
  const description = listDescription(details);
  const field = createNameField(
    [...name, ...filterByTag(readRelation(description)?.name ?? [], 'unnamedOthers')],
    deed,
  );
  const hasOtherPersons = description.some((token) => OTHER_PERSONS_KEYS.includes(token.key) && isContinuation(token));
  // A name of one word may have lost its others.
  return hasOtherPersons || name.length === 1 ? markUncertain(field) : field;
}

function hasDescribedPerson({ persons }) {
  return persons.some(({ details }) => readRelation(details) || readAddress(details));
}

/** Bare names under a role that also introduces described persons may be only a mention, as in an endorsement. */
function isPossibleMention(group, partyGroups) {
  const isDescribedSide = (other) => other.role === group.role && hasDescribedPerson(other);
  return !group.ordinal && !hasDescribedPerson(group) && partyGroups.some(isDescribedSide);
}

function createParties(group, { deed, partyGroups, isRoleUncertain, shareByPerson }) {
  const persons = group.persons.filter(isPrincipal);
  const hasMixedDetails = persons.slice(1).some(isBesidePreviousName);
  const isListUncertain =
    isRoleUncertain ||
    isPossibleMention(group, partyGroups) ||
    hasSkippedListNumber(group.persons) ||
    isRepresentativeFirst(group.persons);
  return persons.map((person, index) => {
    const isUncertain = isListUncertain || (index > 0 && !isListContinued(persons, index));
    const name = createPartyNameField(person, deed);
    const relation = readOwnOrJointDetail(persons, index, readRelation);
    const relationField = relation?.name ? createNameField(relation.name, deed, relation.label) : null;
    const address = createField(readOwnOrJointDetail(persons, index, readAddress)?.tokens ?? []);
    return {
      name: isUncertain ? markUncertain(name) : name,
      relation: isUncertain || hasMixedDetails || relation?.isInferred ? markUncertain(relationField) : relationField,
      address: hasMixedDetails ? markUncertain(address) : address,
      share: shareByPerson.get(person),
    };
  });
}

/** A lost heading can swap the sides, so every party is uncertain when a side is missing or a role is inferred. */
export function extractParties(deed, partyGroups) {
  const hasOneSide = new Set(partyGroups.map((group) => group.role)).size === 1;
  const isRoleUncertain = hasOneSide || partyGroups.some((group) => group.isRoleInferred);
  const principals = partyGroups.flatMap((group) => group.persons).filter(isPrincipal);
  const context = { deed, partyGroups, isRoleUncertain, shareByPerson: readShares(principals, deed) };
  const listParties = (role) =>
    partyGroups.filter((group) => group.role === role).flatMap((group) => createParties(group, context));
  return { donors: listParties('donor'), recipients: listParties('recipient') };
}
