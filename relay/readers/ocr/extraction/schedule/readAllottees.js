import { least } from 'd3-array';
import { createField } from '../createField.js';
import { createNameField } from '../names/createNameField.js';
import { listPersonMentions } from '../names/nameMentions.js';
import { hasTag, includesTag } from '../tokens/token.js';
import { listFollowing, listTagIndexes, splitSentences } from '../tokens/tokenRanges.js';
import { ORDINAL_TAGS } from '../vocabulary/tagGroups.js';

/** The party's name may stand between its ordinal and পাইলেন. */
const PREDICATE_TOKEN_COUNT = 8;

function listOrdinalPersons(ordinalToken, partyGroups) {
  const ordinalTags = ORDINAL_TAGS.filter((tag) => hasTag(ordinalToken, tag));
  return partyGroups.find(({ ordinal }) => hasTag(ordinal, ...ordinalTags))?.persons ?? [];
}

/** Returns each ordinal of a sentence, or else the party's name that it matches best. index is its last token's. */
function listPartyMentions(sentence, partyGroups) {
  const ordinalIndexes = listTagIndexes(sentence, ...ORDINAL_TAGS);
  if (ordinalIndexes.length > 0) {
    return ordinalIndexes.map((index) => ({ index, persons: listOrdinalPersons(sentence[index], partyGroups) }));
  }
  const persons = partyGroups.flatMap((group) => group.persons);
  const closest = least(listPersonMentions(sentence, persons), (mention) => mention.editCount);
  return closest ? [{ index: closest.endIndex - 1, persons: [closest.person] }] : [];
}

/** ২য় পক্ষকে, or ২য় পক্ষ পাইলেন */
function isReceiver(sentence, index) {
  const predicate = listFollowing(sentence, index, PREDICATE_TOKEN_COUNT);
  return sentence[index].caseEnding === 'কে' || includesTag(predicate, 'received');
}

function readAllotteeField(sentence, { deed, partyGroups }) {
  const mentions = listPartyMentions(sentence, partyGroups);
  if (mentions.length === 0) return null;
  const receiver = mentions.findLast((mention) => isReceiver(sentence, mention.index));
  const { index, persons } = receiver ?? mentions[0];

  // An exchange lists each side's own land, which the other side receives.
  if (deed.category === 'exchange' && !receiver) {
    const otherGroup = partyGroups.find((group) => !group.persons.includes(persons[0]));
    return otherGroup ? createNameField(otherGroup.persons[0].name, deed) : null;
  }
  return persons.length === 1 ? createNameField(persons[0].name, deed) : createField([sentence[index]]);
}

/** Finds who receives the land that each sentence or table row of a partition or exchange goes on to describe. */
export function readAllottees(tokens, context) {
  return splitSentences(tokens)
    .map((sentence) => ({ kind: 'allottee', token: sentence[0], field: readAllotteeField(sentence, context) }))
    .filter((fact) => fact.field !== null);
}
