import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, pressButton, renderApp } from '../support/appActions.js';
import { buildDoneAnalysis } from '../support/recordBuilders.js';
import { MISREAD_DAG, openResult, selectMenuItem } from '../support/resultActions.js';
import {
  createField,
  createIllegibleField,
  createLand,
  createParty,
  createTranscript,
  createUncertainField,
} from '../support/transcriptBuilders.js';

function listLabels(pattern) {
  return screen.getAllByLabelText(pattern).map((element) => element.props.accessibilityLabel);
}

describe('reading', () => {
  test('each specified value is shown with its page', async () => {
    await openResult();

    expect([...new Set(listLabels(/পাতা ১$/))]).toEqual([
      'দলিলের ধরন: সাফ কবলা, পাতা ১',
      'দলিল নং: ৪৫২১, পাতা ১',
      'তারিখ: ১৪/০৩/২০১৯, পাতা ১',
      'বিক্রি করা জমি: ৬.৫০০ শতাংশ, পাতা ১',
      'দাতার নাম: মোঃ হাশেম আলী, পাতা ১',
      'দাতার পিতা বা স্বামী: পিতা: মৃত কাশেম আলী, পাতা ১',
      'গ্রহীতার নাম: রোকেয়া বেগম, পাতা ১',
      'গ্রহীতার পিতা বা স্বামী: স্বামী: আনোয়ার হোসেন, পাতা ১',
      'মৌজা: শিমুলতলী, পাতা ১',
      'এস.এ দাগ: ১২৮, পাতা ১',
      'আর.এস দাগ: ২৬২, পাতা ১',
      'আর.এস খতিয়ান: ৪৬৫, পাতা ১',
      'দাগে মোট জমি: ৫২.০০০ শতাংশ, পাতা ১',
      'জমির দাম: ১২,৫০,০০০ টাকা, পাতা ১',
    ]);
    expect(screen.getByText('দলিলে: ০৬৫০ অযুতাংশ')).toBeOnTheScreen();
  });

  test('uncertain, illegible and absent values read differently', async () => {
    await openResult({
      lands: [createLand({ mouza: createUncertainField('শিমুলতলী'), jlNo: createIllegibleField(), dagArea: null })],
    });

    expect(screen.getByLabelText(/^মৌজা:/)).toHaveTextContent(/শিমুলতলীমিলিয়ে নিন/);
    expect(screen.getByLabelText(/^জে.এল. নং:/)).toHaveTextContent(/পড়া যায়নি/);
    expect(screen.getByLabelText(/^দাগে মোট জমি:/)).toHaveTextContent(/পাওয়া যায়নি$/);
  });

  test('the summary follows the transcript, not the text that an earlier release stored', async () => {
    const { result } = buildDoneAnalysis(createTranscript());
    const summarySegments = [{ text: 'দাম ৫ টাকা।', fieldPath: null, term: null }];

    await openResult({}, { result: { ...result, summarySegments, summaryBn: 'দাম ৫ টাকা।' } });

    expect(screen.getByText(/কাছে বিক্রি করেছেন/)).toHaveTextContent(/১২,৫০,০০০/);
  });

  test('a sale agreement does not call its recipient a buyer', async () => {
    await openResult({ deedType: 'বায়নাপত্র' });

    expect(screen.getByText('গ্রহীতা · যিনি কিনতে চান')).toBeOnTheScreen();
  });

  test('a long list of donors opens on request', async () => {
    await openResult({ donors: ['করিম', 'রহিম', 'আমেনা', 'জসিম', 'সালমা'].map((name) => createParty(name)) });

    await pressButton('আরও ২ জনকে দেখুন');

    expect(screen.getByText('সালমা')).toBeOnTheScreen();
  });

  test('one of many schedule rows opens to its own values', async () => {
    await openResult({ lands: [createLand(), createLand(), createLand({ dagArea: '৯০ শতাংশ' })] });

    await pressButton('জমি ৩');

    expect(listLabels(/^দাগে মোট জমি/)).toEqual(['দাগে মোট জমি (জমি ৩): ৯০.০০০ শতাংশ, পাতা ১']);
  });

  test('a clause leads to its page, and cannot be edited there', async () => {
    await openResult({ clauses: [{ quote: createField('দখল বুঝাইয়া দিলাম'), meaningBn: 'দখল দেওয়া হয়েছে।' }] });

    await pressButton('দখল দেওয়া হয়েছে।');

    expect(screen.getByText('মূল দলিল, পাতা ১')).toBeOnTheScreen();
    expect(screen.queryByLabelText('ভুল থাকলে ঠিক করে দিন')).toBeNull();
  });

  test('a khatian is named, and no value is filled in', async () => {
    await openResult({ documentKind: 'khatian' });

    expect(screen.getByText('এটি দলিল মনে হচ্ছে না')).toBeOnTheScreen();
    expect(screen.getByText(/এটি একটি খতিয়ান/)).toBeOnTheScreen();
    expect(screen.queryByText('জমির বিবরণ')).toBeNull();
  });
});

