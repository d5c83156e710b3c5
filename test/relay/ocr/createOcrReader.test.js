import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { range } from 'd3-array';
import sharp from 'sharp';
import { createOcrReader } from '../../../relay/readers/ocr/createOcrReader.js';
import { scoreResponse } from '../../../scripts/evaluation/scoreResponse.js';
import { DEFAULT_UNIT_STANDARDS } from '../../../src/models/areaUnits.js';
import { buildDeedSummary } from '../../../src/models/deed/buildDeedSummary.js';
import { renderPhoto } from './syntheticPages.js';

const readSampleFile = (fileName) =>
  readFileSync(new URL(`../../../dev/samples/sale-deed/${fileName}`, import.meta.url));
const samplePhotos = ['page-1.jpg', 'page-2.jpg', 'page-3.jpg'].map(readSampleFile);

const reader = await createOcrReader({ workerCount: 1 });
after(reader.close);

const readPhotos = (files) => reader.readDeed({ sourceType: 'photos', files, pageCount: files.length });

function scoreSample(transcript) {
  return scoreResponse(
    JSON.parse(readSampleFile('expected.json')),
    buildDeedSummary(transcript, DEFAULT_UNIT_STANDARDS),
  );
}

/** Returns the sample's stamp paper, with its printed design and serial number, under lines of looping pen strokes. */
function renderHandwrittenPhoto() {
  function formatWord(left, top) {
    const points = range(0, 22, 0.4).map((time) => [
      left + 3 * time + 7 * Math.cos(1.3 * time + left),
      top + 9 * Math.sin(1.3 * time + left) + 5 * Math.sin(0.7 * time + top),
    ]);
    return `<polyline points="${points.join(' ')}" fill="none" stroke="#222" stroke-width="2"/>`;
  }
  const words = range(470, 900, 55).flatMap((top) => range(320, 1150, 100).map((left) => formatWord(left, top)));
  const blankBody = '<path d="M228 390L1338 430L1262 1938L165 1870Z" fill="#e6e2cf"/>';
  const svg = `<svg width="1500" height="2000">${blankBody}${words.join('')}</svg>`;
  return sharp(samplePhotos[0])
    .composite([{ input: Buffer.from(svg) }])
    .toBuffer();
}

test('reads every fact of the sample deed from its PDF', async () => {
  const transcript = await reader.readDeed({
    sourceType: 'pdf',
    files: [readSampleFile('document.pdf')],
    pageCount: 3,
  });

  const { correctFacts, incorrectFacts } = scoreSample(transcript);

  assert.equal(correctFacts.length, 14);
  assert.deepEqual(incorrectFacts, []);
});

test('reads every fact of the sample deed from its photos', async () => {
  const { correctFacts, incorrectFacts } = scoreSample(await readPhotos(samplePhotos));

  assert.equal(correctFacts.length, 14);
  assert.deepEqual(incorrectFacts, []);
});

test('locates the deed number on an upside-down photo as it was uploaded', async () => {
  const { deedNumber } = await readPhotos([await sharp(samplePhotos[0]).rotate(180).toBuffer()]);

  assert.equal(deedNumber.text, '৪৭৩৬');
  assert.deepEqual([deedNumber.boundingBox.x.toFixed(2), deedNumber.boundingBox.y.toFixed(2)], ['0.28', '0.77']);
});

test('reports a blank sheet as unreadable', async () => {
  assert.equal((await readPhotos([await renderPhoto('')])).documentKind, 'unreadable');
});

test('reports handwriting on printed stamp paper as unreadable', async () => {
  assert.equal((await readPhotos([await renderHandwrittenPhoto()])).documentKind, 'unreadable');
});

test('rejects a corrupt PDF with file_corrupt', async () => {
  const upload = { sourceType: 'pdf', files: [Buffer.from('%PDF-1.7')], pageCount: 1 };

  await assert.rejects(reader.readDeed(upload), { name: 'AnalysisError', errorCode: 'file_corrupt' });
});

test('refuses a long PDF with relay_busy while other pages are pending', async () => {
  const pendingRead = readPhotos([await renderPhoto('')]);

  await assert.rejects(reader.readDeed({ sourceType: 'pdf', files: [], pageCount: 30 }), { errorCode: 'relay_busy' });
  await pendingRead;
});
