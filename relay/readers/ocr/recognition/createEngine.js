import { fileURLToPath } from 'node:url';
import { createWorker, OEM, PSM } from 'tesseract.js';
import { correctEncoding } from './correctEncoding.js';
import { renderModelInput } from './renderModelInput.js';

/** Starts a Tesseract worker that recognises single lines with one model, without any layout analysis of its own. */
export async function createEngine({ language, directoryUrl, isCompressed, inputHeight }) {
  const worker = await createWorker(language, OEM.LSTM_ONLY, {
    langPath: fileURLToPath(directoryUrl),
    gzip: isCompressed,
    cacheMethod: 'none',
    // The failed job's promise rejects as well. Without a handler the library also throws outside any promise.
    errorHandler: () => {},
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.RAW_LINE,
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
    debug_file: '/dev/null',
  });

  /** Returns the words, as `{ text, confidence }`, of the part of segmentImage that holds glyphs. */
  async function recognizeWords(segmentImage, glyphs, scale) {
    const image = renderModelInput(segmentImage, glyphs, { inputHeight, scale });
    const { data } = await worker.recognize(image, {}, { text: false, blocks: true });
    return data.blocks
      .flatMap((block) => block.paragraphs)
      .flatMap((paragraph) => paragraph.lines)
      .flatMap((line) => line.words)
      .map(({ text, confidence }) => ({ text: correctEncoding(text), confidence }));
  }

  return { recognizeWords };
}
