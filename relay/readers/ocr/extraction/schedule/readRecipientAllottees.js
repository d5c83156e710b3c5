import { markUncertain } from '../createField.js';
import { createNameField } from '../names/createNameField.js';
import { listPersonMentions } from '../names/nameMentions.js';
import { isPrincipal } from '../parties/partyEntries.js';
import { hasTag, includesTag } from '../tokens/token.js';
import { findIndexBefore, listTagIndexes, splitBefore, splitSentences } from '../tokens/tokenRanges.js';
import { listWordKeys } from '../vocabulary/matchVocabulary.js';

const ORDINAL_KEYS = listWordKeys('প্রথম, দ্বিতীয়, তৃতীয়, চতুর্থ, পঞ্চম, ষষ্ঠ');
const ORDINAL_SUFFIX_KEYS = listWordKeys('নং, নম্বর, ম, য়, র্থ, ষ্ঠ');

/** Returns the index that "২ নং গ্রহীতা", "২য় গ্রহীতা" or "দ্বিতীয় হেবা গ্রহীতা" gives, or -1. */
function readRecipientIndex(sentence, roleIndex) {
  const index = findIndexBefore(sentence, roleIndex, 'deed', 'deedType');
  const number = sentence[index - 1];
  const word = sentence[index];
  const isNumbered = hasTag(number, 'number') && ORDINAL_SUFFIX_KEYS.includes(word.key);
  return isNumbered ? Number(number.key) - 1 : ORDINAL_KEYS.indexOf(word?.key);
}

function listMentionedRecipients(sentence, recipients) {
  const indexes = listTagIndexes(sentence, 'recipient').map((roleIndex) => readRecipientIndex(sentence, roleIndex));
  const namedRecipients = listPersonMentions(sentence, recipients).map((mention) => mention.person);
  return recipients.filter((recipient, index) => indexes.includes(index) || namedRecipients.includes(recipient));
}

/** A passage runs from one mention of a recipient to the next. With no dag or heading it only states a share. */
function isAllotment(passage) {
  const tokens = passage.flatMap(({ sentence }) => sentence);
  const isOwnSchedule = includesTag(passage[0].sentence, 'schedule', 'allotment') && includesTag(tokens, 'area');
  return passage[0].persons.length > 0 && (isOwnSchedule || includesTag(tokens, 'dag'));
}

/** Several names may be joint owners of one row, or the owners of several rows, so their field is uncertain. */
function createAllotteeField(persons, deed) {
  const fields = persons.map((person) => createNameField(person.name, deed));
  if (fields.length === 1) return fields[0];
  return markUncertain({ ...fields[0], text: fields.map((field) => field.text).join(' ও ') });
}

/**
 * Returns the allottee facts of a gift or sale whose schedule gives different recipients their own land. They are
 * uncertain when a recipient is left with none, because that name may be misread or stand after its land.
 */
export function readRecipientAllottees(tokens, { deed, partyGroups }) {
  const recipients = partyGroups
    .filter((group) => group.role === 'recipient')
    .flatMap((group) => group.persons.filter(isPrincipal));
  if (recipients.length < 2) return [];

  const mentions = splitSentences(tokens).map((sentence) => ({
    sentence,
    persons: listMentionedRecipients(sentence, recipients),
  }));
  const allotments = splitBefore(mentions, ({ persons }) => persons.length > 0)
    .filter(isAllotment)
    .map(([mention]) => mention);
  if (new Set(allotments.map(({ persons }) => persons[0])).size < 2) return [];

  const isEveryRecipientAllotted = new Set(allotments.flatMap(({ persons }) => persons)).size === recipients.length;
  return allotments.map(({ sentence, persons }) => {
    const field = createAllotteeField(persons, deed);
    return { kind: 'allottee', token: sentence[0], field: isEveryRecipientAllotted ? field : markUncertain(field) };
  });
}
