import { DEFAULT_UNIT_STANDARDS } from '../../../src/models/areaUnits.js';
import { describeDeed } from '../../../src/models/deed/describeDeed.js';
import { createLand, createTranscript } from '../../support/transcriptBuilders.js';

test('parses a transcript once for the same unit standards', () => {
  const transcript = createTranscript();

  const firstDeed = describeDeed(transcript, DEFAULT_UNIT_STANDARDS);

  expect(describeDeed(transcript, DEFAULT_UNIT_STANDARDS)).toBe(firstDeed);
});

test('parses a transcript again for other unit standards', () => {
  const transcript = createTranscript({ lands: [createLand({ transferredArea: '২ কানি' })] });
  describeDeed(transcript, DEFAULT_UNIT_STANDARDS);

  const { lands } = describeDeed(transcript, { kathaSqft: 720, kaniDecimal: 30 });

  expect(lands[0].transferredArea.amountDecimal).toBe(60);
});
