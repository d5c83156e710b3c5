import { i18n } from '../i18n.js';

/** Names the regional sizes on which a kind of calculation depends: ১ কাঠা = ৭২০ বর্গফুট. */
export function formatStandards({ kind, unitStandards }) {
  const katha = i18n.t('unitStandards.katha', unitStandards);
  return kind === 'convert' ? `${katha} · ${i18n.t('unitStandards.kani', unitStandards)}` : katha;
}

export function formatStandardsNote(calculation) {
  return i18n.t('calculator.standardsNote', { standards: formatStandards(calculation) });
}
