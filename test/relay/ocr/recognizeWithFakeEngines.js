import { recognizeSegment } from '../../../relay/readers/ocr/recognition/recognizeSegment.js';
import { drawSegmentImage } from './syntheticGlyphs.js';

/** The engine returns each of outputs in turn, and then repeats the last. */
function createFakeEngine(outputs = ['@0']) {
  const engine = {
    callCount: 0,
    async recognizeWords() {
      const [line, confidence] = (outputs[engine.callCount] ?? outputs.at(-1)).split('@');
      engine.callCount += 1;
      return line.split(' ').map((text) => ({ text, confidence: Number(confidence) }));
    },
  };
  return engine;
}

/**
 * Recognises a segment of glyphs. fast, best and english list each model's outputs as "text@confidence". Returns the
 * `words`, the `passCount` over all models, and the `text` with a question mark after each uncertain word.
 */
export async function recognizeWithFakeEngines(glyphs, { fast, best, english }) {
  const engines = {
    fastBangla: createFakeEngine(fast),
    bestBangla: createFakeEngine(best),
    english: createFakeEngine(english),
  };
  const words = await recognizeSegment(drawSegmentImage(glyphs), engines);
  return {
    words,
    passCount: engines.fastBangla.callCount + engines.bestBangla.callCount + engines.english.callCount,
    text: words.map((word) => (word.isUncertain ? `${word.text}?` : word.text)).join(' '),
  };
}

export async function recognizeText(glyphs, outputsByModel) {
  return (await recognizeWithFakeEngines(glyphs, outputsByModel)).text;
}
