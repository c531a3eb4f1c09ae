import { z } from 'zod';

import { planSchema, tierSchema } from './billing';

/** The reply to `GET /quota`, and the whole body of a 429. */
export const quotaStatusSchema = z.object({
  dayUsed: z.int().nonnegative(),
  dayLimit: z.int().positive(),
  monthUsed: z.int().nonnegative(),
  monthLimit: z.int().positive().nullable(),
  resetsAt: z.iso.datetime(),
  tier: tierSchema,
  plan: planSchema.nullable(),
  expiresAt: z.iso.datetime().nullable(),
});
export type QuotaStatus = z.infer<typeof quotaStatusSchema>;

/** How many readings can still be had today, under both limits. */
export function readingsLeft({ dayUsed, dayLimit, monthUsed, monthLimit }: QuotaStatus): number {
  return Math.max(0, Math.min(dayLimit - dayUsed, (monthLimit ?? Infinity) - monthUsed));
}
