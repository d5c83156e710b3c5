import { createEngine } from './createEngine.js';

function describePackagedModel(language, inputHeight) {
  const directoryUrl = new URL('4.0.0_best_int', import.meta.resolve(`@tesseract.js-data/${language}`));
  return { language, directoryUrl, isCompressed: true, inputHeight };
}

/** The two Bangla models were trained separately, so they seldom make the same mistake. */
export async function createEngines() {
  const [fastBangla, bestBangla, english] = await Promise.all([
    createEngine({
      language: 'ben',
      directoryUrl: new URL('tessdata', import.meta.url),
      isCompressed: false,
      inputHeight: 36,
    }),
    createEngine(describePackagedModel('ben', 48)),
    createEngine(describePackagedModel('eng', 36)),
  ]);
  return { fastBangla, bestBangla, english };
}
