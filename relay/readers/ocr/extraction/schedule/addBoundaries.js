import { createField, createUncertainField, markUncertain } from '../createField.js';
import { trimSigns } from '../tokens/tokenRanges.js';
import { hasEverySide } from './findBoundaries.js';

/** Where a side's label is lost, its neighbour appears to lie on the side before it. */
function createBoundariesField(boundaryTokens) {
  const field = createField(trimSigns(boundaryTokens));
  return hasEverySide(boundaryTokens) ? field : markUncertain(field);
}

/** Gives each land its own set of boundaries. Where their counts differ, the first land has them all, as uncertain. */
export function addBoundaries(lands, boundarySets) {
  const fields =
    boundarySets.length === lands.length
      ? boundarySets.map(createBoundariesField)
      : [createUncertainField(trimSigns(boundarySets.flat()))];
  return lands.map((land, index) => ({ ...land, boundaries: fields[index] ?? null }));
}
