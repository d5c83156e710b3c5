import { BREAK, hasTag, includesTag, isContinuation } from '../tokens/token.js';
import { findRunEnd, findRunStart, isSentenceStart, skipTags, trimSigns } from '../tokens/tokenRanges.js';
import { ADDRESS_TAGS, PROSE_TAGS, RELATION_TAGS, ROLE_TAGS } from '../vocabulary/tagGroups.js';

const MAX_NAME_TOKEN_COUNT = 16;
const DETAIL_LABEL_TAGS = [...RELATION_TAGS, ...ADDRESS_TAGS, 'mother', 'personalDetail', 'share'];
const NON_NAME_TAGS = [
  ...[...DETAIL_LABEL_TAGS, ...ROLE_TAGS, ...PROSE_TAGS, 'nameLabel', 'functionWord', 'conjunction', 'kinship', 'deed'],
  ...['addressee', 'attorney', 'representative', 'signature', 'notApplicable', 'numberSign', 'description', 'nonParty'],
  ...['dateLabel', 'office', 'mouza', 'land', 'photo', 'ditto', 'thisDeed', 'today'],
];

function isNameWord(token) {
  return hasTag(token, 'word') && !hasTag(token, ...NON_NAME_TAGS);
}

/** A sign belongs to a name where it closes an abbreviation, as in মোঃ or এ. কে., or joins two words, as in আল-আমিন. */
function isNameSign(tokens, index) {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (token.hasSpaceBefore || !isNameWord(previous)) return hasTag(previous, 'deceased') && hasTag(token, 'colon');
  return token.text === '-' ? !next?.hasSpaceBefore || hasTag(previous, 'deceased') : hasTag(token, 'colon', 'dot');
}

export function findNameEnd(tokens, startIndex) {
  if (!isNameWord(tokens[startIndex])) return startIndex;
  return findRunEnd(
    tokens,
    startIndex + 1,
    (token, index) =>
      isContinuation(token) &&
      !hasTag(tokens[index - 1], 'unnamedOthers') &&
      (isNameWord(token) || isNameSign(tokens, index)),
  );
}

/** Returns the label before tokens[index]: পিতার for "পিতার নাম :", and নাম for a name label of its own. */
function findLabel(tokens, index) {
  const labelIndex = findRunStart(tokens, index, (token) => hasTag(token, 'colon', 'dot')) - 1;
  const [owner, label] = [tokens[labelIndex - 1], tokens[labelIndex]];
  if (!hasTag(label, 'nameLabel'))
    return tokens[index].breakBefore === BREAK.paragraph && labelIndex === index - 1 ? undefined : label;
  return isContinuation(label) &&
    hasTag(owner, ...DETAIL_LABEL_TAGS, 'office', 'mouza', 'nonParty') &&
    owner.caseEnding !== ''
    ? owner
    : label;
}

/** Returns the first token after a name, past signs and a bracket such as (৪৫) or (নাবালক). */
function findNextLabel(tokens, endIndex) {
  const bracketLength = hasTag(tokens[endIndex], 'openBracket')
    ? tokens.slice(endIndex, endIndex + 8).findIndex((token) => hasTag(token, 'closeBracket'))
    : 0;
  return tokens[skipTags(tokens, endIndex + Math.max(0, bracketLength), 'sign', 'jointly')];
}

function isPersonName(tokens, startIndex, endIndex) {
  const label = findLabel(tokens, startIndex);
  if (
    endIndex - startIndex > MAX_NAME_TOKEN_COUNT ||
    hasTag(label, ...DETAIL_LABEL_TAGS.filter((tag) => tag !== 'address'), 'office', 'mouza', 'nonParty')
  )
    return false;

  const name = tokens.slice(startIndex, endIndex);
  if (name.every((token) => token.key.length <= 2)) return false;
  if (hasTag(label, 'nameLabel') && label.caseEnding === '') return true;

  const nextLabel = findNextLabel(tokens, endIndex);
  const previous =
    tokens[
      findRunStart(tokens, startIndex, (token) =>
        hasTag(token, 'sign', 'address', 'description', 'nameLabel', 'conjunction'),
      ) - 1
    ];
  const isEntryStart = hasTag(previous, 'itemNumber', 'addressee', 'attorney', ...ROLE_TAGS);
  if (hasTag(label, 'address') && !isEntryStart) return false;
  if (hasTag(nextLabel, ...RELATION_TAGS)) return ['', 'র'].includes(nextLabel.caseEnding);
  if (includesTag(name, 'organization'))
    return isEntryStart || hasTag(previous, 'verb') || isSentenceStart(tokens, startIndex);
  return (
    isEntryStart &&
    (includesTag(name, 'honorific', 'unnamedOthers') ||
      hasTag(nextLabel, ...DETAIL_LABEL_TAGS, 'itemNumber', 'conjunction'))
  );
}

/**
 * Finds each person or organization that the tokens introduce: by a name label, by a father or husband after the name,
 * or by a list number or role before it.
 * @returns {{ name: object[], startIndex: number, endIndex: number }[]}
 */
export function findPersons(tokens) {
  const persons = [];
  let startIndex = 0;
  while (startIndex < tokens.length) {
    const endIndex = findNameEnd(tokens, startIndex);
    if (endIndex > startIndex && isPersonName(tokens, startIndex, endIndex)) {
      persons.push({ name: trimSigns(tokens.slice(startIndex, endIndex)), startIndex, endIndex });
    }
    startIndex = Math.max(endIndex, startIndex + 1);
  }
  return persons;
}
