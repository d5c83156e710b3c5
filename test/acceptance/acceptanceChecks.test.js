// The specification's eleven acceptance checks.

import { screen } from '@testing-library/react-native';
import { fillField, fillFields, pressButton, pressButtons, renderApp } from '../support/appActions.js';
import { enterRectangle, saveCalculation, saveCustomKatha } from '../support/calculatorActions.js';
import { analyzePdf, CAMERA_DENIED, openSource, pickPhotos, SHUTTER } from '../support/captureActions.js';
import { selectMenuItem } from '../support/resultActions.js';

const BACK = 'ফিরে যান';
const RETRY = 'আবার চেষ্টা করুন';
const DEED_TITLE = 'দাগ ৯৫৬, বকুলটেক';

describe('acceptance check 1: a fresh install', () => {
  test('says that there is no work yet', async () => {
    await renderApp();

    expect(screen.getByText('এখনো কোনো কাজ নেই')).toBeOnTheScreen();
  });

  test.each([
    ['দলিল বিশ্লেষণ', 'ছবি তুলুন'],
    ['জমির মাপ', 'দৈর্ঘ্য'],
    ['একক রূপান্তর', 'পরিমাণ'],
    ['আনা-গন্ডা', 'মোট জমি'],
  ])('opens the tool %s', async (toolName, controlLabel) => {
    await renderApp();

    await pressButton(toolName);

    expect(screen.getByLabelText(controlLabel)).toBeOnTheScreen();
  });
});

test('acceptance check 2: 60 × 30 feet is shown in every unit', async () => {
  await renderApp();

  await enterRectangle();

  expect(screen.getByText('৪.১৩২')).toBeOnTheScreen();
  expect(screen.getByLabelText('বর্গফুট: ১,৮০০')).toBeOnTheScreen();
  expect(screen.getByLabelText('কাঠা: ২.৫০০')).toBeOnTheScreen();
  expect(screen.getByLabelText('বিঘা: ০.১২৫')).toBeOnTheScreen();
});

test('acceptance check 3: 33 decimals is shown in acres, katha and bigha', async () => {
  await renderApp();
  await pressButton('একক রূপান্তর');

  await fillField('পরিমাণ', '33');

  expect(screen.getByLabelText('কপি করুন: ০.৩৩০ একর')).toHaveTextContent(/০\.৩৩০/);
  expect(screen.getByLabelText('কপি করুন: ১৯.৯৬৫ কাঠা')).toHaveTextContent(/১৯\.৯৬৫/);
  expect(screen.getByLabelText('কপি করুন: ০.৯৯৮ বিঘা')).toHaveTextContent(/০\.৯৯৮/);
});

test('acceptance check 4: 4 ana 5 ganda of 100 decimals gives the fraction and the land', async () => {
  await renderApp();
  await pressButton('আনা-গন্ডা');

  await fillFields({ 'মোট জমি': '100', আনা: '4', গন্ডা: '5' });

  expect(screen.getByLabelText('দশমিক অংশ: ০.২৬৫৬২৫')).toBeOnTheScreen();
  expect(screen.getByText('২৬.৫৬৩')).toBeOnTheScreen();
});

test('acceptance check 5: 25 ganda gives an inline error and no output', async () => {
  await renderApp();
  await pressButton('আনা-গন্ডা');

  await fillFields({ 'মোট জমি': '100', আনা: '4', গন্ডা: '25' });

  expect(screen.getByRole('alert')).toHaveTextContent('গন্ডা: ১৯ বা তার কম লিখুন।');
  expect(screen.getByLabelText('দশমিক অংশ: –')).toBeOnTheScreen();
  expect(screen.getByLabelText('সংরক্ষণ')).toBeDisabled();
});

test('acceptance check 6: a saved calculation is listed in History and reopens with the same values', async () => {
  await renderApp();
  await enterRectangle();
  await saveCalculation('উত্তর ভিটা');
  await pressButtons(BACK, 'ইতিহাস');

  await pressButton(/^উত্তর ভিটা/);

  expect(screen.getByText('৪.১৩২')).toBeOnTheScreen();
  expect(screen.getByText('৬০ ফুট')).toBeOnTheScreen();
  expect(screen.getByText('৩০ ফুট')).toBeOnTheScreen();
});

describe('acceptance check 7: an analysed PDF', () => {
  test('shows its parties, dag, khatian and amount', async () => {
    await analyzePdf();

    for (const text of [/হারুন অর রশিদ/, /তৌহিদুল আলম/, /৯৫৬/, /৩২৭/, /৮\.০০০/]) {
      expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
    }
  });

  test('is listed in History as done', async () => {
    await analyzePdf();

    await pressButtons(BACK, 'ইতিহাস');

    expect(screen.getByText(DEED_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText(RETRY)).toBeNull();
  });
});

describe('acceptance check 8: an analysis while offline', () => {
  async function analyzeTwoPhotosOffline() {
    const adapters = await openSource({ deviceState: { isOffline: true } });
    await pressButtons('ছবি তুলুন', SHUTTER, SHUTTER, 'শেষ', 'বিশ্লেষণ করুন');
    return adapters;
  }

  test('says that there is no connection', async () => {
    await analyzeTwoPhotosOffline();

    expect(screen.getByText('ইন্টারনেট সংযোগ নেই')).toBeOnTheScreen();
  });

  test('is listed in History as a draft', async () => {
    await analyzeTwoPhotosOffline();

    await pressButton('ইতিহাসে যান');

    expect(screen.getByText('খসড়া')).toBeOnTheScreen();
  });

  test('succeeds on Retry once online', async () => {
    const { device } = await analyzeTwoPhotosOffline();
    await pressButton('ইতিহাসে যান');

    device.isOffline = false;
    await pressButton(RETRY);

    expect(screen.getByText('দলিলের সারাংশ')).toBeOnTheScreen();
  });
});

describe('acceptance check 9: a denied camera permission', () => {
  test('is explained, with a link to settings', async () => {
    const { linking } = await openSource(CAMERA_DENIED);

    await pressButtons('ছবি তুলুন', 'সেটিংস খুলুন');

    expect(screen.getByText(/দলিলের পাতার ছবি তুলতে ক্যামেরা লাগে/)).toBeOnTheScreen();
    expect(linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('leaves the picker working', async () => {
    await openSource(CAMERA_DENIED);
    await pressButton('ছবি তুলুন');

    await pickPhotos();

    expect(screen.getByText('পাতা ৩/১০')).toBeOnTheScreen();
  });
});

test.each([
  ['History', () => pressButtons(BACK, 'ইতিহাস', `মুছুন: ${DEED_TITLE}`)],
  ['Result', () => selectMenuItem('মুছুন')],
])('acceptance check 10: deleting from %s removes the analysis and its files', async (_, requestDeletion) => {
  const { device } = await analyzePdf();
  expect(device.disk.listStoredPaths()).toHaveLength(1);

  await requestDeletion();
  await pressButton('হ্যাঁ, মুছুন');

  expect(screen.getByText('এখনো কোনো কাজ নেই')).toBeOnTheScreen();
  expect(device.disk.listStoredPaths()).toEqual([]);
});

test('acceptance check 11: a katha of 1,440 sq ft halves the katha result', async () => {
  await renderApp();
  await pressButton('সেটিংস');
  await saveCustomKatha('1,440');
  await pressButton(BACK);

  await enterRectangle();

  expect(screen.getByLabelText('কাঠা: ১.২৫০')).toBeOnTheScreen();
});
