import { LINE, type Layout, type LineReader, type Page } from '../../parsing/layout';
import { indexesOf } from '../../parsing/lines';
import { cleanName, createNameReader, nameBefore } from '../../parsing/names';
import { MARK, SPACE } from '../../parsing/patterns';
import { createStampReader, defineStamp, type Stamp } from '../../parsing/stamps';
import { NUMERIC_DATE } from '../../time/writtenDate';
import { findColonNames, NAME_END } from './colonNames';
import { iphoneMarkers, NAMELESS_CALL } from './iphoneMarkers';
import { endsRecordsWithCrlf } from './lineEnds';
import { androidMarkers } from './markers';
import { isMark } from './marks';
import { ENCRYPTION } from './phrases';

const date = {
  pattern: NUMERIC_DATE,
  join: `(?:${SPACE}г\\.)?${MARK}?[,،]?${MARK}?${SPACE}(?:(?:klo|kl\\.|às|à|um)${SPACE})?${MARK}?`,
};

const ASSISTANT = 'Meta AI';
/** On a computer, this stands in a notice where the name would. */
const DASH = '- ';

/** A notice can hold a colon too: in its own words, or in a title that it quotes. */
function isStartOfNotice(beforeColon: string, line: string): boolean {
  const endsInsideQuotes = beforeColon.split('"').length % 2 === 0 && line.trimEnd().endsWith('"');
  return endsInsideQuotes || ENCRYPTION.some(phrase => beforeColon.includes(phrase));
}

/** The sender at the start of what follows a stamp; null for a notice. */
function findName(rest: string, knownNames: readonly string[]): string | null {
  const name = nameBefore(NAME_END, rest);
  if (name === null || cleanName(name) === ASSISTANT || isStartOfNotice(name, rest)) return null;

  const pieces = `${rest.trimEnd()} `.split(NAME_END);
  for (const known of knownNames) {
    const written = pieces.slice(0, known.split(NAME_END).length);
    if (written.map(cleanName).join(NAME_END) === known) return written.join(NAME_END);
    const mention = rest.indexOf(known);
    if (mention !== -1 && mention < name.length) return null;
  }
  return name;
}

function createPlainReader(page: Page, stamp: Stamp): LineReader {
  const readStamp = createStampReader(page, stamp);
  const readName = createNameReader(page, NAME_END, rest => findName(rest, page.knownNames));
  return (start, end) => {
    const stampEnd = readStamp(start);
    if (stampEnd === -1) return LINE.continuation;
    return readName(stampEnd, end) ? LINE.record : LINE.notice;
  };
}

function createBracketReader(page: Page, stamp: Stamp): LineReader {
  const { text, header } = page;
  const readStamp = createStampReader(page, stamp);
  const readName = createNameReader(page, NAME_END, rest =>
    rest.startsWith(DASH) ? null : findName(rest, page.knownNames)
  );
  const nobody = page.names.push('') - 1;
  const crlfOnly = endsRecordsWithCrlf(page, stamp);

  function isPasted(lineStart: number): boolean {
    let at = lineStart - 2;
    while (text[at] === '\n' || text[at] === '\ufeff') at--;
    return text[at] !== '\r' && header.date !== '';
  }

  return (start, end) => {
    if (crlfOnly && text[start - 2] !== '\r' && isPasted(start)) return LINE.continuation;
    // Without its mark, the stamp is like the one before and so is read faster.
    const hasMark = text[start] !== '[' && isMark(text[start]);
    const stampEnd = readStamp(hasMark ? start + 1 : start);
    if (stampEnd === -1) return LINE.continuation;
    if (readName(stampEnd, end)) return LINE.record;
    if (!text.startsWith(NAMELESS_CALL, stampEnd)) return LINE.notice;
    header.name = nobody;
    header.bodyStart = stampEnd;
    return LINE.record;
  };
}

function defineLayout(
  stamp: Stamp,
  markersFor: Layout['markersFor'],
  createReader = createPlainReader
): Layout {
  return {
    messenger: 'whatsapp',
    findMessageLines: sample => indexesOf(sample, line => stamp(line) !== null),
    createReader: page => createReader(page, stamp),
    findNames: findColonNames,
    markersFor,
    dates: { formatOf: written => written.shape },
  };
}

/** `27/03/2025, 21:41 - Name: text` */
export const android = defineLayout(
  defineStamp({ open: `${MARK}{0,3}`, date, close: `${MARK}?${SPACE}- ` }),
  () => androidMarkers
);

/** `[27/03/2025, 21:41:35] Name: text`, from an iPhone or a computer. */
export const bracketed = defineLayout(
  defineStamp({ open: `${MARK}{0,3}\\[${MARK}?`, date, close: `${MARK}?\\] ` }),
  iphoneMarkers,
  createBracketReader
);

/** `27/03/2016, 21:41:35: Name: text` */
export const oldIphone = defineLayout(
  defineStamp({ open: `${MARK}{0,3}`, date, close: ': ' }),
  iphoneMarkers
);
