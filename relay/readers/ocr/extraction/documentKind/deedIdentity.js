import { extractDeedNumber } from '../header/extractDeedNumber.js';
import { listTitles } from '../header/extractDeedType.js';
import { findNameMention } from '../names/nameMentions.js';
import { findPartyGroups } from '../parties/findPartyGroups.js';
import { includesTag, isUnreadWord } from '../tokens/token.js';
import { createWordKey } from '../vocabulary/matchVocabulary.js';

/** Returns what tells one deed from another, from a page or any other part of a document that is parsed as a Deed. */
export function readDeedIdentity(part) {
  // With its last word unread, a heading such as "বন্ধকী সম্পত্তির তফসিল" resembles a title.
  const hasTitle = listTitles(part.frontMatter).some(
    (title) => !isUnreadWord(title.at(-1)) || !includesTag(title, 'land'),
  );
  return {
    // An endorsement may stand on any page, so only a number in the header counts.
    deedNumber: extractDeedNumber({ ...part, sections: [], marginTokens: [] }),
    hasTitle,
    hasType: hasTitle || includesTag(part.frontMatter, 'nature') || includesTag(part.tokens, 'formulaEnd'),
    partyGroups: findPartyGroups(part),
    sectionKinds: part.sections.map((section) => section.kind),
    tokens: part.tokens,
  };
}

export function isFirstPage({ deedNumber, hasTitle, hasType, partyGroups }) {
  return partyGroups.length > 0 ? hasType || deedNumber !== null : hasTitle && deedNumber !== null;
}

function hasOwnParty({ partyGroups }, otherIdentity) {
  const persons = partyGroups.flatMap((group) => group.persons);
  return persons.some((person) => !findNameMention(otherIdentity.tokens, person.name));
}

/** False for a page photographed twice, and for a title that each sheet repeats. */
export function isDifferentDeed(left, right) {
  const hasClearNumbers = [left, right].every(({ deedNumber }) => deedNumber?.extractionStatus === 'clear');
  if (hasClearNumbers) return createWordKey(left.deedNumber.text) !== createWordKey(right.deedNumber.text);
  return hasOwnParty(left, right) && hasOwnParty(right, left);
}
