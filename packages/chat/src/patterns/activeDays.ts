import type { Messages, Sender } from '../chat';
import { MAX_REPLY_GAP, START_SILENCE } from '../stats/rules';
import type { BySender, Selection, Stretch } from './selection';

/** What happened on a day that has messages. A reply or a start belongs to the day it was sent. */
export interface ActiveDay {
  day: number;
  messages: BySender<number>;
  starts: BySender<number>;
  /** How long each reply took, in seconds. */
  replies: BySender<number[]>;
}

function addStretch({ instant, sender }: Messages, { from, to }: Stretch, day: ActiveDay): void {
  const { messages, starts, replies } = day;
  let previousSender = sender[from - 1];
  let previousInstant = instant[from - 1] ?? -Infinity;
  for (let index = from; index < to; index++) {
    const who = sender[index] as Sender;
    const at = instant[index]!;
    const gap = at - previousInstant;
    messages[who]++;
    if (gap >= START_SILENCE) starts[who]++;
    if (who !== previousSender && gap >= 0 && gap <= MAX_REPLY_GAP) replies[who].push(gap);
    previousSender = who;
    previousInstant = at;
  }
}

/** The selection's days in calendar order, which several statistics share. */
export function activeDays({ messages, stretches }: Selection): ActiveDay[] {
  const days = new Map<number, ActiveDay>();
  for (const stretch of stretches) {
    const { day } = stretch;
    const active = days.get(day) ?? { day, messages: [0, 0], starts: [0, 0], replies: [[], []] };
    days.set(day, active);
    addStretch(messages, stretch, active);
  }
  return [...days.values()].sort((a, b) => a.day - b.day);
}

export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function repliesOn(days: readonly ActiveDay[], sender: Sender): number[] {
  return ([] as number[]).concat(...days.map(({ replies }) => replies[sender]));
}
