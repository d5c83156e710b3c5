import { foldSpelling } from '../../../../../src/models/deed/parsing/foldSpelling.js';

/** The text of a stamp takes up to this many lines. */
const EDGE_LINE_COUNT = 5;

/** OCR turns a signature or an ornament into single marks, and short words that it has no confidence in. */
const MAX_NOISE_CONFIDENCE = 50;
const MAX_NOISE_LENGTH = 4;

/** Each pattern matches the folded text of a whole line at the top or the foot of a page. */
const EDGE_LINE_PATTERNS = {
  stampTitle: /জুডিসিয়াল.{0,14}$/, // নন-জুডিশিয়াল স্ট্যাম্প
  stampSerial: /^[ক-হ]{1,2} ?\d{7}(?: .{0,12})?$/, // খঘ ৫৮৩০৪১৭
  labelledPageNumber:
    /^(?!.*মোট)\D{0,18}(?:পাতা|পৃস্ঠা|ফর্দ|page)(?: নং| নম্বর)?[\s:ঃ–—-]*\d\d?(?: ?(?:\/|of) ?\d\d?)?\)?$/, // পাতা - ২
  ordinalPageNumber: /^\(?\d\d?[^\d\s]{1,3} (?:পাতা|পৃস্ঠা|ফর্দ)\)?$/, // ২য় পাতা
  unlabelledPageNumber: /^[\s([–—-]*\d\d?[\s)\]–—-]*$/, // — ২ —
  invocation: /^(?:স্রি ?স্রি|এলাহি|আল্লাহ|খোদা)[^,\d]{0,24}(?:সহায়|ভরসা|সরনং|সরনম|নমঃ?)[\s।]*$/, // শ্রী শ্রী হরি সহায়
  continuationNote: /^\(?(?:চলমান|(?:পরের|অপর|পরবর্তি) (?:পাতা|পৃস্ঠা|ফর্দ)).{0,14}$/, // (পরের ফর্দে দ্রষ্টব্য)
};

function isNoise({ words }) {
  return words.every(
    ({ text, isUncertain, confidence }) =>
      text.length === 1 || (isUncertain && confidence < MAX_NOISE_CONFIDENCE && text.length <= MAX_NOISE_LENGTH),
  );
}

function isHeaderOrFooter({ words }) {
  const text = foldSpelling(words.map((word) => word.text).join(' '));
  return Object.values(EDGE_LINE_PATTERNS).some((pattern) => pattern.test(text));
}

/** Removes stamp text, invocations, page numbers and noise, which could pass for values or interrupt a section. */
export function removeNonContentLines(blocks) {
  const textBlocks = blocks.filter((block) => block.kind === 'table' || !isNoise(block));
  return textBlocks.filter((block, index) => {
    const isAtEdge = index < EDGE_LINE_COUNT || index >= textBlocks.length - EDGE_LINE_COUNT;
    return block.kind === 'table' || !isAtEdge || !isHeaderOrFooter(block);
  });
}
