import { randomUUID } from 'node:crypto';

import {
  buildReadingRequest,
  computePatterns,
  computeStats,
  maskRecentMessages,
  type Chat,
  type Sender,
  type SideTally,
} from '@warmread/chat';
import type { ReadingMode, ReadingRequest } from '@warmread/contracts';

const kindsOf = ({ count, stickers, media }: SideTally) => ({
  text: count - stickers - media,
  sticker: stickers,
  media,
});

/** All that the app works out about a chat. */
export async function describeChat(chat: Chat, self: Sender): Promise<object> {
  const other = self === 0 ? 1 : 0;
  return {
    messenger: chat.messenger,
    language: chat.language,
    selfName: chat.names[self],
    otherName: chat.names[other],
    firstMessageAt: chat.firstMessageAt,
    lastMessageAt: chat.lastMessageAt,
    skipped: chat.skipped,
    kinds: { self: kindsOf(chat.tally.sides[self]), other: kindsOf(chat.tally.sides[other]) },
    stats: computeStats(chat, self),
    patterns: await computePatterns(chat, self),
  };
}

/** The body that a fresh install would post for a reading of the chat. */
export function payloadFor(chat: Chat, self: Sender, mode: ReadingMode): ReadingRequest {
  return buildReadingRequest({
    installId: randomUUID(),
    subscriberId: null,
    mode,
    analysis: { ...chat, stats: computeStats(chat, self) },
    messages: maskRecentMessages({ chat, self, names: { self: [], other: [] } }),
  });
}
