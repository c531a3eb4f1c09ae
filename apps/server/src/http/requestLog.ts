import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';

import { describeError, type Logger } from '../log';

/** One line a request. It names the route that matched, since the path is the client's text. */
export function logRequests(log: Logger): MiddlewareHandler {
  return async (c, next) => {
    const startedAt = performance.now();
    await next();
    const { status } = c.res;
    const line = {
      method: c.req.method,
      route: routePath(c, -1),
      status,
      ms: Math.round(performance.now() - startedAt),
      error: c.error && describeError(c.error),
    };
    log[status >= 500 ? 'warn' : 'info'](line, 'request');
  };
}
