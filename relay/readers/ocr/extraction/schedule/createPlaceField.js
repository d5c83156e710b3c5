import { createUncertainField, markClear, markUncertain } from '../createField.js';
import { createNameField } from '../names/createNameField.js';
import { hasTag, isContinuation } from '../tokens/token.js';
import { DISTRICT_NAMES } from '../vocabulary/districtNames.js';
import { createWordKey, listWordKeys } from '../vocabulary/matchVocabulary.js';

/** The words that can follow a genitive. */
const GOVERNED_TAGS = ['functionWord', 'connector', 'survey', 'number'];

/** A longer name has probably taken in the words after it. */
const MAX_PLACE_WORD_COUNT = 3;

const DISTRICT_KEYS = listWordKeys(DISTRICT_NAMES);

const GENITIVE_ENDING = /(?:ের|(?<=[ািী])র)$/; // the র of চান্দিনার

/** The র of "উপজেলা চান্দিনার অধীন" may be a case ending or, as in সাভার, part of the name. Only the deed can tell. */
function createNominativeField(name, tokens, deed) {
  if (name.length > MAX_PLACE_WORD_COUNT) return createUncertainField(name);
  const field = createNameField(name, deed);
  const lastWord = name.at(-1);
  const next = tokens[tokens.indexOf(lastWord) + 1];
  if (!GENITIVE_ENDING.test(lastWord.text) || !isContinuation(next) || !hasTag(next, ...GOVERNED_TAGS)) return field;

  const stem = lastWord.text.replace(GENITIVE_ENDING, '');
  const hasStemElsewhere = deed.tokens.some((token) => token.text === stem);
  return hasStemElsewhere ? { ...field, text: field.text.replace(GENITIVE_ENDING, '') } : markUncertain(field);
}

/**
 * Returns the Field for the name of a district, upazila or mouza. The list of districts decides whether one is clear.
 */
export function createPlaceField({ kind, name }, tokens, deed) {
  const field = createNominativeField(name, tokens, deed);
  if (kind !== 'district') return field;
  return DISTRICT_KEYS.includes(createWordKey(field.text)) ? markClear(field) : markUncertain(field);
}
