import { writeExport } from '../../../../dev/exports';
import { computePatterns } from '../../src';
import { read } from '../reading/support';

export const DAY = 86_400;
/** Monday 5 January 2026, as a wall time. */
export const MONDAY = Date.UTC(2026, 0, 5) / 1000;

/** Writes `{ wall, sender, kind, text }` rows as an export, and reads it with the real parser. */
export function chatOf(rows, format = 'whatsappIphone') {
  const messages = rows.map(row => ({ kind: 'text', text: 'hello', ...row }));
  const { bytes, name } = writeExport({ names: ['Ada', 'Bo'], messages }, format);
  return read(bytes, name);
}

/** An exchange on each day from `from` up to `to`, counted from `MONDAY`. The user opens it. */
export function dailyTalk(
  from,
  to,
  { turns = 10, replySec = 120, text = 'hello', opener = 0 } = {}
) {
  return Array.from({ length: (to - from) * turns }, (_, index) => {
    const [day, turn] = [from + Math.floor(index / turns), index % turns];
    return {
      wall: MONDAY + day * DAY + 9 * 3600 + turn * replySec,
      sender: (turn + opener) % 2,
      text,
    };
  });
}

export const patternsOf = async (rows, format?) => computePatterns(await chatOf(rows, format), 0);
