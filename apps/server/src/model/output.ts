import { zodOutputFormat } from '@anthropic-ai/sdk/helpers/zod';
import { relationshipTypeSchema, scoreSchema } from '@warmread/contracts';
import { z } from 'zod';

import { Fault } from '../errors';
import type { Draft } from './model';

/** Several times what the prompt asks for: it stops a runaway, not a wordy reading. */
const MAX_FIELD_CHARS = 800;

const text = () => z.string().trim().max(MAX_FIELD_CHARS);

/**
 * The provider can't hold an array to three items, hence three fields. The reasons come first so
 * that the score follows from them.
 */
const outputSchema = z.object({
  reason1: text().min(1),
  reason2: text().min(1),
  reason3: text().min(1),
  score: scoreSchema,
  // The provider may return an enum's value in another letter case.
  type: z.preprocess(value => String(value).toLowerCase(), relationshipTypeSchema),
  summary: text().min(1),
  nextMessage: text(),
  keepInMind: text().min(1),
});

/** The same for every request: the provider caches it, so it must hold nobody's data. */
export const OUTPUT_FORMAT = zodOutputFormat(outputSchema);

export function parseDraft(json: string): Draft {
  try {
    const { reason1, reason2, reason3, nextMessage, ...rest } = OUTPUT_FORMAT.parse(json);
    return { ...rest, reasons: [reason1, reason2, reason3], nextMessage: nextMessage || null };
  } catch {
    throw new Fault('malformedOutput');
  }
}
