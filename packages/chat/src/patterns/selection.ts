import type { BySide } from '@warmread/contracts';

import type { Chat, Messages, Sender } from '../chat';
import { DAY } from '../time/units';
import { dayOfDate } from './days';
import type { DateRange } from './schema';

/** Neighbouring messages of one day, from index `from` up to but not including `to`. */
export interface Stretch {
  /** Days since 1970. Exports step back in time, so a day can come more than once. */
  day: number;
  from: number;
  to: number;
}

/** The messages that the patterns describe. */
export interface Selection {
  /** The whole chat, so that a gap can be measured from a message before the range. */
  messages: Messages;
  self: Sender;
  stretches: Stretch[];
  includesDay: (day: number) => boolean;
}

/** A value for each sender, indexed by the `sender` column. */
export type BySender<T> = [T, T];

export function selectMessages({ messages }: Chat, self: Sender, range?: DateRange): Selection {
  const { count, wall } = messages;
  const firstDay = range ? dayOfDate(range.from) : -Infinity;
  const lastDay = range ? dayOfDate(range.to) : Infinity;
  const includesDay = (day: number): boolean => day >= firstDay && day <= lastDay;
  const stretches: Stretch[] = [];

  for (let from = 0, to = 1; from < count; from = to++) {
    const day = Math.floor(wall[from]! / DAY);
    const dayStart = day * DAY;
    const dayEnd = dayStart + DAY;
    for (; to < count; to++) {
      const at = wall[to]!;
      if (at < dayStart || at >= dayEnd) break;
    }
    if (includesDay(day)) stretches.push({ day, from, to });
  }
  return { messages, self, stretches, includesDay };
}

export function bySide<T>({ self }: Selection, valueOf: (sender: Sender) => T): BySide<T> {
  return { self: valueOf(self), other: valueOf(self === 0 ? 1 : 0) };
}

/** How many of each side's selected messages pass a test. */
export function countMessages(
  selection: Selection,
  test: (index: number) => boolean
): BySide<number> {
  const { sender } = selection.messages;
  const counts: BySender<number> = [0, 0];
  for (const { from, to } of selection.stretches) {
    for (let index = from; index < to; index++) if (test(index)) counts[sender[index]!]!++;
  }
  return bySide(selection, who => counts[who]);
}
