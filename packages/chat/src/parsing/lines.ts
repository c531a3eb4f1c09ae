/** Stands on a line of its own between the parts of a chat that was exported as several files. */
export const PART_BREAK = '\x1c';

/** No header, day line or notice needs more characters than this to be recognised. */
export const HEAD_LENGTH = 400;

const NOT_BLANK = /\S/g;

/** The position of the LF that ends the line at `at`, or the end of the text. */
export function lineEndAt(text: string, at: number): number {
  const end = text.indexOf('\n', at);
  return end === -1 ? text.length : end;
}

/** The start of a line, without closing white space. */
export function lineHead(text: string, start: number, end: number): string {
  return text.slice(start, Math.min(end, start + HEAD_LENGTH)).trimEnd();
}

/** The start of the next line that isn't blank; empty at the end of the text or of a part. */
export function nextLineHead(text: string, lineEnd: number): string {
  NOT_BLANK.lastIndex = lineEnd;
  if (!NOT_BLANK.test(text)) return '';
  const start = NOT_BLANK.lastIndex - 1;
  return text[start] === PART_BREAK ? '' : lineHead(text, start, lineEndAt(text, start));
}

export function followsBlankLine(text: string, lineStart: number): boolean {
  return /\n[ \t\r]*\n$/.test(text.slice(Math.max(0, lineStart - 16), lineStart));
}

/** The indexes of the lines that pass the test. */
export function indexesOf(lines: readonly string[], test: (line: string) => boolean): number[] {
  return lines.map((line, index) => (test(line) ? index : -1)).filter(index => index !== -1);
}
