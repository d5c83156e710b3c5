/**
 * A token is a word, number or sign, or several of them that form one phrase, date or amount.
 * @typedef {object} Token
 * @property {string} text As recognized.
 * @property {string} key The text in the form used for matching, with Latin digits.
 * @property {string[]} tags The token's type, and the vocabulary's tags for it.
 * @property {string} caseEnding The ের of দাগের; empty in the nominative.
 * @property {object[]} words The recognized words that hold the token, each with its pageNumber.
 * @property {boolean} hasSpaceBefore
 * @property {number} breakBefore One of BREAK.
 * @property {string} [amountText] The spelling of the number word or unit that text misreads.
 * @property {object} [tableRow] Identifies the row, for a token under a table's column headers.
 */

/** What separates a token from the one before it, weakest first. */
export const BREAK = { none: 0, wrap: 1, column: 2, paragraph: 3 };

export function hasTag(token, ...tags) {
  return token !== undefined && token.tags.some((tag) => tags.includes(tag));
}

export function includesTag(tokens, ...tags) {
  return tokens.some((token) => hasTag(token, ...tags));
}

export function filterByTag(tokens, ...tags) {
  return tokens.filter((token) => hasTag(token, ...tags));
}

export function findByTag(tokens, ...tags) {
  return tokens.find((token) => hasTag(token, ...tags));
}

export function findLastByTag(tokens, ...tags) {
  return tokens.findLast((token) => hasTag(token, ...tags));
}

/** True when the recognized word in which the token begins is uncertain. A token inserted into a table has none. */
export function isUncertainToken({ words }) {
  return words.length > 0 && words[0].isUncertain;
}

export function listWordsAsUncertain({ words }) {
  return words.map((word) => ({ ...word, isUncertain: true }));
}

/** True for a word that is not in the vocabulary. */
export function isUnknownWord(token) {
  return hasTag(token, 'word') && token.tags.length === 1;
}

export function isUnreadWord(token) {
  return isUnknownWord(token) && isUncertainToken(token);
}

/** True for দাগ, and false for দাগের and দাগে. */
export function isNominative(token) {
  return token.caseEnding === '';
}

/** Returns tokens with the text of each one that has tag in the nominative. */
export function removeCaseEndings(tokens, tag) {
  return tokens.map((token) => {
    const stemLength = token.text.length - token.caseEnding.length;
    return hasTag(token, tag) ? { ...token, text: token.text.slice(0, stemLength) } : token;
  });
}

/** The position after the last token counts as the start of a line. */
export function isLineStart(token) {
  return token === undefined || token.breakBefore === BREAK.wrap || token.breakBefore === BREAK.paragraph;
}

/** True when the token continues the text before it, on the same line or after a wrap. */
export function isContinuation(token) {
  return token !== undefined && token.breakBefore <= BREAK.wrap;
}

function hasVisibleSpace(token) {
  return token.hasSpaceBefore && !hasTag(token, 'comma', 'fullStop');
}

export function joinText(tokens) {
  return tokens.map((token, index) => (index > 0 && hasVisibleSpace(token) ? ` ${token.text}` : token.text)).join('');
}

export function mergeTokens(tokens, tags) {
  return {
    ...tokens[0],
    text: joinText(tokens),
    key: tokens.map((token) => token.key).join(''),
    tags,
    caseEnding: tokens.at(-1).caseEnding,
    words: [...new Set(tokens.flatMap((token) => token.words))],
  };
}

/** Returns a copy of a label's unit to follow a number. It has no words, so a field's box covers the number alone. */
export function copyUnitToken(unit) {
  return { ...unit, words: [], hasSpaceBefore: true, breakBefore: BREAK.none };
}

/** Replaces each group that readGroup(tokens, index) finds, as { token, endIndex }, with its token. */
export function replaceGroups(tokens, readGroup) {
  const groupedTokens = [];
  let index = 0;
  while (index < tokens.length) {
    const group = readGroup(tokens, index) ?? { token: tokens[index], endIndex: index + 1 };
    groupedTokens.push(group.token);
    index = group.endIndex;
  }
  return groupedTokens;
}
