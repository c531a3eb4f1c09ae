import type { ChatStats } from '@warmread/contracts';
import emojiRegex from 'emoji-regex';

export interface PlainMessage {
  /** The written time and the real one, in seconds since 1970. */
  wall: number;
  instant: number;
  isSelf: boolean;
  isSticker: boolean;
  text: string;
}

const HOUR = 3600;
const DAY = 24 * HOUR;

const percent = (part: number, whole: number) => Math.round((part * 1000) / whole) / 10;

function median(values: number[]): number | null {
  if (values.length === 0) return null;
  const sorted = values.sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return Math.round((sorted[Math.floor(middle)]! + sorted[Math.ceil(middle)]!) / 2);
}

function sideStats(messages: readonly PlainMessage[], isSelf: boolean) {
  const emoji = emojiRegex();
  const replies: number[] = [];
  const totals = { count: 0, starts: 0, questions: 0, emoji: 0 };
  messages.forEach((message, index) => {
    if (message.isSelf !== isSelf) return;
    const previous = messages[index - 1];
    const gap = previous ? message.instant - previous.instant : Infinity;
    totals.count++;
    if (gap >= 6 * HOUR) totals.starts++;
    if (previous?.isSelf !== isSelf && gap >= 0 && gap <= 12 * HOUR) replies.push(gap);
    if (/[?？؟]/.test(message.text.replace(/https?:\/\/\S*\w/g, ''))) totals.questions++;
    if (message.isSticker || message.text.search(emoji) !== -1) totals.emoji++;
  });
  return { ...totals, median: median(replies) };
}

/** Weeks since the last Monday of 1969. */
const weekOf = (wall: number) => Math.floor((wall / DAY + 3) / 7);

function weekly(messages: readonly PlainMessage[]): ChatStats['weekly'] {
  const weeks = messages.map(({ wall }) => weekOf(wall));
  const last = weeks.reduce((a, b) => Math.max(a, b));
  const first = Math.max(
    last - 11,
    weeks.reduce((a, b) => Math.min(a, b))
  );
  const rows = Array.from({ length: last - first + 1 }, (_, index) => ({
    weekStart: new Date(((first + index) * 7 - 3) * DAY * 1000).toISOString().slice(0, 10),
    self: 0,
    other: 0,
  }));
  messages.forEach(({ isSelf }, index) => {
    if (weeks[index]! >= first) rows[weeks[index]! - first]![isSelf ? 'self' : 'other']++;
  });
  return rows;
}

/** The six statistics the obvious way, sharing no code with the engine: its yardstick. */
export function plainStats(messages: readonly PlainMessage[]): ChatStats {
  const [self, other] = [sideStats(messages, true), sideStats(messages, false)];
  const hours = new Array<number>(24).fill(0);
  messages.forEach(({ wall }) => hours[Math.floor(wall / HOUR) % 24]!++);
  return {
    countSelf: self.count,
    countOther: other.count,
    medianReplySelfSec: self.median,
    medianReplyOtherSec: other.median,
    starterSelf: self.starts,
    starterOther: other.starts,
    hourHistogram: hours,
    peakHour: hours.indexOf(Math.max(...hours)),
    lateNightPct: percent(
      hours.slice(0, 5).reduce((a, b) => a + b),
      messages.length
    ),
    questionPctSelf: percent(self.questions, self.count),
    questionPctOther: percent(other.questions, other.count),
    emojiPctSelf: percent(self.emoji, self.count),
    emojiPctOther: percent(other.emoji, other.count),
    weekly: weekly(messages),
  };
}
