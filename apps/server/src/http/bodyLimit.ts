import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import { Refusal } from '../errors';

/** Fits the longest valid request, even with every character escaped. */
const MAX_BODY_BYTES = 256 * 1024;

const limitStream = bodyLimit({
  maxSize: MAX_BODY_BYTES,
  onError(c) {
    // The rest of the body is never read, so the connection can't carry another request.
    c.header('Connection', 'close');
    throw new Refusal('tooLarge');
  },
});

/**
 * Node holds a body to its declared length, so only one without a length needs Hono's check. That
 * opens a stream, which is slow, and which stops Node from skipping a body that we refuse.
 */
export const limitBody: MiddlewareHandler = (c, next) => {
  const declared = c.req.header('Content-Length');
  if (declared === undefined) return limitStream(c, next);
  if (Number(declared) > MAX_BODY_BYTES) throw new Refusal('tooLarge');
  return next();
};
