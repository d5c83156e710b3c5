import { convertArea, PRIMARY_AREA_UNITS } from '../areaUnits.js';

/** Returns an area in each of PRIMARY_AREA_UNITS, at full precision. */
export function createAreaOutputs(value, fromUnit, unitStandards) {
  return Object.fromEntries(
    PRIMARY_AREA_UNITS.map((unit) => [unit, convertArea(value, fromUnit, unit, unitStandards)]),
  );
}
