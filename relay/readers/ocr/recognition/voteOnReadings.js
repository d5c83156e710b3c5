import { greatest, groups, max, sort, sum } from 'd3-array';

/** A model tends to repeat its own mistake, so its further readings count for less. */
const REPEATED_MODEL_WEIGHT = 0.4;

/** A reading that contradicts the ink wins only where every reading does. */
const IMPLAUSIBLE_READING_WEIGHT = 0.1;

const IGNORED_CHARACTERS = /^['"“([|]+|[\s\p{Cf}]|['"”)\]|,;:।৷.-]+$/gu; // the brackets and comma of (আট),

/** 0.7 at confidence 50, 2.3 at 90 and 3.2 at 96. */
function calculateEvidence({ confidence, isImplausible }) {
  return -Math.log(1 - Math.min(99, Math.max(1, confidence)) / 100) * (isImplausible ? IMPLAUSIBLE_READING_WEIGHT : 1);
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
