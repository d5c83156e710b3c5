import { fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { advanceTime, fillField, pressButton, renderApp } from './appActions.js';
import { createAdaptersWithRecords } from './createTestAdapters.js';
import { buildDoneAnalysis } from './recordBuilders.js';
import { createLand, createSurveyNumber, createTranscript, createUncertainField } from './transcriptBuilders.js';

const HOME_ROW = /১ জানুয়ারি ২০২৬/; // সাফ কবলা · ৬.৫০০ শতাংশ · ১ জানুয়ারি ২০২৬

/** The deed's RS dag is 262. */
export const MISREAD_DAG = {
  lands: [createLand({ dags: [createSurveyNumber('আর.এস', createUncertainField('২৬৯'))] })],
};

/** Stores createTranscript(transcriptOverrides) as a finished analysis, opens it from Home, and returns the adapters. */
export async function openResult(transcriptOverrides, analysisOverrides) {
  const analysis = buildDoneAnalysis(createTranscript(transcriptOverrides), analysisOverrides);
  const adapters = createAdaptersWithRecords([analysis]);
  for (const filePath of analysis.filePaths) await adapters.fileStore.importFile(analysis.id, filePath, 'sample');

  await renderApp(adapters);
  await pressButton(HOME_ROW);
  return adapters;
}

/** Presses a button of the open sheet, where the screen behind it has one of the same name. */
export async function pressSheetButton(name) {
  fireEvent.press(within(screen.UNSAFE_getByType(Modal)).getByRole('button', { name }));
  await advanceTime();
}

export async function correctField(buttonName, text) {
  await pressButton(buttonName);
  await fillField('ভুল থাকলে ঠিক করে দিন', text);
  await pressButton('সংরক্ষণ করুন');
}

export async function selectMenuItem(name) {
  await pressButton('আরও কাজ');
  await pressButton(name);
}
