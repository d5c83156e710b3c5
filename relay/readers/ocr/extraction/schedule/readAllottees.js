import { createField } from '../createField.js';
import { createNameField } from '../names/createNameField.js';
import { findNameMention } from '../names/findNameMention.js';
import { hasTag, includesTag } from '../tokens/token.js';
import { listFollowing, listTagIndexes, splitSentences } from '../tokens/tokenRanges.js';
import { ORDINAL_TAGS } from '../vocabulary/tagGroups.js';

const PREDICATE_TOKEN_COUNT = 8;

function listMentions(sentence, partyGroups) {
  const ordinalMentions = listTagIndexes(sentence, ...ORDINAL_TAGS).map((index) => ({
    index,
    group: partyGroups.find(({ ordinal }) =>
      ORDINAL_TAGS.some((tag) => hasTag(ordinal, tag) && hasTag(sentence[index], tag)),
    ),
  }));
  if (ordinalMentions.length > 0) return ordinalMentions;
  return partyGroups
    .flatMap((group) =>
      group.persons.map((person) => ({ group: { persons: [person] }, ...findNameMention(sentence, person.name) })),
    )
    .filter((mention) => mention.endIndex !== undefined)
    .sort((left, right) => left.editCount - right.editCount)
    .slice(0, 1)
    .map(({ group, endIndex }) => ({ group, index: endIndex - 1 }));
}

function readAllottee(sentence, { deed, partyGroups }) {
  const mentions = listMentions(sentence, partyGroups);
  if (mentions.length === 0) return [];
  const receiver = mentions.findLast(
    ({ index }) =>
      sentence[index].caseEnding === 'কে' ||
      includesTag(listFollowing(sentence, index, PREDICATE_TOKEN_COUNT), 'received'),
  );
  const { index, group } = receiver ?? mentions[0];
  // An exchange lists each side's own land, which the other side receives.
  const isGiver = deed.category === 'exchange' && !receiver;
  const persons =
    (isGiver ? partyGroups.find((other) => !other.persons.includes(group?.persons[0])) : group)?.persons ?? [];
  if (isGiver && persons.length === 0) return [];
  const isNamed = persons.length === 1 || isGiver;
  return {
    kind: 'allottee',
    token: sentence[0],
    field: isNamed ? createNameField(persons[0].name, deed) : createField([sentence[index]]),
  };
}

/** Finds who receives the land that each sentence or table row of a partition or exchange goes on to describe. */
export function readAllottees(tokens, context) {
  return splitSentences(tokens).flatMap((sentence) => readAllottee(sentence, context));
}
