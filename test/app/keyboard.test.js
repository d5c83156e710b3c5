import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';
import { fillField, pressButton, pressButtons, renderApp } from '../support/appActions.js';
import { enterRectangle } from '../support/calculatorActions.js';
import { createAdaptersWithRecords } from '../support/createTestAdapters.js';
import { buildCalcRecord } from '../support/recordBuilders.js';
import { openResult } from '../support/resultActions.js';

/** Takes effect at each component's next render. */
function setKeyboardVisibility(isVisible) {
  useKeyboardState.mockImplementation((selectState) => selectState({ isVisible }));
}

beforeEach(() => setKeyboardVisibility(true));

test("a calculator's result is pinned in the header", async () => {
  await renderApp();

  await enterRectangle();

  expect(screen.getByText('৪.১৩২ শতাংশ')).toBeOnTheScreen();
});

test('the return key moves to the next field', async () => {
  await renderApp();
  await pressButton('জমির মাপ');

  fireEvent(screen.getByLabelText('দৈর্ঘ্য'), 'submitEditing');

  expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('next');
});

test('the keypad of signs replaces the keyboard', async () => {
  await renderApp();
  await pressButton('আনা-গন্ডা');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressButton('হুবহু লিখুন');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test("a PDF value's sheet keeps its link to the page", async () => {
  await openResult({}, { sourceType: 'pdf', filePaths: ['document.pdf'], pageCount: 3 });

  await pressButton('মৌজা: শিমুলতলী, পাতা ১');

  expect(screen.getByText('পুরো পাতা দেখুন')).toBeOnTheScreen();
});

describe("History's filters", () => {
  async function searchWithFilter(filterLabel) {
    setKeyboardVisibility(false);
    await renderApp(createAdaptersWithRecords([buildCalcRecord()]));
    await pressButtons('ইতিহাস', filterLabel);
    setKeyboardVisibility(true);
    await fillField('নাম, দাগ বা খতিয়ান খুঁজুন', 'ভিটা');
  }

  test('give their space to the matches', async () => {
    await searchWithFilter('সব');

    expect(screen.queryByText('রূপান্তর')).toBeNull();
  });

  test('stay while one of them hides records', async () => {
    await searchWithFilter('রূপান্তর');

    expect(screen.getByText('রূপান্তর')).toBeOnTheScreen();
  });
});
