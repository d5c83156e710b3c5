import { writeCacheFile } from '../support/mockDeviceLibraries.js';
import { nativeRequests } from '../support/nativeNetworking.js';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Camera, CameraView as ExpoCameraView } from 'expo-camera';
import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { useKeepAwake } from 'expo-keep-awake';
import { createRef } from 'react';
import { Linking, NativeModules, Platform, Share } from 'react-native';
import Pdf from 'react-native-pdf';
import { createPhoneAdapters } from '../../src/adapters/createPhoneAdapters.js';
import { createServices } from '../../src/services/createServices.js';
import { createRelayResponse } from '../support/captureServices.js';

const CANCELLED_RESULT = { canceled: true, assets: null };

const adapters = createPhoneAdapters({ relayUrl: 'https://relay.example' });
const createPickerResult = (...uris) => ({ canceled: false, assets: uris.map((uri) => ({ uri })) });

test('from startup to a stored result, the app contacts only the relay', async () => {
  const { draftEditor, analysisRunner } = createServices(adapters);
  const photoUri = writeCacheFile('ImagePicker/photo.jpg', { width: 3000, height: 4000 });
  launchImageLibraryAsync.mockResolvedValueOnce(createPickerResult(photoUri));
  await draftEditor.pickPhotos('analysis-1');

  const outcomePromise = analysisRunner.startAnalysis('analysis-1');
  await waitFor(() =>
    nativeRequests[0].sendResponse(200, { reader: 'ocr', supportsHandwriting: false, provider: null }),
  );
  await waitFor(() => nativeRequests[1].sendResponse(200, createRelayResponse()));

  expect(await outcomePromise).toEqual({ type: 'done' });
  expect(nativeRequests.map(({ url }) => url)).toEqual(['https://relay.example/info', 'https://relay.example/analyze']);
});

test.each([
  ['none', true],
  ['cellular', false],
  ['unknown', false],
])('with network type %s, isOffline is %s', async (type, expectedValue) => {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type, isConnected: type === 'cellular' });

  expect(await adapters.network.isOffline()).toBe(expectedValue);
});

describe('the camera', () => {
  const { CameraView } = adapters.camera;
  const getNativeProps = () => screen.root.props;

  test.each([
    ['requestPermission', 'requestCameraPermissionsAsync', false],
    ['hasPermission', 'getCameraPermissionsAsync', true],
  ])('%s returns the result of %s', async (methodName, libraryMethodName, isGranted) => {
    jest.spyOn(Camera, libraryMethodName).mockResolvedValueOnce({ granted: isGranted });

    expect(await adapters.camera[methodName]()).toBe(isGranted);
  });

  test('asks for a picture size that the platform accepts', () => {
    render(<CameraView />);

    expect(getNativeProps().pictureSize).toBe(Platform.select({ android: '3264x2448', ios: 'Photo' }));
  });

  test('turns the torch on', () => {
    render(<CameraView isTorchOn />);

    expect(getNativeProps().enableTorch).toBe(true);
  });

  test('reports when it is ready', () => {
    const onReady = jest.fn();
    render(<CameraView onReady={onReady} />);

    getNativeProps().onCameraReady();

    expect(onReady).toHaveBeenCalledTimes(1);
  });

  test("gives a picture's URI", async () => {
    jest.spyOn(ExpoCameraView.prototype, 'takePictureAsync').mockResolvedValueOnce({ uri: 'file:///picture.jpg' });
    const cameraRef = createRef();
    render(<CameraView ref={cameraRef} />);

    expect(await cameraRef.current.takePicture()).toBe('file:///picture.jpg');
  });
});