describe('actions', () => {
  test('the copied summary keeps the mark of an uncertain value', async () => {
    const { clipboard } = await openResult(MISREAD_DAG);

    await pressButton('সারাংশ কপি করুন');

    expect(clipboard.copyText).toHaveBeenCalledWith(expect.stringContaining('দাগ নম্বর: আর.এস ২৬৯ (অস্পষ্ট)।'));
  });

  test('the original opens in the viewer', async () => {
    await openResult({}, { sourceType: 'pdf', filePaths: ['document.pdf'], pageCount: 3 });

    await pressButton('মূল দলিল দেখুন');

    expect(screen.getByText('পাতা ১/৩')).toBeOnTheScreen();
  });

  test('an uncertain area reaches the converter with its mark', async () => {
    await openResult({ lands: [createLand({ transferredArea: createUncertainField('৩৩ শতাংশ') })] });

    await pressButton('কাঠা-বিঘায় দেখুন');

    expect(screen.getByDisplayValue('৩৩')).toBeOnTheScreen();
    expect(screen.getByText(/দলিলে পরিমাণটি স্পষ্ট/)).toBeOnTheScreen();
  });

  test("the user's title replaces the automatic one", async () => {
    await openResult();

    await selectMenuItem('নাম বদলান');
    await fillField('যে নামে রাখবেন', 'নানার জমি');
    await pressButton('সংরক্ষণ করুন');

    expect(screen.getByText('নানার জমি')).toBeOnTheScreen();
  });

  test('a missing schedule leads to a new draft with a copy of the pages', async () => {
    const { device } = await openResult({ hasSchedule: false });

    await pressButton('তফসিলের পাতা পাওয়া যায়নি');
    await pressButton('পাতা যোগ করে আবার পড়ান');

    expect(screen.getByLabelText('বিশ্লেষণ করুন')).toBeOnTheScreen();
    expect(device.disk.listStoredPaths()).toHaveLength(2);
  });
});

describe('a deed in katha', () => {
  const FIVE_KATHA = { lands: [createLand({ transferredArea: '৫ কাঠা' })] };

  test('another katha standard converts the area again', async () => {
    await openResult(FIVE_KATHA);

    await pressButton('১ কাঠা = ৭২০ বর্গফুট ধরে হিসাব');
    await fillField('কত বর্গফুটে ১ কাঠা', '1440');
    await pressButton('সংরক্ষণ করুন');

    expect(screen.getByText(/মৌজার প্রায় ১৬.৫২৯ শতাংশ জমি/)).toBeOnTheScreen();
  });

  test('the size in square feet is not carried into another notation', async () => {
    await openResult(FIVE_KATHA);
    await pressButton('১ কাঠা = ৭২০ বর্গফুট ধরে হিসাব');
    expect(screen.getByDisplayValue('৭২০')).toBeOnTheScreen();

    await pressButton('বিঘা, শতাংশে');

    expect(screen.queryByDisplayValue('৭২০')).toBeNull();
  });

  test("the converter says when its katha differs from the deed's", async () => {
    await openResult(FIVE_KATHA, { unitStandards: { kathaSqft: 1440, kaniDecimal: 40 } });

    await pressButton('কাঠা-বিঘায় দেখুন');

    expect(screen.getByText('এখনকার মাপে হিসাব হচ্ছে')).toBeOnTheScreen();
  });
});

describe('glossary', () => {
  test('a term in the summary opens its meaning', async () => {
    await openResult();

    fireEvent.press(screen.getByText('মৌজার'));

    expect(screen.getByText('জরিপ ও রেকর্ড')).toBeOnTheScreen();
  });

  test('a search finds a term by another spelling', async () => {
    await renderApp();
    await pressButton('দলিলের শব্দের মানে');

    await fillField('শব্দ খুঁজুন', 'পরচা');

    expect(screen.getByText('খতিয়ানের নকল, যা মালিকের হাতে থাকে।')).toBeOnTheScreen();
  });

  test('a search with no match leads back to every term', async () => {
    await renderApp();
    await pressButton('দলিলের শব্দের মানে');
    await fillField('শব্দ খুঁজুন', 'উড়োজাহাজ');

    await pressButton('সব শব্দ দেখুন');

    expect(screen.getByText('সাফ কবলা')).toBeOnTheScreen();
  });
});
