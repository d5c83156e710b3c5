import assert from 'node:assert/strict';
import { test } from 'node:test';
import { scoreResponse } from '../../../scripts/evaluation/scoreResponse.js';
import { summarizeScores } from '../../../scripts/evaluation/summarizeScores.js';

/** Scores a response that holds only a deed number, where 4736 is expected. */
function scoreDeedNumber(deedNumber, extractionStatus) {
  const responseBody = { deedNumber, transcript: { deedNumber: { extractionStatus } } };
  return summarizeScores([scoreResponse({ deedNumber: '4736' }, responseBody)]);
}

function createLand(dagNumber, amountDecimal) {
  return { dagNumbers: [dagNumber], khatians: [], amountDecimal };
}

test('scores an incorrect value that is clear as a silent error', () => {
  assert.equal(scoreDeedNumber('4738', 'clear').silentErrorPercent, 100);
});

test('does not score an incorrect value that is uncertain as a silent error', () => {
  assert.equal(scoreDeedNumber('4738', 'uncertain').silentErrorPercent, 0);
});

test('scores a correct value that is uncertain as a false positive', () => {
  assert.equal(scoreDeedNumber('4736', 'uncertain').falsePositivePercent, 100);
});

test('scores a number alike in either script', () => {
  assert.equal(scoreDeedNumber('৪৭৩৬', 'clear').recallPercent, 100);
});

test('scores an area in the row of another dag as incorrect', () => {
  const expected = { lands: [createLand('956', 8), createLand('957', 5)] };
  const responseBody = { lands: [createLand('956', 5), createLand('957', 8)] };

  assert.deepEqual(
    scoreResponse(expected, responseBody).incorrectFacts.map((fact) => fact.value),
    [5, 8],
  );
});
