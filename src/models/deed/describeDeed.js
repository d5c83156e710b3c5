import { describeField, hasText, isAwaitingReview } from './describeField.js';
import { listFields, mapFields } from './fieldPaths.js';
import { listFindings } from './findings.js';
import { getDeedCategory } from './parsing/deedCategories.js';
import { hasUnknownTitleWord } from './parsing/hasUnknownTitleWord.js';
import { calculateTotalArea } from './totalArea.js';

// The history index, each open screen and the claim check describe the same immutable transcript.
const cacheByTranscript = new WeakMap();

/** Once the user confirms মেয়াদী কবলা, its first word is no misreading, and the deed is not known to be a sale. */
function findDeedCategory(deedType) {
  if (!hasText(deedType)) return null;
  const isQualifiedTransfer = deedType.status === 'user_confirmed' && hasUnknownTitleWord(deedType.text);
  return isQualifiedTransfer ? 'other' : getDeedCategory(deedType.text);
}

function parseTranscript(transcript, unitStandards) {
  const fields = mapFields(transcript, (field, fieldPath) => describeField(field, fieldPath, unitStandards));
  const deedCategory = findDeedCategory(fields.deedType);
  const deed = { ...fields, deedCategory, totalArea: calculateTotalArea({ ...fields, deedCategory }) };
  return {
    ...deed,
    findings: transcript.documentKind === 'deed' ? listFindings(deed) : [],
    uncertainFields: listFields(fields).filter(isAwaitingReview),
  };
}

/**
 * Parses a transcript once, for the summary, the screens and the claim check. The result has the transcript's shape,
 * with each field (also a null one) replaced by the result of describeField, and adds:
 * - deedCategory, null when the deed's type was not read;
 * - totalArea, from calculateTotalArea;
 * - findings, from listFindings;
 * - uncertainFields, the described fields that the user should compare with the original.
 */
export function describeDeed(transcript, unitStandards) {
  const cacheEntry = cacheByTranscript.get(transcript);
  if (cacheEntry?.unitStandards === unitStandards) return cacheEntry.deed;

  const deed = parseTranscript(transcript, unitStandards);
  cacheByTranscript.set(transcript, { unitStandards, deed });
  return deed;
}
