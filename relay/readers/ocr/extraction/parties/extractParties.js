import { createField, markUncertain } from '../createField.js';
import { createNameField } from '../names/createNameField.js';
import { readAddress, readRelation } from './readPersonDetails.js';
import { readShare } from './readShare.js';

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

/** In a sale, "১ম পক্ষ" alone may be either side, so the names are uncertain unless some side has a stated role. */
export function extractParties(deed, partyGroups, deedCategory) {
  const hasOnlyOrdinals = deedCategory === 'sale' && partyGroups.every((group) => !group.isRoleStated);
  const [donors, recipients] = ['donor', 'recipient'].map((role) =>
    partyGroups
      .filter((group) => group.role === role)
      .flatMap((group) => {
        const isRoleInDoubt = !group.isRoleStated && (hasOnlyOrdinals || !group.ordinal);
        return createParties(group, deed).map((party) =>
          isRoleInDoubt ? { ...party, name: markUncertain(party.name) } : party,
        );
      }),
  );
  return { donors, recipients };
}
