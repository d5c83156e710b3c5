import { NUMBER_WORD_TYPES, tokenizeAmount } from '../../../../../src/models/deed/parsing/tokenizeAmount.js';

const TAG_BY_UNIT = { taka: 'moneyUnit', paisa: 'moneyUnit', ana: 'shareUnit', til: 'shareUnit', percent: 'shareUnit' };

/** Returns the tags for the part that a word plays in an amount. */
export function listAmountTags(text) {
  const parts = tokenizeAmount(text);
  const { type, unit } = parts.at(-1) ?? {};
  if (type === 'unit') return ['unit', TAG_BY_UNIT[unit] ?? 'areaUnit'];
  if (NUMBER_WORD_TYPES.includes(type)) return parts.length === 1 ? ['numberWord', type] : ['numberWord'];
  return type === 'connector' || type === 'restatement' ? [type] : [];
}
