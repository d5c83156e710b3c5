import { DEFAULT_UNIT_STANDARDS } from '../../../src/models/areaUnits.js';
import { describeDeed } from '../../../src/models/deed/describeDeed.js';
import { listFieldsToReview } from '../../../src/models/deed/listFieldsToReview.js';
import { createLand, createParty, createTranscript, createUncertainField } from '../../support/transcriptBuilders.js';

function listReviewPaths(overrides) {
  const deed = describeDeed(createTranscript(overrides), DEFAULT_UNIT_STANDARDS);
  return listFieldsToReview(deed).map((field) => field.fieldPath);
}

test('lists once a mouza that several rows repeat', () => {
  const land = createLand({ mouza: createUncertainField('শিমুলতলী') });

  expect(listReviewPaths({ lands: [land, land] })).toEqual(['lands.0.mouza']);
});

test('lists the equal areas of two rows separately', () => {
  const land = createLand({ transferredArea: createUncertainField('৫ শতাংশ') });

  expect(listReviewPaths({ lands: [land, land] })).toEqual(['lands.0.transferredArea', 'lands.1.transferredArea']);
});

test('leaves out an uncertain address', () => {
  expect(listReviewPaths({ donors: [createParty('করিম', { address: createUncertainField('গাজীপুর') })] })).toEqual([]);
});
