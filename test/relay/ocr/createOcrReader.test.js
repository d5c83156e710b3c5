import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { createOcrReader } from '../../../relay/readers/ocr/createOcrReader.js';
import { scoreResponse } from '../../../scripts/evaluation/scoreResponse.js';
import { DEFAULT_UNIT_STANDARDS } from '../../../src/models/areaUnits.js';
import { buildDeedSummary } from '../../../src/models/deed/buildDeedSummary.js';
import { createJpeg } from '../support/sampleFiles.js';
import {
  createHandwrittenUpload,
  createPhotoUpload,
  createSamplePdfUpload,
  createSamplePhotoUpload,
  readSampleFile,
} from './sampleUploads.js';

const reader = await createOcrReader({ workerCount: 1 });
after(reader.close);

describe('photos of the sample deed', () => {
  let transcript;
  let score;

  before(async () => {
    transcript = await reader.readDeed(await createSamplePhotoUpload());
    const expected = JSON.parse(readSampleFile('expected.json'));
    score = scoreResponse(expected, buildDeedSummary(transcript, DEFAULT_UNIT_STANDARDS));
  });

  test('give all 14 facts', () => {
    assert.equal(score.correctFacts.length, 14);
  });

  test('give no incorrect fact', () => {
    assert.deepEqual(score.incorrectFacts, []);
  });

  test('locate the deed number on the upside-down photo as it was uploaded', () => {
    const { x, y } = transcript.deedNumber.boundingBox;

    assert.deepEqual([x.toFixed(2), y.toFixed(2)], ['0.28', '0.77']);
  });
});

describe('a PDF of the sample deed', () => {
  let transcript;

  before(async () => {
    transcript = await reader.readDeed(await createSamplePdfUpload());
  });

  test('gives the deed number from its first page', () => {
    assert.equal(transcript.deedNumber.text, '৪৭৩৬');
  });

  test('gives the dags from the table on its second page', () => {
    assert.deepEqual(
      transcript.lands[0].dags.map((dag) => dag.number.text),
      ['৪১৯', '৯৫৬'],
    );
  });
});

test('reports a blank sheet as unreadable', async () => {
  const transcript = await reader.readDeed(createPhotoUpload([await createJpeg()]));

  assert.equal(transcript.documentKind, 'unreadable');
});

test('reports handwriting on printed stamp paper as unreadable', async () => {
  const transcript = await reader.readDeed(await createHandwrittenUpload());

  assert.equal(transcript.documentKind, 'unreadable');
});

test('rejects a corrupt PDF with file_corrupt', async () => {
  const upload = { sourceType: 'pdf', files: [Buffer.from('%PDF-1.7')], pageCount: 1 };

  await assert.rejects(reader.readDeed(upload), { name: 'AnalysisError', errorCode: 'file_corrupt' });
});

test('rejects a long PDF with relay_busy while other pages are pending', async () => {
  const pendingRead = reader.readDeed(createPhotoUpload([await createJpeg()]));

  await assert.rejects(reader.readDeed({ sourceType: 'pdf', files: [], pageCount: 30 }), { errorCode: 'relay_busy' });
  await pendingRead;
});
