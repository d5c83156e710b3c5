import { createEmptyTranscript } from '../../../../src/models/deed/transcriptSchema.js';
import { findGlossaryEntries } from '../../../../src/models/glossary/findGlossaryEntries.js';
import { extractClauses } from './clauses/extractClauses.js';
import { applyCorrections } from './corrections/applyCorrections.js';
import { isReadClearly } from './createField.js';
import { classifyPages } from './documentKind/classifyPages.js';
import { extractDeedDate } from './header/extractDeedDate.js';
import { extractDeedNumber } from './header/extractDeedNumber.js';
import { extractPayments } from './header/extractPayments.js';
import { extractPriorDeeds } from './header/extractPriorDeeds.js';
import { extractRegistryOffice } from './header/extractRegistryOffice.js';
import { extractSheetCount } from './header/extractSheetCount.js';
import { isCertifiedCopy } from './header/isCertifiedCopy.js';
import { extractAttorney } from './parties/extractAttorney.js';
import { extractParties } from './parties/extractParties.js';
import { findPartyGroups } from './parties/findPartyGroups.js';
import { extractLands } from './schedule/extractLands.js';
import { joinText } from './tokens/token.js';
import { tokenizePages } from './tokens/tokenizePages.js';

function hasClearText({ tokens }) {
  return tokens.some((token) => token.key !== '' && isReadClearly([token]));
}

function extractDeed(deed, pageCount) {
  const partyGroups = findPartyGroups(deed);
  const transcript = {
    ...createEmptyTranscript('deed', pageCount),
    isCertifiedCopy: isCertifiedCopy(deed),
    deedType: deed.deedType,
    deedNumber: extractDeedNumber(deed),
    deedDate: extractDeedDate(deed),
    registryOffice: extractRegistryOffice(deed),
    statedSheetCount: extractSheetCount(deed),
    ...extractPayments(deed),
    ...extractParties(deed, partyGroups),
    attorney: extractAttorney(deed, partyGroups),
    ...extractLands(deed, partyGroups),
    priorDeeds: extractPriorDeeds(deed),
    clauses: extractClauses(deed),
    terms: findGlossaryEntries(joinText(deed.tokens)).map(({ term, meaningBn }) => ({ term, meaningBn })),
  };
  return applyCorrections(transcript, deed);
}

/** Turns the RecognizedPage of each uploaded page into a DeedTranscript. */
export function extractTranscript(recognizedPages) {
  const pageCount = recognizedPages.length;
  const legiblePages = tokenizePages(recognizedPages.filter((page) => page.isLegible)).filter(hasClearText);
  const { documentKind, deed } = classifyPages(legiblePages);
  if (documentKind === 'deed') return extractDeed(deed, pageCount);

  // The pages that could not be read may be a handwritten deed with printed papers behind it.
  const isDeedPossible = documentKind !== 'multiple_deeds' && legiblePages.length < pageCount;
  return createEmptyTranscript(isDeedPossible ? 'unreadable' : documentKind, pageCount);
}
