import {
  HEADERS,
  installIdSchema,
  languageSchema,
  readingRequestSchema,
} from '@warmread/contracts';
import type { Context } from 'hono';
import { accepts } from 'hono/accepts';
import type { z } from 'zod';

import { Refusal } from '../errors';
import type { ReadingOrder } from '../readings';
import type { Identity } from '../subscribers';

const DEFAULT_LANGUAGE = 'en';

/** The refusal gives no detail, since a validator's report can quote its input. */
function validate<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (!result.success) throw new Refusal('invalidRequest');
  return result.data;
}

/** Any language will do, but only a well-formed tag gets as far as the prompt. */
function readLanguage(c: Context): string {
  return accepts(c, {
    header: HEADERS.language,
    supports: [],
    default: DEFAULT_LANGUAGE,
    match: offers =>
      offers
        .toSorted((a, b) => b.q - a.q)
        .find(({ type, q }) => q > 0 && languageSchema.safeParse(type).success)?.type ??
      DEFAULT_LANGUAGE,
  });
}

/** From the raw request, since `c.req.json` would keep the text until the model has answered. */
export async function readBody<T>(c: Context, schema: z.ZodType<T>): Promise<T> {
  return validate(schema, await c.req.raw.json().catch(() => undefined));
}

/** The subscriber ID goes unread: it is only a claim, and the proof shows the real one. */
export function readIdentity(c: Context): Identity {
  return {
    installId: validate(installIdSchema, c.req.header(HEADERS.installId)),
    proof: c.req.header(HEADERS.storeProof),
  };
}

export async function readOrder(c: Context): Promise<ReadingOrder> {
  return {
    clientGone: c.req.raw.signal,
    request: await readBody(c, readingRequestSchema),
    readingLanguage: readLanguage(c),
    proof: c.req.header(HEADERS.storeProof),
    idempotencyKey: c.req.header(HEADERS.idempotencyKey),
  };
}
