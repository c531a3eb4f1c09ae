import { z } from 'zod';

export const HEADERS = {
  installId: 'X-Install-Id',
  subscriberId: 'X-Subscriber-Id',
  storeProof: 'X-Store-Proof',
  idempotencyKey: 'Idempotency-Key',
  language: 'Accept-Language',
} as const;

/**
 * The body of every failure but the quota's 429, which is a `QuotaStatus`.
 * - `busy`: the model, a store or the database failed, and trying again may work.
 * - `declined`: the model would not read these messages.
 * - `rateLimited`, `atCapacity`: a guard on cost, with the time to come back in `retryAt`.
 */
export const apiErrorSchema = z.object({
  error: z.enum([
    'invalidRequest',
    'tooLarge',
    'notFound',
    'busy',
    'declined',
    'rateLimited',
    'atCapacity',
  ]),
  retryAt: z.iso.datetime().optional(),
});
export type ApiError = z.infer<typeof apiErrorSchema>;
