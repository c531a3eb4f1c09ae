import type { DateRange } from '@warmread/chat';
import { DateTime } from 'luxon';

import type { Analysis } from '../storage';

export const SPANS = ['all', 'days90', 'days30', 'custom'] as const;

const DAYS = { days90: 90, days30: 30 };

export interface RangeChoice {
  span: (typeof SPANS)[number];
  /** The first and last month of a custom span, such as `2026-03`. */
  from: string;
  to: string;
}

type Dates = Pick<Analysis, 'firstMessageAt' | 'lastMessageAt'>;

export function wholeChat({ firstMessageAt, lastMessageAt }: Dates): RangeChoice {
  return { span: 'all', from: firstMessageAt.slice(0, 7), to: lastMessageAt.slice(0, 7) };
}

/** Moves one end, and takes the other along if they would cross. */
export function withMonth(choice: RangeChoice, end: keyof DateRange, month: string): RangeChoice {
  const moved = { ...choice, [end]: month };
  return moved.from > moved.to ? { ...moved, from: month, to: month } : moved;
}

/** The days that a choice covers, within the chat's own. Spans count back from its last day. */
export function daysOf({ span, from, to }: RangeChoice, chat: Dates): DateRange {
  const day = (iso: string): DateTime => DateTime.fromISO(iso, { zone: 'utc' });
  let [first, last] = [day(chat.firstMessageAt), day(chat.lastMessageAt)];
  if (span === 'custom') {
    [first, last] = [DateTime.max(first, day(from)), DateTime.min(last, day(to).endOf('month'))];
  } else if (span !== 'all') {
    first = DateTime.max(first, last.minus({ days: DAYS[span] - 1 }));
  }
  return { from: first.toISODate() ?? '', to: last.toISODate() ?? '' };
}
