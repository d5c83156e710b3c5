import { comparePersonNames } from '../../../../../src/models/claim/compareNames.js';
import { listDeedNumberIndexes } from '../header/listDeedNumberIndexes.js';
import { filterByTag, joinText } from '../tokens/token.js';
import { isPrincipal } from './partyEntries.js';
import { readRelation } from './readPersonDetails.js';

function hasProseBetween(group, laterGroup, tokens) {
  const startIndex = tokens.indexOf(group.persons.at(-1).name[0]);
  const endIndex = tokens.indexOf(laterGroup.persons[0].name[0]);
  const tokensBetween = tokens.slice(startIndex, endIndex);
  return filterByTag(tokensBetween, 'verb', 'dag').length > 1 || listDeedNumberIndexes(tokensBetween).length > 0;
}

/** Two cousins may share a name, so different fathers make different persons. */
function isSamePerson(left, right) {
  const compareNames = (leftName, rightName) => comparePersonNames(joinText(leftName), joinText(rightName));
  if (compareNames(left.name, right.name) !== 'same') return false;
  const relationNames = [left, right].map(({ details }) => readRelation(details)?.name);
  return relationNames.includes(undefined) || compareNames(...relationNames) !== 'different';
}

/** The parties are introduced together. Groups after the deed's text has begun repeat them, or name other people. */
export function selectIntroductions(groups, tokens) {
  const introductions = [];
  const parties = [];
  for (const group of groups) {
    const sides = new Set(introductions.map(({ role, ordinal }) => ordinal?.key ?? role));
    if (sides.size > 1 && hasProseBetween(introductions.at(-1), group, tokens)) break;
    const persons = group.persons.filter((person) => !parties.some((party) => isSamePerson(party, person)));
    parties.push(...persons.filter(isPrincipal));
    if (persons.length > 0) introductions.push({ ...group, persons });
  }
  return introductions;
}
