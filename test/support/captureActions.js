import { createFakeAnalyzer } from '../../dev/standIns/createFakeAnalyzer.js';
import { pressButton, pressButtons, renderApp } from './appActions.js';
import { createTestAdapters } from './createTestAdapters.js';

export const SHUTTER = 'এই পাতার ছবি তুলুন';
export const CAMERA_DENIED = { deviceState: { hasCameraPermission: false } };

/** Opens Source on a phone with this deviceState, and returns the adapters. The other options are the fake analyzer's. */
export async function openSource({ deviceState, ...analyzerOptions } = {}) {
  const adapters = createTestAdapters({ deedAnalyzer: createFakeAnalyzer(analyzerOptions) });
  jest.spyOn(adapters.deedAnalyzer, 'analyzeDeed');
  Object.assign(adapters.device, deviceState);
  await renderApp(adapters);
  await pressButton('দলিল বিশ্লেষণ');
  return adapters;
}

export const pickPdf = () => pressButtons('PDF / ছবি বাছুন', 'PDF ফাইল');
export const pickPhotos = () => pressButtons('PDF / ছবি বাছুন', 'গ্যালারির ছবি');

/** Picks a three-page PDF and presses Analyse. Takes the options of openSource. */
export async function analyzePdf(options) {
  const adapters = await openSource(options);
  await pickPdf();
  await pressButton('বিশ্লেষণ করুন');
  return adapters;
}
