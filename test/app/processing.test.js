import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { createFakeAnalyzer } from '../../dev/standIns/createFakeAnalyzer.js';
import { simulateFullStorage } from '../../dev/standIns/simulateFullStorage.js';
import { ANALYSIS_ERROR_CODES } from '../../src/models/errorCodes.js';
import { APPEARANCE_BY_ERROR_CODE } from '../../src/screens/processing/failureAppearances.js';
import { advanceTime, pressButton, pressButtons, renderApp } from '../support/appActions.js';
import { analyzePdf } from '../support/captureActions.js';
import { createTestAdapters } from '../support/createTestAdapters.js';

const BACK = 'ফিরে যান';
const RETRY = 'আবার চেষ্টা করুন';
const DELAYED_ANALYSIS_MS = 30_000;

/** iOS has no hardware button, so the header's stands for its back gesture. */
async function goBackAsSystem() {
  if (Platform.OS === 'ios') await pressButton(BACK);
  else await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

describe('while an analysis runs', () => {
  test.each([
    [0, 'দলিল প্রস্তুত হচ্ছে'],
    [5000, 'দলিল পাঠানো হচ্ছে'],
    [14_000, 'দলিল পড়া হচ্ছে'],
  ])('the step after %i ms is %s', async (durationMs, expectedHeading) => {
    await analyzePdf({ responseName: 'delayed' });

    await advanceTime(durationMs);

    expect(screen.getByText(expectedHeading)).toBeOnTheScreen();
  });

  test('the screen stays awake', async () => {
    await analyzePdf({ responseName: 'delayed' });

    expect(screen.getByTestId('keep-awake')).toBeOnTheScreen();
  });

  test.each([
    ['Cancel', () => pressButton('বাতিল করুন')],
    ["the system's Back", goBackAsSystem],
  ])('%s leaves a draft, even when the response arrives later', async (_, stopAnalysis) => {
    await analyzePdf({ responseName: 'delayed' });
    await advanceTime(5000);

    await stopAnalysis();
    await advanceTime(DELAYED_ANALYSIS_MS);
    await pressButton(BACK);

    expect(screen.getByText('খসড়া')).toBeOnTheScreen();
  });
});

describe('a failure', () => {
  test('has an appearance for every error code', () => {
    expect(ANALYSIS_ERROR_CODES.filter((errorCode) => !APPEARANCE_BY_ERROR_CODE[errorCode])).toEqual([]);
  });

  test('after two malformed responses is named in History', async () => {
    await analyzePdf({ responseName: 'malformed' });

    await pressButton('ইতিহাসে যান');

    expect(screen.getByText('বুঝতে পারা যায়নি')).toBeOnTheScreen();
  });

  test('is retried from its own screen', async () => {
    const { deedAnalyzer } = await analyzePdf({ responseName: 'internal_error' });

    await pressButton(RETRY);

    expect(deedAnalyzer.analyzeDeed).toHaveBeenCalledTimes(2);
  });

  test("leads to the pages when they were refused, also from History's Retry", async () => {
    await analyzePdf({ responseName: 'multiple_deeds' });

    await pressButtons(BACK, BACK, 'ইতিহাস', RETRY, 'পাতা বদলান');

    expect(screen.getByText('দলিলের PDF')).toBeOnTheScreen();
  });

  test('says that handwriting is not read where the reader lacks it', async () => {
    await analyzePdf({ responseName: 'unreadable_document' });

    expect(screen.getByText(/হাতে লেখা দলিল পড়া যায় না/)).toBeOnTheScreen();
  });

  test('does not say so where the reader supports handwriting', async () => {
    await analyzePdf({ responseName: 'unreadable_document', reader: 'gemini' });

    await pressButton('রাজি আছি, পাঠান');

    expect(screen.getByText('লেখা পড়া যায়নি')).toBeOnTheScreen();
    expect(screen.queryByText(/হাতে লেখা দলিল পড়া যায় না/)).toBeNull();
  });

  test('to store the result is shown instead of the result', async () => {
    simulateFullStorage(await analyzePdf({ responseName: 'delayed' }));

    await advanceTime(DELAYED_ANALYSIS_MS);

    expect(screen.getByText('বিশ্লেষণ ফোনে রাখা যায়নি')).toBeOnTheScreen();
  });
});

describe('consent', () => {
  test('names the provider and its retention', async () => {
    await analyzePdf({ reader: 'gemini' });

    expect(screen.getByText(/Google সেগুলো ৫৫ দিন পর্যন্ত রাখতে পারে/)).toBeOnTheScreen();
  });

  test('is asked once', async () => {
    const { deedAnalyzer } = await analyzePdf({ reader: 'gemini', responseName: 'internal_error' });

    await pressButtons('রাজি আছি, পাঠান', RETRY);

    expect(deedAnalyzer.analyzeDeed).toHaveBeenCalledTimes(2);
  });

  test('is asked again after it is withdrawn', async () => {
    await analyzePdf({ reader: 'gemini', responseName: 'internal_error' });
    await pressButtons('রাজি আছি, পাঠান', BACK, BACK);

    await pressButtons('সেটিংস', /^গোপনীয়তা/, 'সম্মতি ফিরিয়ে নিন');
    await pressButtons(BACK, BACK, 'ইতিহাস', RETRY);

    expect(screen.getByText('দলিলটি Google-এ পাঠাবেন?')).toBeOnTheScreen();
  });
});

describe('Privacy', () => {
  async function openPrivacy(analyzerOptions) {
    await renderApp(createTestAdapters({ deedAnalyzer: createFakeAnalyzer(analyzerOptions) }));
    await pressButtons('সেটিংস', /^গোপনীয়তা/);
  }

  test.each([
    ['ocr', 'অন্য কারও কাছে যায় না'],
    ['gemini', /Google .* ৫৫ দিন পর্যন্ত রাখতে পারে/],
  ])('follows /info for the reader %s', async (reader, expectedText) => {
    await openPrivacy({ reader });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['delayed', 'দলিল কোথায় পড়া হয়, জেনে নেওয়া হচ্ছে'],
    ['relay_unreachable', 'দলিল কোথায় পড়া হয়, এখন জানা যায়নি'],
  ])('promises nothing about the relay while /info is %s', async (responseName, expectedText) => {
    await openPrivacy({ responseName });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText(/সার্ভার/)).toBeNull();
  });
});
