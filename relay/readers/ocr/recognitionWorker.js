import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { createWorker, OEM } from 'tesseract.js';
import { openPdfDocument } from '../../uploads/openPdfDocument.js';

const worker = await createWorker('ben', OEM.LSTM_ONLY, {
  langPath: fileURLToPath(new URL('4.0.0_best_int', import.meta.resolve('@tesseract.js-data/ben'))),
  cacheMethod: 'none',
});

async function loadPage({ sourceType, file, pageIndex }) {
  if (sourceType === 'photos') return sharp(file);
  const pdf = await openPdfDocument(file);
  const { data, width, height } = await pdf.getPage(pageIndex).render({ scale: 2.5, render: 'bitmap' });
  pdf.destroy();
  return sharp(data, { raw: { width, height, channels: 4 } });
}

export default async function recognizePage(task) {
  const { data: image, info } = await (await loadPage(task)).png().toBuffer({ resolveWithObject: true });
  const { data } = await worker.recognize(image, {}, { blocks: true });
  const lines = data.blocks.flatMap((block) => block.paragraphs).flatMap((paragraph) => paragraph.lines);
  const convertWord = ({ text, confidence, bbox }) => ({
    text,
    confidence,
    isUncertain: confidence < 85,
    boundingBox: {
      x: bbox.x0 / info.width,
      y: bbox.y0 / info.height,
      width: (bbox.x1 - bbox.x0) / info.width,
      height: (bbox.y1 - bbox.y0) / info.height,
    },
  });
  return {
    pageNumber: task.pageIndex + 1,
    isLegible: lines.length > 0 && data.confidence > 55,
    confidence: data.confidence,
    blocks: lines.map((line) => ({ kind: 'line', words: line.words.map(convertWord) })),
    marginLines: [],
  };
}
