import { createWordKey } from '../vocabulary/matchVocabulary.js';

const EDGE_LINE_COUNT = 5;

/** OCR turns a signature or an ornament into words that it has no confidence in. */
const MAX_NOISE_CONFIDENCE = 50;

/** Each pattern matches the key of a whole line at the top or the foot of a page. */
const EDGE_LINE_PATTERNS = {
  stampTitle: /জুডিসিযাল.{0,14}$/, // নন-জুডিশিয়াল স্ট্যাম্প
  stampSerial: /^\D{0,3}\d{7}(?!\d).{0,12}$/, // খঘ ৫৮৩০৪১৭
  pageNumber: /^(?:.{0,14}(?:পাতা|পুস্ঠা|ফর্দ|page)(?:নং|নম্বর)?(?:\d|of){1,5}|\d{1,2}(?:\D{1,3}(?:পাতা|পুস্ঠা|ফর্দ))?)$/, // পাতা - ২
  continuationNote: /^(?:চলমান|(?:পরের|অপর|পরবর্তি)(?:পাতা|পুস্ঠা|ফর্দ)).{0,12}$/, // পরের ফর্দে দ্রষ্টব্য
};

function isNoise({ words }) {
  return words.every((word) => word.isUncertain && word.confidence < MAX_NOISE_CONFIDENCE);
}

function isHeaderOrFooter({ words }) {
  const key = createWordKey(words.map((word) => word.text).join(' '));
  return Object.values(EDGE_LINE_PATTERNS).some((pattern) => pattern.test(key));
}

/** Removes stamp text, page numbers and noise, which would otherwise interrupt a section that spans two pages. */
export function removeNonContentLines(blocks) {
  return blocks
    .filter((block) => block.kind === 'table' || !isNoise(block))
    .filter((block, index, { length }) => {
      const isAtEdge = index < EDGE_LINE_COUNT || index >= length - EDGE_LINE_COUNT;
      return block.kind === 'table' || !isAtEdge || !isHeaderOrFooter(block);
    });
}
