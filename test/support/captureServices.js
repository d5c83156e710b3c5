import { createFakeAnalyzer } from '../../dev/standIns/createFakeAnalyzer.js';
import { DEFAULT_UNIT_STANDARDS } from '../../src/models/areaUnits.js';
import { buildDeedSummary } from '../../src/models/deed/buildDeedSummary.js';
import { createServices } from '../../src/services/createServices.js';
import { createTestAdapters } from './createTestAdapters.js';
import { createTranscript } from './transcriptBuilders.js';

export const ANALYSIS_ID = 'analysis-1';

export const waitForPendingWork = () => new Promise((resolve) => setImmediate(resolve));

export function createRelayResponse(transcriptOverrides) {
  return buildDeedSummary(createTranscript(transcriptOverrides), DEFAULT_UNIT_STANDARDS);
}

/** Starts the services on a phone in memory. Passing the same adapters again restarts the app. */
export function startServices(adapters = createTestAdapters()) {
  const services = createServices(adapters);
  const { device, fileStore } = adapters;
  const getAnalysis = (analysisId = ANALYSIS_ID) => services.historyRepository.getRecord(analysisId);

  /** Returns the content of each listed file, in page order. */
  function readPages(analysisId = ANALYSIS_ID) {
    const uris = getAnalysis(analysisId).filePaths.map((filePath) => fileStore.getFileUri(analysisId, filePath));
    return uris.map((uri) => device.disk.readFile(uri).content);
  }

  return { ...services, device, disk: device.disk, getAnalysis, readPages };
}

/** Starts the services with a draft of the photos "image 1" to "image 3". analyzeDeed is a mock function. */
export async function startWithPhotos(analyzerOptions) {
  const deedAnalyzer = createFakeAnalyzer(analyzerOptions);
  const analyzeDeed = jest.spyOn(deedAnalyzer, 'analyzeDeed');
  const services = startServices(createTestAdapters({ deedAnalyzer }));
  await services.draftEditor.pickPhotos(ANALYSIS_ID);
  return { ...services, analyzeDeed };
}

/** Makes the next call of an adapter's method wait after its effect, and returns the function that resumes it. */
export function pauseNextCall(adapter, methodName) {
  const callOriginal = adapter[methodName];
  let resumeCall;
  const resumePromise = new Promise((resolve) => {
    resumeCall = resolve;
  });
  adapter[methodName] = async (...parameters) => {
    adapter[methodName] = callOriginal;
    const value = await callOriginal(...parameters);
    await resumePromise;
    return value;
  };
  return resumeCall;
}
