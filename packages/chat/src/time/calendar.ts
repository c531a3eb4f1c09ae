import type { DateOrder } from '../chat';
import { inBatches, type Progress } from '../progress';
import { DAY } from './units';
import { dayStartOf, parseWrittenDate, type WrittenDate } from './writtenDate';

/** A stretch of the file under one date. It holds the messages from `from` up to `to`. */
export interface DateRun {
  date: string;
  from: number;
  to: number;
}

/** What a messenger knows about its own dates. */
export interface DateRules {
  /** Dates in a format other than the file's commonest are skipped. */
  formatOf: (date: WrittenDate) => string;
  /** The weekday written beside the date, from 0 for Monday. */
  weekdayOf?: (date: WrittenDate) => number | undefined;
}

export interface Calendar {
  /** For each run, the wall time at which its day begins; null where its messages are skipped. */
  dayStarts: (number | null)[];
  guessedOrder: DateOrder | null;
}

/** A run's day under each order; null under an order that it rules out. */
interface Day extends Record<DateOrder, number | null> {
  run: DateRun;
  date: WrittenDate;
  format: string;
}

const THURSDAY = 3;
const weekdayAt = (wall: number | null) => (wall === null ? null : (wall / DAY + THURSDAY) % 7);

function readDay(run: DateRun, rules: DateRules): Day | null {
  const date = parseWrittenDate(run.date);
  if (!date) return null;
  let dayFirst = dayStartOf(date, 'dayFirst');
  let monthFirst = dayStartOf(date, 'monthFirst');
  const weekday = date.eitherOrder ? rules.weekdayOf?.(date) : undefined;
  if (weekday !== undefined && weekdayAt(dayFirst) !== weekdayAt(monthFirst)) {
    if (weekdayAt(dayFirst) === weekday) monthFirst = null;
    else if (weekdayAt(monthFirst) === weekday) dayFirst = null;
  }
  return { run, date, format: rules.formatOf(date), dayFirst, monthFirst };
}

function commonestFormat(days: readonly (Day | null)[]): string | undefined {
  const counts = new Map<string, number>();
  days.forEach(day => {
    if (day) counts.set(day.format, (counts.get(day.format) ?? 0) + day.run.to - day.run.from);
  });
  const most = Math.max(...counts.values());
  return [...counts.keys()].find(format => counts.get(format) === most);
}

/** A date with only notices under it is evidence too. */
function countPossible(days: readonly Day[], order: DateOrder): number {
  return days.reduce(
    (sum, day) => (day[order] === null ? sum : sum + Math.max(1, day.run.to - day.run.from)),
    0
  );
}

/** The gaps inside a day are the same in both orders, so only those between days are added up. */
function sumGaps(days: readonly Day[], times: Uint32Array, order: DateOrder): number {
  let sum = 0;
  let previous: number | undefined;
  days.forEach(({ run, [order]: start }) => {
    if (start === null || run.to === run.from) return;
    const first = start + times[run.from]!;
    sum += Math.abs(first - (previous ?? first));
    previous = start + times[run.to - 1]!;
  });
  return sum;
}

function guessOrder(days: readonly Day[], times: Uint32Array): DateOrder {
  const lead = sumGaps(days, times, 'monthFirst') - sumGaps(days, times, 'dayFirst');
  if (lead !== 0) return lead > 0 ? 'dayFirst' : 'monthFirst';
  const looksAmerican = days.every(
    ({ date }) => date.shape === '/yy' && !/\b0\d\//.test(date.text)
  );
  return looksAmerican ? 'monthFirst' : 'dayFirst';
}

/** The order that impossible days and weekdays leave; null if the choice is open and matters. */
function settleOrder(days: readonly Day[]): DateOrder | null {
  if (days.every(day => day.dayFirst === day.monthFirst)) return 'dayFirst';
  const lead = countPossible(days, 'dayFirst') - countPossible(days, 'monthFirst');
  if (lead === 0) return null;
  return lead > 0 ? 'dayFirst' : 'monthFirst';
}

/** Decides the date format and the order of day and month, once for the whole file. */
export async function readCalendar(
  { runs, time }: { runs: readonly DateRun[]; time: Uint32Array },
  rules: DateRules,
  progress: Progress,
  chosenOrder?: DateOrder
): Promise<Calendar> {
  const days: (Day | null)[] = [];
  await inBatches(runs.length, progress, (from, to) => {
    for (let index = from; index < to; index++) days.push(readDay(runs[index]!, rules));
  });
  const format = commonestFormat(days);
  const isKept = (day: Day | null): day is Day => day !== null && day.format === format;
  const kept = days.filter(isKept);
  const settled = settleOrder(kept);
  const order = settled ?? chosenOrder ?? guessOrder(kept, time);
  return {
    dayStarts: days.map(day => (isKept(day) ? day[order] : null)),
    guessedOrder: settled ? null : order,
  };
}
