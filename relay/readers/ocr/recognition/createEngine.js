import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { createWorker, OEM, PSM } from 'tesseract.js';
import { cropPlane } from '../imaging/plane.js';

export async function createEngine({ language, directoryUrl, inputHeight }, config = {}) {
  const worker = await createWorker(
    language,
    OEM.LSTM_ONLY,
    {
      langPath: fileURLToPath(directoryUrl),
      cacheMethod: 'none',
      // The failed job's promise rejects as well. Without a handler the library also throws outside any promise.
      errorHandler: () => {},
    },
    config,
  );
  await worker.setParameters({ tessedit_pageseg_mode: PSM.RAW_LINE, tessedit_do_invert: '0', user_defined_dpi: '300' });

  async function readText(strip, { left, right }, { letterFraction, widthScale, topShare = 0.5, gain = 1, sharpen }) {
    const height = Math.round(strip.letterHeight / letterFraction);
    const top = strip.letterHeight - Math.round((height - strip.letterHeight) * topShare);
    const { data, width } = cropPlane(strip.plane, { left, top, right, bottom: top + height });
    const inputWidth = Math.ceil((width * widthScale * inputHeight) / height);
    const padding = inputHeight / 4;
    let p = sharp(data, { raw: { width, height, channels: 1 } })
      .resize(inputWidth, inputHeight, { fit: 'fill' })
      .extend({ left: padding, right: padding, background: 'black' });
    if (sharpen) p = p.sharpen({ sigma: sharpen, m1: 1, m2: 1, y2: 50, y3: 50 });
    const pixels = await p.linear(gain, 0).negate().toColourspace('b-w').raw().toBuffer();
    const image = Buffer.concat([Buffer.from(`P5 ${inputWidth + 2 * padding} ${inputHeight} 255\n`), pixels]);
    const result = await worker.recognize(image, {}, { text: false, blocks: true });
    const mapX = (x) => left + ((x - padding) * width) / inputWidth;
    return result.data.blocks
      .flatMap((block) => block.paragraphs)
      .flatMap((paragraph) => paragraph.lines)
      .flatMap((line) => line.words)
      .map(({ text, confidence, bbox, symbols }) => ({
        text: text.normalize('NFC'),
        confidence,
        left: mapX(bbox.x0),
        right: mapX(bbox.x1),
        sym: Math.min(...symbols.map((s) => s.confidence)),
      }));
  }
  return { readText, close: worker.terminate };
}
