import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { scoreResponse } from '../../../scripts/evaluation/scoreResponse.js';
import { DEFAULT_UNIT_STANDARDS } from '../../../src/models/areaUnits.js';
import { buildDeedSummary } from '../../../src/models/deed/buildDeedSummary.js';
import { extractFromText } from './readDeedText.js';

const FIXTURE_DIRECTORY = path.join(import.meta.dirname, '../../fixtures/deeds');

/** A round joins this list only after its first score, which measures the reader on deeds that it has not seen. */
const TUNED_ROUNDS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11].map((roundNumber) => `round-${roundNumber}`);

function listDifferences(expected, transcript) {
  const response =
    transcript.documentKind === 'multiple_deeds'
      ? { errorCode: 'multiple_deeds' }
      : buildDeedSummary(transcript, DEFAULT_UNIT_STANDARDS);
  const score = scoreResponse(expected, response);
  return [
    ...(score.actualOutcome === expected.outcome ? [] : [`outcome ${score.actualOutcome}`]),
    ...score.missingFacts.map(({ type, value }) => `missing ${type} ${value}`),
    ...score.incorrectFacts.map(({ type, value }) => `incorrect ${type} ${value}`),
    ...score.missingFindings.map((code) => `missing finding ${code}`),
    ...score.falseFindings.map((code) => `false finding ${code}`),
  ];
}

for (const roundName of TUNED_ROUNDS) {
  for (const caseName of readdirSync(path.join(FIXTURE_DIRECTORY, roundName))) {
    const readCaseFile = (fileName) =>
      readFileSync(path.join(FIXTURE_DIRECTORY, roundName, caseName, fileName), 'utf8');
    const expected = JSON.parse(readCaseFile('expected.json'));
    // Only the image of such a case is unreadable.
    if (expected.outcome === 'unreadable') continue;

    test(`reads every fact and finding in the text of ${roundName}/${caseName}`, () => {
      assert.deepEqual(listDifferences(expected, extractFromText(readCaseFile('deed.txt'))), []);
    });
  }
}
