import type { DateRun } from '../time/calendar';
import { withoutMarks } from './patterns';

/** How a body in the file differs from what was typed. */
export const FORM = {
  plain: 0,
  /** It may hold CRLFs or direction marks. */
  untidy: 1,
  /** Untidy, and its quotes are doubled. */
  quoted: 2,
} as const;

export const NOBODY = -1;

export interface CallRecord {
  /** An index into `Records.runs`. */
  run: number;
  time: number;
  /** An index into `Records.names`, or `NOBODY`. */
  name: number;
  missed: boolean;
  seconds: number | null;
}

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

/** The messages that a scan found, before their dates and senders are settled. */
export interface Records extends Columns {
  text: string;
  count: number;
  names: readonly string[];
  runs: DateRun[];
  calls: CallRecord[];
  /** Whether a placeholder was met that may stand for a sticker. */
  hidesStickers: boolean;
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
  return { text, count: 0, names, runs: [], calls: [], hidesStickers: false, ...columns };
}

export function growColumns(records: Records): void {
  const larger = createColumns(records.count * 2);
  for (const column of COLUMNS) larger[column].set(records[column]);
  Object.assign(records, larger);
}

export function moveRecord(records: Records, from: number, to: number): void {
  const { time, name, start, end, kind, form } = records;
  time[to] = time[from]!;
  name[to] = name[from]!;
  start[to] = start[from]!;
  end[to] = end[from]!;
  kind[to] = kind[from]!;
  form[to] = form[from]!;
}

/** What was typed in a record. */
export function textOf({ text, start, end, form }: Records, index: number): string {
  const body = text.slice(start[index] ?? 0, end[index] ?? 0);
  if (form[index] === FORM.plain) return body;
  const tidy = withoutMarks(body.includes('\r') ? body.split('\r\n').join('\n') : body);
  return form[index] === FORM.quoted ? tidy.split('""').join('"') : tidy;
}
