import { createField } from '../createField.js';
import { createNameField } from '../names/createNameField.js';
import { hasTag, isContinuation, isUnknownWord } from '../tokens/token.js';
import { findRunEnd, findRunStart, skipTags } from '../tokens/tokenRanges.js';

const PLACE_KINDS = ['district', 'upazila', 'mouza'];
const PLACE_LABEL_TAGS = [...PLACE_KINDS, 'otherPlace', 'registry', 'jlNo'];
const LABEL_JOINING_TAGS = ['conjunction', 'slash', 'comma', 'nameLabel', 'office', 'dot', 'numberSign'];

/** Vocabulary words that also occur in the names of places: উত্তর কমলাটিলা, পাঁচ বাড়ী. */
const PLACE_WORD_TAGS = ['direction', 'landClass', 'numberWord', 'honorific', 'month', 'organization', 'unit'];
const MAX_PLACE_WORD_COUNT = 4;

function isPlaceWord(token) {
  return (isUnknownWord(token) && token.key.length > 1) || hasTag(token, ...PLACE_WORD_TAGS);
}

function readNameAfter(tokens, startIndex) {
  const isInName = (token, index) => {
    const isHyphen =
      token.text === '-' &&
      !token.hasSpaceBefore &&
      isPlaceWord(tokens[index + 1]) &&
      !tokens[index + 1].hasSpaceBefore;
    // গ্রাম with no value after it ends a name: নয়া গ্রাম.
    const isLastWord =
      hasTag(token, 'address') &&
      (hasTag(tokens[index + 1], 'comma', 'fullStop') || !isContinuation(tokens[index + 1]));
    return (isPlaceWord(token) || isHyphen || isLastWord) && (index === startIndex || isContinuation(token));
  };
  return tokens.slice(startIndex, findRunEnd(tokens, startIndex, isInName));
}

function readNameBefore(tokens, endIndex) {
  const isInName = (token, index) => isPlaceWord(token) && isContinuation(tokens[index + 1]);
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
  const kinds = [...new Set(labels.map((label) => PLACE_LABEL_TAGS.find((tag) => hasTag(label, tag))))].filter(
    (kind) => kind && kind !== 'jlNo',
  );

  const isNominative = labels[0].caseEnding === '' || hasTag(labels[1], 'nameLabel');
  const valueIndex = skipTags(tokens, labelEnd, 'colon');
  const nameIndex = hasTag(tokens[valueIndex + 1], 'numberSign') ? valueIndex + 2 : valueIndex;
  const { names, endIndex } = readNameList(tokens, nameIndex, kinds.length);
  if (isNominative && names.length > 0 && !hasTag(tokens[labelEnd - 1], 'comma')) {
    return { places: kinds.map((kind, index) => ({ kind, name: names[index] ?? names.at(-1) })), endIndex };
  }
  const name = readNameBefore(tokens, labelIndex).slice(Math.min(0, previousEndIndex - labelIndex) || Infinity);
  return { places: name.length > 0 ? [{ kind: kinds[0], name }] : [], endIndex: labelIndex + 1 };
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
  return places
    .filter(({ kind }) => PLACE_KINDS.includes(kind))
    .map(({ kind, name }) => ({
      kind,
      token: name[0],
      field: name.length < MAX_PLACE_WORD_COUNT ? createNameField(name, deed) : createField(name, false),
    }));
}
