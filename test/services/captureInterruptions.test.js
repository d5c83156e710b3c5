import { simulateFullStorage } from '../../dev/standIns/simulateFullStorage.js';
import {
  ANALYSIS_ID,
  createRelayResponse,
  pauseNextCall,
  startServices,
  startWithPhotos,
  waitForPendingWork,
} from '../support/captureServices.js';
import { buildCalcRecord, buildDraft } from '../support/recordBuilders.js';

const THREE_PAGES = ['image 1', 'image 2', 'image 3'];
const IMPORT_STEPS = [
  ['imagePicker', 'pickImages'],
  ['imageEditor', 'encodePage'],
  ['fileStore', 'importFile'],
];
const ANALYSIS_STEPS = [
  ['network', 'isOffline'],
  ['deedAnalyzer', 'getInfo'],
  ['deedAnalyzer', 'analyzeDeed'],
];

/** Starts an operation that never continues past the step, and returns the services of the next startup. */
async function restartDuring(adapters, [adapterName, methodName], startOperation) {
  pauseNextCall(adapters[adapterName], methodName);
  startOperation();
  await waitForPendingWork();
  const services = startServices(adapters);
  await waitForPendingWork();
  return services;
}

/** Starts an analysis whose response waits for deliverResponse, which resolves with the outcome. */
async function startDelayedAnalysis(response = createRelayResponse()) {
  const services = await startWithPhotos();
  services.analyzeDeed.mockResolvedValueOnce(response);
  const resumeRequest = pauseNextCall(services.adapters.deedAnalyzer, 'analyzeDeed');
  const outcomePromise = services.analysisRunner.startAnalysis(ANALYSIS_ID);
  await waitForPendingWork();

  function deliverResponse() {
    resumeRequest();
    return outcomePromise;
  }

  return { ...services, deliverResponse, signal: services.analyzeDeed.mock.lastCall[1].signal };
}

describe('when the app is killed', () => {
  test.each(IMPORT_STEPS)('after %s.%s of the first page, nothing is left behind', async (...step) => {
    const { adapters, draftEditor, disk } = startServices();

    const { historyRepository } = await restartDuring(adapters, step, () => draftEditor.pickPhotos(ANALYSIS_ID));

    expect([...historyRepository.listEntries(), ...disk.listStoredPaths(), ...disk.listTemporaryPaths()]).toEqual([]);
  });

  test.each(IMPORT_STEPS)('after %s.%s of a later page, the earlier pages stay', async (...step) => {
    const { adapters, draftEditor } = await startWithPhotos();

    const { readPages } = await restartDuring(adapters, step, () => draftEditor.pickPhotos(ANALYSIS_ID));

    expect(readPages()).toEqual(THREE_PAGES);
  });

  test.each(IMPORT_STEPS.slice(1))('after %s.%s of a rotation, the page stays as it was', async (...step) => {
    const { adapters, draftEditor, getAnalysis } = await startWithPhotos();
    const [filePath] = getAnalysis().filePaths;

    const { readPages } = await restartDuring(adapters, step, () => draftEditor.rotatePage(ANALYSIS_ID, filePath));

    expect(readPages()).toEqual(THREE_PAGES);
  });

  test.each([
    ['documentPicker', 'pickPdf'],
    ['fileStore', 'importFile'],
  ])('after %s.%s of a PDF, no copy is left behind', async (...step) => {
    const { adapters, draftEditor, disk } = startServices();

    await restartDuring(adapters, step, () => draftEditor.pickPdf(ANALYSIS_ID, async () => 3));

    expect([...disk.listStoredPaths(), ...disk.listTemporaryPaths()]).toEqual([]);
  });

  test.each(ANALYSIS_STEPS)('after %s.%s of an analysis, it is a draft again', async (...step) => {
    const { adapters, analysisRunner } = await startWithPhotos();

    const { getAnalysis } = await restartDuring(adapters, step, () => analysisRunner.startAnalysis(ANALYSIS_ID));

    expect(getAnalysis()).toMatchObject({ status: 'draft', pageCount: 3 });
  });
});

describe('when Android destroys the activity behind the picker', () => {
  function restartBehindPicker({ adapters, device, draftEditor }, analysisId) {
    return restartDuring(adapters, ['imagePicker', 'pickImages'], () => {
      draftEditor.pickPhotos(analysisId);
      device.pendingImages = [{ content: 'pending image' }];
    });
  }

  test('the picked photos start their draft at the next startup', async () => {
    const { readPages } = await restartBehindPicker(startServices(), ANALYSIS_ID);

    expect(readPages()).toEqual(['pending image']);
  });

  test('the picked photos join the draft that opened the picker, and not a newer one', async () => {
    const services = startServices();
    const laterTime = '2026-01-02T06:00:00.000Z';
    services.historyRepository.saveRecord(buildDraft({ id: 'older' }));
    services.historyRepository.saveRecord(buildDraft({ id: 'newer', createdAt: laterTime, updatedAt: laterTime }));

    const { getAnalysis } = await restartBehindPicker(services, 'older');

    expect([getAnalysis('older').pageCount, getAnalysis('newer').pageCount]).toEqual([2, 1]);
  });
});

