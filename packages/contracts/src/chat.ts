import { z } from 'zod';

import { MAX_WEEKS } from './limits';

export const messengerSchema = z.enum([
  'whatsapp',
  'line',
  'kakao_mobile',
  'kakao_pc',
  'kakao_mac',
]);
export type Messenger = z.infer<typeof messengerSchema>;

export const SIDES = ['self', 'other'] as const;
export const sideSchema = z.enum(SIDES);
export type Side = z.infer<typeof sideSchema>;
export type BySide<T> = Record<Side, T>;

/** A BCP-47 tag; `und` when the language is unknown. */
export const languageSchema = z
  .string()
  .max(35)
  .regex(/^[a-z]{2,3}(-[A-Za-z0-9]{2,8})*$/);

/** A time as the export wrote it, with no zone: `2026-03-14T09:05:00`. */
export const wallTimeSchema = z.iso.datetime({ local: true }).max(19);

const count = z.int().nonnegative();
const percent = z.number().min(0).max(100);

export const chatStatsSchema = z.strictObject({
  countSelf: count,
  countOther: count,
  medianReplySelfSec: count.nullable(),
  medianReplyOtherSec: count.nullable(),
  starterSelf: count,
  starterOther: count,
  hourHistogram: z.array(count).length(24),
  peakHour: z.int().min(0).max(23),
  lateNightPct: percent,
  questionPctSelf: percent,
  questionPctOther: percent,
  emojiPctSelf: percent,
  emojiPctOther: percent,
  weekly: z
    .array(z.strictObject({ weekStart: z.iso.date(), self: count, other: count }))
    .max(MAX_WEEKS),
});
export type ChatStats = z.infer<typeof chatStatsSchema>;
