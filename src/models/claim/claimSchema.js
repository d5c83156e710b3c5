import { z } from 'zod';
import { AREA_UNITS } from '../areaUnits.js';

export const CLAIM_SURVEYS = ['CS', 'SA', 'RS', 'BS'];

/** What the other party claims, as the user typed it. An empty text is an item that is not checked. */
export const claimSchema = z.object({
  sellerName: z.string(),
  mouza: z.string(),
  dagNumber: z.string(),
  khatianNumber: z.string(),
  survey: z.enum(CLAIM_SURVEYS).nullable(),
  area: z.string(),
  areaUnit: z.enum(AREA_UNITS),
});

export const EMPTY_CLAIM = {
  sellerName: '',
  mouza: '',
  dagNumber: '',
  khatianNumber: '',
  survey: null,
  area: '',
  areaUnit: 'decimal',
};
