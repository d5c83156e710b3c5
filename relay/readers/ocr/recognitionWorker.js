import sharp from 'sharp';
import { AnalysisError } from '../../../src/models/errorCodes.js';
import { loadPageImage } from './imaging/loadPageImage.js';
import { rectifyPage } from './imaging/rectifyPage.js';
import { analyzeLayout } from './layout/analyzeLayout.js';
import { createEngines } from './recognition/createEngines.js';
import { recognizeSegment } from './recognition/recognizeSegment.js';

const BLANK_LAYOUT = { blocks: [], marginLines: [], segmentImages: [] };

// The cache would keep pages in memory after their request has ended.
sharp.cache(false);

const engines = await createEngines();

/** Returns `{ layout }` or `{ failure }`, because a thrown AnalysisError would lose its errorCode between threads. */
export async function preparePage(pageSource) {
  try {
    const page = rectifyPage(await loadPageImage(pageSource));
    return { layout: page ? { ...analyzeLayout(page), sourceMapping: page.sourceMapping } : BLANK_LAYOUT };
  } catch (error) {
    if (!(error instanceof AnalysisError)) throw error;
    return { failure: { errorCode: error.errorCode, message: error.message } };
  }
}

export async function recognizeSegments(segmentImages) {
  const wordsBySegment = [];
  for (const segmentImage of segmentImages) wordsBySegment.push(await recognizeSegment(segmentImage, engines));
  return wordsBySegment;
}
