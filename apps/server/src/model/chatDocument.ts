import type { ChatStats } from '@warmread/contracts';
import { DateTime } from 'luxon';

import type { Brief } from './model';

function daysBetween(wallTime: string, day: string): number {
  const dayOf = (iso: string) => DateTime.fromISO(iso, { zone: 'utc' }).startOf('day');
  // A phone east of Greenwich can be a day ahead of the server.
  return Math.max(0, dayOf(day).diff(dayOf(wallTime), 'days').days);
}

/** Under the names that the prompt explains, and by A and B like the messages. */
function describeStats(stats: ChatStats) {
  return {
    messageCount: { A: stats.countSelf, B: stats.countOther },
    medianReplySeconds: { A: stats.medianReplySelfSec, B: stats.medianReplyOtherSec },
    conversationStarts: { A: stats.starterSelf, B: stats.starterOther },
    questionPercent: { A: stats.questionPctSelf, B: stats.questionPctOther },
    emojiPercent: { A: stats.emojiPctSelf, B: stats.emojiPctOther },
    messagesByHour: stats.hourHistogram,
    peakHour: stats.peakHour,
    lateNightPercent: stats.lateNightPct,
    weekly: stats.weekly.map((week, index) => ({
      weekStart: week.weekStart,
      A: week.self,
      B: week.other,
      ...(index === stats.weekly.length - 1 && { unfinished: true }),
    })),
  };
}

/**
 * The user's turn: one JSON document, so no message can close a tag or pose as another part of
 * the prompt. The install and subscriber IDs stay behind.
 */
export function describeChat({ request, readingLanguage, today }: Brief): string {
  return JSON.stringify({
    today,
    readingLanguage,
    chatLanguage: request.language,
    messenger: request.messenger,
    firstMessageAt: request.firstMessageAt,
    lastMessageAt: request.lastMessageAt,
    daysSinceLastMessage: daysBetween(request.lastMessageAt, today),
    statistics: describeStats(request.stats),
    recentMessages: request.mode === 'full' ? request.messages : null,
  });
}
