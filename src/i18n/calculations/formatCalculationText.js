import { i18n } from '../i18n.js';
import { createCalculationReport } from './createCalculationReport.js';
import { formatStandardsNote } from './formatStandards.js';

function formatRow({ label, value, description }) {
  return description ? `${label}: ${value} (${description})` : `${label}: ${value}`;
}

/** Writes a Calculation or a CalcRecord as a message from which the recipient can repeat it. */
export function formatCalculationText(calculation, decimalPlaceCount) {
  const report = createCalculationReport(calculation, decimalPlaceCount);
  const resultRows = [{ label: report.caption, value: report.headline }, ...report.detailRows, ...report.extraRows];
  const paragraphs = [
    [calculation.label, i18n.t(`calculator.titles.${calculation.kind}`)],
    report.inputRows.map(formatRow),
    resultRows.map(formatRow),
    [report.warning, report.note, formatStandardsNote(calculation), i18n.t('calculator.signature')],
  ];
  return paragraphs.map((lines) => lines.filter(Boolean).join('\n')).join('\n\n');
}
