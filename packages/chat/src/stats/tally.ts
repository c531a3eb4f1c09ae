import { MAX_WEEKS } from '@warmread/contracts';

import { FLAG, KIND, type Messages, type SideTally, type Tally } from '../chat';
import { inBatches, type Progress } from '../progress';
import { HOUR, WEEK } from '../time/units';
import { wallToIsoDate, weekStartOf } from '../time/wallTime';
import { medianOfCounts } from './median';
import { MAX_REPLY_GAP, START_SILENCE } from './rules';

const zeros = (length: number) => new Array<number>(length).fill(0);

function createCounter(weeks: number) {
  return {
    count: 0,
    stickers: 0,
    media: 0,
    questions: 0,
    emoji: 0,
    starts: 0,
    weekly: zeros(weeks),
    replies: 0,
    /** How many replies took each number of seconds. */
    repliesByGap: new Uint32Array(MAX_REPLY_GAP + 1),
  };
}

function finish({ replies, repliesByGap, ...side }: ReturnType<typeof createCounter>): SideTally {
  return { ...side, medianReplySec: medianOfCounts(repliesByGap, replies) };
}

/** Counts all that the six statistics need in one pass, before it is known who the user is. */
export async function tallyMessages(
  messages: Messages,
  span: { earliest: number; latest: number },
  progress: Progress
): Promise<Tally> {
  const lastWeek = weekStartOf(span.latest);
  const firstWeek = Math.max(weekStartOf(span.earliest), lastWeek - (MAX_WEEKS - 1) * WEEK);
  const weeks = (lastWeek - firstWeek) / WEEK + 1;
  const counters = [createCounter(weeks), createCounter(weeks)] as const;
  const hours = zeros(24);

  await inBatches(messages.count, progress, (from, to) => {
    const { wall, instant, sender, kind, flags } = messages;
    let previousSender = sender[from - 1];
    let previousInstant = instant[from - 1] ?? -Infinity;
    for (let index = from; index < to; index++) {
      const who = sender[index]!;
      const side = counters[who]!;
      side.count++;

      const gap = instant[index]! - previousInstant;
      if (gap >= START_SILENCE) side.starts++;
      if (who !== previousSender && gap >= 0 && gap <= MAX_REPLY_GAP) {
        side.replies++;
        side.repliesByGap[gap]!++;
      }
      previousSender = who;
      previousInstant = instant[index]!;

      const at = wall[index]!;
      hours[((at / HOUR) | 0) % 24]!++;
      if (at >= firstWeek) side.weekly[((at - firstWeek) / WEEK) | 0]!++;

      const held = flags[index]!;
      const isSticker = kind[index] === KIND.sticker;
      if (held & FLAG.question) side.questions++;
      if (held & FLAG.emoji || isSticker) side.emoji++;
      if (isSticker) side.stickers++;
      else if (kind[index] === KIND.media) side.media++;
    }
  });

  return {
    sides: [finish(counters[0]), finish(counters[1])],
    hours,
    weekStarts: zeros(weeks).map((_, week) => wallToIsoDate(firstWeek + week * WEEK)),
  };
}
