import { createField, markUncertain } from '../createField.js';
import { hasTag, isContinuation, isNominative, isUnknownWord } from '../tokens/token.js';
import { findRunEnd, listTagIndexes, skipTags, sliceRunBefore } from '../tokens/tokenRanges.js';
import { createPlaceField } from './createPlaceField.js';

const PLACE_KINDS = ['district', 'upazila', 'mouza'];
const PLACE_LABEL_TAGS = [...PLACE_KINDS, 'otherPlace', 'registry'];
const LABEL_JOINING_TAGS = ['conjunction', 'slash', 'comma', 'nameLabel', 'office', 'dot', 'jlNo', 'numberSign'];

/** Vocabulary words that also occur in the names of places: উত্তর কমলাটিলা, পাঁচ বাড়ী. */
const PLACE_WORD_TAGS = [
  'direction',
  'landClass',
  'numberWord',
  'honorific',
  'month',
  'organization',
  'unit',
  'reservation',
];

function isPlaceWord(token) {
  return (isUnknownWord(token) && token.key.length > 1) || hasTag(token, ...PLACE_WORD_TAGS);
}

/** A hyphen joins two words of a name, and গ্রাম with no value after it ends one: নয়া গ্রাম. */
function isPlaceNamePart(tokens, index) {
  const token = tokens[index];
  const next = tokens[index + 1];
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
  return sliceRunBefore(tokens, endIndex, isInName);
}

/** Reads up to maxCount names that commas, slashes or ও separate. */
function readNameList(tokens, startIndex, maxCount) {
  const names = [];
  let index = startIndex;
  while (names.length < maxCount && isPlaceWord(tokens[index])) {
    names.push(readNameAfter(tokens, index));
    index += names.at(-1).length;
    if (!hasTag(tokens[index], 'comma', 'slash', 'conjunction')) break;
    index += 1;
  }
  return { names, endIndex: index };
}

function listLabelKinds(labels) {
  const kinds = labels.map((label) => PLACE_LABEL_TAGS.find((tag) => hasTag(label, tag)));
  return [...new Set(kinds.filter(Boolean))];
}

/** Labels that ও joins may share a name. A label before a comma has lost its own: "থানা , মৌজা X". */
function pairLabelsWithNames(labels, names) {
  const hasEveryName = names.length === listLabelKinds(labels).length;
  const namedLabels = hasEveryName ? labels : sliceRunBefore(labels, labels.length, (token) => !hasTag(token, 'comma'));
  return listLabelKinds(namedLabels).map((kind, index) => ({ kind, name: names[index] ?? names.at(-1) }));
}

/** Reads "মৌজা: X", "X মৌজার", "জেলা ও উপজেলা: X, Y", or "থানা ও জেলা X" where one name serves both labels. */
function readLabelledPlaces(tokens, labelIndex, previousEndIndex) {
  const isInLabel = (token) => isContinuation(token) && hasTag(token, ...PLACE_LABEL_TAGS, ...LABEL_JOINING_TAGS);
  const labelEnd = findRunEnd(tokens, labelIndex + 1, isInLabel);
  const labels = tokens.slice(labelIndex, labelEnd);
  const kinds = listLabelKinds(labels);

  const isBeforeName = isNominative(labels[0]) || hasTag(labels[1], 'nameLabel');
  const valueIndex = skipTags(tokens, labelEnd, 'colon');
  const nameIndex = hasTag(tokens[valueIndex + 1], 'numberSign') ? valueIndex + 2 : valueIndex;
  const { names, endIndex } = readNameList(tokens, nameIndex, kinds.length);
  if (isBeforeName && names.length > 0 && !hasTag(tokens[labelEnd - 1], 'comma')) {
    return { places: pairLabelsWithNames(labels, names), endIndex };
  }
  const name = readNameBefore(tokens, labelIndex, previousEndIndex);
  // "দুই মৌজায়" counts mouzas.
  const isName = name.some((token) => !hasTag(token, 'numberWord'));
  return { places: isName ? [{ kind: kinds[0], name }] : [], endIndex: labelIndex + 1 };
}

/** The number of "১২৬ নং কামিনীডাঙ্গা মৌজা" is the mouza's J.L. number. */
function readMouzaNumber(tokens, { kind, token }) {
  const nameIndex = tokens.indexOf(token);
  const number = tokens[nameIndex - 2];
  const sign = tokens[nameIndex - 1];
  if (kind !== 'mouza' || !hasTag(number, 'number') || !hasTag(sign, 'numberSign')) return [];
  return [{ kind: 'jlNo', token: number, field: createField([number]) }];
}

/** True for the name that is read from "মৌজা: X ও Y" or "X ও Y মৌজার", which does not say where each dag lies. */
function isOneOfSeveralNames(tokens, name) {
  const startIndex = tokens.indexOf(name[0]);
  const [next, nextName, afterNextName] = tokens.slice(startIndex + name.length);
  const isSeparator = hasTag(next, 'conjunction') || (hasTag(next, 'comma') && next.tableRow !== undefined);
  const hasOwnLabel = hasTag(afterNextName, ...PLACE_LABEL_TAGS) && isContinuation(afterNextName);
  if (isSeparator) return isUnknownWord(nextName) && !hasOwnLabel;
  return (
    hasTag(next, 'mouza') && hasTag(tokens[startIndex - 1], 'conjunction') && isUnknownWord(tokens[startIndex - 2])
  );
}

function createPlaceFact({ kind, name }, tokens, deed) {
  const field = createPlaceField({ kind, name }, tokens, deed);
  const isAmbiguous = kind === 'mouza' && isOneOfSeveralNames(tokens, name);
  return { kind, token: name[0], field: isAmbiguous ? markUncertain(field) : field };
}

/** Finds each district, upazila and mouza, as { kind, token, field }. */
export function readPlaces(tokens, deed) {
  const places = [];
  let endIndex = 0;
  for (const index of listTagIndexes(tokens, ...PLACE_KINDS, 'otherPlace')) {
    if (index < endIndex) continue;
    const labelled = readLabelledPlaces(tokens, index, endIndex);
    places.push(...labelled.places);
    endIndex = labelled.endIndex;
  }
  const placeFacts = places
    .filter(({ kind }) => PLACE_KINDS.includes(kind))
    .map((place) => createPlaceFact(place, tokens, deed));
  return placeFacts.flatMap((fact) => [...readMouzaNumber(tokens, fact), fact]);
}
