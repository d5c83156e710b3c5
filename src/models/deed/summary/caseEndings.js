const FINAL_HASANTA = /\u09cd(?:\u200c|\u200d)?$/; // the end of উল্লাহ্

/** The first rule that matches the end of a noun gives its genitive. */
const GENITIVE_RULES = [
  { nounEnd: /ৎ$/, replacement: 'তের' }, // রণজিৎ
  { nounEnd: FINAL_HASANTA, replacement: 'ের' },
  { nounEnd: /[\u0985-\u0994\u0982]$/, replacement: '$&য়ের' }, // হাই and গং: a full vowel or an anusvara
  { nounEnd: /[\u09be-\u09cc\u0981]$/, replacement: '$&র' }, // আলী and খাঁ: a vowel sign or a chandrabindu
  { nounEnd: /[\u0995-\u09b9\u09bc\u09dc-\u09df]$/, replacement: '$&ের' }, // বেগম and রায়: a consonant
];

function findGenitiveRule(noun) {
  return GENITIVE_RULES.find(({ nounEnd }) => nounEnd.test(noun));
}

/** রোকেয়া বেগম becomes রোকেয়া বেগমের. An abbreviation, a bracket or a Latin letter takes a hyphen: লিঃ-এর. */
export function inflectGenitive(noun) {
  const rule = findGenitiveRule(noun);
  return rule ? noun.replace(rule.nounEnd, rule.replacement) : `${noun}-এর`;
}

/** রোকেয়া বেগম becomes রোকেয়া বেগমকে. A noun that takes a hyphen in the genitive takes one here too. */
export function inflectObjective(noun) {
  return findGenitiveRule(noun) ? `${noun.replace(FINAL_HASANTA, '')}কে` : `${noun}-কে`;
}
