import { findGlossaryEntries } from '../../../src/models/glossary/findGlossaryEntries.js';
import { getGlossaryEntry, listGlossaryEntries } from '../../../src/models/glossary/glossary.js';
import { searchGlossary } from '../../../src/models/glossary/searchGlossary.js';

function listTerms(entries) {
  return entries.map((entry) => entry.term);
}

describe('entries', () => {
  test('there are at least 200', () => {
    expect(listGlossaryEntries().length).toBeGreaterThanOrEqual(200);
  });

  test('each has a difficulty and a meaning that ends as a sentence', () => {
    const isComplete = ({ difficulty, meaningBn }) => [1, 2, 3].includes(difficulty) && meaningBn.endsWith('।');

    expect(listTerms(listGlossaryEntries().filter((entry) => !isComplete(entry)))).toEqual([]);
  });

  test('no spelling belongs to two entries', () => {
    const sharedSpellings = listGlossaryEntries().flatMap((entry) =>
      [entry.term, ...entry.variants].filter((spelling) => getGlossaryEntry(spelling) !== entry),
    );

    expect(sharedSpellings).toEqual([]);
  });
});

describe('findGlossaryEntries', () => {
  test.each([
    ['variants', 'তপশীল ও চৌহুদ্দী', ['তফসিল', 'চৌহদ্দি']],
    ['inflections', 'মৌজার খতিয়ানভুক্ত দাগে ওয়ারিশগণের', ['মৌজা', 'খতিয়ান', 'দাগ', 'ওয়ারিশ']],
    ['either encoding of য়', 'খতি\u09dfান', ['খতিয়ান']],
    ['terms however they are spaced', 'সাফ-কবলা, ভোগ দখল, আর, এস,', ['সাফ কবলা', 'ভোগদখল', 'আর.এস']],
    ['only the longest term', 'খাস দখলে থাকিয়া হেবা বিল এওয়াজ', ['খাস দখল', 'হেবা বিল এওয়াজ']],
    ['a repeated term once', 'দাগ ও দাগের', ['দাগ']],
  ])('finds %s', (_, text, terms) => {
    expect(listTerms(findGlossaryEntries(text))).toEqual(terms);
  });

  test.each([
    ['longer words', 'হালিমা তালুকদার বাংলাদেশের নালিতাবাড়ীতে দাগনভূঞা সাংবাদিক'],
    ['words that look like inflected terms', 'মায়ের পনের বছর'],
    ['names that are also terms', 'রুহুল আমিন, অলি আহমদ ও পাখি বেগম'],
    ['everyday words that are also terms', 'টাকা জমা দিয়ে কাগজ আনা হয়'],
  ])('finds nothing in %s', (_, text) => {
    expect(listTerms(findGlossaryEntries(text))).toEqual([]);
  });

  test('finds a homonym on request', () => {
    expect(listTerms(findGlossaryEntries('২ পাখি', { shouldIncludeHomonyms: true }))).toEqual(['পাখি']);
  });
});

describe('searchGlossary', () => {
  test.each([
    ['a term before longer terms', 'কবলা', 'কবলা'],
    ['a variant', 'মিউটেশন', 'নামজারি'],
    ['an inflected term', 'মৌজার', 'মৌজা'],
    ['the start of a term', 'খতি', 'খতিয়ান'],
    ['an abbreviation without its dots', 'আরএস', 'আর.এস'],
    ['a misspelling', 'চৌহদি', 'চৌহদ্দি'],
    ['a word of the meaning', 'সাক্ষী', 'ইসাদী'],
  ])('ranks %s first', (_, query, term) => {
    expect(searchGlossary(query)[0].term).toBe(term);
  });

  test('an empty query gives every entry', () => {
    expect(searchGlossary(' ')).toBe(listGlossaryEntries());
  });

  test('an unknown word gives none', () => {
    expect(searchGlossary('কম্পিউটার')).toEqual([]);
  });
});
