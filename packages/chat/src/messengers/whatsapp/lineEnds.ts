import type { Page } from '../../parsing/layout';
import { indexesOf, lineEndAt } from '../../parsing/lines';
import { nameBefore } from '../../parsing/names';
import { createStampReader, type Stamp } from '../../parsing/stamps';
import { NAME_END } from './colonNames';

function mostHeadersFollowCrlf(sample: readonly string[], stamp: Stamp): boolean {
  const lines = sample.filter(line => line !== '');
  const headers = indexesOf(lines, line => stamp(line) !== null);
  return headers.filter(index => lines[index - 1]?.endsWith('\r')).length > headers.length / 2;
}

/** Nobody can paste a line that is later than their own message, so an editor changed its end. */
function wereLineEndsMixed(page: Page, stamp: Stamp): boolean {
  const text = page.sample.join('\n');
  const header = { ...page.header };
  const readStamp = createStampReader(
    { ...page, text, hasAt: text.startsWith.bind(text), header },
    stamp
  );
  const senders = new Set<string | null>();
  const laterWriters: (string | null)[] = [];
  let host: typeof header | undefined;
  for (let start = 0; start < text.length; start = lineEndAt(text, start) + 1) {
    const stampEnd = readStamp(start);
    if (stampEnd === -1) continue;
    const name = nameBefore(NAME_END, text.slice(stampEnd, lineEndAt(text, stampEnd)));
    if (!host || text[start - 2] === '\r') {
      host = { ...header };
      senders.add(name);
    } else if (header.date === host.date && header.time > host.time) {
      laterWriters.push(name);
    }
  }
  // A stranger's line could have been copied in another time zone.
  return laterWriters.some(name => senders.has(name));
}

/** An iPhone ends a record with CRLF, so that a header after a bare LF was pasted. */
export function endsRecordsWithCrlf(page: Page, stamp: Stamp): boolean {
  return mostHeadersFollowCrlf(page.sample, stamp) && !wereLineEndsMixed(page, stamp);
}
