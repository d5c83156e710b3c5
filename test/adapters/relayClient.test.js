import { nativeRequests } from '../support/nativeNetworking.js';
import { createRelayClient } from '../../src/adapters/createRelayClient.js';

const RELAY_URL = 'https://relay.example';
const RELAY_INFO = { reader: 'ocr', supportsHandwriting: false, provider: null };
const PHOTOS = { sourceType: 'photos', fileUris: ['file:///a.jpg', 'file:///b.jpg'] };

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const advanceSeconds = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

/** Returns the native request, and getOutcome, which resolves with the body, the errorCode or 'pending'. */
async function observeCall(callPromise) {
  let outcome = 'pending';
  callPromise.then(
    (body) => (outcome = body),
    (error) => (outcome = error.errorCode),
  );
  await advanceSeconds(0);
  return { request: nativeRequests.at(-1), getOutcome: () => advanceSeconds(0).then(() => outcome) };
}

function requestInfo(relayUrl) {
  return observeCall(createRelayClient({ relayUrl }).getInfo({ signal: new AbortController().signal }));
}

function startUpload({
  deedDocument = PHOTOS,
  signal = new AbortController().signal,
  onUploadProgress = () => {},
} = {}) {
  const relayClient = createRelayClient({ relayUrl: RELAY_URL });
  return observeCall(relayClient.analyzeDeed(deedDocument, { signal, onUploadProgress }));
}

describe('the relay address', () => {
  test.each([
    ['https://relay.example', 'https://relay.example/info'],
    ['https://relay.example/deeds/', 'https://relay.example/deeds/info'],
    ['http://127.0.0.1:8787', 'http://127.0.0.1:8787/info'],
    ['http://localhost:8787', 'http://localhost:8787/info'],
  ])('%s is used', async (relayUrl, expectedUrl) => {
    const { request } = await requestInfo(relayUrl);

    expect(request.url).toBe(expectedUrl);
  });

  test.each([
    undefined,
    '',
    'relay.example',
    'http://relay.example',
    'http://localhost.example',
    'http://localhost@relay.example',
  ])('%s is refused without a request', async (relayUrl) => {
    const { getOutcome } = await requestInfo(relayUrl);

    expect(await getOutcome()).toBe('relay_not_configured');
    expect(nativeRequests).toEqual([]);
  });
});

describe('/info', () => {
  test('gives the reader and its provider', async () => {
    const { request, getOutcome } = await requestInfo(RELAY_URL);

    request.sendResponse(200, RELAY_INFO);

    expect(await getOutcome()).toEqual(RELAY_INFO);
  });

  test('fails when the response does not say who the provider is', async () => {
    const { request, getOutcome } = await requestInfo(RELAY_URL);

    request.sendResponse(200, { reader: 'gemini', supportsHandwriting: true });

    expect(await getOutcome()).toBe('relay_unreachable');
  });

  test('fails after 20 s without a response', async () => {
    const { getOutcome } = await requestInfo(RELAY_URL);

    await advanceSeconds(20);

    expect(await getOutcome()).toBe('relay_unreachable');
  });
});

describe('an upload', () => {
  test('posts sourceType and then the photos in order', async () => {
    const { request } = await startUpload();

    expect(request).toMatchObject({
      method: 'POST',
      url: 'https://relay.example/analyze',
      parts: [
        { fieldName: 'sourceType', string: 'photos' },
        { fieldName: 'files', uri: 'file:///a.jpg', type: 'image/jpeg' },
        { fieldName: 'files', uri: 'file:///b.jpg', type: 'image/jpeg' },
      ],
    });
  });

  test("does not send a PDF's own name", async () => {
    const { request } = await startUpload({ deedDocument: { sourceType: 'pdf', fileUris: ['file:///rahim.pdf'] } });

    expect(request.parts[1].headers).toEqual({
      'content-disposition': 'form-data; name="files"; filename="document.pdf"',
      'content-type': 'application/pdf',
    });
  });

  test('leaves Content-Type to the native module, which adds the boundary', async () => {
    const { request } = await startUpload();

    expect(Object.keys(request.headers)).toEqual(['accept']);
  });

  test('sets no native timeout, which Android applies to the whole call', async () => {
    const { request } = await startUpload();

    expect(request.timeoutMs).toBe(0);
  });

  test('reports the fraction sent', async () => {
    const onUploadProgress = jest.fn();
    const { request } = await startUpload({ onUploadProgress });

    request.reportProgress(250, 1000);

    expect(onUploadProgress).toHaveBeenCalledWith(0.25);
  });

  test('is aborted by its signal', async () => {
    const controller = new AbortController();
    const { request } = await startUpload({ signal: controller.signal });

    controller.abort();

    expect(request.isAborted).toBe(true);
  });

  test('succeeds when it is steady for 160 s', async () => {
    const { request, getOutcome } = await startUpload();

    for (let second = 10; second <= 160; second += 10) {
      await advanceSeconds(10);
      request.reportProgress(second, 160);
    }
    request.sendResponse(200, { deedType: 'সাফ কবলা' });

    expect(await getOutcome()).toEqual({ deedType: 'সাফ কবলা' });
  });

  test.each([
    [500, 44, 'pending'],
    [500, 45, 'upload_stalled'],
    [1000, 89, 'pending'],
    [1000, 90, 'request_timeout'],
  ])('with %i of 1000 bytes sent and %i s of silence is %s', async (sentByteCount, seconds, expectedOutcome) => {
    const { request, getOutcome } = await startUpload();
    await advanceSeconds(30);
    request.reportProgress(sentByteCount, 1000);

    await advanceSeconds(seconds);

    expect(await getOutcome()).toBe(expectedOutcome);
  });

  test('is aborted when it stalls', async () => {
    const { request } = await startUpload();

    await advanceSeconds(45);

    expect(request.isAborted).toBe(true);
  });

  test('fails as relay_unreachable when the connection breaks', async () => {
    const { request, getOutcome } = await startUpload();

    request.failConnection();

    expect(await getOutcome()).toBe('relay_unreachable');
  });

  test.each([
    [422, { errorCode: 'multiple_deeds', message: '' }, 'multiple_deeds'],
    [422, { errorCode: 'code_of_a_newer_relay', message: '' }, 'invalid_request'],
    [413, '<html>', 'upload_too_large'],
    [429, '<html>', 'rate_limited'],
    [502, '<html>', 'internal_error'],
    [503, '', 'relay_busy'],
    [504, '', 'reader_timeout'],
  ])('with status %i and body %j fails as %s', async (status, body, expectedErrorCode) => {
    const { request, getOutcome } = await startUpload();

    request.sendResponse(status, body);

    expect(await getOutcome()).toBe(expectedErrorCode);
  });
});
