import { hasTag } from './token.js';

const FRACTION = /^(?:\d{1,2}\/\d{1,3}|[01]?\.\d+|[½¼¾])$/; // 2/5 or 0.250

export function isShareToken(token) {
  return hasTag(token, 'shareAmount') || (hasTag(token, 'number') && FRACTION.test(token.key));
}
