import { DEFAULT_UNIT_STANDARDS } from '../../../src/models/areaUnits.js';
import { checkClaim } from '../../../src/models/claim/checkClaim.js';
import { EMPTY_CLAIM } from '../../../src/models/claim/claimSchema.js';
import { createTranscript } from '../../support/transcriptBuilders.js';

/** Checks a partial claim against createTranscript(transcriptOverrides) and returns the item named itemName. */
export function checkClaimItem(itemName, claim, transcriptOverrides) {
  const transcript = createTranscript(transcriptOverrides);
  const { items } = checkClaim({ ...EMPTY_CLAIM, ...claim }, transcript, DEFAULT_UNIT_STANDARDS);
  return items.find((item) => item.name === itemName);
}
