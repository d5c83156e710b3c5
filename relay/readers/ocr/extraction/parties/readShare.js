import { createField } from '../createField.js';
import { findNameMention } from '../names/nameMentions.js';
import { listSectionTokens } from '../sections/selectSections.js';
import { hasTag } from '../tokens/token.js';
import { listFollowing, listTagIndexes } from '../tokens/tokenRanges.js';

const MAX_SHARE_DISTANCE = 6;

const FRACTION = /^(?:\d{1,2}\/\d{1,3}|[01]?\.\d+|[½¼¾])$/; // 2/5 or 0.250

function findShareAfter(tokens, index) {
  return listFollowing(tokens, index, MAX_SHARE_DISTANCE).find(
    (token) => hasTag(token, 'shareAmount', 'area') || (hasTag(token, 'number') && FRACTION.test(token.key)),
  );
}

/** Returns a party's share, from beside the name in the হারাহারি section or from the party's own details. */
export function readShare({ name, details }, { sections }) {
  const shareTokens = listSectionTokens(sections, 'shares');
  const mention = findNameMention(shareTokens, name);
  const [labelIndex] = listTagIndexes(details, 'share');
  const listedShare = mention ? findShareAfter(shareTokens, mention.endIndex - 1) : undefined;
  const share = listedShare ?? (labelIndex === undefined ? undefined : findShareAfter(details, labelIndex));
  return share ? createField([share]) : null;
}
