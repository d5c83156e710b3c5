import { getDeedCategory } from '../../../../../src/models/deed/parsing/deedCategories.js';
import { createField, isReadClearly } from '../createField.js';
import { filterByTag, findLastByTag, hasTag, includesTag, isUnknownWord, joinText } from '../tokens/token.js';
import {
  findRunEnd,
  findRunStart,
  listStandaloneLines,
  listTagIndexes,
  skipTags,
  sliceValue,
} from '../tokens/tokenRanges.js';
import { PROSE_TAGS, ROLE_TAGS, VALUE_TAGS } from '../vocabulary/tagGroups.js';

const TITLE_TAGS = ['deedType', 'titleWord', 'deed', 'land'];
const SUMMARY_HEADER_TAGS = ['mouza', 'nameLabel', 'otherPlace', 'upazila', 'district'];
const NON_TITLE_TAGS = [
  ...ROLE_TAGS,
  ...PROSE_TAGS,
  ...VALUE_TAGS,
  'numberSign',
  'price',
  'description',
  'schedule',
  'nature',
  'classLabel',
];

/** Keeps the closing bracket of a title such as "বন্ধকী দলিল (সরল বন্ধক)". */
function trimToWords(tokens) {
  const isOutside = (token) => !hasTag(token, 'word');
  const words = tokens.slice(findRunEnd(tokens, 0, isOutside), findRunStart(tokens, tokens.length, isOutside));
  const closingBracket = findLastByTag(tokens, 'closeBracket');
  return includesTag(words, 'openBracket') && closingBracket && !words.includes(closingBracket)
    ? [...words, closingBracket]
    : words;
}

function isTitle(tokens) {
  const words = filterByTag(tokens, 'word');
  const titleWordCount = filterByTag(words, ...TITLE_TAGS).length;
  const hasTypeWord =
    includesTag(words, 'deedType') ||
    words.some((word) => isUnknownWord(word) && getDeedCategory(word.text) !== 'other');
  return titleWordCount >= words.length / 2 && hasTypeWord && !includesTag(tokens, ...NON_TITLE_TAGS);
}

/** Returns each line that holds a deed's name and little else. */
export function listTitles(tokens) {
  return listStandaloneLines(tokens).filter(isTitle).map(trimToWords);
}

/** দলিলের প্রকৃতি: সাফ কবলা. In a copied table the other headers stand between the two, and the mouza follows. */
function listLabelledTypes(tokens) {
  return listTagIndexes(tokens, 'nature', 'classLabel').map((labelIndex) => {
    const startIndex = skipTags(tokens, labelIndex + 1, 'sign', ...SUMMARY_HEADER_TAGS);
    if (includesTag(tokens.slice(labelIndex, startIndex), ...SUMMARY_HEADER_TAGS)) {
      return sliceValue(tokens, startIndex, (token) => hasTag(token, 'deedType', 'titleWord'));
    }
    const isInValue = (token) =>
      isUnknownWord(token) || hasTag(token, 'deedType', 'titleWord', 'colon', 'openBracket', 'closeBracket');
    return trimToWords(sliceValue(tokens, startIndex, isInValue));
  });
}

/** Returns each run of title words, with the tokens on either side of it. */
function listTitleRuns(tokens) {
  const isInRun = (token) => hasTag(token, ...TITLE_TAGS) || token?.text === '-';
  return [...tokens.keys()]
    .filter((index) => isInRun(tokens[index]) && !isInRun(tokens[index - 1]))
    .map((startIndex) => {
      const endIndex = findRunEnd(tokens, startIndex, isInRun);
      return {
        run: trimToWords(tokens.slice(startIndex, endIndex)),
        before: tokens[startIndex - 1],
        after: tokens[endIndex],
      };
    })
    .filter(({ run }) => includesTag(run, 'deedType'));
}

/** In "আমমোক্তার দ্বারা সাফ কবলা" the type before the postposition may be only the means of this deed. */
function endsWithOtherType(title) {
  const ending = title.slice(title.findLastIndex((token) => hasTag(token, 'functionWord')) + 1);
  return includesTag(ending, 'deedType') && getDeedCategory(joinText(ending)) !== getDeedCategory(joinText(title));
}

/** The type comes only from where the deed names itself. A heba mentions many sales, and a sale denies any mortgage. */
export function extractDeedType({ tokens, frontMatter }) {
  const runs = listTitleRuns(tokens);
  const selectRuns = (isSelected) => runs.filter(isSelected).map(({ run }) => run);
  // A label, a title and the opening formula state the type. Other mentions only suggest or confirm it.
  const statements = [
    ...listLabelledTypes(frontMatter).filter((value) => includesTag(value, 'deedType')),
    ...listTitles(frontMatter).slice(0, 1),
    ...selectRuns(({ after }) => hasTag(after, 'formulaEnd')),
  ];
  const selfReferences = selectRuns(({ before, run }) => hasTag(before, 'thisDeed') && !hasTag(run[0], 'land'));
  const candidates = [...statements, ...listTitleRuns(frontMatter).map(({ run }) => run), ...selfReferences];
  if (candidates.length === 0) return null;

  const category = getDeedCategory(joinText(candidates[0]));
  const hasCategory = (candidate) => getDeedCategory(joinText(candidate)) === category;
  const agreeingCandidates = candidates.filter(hasCategory);
  const selected = statements.filter(hasCategory).find(isReadClearly) ?? candidates[0];
  const isRepeated = agreeingCandidates.some((candidate) => !candidate.some((token) => selected.includes(token)));
  const isStatedClearly =
    statements.length > 0 && isReadClearly(selected.filter((token) => !hasTag(token, ...TITLE_TAGS)));
  const isUnambiguous = statements.every(hasCategory) && !endsWithOtherType(selected);
  return createField(selected, isUnambiguous && (isStatedClearly || isRepeated));
}