describe('the image picker', () => {
  test('asks for at most maxCount images, in the order chosen', async () => {
    launchImageLibraryAsync.mockResolvedValueOnce(createPickerResult('file:///a.jpg'));

    await adapters.imagePicker.pickImages(7);

    expect(launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: 7,
    });
  });

  test('gives no images when it is cancelled', async () => {
    launchImageLibraryAsync.mockResolvedValueOnce(CANCELLED_RESULT);

    expect(await adapters.imagePicker.pickImages(10)).toEqual([]);
  });

  test.each([
    [createPickerResult('file:///b.jpg', 'file:///a.jpg'), ['file:///b.jpg', 'file:///a.jpg']],
    [{ code: 'ERR_FAILED_TO_READ_FILE', message: '' }, []],
    [null, []],
  ])('reads the pending result %j', async (pendingResult, expectedUris) => {
    getPendingResultAsync.mockResolvedValueOnce(pendingResult);

    expect(await adapters.imagePicker.getPendingImages()).toEqual(expectedUris);
  });
});

describe('the document picker', () => {
  const inboxCopy = new File('file:///mock/tmp/com.sholoana.app-Inbox/deed.pdf');

  function pickSamplePdf() {
    inboxCopy.create({ intermediates: true, overwrite: true });
    getDocumentAsync.mockResolvedValueOnce(createPickerResult(writeCacheFile('DocumentPicker/1.pdf', '%PDF-1.7')));
    return adapters.documentPicker.pickPdf();
  }

  test('measures a PDF whose provider reports no size', async () => {
    expect(await pickSamplePdf()).toEqual({ uri: 'file:///mock/cache/DocumentPicker/1.pdf', byteCount: 8 });
  });

  test('deletes the second copy that only iOS makes', async () => {
    await pickSamplePdf();

    expect(inboxCopy.exists).toBe(Platform.select({ ios: false, android: true }));
  });

  test('gives null when it is cancelled', async () => {
    getDocumentAsync.mockResolvedValueOnce(CANCELLED_RESULT);

    expect(await adapters.documentPicker.pickPdf()).toBeNull();
  });
});

describe('the PDF view', () => {
  const { PdfView } = adapters;

  async function renderNativePdf(props) {
    render(<PdfView uri="file:///mock/My%20Deeds/deed.pdf" {...props} />);
    await act(async () => {});
    return screen.UNSAFE_getByType('RNPDFPdfView');
  }

  test('opens the local file at the page', async () => {
    const nativeView = await renderNativePdf({ pageNumber: 2 });

    expect(nativeView.props).toMatchObject({ path: '/mock/My Deeds/deed.pdf', page: 2, singlePage: false });
  });

  test.each([
    ['loadComplete|31|595|842|[]', 'onLoad', 31],
    ['pageChanged|2|3', 'onPageChange', 2],
    ['error|Password required or incorrect password.', 'onError', 'pdf_encrypted'],
    ['error|Load pdf failed. path=/mock/deed.pdf', 'onError', 'file_corrupt'],
  ])('turns the native message %s into %s(%s)', async (message, callbackName, expectedValue) => {
    const callback = jest.fn();

    fireEvent(await renderNativePdf({ [callbackName]: callback }), 'change', { nativeEvent: { message } });

    expect(callback.mock.calls).toEqual([[expectedValue]]);
  });

  test('turns pages by a command, which does not reload the file', async () => {
    const setPage = jest.spyOn(Pdf.prototype, 'setPage').mockReturnValueOnce();
    const pdfRef = createRef();
    await renderNativePdf({ ref: pdfRef });

    pdfRef.current.showPage(3);

    expect(setPage).toHaveBeenCalledWith(3);
  });
});

test('copyText puts the text on the clipboard', async () => {
  await adapters.clipboard.copyText('দাগ ২৬২');

  expect(setStringAsync).toHaveBeenCalledWith('দাগ ২৬২');
});

test("shareText opens the system's share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: 'sharedAction' });

  await adapters.shareSheet.shareText('দাগ ২৬২');

  expect(share).toHaveBeenCalledWith({ message: 'দাগ ২৬২' });
});

test("openSettings opens the app's page in system settings", async () => {
  await adapters.linking.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('KeepAwake tolerates a destroyed activity', () => {
  render(<adapters.KeepAwake />);

  expect(useKeepAwake).toHaveBeenCalledWith(undefined, { suppressDeactivateWarnings: true });
});
