import { sideSchema } from '@warmread/contracts';
import { z } from 'zod';

const count = z.int().nonnegative();
const date = z.iso.date();
const bySide = <T extends z.ZodType>(value: T) => z.object({ self: value, other: value });

const dateRangeSchema = z.object({ from: date, to: date });
/** Days as the export wrote them, such as `2026-03-14`. Both ends are included. */
export type DateRange = z.infer<typeof dateRangeSchema>;

const changeSchema = z.object({
  /** Null when the period has nothing to measure, such as no replies. */
  before: z.number().nonnegative().nullable(),
  after: z.number().nonnegative().nullable(),
  /**
   * Which way the number went, so `up` in reply time means slower. `same` is a change that is
   * small or within the chat's usual swings; `tooFew` means that there is too little to tell.
   */
  verdict: z.enum(['up', 'down', 'same', 'tooFew']),
});
export type Change = z.infer<typeof changeSchema>;
export type Verdict = Change['verdict'];

const comparisonSchema = z.object({
  /** The length of each period: 4, or fewer where the chat doesn't hold two such periods. */
  weeks: z.int().positive(),
  before: dateRangeSchema,
  after: dateRangeSchema,
  messages: bySide(changeSchema),
  medianReplySec: bySide(changeSchema),
  starts: bySide(changeSchema),
  /** Questions as a percentage of that side's messages, to one decimal. */
  questionPct: bySide(changeSchema),
});
/** Two equal periods that don't overlap, side by side. */
export type Comparison = z.infer<typeof comparisonSchema>;

/** `variance` is that of the total, estimated from how much the days differ. */
const dailyTotalSchema = z.object({ total: count, variance: count });
export type DailyTotal = z.infer<typeof dailyTotalSchema>;

/** `lowSec` and `highSec` bound what the median could have been by chance. */
const replySummarySchema = z.object({ count, medianSec: count, lowSec: count, highSec: count });
export type ReplySummary = z.infer<typeof replySummarySchema>;

const periodSchema = z.object({
  range: dateRangeSchema,
  messages: bySide(dailyTotalSchema),
  starts: bySide(dailyTotalSchema),
  questions: bySide(count),
  replies: bySide(replySummarySchema.nullable()),
});
/** All that a comparison needs to know about some weeks of a chat. */
export type Period = z.infer<typeof periodSchema>;

const monthSchema = z.object({
  /** Such as `2026-03`. */
  month: z.string().regex(/^\d{4}-\d{2}$/),
  messages: bySide(count),
  medianReplySec: bySide(count.nullable()),
  starts: bySide(count),
});
export type MonthPattern = z.infer<typeof monthSchema>;

const callsSchema = z.object({
  /** Every call record, missed ones included. */
  count,
  missed: count,
  /** Can add up to less than `count`, since some exports don't say who called. */
  startedBy: bySide(count),
  /** Both are null when no call has a length. */
  totalSec: count.nullable(),
  longestSec: count.nullable(),
});

/** Stored with each analysis, so it is compact and holds no message text. */
export const patternsSchema = z.object({
  /** How many messages the patterns describe. Both are 0 for a date range that holds none. */
  messages: bySide(count),
  /** Messages by `[weekday][hour]`, Monday first. */
  heatMap: z.array(z.array(count).length(24)).length(7),
  /** Every month from the first message to the last, silent ones included. */
  months: z.array(monthSchema),
  /** The most days in a row with a message from either side. */
  longestStreak: dateRangeSchema.extend({ days: count }).nullable(),
  longestSilence: dateRangeSchema.extend({ seconds: count, brokenBy: sideSchema }).nullable(),
  busiestDay: z.object({ date, messages: count }).nullable(),
  /** Replies by speed. Each reply is in one band only. */
  replyBands: bySide(
    z.object({ under1Min: count, under5Min: count, under1Hour: count, upTo12Hours: count })
  ),
  /** How often each side wrote again after an hour or more with no reply. */
  followUps: bySide(count),
  /** How many conversations ended with each side's message. */
  lastWord: bySide(count),
  /** Characters in a text message, with an emoji as one. Null for a side that sent no text. */
  messageLength: bySide(z.object({ average: count, longest: count }).nullable()),
  /** Messages that are media, are a sticker or hold a link. */
  shared: bySide(
    z.object({
      media: count,
      /** Null when the export writes stickers and photos alike; they are then among `media`. */
      stickers: count.nullable(),
      links: count,
    })
  ),
  calls: callsSchema,
  /** Up to five, most used first. */
  topEmoji: bySide(z.array(z.object({ emoji: z.string(), count }))),
  /** The last weeks against as many before them. Null when the chat is under two weeks long. */
  lately: comparisonSchema.nullable(),
  /** The last one, two, three and four weeks, as far as the chat goes back; for `compareExports`. */
  lastWeeks: z.array(periodSchema),
});
export type Patterns = z.infer<typeof patternsSchema>;
