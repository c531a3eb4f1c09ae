import Papa from 'papaparse';

import { LINE, type Layout, type LineReader, type Page } from '../../parsing/layout';
import { lineEndAt } from '../../parsing/lines';
import { createNameReader, nameBefore } from '../../parsing/names';
import { SPACE } from '../../parsing/patterns';
import { createStampReader, defineStamp } from '../../parsing/stamps';
import type { Progress } from '../../progress';
import { DAY } from '../../time/units';
import { wallToIso } from '../../time/wallTime';
import { ANY_DATE } from '../../time/writtenDate';
import { csvMarkers } from './markers';

/** Rows are rewritten as `ROW user CELL date CELL message`, so that the one scanner reads them. */
const ROW = '\x1e';
const CELL = '\x1f';

/** A spreadsheet saves with its region's separator, and people add a title above the header. */
const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_LINES = 40;

const PIECE_LENGTH = 32 * 1024;

interface Table {
  headerLine: number;
  delimiter: string;
  columns: { date: number; user: number; message: number };
}

function findTable(sample: readonly string[]): Table | null {
  for (const [headerLine, line] of sample.slice(0, HEADER_WITHIN_LINES).entries()) {
    for (const delimiter of /user/i.test(line) ? DELIMITERS : []) {
      const cells = line.split(delimiter).map(cell => cell.replace(/["\s]/g, '').toLowerCase());
      const columns = {
        date: cells.indexOf('date'),
        user: cells.indexOf('user'),
        message: cells.indexOf('message'),
      };
      if (!Object.values(columns).includes(-1)) return { headerLine, delimiter, columns };
    }
  }
  return null;
}

/** Parses whole rows from `start` on. A piece that ends inside a quoted cell is taken longer. */
function parsePiece(text: string, start: number, delimiter: string) {
  for (let length = PIECE_LENGTH; ; length *= 2) {
    const end = lineEndAt(text, start + length) + 1;
    const { data, errors } = Papa.parse<string[]>(text.slice(start, end), {
      delimiter,
      newline: '\n',
    });
    if (end >= text.length || !errors.some(error => error.code === 'MissingQuotes')) {
      return { rows: data, end };
    }
  }
}

const SERIAL_DATE = /^\d{5}[.,]\d+$/;
const SERIAL_OF_1970 = 25_569;

/** A cell that lost its format holds a spreadsheet's count of days, such as `45524.5072`. */
function spellOut(cell: string): string {
  if ((cell[5] !== '.' && cell[5] !== ',') || !SERIAL_DATE.test(cell)) return cell;
  return wallToIso(Math.round((Number(cell.replace(',', '.')) - SERIAL_OF_1970) * DAY));
}

function rewriteRows(rows: readonly string[][], { date, user, message }: Table['columns']): string {
  const pieces: (string | undefined)[] = [];
  const rowStart = `\n${ROW}`;
  for (let index = 0; index < rows.length; index++) {
    const row = rows[index]!;
    // A row with no date is a notice.
    if (row[date]) pieces.push(rowStart, row[user], CELL, spellOut(row[date]), CELL, row[message]);
  }
  return pieces.join('');
}

async function toLines(
  text: string,
  sample: readonly string[],
  progress: Progress
): Promise<string> {
  const { headerLine, delimiter, columns } = findTable(sample)!;
  let start = 0;
  for (let line = 0; line <= headerLine; line++) start = lineEndAt(text, start) + 1;

  const pieces: string[] = [];
  while (start < text.length) {
    const { rows, end } = parsePiece(text, start, delimiter);
    pieces.push(rewriteRows(rows, columns));
    start = end;
    await progress.reach(start / text.length);
  }
  return pieces.join('');
}

const stamp = defineStamp({
  open: ' *',
  date: { pattern: ANY_DATE, join: `(?:T|(?:,|${SPACE}at)?${SPACE}{1,2})` },
  close: `(?:\\.\\d{1,9})?(?:Z|[+-]\\d\\d:?\\d\\d)? *${CELL}`,
});

function createReader(page: Page): LineReader {
  const { text, header } = page;
  const readStamp = createStampReader(page, stamp);
  const readName = createNameReader(page, CELL, rest => nameBefore(CELL, rest));

  return (start, end) => {
    if (text[start] !== ROW) return LINE.continuation;
    if (!readName(start + 1, end)) return LINE.notice;
    const stampEnd = readStamp(header.bodyStart);
    // With no date in force, the row is counted as skipped.
    if (stampEnd === -1) header.date = '';
    else header.bodyStart = stampEnd;
    return LINE.record;
  };
}

/** The columns `Date,User,Message`, from a Mac or saved again by a spreadsheet. */
export const csv: Layout = {
  messenger: 'kakao_mac',
  findMessageLines: sample => {
    const table = findTable(sample);
    return table ? sample.map((_, index) => index).slice(table.headerLine) : [];
  },
  toLines,
  createReader,
  markersFor: () => csvMarkers,
  dates: { formatOf: date => date.shape },
};
