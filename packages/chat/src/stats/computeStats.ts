import type { ChatStats } from '@warmread/contracts';

import type { Chat, Sender } from '../chat';
import { LATE_NIGHT_END, percent } from './rules';

/** The six statistics, with `self` as the user. The messages were counted while they were read. */
export function computeStats(chat: Chat, self: Sender): ChatStats {
  const { sides, hours, weekStarts } = chat.tally;
  const mine = sides[self];
  const theirs = sides[self === 0 ? 1 : 0];
  const lateNight = hours.slice(0, LATE_NIGHT_END).reduce((sum, count) => sum + count, 0);
  return {
    countSelf: mine.count,
    countOther: theirs.count,
    medianReplySelfSec: mine.medianReplySec,
    medianReplyOtherSec: theirs.medianReplySec,
    starterSelf: mine.starts,
    starterOther: theirs.starts,
    hourHistogram: [...hours],
    peakHour: hours.indexOf(Math.max(...hours)),
    lateNightPct: percent(lateNight, mine.count + theirs.count),
    questionPctSelf: percent(mine.questions, mine.count),
    questionPctOther: percent(theirs.questions, theirs.count),
    emojiPctSelf: percent(mine.emoji, mine.count),
    emojiPctOther: percent(theirs.emoji, theirs.count),
    weekly: weekStarts.map((weekStart, week) => ({
      weekStart,
      self: mine.weekly[week]!,
      other: theirs.weekly[week]!,
    })),
  };
}
