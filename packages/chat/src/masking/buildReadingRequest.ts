import { MAX_SENT_MESSAGES, readingRequestSchema } from '@warmread/contracts';
import type { ReadingRequest } from '@warmread/contracts';

import type { ReadingRequestInput } from './types';

/** The one place where a request is made. Each field is named, so nothing else leaves the phone. */
export function buildReadingRequest({
  installId,
  subscriberId = null,
  mode,
  analysis: { messenger, language, firstMessageAt, lastMessageAt, stats },
  messages = [],
  leftOut = [],
}: ReadingRequestInput): ReadingRequest {
  const sent = messages
    .slice(-MAX_SENT_MESSAGES)
    .filter(({ key }) => !leftOut.includes(key))
    .map(({ sender, text }) => ({ sender, text }));

  return readingRequestSchema.parse({
    installId,
    subscriberId,
    mode,
    messenger,
    language,
    firstMessageAt,
    lastMessageAt,
    stats,
    ...(mode === 'full' && { messages: sent }),
  });
}
