import { LINE, type Layout, type LineReader, type LineType, type Page } from '../../parsing/layout';
import { followsBlankLine, indexesOf, lineHead, nextLineHead } from '../../parsing/lines';
import { createNameReader, nameBefore } from '../../parsing/names';
import { SPACE } from '../../parsing/patterns';
import { createStampReader, defineStamp, type Stamp } from '../../parsing/stamps';
import { ANY_DATE } from '../../time/writtenDate';
import { dateRules, isTitle } from './headings';
import { markers } from './markers';
import { BARE_DELETED } from './phrases';

const NAME_END = ' : ';
/** A comma opens a message or an Android notice; a colon opens an iPhone notice. */
const close = '[,:] ';

/** An iPhone's day line: `2024년 3월 5일 화요일` or `Tuesday, March 5, 2024`. */
const DAY_LINE = new RegExp(
  `^(?:[A-Z][a-z]+day,? ${ANY_DATE}|${ANY_DATE} ?(?:.요일|.曜日|\\(.\\)))$`
);

function createReader(page: Page, stamp: Stamp): LineReader {
  const { text, header } = page;
  const readStamp = createStampReader(page, stamp);
  const readName = createNameReader(page, NAME_END, rest => nameBefore(NAME_END, rest));

  const isBareStamp = (line: string) => stamp(`${line}, `)?.[0] === `${line}, `;
  const isAppWritten = (line: string) =>
    line === '' ||
    BARE_DELETED.includes(line) ||
    DAY_LINE.test(line) ||
    stamp(`${line}, `) !== null;

  /** People type dates too, so a day line has to have the right neighbours. */
  function readUnstamped(start: number, end: number): LineType {
    const line = lineHead(text, start, end);
    if (BARE_DELETED.includes(line) || isTitle(text, end)) return LINE.notice;
    if (DAY_LINE.test(line) && isAppWritten(nextLineHead(text, end))) {
      header.date = line;
      return LINE.notice;
    }
    if (!isBareStamp(line)) return LINE.continuation;
    // Android's day line repeats the stamp of the message under it.
    const next = nextLineHead(text, end);
    const isDayLine = followsBlankLine(text, start) ? isAppWritten(next) : next.startsWith(line);
    return isDayLine ? LINE.notice : LINE.continuation;
  }

  return (start, end) => {
    const stampEnd = readStamp(start);
    if (stampEnd === -1) return readUnstamped(start, end);
    return text[stampEnd - 2] === ',' && readName(stampEnd, end) ? LINE.record : LINE.notice;
  };
}

const findMessages = (sample: readonly string[], stamp: Stamp) =>
  indexesOf(sample, line => line.includes(NAME_END) && stamp(line) !== null);

const datedStamp = defineStamp({
  date: { pattern: ANY_DATE, join: `(?:,|${SPACE}at)?${SPACE}` },
  close,
});

/** `2024년 3월 5일 오후 3:07, Name : text` */
export const phone: Layout = {
  messenger: 'kakao_mobile',
  findMessageLines: sample => findMessages(sample, datedStamp),
  createReader: page => createReader(page, datedStamp),
  markersFor: () => markers,
  dates: dateRules,
};

const timeStamp = defineStamp({ close });

/** `오후 3:07, Name : text` under a day line. */
export const phoneWithoutDates: Layout = {
  ...phone,
  findMessageLines: sample => {
    const lines = findMessages(sample, timeStamp);
    return lines.length > 0 && sample.some(line => DAY_LINE.test(line.trim())) ? lines : [];
  },
  createReader: page => createReader(page, timeStamp),
};
