import { act, screen } from '@testing-library/react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { SAMPLE_CALCULATIONS } from '../../dev/samples/sampleCalculations.js';
import { SAMPLE_TRANSCRIPTS } from '../../dev/samples/sampleTranscripts.js';
import { simulateFullStorage } from '../../dev/standIns/simulateFullStorage.js';
import { fillField, pressButton, renderApp } from '../support/appActions.js';
import { createAdaptersWithRecords, createTestAdapters } from '../support/createTestAdapters.js';
import { buildCalcRecord, buildDoneAnalysis, buildDraft } from '../support/recordBuilders.js';

const SEARCH_LABEL = 'নাম, দাগ বা খতিয়ান খুঁজুন';
const RECORD_TITLE = /^(বাবার দলিল|উত্তর ভিটা|বিলের জমি|দাদার অংশ)$/; // the titles of RECORDS

const [RECTANGLE, CONVERSION, SHARE] = SAMPLE_CALCULATIONS;
const RECORDS = [
  buildDoneAnalysis(SAMPLE_TRANSCRIPTS.complete, { title: 'বাবার দলিল', createdAt: '2026-01-10T05:00:00.000Z' }),
  { ...RECTANGLE, id: 'rectangle', createdAt: '2026-01-10T04:00:00.000Z' },
  { ...CONVERSION, id: 'conversion', createdAt: '2026-01-09T04:00:00.000Z' },
  { ...SHARE, id: 'share', createdAt: '2026-01-01T19:00:00.000Z' },
];

async function openHistory(adapters = createAdaptersWithRecords(RECORDS)) {
  await renderApp(adapters);
  await pressButton('ইতিহাস');
  return adapters;
}

const listTexts = (elements) => elements.map((element) => element.props.children);
const listTitles = () => listTexts(screen.queryAllByText(RECORD_TITLE));

beforeEach(() => jest.setSystemTime(new Date('2026-01-10T06:00:00.000Z')));

describe('Home', () => {
  test('shows the last three records', async () => {
    await renderApp(createAdaptersWithRecords(RECORDS));

    expect(listTitles()).toEqual(['বাবার দলিল', 'উত্তর ভিটা', 'বিলের জমি']);
  });

  test('says when the stored settings could not be read', async () => {
    const adapters = createTestAdapters();
    adapters.settingsStore.setString('settings', '{');

    await renderApp(adapters);

    expect(screen.getByText('আপনার সেটিংস পড়া যায়নি')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  test('says how to start when it is empty', async () => {
    await openHistory(createTestAdapters());

    expect(screen.getByRole('button', { name: 'কাজ শুরু করুন' })).toBeOnTheScreen();
  });

  test('has one heading for each day, newest first', async () => {
    await openHistory();

    expect(listTexts(screen.getAllByRole('heading'))).toEqual(['ইতিহাস', 'আজ', 'গতকাল', '২ জানুয়ারি ২০২৬']);
  });

  test('renders only the first rows of a long history', async () => {
    const records = Array.from({ length: 200 }, (_, index) => buildCalcRecord({ id: `calculation-${index}` }));

    await openHistory(createAdaptersWithRecords(records));

    expect(listTitles().length).toBeLessThan(20);
  });

  test.each([
    ['দলিল', 'বাবার দলিল'],
    ['জমির মাপ', 'উত্তর ভিটা'],
    ['রূপান্তর', 'বিলের জমি'],
    ['আনা-গন্ডা', 'দাদার অংশ'],
  ])('the filter %s leaves %s', async (filterLabel, expectedTitle) => {
    await openHistory();

    await pressButton(filterLabel);

    expect(listTitles()).toEqual([expectedTitle]);
  });

  test('finds a deed by a dag typed in Latin digits', async () => {
    await openHistory();

    await fillField(SEARCH_LABEL, '956');

    expect(listTitles()).toEqual(['বাবার দলিল']);
  });

  test('offers to show everything when nothing matches', async () => {
    await openHistory();
    await fillField(SEARCH_LABEL, '৭৭৭');

    await pressButton('সব কাজ দেখুন');

    expect(listTitles()).toHaveLength(4);
  });

  test('retries a failed analysis', async () => {
    const adapters = createAdaptersWithRecords([buildDraft({ status: 'failed', errorCode: 'internal_error' })]);
    await adapters.fileStore.importFile('analysis-1', 'page-1.jpg', 'sample-page');
    await openHistory(adapters);

    await pressButton('আবার চেষ্টা করুন');

    expect(screen.getByText('সহজ কথায়')).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  test('a swipe asks for confirmation', async () => {
    await openHistory(createAdaptersWithRecords([buildCalcRecord()]));

    // The gesture itself runs on the UI thread, and is covered by the browser test.
    act(() => screen.UNSAFE_getByType(Swipeable).props.onSwipeableOpen());

    expect(screen.getByText('মুছে ফেলবেন?')).toBeOnTheScreen();
  });

  test('removes only the confirmed record', async () => {
    await openHistory();

    await pressButton('মুছুন: বিলের জমি');
    await pressButton('হ্যাঁ, মুছুন');

    expect(listTitles()).toEqual(['বাবার দলিল', 'উত্তর ভিটা', 'দাদার অংশ']);
  });

  test('keeps the record when the user declines', async () => {
    await openHistory();

    await pressButton('মুছুন: বিলের জমি');
    await pressButton('না, থাক');

    expect(listTitles()).toHaveLength(4);
  });

  test('reports a failed write', async () => {
    simulateFullStorage(await openHistory());

    await pressButton('মুছুন: বিলের জমি');
    await pressButton('হ্যাঁ, মুছুন');

    expect(screen.getByRole('alert')).toHaveTextContent('ফোনে তথ্য রাখা যায়নি', { exact: false });
  });
});

describe('unreadable data', () => {
  test('a corrupt record is listed next to the valid ones', async () => {
    const adapters = createAdaptersWithRecords(RECORDS);
    adapters.historyStore.setString('record:corrupt', '{');

    await openHistory(adapters);

    expect(screen.getByText('এই কাজটি খোলা যাচ্ছে না')).toBeOnTheScreen();
    expect(listTitles()).toHaveLength(4);
  });

  test('a store from a newer version asks for an update', async () => {
    const adapters = createAdaptersWithRecords(RECORDS);
    adapters.historyStore.setString('schemaVersion', '2');

    await openHistory(adapters);

    expect(screen.getByText('অ্যাপটি আপডেট করুন')).toBeOnTheScreen();
  });
});

describe('a record whose screen fails', () => {
  /** Opens a draft whose screen throws while it renders. */
  async function openFailingScreen() {
    const adapters = createAdaptersWithRecords([buildDraft({ title: 'বাবার দলিল' })]);
    adapters.fileStore.getFileSize = () => {
      throw new Error('getFileSize failed');
    };
    await renderApp(adapters);
    await pressButton(/বাবার দলিল/);
  }

  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => console.error.mockRestore());

  test('an error in a screen shows a Bangla message', async () => {
    await openFailingScreen();

    expect(screen.getByRole('heading', { name: 'একটি সমস্যা হয়েছে' })).toBeOnTheScreen();
  });

  test('the way back from an error leads to Home, with the history intact', async () => {
    await openFailingScreen();

    await pressButton('শুরুতে ফিরে যান');

    expect(screen.getByText('বাবার দলিল')).toBeOnTheScreen();
  });
});
