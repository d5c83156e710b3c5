import sharp from 'sharp';
import { AnalysisError } from '../../../src/models/errorCodes.js';
import { loadPageImage } from './imaging/loadPageImage.js';
import { rectifyPage } from './imaging/rectifyPage.js';
import { layOutPage } from './layout/layOutPage.js';
import { createEngines } from './recognition/createEngines.js';
import { recognizeStrip } from './recognition/recognizeStrip.js';

const BLANK_LAYOUT = { blocks: [], marginLines: [], strips: [] };

// The cache would keep pages in memory after their request has ended.
sharp.cache(false);

const engines = await createEngines();

/** Returns `{ layout }` or `{ failure }`, because a thrown AnalysisError would lose its errorCode between threads. */
export async function preparePage(pageSource) {
  try {
    const page = rectifyPage(await loadPageImage(pageSource));
    return { layout: page ? { ...layOutPage(page), sourceMapping: page.sourceMapping } : BLANK_LAYOUT };
  } catch (error) {
    if (!(error instanceof AnalysisError)) throw error;
    return { failure: { errorCode: error.errorCode, message: error.message } };
  }
}

export async function recognizeStrips(strips) {
  const wordsByStrip = [];
  for (const strip of strips) wordsByStrip.push(await recognizeStrip(strip, engines));
  return wordsByStrip;
}
