import { markUncertain } from '../createField.js';
import { listDeedNumberIndexes } from '../header/listDeedNumberIndexes.js';
import { createNameField } from '../names/createNameField.js';
import { includesTag } from '../tokens/token.js';
import { listPreceding } from '../tokens/tokenRanges.js';
import { findPersons } from './findPersons.js';
import { isRepresentativeFirst } from './isRepresentativeFirst.js';

/** As many as in "দাতার পক্ষে নিযুক্ত আমমোক্তারের নাম:". */
const INTRODUCTION_TOKEN_COUNT = 6;

/** An unused item begins with প্রযোজ্য নহে or নাই, after the signs that close its heading. */
const PLACEHOLDER_TOKEN_COUNT = 6;

/** True when the form's item on the power of attorney is filled in with a deed's number. */
function hasCitedPower({ sections }) {
  return sections.some(
    ({ heading, body }) => includesTag(heading, 'powerDeed') && listDeedNumberIndexes(body).length > 0,
  );
}

/** The form prints this item on every deed, and uses it for a minor's guardian and a company's officer as well. */
function findSectionAttorney({ heading, body, tokens }, deed) {
  if (includesTag(body.slice(0, PLACEHOLDER_TOKEN_COUNT), 'notApplicable', 'negation')) return undefined;
  const isAttorneyItem = includesTag(heading, 'attorney') || hasCitedPower(deed);
  const isOtherRepresentative = !isAttorneyItem || includesTag(body, 'guardian', 'organization');
  return isOtherRepresentative && !includesTag(body, 'attorney', 'powerDeed') ? undefined : findPersons(tokens)[0];
}

/** দাতার পক্ষে আমমোক্তার সেলিম খান */
function findSigningAttorney({ tokens }) {
  return findPersons(tokens).find(({ startIndex }) => {
    const introduction = listPreceding(tokens, startIndex, INTRODUCTION_TOKEN_COUNT);
    return ['donor', 'representative', 'attorney'].every((tag) => includesTag(introduction, tag));
  });
}

/** Returns the name of an attorney who signs for a party. */
export function extractAttorney(deed, partyGroups) {
  const candidates = [
    ...deed.sections
      .filter((section) => section.kind === 'attorney')
      .map((section) => findSectionAttorney(section, deed)),
    ...partyGroups.flatMap((group) => group.persons.slice(1)).filter((person) => person.representation === 'attorney'),
    ...deed.sections.filter(({ kind }) => !['history', 'attorney'].includes(kind)).map(findSigningAttorney),
  ];
  const attorney = candidates.find(Boolean);
  if (!attorney) return null;
  const field = createNameField(attorney.name, deed);
  const isPossiblePrincipal = partyGroups.some(
    ({ persons }) => persons.includes(attorney) && isRepresentativeFirst(persons),
  );
  return isPossiblePrincipal ? markUncertain(field) : field;
}
