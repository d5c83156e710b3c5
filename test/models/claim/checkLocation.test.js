import {
  createIllegibleField,
  createLand,
  createSurveyNumber,
  createUncertainField,
} from '../../support/transcriptBuilders.js';
import { checkClaimItem } from './checkClaimItem.js';

const TWO_ROWS = [
  createLand(),
  createLand({
    mouza: 'বকুলটেক',
    dags: [createSurveyNumber('আর.এস', '৩০০')],
    khatians: [createSurveyNumber('আর.এস', '৭০')],
  }),
];

describe('mouza', () => {
  test.each([
    ['শিমুল তলি মৌজা', 'matches', 'same'],
    ['শিমুলতলা', 'cannot_tell', 'similar_name'],
    ['উত্তর শিমুলতলী', 'cannot_tell', 'similar_name'],
    ['বকুলটেক', 'does_not_match', 'not_in_deed'],
  ])('%s against শিমুলতলী: %s, %s', (mouza, outcome, reasonCode) => {
    expect(checkClaimItem('mouza', { mouza })).toMatchObject({ outcome, reasonCode });
  });

  test('cannot tell when the deed has none', () => {
    expect(checkClaimItem('mouza', { mouza: 'শিমুলতলী' }, { lands: [createLand({ mouza: null })] })).toMatchObject({
      reasonCode: 'value_missing',
      deedValues: [],
    });
  });
});

describe('dag', () => {
  test.each([
    ['262', null, 'matches', 'same'],
    ['০২৬২ নং', 'RS', 'matches', 'same'],
    ['১২৮', 'SA', 'matches', 'same'],
    ['১২৮', 'RS', 'does_not_match', 'other_survey'],
    ['২৬৩', null, 'does_not_match', 'not_in_deed'],
    ['২৬২, ২৬৩', null, 'does_not_match', 'not_in_deed'],
    ['১২৮,২৬২', null, 'matches', 'same'],
    ['২৬২/১', null, 'cannot_tell', 'similar_number'],
    ['৯০১', 'BS', 'cannot_tell', 'survey_missing'],
  ])('%s in survey %s against SA 128 and RS 262: %s, %s', (dagNumber, survey, outcome, reasonCode) => {
    expect(checkClaimItem('dagNumber', { dagNumber, survey })).toMatchObject({ outcome, reasonCode });
  });

  test.each([
    ['same_but_uncertain', [createSurveyNumber('আর.এস', createUncertainField('২৬২'))]],
    ['value_uncertain', [createSurveyNumber('আর.এস', createUncertainField('২৮২'))]],
    ['value_uncertain', [createSurveyNumber('আর.এস', createIllegibleField())]],
    ['survey_unknown', [createSurveyNumber('হাল', '২৬২')]],
    ['value_missing', []],
  ])('cannot tell RS 262 with the reason %s', (reasonCode, dags) => {
    const item = checkClaimItem('dagNumber', { dagNumber: '২৬২', survey: 'RS' }, { lands: [createLand({ dags })] });

    expect(item).toMatchObject({ outcome: 'cannot_tell', reasonCode });
  });

  test.each([
    ['৭০/১', '৭০/০১', 'same'],
    ['৭০/১', '৭০-১', 'similar_number'],
    ['২৬৩', '২৬২-২৬৫', 'similar_number'],
    ['২৬৩', '২৬২-৬৫', 'similar_number'],
    ['২৬৬', '২৬২-২৬৫', 'not_in_deed'],
    ['৭০/১', '৭০/২', 'not_in_deed'],
  ])('%s against %s gives %s', (dagNumber, deedNumber, reasonCode) => {
    const lands = [createLand({ dags: [createSurveyNumber('আর.এস', deedNumber)] })];

    expect(checkClaimItem('dagNumber', { dagNumber }, { lands }).reasonCode).toBe(reasonCode);
  });

  test.each([
    ['pages are missing', { statedSheetCount: '৯' }],
    ['the rows fall short of the stated total', { statedTotalArea: '২০ শতাংশ' }],
  ])('cannot rule a dag out when %s', (_, overrides) => {
    expect(checkClaimItem('dagNumber', { dagNumber: '৩০০' }, overrides).reasonCode).toBe('schedule_incomplete');
  });

  test('gives the values of the matching row with their surveys and paths', () => {
    expect(checkClaimItem('dagNumber', { dagNumber: '৩০০' }, { lands: TWO_ROWS }).deedValues).toMatchObject([
      { identifier: '300', surveyLabel: 'আর.এস', fieldPath: 'lands.1.dags.0.number' },
    ]);
  });
});

describe('one schedule row', () => {
  test.each([
    ['khatianNumber', { dagNumber: '৩০০', khatianNumber: '৭০' }, 'same'],
    ['khatianNumber', { dagNumber: '২৬২ ও ৩০০', khatianNumber: '৪৬৫, ৭০' }, 'same'],
    ['khatianNumber', { dagNumber: '২৬২', khatianNumber: '৭০' }, 'other_row'],
    ['khatianNumber', { dagNumber: '২৬২, ৩০০', khatianNumber: '৭০' }, 'other_row'],
    ['khatianNumber', { dagNumber: '২৬২', khatianNumber: '৭১' }, 'not_in_deed'],
    ['dagNumber', { mouza: 'বকুলটেক', dagNumber: '২৬২' }, 'other_row'],
  ])('%s of %j gives %s', (itemName, claim, reasonCode) => {
    expect(checkClaimItem(itemName, claim, { lands: TWO_ROWS }).reasonCode).toBe(reasonCode);
  });

  test('a khatian that rows repeat is shown once', () => {
    const item = checkClaimItem('khatianNumber', { khatianNumber: '৪৬৫' }, { lands: [createLand(), createLand()] });

    expect(item.deedValues).toHaveLength(1);
  });
});
