import { screen } from '@testing-library/react-native';
import { createSettingsRepository } from '../../src/services/createSettingsRepository.js';
import { advanceTime, fillField, pressButton, pressRadio, renderApp } from '../support/appActions.js';
import { enterRectangle, saveCalculation, saveCustomKatha } from '../support/calculatorActions.js';
import { createTestAdapters } from '../support/createTestAdapters.js';

const PLOT_SUBTITLE = /ফুট · /; // ৬০ × ৩০ ফুট · ৪.১৩২ শতাংশ

function failWrites(store) {
  jest.spyOn(store, 'setString').mockImplementation(() => {
    throw new Error('no space left on device');
  });
}

describe('a saved calculation', () => {
  async function reopenAfterKathaChange() {
    await renderApp();
    await enterRectangle();
    await saveCalculation('উত্তর ভিটা');
    await pressButton('বদলান');
    await saveCustomKatha('1440');
    await pressButton('ফিরে যান');
    await pressButton('ফিরে যান');
    await pressButton(/উত্তর ভিটা/);
  }

  test('keeps its own katha after the setting changes', async () => {
    await reopenAfterKathaChange();

    expect(screen.getByLabelText('কাঠা: ২.৫০০')).toBeOnTheScreen();
    expect(screen.getByText('১ কাঠা = ৭২০ বর্গফুট ধরে হিসাব।')).toBeOnTheScreen();
  });

  test('is recalculated with the current katha, and says so', async () => {
    await reopenAfterKathaChange();

    await pressButton('বদলে আবার হিসাব করুন');

    expect(screen.getByLabelText('কাঠা: ১.২৫০')).toBeOnTheScreen();
    expect(screen.getByText('আগের হিসাবে ছিল ১ কাঠা = ৭২০ বর্গফুট। এখন ১ কাঠা = ১,৪৪০ বর্গফুট।')).toBeOnTheScreen();
  });

  test('stays below the new record that its recalculation saves', async () => {
    await renderApp();
    await enterRectangle();
    await saveCalculation('উত্তর ভিটা');
    await advanceTime(1000);
    await pressButton('ফিরে যান');
    await pressButton('ইতিহাস');
    await pressButton(/^উত্তর ভিটা/);

    await pressButton('বদলে আবার হিসাব করুন');
    await fillField('প্রস্থ', '40');
    await saveCalculation('');
    await pressButton('ফিরে যান');
    await pressButton('ফিরে যান');

    const [newSubtitle, oldSubtitle] = screen.getAllByText(PLOT_SUBTITLE);
    expect(newSubtitle).toHaveTextContent('৬০ × ৪০ ফুট · ৫.৫১০ শতাংশ');
    expect(oldSubtitle).toHaveTextContent('৬০ × ৩০ ফুট · ৪.১৩২ শতাংশ');
  });

  test('can be saved again after the history is deleted', async () => {
    await renderApp();
    await enterRectangle();
    await saveCalculation('');
    await pressButton('বদলান');

    await pressButton('সব ইতিহাস মুছুন');
    await pressButton('হ্যাঁ, মুছুন');
    await pressButton('ফিরে যান');

    expect(screen.getByLabelText('সংরক্ষণ')).toBeEnabled();
  });

  test('is not shown as saved when the write fails', async () => {
    const { historyStore } = await renderApp();
    await enterRectangle();
    failWrites(historyStore);

    await saveCalculation('উত্তর ভিটা');

    expect(screen.getByRole('alert')).toHaveTextContent(/ফোনে তথ্য রাখা যায়নি/);
    expect(screen.queryByText('সংরক্ষণ হয়েছে')).not.toBeOnTheScreen();
  });
});

describe('Settings', () => {
  async function openSettings(adapters) {
    await renderApp(adapters);
    await pressButton('সেটিংস');
  }

  test('refuses a katha typed in the wrong unit', async () => {
    await openSettings();

    await saveCustomKatha('১.৬৫');

    expect(screen.getByRole('alert')).toHaveTextContent(/১০০ থেকে ১০,০০০ বর্গফুটের মধ্যে/);
  });

  test('applies the decimal places to results', async () => {
    await openSettings();
    await pressRadio(/৪ ঘর/);
    await pressButton('ফিরে যান');

    await enterRectangle();

    expect(screen.getByText('৪.১৩২২')).toBeOnTheScreen();
  });

  test('replaces unreadable settings when the default is chosen', async () => {
    const adapters = createTestAdapters();
    adapters.settingsStore.setString('settings', '{');
    await openSettings(adapters);

    await pressRadio(/৭২০ বর্গফুট/);

    expect(createSettingsRepository(adapters.settingsStore).isUnreadable()).toBe(false);
  });

  test('deletes all history, also under an open record', async () => {
    await renderApp();
    await enterRectangle();
    await saveCalculation('উত্তর ভিটা');
    await pressButton('ফিরে যান');
    await pressButton(/উত্তর ভিটা/);
    await pressButton('বদলে আবার হিসাব করুন');
    await pressButton('বদলান');

    await pressButton('সব ইতিহাস মুছুন');
    await pressButton('হ্যাঁ, মুছুন');
    await pressButton('ফিরে যান');
    await pressButton('ফিরে যান');
    await pressButton('শুরুতে ফিরে যান');

    expect(screen.getByText('এখনো কোনো কাজ নেই')).toBeOnTheScreen();
  });
});
