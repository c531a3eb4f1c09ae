/** How far back from a question mark its link may start. */
const LONGEST_PATH = 2000;

const STARTS_QUERY = /[\w%&=#/]/;
/** With a scheme or `www.`, or a bare domain with a path. */
const LINK = /:\/\/|www\.|\w\.[a-z]{2,24}\//i;

/** Whether the `?` at a position asks something, rather than starting a link's query. */
export function isQuestionMarkAt(text: string, at: number, messageStart: number): boolean {
  const next = text[at + 1] ?? '';
  if (next <= ' ' || !STARTS_QUERY.test(next)) return true;
  const before = text.slice(Math.max(messageStart, at - LONGEST_PATH), at);
  const wordStart = Math.max(before.lastIndexOf(' '), before.lastIndexOf('\n')) + 1;
  return !LINK.test(before.slice(wordStart));
}

/** Whether the `//` or `www.` at a position opens a web address. */
export function isLinkAt(text: string, at: number): boolean {
  const before = text.slice(Math.max(0, at - 'https:'.length), at);
  if (text[at] === '/') return /https?:$/i.test(before);
  // In Japanese, a run of w is laughter.
  return !/\w$/.test(before) && /\w/.test(text.charAt(at + 'www.'.length));
}
