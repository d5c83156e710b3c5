import { min } from 'd3-array';
import { DIGIT } from './digitPatterns.js';
import { isInLexicon } from './isInLexicon.js';
import { isPlausibleText } from './isPlausibleText.js';
import { measureDigitAgreement } from './measureDigitAgreement.js';
import { repairNumber } from './repairNumber.js';
import { selectBestHypothesis } from './selectBestHypothesis.js';
import { selectVerificationPasses } from './selectVerificationPasses.js';

/**
 * Verification stops at stopMargin, and a word below certainMargin is uncertain. One hypothesis reaches neither of a
 * number's margins, so every number is recognised at least twice.
 */
const WORD_THRESHOLDS = { stopMargin: 2.3, certainMargin: 2.1 };
const NUMBER_THRESHOLDS = { stopMargin: 4.2, certainMargin: 3.3 };

/** A recognition error can produce a short word of the lexicon, but seldom one of this length. */
const MIN_LEXICON_MATCH_LENGTH = 5;
const LEXICON_MATCH_CONFIDENCE = 95;

/** A stamp's serial, an ID or a phone number. No dag, khatian or deed has so many digits. */
const SERIAL_NUMBER = /^\p{Nd}{7,}(?<![0০]{2})[,।]?$/u; // ৫৮৩০৪১৭, but not the sum ১২৮০০০০
const BANGLA_WORD = /^[\u0981-\u09d7]+$/; // শতাংশ

function isLongLexiconMatch({ text, isLexiconWord, isPlausible }) {
  return isLexiconWord && isPlausible && BANGLA_WORD.test(text) && text.length >= MIN_LEXICON_MATCH_LENGTH;
}

function selectThresholds(hypotheses) {
  return hypotheses.some((hypothesis) => DIGIT.test(hypothesis.text)) ? NUMBER_THRESHOLDS : WORD_THRESHOLDS;
}

function createHypothesis({ modelName, text, confidence }, word, segmentImage) {
  const isLexiconWord = !DIGIT.test(text) && isInLexicon(text);
  return { modelName, text, confidence, isLexiconWord, isPlausible: isPlausibleText(text, word, segmentImage) };
}

async function runVerificationPass({ modelName, scale }, word, segmentImage, engines) {
  const parts = await engines[modelName].recognizeWords(segmentImage, word.glyphs, scale);
  const text = parts.map((part) => part.text).join('');
  const confidence = min(parts, (part) => part.confidence) ?? 0;
  return createHypothesis({ modelName, text, confidence }, word, segmentImage);
}

/**
 * Recognises a first-pass word again, in isolation, until one text leads by stopMargin or no pass remains. Returns
 * `{ text, confidence, isUncertain }`, and for a verified number its `digitAgreement`. A repaired number is uncertain.
 */
export async function verifyWord(word, segmentImage, engines) {
  if (SERIAL_NUMBER.test(word.text)) return { text: word.text, confidence: word.confidence, isUncertain: true };

  const hypotheses = [createHypothesis(word, word, segmentImage)];
  if (isLongLexiconMatch(hypotheses[0])) {
    return { text: word.text, confidence: LEXICON_MATCH_CONFIDENCE, isUncertain: false };
  }

  for (const pass of selectVerificationPasses(word)) {
    if (selectBestHypothesis(hypotheses).margin >= selectThresholds(hypotheses).stopMargin) break;
    hypotheses.push(await runVerificationPass(pass, word, segmentImage, engines));
  }
  const { text, confidence, margin } = selectBestHypothesis(hypotheses);
  const repairedText = repairNumber(text, word.glyphs, segmentImage);
  const isUncertain = repairedText !== text || margin < selectThresholds(hypotheses).certainMargin;
  return { text: repairedText, confidence, isUncertain, digitAgreement: measureDigitAgreement(text, hypotheses) };
}