describe('during an analysis', () => {
  test('its status is processing', async () => {
    const { getAnalysis } = await startDelayedAnalysis();

    expect(getAnalysis().status).toBe('processing');
  });

  test.each([
    ['Cancel', ({ analysisRunner }) => analysisRunner.cancelAnalysis(ANALYSIS_ID)],
    ['Delete', ({ historyRepository }) => historyRepository.deleteRecord(ANALYSIS_ID)],
    ['Delete all history', ({ historyRepository }) => historyRepository.deleteAllRecords()],
  ])('%s aborts the request', async (_, stopAnalysis) => {
    const services = await startDelayedAnalysis();

    stopAnalysis(services);

    expect(services.signal.aborted).toBe(true);
  });

  test('a response after Cancel leaves a draft', async () => {
    const { analysisRunner, deliverResponse, getAnalysis } = await startDelayedAnalysis();

    analysisRunner.cancelAnalysis(ANALYSIS_ID);
    await deliverResponse();

    expect(getAnalysis()).toMatchObject({ status: 'draft', result: null });
  });

  test('an invalid response after Cancel is not retried', async () => {
    const { analysisRunner, analyzeDeed, deliverResponse } = await startDelayedAnalysis('{');

    analysisRunner.cancelAnalysis(ANALYSIS_ID);

    expect(await deliverResponse()).toEqual({ type: 'cancelled' });
    expect(analyzeDeed).toHaveBeenCalledTimes(1);
  });

  test("a cancelled request's response does not replace a later result", async () => {
    const { analysisRunner, deliverResponse, getAnalysis } = await startDelayedAnalysis();
    analysisRunner.cancelAnalysis(ANALYSIS_ID);
    await analysisRunner.startAnalysis(ANALYSIS_ID);

    await deliverResponse();

    expect(getAnalysis().result.deedNumber).toBe('4736');
  });

  test('a response after Delete does not restore the record', async () => {
    const { historyRepository, deliverResponse } = await startDelayedAnalysis();

    historyRepository.deleteRecord(ANALYSIS_ID);
    await deliverResponse();

    expect(historyRepository.listEntries()).toEqual([]);
  });

  test('a saved calculation and the result are both stored', async () => {
    const { adapters, historyRepository, deliverResponse } = await startDelayedAnalysis();

    historyRepository.saveRecord(buildCalcRecord());
    await deliverResponse();

    expect(startServices(adapters).historyRepository.listEntries()).toMatchObject([
      { kind: 'analysis', overview: { status: 'done' } },
      { kind: 'convert' },
    ]);
  });

  test('a result that does not fit the disk is reported, and the pages stay', async () => {
    const { adapters, deliverResponse } = await startDelayedAnalysis();

    simulateFullStorage(adapters);

    expect(await deliverResponse()).toMatchObject({ type: 'failed', errorCode: 'write_failed' });
    expect(startServices(adapters).readPages()).toEqual(THREE_PAGES);
  });
});

test('a double tap sends one request', async () => {
  const { analysisRunner, analyzeDeed } = await startWithPhotos();

  await Promise.all([analysisRunner.startAnalysis(ANALYSIS_ID), analysisRunner.startAnalysis(ANALYSIS_ID)]);

  expect(analyzeDeed).toHaveBeenCalledTimes(1);
});

test('Cancel after the result leaves the analysis done', async () => {
  const { analysisRunner, getAnalysis } = await startWithPhotos();
  await analysisRunner.startAnalysis(ANALYSIS_ID);

  analysisRunner.cancelAnalysis(ANALYSIS_ID);

  expect(getAnalysis().status).toBe('done');
});

test("a draft's pages are uploaded after the container's path changes", async () => {
  const { adapters, analyzeDeed, disk } = await startWithPhotos();
  disk.moveContainer();

  await startServices(adapters).analysisRunner.startAnalysis(ANALYSIS_ID);

  expect(analyzeDeed.mock.lastCall[0].fileUris.map((uri) => disk.readFile(uri).content)).toEqual(THREE_PAGES);
});

test('a missing page file fails the analysis before any upload', async () => {
  const { adapters, analysisRunner, analyzeDeed, getAnalysis } = await startWithPhotos();
  adapters.fileStore.deleteFile(ANALYSIS_ID, getAnalysis().filePaths[1]);

  await analysisRunner.startAnalysis(ANALYSIS_ID);

  expect(getAnalysis()).toMatchObject({ status: 'failed', errorCode: 'file_missing' });
  expect(analyzeDeed).not.toHaveBeenCalled();
});
