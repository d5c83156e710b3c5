import { fireEvent, screen } from '@testing-library/react-native';
import { simulateFullStorage } from '../../dev/standIns/simulateFullStorage.js';
import { fillField, pressButton } from '../support/appActions.js';
import { correctField, MISREAD_DAG, openResult, pressSheetButton, selectMenuItem } from '../support/resultActions.js';
import { createField, createLand, createSurveyNumber, createUncertainField } from '../support/transcriptBuilders.js';

const RS_DAG = /^আর\.এস দাগ:/; // আর.এস দাগ: ২৬২, পাতা ১
const MOUZA = /^মৌজা:/; // মৌজা: শিমুলতলী, পাতা ১
const MOUZA_ON_PAGE_2 = { lands: [createLand({ mouza: { ...createField('শিমুলতলী'), pageNumber: 2 } })] };

describe('the source of a value', () => {
  test("a photo's sheet highlights the value on its own page", async () => {
    await openResult(MOUZA_ON_PAGE_2, { filePaths: ['page-1.jpg', 'page-2.jpg'], pageCount: 2 });

    await pressButton(MOUZA);
    fireEvent(screen.getByLabelText('মূল দলিলের যেখানে তথ্যটি লেখা আছে'), 'layout', {
      nativeEvent: { layout: { width: 358 } },
    });

    expect(screen.getByTestId('source-photo')).toHaveProp('source', {
      uri: 'file:///container-1/documents/analysis-1/page-2.jpg',
    });
    expect(screen.getByTestId('highlight')).toBeOnTheScreen();
  });

  test("a PDF's sheet opens at the value's page", async () => {
    await openResult(MOUZA_ON_PAGE_2, { sourceType: 'pdf', filePaths: ['document.pdf'], pageCount: 3 });

    await pressButton(MOUZA);

    expect(screen.getByTestId('pdf-view')).toHaveProp('pageNumber', 2);
  });

  test('a missing file sends the user to the paper deed', async () => {
    const { fileStore } = await openResult();
    fileStore.deleteDirectory('analysis-1');

    await pressButton(MOUZA);

    expect(screen.getByText(/কাগজের দলিলের ১ নম্বর পাতা দেখে/)).toBeOnTheScreen();
  });

  test('a second value that is pressed while a sheet opens gets its own text', async () => {
    await openResult();
    const mouzaButton = screen.getByRole('button', { name: MOUZA });
    await pressButton(RS_DAG);

    fireEvent.press(mouzaButton);

    expect(screen.getByDisplayValue('শিমুলতলী')).toBeOnTheScreen();
  });

  test('typed text survives a visit to the whole page', async () => {
    await openResult();
    await pressButton(MOUZA);
    await fillField('ভুল থাকলে ঠিক করে দিন', 'বকুলটেক');

    await pressButton('পুরো পাতা দেখুন');
    await pressButton('ফিরে যান');

    expect(screen.getByDisplayValue('বকুলটেক')).toBeOnTheScreen();
  });
});

