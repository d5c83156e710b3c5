import { createEngine } from './createEngine.js';

/** inputHeight is the height in pixels of a network's input layer. */
const FAST_BANGLA_MODEL = {
  language: 'ben',
  directoryUrl: new URL('tessdata', import.meta.url),
  isCompressed: false,
  inputHeight: 36,
};
const BEST_BANGLA_MODEL = {
  language: 'ben',
  directoryUrl: new URL('4.0.0_best_int', import.meta.resolve('@tesseract.js-data/ben')),
  isCompressed: true,
  inputHeight: 48,
};
const ENGLISH_MODEL = {
  language: 'eng',
  directoryUrl: new URL('4.0.0_best_int', import.meta.resolve('@tesseract.js-data/eng')),
  isCompressed: true,
  inputHeight: 36,
};

/** The two Bangla models were trained separately, so their errors are mostly independent. */
export async function createEngines() {
  const models = [FAST_BANGLA_MODEL, BEST_BANGLA_MODEL, ENGLISH_MODEL];
  const [fastBangla, bestBangla, english] = await Promise.all(models.map(createEngine));
  return { fastBangla, bestBangla, english };
}
