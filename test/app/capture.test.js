import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { simulateFullStorage } from '../../dev/standIns/simulateFullStorage.js';
import { advanceTime, pressButton, pressButtons } from '../support/appActions.js';
import { CAMERA_DENIED, openSource, pickPdf, pickPhotos, SHUTTER } from '../support/captureActions.js';

const getButton = (name) => screen.getByRole('button', { name });

/** Presses Analyse, and returns the content of each uploaded page. */
async function uploadPages({ deedAnalyzer, device }) {
  await pressButton('বিশ্লেষণ করুন');
  return deedAnalyzer.analyzeDeed.mock.lastCall[0].fileUris.map((uri) => device.disk.readFile(uri).content);
}

describe('camera permission', () => {
  test('the explanation leaves when the user returns from settings with the permission', async () => {
    const { device } = await openSource(CAMERA_DENIED);
    await pressButton('ছবি তুলুন');
    const [, reportAppState] = AppState.addEventListener.mock.lastCall;

    device.hasCameraPermission = true;
    await act(() => reportAppState('active'));

    expect(screen.queryByText('ক্যামেরার অনুমতি লাগবে')).toBeNull();
  });
});

describe('Camera', () => {
  test('a double tap on the shutter takes one photo', async () => {
    await openSource();
    await pressButton('ছবি তুলুন');

    act(() => {
      fireEvent.press(getButton(SHUTTER));
      fireEvent.press(getButton(SHUTTER));
    });
    await advanceTime();

    expect(screen.getByText('১/১০')).toBeOnTheScreen();
  });

  test('the shutter stops at ten pages', async () => {
    await openSource({ deviceState: { pickedImages: Array(9).fill({ content: 'image' }) } });
    await pickPhotos();

    await pressButtons('ছবি তুলুন', SHUTTER);

    expect(getButton(SHUTTER)).toBeDisabled();
  });

  test('a failed capture says so', async () => {
    await openSource({ deviceState: { isCameraFailing: true } });

    await pressButtons('ছবি তুলুন', SHUTTER);

    expect(screen.getByText('ছবি তোলা যায়নি')).toBeOnTheScreen();
  });

  test('a camera that does not start says so', async () => {
    await openSource();
    await pressButton('ছবি তুলুন');

    fireEvent(screen.getByTestId('camera-view'), 'error');

    expect(screen.getByText('ক্যামেরা চালু হয়নি')).toBeOnTheScreen();
  });

  test('the torch turns on', async () => {
    await openSource();

    await pressButtons('ছবি তুলুন', 'আলো জ্বালান');

    expect(screen.getByTestId('camera-view')).toHaveProp('isTorchOn', true);
  });

  test('the camera works again after a look at the last photo', async () => {
    await openSource();

    await pressButtons('ছবি তুলুন', SHUTTER, 'শেষ ছবিটি দেখুন', 'ফিরে যান', SHUTTER);

    expect(screen.getByText('২/১০')).toBeOnTheScreen();
  });
});

describe('Source', () => {
  test('Analyse is disabled without a page', async () => {
    await openSource();

    expect(getButton('বিশ্লেষণ করুন')).toBeDisabled();
  });

  test.each([
    [
      ['আগে নিন', 'পরে নিন', 'পরে নিন'],
      ['image 1', 'image 3', 'image 2'],
    ],
    [['ঘোরান'], ['image 1', 'image 2 rotated', 'image 3']],
    [
      ['বাদ দিন', 'হ্যাঁ, মুছুন'],
      ['image 1', 'image 3'],
    ],
  ])('%j on the second page uploads %j', async (buttonNames, expectedPages) => {
    const adapters = await openSource({ responseName: 'internal_error' });
    await pickPhotos();

    await pressButtons('পাতা ২', ...buttonNames);

    expect(await uploadPages(adapters)).toEqual(expectedPages);
  });

  test('a dragged page is uploaded in its new position', async () => {
    const adapters = await openSource({ responseName: 'internal_error' });
    await pickPhotos();

    fireEvent(getButton('পাতা ৩'), 'dragEnd', { from: 2, to: 0 });
    await advanceTime();

    expect(await uploadPages(adapters)).toEqual(['image 3', 'image 1', 'image 2']);
  });

  test.each([
    [{ byteCount: 20_971_521 }, /PDF সর্বোচ্চ ২০ MB/],
    [{ pageCount: 31 }, /এতে ৩১টি পাতা আছে/],
    [{ errorCode: 'pdf_encrypted' }, 'PDF-এ পাসওয়ার্ড দেওয়া আছে'],
    [{ isStalled: true }, 'PDF খুলতে অনেক দেরি হচ্ছে'],
  ])('a PDF with %j is refused with its reason', async (pdfProperties, expectedText) => {
    await openSource({ deviceState: { pickedPdf: { byteCount: 1000, ...pdfProperties } } });

    await pickPdf();
    await advanceTime(20_000);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a full disk is reported', async () => {
    simulateFullStorage(await openSource());

    await pickPdf();

    expect(screen.getByText('পাতা রাখা যায়নি')).toBeOnTheScreen();
  });

  test('a draft reopens from Home with its pages', async () => {
    await openSource();
    await pickPhotos();

    await pressButtons('ফিরে যান', /নতুন দলিল/);

    expect(screen.getByText('পাতা ৩/১০')).toBeOnTheScreen();
  });
});

describe('Viewer', () => {
  test('opens at the selected photo', async () => {
    await openSource();
    await pickPhotos();

    await pressButtons('পাতা ২', 'দেখুন');

    expect(screen.getByText('পাতা ২/৩')).toBeOnTheScreen();
  });

  test("turns a PDF's page", async () => {
    await openSource();
    await pickPdf();

    await pressButtons('দেখুন', 'পরের পাতা');

    expect(screen.getByTestId('pdf-view')).toHaveProp('pageNumber', 2);
  });

  test('says when the file is missing', async () => {
    const { fileStore } = await openSource();
    await pickPdf();
    fileStore.deleteAllDirectories();

    await pressButton('দেখুন');

    expect(screen.getByText('ফাইলটি খোলা যাচ্ছে না')).toBeOnTheScreen();
  });
});
