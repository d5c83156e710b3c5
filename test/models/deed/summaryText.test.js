import { DEFAULT_UNIT_STANDARDS } from '../../../src/models/areaUnits.js';
import { buildDeedSummary } from '../../../src/models/deed/buildDeedSummary.js';
import { getAtPath, setAtPath } from '../../../src/models/deed/fieldPaths.js';
import { inflectGenitive, inflectObjective } from '../../../src/models/deed/summary/caseEndings.js';
import {
  createField,
  createIllegibleField,
  createLand,
  createParty,
  createSurveyNumber,
  createTranscript,
  createUncertainField,
} from '../../support/transcriptBuilders.js';

function buildSummary(overrides) {
  return buildDeedSummary(createTranscript(overrides), DEFAULT_UNIT_STANDARDS);
}

function listTerms(overrides) {
  return buildSummary(overrides).terms.map(({ term }) => term);
}

describe('sentences', () => {
  test('describes a sale', () => {
    expect(buildSummary().summaryBn).toBe(
      'মোঃ হাশেম আলী শিমুলতলী মৌজার ৬.৫ শতাংশ জমি রোকেয়া বেগমের কাছে বিক্রি করেছেন। দলিলে লেখা দাম ১২,৫০,০০০ টাকা। ' +
        'সাফ কবলা রেজিস্ট্রি হলে বিক্রেতার মালিকানা ক্রেতার কাছে যায়।\n' +
        'দাগ নম্বর: এস.এ ১২৮, আর.এস ২৬২।\nখতিয়ান নম্বর: আর.এস ৪৬৫।',
    );
  });

  test.each([
    ['হেবা', 'জমি রোকেয়া বেগমকে হেবা (দান) করেছেন। হেবা হলো'],
    ['দানপত্র', 'জমি রোকেয়া বেগমকে দান করেছেন। দানপত্র'],
    ['এওয়াজ', 'মোঃ হাশেম আলী ও রোকেয়া বেগম নিজেদের মধ্যে শিমুলতলী মৌজার জমি অদলবদল করেছেন।'],
    ['বণ্টননামা', 'মোঃ হাশেম আলী ও রোকেয়া বেগম শিমুলতলী মৌজার জমি নিজেদের মধ্যে ভাগ করে নিয়েছেন।'],
    ['বায়নানামা', 'রোকেয়া বেগমের সঙ্গে বায়না করেছেন। দাম ঠিক হয়েছে ১২,৫০,০০০ টাকা।'],
    ['আমমোক্তারনামা', 'কাজ করার ক্ষমতা রোকেয়া বেগমকে দিয়েছেন।'],
    ['বন্ধক', 'রোকেয়া বেগমের কাছে বন্ধক রেখেছেন। ঋণের পরিমাণ ১২,৫০,০০০ টাকা।'],
    ['অছিয়তনামা', 'রোকেয়া বেগমের নামে অছিয়ত (উইল) করেছেন।'],
    ['নাদাবি', 'নিজের দাবি রোকেয়া বেগমের পক্ষে ছেড়ে দিয়েছেন।'],
    ['ভ্রম সংশোধন', 'আগের একটি দলিলের ভুল ঠিক করেছেন।'],
    ['ইজারা', 'রোকেয়া বেগমকে ইজারা দিয়েছেন।'],
    ['সোলেনামা', 'মালিকানা বদলায় কি না, তা বোঝা যায়নি'],
  ])('says what a %s does', (deedType, expectedText) => {
    expect(buildSummary({ deedType }).summaryBn).toContain(expectedText);
  });

  test.each(['বায়নানামা', 'আমমোক্তারনামা', 'কট কবলা', 'অছিয়তনামা', 'ইজারা'])(
    'a %s does not read as a sale',
    (deedType) => {
      const { summaryBn } = buildSummary({ deedType });

      expect(summaryBn).toContain('মালিকানা বদলায় না');
      expect(summaryBn).not.toContain('বিক্রি করেছেন');
    },
  );

  test('gives the advance of a sale agreement', () => {
    const { summaryBn } = buildSummary({ deedType: 'বায়নানামা', advancePayment: '২,০০,০০০/-' });

    expect(summaryBn).toContain('আগাম দেওয়া হয়েছে ২,০০,০০০ টাকা।');
  });

  test.each([
    [['করিম', 'রহিম', 'সালমা'], 'করিম, রহিম ও সালমার কাছে'],
    [['করিম', 'রহিম', 'সালমা', 'জামাল', 'কামাল'], 'করিম, রহিম ও আরও ৩ জনের কাছে'],
    [['করিম', createIllegibleField()], 'করিম ও আরও ১ জনের (অস্পষ্ট) কাছে'],
    [[createIllegibleField()], 'গ্রহীতার (অস্পষ্ট) কাছে'],
    [[], 'গ্রহীতার (নাম পাওয়া যায়নি) কাছে'],
  ])('names recipient list %#', (names, expectedText) => {
    expect(buildSummary({ recipients: names.map((name) => createParty(name)) }).summaryBn).toContain(expectedText);
  });

  test('counts each plot of a long schedule once, by its latest survey', () => {
    const lands = ['১', '২', '৩', '৪'].map((digit) =>
      createLand({ dags: [createSurveyNumber('সাবেক', `১${digit}`), createSurveyNumber('হাল', `৫${digit}`)] }),
    );

    expect(buildSummary({ lands }).summaryBn).toContain('দাগ নম্বর: হাল ৫১, হাল ৫২, হাল ৫৩, হাল ৫৪।');
  });

  test('counts the dags that a long schedule leaves out', () => {
    const lands = [...'১২৩৪৫৬৭৮'].map((number) => createLand({ dags: [createSurveyNumber('', number)] }));

    expect(buildSummary({ lands }).summaryBn).toContain('দাগ নম্বর: ১, ২, ৩, ৪, ৫, আরও ৩টি।\nখতিয়ান নম্বর: আর.এস ৪৬৫।');
  });

  test.each([
    ['মৌজার মোট ১০.৫ শতাংশ জমি', ['৬.৫ শতক', '৪ শতক'], null],
    ['মোট ১০.৫ শতাংশ (অস্পষ্ট) জমি', ['৬.৫ শতক', createUncertainField('৪ শতক')], null],
    ['মোট ১০ শতাংশ (অস্পষ্ট) জমি', ['৬ শতক', '৪ শতক'], '১২ শতক'],
    ['মৌজার মোট ১২ শতাংশ জমি', ['৬ শতক', null], '১২ শতক'],
    ['মৌজার জমি', ['৬ শতক', null], null],
    ['মৌজার প্রায় ৫.৭৮৫ শতাংশ জমি', ['সাড়ে তিন কাঠা'], null],
    ['মৌজার ২ পাখি জমি', ['২ পাখি'], null],
    ['৩৩ শতাংশ (অস্পষ্ট) জমি', [createField('০.৩৩০০ শতাংশ', 'user_confirmed')], null],
  ])('words the area as "%s"', (expectedText, rowAreas, statedTotalArea) => {
    const lands = rowAreas.map((transferredArea) => createLand({ transferredArea }));

    expect(buildSummary({ lands, statedTotalArea }).summaryBn).toContain(expectedText);
  });
});

