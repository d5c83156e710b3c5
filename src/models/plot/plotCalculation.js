import { z } from 'zod';
import { createAreaOutputs } from '../calculations/createAreaOutputs.js';
import { calculatePlotSqft, isValidPlot } from './plotGeometry.js';
import { DIAGONAL_STARTS, LENGTH_UNITS, PLOT_SHAPES } from './plotSides.js';

export const plotInputsSchema = z
  .object({
    shape: z.enum(PLOT_SHAPES),
    lengthUnit: z.enum(LENGTH_UNITS),
    diagonalStart: z.enum(DIAGONAL_STARTS).optional(),
  })
  .catchall(z.number().nonnegative())
  .refine(isValidPlot, 'the sides in inputs are incomplete or cannot meet');

/** @returns {Calculation} */
export function createPlotCalculation(inputs, unitStandards) {
  const outputs = createAreaOutputs(calculatePlotSqft(inputs), 'sqft', unitStandards);
  return { kind: 'area', inputs, outputs, unitStandards };
}
