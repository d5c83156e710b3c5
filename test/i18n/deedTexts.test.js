import { describeClaimCheck } from '../../src/i18n/describeClaimCheck.js';
import { describeFinding, listFindingObservations } from '../../src/i18n/describeFinding.js';
import { formatClaimCheckText } from '../../src/i18n/formatClaimCheckText.js';
import { formatDeedType, formatFieldValue } from '../../src/i18n/formatDeedValue.js';
import { formatFieldLabel } from '../../src/i18n/formatFieldLabel.js';
import { formatSummaryText } from '../../src/i18n/formatSummaryText.js';
import { i18n, TRANSLATIONS } from '../../src/i18n/i18n.js';
import { DEFAULT_UNIT_STANDARDS as unitStandards } from '../../src/models/areaUnits.js';
import { checkClaim } from '../../src/models/claim/checkClaim.js';
import { OUTCOME_BY_REASON_CODE } from '../../src/models/claim/claimReasons.js';
import { EMPTY_CLAIM } from '../../src/models/claim/claimSchema.js';
import { describeDeed } from '../../src/models/deed/describeDeed.js';
import { listFields } from '../../src/models/deed/fieldPaths.js';
import { DEED_CATEGORIES, FINDING_CODES } from '../../src/models/deed/summarySchema.js';
import { buildDoneAnalysis } from '../support/recordBuilders.js';
import {
  createField,
  createLand,
  createParty,
  createSurveyNumber,
  createTranscript,
  createUncertainField,
} from '../support/transcriptBuilders.js';

const LATIN_LETTER = /[a-z]/; // the letters of a key that has no string
const ASSURANCE = /নিরাপদ|খাঁটি|নির্ভেজাল|আসল দলিল/; // "safe" or "genuine"

const createLandOverrides = (overrides) => ({ lands: [createLand(overrides)] });

function createDeedContext(overrides) {
  const analysis = buildDoneAnalysis(createTranscript(overrides));
  return { analysis, deed: describeDeed(analysis.result.transcript, unitStandards), title: 'নানার জমি' };
}

function describeClaim(claimOverrides, transcriptOverrides) {
  const claim = { ...EMPTY_CLAIM, ...claimOverrides };
  const claimCheck = checkClaim(claim, createTranscript(transcriptOverrides), unitStandards);
  return describeClaimCheck(claimCheck, { claim, unitStandards }, 3);
}

describe('labels and values', () => {
  test('every field has a label', () => {
    const { deed } = createDeedContext({
      priorDeeds: [{ deedNumber: null, deedDate: null }],
      clauses: [{ quote: createField('দখল দিলাম'), meaningBn: '' }],
    });

    expect(
      listFields(deed)
        .map(({ fieldPath }) => formatFieldLabel(deed, fieldPath))
        .join(),
    ).not.toMatch(LATIN_LETTER);
  });

  test.each([
    ['উত্তরে: রাস্তা, দক্ষিণে: খাল', 'উত্তরে: রাস্তা\nদক্ষিণে: খাল'],
    ['উঃ রাস্তা, দঃ খাল', 'উঃ রাস্তা\nদঃ খাল'],
  ])('each direction of the boundary %s is on its own line', (boundaries, expected) => {
    const { deed } = createDeedContext(createLandOverrides({ boundaries }));

    expect(formatFieldValue(deed.lands[0].boundaries)).toBe(expected);
  });

  test.each([
    ['পিং মৃত গহর আলী', 'পিতা: মৃত গহর আলী'],
    ['জং মৃত যোগেন্দ্র কর', 'স্বামী: মৃত যোগেন্দ্র কর'],
    ['পিতার নামঃ- করিম', 'পিতা: করিম'],
    ['পিতা বা স্বামী: করিম', 'পিতা বা স্বামী: করিম'],
    ['পিতাম্বর দাস', 'পিতাম্বর দাস'],
  ])('the relation %s is shown as %s', (relation, expected) => {
    const { deed } = createDeedContext({ donors: [createParty('রহিম', { relation })] });

    expect(formatFieldValue(deed.donors[0].relation)).toBe(expected);
  });

  test('every kind of deed has its labels', () => {
    expect(Object.keys(TRANSLATIONS.deedCategories)).toEqual(DEED_CATEGORIES);
  });

  test('an uncertain type is not called a sale', () => {
    const { deed } = createDeedContext({ deedType: createUncertainField('সাফ কবলা') });

    expect(formatDeedType(deed)).toBe('সাফ কবলা (অস্পষ্ট) · ধরন নিশ্চিত নয়');
  });
});

