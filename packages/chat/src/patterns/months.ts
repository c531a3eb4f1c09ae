import { median, medianOfCounts } from '../stats/median';
import { MAX_REPLY_GAP } from '../stats/rules';
import { DAY } from '../time/units';
import { repliesOn, sum, type ActiveDay } from './activeDays';
import type { MonthPattern } from './schema';
import { bySide, type Selection } from './selection';

/** Above this many replies, counting them by the second is faster than sorting them. */
const FEW_REPLIES = 100;

function medianReply(gaps: readonly number[]): number | null {
  if (gaps.length <= FEW_REPLIES) return median(gaps);
  const counts = new Uint32Array(MAX_REPLY_GAP + 1);
  for (const gap of gaps) counts[gap]!++;
  return medianOfCounts(counts, gaps.length);
}

/** Months since January 1970. */
function monthOf({ day }: ActiveDay): number {
  const date = new Date(day * DAY * 1000);
  return (date.getUTCFullYear() - 1970) * 12 + date.getUTCMonth();
}

export function months(selection: Selection, days: readonly ActiveDay[]): MonthPattern[] {
  if (!days[0]) return [];
  const first = monthOf(days[0]);
  const daysByMonth: (ActiveDay[] | undefined)[] = [];
  for (const day of days) (daysByMonth[monthOf(day) - first] ??= []).push(day);

  return Array.from(daysByMonth, (inMonth = [], offset) => ({
    month: new Date(Date.UTC(1970, first + offset)).toISOString().slice(0, 'yyyy-mm'.length),
    messages: bySide(selection, who => sum(inMonth.map(({ messages }) => messages[who]))),
    medianReplySec: bySide(selection, who => medianReply(repliesOn(inMonth, who))),
    starts: bySide(selection, who => sum(inMonth.map(({ starts }) => starts[who]))),
  }));
}
