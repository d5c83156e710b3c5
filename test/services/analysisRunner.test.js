import { AnalysisError } from '../../src/models/errorCodes.js';
import { ANALYSIS_ID, createRelayResponse, startWithPhotos } from '../support/captureServices.js';
import { createLand } from '../support/transcriptBuilders.js';

const GOOGLE = { name: 'Google', retentionDays: 55 };

test('marks an analysis done when its response validates', async () => {
  const { analysisRunner, getAnalysis } = await startWithPhotos();

  await analysisRunner.startAnalysis(ANALYSIS_ID);

  expect(getAnalysis()).toMatchObject({ status: 'done', errorCode: null, result: { deedNumber: '4736' } });
});

test('keeps the reading as originalTranscript', async () => {
  const { analysisRunner, analyzeDeed, getAnalysis } = await startWithPhotos();
  analyzeDeed.mockResolvedValue(createRelayResponse({ deedNumber: '৭৭' }));

  await analysisRunner.startAnalysis(ANALYSIS_ID);

  expect(getAnalysis().originalTranscript.deedNumber.text).toBe('৭৭');
});

test("converts an area by the analysis's katha and not the relay's", async () => {
  const { analysisRunner, analyzeDeed, draftEditor, settingsRepository, getAnalysis } = await startWithPhotos();
  settingsRepository.updateSettings({ kathaSqft: 871.2 });
  await draftEditor.pickPhotos('analysis-2');
  analyzeDeed.mockResolvedValue(createRelayResponse({ lands: [createLand({ transferredArea: '৩ কাঠা' })] }));

  await analysisRunner.startAnalysis('analysis-2');

  expect(getAnalysis('analysis-2').result.lands[0].amountDecimal).toBeCloseTo(6, 9);
});

test('sends the pages in their order', async () => {
  const { analysisRunner, analyzeDeed, draftEditor, disk } = await startWithPhotos();
  draftEditor.movePage(ANALYSIS_ID, 2, 0);

  await analysisRunner.startAnalysis(ANALYSIS_ID);

  const [{ fileUris }] = analyzeDeed.mock.lastCall;
  expect(fileUris.map((uri) => disk.readFile(uri).content)).toEqual(['image 3', 'image 1', 'image 2']);
});

test('waits for the pages that are still being imported', async () => {
  const { analysisRunner, analyzeDeed, draftEditor } = await startWithPhotos();

  await Promise.all([draftEditor.pickPhotos(ANALYSIS_ID), analysisRunner.startAnalysis(ANALYSIS_ID)]);

  expect(analyzeDeed.mock.lastCall[0].fileUris).toHaveLength(6);
});

test('marks a document that is not a deed done, with its pages', async () => {
  const { analysisRunner, getAnalysis } = await startWithPhotos({ responseName: 'not_a_deed' });

  await analysisRunner.startAnalysis(ANALYSIS_ID);

  expect(getAnalysis()).toMatchObject({ status: 'done', pageCount: 3, result: { deedType: 'not_a_deed' } });
});

describe('a failure', () => {
  test.each(['request_timeout', 'relay_busy', 'unreadable_document', 'internal_error'])(
    'with %s marks the analysis failed after one request',
    async (errorCode) => {
      const { analysisRunner, analyzeDeed, getAnalysis } = await startWithPhotos({ responseName: errorCode });

      await analysisRunner.startAnalysis(ANALYSIS_ID);

      expect(getAnalysis()).toMatchObject({ status: 'failed', errorCode, pageCount: 3 });
      expect(analyzeDeed).toHaveBeenCalledTimes(1);
    },
  );

  test('is cleared by a retry that succeeds', async () => {
    const { analysisRunner, analyzeDeed, getAnalysis } = await startWithPhotos();
    analyzeDeed.mockRejectedValueOnce(new AnalysisError('internal_error', 'status 500'));
    await analysisRunner.startAnalysis(ANALYSIS_ID);

    await analysisRunner.startAnalysis(ANALYSIS_ID);

    expect(getAnalysis()).toMatchObject({ status: 'done', errorCode: null });
  });

  test('that is a defect is thrown, and the analysis returns to draft', async () => {
    const { analysisRunner, analyzeDeed, getAnalysis } = await startWithPhotos();
    analyzeDeed.mockRejectedValue(new TypeError('a defect'));

    await expect(analysisRunner.startAnalysis(ANALYSIS_ID)).rejects.toThrow('a defect');
    expect(getAnalysis().status).toBe('draft');
  });
});

