import { DEFAULT_UNIT_STANDARDS } from '../../src/models/areaUnits.js';
import { createConversion } from '../../src/models/calculations/conversion.js';
import { createPlotCalculation } from '../../src/models/plot/plotCalculation.js';
import { createShareCalculation } from '../../src/models/shares/shareCalculation.js';

const RECTANGLE = { shape: 'rectangle', lengthUnit: 'foot', length: 60, width: 30 };
const UNEVEN_PLOT = {
  shape: 'quadrilateral',
  lengthUnit: 'foot',
  diagonalStart: 'northWest',
  north: 100,
  south: 70,
  east: 50,
  west: 40,
};
const CONVERSION = { amount: 33, unit: 'decimal', source: 'typed' };
const ONE_THIRD = { mode: 'single', wholeDecimal: 74, ana: 5, ganda: 6, kada: 2, kranti: 2, til: 0 };
const SHARED_HOLDING = { mode: 'owners', wholeDecimal: 120 };
const OWNERS = [
  { name: 'আব্দুল করিম', tilCount: 30720 },
  { name: 'আব্দুল রহিম', tilCount: 30720 },
  { name: 'আমেনা খাতুন', tilCount: 15360 },
];

/** CalcRecords without id and createdAt. */
export const SAMPLE_CALCULATIONS = [
  { label: 'উত্তর ভিটা', ...createPlotCalculation(RECTANGLE, DEFAULT_UNIT_STANDARDS) },
  { label: 'বিলের জমি', ...createConversion(CONVERSION, DEFAULT_UNIT_STANDARDS) },
  { label: 'দাদার অংশ', ...createShareCalculation(ONE_THIRD, DEFAULT_UNIT_STANDARDS) },
  { label: 'পুকুরপাড়ের জমি', ...createPlotCalculation(UNEVEN_PLOT, DEFAULT_UNIT_STANDARDS) },
  { label: 'ভাইবোনের ভাগ', ...createShareCalculation(SHARED_HOLDING, DEFAULT_UNIT_STANDARDS, OWNERS) },
];
