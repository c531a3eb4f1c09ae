import type { Messenger } from '@warmread/contracts';

import type { Progress } from '../progress';
import type { DateRules } from '../time/calendar';
import type { Markers } from './markers';
import type { Records } from './records';

/** What a line is to the scanner. */
export const LINE = {
  /** More of whatever is above it. */
  continuation: 0,
  /** The first line of a record with a sender. The reader has filled in the whole `Header`. */
  record: 1,
  /** A notice or a day line. It ends the record above, and its own continuations are dropped. */
  notice: 2,
} as const;
export type LineType = (typeof LINE)[keyof typeof LINE];

/** What was last read. A whole scan shares one, so that reading a line allocates nothing. */
export interface Header {
  /** The date in force, as written. */
  date: string;
  /** In seconds since midnight. */
  time: number;
  /** An index into `Page.names`. */
  name: number;
  bodyStart: number;
  /** For a body wrapped in quotes, the position of the closing one; otherwise -1. */
  closingQuote: number;
}

/** The text under scan, and what its readers share. */
export interface Page {
  text: string;
  /** `text.startsWith`, which both Hermes and V8 call faster once it is bound. */
  hasAt: (phrase: string, at: number) => boolean;
  /** Lines from all over the text, beginning with its first. */
  sample: readonly string[];
  header: Header;
  /** Every name met so far, cleaned. */
  names: string[];
  /** What `Layout.findNames` gave; empty in the first scan. */
  knownNames: readonly string[];
}

/** Reads the line from `start` up to its LF at `end`. */
export type LineReader = (start: number, end: number) => LineType;

/** The grammar of one kind of export file. */
export interface Layout {
  messenger: Messenger;
  /** Which of the sample's lines start a message in this layout. */
  findMessageLines: (sample: readonly string[]) => number[];
  /** Rewrites a file that isn't made of lines. */
  toLines?: (text: string, sample: readonly string[], progress: Progress) => Promise<string>;
  createReader: (page: Page) => LineReader;
  /** Names whose end only the whole file shows. If it finds any, the text is scanned again. */
  findNames?: (records: Records, progress: Progress) => Promise<string[]>;
  markersFor: (sample: readonly string[]) => Markers;
  dates: DateRules;
}

/** Everything that is particular to one messenger. */
export interface MessengerApp {
  layouts: readonly Layout[];
  /** What an export calls the person who made it. */
  selfNames: readonly string[];
  /** Patterns for a file name or an opening line. Each captures the other person's name. */
  titles: readonly RegExp[];
  /** The messenger's own emoji as an export spells them, each in round brackets. */
  ownEmoji: readonly string[];
  exportsInParts: boolean;
}
