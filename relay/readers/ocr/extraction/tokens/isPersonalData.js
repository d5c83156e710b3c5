import { hasTag } from './token.js';

/** A house or postal number is shorter. A longer one may be a national ID or phone number whose label was misread. */
const LONG_NUMBER = /(?:\d\D?){6}/; // 01712-345678

export function isPersonalData(token) {
  return hasTag(token, 'personalDetail') || (hasTag(token, 'number') && LONG_NUMBER.test(token.key));
}
