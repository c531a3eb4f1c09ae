import { patternsSchema } from '@warmread/chat';
import {
  chatStatsSchema,
  installIdSchema,
  languageSchema,
  levelSchema,
  messengerSchema,
  planSchema,
  readingModeSchema,
  relationshipTypeSchema,
  scoreSchema,
  tierSchema,
  wallTimeSchema,
} from '@warmread/contracts';
import { z } from 'zod';

import { LANGUAGES } from '../i18n/languages';

const id = z.string().min(1);
const time = z.iso.datetime();
const names = z.array(z.string());

export const personSchema = z.object({
  id,
  nickname: z.string().min(1),
  createdAt: time,
  /** Names to mask beside the display names. */
  hiddenNames: z.object({ self: names, other: names }),
  /** The display names in this person's exports, by which a newer export is recognised. */
  knownAs: z.array(z.object({ self: z.string(), other: z.string() })),
});
export type Person = z.infer<typeof personSchema>;

export const analysisSchema = z.object({
  id,
  personId: id.nullable(),
  messenger: messengerSchema,
  language: languageSchema,
  selfName: z.string(),
  otherName: z.string(),
  firstMessageAt: wallTimeSchema,
  lastMessageAt: wallTimeSchema,
  stats: chatStatsSchema,
  patterns: patternsSchema,
  skipped: z.int().nonnegative(),
  stickersKnown: z.boolean(),
  /** The order that the user confirmed, for a file that allows both. */
  dateOrder: z.enum(['dayFirst', 'monthFirst']).nullable(),
  fingerprint: z.string(),
  isSample: z.boolean(),
  createdAt: time,
});
export type Analysis = z.infer<typeof analysisSchema>;

export const readingSchema = z.object({
  id,
  analysisId: id,
  personId: id.nullable(),
  mode: readingModeSchema,
  score: scoreSchema,
  level: levelSchema,
  type: relationshipTypeSchema,
  summary: z.string(),
  /** In a free reading the second and third are empty. */
  reasons: z.array(z.string()).length(3),
  nextMessage: z.string().nullable(),
  keepInMind: z.string().nullable(),
  createdAt: time,
  tierAtCreation: tierSchema,
});
export type Reading = z.infer<typeof readingSchema>;

/** Messages that the user left out of readings, by time and side. */
export const leftOutSchema = z.array(z.string());

export const prefsSchema = z.object({
  installId: installIdSchema,
  ageConfirmed: z.boolean(),
  /** Null follows the device. */
  language: z.enum(LANGUAGES).nullable(),
});
export type Prefs = z.infer<typeof prefsSchema>;

export const consentSchema = z.object({
  previewSeen: z.boolean(),
  /** False after a stats-only consent, whose preview showed no messages. */
  messagesPreviewSeen: z.boolean(),
  agreedAt: time.nullable(),
  defaultMode: readingModeSchema,
});
export type Consent = z.infer<typeof consentSchema>;

export const entitlementSchema = z.object({
  isPremium: z.boolean(),
  plan: planSchema.nullable(),
  expiresAt: time.nullable(),
  checkedAt: time,
});
