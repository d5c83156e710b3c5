import { mapFields, REQUIRED_FIELD_NAMES } from './fieldPaths.js';
import { removePersonalData } from './removePersonalData.js';

/** What a printed form has in an unused item: "প্রযোজ্য নহে।" or a dash. \u09df is the other encoding of য়. */
const PLACEHOLDER = /^[\s(।.–—-]*(?:(?:প্রযোজ্য|প্রজোয্য)\s*(?:নহে|নয়|ন\u09df|নাই)|নাই|নেই|n\/a|null)?[\s)।.]*$/i;

function sanitizeField(field) {
  if (field === null) return null;
  const trimmedText = field.text.trim();
  if (field.extractionStatus === 'illegible' || trimmedText === '') {
    return { ...field, text: '', extractionStatus: 'illegible' };
  }
  const text = sanitizeText(trimmedText);
  return text === '' ? null : { ...field, text };
}

function hasRequiredField(entry) {
  return REQUIRED_FIELD_NAMES.every((fieldName) => entry[fieldName] !== null);
}

/** Returns text without personal data, or an empty string when only a placeholder remains. */
export function sanitizeText(text) {
  const remainingText = removePersonalData(text);
  return PLACEHOLDER.test(remainingText) ? '' : remainingText;
}

/** Enforces on any reader's transcript that it holds no personal data, no placeholder and no illegible text. */
export function sanitizeTranscript(readerTranscript) {
  const transcript = mapFields(readerTranscript, sanitizeField);
  return {
    ...transcript,
    donors: transcript.donors.filter(hasRequiredField),
    recipients: transcript.recipients.filter(hasRequiredField),
    lands: transcript.lands.map((land) => ({
      ...land,
      dags: land.dags.filter(hasRequiredField),
      khatians: land.khatians.filter(hasRequiredField),
    })),
    clauses: transcript.clauses
      .filter(hasRequiredField)
      .map((clause) => ({ ...clause, meaningBn: removePersonalData(clause.meaningBn) })),
    terms: transcript.terms
      .map(({ term, meaningBn }) => ({ term: removePersonalData(term), meaningBn: removePersonalData(meaningBn) }))
      .filter(({ term, meaningBn }) => term !== '' && meaningBn !== ''),
  };
}