describe('findings', () => {
  test.each(FINDING_CODES)('%s says what was seen, why it matters and what to do', (code) => {
    expect(Object.keys(TRANSLATIONS.findings[code])).toEqual(
      expect.arrayContaining(['title', 'observation', 'importance', 'action']),
    );
  });

  test.each([
    [{ deedType: 'বায়নাপত্র' }, 'দলিলের ধরন: বায়নাপত্র।'],
    [createLandOverrides({ transferredArea: '২৪ (আটাশ) শতাংশ' }), '২৪ শতাংশ, কিন্তু কথায় লেখা ২৮ শতাংশ'],
    [{ consideration: '৫,০০০ (ছয় হাজার) টাকা' }, '৫,০০০ টাকা, কিন্তু কথায় লেখা ৬,০০০ টাকা'],
    [{ statedTotalArea: '৯ শতাংশ' }, 'হয় ৬.৫ শতাংশ, কিন্তু দলিলে মোট লেখা ৯ শতাংশ'],
    [createLandOverrides({ dagArea: '৫ শতাংশ' }), '৫ শতাংশ, কিন্তু সেখান থেকে দলিল হয়েছে ৬.৫ শতাংশের'],
    [createLandOverrides({ khatians: [createSurveyNumber('এস.এ', '১')] }), 'এস.এ খতিয়ান নম্বর লেখা আছে ১।'],
    [{ hasSchedule: false }, 'তফসিল খুঁজে পাওয়া যায়নি'],
    [{ statedSheetCount: '৫' }, '৫ পাতার, কিন্তু দেওয়া হয়েছে ৩ পাতা'],
    [{ deedNumber: null }, 'দলিল নম্বর খুঁজে পাওয়া যায়নি'],
    [{ donors: [createParty('করিম গং')] }, '“করিম গং”'],
    [{ attorney: createUncertainField('জসিম উদ্দিন') }, 'নাম: জসিম উদ্দিন (অস্পষ্ট)।'],
    [createLandOverrides({ transferredArea: '৫ কাঠা' }), '৭২০ বর্গফুট ধরে হিসাব করলে তা হয় প্রায় ৮.২৬৪ শতাংশ'],
    [createLandOverrides({ transferredArea: '২ পাখি' }), '“২ পাখি”। এই এককের মাপ জানা নেই'],
  ])('observation %# names the values that were seen', (overrides, expectedText) => {
    const { deed } = createDeedContext(overrides);

    const observations = listFindingObservations(deed.findings[0], { deed, unitStandards, decimalPlaceCount: 3 });

    expect(observations).toEqual([expect.stringContaining(expectedText)]);
  });

  test('a deed of more than ten sheets is asked for as a PDF', () => {
    const [finding] = createDeedContext({ statedSheetCount: '১৩' }).deed.findings;

    expect(describeFinding(finding).action).toContain('একটি PDF দিন');
  });

  test('no text calls a deed safe or genuine', () => {
    const { result, findings, claim, claimReasons } = TRANSLATIONS;

    expect(JSON.stringify([result, findings, claim, claimReasons])).not.toMatch(ASSURANCE);
  });
});

