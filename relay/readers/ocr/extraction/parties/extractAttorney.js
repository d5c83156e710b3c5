import { createNameField } from '../names/createNameField.js';
import { includesTag } from '../tokens/token.js';
import { findPersons } from './findPersons.js';

const PLACEHOLDER_TOKEN_COUNT = 6;

/** The form prints this item on every deed, and uses it for a minor's guardian and a company's officer as well. */
function findSectionAttorney({ heading, body, tokens }) {
  if (includesTag(body.slice(0, PLACEHOLDER_TOKEN_COUNT), 'notApplicable', 'negation')) return undefined;
  const isOtherRepresentative = !includesTag(heading, 'attorney') || includesTag(body, 'guardian', 'organization');
  return isOtherRepresentative && !includesTag(body, 'attorney') ? undefined : findPersons(tokens)[0];
}

/** Returns the name of an attorney who signs for a party. */
export function extractAttorney(deed, partyGroups) {
  const candidates = [
    ...deed.sections.filter((section) => section.kind === 'attorney').map(findSectionAttorney),
    ...partyGroups.flatMap((group) => group.persons.slice(1)).filter((person) => person.representation === 'attorney'),
  ];
  const attorney = candidates.find(Boolean);
  return attorney ? createNameField(attorney.name, deed) : null;
}
