import { hasConsideration } from '../categoryRules.js';
import { hasText } from '../describeField.js';
import { inflectGenitive, inflectObjective } from './caseEndings.js';
import { createValueSegment, fillTemplate, joinPhrases } from './segments.js';
import {
  listDistinctFields,
  listSummaryDags,
  writeLand,
  writeMoneySentence,
  writeNames,
  writeSurveyNumberSentence,
} from './summaryPhrases.js';
import { PHRASES, SENTENCES_BY_CATEGORY } from './summarySentences.js';

/** Makes the sentence after it conditional when the deed's type is uncertain. */
function writeTypeCaveat(deedType) {
  if (!deedType.isUncertain || !hasText(deedType)) return [];
  return fillTemplate(PHRASES.uncertainType, { deedType: [createValueSegment(deedType.text, deedType)] });
}

function writeAction(template, deed) {
  const donorNames = deed.donors.map((party) => party.name);
  const recipientNames = deed.recipients.map((party) => party.name);
  return fillTemplate(template, {
    donors: writeNames(donorNames, PHRASES.donors),
    recipientsGenitive: writeNames(recipientNames, PHRASES.recipients, inflectGenitive),
    recipientsObjective: writeNames(recipientNames, PHRASES.recipients, inflectObjective),
    parties: writeNames(listDistinctFields([...donorNames, ...recipientNames]), PHRASES.parties),
    land: writeLand(deed),
  });
}

function writePayments(priceTemplate, { deedCategory, consideration, advancePayment }) {
  if (!hasConsideration(deedCategory)) return [];
  return joinPhrases(
    [writeMoneySentence(priceTemplate, consideration), writeMoneySentence(PHRASES.advancePayment, advancePayment)],
    ' ',
  );
}

/** Returns the plain-Bangla summary of a described deed as SummarySegments. */
export function writeSummarySegments(deed) {
  const { action, price, effect } = SENTENCES_BY_CATEGORY[deed.deedCategory ?? 'other'];
  const khatians = deed.lands.flatMap((land) => land.khatians);
  const sentences = [
    writeTypeCaveat(deed.deedType),
    writeAction(action, deed),
    writePayments(price, deed),
    fillTemplate(effect),
  ];
  const lines = [
    joinPhrases(sentences, ' '),
    writeSurveyNumberSentence(PHRASES.dags, listSummaryDags(deed.lands)),
    writeSurveyNumberSentence(PHRASES.khatians, khatians),
  ];
  return joinPhrases(lines, '\n');
}
