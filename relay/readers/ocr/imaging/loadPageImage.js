import sharp from 'sharp';
import { AnalysisError } from '../../../../src/models/errorCodes.js';
import { openPdfDocument } from '../../../uploads/openPdfDocument.js';

/** About 170 dpi on a legal sheet. It bounds memory whatever size a page declares. */
const MAX_LONG_SIDE_PIXELS = 2400;
const RGBA_CHANNEL_COUNT = 4;

async function decodePhoto(file) {
  const { data, info } = await sharp(file, { autoOrient: true, failOn: 'error' })
    .resize(MAX_LONG_SIDE_PIXELS, MAX_LONG_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height, channelCount: info.channels };
}

async function renderPdfPage(file, pageIndex) {
  const pdfDocument = await openPdfDocument(file);
  try {
    const page = pdfDocument.getPage(pageIndex);
    const { originalWidth, originalHeight } = page.getOriginalSize();
    const scale = MAX_LONG_SIDE_PIXELS / Math.max(originalWidth, originalHeight);
    const { data, width, height } = await page.render({
      render: 'bitmap',
      width: Math.max(1, Math.round(originalWidth * scale)),
      height: Math.max(1, Math.round(originalHeight * scale)),
    });
    return { data, width, height, channelCount: RGBA_CHANNEL_COUNT };
  } finally {
    pdfDocument.destroy();
  }
}

/**
 * Returns one page as interleaved pixels whose first three channels are red, green and blue. A PDF is always
 * rasterised, because Bangla text layers are scrambled or in a legacy encoding.
 */
export async function loadPageImage({ sourceType, file, pageIndex }) {
  try {
    return sourceType === 'pdf' ? await renderPdfPage(file, pageIndex) : await decodePhoto(file);
  } catch (error) {
    if (error instanceof AnalysisError) throw error;
    throw new AnalysisError('file_corrupt', `The page at pageIndex ${pageIndex} cannot be decoded`, { cause: error });
  }
}
