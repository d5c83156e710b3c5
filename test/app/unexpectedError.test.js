import { screen } from '@testing-library/react-native';
import { createHistoryRepository } from '../../src/services/createHistoryRepository.js';
import { pressButton, renderApp } from '../support/appActions.js';
import { createTestAdapters } from '../support/createTestAdapters.js';
import { buildDraft } from '../support/recordBuilders.js';

/** Opens a draft whose screen throws while it renders. */
async function openFailingScreen() {
  const adapters = createTestAdapters();
  const { historyStore: store, fileStore } = adapters;
  createHistoryRepository({ store, fileStore }).saveRecord(buildDraft({ title: 'বাবার দলিল' }));
  fileStore.getFileSize = () => {
    throw new Error('getFileSize failed');
  };
  await renderApp(adapters);
  await pressButton(/বাবার দলিল/);
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

test('an error in a screen shows a Bangla message', async () => {
  await openFailingScreen();

  expect(screen.getByRole('heading', { name: 'একটি সমস্যা হয়েছে' })).toBeOnTheScreen();
});

test('the way back from an error leads to Home, with the history intact', async () => {
  await openFailingScreen();

  await pressButton('শুরুতে ফিরে যান');

  expect(screen.getByText('বাবার দলিল')).toBeOnTheScreen();
});
