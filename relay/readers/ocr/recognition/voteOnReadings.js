import { greatest, groups, max, sort, sum } from 'd3-array';

/** The cap keeps the evidence of any one reading below what a number needs. */
const MAX_CONFIDENCE = 96;

/** A model tends to repeat its own mistake, so its further readings count for less. */
const REPEATED_MODEL_WEIGHT = 0.4;

/** A reading that contradicts the ink wins only where every reading does. */
const IMPLAUSIBLE_READING_WEIGHT = 0.1;

/** A misreading seldom spells one of the frequent words of a deed. */
const FREQUENT_WORD_EVIDENCE = 1.4;

const IGNORED_CHARACTERS = /^['"“([|]+|[\s\p{Cf}]|['"”)\]|,;:।৷.-]+$/gu; // the brackets and comma of (আট),

/** Confidence alone gives 0.7 at 50, 2.3 at 90 and 3.2 at 96. */
function calculateEvidence({ confidence, isFrequent, isImplausible }) {
  const evidence =
    -Math.log(1 - Math.min(MAX_CONFIDENCE, Math.max(1, confidence)) / 100) + (isFrequent ? FREQUENT_WORD_EVIDENCE : 0);
  return isImplausible ? IMPLAUSIBLE_READING_WEIGHT * evidence : evidence;
}

function sumEvidence(readings) {
  return sum(
    groups(readings, (reading) => reading.modelName),
    ([, modelReadings]) => {
      const strongestEvidence = max(modelReadings, calculateEvidence);
      return strongestEvidence + REPEATED_MODEL_WEIGHT * (sum(modelReadings, calculateEvidence) - strongestEvidence);
    },
  );
}

/**
 * Returns the best supported of several readings of one word, with its `margin`: the evidence for it less the evidence
 * for its nearest rival. Readings that differ only in the punctuation around the word agree.
 */
export function voteOnReadings(readings) {
  const candidates = groups(readings, (reading) => reading.text.replace(IGNORED_CHARACTERS, '')).map(
    ([, sameReadings]) => sameReadings,
  );
  const [winners, rivals = []] = sort(candidates, (candidate) => -sumEvidence(candidate));
  const { text, confidence } = greatest(winners, calculateEvidence);
  return { text, confidence, margin: sumEvidence(winners) - sumEvidence(rivals) };
}
