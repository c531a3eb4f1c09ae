import { computePatterns, computeStats, type Chat, type Sender } from '@warmread/chat';

import type { Analysis } from '../storage';
import { namesOf } from './participants';

/** All that is kept of a chat. It holds no message text. */
export async function analyze(
  chat: Chat,
  self: Sender,
  record: Pick<Analysis, 'id' | 'personId' | 'createdAt'>,
  pause: () => Promise<void>
): Promise<Analysis> {
  await pause();
  const names = namesOf(chat, self);
  return {
    ...record,
    messenger: chat.messenger,
    language: chat.language,
    selfName: names.self,
    otherName: names.other,
    firstMessageAt: chat.firstMessageAt,
    lastMessageAt: chat.lastMessageAt,
    stats: computeStats(chat, self),
    patterns: await computePatterns(chat, self, { pause }),
    skipped: chat.skipped,
    stickersKnown: chat.stickersKnown,
    dateOrder: chat.guessedDateOrder,
    fingerprint: chat.fingerprint,
    isSample: record.personId === null,
  };
}
