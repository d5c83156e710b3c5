import { hasAllottees } from '../../../../../src/models/deed/categoryRules.js';
import { splitSentences } from '../tokens/tokenRanges.js';
import { readAllottees } from './readAllottees.js';
import { readAreas } from './readAreas.js';
import { readLandClasses } from './readLandClasses.js';
import { readPlaces } from './readPlaces.js';
import { readRecipientAllottees } from './readRecipientAllottees.js';
import { readSurveyNumbers } from './readSurveyNumbers.js';

/**
 * One thing that a schedule states.
 * @typedef {object} Fact
 * @property {string} kind district, upazila, mouza, jlNo, khatian, dag, landClass, area or allottee.
 * @property {object} token Its first token.
 * @property {object[]} sentence The tokens of its sentence or table row.
 * @property {object} [field] Its Field. An area has the properties that readAreas gives instead.
 */

/** Returns every Fact in a schedule's tokens, in reading order. */
export function readFacts(tokens, deed, partyGroups) {
  const facts = [
    ...(hasAllottees(deed.category)
      ? readAllottees(tokens, { deed, partyGroups })
      : readRecipientAllottees(tokens, { deed, partyGroups })),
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

export function listFacts(facts, kind) {
  return facts.filter((fact) => fact.kind === kind);
}

export function hasFact(facts, kind) {
  return facts.some((fact) => fact.kind === kind);
}
