import { DEFAULT_UNIT_STANDARDS } from '../../../../../src/models/areaUnits.js';
import { sumAreas } from '../../../../../src/models/deed/parsing/areaStatements.js';
import { parseArea } from '../../../../../src/models/deed/parsing/parseArea.js';
import { calculateTotalArea } from '../../../../../src/models/deed/totalArea.js';
import { markClear, markUncertain } from '../createField.js';
import { markPlotUncertain } from './markPlotUncertain.js';

/** A row that exceeds the stated total by less is more likely a writer's error than other land. */
const MAX_ROW_TO_TOTAL_RATIO = 2;

function parseAreaField(field) {
  return parseArea(field?.text ?? '', DEFAULT_UNIT_STANDARDS);
}

function markUncertainUnlessCorroborated(field) {
  return parseAreaField(field).isCorroborated ? field : markUncertain(field);
}

/** A row for which the stated total has no room may come from the ownership history or from a repeated schedule. */
function markSurplusPlots(lands, statedDecimal) {
  const rowDecimals = lands.map((land) => parseAreaField(land.transferredArea).amountDecimal);
  return lands.map((land, index) => {
    const isAfterTotal = sumAreas(rowDecimals.slice(0, index)) === statedDecimal;
    return isAfterTotal || rowDecimals[index] > statedDecimal * MAX_ROW_TO_TOTAL_RATIO ? markPlotUncertain(land) : land;
  });
}

/**
 * Where the rows add up to a total written elsewhere, a clear total confirms the rows, and clear rows the total. Where
 * they do not, any figure that its own words do not confirm may be the misread one. No value changes.
 */
export function confirmAreas(lands, statedTotalArea, deedCategory) {
  const statedArea = parseAreaField(statedTotalArea);
  const totalArea = calculateTotalArea({
    deedCategory,
    lands: lands.map((land) => ({
      transferredArea: parseAreaField(land.transferredArea),
      dagArea: parseAreaField(land.dagArea),
    })),
    statedTotalArea: statedArea,
  });
  const isSameStatement = lands.some((land) => land.transferredArea?.boundingBox === statedTotalArea?.boundingBox);
  if (totalArea === null || statedArea.amountDecimal === null || isSameStatement) return { lands, statedTotalArea };

  // One misread digit can change a row and the total alike.
  const isClear = (field) => field.extractionStatus === 'clear';
  const hasClearRows = lands.every((land) => isClear(land.transferredArea));
  const hasClearSide = isClear(statedTotalArea) || hasClearRows;
  if (!totalArea.hasStatedTotalMismatch && !hasClearSide) return { lands, statedTotalArea };

  const updateStatus = totalArea.hasStatedTotalMismatch ? markUncertainUnlessCorroborated : markClear;
  const markedLands =
    hasClearRows && isClear(statedTotalArea) ? markSurplusPlots(lands, statedArea.amountDecimal) : lands;
  return {
    lands: markedLands.map((land) => ({ ...land, transferredArea: updateStatus(land.transferredArea) })),
    statedTotalArea: updateStatus(statedTotalArea),
  };
}
