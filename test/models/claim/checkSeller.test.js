import {
  createField,
  createIllegibleField,
  createLand,
  createParty,
  createSurveyNumber,
  createUncertainField,
} from '../../support/transcriptBuilders.js';
import { checkClaimItem } from './checkClaimItem.js';

function checkSeller(sellerName, transcriptOverrides) {
  return checkClaimItem('sellerName', { sellerName }, transcriptOverrides);
}

describe("the seller's name against the recipient's", () => {
  test.each([
    ['রোকেয়া বেগম', 'রোকেয়া বেগম', 'matches', 'seller_is_recipient'],
    ['মোছাঃ রোকে\u09dfা  বেগম', 'মোসাম্মৎ রোকেয়া বেগম', 'matches', 'seller_is_recipient'],
    ['মো. জসিমউদ্দীন সাহেব', 'আলহাজ্ব মোঃ জসিম উদ্দিন', 'matches', 'seller_is_recipient'],
    ['মো. আলী', 'মোঃ আলী', 'matches', 'seller_is_recipient'],
    ['রোকেয়া', 'রোকেয়া বেগম', 'cannot_tell', 'similar_name'],
    ['রোকেয়া খাতুন', 'রোকেয়া বেগম', 'cannot_tell', 'similar_name'],
    ['রফিকুল ইসলাম', 'শফিকুল ইসলাম', 'cannot_tell', 'similar_name'],
    ['মোকসেদ আলী', 'শেখ মোকছেদ আলী', 'cannot_tell', 'similar_name'],
    ['আব্দুস সাত্তার', 'আঃ ছাত্তার', 'cannot_tell', 'similar_name'],
    ['মোঃ শাহীন আক্তার', 'মোছাঃ শাহীন আক্তার', 'cannot_tell', 'similar_name'],
    ['মিসেস আনোয়ার হোসেন', 'মোঃ আনোয়ার হোসেন', 'cannot_tell', 'similar_name'],
    ['হাজী আলী', 'মোহাম্মদ আলী', 'cannot_tell', 'similar_name'],
    ['হাজী আলী', 'মোঃ আলী', 'cannot_tell', 'similar_name'],
    ['শ্রী বকুল রায়', 'শ্রীমতি বকুল রায়', 'cannot_tell', 'similar_name'],
    ['মোঃ রতন সরকার', 'শ্রী রতন সরকার', 'cannot_tell', 'similar_name'],
    ['করিম', 'করিম ...', 'cannot_tell', 'similar_name'],
    ['করিম', 'রহিম পক্ষ করিম', 'cannot_tell', 'similar_name'],
    ['জব্বার মোল্লা', 'মৃত জব্বার মোল্লা', 'cannot_tell', 'similar_name'],
    ['Rokeya Begum', 'রোকেয়া বেগম', 'cannot_tell', 'different_script'],
    ['জামাল হোসেন', 'রোকেয়া বেগম গং', 'cannot_tell', 'unnamed_parties'],
    ['সালমা বেগম', 'রোকেয়া বেগম', 'does_not_match', 'not_in_deed'],
    ['আব্দুল করিম', 'আব্দুল জব্বার', 'does_not_match', 'not_in_deed'],
  ])('%s against %s: %s, %s', (sellerName, recipientName, outcome, reasonCode) => {
    expect(checkSeller(sellerName, { recipients: [createParty(recipientName)] })).toMatchObject({
      outcome,
      reasonCode,
    });
  });

  test.each([
    ['same_but_uncertain', [createUncertainField('রোকেয়া বেগম')]],
    ['seller_is_recipient', [createField('রোকেয়া বেগম', 'user_confirmed')]],
    ['value_uncertain', ['জামাল হোসেন', createIllegibleField()]],
    ['value_missing', []],
  ])('the certainty of the names gives %s', (reasonCode, names) => {
    const recipients = names.map((name) => createParty(name));

    expect(checkSeller('রোকেয়া বেগম', { recipients }).reasonCode).toBe(reasonCode);
  });

  test.each([
    ['জামাল হোসেন ও রোকেয়া বেগম', 'matches'],
    ['রোকেয়া বেগম, সুবল দাস', 'does_not_match'],
  ])('each of the sellers %s must be a recipient: %s', (sellerNames, outcome) => {
    const recipients = [createParty('রোকেয়া বেগম'), createParty('জামাল হোসেন')];

    expect(checkSeller(sellerNames, { recipients }).outcome).toBe(outcome);
  });
});