describe('the one retry', () => {
  test('follows a response that fails validation', async () => {
    const { analysisRunner, analyzeDeed } = await startWithPhotos();
    analyzeDeed.mockResolvedValueOnce({ ...createRelayResponse(), lands: null });

    expect(await analysisRunner.startAnalysis(ANALYSIS_ID)).toEqual({ type: 'done' });
    expect(analyzeDeed).toHaveBeenCalledTimes(2);
  });

  test.each([
    ['malformed', 'invalid_response'],
    ['invalid_reader_output', 'invalid_reader_output'],
  ])('is the last request after a second %s response', async (responseName, errorCode) => {
    const { analysisRunner, analyzeDeed, getAnalysis } = await startWithPhotos({ responseName });

    await analysisRunner.startAnalysis(ANALYSIS_ID);

    expect(getAnalysis()).toMatchObject({ status: 'failed', errorCode });
    expect(analyzeDeed).toHaveBeenCalledTimes(2);
  });
});

describe('an offline phone', () => {
  test('keeps the analysis as a draft', async () => {
    const { analysisRunner, device, getAnalysis } = await startWithPhotos();
    device.isOffline = true;

    await analysisRunner.startAnalysis(ANALYSIS_ID);

    expect(getAnalysis()).toMatchObject({ status: 'draft', errorCode: 'offline' });
  });

  test('is recognised when the network is lost during the upload', async () => {
    const { analysisRunner, analyzeDeed, device, getAnalysis } = await startWithPhotos();
    analyzeDeed.mockImplementation(async () => {
      device.isOffline = true;
      throw new AnalysisError('relay_unreachable', 'code ERR_NETWORK');
    });

    await analysisRunner.startAnalysis(ANALYSIS_ID);

    expect(getAnalysis()).toMatchObject({ status: 'draft', errorCode: 'offline' });
  });

  test('is not reported while the phone has a network', async () => {
    const { analysisRunner, getAnalysis } = await startWithPhotos({ responseName: 'relay_unreachable' });

    await analysisRunner.startAnalysis(ANALYSIS_ID);

    expect(getAnalysis()).toMatchObject({ status: 'failed', errorCode: 'relay_unreachable' });
  });
});

describe('consent', () => {
  test('nothing is sent when /info fails', async () => {
    const { analysisRunner, analyzeDeed } = await startWithPhotos({ responseName: 'relay_unreachable' });

    await analysisRunner.startAnalysis(ANALYSIS_ID);

    expect(analyzeDeed).not.toHaveBeenCalled();
  });

  test.each([
    ['no provider', null],
    ['another provider', { ...GOOGLE, name: 'Other' }],
    ['a shorter retention', { ...GOOGLE, retentionDays: 30 }],
  ])('nothing is sent to a provider when the user agreed to %s', async (_, consentedProvider) => {
    const { analysisRunner, analyzeDeed, settingsRepository } = await startWithPhotos({ reader: 'gemini' });
    settingsRepository.updateSettings({ consentedProvider });

    expect(await analysisRunner.startAnalysis(ANALYSIS_ID)).toEqual({ type: 'consent_required', provider: GOOGLE });
    expect(analyzeDeed).not.toHaveBeenCalled();
  });

  test('the analysis is a draft while the question is open', async () => {
    const { analysisRunner, getAnalysis } = await startWithPhotos({ reader: 'gemini' });

    await analysisRunner.startAnalysis(ANALYSIS_ID);

    expect(getAnalysis().status).toBe('draft');
  });

  test('a provider to which the user agreed needs no second question', async () => {
    const { analysisRunner, settingsRepository } = await startWithPhotos({ reader: 'gemini' });
    settingsRepository.updateSettings({ consentedProvider: GOOGLE });

    expect(await analysisRunner.startAnalysis(ANALYSIS_ID)).toEqual({ type: 'done' });
  });
});
