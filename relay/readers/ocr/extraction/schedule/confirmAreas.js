import { DEFAULT_UNIT_STANDARDS } from '../../../../../src/models/areaUnits.js';
import { parseArea } from '../../../../../src/models/deed/parsing/parseArea.js';
import { calculateTotalArea } from '../../../../../src/models/deed/totalArea.js';
import { markClear, markUncertain } from '../createField.js';

function parseAreaField(field) {
  return parseArea(field?.text ?? '', DEFAULT_UNIT_STANDARDS);
}

function markUncertainUnlessCorroborated(field) {
  return parseAreaField(field).isCorroborated ? field : markUncertain(field);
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
  const hasClearSide = isClear(statedTotalArea) || lands.every((land) => isClear(land.transferredArea));
  if (!totalArea.hasStatedTotalMismatch && !hasClearSide) return { lands, statedTotalArea };

  const updateStatus = totalArea.hasStatedTotalMismatch ? markUncertainUnlessCorroborated : markClear;
  return {
    lands: lands.map((land) => ({ ...land, transferredArea: updateStatus(land.transferredArea) })),
    statedTotalArea: updateStatus(statedTotalArea),
  };
}
