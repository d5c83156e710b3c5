import { greatest, group, max, sort, sum } from 'd3-array';

/**
 * @typedef {object} Hypothesis One model's text for a word.
 * @property {string} modelName
 * @property {string} text
 * @property {number} confidence From 0 to 100.
 * @property {boolean} isLexiconWord
 * @property {boolean} isPlausible
 */

/** The upper limit keeps the score of any one hypothesis below the margin that a number needs. */
const MIN_CONFIDENCE = 1;
const MAX_CONFIDENCE = 96;

/** A model's errors are correlated across scales, so its further hypotheses have less weight. */
const REPEATED_MODEL_WEIGHT = 0.4;

/** An implausible hypothesis is selected only where no plausible one has much confidence. */
const IMPLAUSIBLE_WEIGHT = 0.1;

/** A recognition error seldom produces a word of the lexicon. */
const LEXICON_BONUS = 1.4;

const IGNORED_CHARACTERS = /^['"“([|]+|[\s\p{Cf}]|['"”)\]|,;:।৷.-]+$/gu; // the brackets and comma of (আট),

/** The negative log of the error probability: 0.7 at confidence 50, 2.3 at 90 and 3.2 at 96. */
function scoreHypothesis({ confidence, isLexiconWord, isPlausible }) {
  const errorProbability = 1 - Math.min(MAX_CONFIDENCE, Math.max(MIN_CONFIDENCE, confidence)) / 100;
  const score = -Math.log(errorProbability) + (isLexiconWord ? LEXICON_BONUS : 0);
  return isPlausible ? score : IMPLAUSIBLE_WEIGHT * score;
}

/** A candidate is an array of hypotheses that agree. */
function scoreCandidate(hypotheses) {
  let totalScore = 0;
  for (const modelHypotheses of group(hypotheses, (hypothesis) => hypothesis.modelName).values()) {
    const bestScore = max(modelHypotheses, scoreHypothesis);
    totalScore += bestScore + REPEATED_MODEL_WEIGHT * (sum(modelHypotheses, scoreHypothesis) - bestScore);
  }
  return totalScore;
}

/**
 * Takes a weighted vote among the hypotheses for one word. Returns the best `text` and its `confidence`, with its
 * `margin` over the runner-up. Hypotheses that differ only in the punctuation around the word agree.
 */
export function selectBestHypothesis(hypotheses) {
  const candidates = group(hypotheses, (hypothesis) => hypothesis.text.replace(IGNORED_CHARACTERS, '')).values();
  const [bestCandidate, runnerUp = []] = sort(candidates, (candidate) => -scoreCandidate(candidate));
  const { text, confidence } = greatest(bestCandidate, scoreHypothesis);
  return { text, confidence, margin: scoreCandidate(bestCandidate) - scoreCandidate(runnerUp) };
}
