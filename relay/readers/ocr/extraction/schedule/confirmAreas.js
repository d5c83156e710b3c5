import { DEFAULT_UNIT_STANDARDS } from '../../../../../src/models/areaUnits.js';
import { sumAreas } from '../../../../../src/models/deed/parsing/areaStatements.js';
import { parseArea } from '../../../../../src/models/deed/parsing/parseArea.js';

function parseDecimals(field) {
  return field ? parseArea(field.text, DEFAULT_UNIT_STANDARDS).amountDecimal : null;
}

function markClear(field) {
  return { ...field, extractionStatus: 'clear' };
}

/** Rows that add up to a total written elsewhere were read correctly, whatever OCR's confidence in each was. */
export function confirmAreas(lands, statedTotalArea) {
  const rowDecimals = lands.map((land) => parseDecimals(land.transferredArea));
  const isSeparateStatement = lands.every((land) => land.transferredArea?.boundingBox !== statedTotalArea?.boundingBox);
  if (!isSeparateStatement || rowDecimals.includes(null) || sumAreas(rowDecimals) !== parseDecimals(statedTotalArea)) {
    return { lands, statedTotalArea };
  }
  return {
    lands: lands.map((land) => ({ ...land, transferredArea: markClear(land.transferredArea) })),
    statedTotalArea: markClear(statedTotalArea),
  };
}
