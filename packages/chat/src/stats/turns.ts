import type { Messages, Sender } from '../chat';
import { MAX_REPLY_GAP, START_SILENCE } from './rules';

export interface TurnListener {
  onStart: (sender: Sender, index: number) => void;
  /** Gets how long the reply took, in seconds. */
  onReply?: (sender: Sender, gap: number) => void;
}

/**
 * Reports the messages in a range that start a conversation, and those that are replies. One
 * message can be both; one that steps back in time is neither.
 */
export function findTurns(
  { instant, sender }: Messages,
  from: number,
  to: number,
  { onStart, onReply }: TurnListener
): void {
  let previousSender = sender[from - 1];
  let previousInstant = instant[from - 1] ?? -Infinity;
  for (let index = from; index < to; index++) {
    const who = sender[index] as Sender;
    const now = instant[index]!;
    const gap = now - previousInstant;
    if (gap >= START_SILENCE) onStart(who, index);
    if (who !== previousSender && gap >= 0 && gap <= MAX_REPLY_GAP) onReply?.(who, gap);
    previousSender = who;
    previousInstant = now;
  }
}
