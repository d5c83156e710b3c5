import { createConversionReport } from './createConversionReport.js';
import { createPlotReport } from './createPlotReport.js';
import { createShareReport } from './createShareReport.js';

/**
 * @typedef {{ label: string, value: string, description?: string }} ReportRow
 *
 * The wording of a calculation. The calculator, the saved view and the shared text all read it, so they agree.
 * @typedef {object} CalculationReport
 * @property {string} caption What the headline is.
 * @property {boolean} hasCaveat Whether the result is estimated, uncertain, rounded or unbalanced.
 * @property {string} headline The main result in one phrase, which states any caveat.
 * @property {ReportRow | null} mainArea Shown in large type instead of the headline.
 * @property {ReportRow[]} detailRows The result in other units.
 * @property {ReportRow[]} extraRows Results that do not fit the result card.
 * @property {ReportRow[]} inputRows
 * @property {string | null} warning
 * @property {string | null} note
 */

const REPORT_CREATOR_BY_KIND = { area: createPlotReport, convert: createConversionReport, anaGanda: createShareReport };

/** @returns {CalculationReport} */
export function createCalculationReport(calculation, decimalPlaceCount) {
  return REPORT_CREATOR_BY_KIND[calculation.kind](calculation, decimalPlaceCount);
}
