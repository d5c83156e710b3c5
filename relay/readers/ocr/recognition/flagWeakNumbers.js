/** In a font like those that the models were trained on, they conflict on fewer of a page's numbers. */
const MAX_CONFLICT_FRACTION = 0.2;
const MIN_STRONG_CONFIDENCE = 80;

function flagIfWeak(word) {
  if (!word.digitAgreement) return word;
  const { hasConflict, minModelConfidence } = word.digitAgreement;
  return hasConflict || minModelConfidence < MIN_STRONG_CONFIDENCE ? { ...word, isUncertain: true } : word;
}

/**
 * Frequent conflicts indicate a font with a digit that both models misread, sometimes alike. On such a page a number
 * stays certain only if it has no conflict and each model is confident of it.
 */
export function flagWeakNumbers(wordsBySegment) {
  const numbers = wordsBySegment.flat().filter((word) => word.digitAgreement);
  const conflictCount = numbers.filter((word) => word.digitAgreement.hasConflict).length;
  if (conflictCount <= MAX_CONFLICT_FRACTION * numbers.length) return wordsBySegment;
  return wordsBySegment.map((words) => words.map(flagIfWeak));
}