describe('an uncertain value is marked in its own segment', () => {
  test.each([
    ['deedType', 'সাফ কবলা (অস্পষ্ট)'],
    ['donors.0.name', 'মোঃ হাশেম আলী (অস্পষ্ট)'],
    ['recipients.0.name', 'রোকেয়া বেগমের (অস্পষ্ট)'],
    ['consideration', '১২,৫০,০০০ টাকা (অস্পষ্ট)'],
    ['lands.0.mouza', 'শিমুলতলী (অস্পষ্ট)'],
    ['lands.0.transferredArea', '৬.৫ শতাংশ (অস্পষ্ট)'],
    ['lands.0.dags.1.number', 'আর.এস ২৬২ (অস্পষ্ট)'],
    ['lands.0.khatians.0.number', 'আর.এস ৪৬৫ (অস্পষ্ট)'],
  ])('%s', (fieldPath, text) => {
    const uncertainField = createUncertainField(getAtPath(createTranscript(), fieldPath).text);
    const transcript = setAtPath(createTranscript(), fieldPath, uncertainField);

    const { summarySegments } = buildDeedSummary(transcript, DEFAULT_UNIT_STANDARDS);

    expect(summarySegments).toContainEqual({ text, fieldPath, term: null });
  });
});

describe('case endings', () => {
  test.each([
    ['বেগম', 'বেগমের', 'বেগমকে'],
    ['আলী', 'আলীর', 'আলীকে'],
    ['রায়', 'রায়ের', 'রায়কে'],
    ['খাঁ', 'খাঁর', 'খাঁকে'],
    ['আব্দুল হাই', 'আব্দুল হাইয়ের', 'আব্দুল হাইকে'],
    ['করিম গং', 'করিম গংয়ের', 'করিম গংকে'],
    ['রণজিৎ', 'রণজিতের', 'রণজিৎকে'],
    ['আমানুল্লাহ্', 'আমানুল্লাহের', 'আমানুল্লাহকে'],
    ['ব্যাংক লিঃ', 'ব্যাংক লিঃ-এর', 'ব্যাংক লিঃ-কে'],
  ])('%s becomes %s and %s', (noun, genitive, objective) => {
    expect([inflectGenitive(noun), inflectObjective(noun)]).toEqual([genitive, objective]);
  });
});

describe('terms', () => {
  test('an inflected term in the summary links to its headword', () => {
    expect(buildSummary().summarySegments).toContainEqual({ text: 'মৌজার', fieldPath: null, term: 'মৌজা' });
  });

  test("lists the summary's and the transcript's terms, hardest first", () => {
    expect(listTerms()).toEqual(['অযুতাংশ', 'সাফ কবলা', 'এস.এ', 'আর.এস', 'মৌজা', 'দাগ', 'খতিয়ান', 'শতাংশ']);
  });

  test("keeps a reader's term that the glossary lacks", () => {
    const term = { term: 'জলকর', meaningBn: 'মাছ ধরার খাজনা।' };

    expect(buildSummary({ terms: [term] }).terms).toContainEqual(term);
  });

  test("lists a reader's variant under the glossary's headword", () => {
    expect(listTerms({ terms: [{ term: 'ছাপ কবলা', meaningBn: 'বিক্রি।' }] })).toEqual(listTerms());
  });

  test('finds the label of a relation', () => {
    expect(listTerms({ donors: [createParty('হাশেম আলী', { relation: 'পিং কাশেম আলী' })] })).toContain('পিং');
  });

  test('finds no term in the names of people and places', () => {
    const donors = [createParty('মং প্রু মারমা', { relation: 'পিতা: অলি আমিন', address: 'খাস কাউলিয়া, চান্দিনা' })];

    expect(listTerms({ donors, lands: [createLand({ mouza: 'তালুক বাইদ' })] })).toEqual(listTerms());
  });
});
