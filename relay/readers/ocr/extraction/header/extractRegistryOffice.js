import { createField } from '../createField.js';
import { BREAK, hasTag, isUnknownWord, removeCaseEndings } from '../tokens/token.js';
import { findRunStart, listTagIndexes, skipTags, sliceRun, trimSigns } from '../tokens/tokenRanges.js';

const OFFICE_NAME_TAGS = ['registry', 'nonParty', 'office', 'comma', 'colon', 'district', 'direction', 'landClass'];

function isOfficeNamePart(token) {
  return isUnknownWord(token) || hasTag(token, ...OFFICE_NAME_TAGS);
}

function readOfficeName(tokens, officeIndex) {
  const valueIndex = skipTags(tokens, officeIndex + 1, 'nameLabel', 'colon');
  const isOnLine = (token) => token.breakBefore === BREAK.none || (token.breakBefore === BREAK.wrap && token.tableRow);
  // Without a label, the place precedes the word for office: চান্দিনা সাব রেজিস্ট্রি অফিস.
  const startIndex =
    valueIndex > officeIndex + 1
      ? valueIndex
      : findRunStart(tokens, officeIndex, (token, index) => isOfficeNamePart(token) && isOnLine(tokens[index + 1]));
  const isInName = (token, index) => isOfficeNamePart(token) && (index === startIndex || isOnLine(token));
  return trimSigns(sliceRun(tokens, startIndex, isInName));
}

/** Only the front matter counts, because the history names the offices of earlier deeds. */
export function extractRegistryOffice({ frontMatter }) {
  const names = listTagIndexes(frontMatter, 'office').map((index) => readOfficeName(frontMatter, index));
  const nameWithPlace = names.find((name) => name.some(isUnknownWord)) ?? [];
  return createField(removeCaseEndings(nameWithPlace, 'office'));
}
