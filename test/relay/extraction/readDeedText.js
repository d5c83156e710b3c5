import { extractTranscript } from '../../../relay/readers/ocr/extraction/extractTranscript.js';
import { DEFAULT_UNIT_STANDARDS } from '../../../src/models/areaUnits.js';
import { buildDeedSummary } from '../../../src/models/deed/buildDeedSummary.js';
import { createRecognizedPages } from './createRecognizedPages.js';

const DEFAULT_PARTS = {
  header: 'দলিল নং ৪৭৩৬',
  title: '# সাফ কবলা দলিল',
  summary: '',
  parties: `গ্রহীতা: মোঃ রফিক মিয়া, পিতা- মোঃ কাশেম আলী।
    দাতা: আব্দুল করিম, পিতা- মৃত রহিম উদ্দিন।`,
  body: '',
  scheduleHeading: '## তফসিল',
  schedule: 'মৌজা- বকুলতলা, আর.এস খতিয়ান নং ৩২৭, আর.এস দাগ নং ৯৫৬, বিক্রীত ৮ শতাংশ।',
  closing: '',
};

/** Returns the text of a minimal sale deed in which the given parts replace the default ones. */
export function writeDeedText(parts = {}) {
  return Object.values({ ...DEFAULT_PARTS, ...parts }).join('\n\n');
}

export function extractFromText(text) {
  return extractTranscript(createRecognizedPages(text.normalize('NFC')));
}

/** Returns the DeedSummary of writeDeedText(parts). */
export function summarizeDeed(parts) {
  return buildDeedSummary(extractFromText(writeDeedText(parts)), DEFAULT_UNIT_STANDARDS);
}

/** Returns a field's text, with a ? after it unless it is clear. */
export function formatField(field) {
  return field && `${field.text}${field.extractionStatus === 'clear' ? '' : '?'}`;
}

/** Returns each land as "mouza | khatians | dags | decimals transferred". */
export function formatLands({ lands }) {
  return lands.map(({ mouza, khatians, dagNumbers, amountDecimal }) => {
    const khatianText = khatians.map(({ series, number }) => `${series} ${number}`).join(', ');
    return `${mouza} | ${khatianText} | ${dagNumbers.join(', ')} | ${amountDecimal}`;
  });
}

/** Returns the parties' names as "donors > recipients". */
export function formatParties({ transcript }) {
  const formatNames = (parties) => parties.map((party) => formatField(party.name)).join(', ');
  return `${formatNames(transcript.donors)} > ${formatNames(transcript.recipients)}`;
}

export function listFindingCodes({ findings }) {
  return findings.map((finding) => finding.code);
}
