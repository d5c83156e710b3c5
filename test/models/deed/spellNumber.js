// Written apart from numberWords.js, so that a word at the wrong index there fails a test.
const CARDINALS = `শূন্য এক দুই তিন চার পাঁচ ছয় সাত আট নয়
  দশ এগার বার তের চৌদ্দ পনের ষোল সতের আঠার ঊনিশ
  বিশ একুশ বাইশ তেইশ চব্বিশ পঁচিশ ছাব্বিশ সাতাইশ আটাইশ উনত্রিশ
  ত্রিশ একত্রিশ বত্রিশ তেত্রিশ চৌত্রিশ পয়ত্রিশ ছত্রিশ সাইত্রিশ আটত্রিশ উনচল্লিশ
  চল্লিশ একচল্লিশ বিয়াল্লিশ তেতাল্লিশ চুয়াল্লিশ পঁয়তাল্লিশ ছেচল্লিশ সাতচল্লিশ আটচল্লিশ উনপঞ্চাশ
  পঞ্চাশ একান্ন বায়ান্ন তিপ্পান্ন চুয়ান্ন পঞ্চান্ন ছাপ্পান্ন সাতান্ন আটান্ন উনষাট
  ষাট একষট্টি বাষট্টি তেষট্টি চৌষট্টি পঁয়ষট্টি ছেষট্টি সাতষট্টি আটষট্টি উনসত্তর
  সত্তর একাত্তর বাহাত্তর তিয়াত্তর চুয়াত্তর পঁচাত্তর ছিয়াত্তর সাতাত্তর আটাত্তর উনআশি
  আশি একাশি বিরাশি তিরাশি চুরাশি পঁচাশি ছিয়াশি সাতাশি অষ্টাশি উননব্বই
  নব্বই একানব্বই বিরানব্বই তিরানব্বই চুরানব্বই পঁচানব্বই ছিয়ানব্বই সাতানব্বই আটানব্বই নিরানব্বই`.split(/\s+/);

const SCALES = [
  [10000000, ' কোটি'],
  [100000, ' লক্ষ'],
  [1000, ' হাজার'],
  [100, 'শত'],
];

/** Spells a non-negative integer as a deed writer does: 262 is দুইশত বাষট্টি. */
export function spellNumber(value) {
  if (value < 100) return CARDINALS[value];
  const [scale, scaleWord] = SCALES.find(([scaleValue]) => value >= scaleValue);
  const leadingWords = spellNumber(Math.floor(value / scale)) + scaleWord;
  return value % scale === 0 ? leadingWords : `${leadingWords} ${spellNumber(value % scale)}`;
}

/** Replaces the first letter of one word with a letter that no number word has, as OCR might. */
export function garbleWord(text, wordIndex) {
  const words = text.split(' ');
  return words.map((word, index) => (index === wordIndex % words.length ? `ঝ${word.slice(1)}` : word)).join(' ');
}