describe('the copied summary', () => {
  test.each([
    ['marks an uncertain deed number', { deedNumber: createUncertainField('৪৫২১') }, 'দলিল নং: ৪৫২১ (অস্পষ্ট)'],
    ['lists the findings', { deedType: 'বায়নাপত্র' }, '• এই দলিলে জমির মালিকানা বদলায় না।'],
    ['names the unit standard', createLandOverrides({ transferredArea: '১ কানি' }), '১ কানি = ৪০ শতাংশ ধরে হিসাব'],
    ['ends with the disclaimer', {}, 'শুধু দলিল দিয়ে জমির মালিকানা প্রমাণ হয় না।'],
  ])('%s', (_, overrides, expectedText) => {
    expect(formatSummaryText(createDeedContext(overrides))).toContain(expectedText);
  });

  test('follows the transcript when the stored summary disagrees with it', () => {
    const deedContext = createDeedContext({ consideration: createField('৫,০০,০০০ টাকা') });
    deedContext.analysis.result.summaryBn = 'দলিলে লেখা দাম ৫ টাকা।';

    expect(formatSummaryText(deedContext)).toContain('দলিলে লেখা দাম ৫,০০,০০০ টাকা।');
  });
});

describe('the claim check', () => {
  test('every reason that is not a match has an explanation and an action', () => {
    const keys = Object.keys(OUTCOME_BY_REASON_CODE)
      .filter((reasonCode) => OUTCOME_BY_REASON_CODE[reasonCode] !== 'matches')
      .flatMap((reasonCode) => [`claimReasons.${reasonCode}.explanation`, `claimReasons.${reasonCode}.action`]);

    expect(keys.filter((key) => !i18n.exists(key))).toEqual([]);
  });

  test('the verdict counts only the items of the worst outcome', () => {
    const { verdict } = describeClaim({ dagNumber: '262', khatianNumber: '9', area: '7' });

    expect(verdict.title).toBe('২টি তথ্য দলিলের সঙ্গে মেলেনি');
  });

  test('an area in katha is shown with its decimals and its standard', () => {
    expect(describeClaim({ area: '5', areaUnit: 'katha' }).items[0]).toMatchObject({
      claimedLines: ['৫ কাঠা', '৮.২৬৪ শতাংশ'],
      standardNotes: ['১ কাঠা = ৭২০ বর্গফুট ধরে হিসাব'],
    });
  });

  test("the deed's uncertain area is marked", () => {
    const overrides = createLandOverrides({ transferredArea: createUncertainField('৫ শতাংশ') });

    expect(describeClaim({ area: '5' }, overrides).items[0].deedLines).toEqual(['৫.০০০ শতাংশ (অস্পষ্ট)']);
  });

  test("a co-owner's share is shown below the deed's area", () => {
    const recipients = ['করিম', 'আমেনা'].map((name) => createParty(name, { share: '১/২' }));

    const [areaItem] = describeClaim({ sellerName: 'করিম', area: '5' }, { recipients }).items;

    expect(areaItem.deedLines).toEqual(['৬.৫০০ শতাংশ', 'বিক্রেতার অংশে ৩.২৫০ শতাংশ']);
  });

  test("a donor's name is explained both for an earlier deed and for a draft", () => {
    expect(describeClaim({ sellerName: 'হাশেম আলী' }).verdict.explanation).toMatch(/আগের দলিল হলে.*খসড়া হলে/);
  });

  test('an unknown seller has a wording of its own', () => {
    expect(describeClaim({ sellerName: 'জসিম' }).verdict.explanation).toBe('বিক্রেতার নাম এই দলিলে পাওয়া যায়নি।');
  });

  test('the shared text has the checklist', () => {
    const text = formatClaimCheckText(describeClaim({ dagNumber: '262' }), createDeedContext());

    expect(text).toContain('টাকা দেওয়ার আগে যা দেখবেন:\n• সর্বশেষ খতিয়ান');
  });
});
