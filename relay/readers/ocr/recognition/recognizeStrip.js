import { sum } from 'd3-array';
import { getWidth, uniteBoxes } from '../imaging/box.js';
import { assignGlyphs } from './assignGlyphs.js';
import { detachPunctuation } from './detachPunctuation.js';
import { isHandwritten } from './isHandwritten.js';
import { joinSplitNumbers } from './joinSplitNumbers.js';
import { verifyWord } from './verifyWord.js';

const MIN_BANGLA_CONFIDENCE = 75;
const MIN_ENGLISH_CONFIDENCE = 70;
const MAX_ENGLISH_HEADLINE_FRACTION = 0.3;

/** A long strip below this confidence is handwriting or texture, and further readings would only cost time. */
const MIN_PRINT_CONFIDENCE = 40;
const MIN_LONG_STRIP_WIDTH_IN_LETTERS = 15;

const ENGLISH_WORD = /[A-Za-z]{3}|^No\b/; // Being

function calculateConfidence(words) {
  const characterCount = sum(words, (word) => word.text.length);
  return characterCount === 0 ? 0 : sum(words, (word) => word.confidence * word.text.length) / characterCount;
}

/** Reads a strip as Bangla, and again as English where that goes badly and the strip has few headlines. */
async function readStrip(strip, engines) {
  const banglaReading = { modelName: 'fastBangla', words: await engines.fastBangla.readWords(strip, strip.glyphs) };
  const banglaConfidence = calculateConfidence(banglaReading.words);
  const headlineFraction = sum(strip.glyphs, (glyph) => (glyph.hasHeadline ? getWidth(glyph) : 0)) / strip.plane.width;
  if (banglaConfidence >= MIN_BANGLA_CONFIDENCE || headlineFraction > MAX_ENGLISH_HEADLINE_FRACTION) {
    return banglaReading;
  }

  const words = await engines.english.readWords(strip, strip.glyphs);
  const isMoreConfident = calculateConfidence(words) >= Math.max(banglaConfidence, MIN_ENGLISH_CONFIDENCE);
  const isEnglish = isMoreConfident && words.some((word) => ENGLISH_WORD.test(word.text));
  return isEnglish ? { modelName: 'english', words } : banglaReading;
}

async function recognizeWord(firstReading, strip, engines) {
  const { prefix, suffix, word } = detachPunctuation(firstReading, strip.letterHeight);
  const { glyphs } = word;
  if (glyphs.length === 0) return { text: prefix + suffix, confidence: firstReading.confidence, isUncertain: false };

  const { text, confidence, isUncertain } = await verifyWord(word, strip, engines);
  const isObstructed = glyphs.some((glyph) => glyph.isObstructed);
  return {
    text: prefix + text + suffix,
    confidence,
    isUncertain:
      isUncertain ||
      word.hasAmbiguousGap ||
      isObstructed ||
      isHandwritten({ text, confidence, glyphs }, strip.letterHeight),
  };
}

/** Returns a strip's words, each as `{ text, confidence, isUncertain, pageBox }`. */
export async function recognizeStrip(strip, engines) {
  const { words, modelName } = await readStrip(strip, engines);
  const isLong = strip.plane.width >= MIN_LONG_STRIP_WIDTH_IN_LETTERS * strip.letterHeight;
  const isIllegible = isLong && calculateConfidence(words) < MIN_PRINT_CONFIDENCE;

  const recognizedWords = [];
  for (const word of joinSplitNumbers(assignGlyphs(words, strip), strip.letterHeight)) {
    const reading = isIllegible
      ? { text: word.text, confidence: word.confidence, isUncertain: true }
      : await recognizeWord({ ...word, modelName }, strip, engines);
    recognizedWords.push({ ...reading, pageBox: uniteBoxes(word.glyphs.map((glyph) => glyph.pageBox)) });
  }
  return recognizedWords.filter((word) => word.text !== '');
}
