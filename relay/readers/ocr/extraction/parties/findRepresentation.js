import { hasTag, includesTag } from '../tokens/token.js';
import { parseItemNumber, readListNumber } from './listNumbers.js';

/** Holds a phrase that cites an attorney's power by its date and number. */
const MAX_INTRODUCTION_TOKEN_COUNT = 12;

/** Returns the words that introduce a person. They begin after the list number, except in "আমমোক্তারদ্বয় (১)". */
function listIntroduction(precedingTokens) {
  const tokens = precedingTokens.slice(-MAX_INTRODUCTION_TOKEN_COUNT).filter((token) => !hasTag(token, 'colon'));
  const numberIndex = tokens.findLastIndex((token) => hasTag(token, 'itemNumber'));
  const isFirstAttorney = parseItemNumber(tokens[numberIndex]) === 1 && hasTag(tokens[numberIndex - 1], 'attorney');
  return isFirstAttorney ? tokens : tokens.slice(numberIndex + 1);
}

/** Returns 'attorney' or 'representative' for the person after precedingTokens, or null for a party. */
export function findRepresentation(precedingTokens, previousPerson) {
  const isSecondListed = readListNumber(previousPerson) === 1 && readListNumber({ precedingTokens }) === 2;
  if (isSecondListed && previousPerson.representation === 'attorney') return 'attorney';

  const introduction = listIntroduction(precedingTokens);
  // In "পেশা বিক্রয় প্রতিনিধি এবং X" the words before এবং describe previousPerson.
  if (hasTag(introduction.at(-1), 'conjunction')) return null;
  if (includesTag(introduction, 'attorney', 'powerDeed')) return 'attorney';
  const isAfterOrganization =
    includesTag(previousPerson.name, 'organization') || previousPerson.representation !== null;
  const isOfficer = isAfterOrganization && includesTag(introduction, 'officer');
  return isOfficer || includesTag(introduction, 'representative') ? 'representative' : null;
}
