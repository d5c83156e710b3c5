import { sort } from 'd3-array';
import { filterByTag, findByTag, hasTag, includesTag, isNominative } from '../tokens/token.js';
import { listFollowing, listPreceding, sliceRun } from '../tokens/tokenRanges.js';
import { listDeedNumberIndexes } from './listDeedNumberIndexes.js';

/** The name of an office may stand between a date and its deed's number. */
const MAX_DATE_DISTANCE = 12;

/** As many as in "ইং তারিখে রেজিস্ট্রিকৃত ৩০৭৬". */
const DATED_NUMBER_TOKEN_COUNT = 4;

/** A date beyond one of these belongs to another paper, clause or person. */
const SEPARATING_TAGS = ['number', 'verb', 'personalDetail'];

/** True for the date of "১৮/০৬/২০০৩ তারিখের ৩০৭৬ নং". */
function isDateOfNextNumber(tokens, date) {
  const following = listFollowing(tokens, tokens.indexOf(date), DATED_NUMBER_TOKEN_COUNT);
  const label = findByTag(following, 'dateLabel');
  return label !== undefined && !isNominative(label) && includesTag(following, 'number');
}

/** Returns the dates that may be those of the deed number at tokens[index], nearest first. */
function listCandidateDates(tokens, index) {
  const isInCitation = (token) => token.tableRow || !hasTag(token, ...SEPARATING_TAGS);
  const preceding = sliceRun(listPreceding(tokens, index, MAX_DATE_DISTANCE).reverse(), 0, isInCitation);
  const following = sliceRun(listFollowing(tokens, index, MAX_DATE_DISTANCE), 0, isInCitation);
  const dates = [
    ...filterByTag(preceding, 'date'),
    ...filterByTag(following, 'date').filter((date) => !isDateOfNextNumber(tokens, date)),
  ];
  return sort(dates, (date) => Math.abs(tokens.indexOf(date) - index));
}

/** Returns each deed number with the nearest date of its citation that no earlier number has. */
export function listDeedCitations(tokens) {
  const citations = [];
  for (const index of listDeedNumberIndexes(tokens)) {
    const isUnpaired = (date) => citations.every((citation) => citation.date !== date);
    citations.push({ number: tokens[index], date: listCandidateDates(tokens, index).find(isUnpaired) });
  }
  return citations;
}
