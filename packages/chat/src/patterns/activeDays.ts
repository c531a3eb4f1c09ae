import type { Messages, Sender } from '../chat';
import { findTurns } from '../stats/turns';
import type { BySender, Selection, Stretch } from './selection';

/** What happened on a day that has messages. A reply or a start belongs to the day it was sent. */
export interface ActiveDay {
  day: number;
  messages: BySender<number>;
  starts: BySender<number>;
  /** How long each reply took, in seconds. */
  replies: BySender<number[]>;
}

function addStretch(messages: Messages, { from, to }: Stretch, day: ActiveDay): void {
  const { sender } = messages;
  for (let index = from; index < to; index++) day.messages[sender[index] as Sender]++;
  findTurns(messages, from, to, {
    onStart: who => day.starts[who]++,
    onReply: (who, gap) => day.replies[who].push(gap),
  });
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
