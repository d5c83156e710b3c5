import { createField, markUncertain } from '../createField.js';
import { createNameField } from '../names/createNameField.js';
import { hasTag, isContinuation, isNominative, isUnknownWord } from '../tokens/token.js';
import { findRunEnd, findRunStart, skipTags } from '../tokens/tokenRanges.js';

const PLACE_KINDS = ['district', 'upazila', 'mouza'];
const PLACE_LABEL_TAGS = [...PLACE_KINDS, 'otherPlace', 'registry'];
const LABEL_JOINING_TAGS = ['conjunction', 'slash', 'comma', 'nameLabel', 'office', 'dot', 'jlNo', 'numberSign'];

/** Vocabulary words that also occur in the names of places: উত্তর কমলাটিলা, পাঁচ বাড়ী. */
const PLACE_WORD_TAGS = ['direction', 'landClass', 'numberWord', 'honorific', 'month', 'organization', 'unit'];
const GOVERNED_TAGS = ['functionWord', 'connector', 'survey', 'number'];
const MAX_PLACE_WORD_COUNT = 4;

const GENITIVE_ENDING = /(?:ের|(?<=[ািী])র)$/; // the র of চান্দিনার

function isPlaceWord(token) {
  return (isUnknownWord(token) && token.key.length > 1) || hasTag(token, ...PLACE_WORD_TAGS);
}

/** A hyphen joins two words of a name, and গ্রাম with no value after it ends one: নয়া গ্রাম. */
function isPlaceNamePart(tokens, index) {
  const [token, next] = [tokens[index], tokens[index + 1]];
  if (token.text === '-') return !token.hasSpaceBefore && isPlaceWord(next) && !next.hasSpaceBefore;
  if (hasTag(token, 'address')) return hasTag(next, 'comma', 'fullStop') || !isContinuation(next);
  return isPlaceWord(token);
}

function readNameAfter(tokens, startIndex) {
  const isInName = (token, index) => isContinuation(token) && isPlaceNamePart(tokens, index);
  return tokens.slice(startIndex, findRunEnd(tokens, startIndex + 1, isInName));
}

function readNameBefore(tokens, endIndex, minIndex) {
  const isInName = (token, index) => index >= minIndex && isPlaceWord(token) && isContinuation(tokens[index + 1]);
  return tokens.slice(findRunStart(tokens, endIndex, isInName), endIndex);
}

/** Reads up to count names that commas, slashes or ও separate. */
function readNameList(tokens, startIndex, count) {
  const names = [];
  let index = startIndex;
  while (names.length < count && isPlaceWord(tokens[index])) {
    names.push(readNameAfter(tokens, index));
    index += names.at(-1).length;
    if (!hasTag(tokens[index], 'comma', 'slash', 'conjunction')) break;
    index += 1;
  }
  return { names, endIndex: index };
}

/** Reads "মৌজা: X", "X মৌজার", "জেলা ও উপজেলা: X, Y", or "থানা ও জেলা X" where one name serves both labels. */
function readLabelledPlaces(tokens, labelIndex, previousEndIndex) {
  const isInLabel = (token) => isContinuation(token) && hasTag(token, ...PLACE_LABEL_TAGS, ...LABEL_JOINING_TAGS);
  const labelEnd = findRunEnd(tokens, labelIndex + 1, isInLabel);
  const labels = tokens.slice(labelIndex, labelEnd);
  const kinds = [...new Set(labels.flatMap((label) => PLACE_LABEL_TAGS.find((tag) => hasTag(label, tag)) ?? []))];

  const isBeforeName = isNominative(labels[0]) || hasTag(labels[1], 'nameLabel');
  const valueIndex = skipTags(tokens, labelEnd, 'colon');
  const nameIndex = hasTag(tokens[valueIndex + 1], 'numberSign') ? valueIndex + 2 : valueIndex;
  const { names, endIndex } = readNameList(tokens, nameIndex, kinds.length);
  if (isBeforeName && names.length > 0 && !hasTag(tokens[labelEnd - 1], 'comma')) {
    return { places: kinds.map((kind, index) => ({ kind, name: names[index] ?? names.at(-1) })), endIndex };
  }
  const name = readNameBefore(tokens, labelIndex, previousEndIndex);
  return { places: name.length > 0 ? [{ kind: kinds[0], name }] : [], endIndex: labelIndex + 1 };
}

/** The র of "উপজেলা চান্দিনার অধীন" may be a case ending or, as in সাভার, part of the name. Only the deed can tell. */
function createPlaceField(name, tokens, deed) {
  if (name.length >= MAX_PLACE_WORD_COUNT) return createField(name, false);
  const field = createNameField(name, deed);
  const lastWord = name.at(-1);
  const next = tokens[tokens.indexOf(lastWord) + 1];
  if (!GENITIVE_ENDING.test(lastWord.text) || !isContinuation(next) || !hasTag(next, ...GOVERNED_TAGS)) return field;

  const stem = lastWord.text.replace(GENITIVE_ENDING, '');
  const hasStemElsewhere = deed.tokens.some((token) => token.text === stem);
  return hasStemElsewhere ? { ...field, text: field.text.replace(GENITIVE_ENDING, '') } : markUncertain(field);
}

/** The number of "১২৬ নং কামিনীডাঙ্গা মৌজা" is the mouza's J.L. number. */
function readMouzaNumber(tokens, { kind, token }) {
  const nameIndex = tokens.indexOf(token);
  const [number, sign] = [tokens[nameIndex - 2], tokens[nameIndex - 1]];
  if (kind !== 'mouza' || !hasTag(number, 'number') || !hasTag(sign, 'numberSign')) return [];
  return [{ kind: 'jlNo', token: number, field: createField([number]) }];
}

/** Finds each district, upazila and mouza, as { kind, token, field }. */
export function readPlaces(tokens, deed) {
  const places = [];
  let endIndex = 0;
  tokens.forEach((token, index) => {
    if (index < endIndex || !hasTag(token, ...PLACE_KINDS, 'otherPlace')) return;
    const labelled = readLabelledPlaces(tokens, index, endIndex);
    places.push(...labelled.places);
    endIndex = labelled.endIndex;
  });
  const placeFacts = places
    .filter(({ kind }) => PLACE_KINDS.includes(kind))
    .map(({ kind, name }) => ({
      kind,
      token: name[0],
      field: createPlaceField(name, tokens, deed),
    }));
  return placeFacts.flatMap((fact) => [...readMouzaNumber(tokens, fact), fact]);
}
