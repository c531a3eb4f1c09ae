import type { ApiError } from '@warmread/contracts';
import type { ErrorHandler } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

import { QuotaReached, Refusal } from '../errors';

/** None is a 429, which to the app means that the user's quota is spent. */
const STATUS: Record<ApiError['error'], ContentfulStatusCode> = {
  invalidRequest: 400,
  notFound: 404,
  tooLarge: 413,
  busy: 503,
  declined: 503,
  rateLimited: 503,
  atCapacity: 503,
};

export function answerFailure(now: () => Date): ErrorHandler {
  return (error, c) => {
    if (error instanceof QuotaReached) return c.json(error.quota, 429);

    const { code, retryAt } = error instanceof Refusal ? error : new Refusal('busy');
    if (retryAt) {
      const seconds = Math.ceil((retryAt.getTime() - now().getTime()) / 1000);
      c.header('Retry-After', String(Math.max(1, seconds)));
    }
    const body: ApiError = { error: code, retryAt: retryAt?.toISOString() };
    return c.json(body, STATUS[code]);
  };
}
