import { includesTag, joinText } from '../tokens/token.js';
import { readRelation } from './readPersonDetails.js';

const PRONOUN_TAG_BY_ROLE = { donor: 'firstPerson', recipient: 'secondPerson' };

/** As many as in "আমরা, (১)". */
const MAX_PRONOUN_DISTANCE = 3;

function isIntroducedBy({ persons }, pronounTag) {
  return includesTag(persons[0].precedingTokens.slice(-MAX_PRONOUN_DISTANCE), pronounTag);
}

function hasRelation({ persons }) {
  return persons.some(({ details }) => readRelation(details) !== null);
}

/** Where a person with a father or husband has no role, a name with no details may have that role by mistake. */
function markRolesWithoutDetails(groups, unmarkedGroups) {
  if (!unmarkedGroups.some(hasRelation)) return groups;
  const isNameOnly = (group) => !hasRelation(group) && !includesTag(group.persons[0].name, 'organization');
  return groups.map((group) => (isNameOnly(group) ? { ...group, isRoleInferred: true } : group));
}

/**
 * Gives a role that none of markedGroups has to one of unmarkedGroups: to "আমি" as the donor and "আপনি" as the
 * recipient, or else, as an inferred role, to the first of them, whose heading OCR may have lost.
 */
export function fillMissingRoles(markedGroups, unmarkedGroups) {
  const groups = [...markRolesWithoutDetails(markedGroups, unmarkedGroups)];
  const names = groups.flatMap(({ persons }) => persons.map((person) => joinText(person.name)));
  let candidates = unmarkedGroups.filter(({ persons }) => !names.includes(joinText(persons[0].name)));

  for (const [role, pronounTag] of Object.entries(PRONOUN_TAG_BY_ROLE)) {
    if (groups.some((group) => group.role === role)) continue;
    const statedGroup = candidates.find((group) => isIntroducedBy(group, pronounTag));
    const inferredGroup = groups.length > 0 ? candidates[0] : undefined;
    const selectedGroup = statedGroup ?? inferredGroup;
    if (!selectedGroup) continue;
    groups.push({ ...selectedGroup, role, isRoleInferred: !statedGroup });
    candidates = candidates.filter((group) => group !== selectedGroup);
  }
  return groups;
}
