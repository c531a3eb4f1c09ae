import { KIND } from '../chat';
import { inBatches, type Progress } from '../progress';
import type { Calendar } from '../time/calendar';
import { steadyOffsetOn, wallToInstant } from '../time/wallTime';
import { CALL_OR_MEDIA } from './markers';
import { moveRecord, type Records } from './records';

/** When each counted message was written, and by whom. */
export interface Timeline {
  count: number;
  skipped: number;
  wall: Float64Array;
  instant: Float64Array;
  sender: Uint8Array;
  /** Indexes into `Records.names`, in the order in which those people first write. */
  writers: number[];
  earliest: number;
  latest: number;
}

/**
 * Gives each record its day and its sender. Those that don't count are dropped from `records`, so
 * that afterwards an index means the same message in both.
 */
export async function buildTimeline(
  records: Records,
  { dayStarts }: Calendar,
  progress: Progress
): Promise<Timeline> {
  const timeline: Timeline = {
    count: 0,
    skipped: 0,
    wall: new Float64Array(records.count),
    instant: new Float64Array(records.count),
    sender: new Uint8Array(records.count),
    writers: [],
    earliest: Infinity,
    latest: -Infinity,
  };
  const senderByName = new Int32Array(records.names.length).fill(-1);

  function addDay(dayStart: number, from: number, to: number): void {
    const { time, name, kind } = records;
    const { wall, instant, sender, writers } = timeline;
    let { count, earliest, latest } = timeline;
    const offset = steadyOffsetOn(dayStart);
    for (let index = from; index < to; index++) {
      if (kind[index] === CALL_OR_MEDIA) {
        if (records.calls.length === 0) continue;
        kind[index] = KIND.media;
      }
      const at = dayStart + time[index]!;
      if (at < earliest) earliest = at;
      if (at > latest) latest = at;
      wall[count] = at;
      instant[count] = offset === null ? wallToInstant(at) : at - offset;

      const writer = name[index]!;
      const known = senderByName[writer]!;
      sender[count] = known === -1 ? (senderByName[writer] = writers.push(writer) - 1) : known;
      if (count !== index) moveRecord(records, index, count);
      count++;
    }
    timeline.count = count;
    timeline.earliest = earliest;
    timeline.latest = latest;
  }

  let run = 0;
  await inBatches(records.count, progress, (batchStart, batchEnd) => {
    for (let from = batchStart; from < batchEnd;) {
      while (records.runs[run]!.to <= from) run++;
      const to = Math.min(batchEnd, records.runs[run]!.to);
      const dayStart = dayStarts[run] ?? null;
      if (dayStart === null) timeline.skipped += to - from;
      else addDay(dayStart, from, to);
      from = to;
    }
  });
  records.count = timeline.count;
  return timeline;
}
