import { sum } from 'd3-array';
import { getBoundingBox, getWidth } from '../imaging/box.js';

/** Recognition time is proportional to x. */
const FIRST_PASS_SCALE = { x: 0.41, y: 0.43 };

const MIN_BANGLA_CONFIDENCE = 75;
const MIN_ENGLISH_CONFIDENCE = 70;

/** Serifs can join into what is detected as a headline, over at most this fraction of a segment's width. */
const MAX_ENGLISH_HEADLINE_FRACTION = 0.3;

const ENGLISH_WORD = /[A-Za-z]{3}|^No\b/; // Being

function calculateMeanConfidence(words) {
  const characterCount = sum(words, (word) => word.text.length);
  return characterCount === 0 ? 0 : sum(words, (word) => word.confidence * word.text.length) / characterCount;
}

async function recognizeWithModel(modelName, segmentImage, engines) {
  const words = await engines[modelName].recognizeWords(segmentImage, segmentImage.glyphs, FIRST_PASS_SCALE);
  return { modelName, words, confidence: calculateMeanConfidence(words) };
}

function hasBanglaHeadlines({ glyphs }) {
  const headlineGlyphs = glyphs.filter((glyph) => glyph.hasHeadline);
  return sum(headlineGlyphs, getWidth) / getWidth(getBoundingBox(glyphs)) > MAX_ENGLISH_HEADLINE_FRACTION;
}

/**
 * Recognises a whole SegmentImage as Bangla, and also as English where the confidence is low and headlines are few.
 * Returns the better result as `{ modelName, words, confidence }`.
 */
export async function runFirstPass(segmentImage, engines) {
  const banglaResult = await recognizeWithModel('fastBangla', segmentImage, engines);
  if (banglaResult.confidence >= MIN_BANGLA_CONFIDENCE || hasBanglaHeadlines(segmentImage)) return banglaResult;

  const englishResult = await recognizeWithModel('english', segmentImage, engines);
  const isEnglish =
    englishResult.confidence >= Math.max(banglaResult.confidence, MIN_ENGLISH_CONFIDENCE) &&
    englishResult.words.some((word) => ENGLISH_WORD.test(word.text));
  return isEnglish ? englishResult : banglaResult;
}
