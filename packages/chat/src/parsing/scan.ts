import { inBatches, type Progress } from '../progress';
import { createClassifier, type Draft } from './classify';
import { LINE, type Layout, type LineType, type Page } from './layout';
import { lineEndAt, PART_BREAK } from './lines';
import { answeredCall, MEDIA_OR_STICKER, type Verdict } from './markers';
import { createRecords, FORM, growColumns, NOBODY, type Records } from './records';

/** Characters scanned between two looks at the clock. */
const BATCH_LENGTH = 64 * 1024;

/** Makes the function that files a finished record by its verdict. */
function createFiler(records: Records): (draft: Draft, verdict: Verdict) => void {
  let ringer = NOBODY;

  return (draft, verdict) => {
    if (verdict.type === 'message') {
      if (records.count === records.kind.length) growColumns(records);
      const index = records.count++;
      records.time[index] = draft.time;
      records.name[index] = draft.name;
      records.start[index] = draft.start;
      records.end[index] = draft.end;
      records.kind[index] = verdict.kind;
      if (draft.spansLines) records.form[index] = draft.quoted ? FORM.quoted : FORM.untidy;
      if (verdict === MEDIA_OR_STICKER) records.hidesStickers = true;
    } else if (verdict.type === 'call') {
      const { missed, seconds } = verdict;
      const name = ringer === NOBODY ? draft.name : ringer;
      records.calls.push({ run: records.runs.length - 1, time: draft.time, name, missed, seconds });
      ringer = NOBODY;
    } else if (verdict.type === 'ringing') {
      ringer = draft.name;
    }
  };
}

function createScanner(page: Page, layout: Layout, records: Records) {
  const { text, header } = page;
  const readLine = layout.createReader(page);
  const classify = createClassifier(page, layout.markers);
  const file = createFiler(records);
  const draft: Draft = {
    lineStart: 0,
    start: 0,
    end: 0,
    spansLines: false,
    quoted: false,
    time: 0,
    name: NOBODY,
  };
  let isOpen = false;
  let date: string | undefined;
  let position = 0;

  /** Ends what is open and begins what the line starts. Returns where the line really ends. */
  function begin(type: LineType, start: number, end: number): number {
    if (isOpen) file(draft, classify(draft));
    if (header.date !== date) {
      date = header.date;
      records.runs.push({ date, from: records.count, to: records.count });
    }
    isOpen = type === LINE.record;
    draft.time = header.time;
    if (!isOpen) {
      if (type === LINE.call) file({ ...draft, name: NOBODY }, answeredCall(null));
      return end;
    }
    const { closingQuote } = header;
    const quoted = closingQuote !== -1;
    draft.name = header.name;
    draft.lineStart = start;
    draft.start = quoted ? header.bodyStart + 1 : header.bodyStart;
    draft.end = quoted ? closingQuote : end;
    draft.spansLines = draft.quoted = quoted;
    return quoted ? lineEndAt(text, closingQuote) : end;
  }

  /** Adds a line to the open record. Returns where the scan goes on, less one. */
  function carryOn(start: number, end: number): number {
    // An editor can leave a BOM before any line: read the line again without it.
    if (text[start] === '\ufeff' && text[start - 1] !== '\ufeff') return start;
    if (text[start] === PART_BREAK) return begin(LINE.notice, start, end);
    draft.end = end;
    draft.spansLines = true;
    return end;
  }

  function scanUpTo(limit: number): void {
    let start = position;
    while (start < limit) {
      let end = lineEndAt(text, start);
      const isBlank = end - start < 2 && (end === start || text[start] === '\r');
      if (!isBlank) {
        const type = readLine(start, end);
        end = type === LINE.continuation ? carryOn(start, end) : begin(type, start, end);
      }
      start = end + 1;
    }
    position = start;
  }

  function finish(): void {
    if (isOpen) file(draft, classify(draft));
    records.runs.forEach((run, index, runs) => (run.to = runs[index + 1]?.from ?? records.count));
  }

  return { scanUpTo, finish };
}

/** Walks the text once, line by line, with the layout's grammar. */
export async function scan(
  source: Pick<Page, 'text' | 'sample' | 'knownNames'>,
  layout: Layout,
  progress: Progress
): Promise<Records> {
  const header = { date: '', time: 0, name: NOBODY, bodyStart: 0, closingQuote: -1 };
  const page: Page = { ...source, header, names: [] };
  const records = createRecords(page.text, page.names);
  const scanner = createScanner(page, layout, records);
  await inBatches(page.text.length, progress, (_, to) => scanner.scanUpTo(to), BATCH_LENGTH);
  scanner.finish();
  return records;
}
