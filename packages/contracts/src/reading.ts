import { z } from 'zod';

import { quotaStatusSchema } from './quota';

export const levelSchema = z.enum(['low', 'mild', 'warm', 'high']);
export type Level = z.infer<typeof levelSchema>;

export function levelOf(score: number): Level {
  if (score >= 75) return 'high';
  if (score >= 50) return 'warm';
  return score >= 25 ? 'mild' : 'low';
}

/** In `one_sided_self` the user carries the chat; in `one_sided_other` the other person does. */
export const relationshipTypeSchema = z.enum([
  'mutual_spark',
  'slow_burn',
  'friendly',
  'one_sided_self',
  'one_sided_other',
  'cooling_off',
  'rekindling',
  'unclear',
]);
export type RelationshipType = z.infer<typeof relationshipTypeSchema>;

/** Stands for the other person in a reading; the phone shows the nickname in its place. */
export const OTHER_PERSON_TOKEN = '{B}';

export const scoreSchema = z.int().min(0).max(100);

/** The reply to `POST /readings`. `quota.tier` is the tier that it was counted under. */
export const readingReplySchema = z.object({
  score: scoreSchema,
  level: levelSchema,
  type: relationshipTypeSchema,
  summary: z.string().min(1),
  reasons: z.array(z.string().min(1)).length(3),
  /** Null when the right advice is to send nothing, as after a clear "no". */
  nextMessage: z.string().min(1).nullable(),
  keepInMind: z.string().min(1),
  quota: quotaStatusSchema,
});
export type ReadingReply = z.infer<typeof readingReplySchema>;