describe('correcting a value', () => {
  test('an uncertain boundary is marked itself, and not on its schedule row', async () => {
    await openResult({ lands: [createLand({ boundaries: createUncertainField('উত্তরে রাস্তা') }), createLand()] });

    expect(screen.getAllByText('মিলিয়ে নিন')).toHaveLength(1);
  });

  test('a correction rewrites the title and the summary', async () => {
    await openResult(MISREAD_DAG);

    await correctField(RS_DAG, '262');

    expect(screen.getByText('দাগ ২৬২, শিমুলতলী')).toBeOnTheScreen();
    expect(screen.getByText(/দাগ নম্বর: আর.এস ২৬২।/)).toBeOnTheScreen();
  });

  test("History's search finds the corrected dag", async () => {
    await openResult(MISREAD_DAG);
    await correctField(RS_DAG, '২৬২');

    await pressButton('ফিরে যান');
    await pressButton('ইতিহাস');
    await fillField('নাম, দাগ বা খতিয়ান খুঁজুন', '262');

    expect(screen.getByText('দাগ ২৬২, শিমুলতলী')).toBeOnTheScreen();
  });

  test('a Latin 8, which looks like ৪, is offered for confirmation as ৮', async () => {
    await openResult({ deedNumber: createUncertainField('8৫২১') });

    await pressButton('দলিল নং: ৮৫২১ (অস্পষ্ট), পাতা ১');

    expect(screen.getByDisplayValue('৮৫২১')).toBeOnTheScreen();
  });

  test('confirming each uncertain value empties their list', async () => {
    await openResult({ lands: [{ ...MISREAD_DAG.lands[0], mouza: createUncertainField('শিমুলতলী') }] });
    await pressButton('২টি জরুরি তথ্য স্পষ্ট বোঝা যায়নি');

    for (const fieldName of [MOUZA, RS_DAG]) {
      await pressSheetButton(fieldName);
      await pressButton('মিলিয়েছি, ঠিক আছে');
    }

    expect(screen.getByText('মেলানো শেষ')).toBeOnTheScreen();
  });

  test('a finding leads to its value, and goes when that is corrected', async () => {
    await openResult({ lands: [createLand({ khatians: [createSurveyNumber('আর.এস', '১')] })] });
    await pressButton('জমিটি সরকারি খাস হতে পারে');

    await pressSheetButton('আর.এস খতিয়ান: ১, পাতা ১');
    await fillField('ভুল থাকলে ঠিক করে দিন', '৭১');
    await pressButton('সংরক্ষণ করুন');

    expect(screen.queryByText('জমিটি সরকারি খাস হতে পারে')).toBeNull();
  });

  test('a missing area is filled in as a number and a chosen unit', async () => {
    await openResult({ lands: [createLand({ dagArea: null })] });

    await pressButton('দাগে মোট জমি: পাওয়া যায়নি');
    await fillField('দলিল দেখে লিখুন', '0.33');
    await pressButton('একর');
    await pressButton('সংরক্ষণ করুন');

    expect(screen.getByLabelText('দাগে মোট জমি: ৩৩.০০০ শতাংশ')).toBeOnTheScreen();
  });

  test('an invalid correction is refused with its cause', async () => {
    await openResult();

    await correctField(RS_DAG, '২৬২, ২৬৩');

    expect(screen.getByText('একটিই নম্বর লিখুন, যেমন ২৬২ বা ৭০/১।')).toBeOnTheScreen();
  });

  test('a failed write is shown and keeps the typed text', async () => {
    simulateFullStorage(await openResult());

    await correctField(RS_DAG, '২৬৩');

    expect(screen.getByText(/ফোনে তথ্য রাখা যায়নি/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('২৬৩')).toBeOnTheScreen();
  });

  test("the system's back button asks before it discards typed text", async () => {
    await openResult();
    await pressButton(RS_DAG);
    await fillField('ভুল থাকলে ঠিক করে দিন', '২৬৩');

    fireEvent(screen.getByDisplayValue('২৬৩'), 'requestClose');

    expect(screen.getByText('যা লিখেছেন তা এখনো রাখা হয়নি। রাখবেন?')).toBeOnTheScreen();
  });

  test('restoring a value brings back its reading and its mark', async () => {
    await openResult(MISREAD_DAG);
    await correctField(RS_DAG, '২৬২');

    await pressButton(RS_DAG);
    await pressButton('ফিরিয়ে আনুন');

    expect(screen.getByText('দাগ ২৬৯ (অস্পষ্ট), শিমুলতলী')).toBeOnTheScreen();
  });
});

describe('adding and removing', () => {
  test('a recipient who was not found is added from the card', async () => {
    await openResult({ recipients: [] });

    await pressButton('পাওয়া যায়নি, গ্রহীতা যোগ করুন');
    await fillField('দলিল দেখে লিখুন', 'আমেনা খাতুন');
    await pressButton('সংরক্ষণ করুন');

    expect(screen.getByText(/আমেনা খাতুনের কাছে বিক্রি করেছেন/)).toBeOnTheScreen();
  });

  test('a khatian is added with its survey', async () => {
    await openResult();
    await selectMenuItem('তথ্য যোগ করুন বা মুছুন');

    await pressButton('খতিয়ান যোগ করুন');
    await fillField('দলিল দেখে লিখুন', '৯০২');
    await pressSheetButton('বি.এস');
    await pressButton('সংরক্ষণ করুন');

    expect(screen.getByText(/খতিয়ান নম্বর: আর.এস ৪৬৫, বি.এস ৯০২।/)).toBeOnTheScreen();
  });

  test('an added row is open for its values', async () => {
    await openResult();
    await selectMenuItem('তথ্য যোগ করুন বা মুছুন');

    await pressButton('জমি যোগ করুন');

    expect(screen.getByLabelText('মৌজা (জমি ২): পাওয়া যায়নি')).toBeOnTheScreen();
  });

  test('a removed dag leaves the summary', async () => {
    await openResult();

    await pressButton(RS_DAG);
    await pressButton('দলিলে না থাকলে মুছে দিন');
    await pressButton('হ্যাঁ, মুছুন');

    expect(screen.getByText(/দাগ নম্বর: এস.এ ১২৮।/)).toBeOnTheScreen();
  });

  test('restoring the whole reading brings back a removed row', async () => {
    await openResult();
    await selectMenuItem('তথ্য যোগ করুন বা মুছুন');
    await pressButton('এই জমি মুছুন');
    await pressButton('হ্যাঁ, মুছুন');
    expect(screen.queryByLabelText(MOUZA)).toBeNull();

    await selectMenuItem('আমার সব সংশোধন মুছুন');
    await pressButton('হ্যাঁ, মুছুন');

    expect(screen.getByLabelText('মৌজা: শিমুলতলী, পাতা ১')).toBeOnTheScreen();
  });
});
