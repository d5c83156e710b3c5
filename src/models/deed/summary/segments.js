import { UNCERTAIN_MARK } from './summarySentences.js';

const TEMPLATE_SLOT = /(\{\w+\}|\[[^\]]+\])/; // {donors} or [মৌজার|মৌজা]

export function createTextSegment(text) {
  return { text, fieldPath: null, term: null };
}

/** The mark is part of the text, so that it survives copying and sharing. */
export function createValueSegment(text, { fieldPath, isUncertain }) {
  return { text: isUncertain ? text + UNCERTAIN_MARK : text, fieldPath, term: null };
}

/** Joins phrases, each a list of segments, and leaves out the empty ones. */
export function joinPhrases(phrases, separator, lastSeparator = separator) {
  const filledPhrases = phrases.filter((phrase) => phrase.length > 0);
  return filledPhrases.flatMap((phrase, index) => {
    if (index === 0) return phrase;
    return [createTextSegment(index === filledPhrases.length - 1 ? lastSeparator : separator), ...phrase];
  });
}

/** Returns the segments of a template from summarySentences.js. */
export function fillTemplate(template, phraseByName = {}) {
  return template
    .split(TEMPLATE_SLOT)
    .filter((part) => part !== '')
    .flatMap((part) => {
      if (part.startsWith('{')) return phraseByName[part.slice(1, -1)];
      if (!part.startsWith('[')) return createTextSegment(part);
      const [text, term = text] = part.slice(1, -1).split('|');
      return { text, fieldPath: null, term };
    });
}
