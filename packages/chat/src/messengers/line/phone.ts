import { LINE, type Layout, type LineReader, type Page } from '../../parsing/layout';
import { followsBlankLine, lineEndAt, lineHead, nextLineHead } from '../../parsing/lines';
import { createNameReader, nameBefore } from '../../parsing/names';
import { createStampReader, defineStamp } from '../../parsing/stamps';
import { createDayReader, dateRules, findTimedLines, isShapedLikeHeader } from './dayHeaders';
import { phoneMarkers } from './markers';
import { TITLE_START } from './phrases';

const stamp = defineStamp({ close: '\\t' });

/**
 * An iPhone wraps a body of several lines in quotes and doubles those inside, but a typed quote may
 * never close. Gives the quote that closes the one at `opening`, or -1 if that one was typed.
 */
function findClosingQuote(text: string, opening: number, firstLineEnd: number): number {
  let quote = text.indexOf('"', opening + 1);
  while (quote !== -1 && text[quote + 1] === '"') quote = text.indexOf('"', quote + 2);
  if (quote < firstLineEnd) return -1;
  const lineEnd = lineEndAt(text, quote);
  if (lineHead(text, quote + 1, lineEnd) !== '') return -1;
  const next = nextLineHead(text, lineEnd);
  return next === '' || stamp(next) || isShapedLikeHeader(next) ? quote : -1;
}

function createReader(page: Page): LineReader {
  const { text, header } = page;
  const readStamp = createStampReader(page, stamp);
  const readName = createNameReader(page, '\t', rest => nameBefore('\t', rest));
  const readDay = createDayReader(page, stamp);
  // A day header follows a blank line, unless an editor has removed them all.
  const hasBlankLines = page.sample.some(
    (line, index, lines) => lines[index - 1]?.trim() === '' && isShapedLikeHeader(line.trim())
  );
  const mayStartDay = (start: number) =>
    header.date === '' || !hasBlankLines || followsBlankLine(text, start);

  return (start, end) => {
    const stampEnd = readStamp(start);
    if (stampEnd === -1) {
      return mayStartDay(start) && readDay(start, end) ? LINE.notice : LINE.continuation;
    }
    if (!readName(stampEnd, end)) return LINE.notice;
    const opensQuote = text[header.bodyStart] === '"';
    header.closingQuote = opensQuote ? findClosingQuote(text, header.bodyStart, end) : -1;
    return LINE.record;
  };
}

/** `09:05⇥Name⇥text` under a day header. */
export const phone: Layout = {
  messenger: 'line',
  findMessageLines: sample => {
    // A title with nothing under it is still an export, of too few messages.
    const written = sample.filter(line => line.trim() !== '');
    return written.length <= 2 && TITLE_START.test(written[0] ?? '')
      ? [0]
      : findTimedLines(sample, stamp);
  },
  createReader,
  markersFor: () => phoneMarkers,
  dates: dateRules,
};
