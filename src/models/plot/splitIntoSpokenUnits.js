import { CHHATAK_PER_KATHA, convertArea, KATHA_PER_BIGHA } from '../areaUnits.js';

const EXACT_TOLERANCE_SQFT = 1e-6;

/**
 * Splits an area as people say it, to the nearest square foot: 1,800 sq ft is 2 katha 8 chhatak. No part is zero, so an
 * area under half a square foot has no parts.
 * @returns {{ parts: { unit: string, value: number }[], isRounded: boolean }}
 */
export function splitIntoSpokenUnits(areaSqft, unitStandards) {
  const chhatakSqft = convertArea(1, 'chhatak', 'sqft', unitStandards);
  // The half square foot carries a remainder that would round up to a whole chhatak.
  const chhatakCount = Math.floor((areaSqft + 0.5) / chhatakSqft);
  const kathaCount = Math.floor(chhatakCount / CHHATAK_PER_KATHA);
  const remainderSqft = areaSqft - chhatakCount * chhatakSqft;
  const roundedRemainderSqft = Math.round(remainderSqft);

  const parts = [
    { unit: 'bigha', value: Math.floor(kathaCount / KATHA_PER_BIGHA) },
    { unit: 'katha', value: kathaCount % KATHA_PER_BIGHA },
    { unit: 'chhatak', value: chhatakCount % CHHATAK_PER_KATHA },
    { unit: 'sqft', value: roundedRemainderSqft },
  ];
  return {
    parts: parts.filter((part) => part.value > 0),
    isRounded: Math.abs(remainderSqft - roundedRemainderSqft) > EXACT_TOLERANCE_SQFT,
  };
}
