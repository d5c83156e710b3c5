import { min } from 'd3-array';
import { contradictsInk } from './contradictsInk.js';
import { DISTINCT_LATIN_DIGIT } from './unifyDigitScript.js';
import { voteOnReadings } from './voteOnReadings.js';

/** Reading stops at decisiveMargin. One reading never reaches a number's, so every number is read at least twice. */
const WORD_THRESHOLDS = { decisiveMargin: 2.3, clearMargin: 2.1 };
const NUMBER_THRESHOLDS = { decisiveMargin: 4.2, clearMargin: 3.3 };

const DIGIT = /\p{Nd}/u; // ৭ or 7
const PUNCTUATION = /^[:.,;-]+$/; // :-
const MIXED_DIGITS = /\d.*[০-৯]|[০-৯].*\d/; // 8৭৩৬
const STRAY_SYMBOL = /[&!?_$»€£₹¢©@ৰ]/; // the ! of শাহিদ!

/** In order of use. A change of width moves the network's time steps, which changes the marks that it misses. */
const BANGLA_WORD_READINGS = [
  { modelName: 'bestBangla', widthScale: 0.95 },
  { modelName: 'fastBangla', widthScale: 0.92 },
];
const BANGLA_NUMBER_READINGS = [
  { modelName: 'bestBangla', widthScale: 1.15 },
  { modelName: 'fastBangla', widthScale: 0.92 },
  { modelName: 'bestBangla', widthScale: 1.03 },
];
const LATIN_NUMBER_READINGS = [
  { modelName: 'english', widthScale: 1.1 },
  { modelName: 'fastBangla', widthScale: 0.92 },
  { modelName: 'bestBangla', widthScale: 1.15 },
];

function selectFurtherReadings({ text, modelName }) {
  if (!DIGIT.test(text)) return modelName === 'english' || PUNCTUATION.test(text) ? [] : BANGLA_WORD_READINGS;
  return DISTINCT_LATIN_DIGIT.test(text) ? LATIN_NUMBER_READINGS : BANGLA_NUMBER_READINGS;
}

/** Reads a word again, on its own, until one text is decisively ahead. */
export async function verifyWord(word, strip, engines) {
  const readings = [];
  function addReading(modelName, { text, confidence }) {
    const isImplausible =
      text === '' ||
      MIXED_DIGITS.test(text) ||
      STRAY_SYMBOL.test(text) ||
      contradictsInk(text, word.glyphs, strip.letterHeight);
    readings.push({ modelName, text, confidence, isImplausible });
    return voteOnReadings(readings);
  }
  const getThresholds = () =>
    readings.some((reading) => DIGIT.test(reading.text)) ? NUMBER_THRESHOLDS : WORD_THRESHOLDS;

  let result = addReading(word.modelName, word);
  for (const { modelName, widthScale } of selectFurtherReadings(word)) {
    if (result.margin >= getThresholds().decisiveMargin) break;
    const parts = await engines[modelName].readWords(strip, word.glyphs, widthScale);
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
