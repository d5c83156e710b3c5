import { getBoundingBox, getWidth } from '../imaging/box.js';
import { alignWordsToGlyphs } from './alignWordsToGlyphs.js';
import { detachPunctuation } from './detachPunctuation.js';
import { isAmbiguousText } from './isAmbiguousText.js';
import { isHandwritten } from './isHandwritten.js';
import { joinSplitNumbers } from './joinSplitNumbers.js';
import { runFirstPass } from './runFirstPass.js';
import { splitAtEqualsSigns } from './splitAtEqualsSigns.js';
import { verifyWord } from './verifyWord.js';

/** A long segment below this confidence is handwriting or texture, which no verification pass can recognise. */
const MIN_PRINT_CONFIDENCE = 40;
const MIN_LONG_SEGMENT_WIDTH_IN_LETTERS = 15;

const EQUALS_SIGN = { text: '=', confidence: 95, isUncertain: false };

const getPageBox = (glyphs) => getBoundingBox(glyphs.map((glyph) => glyph.pageBox));

async function recognizeWord(firstPassWord, segmentImage, engines) {
  const { prefix, suffix, word } = detachPunctuation(firstPassWord, segmentImage.letterHeight);
  const { glyphs } = word;
  if (glyphs.length === 0) return { text: prefix + suffix, confidence: firstPassWord.confidence, isUncertain: false };

  const { text, confidence, isUncertain, digitAgreement } = await verifyWord(word, segmentImage, engines);
  const hasUnreliableGlyphs =
    word.hasAmbiguousGap ||
    glyphs.some((glyph) => glyph.isOccluded) ||
    isHandwritten({ text, confidence, glyphs }, segmentImage.letterHeight);
  const punctuatedText = prefix + text + suffix;
  if (hasUnreliableGlyphs) return { text: punctuatedText, confidence, isUncertain: true };
  return { text: punctuatedText, confidence, isUncertain: isUncertain || isAmbiguousText(text), digitAgreement };
}

async function recognizeText(segmentImage, engines) {
  const { glyphs, letterHeight } = segmentImage;
  const { words, modelName, confidence } = await runFirstPass(segmentImage, engines);
  const isLong = getWidth(getBoundingBox(glyphs)) >= MIN_LONG_SEGMENT_WIDTH_IN_LETTERS * letterHeight;
  const isIllegible = isLong && confidence < MIN_PRINT_CONFIDENCE;

  const recognizedWords = [];
  for (const word of joinSplitNumbers(alignWordsToGlyphs(words, segmentImage), letterHeight)) {
    const result = isIllegible
      ? { text: word.text, confidence: word.confidence, isUncertain: true }
      : await recognizeWord({ ...word, modelName }, segmentImage, engines);
    recognizedWords.push({ ...result, pageBox: getPageBox(word.glyphs) });
  }
  return recognizedWords.filter((word) => word.text !== '');
}

/**
 * Returns the words of a SegmentImage, each as `{ text, confidence, isUncertain, pageBox }`. A cleanly printed number
 * also has its `digitAgreement`.
 */
export async function recognizeSegment(segmentImage, engines) {
  const words = [];
  for (const { glyphs, isEqualsSign } of splitAtEqualsSigns(segmentImage)) {
    if (isEqualsSign) words.push({ ...EQUALS_SIGN, pageBox: getPageBox(glyphs) });
    else words.push(...(await recognizeText({ ...segmentImage, glyphs }, engines)));
  }
  return words;
}
