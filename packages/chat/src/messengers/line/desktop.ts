import { LINE, type Layout, type LineReader, type Page } from '../../parsing/layout';
import { lineHead } from '../../parsing/lines';
import { cleanName, createNameReader } from '../../parsing/names';
import { createStampReader, defineStamp } from '../../parsing/stamps';
import { createDayReader, dateRules, findTimedLines } from './dayHeaders';
import { findDesktopNames } from './desktopNames';
import { desktopMarkers, noticeSubject } from './markers';
import { NOTICES } from './phrases';

const stamp = defineStamp({ close: ' ' });

const isNotice = (rest: string) => noticeSubject(rest) !== null || NOTICES.includes(rest);

/** Until the names are known, a line's first word stands in for its sender. */
function findName(rest: string, knownNames: readonly string[]): string | null {
  const line = rest.trimEnd();
  const words = line.split(' ');
  if (knownNames.length === 0) return words.length > 1 && !isNotice(line) ? words[0]! : null;

  const most = Math.max(...knownNames.map(name => name.split(' ').length));
  for (let length = most; length > 0; length--) {
    const written = words.slice(0, length).join(' ');
    if (knownNames.includes(cleanName(written))) return written;
  }
  return null;
}

function createReader(page: Page): LineReader {
  const readStamp = createStampReader(page, stamp);
  const readName = createNameReader(page, ' ', rest => findName(rest, page.knownNames));
  const readDay = createDayReader(page, stamp);

  return (start, end) => {
    const stampEnd = readStamp(start);
    if (stampEnd === -1) return readDay(start, end) ? LINE.notice : LINE.continuation;
    if (readName(stampEnd, end)) return LINE.record;
    return isNotice(lineHead(page.text, stampEnd, end)) ? LINE.notice : LINE.continuation;
  };
}

/** `09:05 Name text` under a day header, with nothing to show where the name ends. */
export const desktop: Layout = {
  messenger: 'line',
  findMessageLines: sample => findTimedLines(sample, stamp),
  createReader,
  findNames: findDesktopNames,
  markersFor: () => desktopMarkers,
  dates: dateRules,
};
