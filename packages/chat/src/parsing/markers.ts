import { KIND } from '../chat';

/** What a record turned out to be. */
export type Verdict =
  | { type: 'message'; kind: number }
  | { type: 'call'; missed: boolean; seconds: number | null }
  /** Its sender began the call whose outcome is a later record. */
  | { type: 'ringing' }
  /** Media in a file that spells out its calls; otherwise a system line. */
  | { type: 'undecided' }
  | { type: 'system' };

export const STICKER: Verdict = { type: 'message', kind: KIND.sticker };
export const MEDIA: Verdict = { type: 'message', kind: KIND.media };
/** A placeholder that the export writes for stickers and photos alike. */
export const MEDIA_OR_STICKER: Verdict = { type: 'message', kind: KIND.media };
export const UNDECIDED: Verdict = { type: 'undecided' };
export const SYSTEM: Verdict = { type: 'system' };
export const RINGING: Verdict = { type: 'ringing' };
export const MISSED_CALL: Verdict = { type: 'call', missed: true, seconds: null };

export function answeredCall(seconds: number | null): Verdict {
  return { type: 'call', missed: false, seconds };
}

/** An answered call of a length such as `0:54` or `1:04:49`; null for any other text. */
export function callLasting(length: string): Verdict | null {
  if (!/^ ?\d{1,3}(:\d\d){1,2}$/.test(length)) return null;
  return answeredCall(length.split(':').reduce((total, field) => total * 60 + Number(field), 0));
}

/** What a rule may know about a record besides its body. */
export interface RecordContext {
  name: string;
  /** The first character of the record's first line. */
  lead: () => string | undefined;
}

/**
 * One way in which a body can be something other than text. Nearly all bodies are text, so a rule
 * lists cheap clues, and `read` sees only the bodies that show one of them.
 */
export interface Rule {
  /** The body has the length and the outer characters of one of these. */
  like?: readonly string[];
  opens?: readonly string[];
  ends?: readonly string[];
  holds?: readonly string[];
  spansLines?: boolean;
  /** Gets the trimmed body. Null leaves it to the next rule. */
  read: (body: string, context: RecordContext) => Verdict | null;
}

export interface Markers {
  /** What the export adds to a body, such as an edit tag. It goes before any rule looks. */
  tags?: { opens: readonly string[]; ends: readonly string[] };
  /** At most 30. The first verdict wins; with none, the body is text. */
  rules: readonly Rule[];
}

/** A phrase table as one list. One file can mix languages, so all of them always apply. */
export function inAllLanguages(table: Record<string, readonly string[]>): readonly string[] {
  return [...new Set(Object.values(table).flat())];
}

/** A rule for bodies that are exactly one of the phrases. */
export function exactly(phrases: readonly string[], verdict: Verdict): Rule {
  return { like: phrases, read: body => (phrases.includes(body) ? verdict : null) };
}

/** A rule for bodies that start with one of the phrases. `read` gets what follows it. */
export function startingWith(
  phrases: readonly string[],
  read: (rest: string) => Verdict | null
): Rule {
  return {
    opens: phrases,
    read: body => {
      const phrase = phrases.find(opening => body.startsWith(opening));
      return phrase === undefined ? null : read(body.slice(phrase.length));
    },
  };
}