describe('the kind of deed', () => {
  test("a sale's donor is not a match, and is shown as the donor", () => {
    expect(checkSeller('হাশেম আলী')).toMatchObject({
      outcome: 'cannot_tell',
      reasonCode: 'seller_is_donor',
      role: 'donor',
      deedValues: [{ text: 'মোঃ হাশেম আলী', fieldPath: 'donors.0.name' }],
    });
  });

  test.each([
    ['হেবা', 'matches', 'seller_is_recipient'],
    ['দানপত্র', 'matches', 'seller_is_recipient'],
    ['বায়নানামা', 'does_not_match', 'ownership_not_transferred'],
    ['বন্ধকী দলিল', 'does_not_match', 'ownership_not_transferred'],
    ['আমমোক্তারনামা', 'does_not_match', 'ownership_not_transferred'],
    ['অছিয়তনামা', 'does_not_match', 'ownership_not_transferred'],
    ['ইজারা', 'does_not_match', 'ownership_not_transferred'],
    ['নাদাবি', 'cannot_tell', 'prior_deed_needed'],
    ['ভ্রম সংশোধন', 'cannot_tell', 'prior_deed_needed'],
    ['সোলেনামা', 'cannot_tell', 'deed_type_unknown'],
    [null, 'cannot_tell', 'deed_type_unknown'],
  ])('the recipient of %s: %s, %s', (deedType, outcome, reasonCode) => {
    expect(checkSeller('রোকেয়া বেগম', { deedType })).toMatchObject({ outcome, reasonCode });
  });

  test('the recipient of an uncertain sale is not a match', () => {
    expect(checkSeller('রোকেয়া বেগম', { deedType: createUncertainField('সাফ কবলা') }).reasonCode).toBe(
      'deed_type_unknown',
    );
  });

  test.each(['মেয়াদী কবলা', 'সাফ কবলা (ফেরতের শর্তে)', 'দানপত্র রদ'])(
    'confirming the title %s does not make it a transfer',
    (title) => {
      expect(checkSeller('রোকেয়া বেগম', { deedType: createField(title, 'user_confirmed') }).reasonCode).toBe(
        'deed_type_unknown',
      );
    },
  );

  test.each(['বায়নানামা', 'বন্ধকী দলিল', 'আমমোক্তারনামা'])('the donor of %s is not a match', (deedType) => {
    expect(checkSeller('হাশেম আলী', { deedType })).toMatchObject({
      outcome: 'cannot_tell',
      reasonCode: 'donor_remains_owner',
    });
  });
});

describe('a partition', () => {
  const lands = [
    createLand({ allottee: 'মোঃ হাশেম আলী' }),
    createLand({ allottee: 'রোকেয়া বেগম (২য় পক্ষ)', dags: [createSurveyNumber('আর.এস', '৩০০')] }),
    createLand({ allottee: 'প্রথম পক্ষ', dags: [createSurveyNumber('আর.এস', '৪০০')] }),
  ];

  test.each([
    ['হাশেম আলী', '২৬২', 'matches', 'seller_is_allottee'],
    ['হাশেম আলী', '', 'matches', 'seller_is_allottee'],
    ['রোকেয়া বেগম', '৩০০', 'matches', 'seller_is_allottee'],
    ['রোকেয়া বেগম', '২৬২', 'does_not_match', 'allotted_to_other'],
    ['রোকেয়া বেগম', '২৬২, ৩০০', 'does_not_match', 'allotted_to_other'],
    ['সুবল দাস', '২৬২', 'does_not_match', 'not_in_deed'],
    ['রোকেয়া বেগম', '৪০০', 'cannot_tell', 'allottee_unknown'],
    ['রোকেয়া বেগম', '৯৯৯', 'cannot_tell', 'row_unknown'],
  ])('%s offering dag "%s": %s, %s', (sellerName, dagNumber, outcome, reasonCode) => {
    const item = checkClaimItem('sellerName', { sellerName, dagNumber }, { deedType: 'বণ্টননামা', lands });

    expect(item).toMatchObject({ outcome, reasonCode });
  });
});

describe('a heba that gives each recipient a row', () => {
  const deed = {
    deedType: 'হেবা',
    recipients: [createParty('রোকেয়া বেগম'), createParty('জামাল হোসেন')],
    lands: [
      createLand({ allottee: 'রোকেয়া বেগম' }),
      createLand({ allottee: 'জামাল হোসেন', dags: [createSurveyNumber('আর.এস', '৩০০')] }),
    ],
  };

  test.each([
    ['রোকেয়া বেগম', 'seller_is_allottee'],
    ['জামাল হোসেন', 'allotted_to_other'],
    ['হাশেম আলী', 'seller_is_donor'],
  ])('%s offering the first row gives %s', (sellerName, reasonCode) => {
    expect(checkClaimItem('sellerName', { sellerName, dagNumber: '২৬২' }, deed).reasonCode).toBe(reasonCode);
  });
});

test.each(['sellerName', 'area'])('cannot tell the %s when two cousins in a partition share a name', (itemName) => {
  const deed = {
    deedType: 'বণ্টননামা',
    donors: [createParty('আব্দুল করিম', { relation: 'পিতা: রহিম উদ্দিন' })],
    recipients: [createParty('আব্দুল করিম', { relation: 'পিতা: কাশেম আলী' })],
    lands: [createLand({ allottee: 'আব্দুল করিম' }), createLand({ allottee: 'আব্দুল করিম' })],
  };

  expect(checkClaimItem(itemName, { sellerName: 'আব্দুল করিম', area: '১৩' }, deed).reasonCode).toBe('allottee_unknown');
});
