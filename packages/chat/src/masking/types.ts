import type { BySide, ReadingMode, ReadingRequest, SentMessage } from '@warmread/contracts';

import type { Chat, Sender } from '../chat';

/** A stretch of a text in UTF-16 units, as `slice` takes them. */
export interface Span {
  start: number;
  end: number;
}

export interface MaskedText {
  text: string;
  /** Where `text` holds A, B, [PHONE], [EMAIL] or [LINK] in place of something, in order. */
  masks: Span[];
}

/** A message as it would be sent, with what the preview needs beside it. */
export interface MaskedMessage extends SentMessage, MaskedText {
  /** Made of the message's time and side alone, and the same in a later export: safe to store. */
  key: string;
}

export interface MaskingInput {
  chat: Chat;
  self: Sender;
  /** Names to hide beside the chat's two display names. The nickname is among `other`. */
  names: BySide<readonly string[]>;
}

export interface ReadingRequestInput {
  installId: string;
  subscriberId?: string | null;
  mode: ReadingMode;
  /** May hold more, such as names: only these fields are read. */
  analysis: Pick<
    ReadingRequest,
    'messenger' | 'language' | 'firstMessageAt' | 'lastMessageAt' | 'stats'
  >;
  /** Ignored in `statsOnly` mode. */
  messages?: readonly MaskedMessage[];
  /** Keys of the messages that the user left out. No older message takes their place. */
  leftOut?: readonly string[];
}
