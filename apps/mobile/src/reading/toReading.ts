import { levelOf, OTHER_PERSON_TOKEN, type ReadingReply } from '@warmread/contracts';

import type { Reading } from '../storage';

/** Keeps only the fields of the tier that the server counted the reading under. */
export function toReading(
  reply: ReadingReply,
  record: Pick<Reading, 'id' | 'analysisId' | 'personId' | 'mode' | 'createdAt'>
): Reading {
  const premium = reply.quota.tier === 'premium';
  return {
    ...record,
    score: reply.score,
    level: levelOf(reply.score),
    type: reply.type,
    summary: reply.summary,
    reasons: reply.reasons.map((reason, index) => (premium || index === 0 ? reason : '')),
    nextMessage: premium ? reply.nextMessage : null,
    keepInMind: premium ? reply.keepInMind : null,
    tierAtCreation: reply.quota.tier,
  };
}

/** The model never learns the nickname; it goes in when a reading is shown. */
export function withNickname(text: string, nickname: string): string {
  return text.split(OTHER_PERSON_TOKEN).join(nickname);
}
