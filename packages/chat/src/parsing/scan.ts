import { inBatches, type Progress } from '../progress';
import { LINE, type Layout, type Page } from './layout';
import { lineEndAt, PART_BREAK } from './lines';
import { createRecords, FORM, growColumns, type Records } from './records';

/** Characters scanned between two looks at the clock. */
const BATCH_LENGTH = 64 * 1024;

const BOM = '\ufeff';

/** Makes a function that scans on to the first line at or after a position. */
function createScanner(page: Page, layout: Layout, records: Records): (limit: number) => void {
  const readLine = layout.createReader(page);
  let capacity = records.kind.length;
  let position = 0;
  let date: string | undefined;
  /** False under a notice, whose further lines belong to no record. */
  let isOpen = false;

  /** Adds a line to the last record. Returns the position before the next one to read. */
  function carryOn(start: number, end: number): number {
    const first = page.text[start];
    // An editor can leave a BOM before any line, which is then read again without it.
    if (first === BOM && page.text[start - 1] !== BOM) return start;
    if (first === PART_BREAK) isOpen = false;
    if (isOpen) {
      records.end[records.count - 1] = end;
      records.form[records.count - 1] ||= FORM.lines;
    }
    return end;
  }

  /** Takes the last record's body from between its quotes. Returns where their last line ends. */
  function unwrap({ bodyStart, closingQuote }: Page['header']): number {
    const index = records.count - 1;
    records.start[index] = bodyStart + 1;
    records.end[index] = closingQuote;
    records.form[index] = FORM.quoted;
    isOpen = false;
    return lineEndAt(page.text, closingQuote);
  }

  // A call costs Hermes as much as several statements, so the usual line is handled in place.
  return limit => {
    const { text, header } = page;
    const { continuation, record } = LINE;
    let start = position;
    for (let end: number; start < limit; start = end + 1) {
      end = text.indexOf('\n', start);
      if (end === -1) end = text.length;
      if (end - start < 2 && (end === start || text[start] === '\r')) continue;

      const type = readLine(start, end);
      if (type === continuation) {
        end = carryOn(start, end);
        continue;
      }
      const index = records.count;
      if (header.date !== date)
        records.runs.push({ date: (date = header.date), from: index, to: 0 });
      isOpen = type === record;
      if (!isOpen) continue;

      if (index === capacity) capacity = growColumns(records);
      records.count = index + 1;
      records.time[index] = header.time;
      records.name[index] = header.name;
      records.start[index] = header.bodyStart;
      records.end[index] = end;
      if (header.closingQuote !== -1) end = unwrap(header);
    }
    position = start;
  };
}

/** Walks the text once, line by line, and cuts it into records by the layout's grammar. */
export async function scan(
  source: Pick<Page, 'text' | 'sample' | 'knownNames'>,
  layout: Layout,
  progress: Progress
): Promise<Records> {
  const header = { date: '', time: 0, name: 0, bodyStart: 0, closingQuote: -1 };
  const page: Page = {
    ...source,
    hasAt: source.text.startsWith.bind(source.text),
    header,
    names: [],
  };
  const records = createRecords(page.text, page.names);
  const scanUpTo = createScanner(page, layout, records);
  await inBatches(page.text.length, progress, (_, to) => scanUpTo(to), BATCH_LENGTH);
  records.runs.forEach((run, index, runs) => (run.to = runs[index + 1]?.from ?? records.count));
  return records;
}
