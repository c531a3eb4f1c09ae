import { LINE, type Layout, type LineReader, type LineType, type Page } from '../../parsing/layout';
import { indexesOf, lineHead, nextLineHead } from '../../parsing/lines';
import { createNameReader } from '../../parsing/names';
import { createStampReader, defineStamp } from '../../parsing/stamps';
import { ANY_DATE } from '../../time/writtenDate';
import { dateRules, isTitle } from './headings';
import { isRoomNotice, markers } from './markers';
import { BARE_DELETED } from './phrases';

const NAME_END = '] [';
const DAY_LINE = new RegExp(`^-{10}\\D*?(${ANY_DATE})\\D*-{10}$`);

const stamp = defineStamp({ close: '\\]' });

/** A name can hold brackets itself, so it runs up to the first `] [` that a time follows. */
function findName(rest: string): string | null {
  let end = rest.indexOf(NAME_END);
  while (end !== -1 && !stamp(rest, end + NAME_END.length)) {
    end = rest.indexOf(NAME_END, end + 1);
  }
  return end === -1 ? null : rest.slice(0, end);
}

const isMessage = (line: string) => line.startsWith('[') && findName(line.slice(1)) !== null;

/** Whether the export wrote the line, or at least its start. */
const isAppWritten = (line: string) =>
  line === '' ||
  isMessage(line) ||
  DAY_LINE.test(line) ||
  isRoomNotice(line) ||
  BARE_DELETED.includes(line);

function createReader(page: Page): LineReader {
  const { text, header } = page;
  const readStamp = createStampReader(page, stamp);
  const readName = createNameReader(page, NAME_END, findName);

  function readUnstamped(start: number, end: number): LineType {
    const line = lineHead(text, start, end);
    header.date = DAY_LINE.exec(line)?.[1] ?? header.date;
    if (isTitle(text, end)) return LINE.notice;
    // Where typed text goes on below it, `She left.` was typed too.
    const isTyped = isRoomNotice(line) && !isAppWritten(nextLineHead(text, end));
    return line !== '' && isAppWritten(line) && !isTyped ? LINE.notice : LINE.continuation;
  }

  return (start, end) => {
    const hasName = text[start] === '[' && readName(start + 1, end);
    const stampEnd = hasName ? readStamp(header.bodyStart) : -1;
    if (stampEnd === -1) return readUnstamped(start, end);
    header.bodyStart = stampEnd;
    return LINE.record;
  };
}

/** `[Name] [오후 3:07] text` under a day line, from Windows and from recent Android versions. */
export const brackets: Layout = {
  messenger: 'kakao_pc',
  findMessageLines: sample => indexesOf(sample, isMessage),
  createReader,
  markersFor: () => markers,
  dates: dateRules,
};
