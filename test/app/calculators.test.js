import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, fillFields, pressButton, pressRadio, renderApp } from '../support/appActions.js';
import { enterRectangle } from '../support/calculatorActions.js';

let adapters;

beforeEach(async () => {
  adapters = await renderApp();
});

describe('the land calculator', () => {
  test('keeps invalid text as typed, with its cause in place of the result', async () => {
    await enterRectangle();

    await fillField('প্রস্থ', '12,5');

    expect(screen.getByLabelText('প্রস্থ')).toHaveDisplayValue('12,5');
    expect(screen.getByRole('alert')).toHaveTextContent(/^প্রস্থ: কমা/);
    expect(screen.getByText('নিচের ভুলটি ঠিক করুন')).toBeOnTheScreen();
    expect(screen.queryByText('৪.১৩২')).not.toBeOnTheScreen();
  });

  test('pins the result in the header once the form is scrolled', async () => {
    await enterRectangle();

    fireEvent.scroll(screen.getByText('চলতি কথায়'), { nativeEvent: { contentOffset: { y: 200 } } });

    expect(screen.getByText('৪.১৩২ শতাংশ')).toBeOnTheScreen();
  });

  test('shares an uneven plot measured in feet and inches', async () => {
    await pressButton('জমির মাপ');
    await pressButton('চার দিক অসমান');
    await pressButton('ফুট-ইঞ্চি');
    await fillFields({
      'দৈর্ঘ্য ১ (উত্তর)': '60',
      'দৈর্ঘ্য ১ (উত্তর), ইঞ্চি': '6',
      'দৈর্ঘ্য ২ (দক্ষিণ)': '54',
      'প্রস্থ ১ (পূর্ব)': '42',
      'প্রস্থ ১ (পূর্ব), ইঞ্চি': '10',
      'প্রস্থ ২ (পশ্চিম)': '36',
      'কোনাকুনি মাপ (কর্ণ)': '69',
      'কোনাকুনি মাপ (কর্ণ), ইঞ্চি': '3',
    });

    await pressButton('শেয়ার করুন');

    expect(adapters.shareSheet.shareText).toHaveBeenCalledWith(
      expect.stringContaining('৬৯ ফুট ৩ ইঞ্চি (উত্তর-পশ্চিম থেকে দক্ষিণ-পূর্ব)\n\nকোনাকুনি মাপ ধরে: ৫.১৫৩ শতাংশ'),
    );
  });
});

describe('the converter', () => {
  beforeEach(() => pressButton('একক রূপান্তর'));

  test('copies a value with its unit', async () => {
    await pressButton('কানি');
    await fillField('পরিমাণ', '২');

    await pressButton('কপি করুন: ৮০.০০০ শতাংশ');

    expect(adapters.clipboard.copyText).toHaveBeenCalledWith('৮০.০০০ শতাংশ');
  });
});

describe('the ana-ganda calculator', () => {
  beforeEach(() => pressButton('আনা-গন্ডা'));

  test('turns signs copied on the keypad into land', async () => {
    await fillField('মোট জমি', '৭৪');
    await pressButton('হুবহু লিখুন');

    for (const sign of '৷৴৬৷৷৴৴') fireEvent.press(screen.getByText(sign));

    expect(screen.getByText('২৪.৬৬৭')).toBeOnTheScreen();
  });

  test("fills in the focused unit from its sign's tile", () => {
    fireEvent(screen.getByLabelText('কড়া'), 'focus');

    fireEvent.press(screen.getByText('৷৷'));

    expect(screen.getByLabelText('কড়া')).toHaveDisplayValue('২');
  });

  test('clears a unit when its selected tile is pressed', async () => {
    await fillField('আনা', '5');

    await pressRadio('৫ আনা');

    expect(screen.getByLabelText('আনা')).toHaveDisplayValue('');
  });

  test('turns a fraction into signs', async () => {
    await pressButton('উল্টো হিসাব');
    await pressButton('ভগ্নাংশ');

    await fillFields({ 'উপরের সংখ্যা (লব)': '1', 'নিচের সংখ্যা (হর)': '6' });

    expect(screen.getByLabelText('খতিয়ানের চিহ্ন: ৵ ১৩ ৷ ৴')).toBeOnTheScreen();
  });

  test('counts an added owner toward sixteen ana', async () => {
    await fillField('মোট জমি', '80');
    await pressButton('অনেক মালিক');

    await pressButton('আরেকজন মালিক যোগ করুন');
    for (const field of screen.getAllByLabelText('আনা')) fireEvent.changeText(field, '5');

    expect(screen.getAllByText('জমি ২৫.০০০ শতাংশ')).toHaveLength(3);
    expect(screen.getByText('ষোল আনা থেকে ১ আনা কম')).toBeOnTheScreen();
  });

  test('removes only the owner whose removal is confirmed', async () => {
    await pressButton('অনেক মালিক');
    await fillFields({ 'মালিক ১-এর নাম': 'করিম', 'মালিক ২-এর নাম': 'রহিম' });

    await pressButton('বাদ দিন: করিম');
    await pressButton('হ্যাঁ, মুছুন');

    expect(screen.getByLabelText('মালিক ১-এর নাম')).toHaveDisplayValue('রহিম');
  });

  test('leaves unsaved owners only after a confirmation', async () => {
    await pressButton('অনেক মালিক');
    await fillField('মালিক ১-এর নাম', 'করিম');

    await pressButton('ফিরে যান');
    await pressButton('হ্যাঁ, মুছুন');

    expect(screen.getByText('এখনো কোনো কাজ নেই')).toBeOnTheScreen();
  });
});
