import { z } from 'zod';

import { chatStatsSchema, languageSchema, messengerSchema, wallTimeSchema } from './chat';
import { MAX_MESSAGE_CHARS, MAX_SENT_MESSAGES } from './limits';

export const installIdSchema = z.guid();

/** A claim until the store confirms it: the server counts by what the proof shows. */
export const subscriberIdSchema = z.string().min(1).max(200);

export const readingModeSchema = z.enum(['full', 'statsOnly']);
export type ReadingMode = z.infer<typeof readingModeSchema>;

/** A is the user, B the other person. */
const sentMessageSchema = z.strictObject({
  sender: z.enum(['A', 'B']),
  text: z
    .string()
    .min(1)
    .refine(text => Array.from(text).length <= MAX_MESSAGE_CHARS),
});
export type SentMessage = z.infer<typeof sentMessageSchema>;

const requestFields = {
  installId: installIdSchema,
  subscriberId: subscriberIdSchema.nullish(),
  messenger: messengerSchema,
  language: languageSchema,
  firstMessageAt: wallTimeSchema,
  lastMessageAt: wallTimeSchema,
  stats: chatStatsSchema,
};

/** The body of `POST /readings`. */
export const readingRequestSchema = z.discriminatedUnion('mode', [
  z.strictObject({ ...requestFields, mode: z.literal('statsOnly') }),
  z.strictObject({
    ...requestFields,
    mode: z.literal('full'),
    messages: z.array(sentMessageSchema).max(MAX_SENT_MESSAGES),
  }),
]);
export type ReadingRequest = z.infer<typeof readingRequestSchema>;
