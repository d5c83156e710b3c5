import { createField, isReadClearly } from '../createField.js';
import { listPersonMentions } from '../names/nameMentions.js';
import { isShareToken } from '../tokens/isShareToken.js';
import { hasTag, includesTag } from '../tokens/token.js';
import { listFollowing, listTagIndexes } from '../tokens/tokenRanges.js';

/** A column's label may stand between a name and its share. */
const MAX_SHARE_DISTANCE = 6;

function findShareAfter(tokens, index) {
  return listFollowing(tokens, index, MAX_SHARE_DISTANCE).find((token) => isShareToken(token) || hasTag(token, 'area'));
}

/**
 * Returns the share after each name in a হারাহারি section. Where a name has none, the shares may be joint or may
 * precede their names, so all are uncertain.
 */
function listSectionShares(tokens, persons) {
  const mentions = listPersonMentions(tokens, persons);
  const entries = mentions.map(({ person, endIndex }, index) => {
    const passage = tokens.slice(endIndex - 1, mentions[index + 1]?.startIndex);
    const share = findShareAfter(passage, 0);
    const isJoint = includesTag(passage.slice(0, passage.indexOf(share)), 'total');
    return { person, share, isJoint };
  });
  const isEachShareStated = entries.every(({ share, isJoint }) => share && !isJoint);
  return entries
    .filter(({ share }) => share)
    .map(({ person, share }) => ({ person, field: createField([share], isEachShareStated && isReadClearly([share])) }));
}

function readOwnShare({ details }) {
  const [labelIndex] = listTagIndexes(details, 'share');
  const share = labelIndex === undefined ? undefined : findShareAfter(details, labelIndex);
  return share ? createField([share]) : null;
}

/**
 * Returns a Map from each person to the Field of their share, or null. A হারাহারি section overrides their own details.
 */
export function readShares(persons, { sections }) {
  const shareByPerson = new Map(persons.map((person) => [person, readOwnShare(person)]));
  for (const { tokens } of sections.filter((section) => section.kind === 'shares')) {
    for (const { person, field } of listSectionShares(tokens, persons)) shareByPerson.set(person, field);
  }
  return shareByPerson;
}
