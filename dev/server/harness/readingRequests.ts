import type { ChatStats, ReadingRequest } from '@warmread/contracts';

const WEEK_MS = 7 * 24 * 60 * 60_000;
const FIRST_MONDAY = Date.UTC(2025, 11, 22);

export const STATS: ChatStats = {
  countSelf: 412,
  countOther: 455,
  medianReplySelfSec: 360,
  medianReplyOtherSec: 240,
  starterSelf: 12,
  starterOther: 18,
  hourHistogram: Array.from({ length: 24 }, (_, hour) => hour * 3),
  peakHour: 23,
  lateNightPct: 3.5,
  questionPctSelf: 17.5,
  questionPctOther: 21.1,
  emojiPctSelf: 22.3,
  emojiPctOther: 30.8,
  weekly: Array.from({ length: 12 }, (_, week) => ({
    weekStart: new Date(FIRST_MONDAY + week * WEEK_MS).toISOString().slice(0, 10),
    self: 29 + week,
    other: 32 + week,
  })),
};

/** A valid body for `POST /readings`: with `texts` a full one, and without them stats only. */
export function readingRequest(installId: string, texts?: string[]): ReadingRequest {
  const fields = {
    installId,
    subscriberId: null,
    messenger: 'whatsapp',
    language: 'en',
    firstMessageAt: '2025-12-22T18:30:00',
    lastMessageAt: '2026-03-10T23:05:00',
    stats: STATS,
  } as const;
  if (!texts) return { ...fields, mode: 'statsOnly' };
  return {
    ...fields,
    mode: 'full',
    messages: texts.map((text, index) => ({ sender: index % 2 === 0 ? 'B' : 'A', text })),
  };
}
