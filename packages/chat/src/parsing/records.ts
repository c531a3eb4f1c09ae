import { inBatches, type Progress } from '../progress';
import type { DateRun } from '../time/calendar';

/** How a body in the file differs from what was typed. */
export const FORM = {
  plain: 0,
  /** It has several lines, which may end in CRLF. */
  lines: 1,
  /** Several lines too, and its quotes are doubled. */
  quoted: 2,
} as const;

/** A column per field: an object for each message would cost Hermes more than the text itself. */
interface Columns {
  /** In seconds since midnight. */
  time: Uint32Array;
  name: Uint32Array;
  /** Where the body lies in the text. */
  start: Uint32Array;
  end: Uint32Array;
  kind: Uint8Array;
  form: Uint8Array;
}

/** The records that a scan found, before their dates and senders are settled. */
export interface Records extends Columns {
  text: string;
  count: number;
  names: readonly string[];
  runs: DateRun[];
}

const COLUMNS = ['time', 'name', 'start', 'end', 'kind', 'form'] as const;

/** Few chats have shorter lines on average, so the columns rarely have to grow. */
const SHORT_LINE = 40;

function createColumns(size: number): Columns {
  return {
    time: new Uint32Array(size),
    name: new Uint32Array(size),
    start: new Uint32Array(size),
    end: new Uint32Array(size),
    kind: new Uint8Array(size),
    form: new Uint8Array(size),
  };
}

export function createRecords(text: string, names: readonly string[]): Records {
  const columns = createColumns(Math.ceil(text.length / SHORT_LINE));
  return { text, count: 0, names, runs: [], ...columns };
}

/** Doubles the columns' size, and returns it. */
export function growColumns(records: Records): number {
  const larger = createColumns(records.kind.length * 2);
  for (const column of COLUMNS) larger[column].set(records[column]);
  return Object.assign(records, larger).kind.length;
}

/** The records from one index up to another. */
export interface Stretch {
  from: number;
  to: number;
}

/** Removes stretches, given in order and each inside one run. The rest moves up in blocks. */
export async function dropRecords(
  records: Records,
  dropped: readonly Stretch[],
  progress: Progress
): Promise<void> {
  const columns = COLUMNS.map(column => records[column]);
  let removed = 0;
  await inBatches(dropped.length, progress, (first, last) => {
    for (let index = first; index < last; index++) {
      const { from, to } = dropped[index]!;
      const blockEnd = dropped[index + 1]?.from ?? records.count;
      removed += to - from;
      columns.forEach(column => column.copyWithin(to - removed, to, blockEnd));
    }
  });
  records.count -= removed;

  let next = 0;
  removed = 0;
  records.runs.forEach(run => {
    run.from -= removed;
    for (; next < dropped.length && dropped[next]!.to <= run.to; next++) {
      removed += dropped[next]!.to - dropped[next]!.from;
    }
    run.to -= removed;
  });
}

/** A record's body with LF line ends and without the export's quoting. */
export function bodyOf({ text, start, end, form }: Records, index: number): string {
  const body = text.slice(start[index] ?? 0, end[index] ?? 0);
  if (form[index] === FORM.plain) return body;
  const lines = body.includes('\r') ? body.split('\r\n').join('\n') : body;
  return form[index] === FORM.quoted ? lines.split('""').join('"') : lines;
}
