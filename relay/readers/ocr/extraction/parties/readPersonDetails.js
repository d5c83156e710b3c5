import { findNameEnd } from '../names/findNameEnd.js';
import { isPersonalData } from '../tokens/isPersonalData.js';
import { BREAK, hasTag, includesTag, joinText } from '../tokens/token.js';
import {
  findIndexBefore,
  findRunEnd,
  listTagIndexes,
  skipTags,
  sliceBefore,
  trimSigns,
} from '../tokens/tokenRanges.js';
import { ADDRESS_TAGS, PROSE_TAGS, RELATION_TAGS, ROLE_TAGS } from '../vocabulary/tagGroups.js';

/** OCR also reads ঐ as this. */
const MISREAD_DITTO = 'এ';

/** Ends an address that has no closing punctuation. */
const MAX_ADDRESS_TOKEN_COUNT = 45;
const NON_ADDRESS_TAGS = [
  ...[...RELATION_TAGS, ...ROLE_TAGS, ...PROSE_TAGS, 'mother', 'share', 'fullStop', 'itemNumber'],
  ...['date', 'functionWord', 'addressee', 'attorney', 'representative', 'signature', 'nameLabel', 'photo'],
];

/** As many as in "উভয়ের বর্তমান" before ঠিকানা. */
const QUALIFIER_TOKEN_COUNT = 2;

/** উভয়ের পিতা, or সর্বসাং */
function isJointLabel(tokens, labelIndex) {
  return (
    includesTag(sliceBefore(tokens, labelIndex, QUALIFIER_TOKEN_COUNT), 'jointly') ||
    tokens[labelIndex].key.startsWith('সর্ব')
  );
}

/** Of "পিতা/স্বামী: স্বামী-", returns "স্বামী-". */
function selectSpecificLabel(label) {
  return label.slice(
    label.findLastIndex((token, index) => hasTag(token, ...RELATION_TAGS) && !hasTag(label[index - 1], 'slash')),
  );
}

/** True for the স্বামী of "পক্ষে মাতা হালিমা খাতুন, স্বামী …", who is the guardian's husband. */
function isGuardianRelation(tokens, labelIndex) {
  const representativeIndex = tokens.findIndex((token) => hasTag(token, 'representative'));
  return representativeIndex !== -1 && includesTag(tokens.slice(representativeIndex, labelIndex), 'mother');
}

/** Returns the father or husband who is named first, with the label. isJoint means that earlier persons share them. */
export function readRelation(tokens) {
  for (const labelIndex of listTagIndexes(tokens, ...RELATION_TAGS)) {
    if (isGuardianRelation(tokens, labelIndex)) return null;
    const nameIndex = skipTags(tokens, labelIndex, ...RELATION_TAGS, 'nameLabel', 'sign');
    // "পিতার নামে রেকর্ড" is prose.
    if (tokens[labelIndex + 1]?.key === 'নামে') continue;
    const name = trimSigns(tokens.slice(nameIndex, findNameEnd(tokens, nameIndex)));
    if (hasTag(tokens[nameIndex], 'ditto') || joinText(name) === MISREAD_DITTO) return { isDitto: true };
    if (name.length > 0) {
      return {
        label: selectSpecificLabel(tokens.slice(labelIndex, nameIndex)),
        name,
        isJoint: isJointLabel(tokens, labelIndex),
        // After "মাতা ও পিতার নাম" the first name may be the mother's.
        isInferred: hasTag(tokens[findIndexBefore(tokens, labelIndex, 'conjunction', 'slash')], 'mother'),
      };
    }
  }
  return null;
}

/** Returns the first address, without a leading ঠিকানা. isJoint means that earlier persons share it. */
export function readAddress(tokens) {
  const labelIndex = tokens.findIndex((token) => hasTag(token, ...ADDRESS_TAGS));
  if (labelIndex === -1) return null;
  const startIndex = tokens[labelIndex].key === 'ঠিকানা' ? skipTags(tokens, labelIndex + 1, 'sign') : labelIndex;
  const endIndex = findRunEnd(tokens, startIndex, (token, index) => {
    const isConnected =
      index === startIndex || token.breakBefore < BREAK.column || hasTag(token, ...ADDRESS_TAGS, 'colon');
    // The details end at the next role, after the দান of দান গ্রহীতা.
    const isRolePrefix = index === tokens.length - 1 && hasTag(token, 'deed', 'deedType');
    const isAddressPart = !isRolePrefix && !hasTag(token, ...NON_ADDRESS_TAGS) && !isPersonalData(token);
    return isConnected && isAddressPart && index - startIndex < MAX_ADDRESS_TOKEN_COUNT;
  });
  const address = trimSigns(tokens.slice(startIndex, endIndex));
  const values = address.filter((token) => !hasTag(token, 'sign', ...ADDRESS_TAGS));
  if (values.length === 0) return null;
  if (values.every((token) => hasTag(token, 'ditto') || token.text === MISREAD_DITTO)) return { isDitto: true };
  return { tokens: address, isJoint: isJointLabel(tokens, labelIndex) };
}
