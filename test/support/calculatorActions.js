import { fillField, fillFields, pressButton, pressRadio } from './appActions.js';

/** From Home, opens the land calculator and enters 60 × 30 feet. */
export async function enterRectangle() {
  await pressButton('জমির মাপ');
  await fillFields({ দৈর্ঘ্য: '60', প্রস্থ: '30' });
}

export async function saveCalculation(label) {
  await pressButton('সংরক্ষণ');
  await fillField('নাম (না দিলেও চলবে)', label);
  await pressButton('সংরক্ষণ করুন');
}

/** From Settings, tries to save a katha of this many square feet. */
export async function saveCustomKatha(text) {
  await pressRadio(/নিজের এলাকার কাঠা/);
  await fillField('কত বর্গফুটে ১ কাঠা', text);
  await pressButton('সংরক্ষণ করুন');
}
