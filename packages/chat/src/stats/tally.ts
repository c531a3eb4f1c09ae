import { MAX_WEEKS } from '@warmread/contracts';

import { FLAG, KIND, type Messages, type SideTally, type Tally } from '../chat';
import { inBatches, type Progress } from '../progress';
import { DAY, HOUR, WEEK } from '../time/units';
import { wallToIsoDate, weekStartOf } from '../time/wallTime';
import { medianOfCounts } from './median';
import { MAX_REPLY_GAP } from './rules';
import { findTurns, type TurnListener } from './turns';

const zeros = (length: number) => new Array<number>(length).fill(0);

/** A message's kind and flags as one number, so that counting it takes one step. */
const FLAG_VALUES = 8;
const TRAITS = Object.keys(KIND).length * FLAG_VALUES;

function createCounter(weeks: number) {
  return {
    byTraits: new Uint32Array(TRAITS),
    starts: 0,
    weekly: zeros(weeks),
    replies: 0,
    /** How many replies took each number of seconds. */
    repliesByGap: new Uint32Array(MAX_REPLY_GAP + 1),
  };
}

function sumUp(counter: ReturnType<typeof createCounter>): SideTally {
  const countIf = (test: (kind: number, flags: number) => unknown) =>
    counter.byTraits.reduce(
      (sum, count, traits) =>
        test(Math.floor(traits / FLAG_VALUES), traits % FLAG_VALUES) ? sum + count : sum,
      0
    );
  return {
    count: countIf(() => true),
    stickers: countIf(kind => kind === KIND.sticker),
    media: countIf(kind => kind === KIND.media),
    questions: countIf((_, flags) => flags & FLAG.question),
    emoji: countIf((kind, flags) => kind === KIND.sticker || flags & FLAG.emoji),
    starts: counter.starts,
    medianReplySec: medianOfCounts(counter.repliesByGap, counter.replies),
    weekly: counter.weekly,
  };
}

/** Counts all that the six statistics need, before it is known who the user is. */
export async function tallyMessages(
  messages: Messages,
  span: { earliest: number; latest: number },
  progress: Progress
): Promise<Tally> {
  const lastWeek = weekStartOf(span.latest);
  const firstWeek = Math.max(weekStartOf(span.earliest), lastWeek - (MAX_WEEKS - 1) * WEEK);
  const weeks = (lastWeek - firstWeek) / WEEK + 1;
  const counters = [createCounter(weeks), createCounter(weeks)] as const;
  const hours = new Uint32Array(24);
  const turnCounter: TurnListener = {
    onStart: who => counters[who].starts++,
    onReply: (who, gap) => {
      const side = counters[who];
      side.replies++;
      side.repliesByGap[gap]!++;
    },
  };

  await inBatches(messages.count, progress, (from, to) => {
    findTurns(messages, from, to, turnCounter);
    const { wall, sender, kind, flags } = messages;
    for (let index = from; index < to; index++) {
      const side = counters[sender[index]!]!;
      side.byTraits[kind[index]! * FLAG_VALUES + flags[index]!]!++;
      const at = wall[index]!;
      hours[((at / HOUR) | 0) - ((at / DAY) | 0) * 24]!++;
      if (at >= firstWeek) side.weekly[((at - firstWeek) / WEEK) | 0]!++;
    }
  });

  return {
    sides: [sumUp(counters[0]), sumUp(counters[1])],
    hours: [...hours],
    weekStarts: zeros(weeks).map((_, week) => wallToIsoDate(firstWeek + week * WEEK)),
  };
}
