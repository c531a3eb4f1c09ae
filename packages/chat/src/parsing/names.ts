import type { Page } from './layout';
import { HEAD_LENGTH } from './lines';
import { withoutMarks } from './patterns';

/** A name as it is shown and compared. WhatsApp puts `~` before one that isn't in the contacts. */
export function cleanName(written: string): string {
  return withoutMarks(written)
    .replace(/[\u00a0\u2009\u202f]/g, ' ')
    .trim()
    .replace(/^~ +/, '')
    .normalize('NFC');
}

/** A name as written, with the separator that follows it. */
interface Label {
  text: string;
  /** Its first character, which usually tells the two people apart without a call. */
  initial: string;
  name: number;
}

/**
 * Makes a function that reads the name at a position into the page's header, along with where the
 * body starts, and says whether there was a name.
 *
 * `findName` gets the rest of the line and returns the name as written, or null. It runs only for a
 * line that starts with neither of the last two names.
 */
export function createNameReader(
  { text, hasAt, header, names }: Page,
  separator: string,
  findName: (rest: string) => string | null
): (at: number, lineEnd: number) => boolean {
  const indexes = new Map<string, number>();
  let newer: Label | undefined;
  let older: Label | undefined;

  function findLabel(at: number, lineEnd: number): Label | undefined {
    const written = findName(text.slice(at, Math.min(lineEnd, at + HEAD_LENGTH)));
    const name = written && cleanName(written);
    if (!name) return undefined;
    if (!indexes.has(name)) indexes.set(name, names.push(name) - 1);
    older = newer;
    newer = { text: written + separator, initial: written[0]!, name: indexes.get(name)! };
    return newer;
  }

  return (at, lineEnd) => {
    let label: Label | undefined;
    if (newer && text[at] === newer.initial && hasAt(newer.text, at)) label = newer;
    else if (older && hasAt(older.text, at)) label = older;
    else label = findLabel(at, lineEnd);
    if (!label) return false;
    const labelEnd = at + label.text.length;
    header.name = label.name;
    header.bodyStart = labelEnd < lineEnd ? labelEnd : lineEnd;
    return true;
  };
}

/** What precedes the first separator. At the end of a line, its closing space may be missing. */
export function nameBefore(separator: string, rest: string): string | null {
  const end = `${rest.replace(/\r+$/, '')} `.indexOf(separator);
  return end === -1 ? null : rest.slice(0, end);
}
