import type { Messenger } from '@warmread/contracts';

/** One of the two people, numbered in the order in which they first write. */
export type Sender = 0 | 1;

export type DateOrder = 'dayFirst' | 'monthFirst';

export const KIND = { text: 0, sticker: 1, media: 2 } as const;

/** What a message holds, a bit each. In a caption, only emoji count. */
export const FLAG = { question: 1, emoji: 2, link: 4 } as const;

/** The counted messages in file order, a column per field. System lines are not among them. */
export interface Messages {
  count: number;
  /** The time as written, in seconds since 1970 as if it were UTC. Gives hours and days. */
  wall: Float64Array;
  /** The same time in the device's zone, in real seconds since 1970. Gives gaps. */
  instant: Float64Array;
  sender: Uint8Array;
  /** Values of `KIND`. */
  kind: Uint8Array;
  /** Bits of `FLAG`. A link is one that starts with `http://`, `https://` or `www.`. */
  flags: Uint8Array;
  /** A text's length in UTF-16 units, any direction marks included; 0 for stickers and media. */
  textLength: Uint32Array;
  /** What was typed, with LF line ends and without the export's quoting, marks or edit tag. */
  textAt: (index: number) => string;
}

/** A call record. For everything but the call statistics it is a system line. */
export interface Call {
  /** As `Messages.wall`. */
  wall: number;
  /** Null where the export names neither of the two. */
  caller: Sender | null;
  /** Missed, declined, cancelled or unanswered. */
  missed: boolean;
  /** Null where the export gives no length. */
  seconds: number | null;
}

/** One sender's totals. */
export interface SideTally {
  /** Text, stickers and media together. */
  count: number;
  stickers: number;
  media: number;
  questions: number;
  /** Stickers, and texts that hold an emoji. */
  emoji: number;
  starts: number;
  medianReplySec: number | null;
  /** Messages in each of `Tally.weekStarts`. */
  weekly: readonly number[];
}

/** What the six statistics are made of, whoever the user is. */
export interface Tally {
  /** By `Sender`. */
  sides: readonly [SideTally, SideTally];
  hours: readonly number[];
  weekStarts: readonly string[];
}

/** A parsed export. It holds message text, so it lives in memory only. */
export interface Chat {
  messenger: Messenger;
  language: string;
  names: readonly [string, string];
  /** Who exported the chat, where the file tells. */
  exporter: Sender | null;
  firstMessageAt: string;
  lastMessageAt: string;
  /** Messages left out because their dates are in a minority format. */
  skipped: number;
  /** The order that dates were read in, when the file allows both; otherwise null. */
  guessedDateOrder: DateOrder | null;
  /** False when the export writes stickers and photos alike. */
  stickersKnown: boolean;
  /** Equal for the same export by any route, zipped or not, in any zone and either date order. */
  fingerprint: string;
  messages: Messages;
  /** In file order. */
  calls: readonly Call[];
  tally: Tally;
}
