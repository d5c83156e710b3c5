import { hasAllottees } from '../../../../../src/models/deed/categoryRules.js';
import { splitSentences } from '../tokens/tokenRanges.js';
import { readAllottees } from './readAllottees.js';
import { readAreas } from './readAreas.js';
import { readLandClasses } from './readLandClasses.js';
import { readPlaces } from './readPlaces.js';
import { readRecipientAllottees } from './readRecipientAllottees.js';
import { readSurveyNumbers } from './readSurveyNumbers.js';

/** Returns every Fact in a schedule's tokens, in reading order. */
export function readFacts(tokens, deed, partyGroups) {
  const readAllotteeFacts = hasAllottees(deed.category) ? readAllottees : readRecipientAllottees;
  const facts = [
    ...readAllotteeFacts(tokens, { deed, partyGroups }),
    ...readPlaces(tokens, deed),
    ...readSurveyNumbers(tokens),
    ...readLandClasses(tokens),
    ...readAreas(tokens),
  ];
  const indexByToken = new Map(tokens.map((token, index) => [token, index]));
  const sentences = splitSentences(tokens);
  const sentenceByToken = new Map(sentences.flatMap((sentence) => sentence.map((token) => [token, sentence])));
  return facts
    .map((fact) => ({ ...fact, sentence: sentenceByToken.get(fact.token) }))
    .sort((left, right) => indexByToken.get(left.token) - indexByToken.get(right.token));
}
