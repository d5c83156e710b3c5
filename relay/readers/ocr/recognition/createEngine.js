import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { createWorker, OEM, PSM } from 'tesseract.js';
import { expandBox, uniteBoxes } from '../imaging/box.js';
import { cropPlane } from '../imaging/plane.js';
import { STROKE_EDGE_PIXELS } from '../layout/createStrip.js';
import { correctEncoding } from './correctEncoding.js';

/** A letter's height as a fraction of the network's input height, across and down. Time is proportional to x. */
const DEFAULT_SCALE = { x: 0.41, y: 0.43 };
const CONTRAST_GAIN = 1.2;

/** Returns the part of a strip that holds glyphs as a PGM image, at the network's input height. */
async function renderInput({ plane, letterHeight }, glyphs, inputHeight, scale) {
  // The models were trained on tight crops, and read any blank margin as punctuation.
  const { left, right } = expandBox(uniteBoxes(glyphs), STROKE_EDGE_PIXELS);
  const padding = Math.round((letterHeight / scale.y - letterHeight) / 2);
  const { data, width, height } = cropPlane(plane, {
    left,
    top: letterHeight - padding,
    right,
    bottom: 2 * letterHeight + padding,
  });
  const inputWidth = Math.ceil((width * scale.x * inputHeight) / letterHeight);
  const pixels = await sharp(data, { raw: { width, height, channels: 1 } })
    .resize(inputWidth, inputHeight, { fit: 'fill' })
    .linear(-CONTRAST_GAIN, 255)
    .toColourspace('b-w')
    .raw()
    .toBuffer();
  return Buffer.concat([Buffer.from(`P5 ${inputWidth} ${inputHeight} 255\n`), pixels]);
}

/** Starts a Tesseract worker that reads single lines with one model, without any layout analysis of its own. */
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

  async function readWords(strip, glyphs, scale = DEFAULT_SCALE) {
    const image = await renderInput(strip, glyphs, inputHeight, scale);
    const { data } = await worker.recognize(image, {}, { text: false, blocks: true });
    return data.blocks
      .flatMap((block) => block.paragraphs)
      .flatMap((paragraph) => paragraph.lines)
      .flatMap((line) => line.words)
      .map(({ text, confidence }) => ({ text: correctEncoding(text), confidence }));
  }

  return { readWords };
}
