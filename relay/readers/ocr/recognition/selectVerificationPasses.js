import { DIGIT, UNAMBIGUOUS_LATIN_DIGIT } from './digitPatterns.js';

const PUNCTUATION = /^[:.,;-]+$/; // :-

/** A change of scale moves the network's time steps, which changes the marks that it misses. */
const BANGLA_WORD_PASSES = [
  { modelName: 'bestBangla', scale: { x: 0.38, y: 0.39 } },
  { modelName: 'fastBangla', scale: { x: 0.45, y: 0.47 } },
];

/** A number is stretched horizontally, so that its points get time steps of their own. */
const BANGLA_NUMBER_PASSES = [
  { modelName: 'bestBangla', scale: { x: 0.51, y: 0.45 } },
  { modelName: 'fastBangla', scale: { x: 0.46, y: 0.47 } },
  { modelName: 'bestBangla', scale: { x: 0.42, y: 0.4 } },
];
const LATIN_NUMBER_PASSES = [
  { modelName: 'english', scale: { x: 0.5, y: 0.45 } },
  { modelName: 'fastBangla', scale: { x: 0.46, y: 0.47 } },
  { modelName: 'bestBangla', scale: { x: 0.51, y: 0.45 } },
];

/** Returns the passes that can verify a first-pass word, each as `{ modelName, scale }`, in order of use. */
export function selectVerificationPasses({ text, modelName }) {
  if (UNAMBIGUOUS_LATIN_DIGIT.test(text)) return LATIN_NUMBER_PASSES;
  if (DIGIT.test(text)) return BANGLA_NUMBER_PASSES;
  if (modelName === 'english' || PUNCTUATION.test(text)) return [];
  return BANGLA_WORD_PASSES;
}
