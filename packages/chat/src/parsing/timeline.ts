import { inBatches, type Progress } from '../progress';
import type { Calendar } from '../time/calendar';
import { steadyOffsetOn, wallToInstant } from '../time/wallTime';
import { dropRecords, type Records } from './records';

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
 * Gives each record its day and its sender. Those with no day are dropped from `records`, so that
 * an index means the same message in both.
 */
export async function buildTimeline(
  records: Records,
  { dayStarts }: Calendar,
  progress: Progress
): Promise<Timeline> {
  const countBefore = records.count;
  const skipped = records.runs.filter((_, run) => dayStarts[run] === null).map(run => ({ ...run }));
  await dropRecords(records, skipped, progress.part(0, 0));

  const { count, runs } = records;
  const timeline: Timeline = {
    count,
    skipped: countBefore - count,
    wall: new Float64Array(count),
    instant: new Float64Array(count),
    sender: new Uint8Array(count),
    writers: [],
    earliest: Infinity,
    latest: -Infinity,
  };
  const senderByName = new Int32Array(records.names.length).fill(-1);

  function addDay(dayStart: number, from: number, to: number): void {
    const { time, name } = records;
    const { wall, instant, sender, writers } = timeline;
    let { earliest, latest } = timeline;
    const offset = steadyOffsetOn(dayStart);
    for (let index = from; index < to; index++) {
      const at = dayStart + time[index]!;
      if (at < earliest) earliest = at;
      if (at > latest) latest = at;
      wall[index] = at;
      instant[index] = offset === null ? wallToInstant(at) : at - offset;

      const writer = name[index]!;
      const known = senderByName[writer]!;
      sender[index] = known === -1 ? (senderByName[writer] = writers.push(writer) - 1) : known;
    }
    timeline.earliest = earliest;
    timeline.latest = latest;
  }

  let run = 0;
  await inBatches(count, progress, (batchStart, batchEnd) => {
    for (let from = batchStart; from < batchEnd; from = runs[run]!.to) {
      while (runs[run]!.to <= from) run++;
      addDay(dayStarts[run]!, from, Math.min(batchEnd, runs[run]!.to));
    }
  });
  return timeline;
}
