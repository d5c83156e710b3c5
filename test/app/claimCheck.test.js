import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../support/appActions.js';
import { correctField, MISREAD_DAG, openResult } from '../support/resultActions.js';

async function checkClaim(label, text) {
  await pressButton('তথ্য মিলিয়ে দেখুন');
  await fillField(label, text);
  await pressButton('মিলিয়ে দেখুন');
}

test('more land than the deed gives is a mismatch that names the excess', async () => {
  await openResult();

  await checkClaim('জমির পরিমাণ', '৮');

  expect(screen.getByText('বিক্রেতা দলিলের চেয়ে ১.৫০০ শতাংশ বেশি জমির কথা বলছেন।')).toBeOnTheScreen();
});

test("a match still shows the deed's own findings", async () => {
  await openResult({ deedType: 'বায়নাপত্র' });

  await checkClaim('দাগ নম্বর', '262');

  expect(screen.getByLabelText('দাগ: মিলেছে')).toBeOnTheScreen();
  expect(screen.getByText('• এই দলিলে জমির মালিকানা বদলায় না')).toBeOnTheScreen();
});

test('a malformed number is refused with its field and its cause', async () => {
  await openResult();

  await checkClaim('দাগ নম্বর', '২৬.২');

  expect(screen.getByText(/নম্বরটি এভাবে লিখুন/)).toBeOnTheScreen();
  expect(screen.getByText(/“দাগ নম্বর” ঘরে ভুল আছে/)).toBeOnTheScreen();
});

test('correcting an uncertain dag turns "cannot tell" into a match', async () => {
  await openResult(MISREAD_DAG);
  await checkClaim('দাগ নম্বর', '262');
  expect(screen.getByLabelText('দাগ: নিশ্চিত নয়')).toBeOnTheScreen();

  await correctField('মূল লেখা দেখুন', '২৬২');

  expect(screen.getByLabelText('দাগ: মিলেছে')).toBeOnTheScreen();
});

test('a claim that was typed and left is kept', async () => {
  await openResult();
  await pressButton('তথ্য মিলিয়ে দেখুন');
  await fillField('মৌজার নাম', 'বকুলটেক');

  await pressButton('ফিরে যান');
  await pressButton('তথ্য মিলিয়ে দেখুন');

  expect(screen.getByText('বকুলটেক')).toBeOnTheScreen();
});

test('the outcome is shared as text', async () => {
  const { shareSheet } = await openResult();
  await checkClaim('খতিয়ান নম্বর', '466');

  await pressButton('শেয়ার করুন');

  expect(shareSheet.shareText).toHaveBeenCalledWith(
    expect.stringContaining('খতিয়ান: মেলেনি\nবলেছেন: ৪৬৬\nদলিলে: আর.এস ৪৬৫'),
  );
});
