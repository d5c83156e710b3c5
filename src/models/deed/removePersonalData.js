const DIGIT = '[0-9০-৯]';
const LABEL_END = String.raw`(?:[\s:ঃ.#=–—-]|\([a-z]+\)|নং|নম্বর|নাম্বার|number|no)*`; // " নং (NID): "
const ID_LABEL = [
  String.raw`(?:জাতীয়\s*)?পরিচ(?:য়|িতি)\s*(?:পত্রের|পত্র)?|জা[ঃ:.]\s*প`, // জাতীয় পরিচয়পত্র, or জাঃ পঃ
  String.raw`(?:এন[.,\s]*|ভোটার\s*)?আই[.,\s]*ডি|স্মার্ট\s*কার্ড|\bn\.?i\.?d|national id`, // এন,আই,ডি
  String.raw`জন্ম\s*(?:নিবন্ধন|সনদ)|পাসপোর্ট|passport`, // জন্ম নিবন্ধন
].join('|');
const PHONE_LABEL = String.raw`মোবাইল(?:\s*ফোন)?|মোবা|মুঠোফোন|টেলিফোন|ফোন|\b(?:mobile|phone|cell)`; // মোবাইল ফোন
const BIRTH_LABEL = [
  String.raw`(?:বয়স\s*/\s*)?(?:জন্মের|জন্ম)[\s-]{0,3}(?:তারিখ|তাং|তা|সাল|সন)?(?:\s*[/ও]\s*বয়স)?`, // বয়স/জন্ম তারিখ
  String.raw`(?<!\S)জ[ঃ:.]\s*(?:তারিখ|তাং|তা)|date of birth|\bd\.?o\.?b`, // জঃ তাং
].join('|');

const SPACED_NUMBER = String.raw`(?:\+|[a-z]{1,2})?${DIGIT}(?:[ –-]?${DIGIT}){4,}`; // +880 1712-345678, or A01234567
const NUMERIC_DATE = String.raw`${DIGIT}{1,4}(?:\s*[./।-]\s*${DIGIT}{1,4}){2}`; // ১২/০৩/১৯৭৫
const WORDED_DATE = String.raw`(?:[a-z]+ )?(?:${DIGIT}{1,2}[^0-9০-৯]{2,20})?${DIGIT}{4}`; // ১২ই মার্চ, ১৯৭৫
const ERA = String.raw`(?:ইং|খ্রিঃ|খ্রি\.)`; // ইং

const LONG_NUMBER = String.raw`(?<!${DIGIT}\.)\+?${DIGIT}{10,}`; // 19752692512345678, but not the end of 6.6666666667
const MOBILE_NUMBER = String.raw`(?:\+?[8৮]{2}[ -]?)?[0০][ -]?[1১][3-9৩-৯](?:[ –-]?${DIGIT}){8}`; // ০১৭১২-৩৪৫৬৭৮
const SMART_CARD_NUMBER = `${DIGIT}{3} ${DIGIT}{3} ${DIGIT}{4}`; // 123 456 7890

/** A national ID, phone number or date of birth with its label and the comma before it: ", মোবাইল: ০১৭১২৩৪৫৬৭৮". */
const PERSONAL_DATA = new RegExp(
  String.raw`[,;]?\s{0,3}(?:${[
    `(?:${ID_LABEL}|${PHONE_LABEL})${LABEL_END}${SPACED_NUMBER}`,
    String.raw`(?:${BIRTH_LABEL})${LABEL_END}(?:${ERA}\s*)?(?:${NUMERIC_DATE}|${WORDED_DATE})(?:\s*${ERA})?`,
    `(?<!${DIGIT})(?:${LONG_NUMBER}|${MOBILE_NUMBER}|${SMART_CARD_NUMBER})(?!${DIGIT})`,
  ].join('|')})`,
  'gi',
);
const TWO_DIGITS = new RegExp(`${DIGIT}{2}`); // ৭৫
const EMPTY_BRACKETS = /\s*\(\s*\)/g; // " ()"
const LEADING_SEPARATORS = /^[\s,;।]+/; // ", "

/** Removes national IDs, phone numbers and dates of birth. Text that holds none is returned unchanged. */
export function removePersonalData(text) {
  if (!TWO_DIGITS.test(text)) return text;

  const canonicalText = text.normalize('NFC');
  const remainingText = canonicalText.replace(PERSONAL_DATA, '');
  if (remainingText === canonicalText) return text;
  // A removal can join two groups of digits into another such number.
  return removePersonalData(remainingText.replace(EMPTY_BRACKETS, '').replace(LEADING_SEPARATORS, '').trim());
}
