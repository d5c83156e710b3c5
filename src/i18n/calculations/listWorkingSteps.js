import { convertArea } from '../../models/areaUnits.js';
import { formatMeasurement } from '../../models/numerals.js';
import {
  averageOppositeSides,
  calculateSemiperimeter,
  calculateTriangleArea,
  listTriangles,
} from '../../models/plot/plotGeometry.js';
import {
  FEET_PER_LENGTH_UNIT,
  getInchesName,
  getSideLengthsFeet,
  INCHES_PER_FOOT,
  isPlotEstimate,
  listBoundaryLengthsFeet,
  listMeasuredSideNames,
} from '../../models/plot/plotSides.js';
import { formatArea } from '../formatArea.js';
import { i18n } from '../i18n.js';

// Shows FEET_PER_METRE whole.
const OPERAND_DECIMAL_PLACE_COUNT = 5;
const TARGET_UNITS = ['decimal', 'katha', 'bigha', 'acre'];

function formatOperand(value) {
  return formatMeasurement(value, OPERAND_DECIMAL_PLACE_COUNT, { shouldTrimZeros: true });
}

function joinOperands(values, operator) {
  return values.map(formatOperand).join(` ${operator} `);
}

function formatHalfSum(values) {
  return `(${joinOperands(values, '+')}) ÷ ${formatOperand(2)}`;
}

function createLengthStep(label, expression, lengthFeet) {
  return { label, equation: `${expression} = ${formatOperand(lengthFeet)} ${i18n.t('plot.lengthUnits.foot')}` };
}

function createAreaStep(label, expression, areaSqft) {
  return { label, equation: `${expression} = ${formatOperand(areaSqft)} ${i18n.t('areaUnits.sqft')}` };
}

function listLengthConversionSteps(inputs) {
  if (inputs.lengthUnit === 'foot') return [];
  const lengthsFeet = getSideLengthsFeet(inputs);

  return listMeasuredSideNames(inputs).map((sideName) => {
    const length = inputs[sideName] ?? 0;
    const inches = inputs[getInchesName(sideName)] ?? 0;
    const expression =
      inputs.lengthUnit === 'footInch'
        ? `${formatOperand(length)} + (${joinOperands([inches, INCHES_PER_FOOT], '÷')})`
        : joinOperands([length, FEET_PER_LENGTH_UNIT[inputs.lengthUnit]], '×');
    return createLengthStep(i18n.t(`plot.sides.${sideName}`), expression, lengthsFeet[sideName]);
  });
}

function createProductStep(lengthsFeet, areaSqft) {
  return createAreaStep(i18n.t('plot.working.product'), joinOperands(lengthsFeet, '×'), areaSqft);
}

function listAverageSteps(inputs) {
  const { north, south, east, west } = getSideLengthsFeet(inputs);
  const { lengthFeet, widthFeet, areaSqft } = averageOppositeSides(inputs);
  return [
    createLengthStep(i18n.t('plot.working.averageLength'), formatHalfSum([north, south]), lengthFeet),
    createLengthStep(i18n.t('plot.working.averageWidth'), formatHalfSum([east, west]), widthFeet),
    createProductStep([lengthFeet, widthFeet], areaSqft),
  ];
}

function listHeronSteps(sideLengths, triangle) {
  const semiperimeter = calculateSemiperimeter(sideLengths);
  const factors = [semiperimeter, ...sideLengths.map((sideLength) => semiperimeter - sideLength)];
  const squareRoot = i18n.t('plot.working.squareRoot', { product: joinOperands(factors, '×') });
  return [
    createLengthStep(i18n.t('plot.working.semiperimeter', { triangle }), formatHalfSum(sideLengths), semiperimeter),
    createAreaStep(i18n.t('plot.working.triangleArea', { triangle }), squareRoot, calculateTriangleArea(sideLengths)),
  ];
}

function listAreaSteps({ inputs, outputs }) {
  if (inputs.shape === 'rectangle') return [createProductStep(listBoundaryLengthsFeet(inputs), outputs.sqft)];
  if (inputs.shape === 'triangle') {
    return listHeronSteps(listBoundaryLengthsFeet(inputs), i18n.t('plot.shapes.triangle'));
  }
  if (isPlotEstimate(inputs)) return listAverageSteps(inputs);

  const triangles = listTriangles(inputs);
  const areaSum = joinOperands(triangles.map(calculateTriangleArea), '+');
  return [
    ...listHeronSteps(triangles[0], i18n.t('plot.working.northTriangle')),
    ...listHeronSteps(triangles[1], i18n.t('plot.working.southTriangle')),
    createAreaStep(i18n.t('plot.working.triangleSum'), areaSum, outputs.sqft),
  ];
}

/** Returns the arithmetic of a plot calculation as { label, equation } steps that can be checked on paper. */
export function listWorkingSteps(calculation, decimalPlaceCount) {
  const { inputs, outputs, unitStandards } = calculation;
  const unitSteps = TARGET_UNITS.map((unit) => {
    const quotient = joinOperands([outputs.sqft, convertArea(1, unit, 'sqft', unitStandards)], '÷');
    return {
      label: i18n.t(`areaUnits.${unit}`),
      equation: `${quotient} = ${formatArea(outputs[unit], unit, decimalPlaceCount)}`,
    };
  });
  return [...listLengthConversionSteps(inputs), ...listAreaSteps(calculation), ...unitSteps];
}
