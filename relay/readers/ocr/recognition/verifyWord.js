import { min } from 'd3-array';
import { distance } from 'fastest-levenshtein';
import { contradictsInk } from './contradictsInk.js';
import { isFrequentWord } from './isFrequentWord.js';
import { DISTINCT_LATIN_DIGIT } from './unifyDigitScript.js';
import { voteOnReadings } from './voteOnReadings.js';

/** Reading stops at decisiveMargin. One reading never reaches a number's, so every number is read at least twice. */
const WORD_THRESHOLDS = { decisiveMargin: 2.3, clearMargin: 2.1 };
const NUMBER_THRESHOLDS = { decisiveMargin: 4.2, clearMargin: 3.3 };
const MIN_TRUSTED_CONFIDENCE = 75;
const MAX_CHANGED_FRACTION = 0.7;

/** A misreading can spell a short frequent word, but hardly a longer one. */
const MIN_SELF_EVIDENT_WORD_LENGTH = 5;
const SELF_EVIDENT_CONFIDENCE = 95;

/** A stamp's serial, an ID or a phone number. No dag, khatian or deed has so many digits. */
const SERIAL_NUMBER = /^\p{Nd}{7,}(?<![0০]{2})[,।]?$/u; // ৫৮৩০৪১৭, but not the sum ১২৮০০০০
const BANGLA_WORD = /^[\u0981-\u09d7]+$/; // শতাংশ
const DIGIT = /\p{Nd}/u; // ৭ or 7
const PUNCTUATION = /^[:.,;-]+$/; // :-
const MIXED_DIGITS = /\d.*[০-৯]|[০-৯].*\d/; // 8৭৩৬
const STRAY_SYMBOL = /[&!?_$»€£₹¢©@ৰ]/; // the ! of শাহিদ!

/**
 * In order of use. A change of scale moves the network's time steps, which changes the marks that it misses. A number
 * is stretched so that its points get steps of their own.
 */
const BANGLA_WORD_READINGS = [
  { modelName: 'bestBangla', scale: { x: 0.38, y: 0.39 } },
  { modelName: 'fastBangla', scale: { x: 0.45, y: 0.47 } },
];
const BANGLA_NUMBER_READINGS = [
  { modelName: 'bestBangla', scale: { x: 0.51, y: 0.45 } },
  { modelName: 'fastBangla', scale: { x: 0.46, y: 0.47 } },
  { modelName: 'bestBangla', scale: { x: 0.42, y: 0.4 } },
];
const LATIN_NUMBER_READINGS = [
  { modelName: 'english', scale: { x: 0.5, y: 0.45 } },
  { modelName: 'fastBangla', scale: { x: 0.46, y: 0.47 } },
  { modelName: 'bestBangla', scale: { x: 0.51, y: 0.45 } },
];

function isImplausible(text, word, letterHeight) {
  // A text unlike a confident first reading means that the crop holds a different word.
  const isDifferentWord =
    word.confidence >= MIN_TRUSTED_CONFIDENCE &&
    word.text.length > 2 &&
    distance(text, word.text) > MAX_CHANGED_FRACTION * word.text.length;
  return (
    text === '' ||
    (isDifferentWord && !DIGIT.test(word.text)) ||
    MIXED_DIGITS.test(text) ||
    STRAY_SYMBOL.test(text) ||
    contradictsInk(text, word.glyphs, letterHeight)
  );
}

function isSelfEvident(word, { letterHeight }) {
  const { text } = word;
  const isLongWord = BANGLA_WORD.test(text) && text.length >= MIN_SELF_EVIDENT_WORD_LENGTH;
  return isLongWord && isFrequentWord(text) && !isImplausible(text, word, letterHeight);
}

function selectFurtherReadings({ text, modelName }) {
  if (!DIGIT.test(text)) return modelName === 'english' || PUNCTUATION.test(text) ? [] : BANGLA_WORD_READINGS;
  return DISTINCT_LATIN_DIGIT.test(text) ? LATIN_NUMBER_READINGS : BANGLA_NUMBER_READINGS;
}

/** Reads a word again, on its own, until one text is decisively ahead. */
export async function verifyWord(word, strip, engines) {
  if (SERIAL_NUMBER.test(word.text)) return { text: word.text, confidence: word.confidence, isUncertain: true };
  if (isSelfEvident(word, strip)) return { text: word.text, confidence: SELF_EVIDENT_CONFIDENCE, isUncertain: false };

  const readings = [];
  function addReading(modelName, { text, confidence }) {
    readings.push({
      modelName,
      text,
      confidence,
      isFrequent: !DIGIT.test(text) && isFrequentWord(text),
      isImplausible: isImplausible(text, word, strip.letterHeight),
    });
    return voteOnReadings(readings);
  }
  const getThresholds = () =>
    readings.some((reading) => DIGIT.test(reading.text)) ? NUMBER_THRESHOLDS : WORD_THRESHOLDS;

  let result = addReading(word.modelName, word);
  for (const { modelName, scale } of selectFurtherReadings(word)) {
    if (result.margin >= getThresholds().decisiveMargin) break;
    const parts = await engines[modelName].readWords(strip, word.glyphs, scale);
    result = addReading(modelName, {
      text: parts.map((part) => part.text).join(''),
      confidence: min(parts, (part) => part.confidence) ?? 0,
    });
  }
  return {
    text: result.text,
    confidence: result.confidence,
    isUncertain: result.margin < getThresholds().clearMargin,
  };
}
