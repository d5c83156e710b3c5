import { z } from 'zod';

/** The response of GET /info. */
export const relayInfoSchema = z.object({
  reader: z.string(),
  supportsHandwriting: z.boolean(),
  provider: z.object({ name: z.string(), retentionDays: z.number().int().nonnegative() }).nullable(),
});
