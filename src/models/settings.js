import { z } from 'zod';
import { DEFAULT_UNIT_STANDARDS, unitStandardsSchema } from './areaUnits.js';
import { relayInfoSchema } from './relayInfo.js';

export const DECIMAL_PLACE_COUNTS = [2, 3, 4];

/** consentedProvider is the provider, with its retention, to which the user has agreed to send deeds. */
export const settingsSchema = unitStandardsSchema.extend({
  decimals: z.literal(DECIMAL_PLACE_COUNTS),
  consentedProvider: relayInfoSchema.shape.provider,
});

export const DEFAULT_SETTINGS = { ...DEFAULT_UNIT_STANDARDS, decimals: 3, consentedProvider: null };

export function getUnitStandards({ kathaSqft, kaniDecimal }) {
  return { kathaSqft, kaniDecimal };
}
