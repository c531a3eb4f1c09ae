import { reportRequestSchema } from '@warmread/contracts';
import { Hono } from 'hono';

import { Refusal } from '../errors';
import type { Health } from '../health';
import type { Logger } from '../log';
import type { Quotas } from '../quota';
import type { Readings } from '../readings';
import type { Reports } from '../reports';
import type { CoreSettings } from '../settings';
import type { Callers } from '../subscribers';
import { limitBody } from './bodyLimit';
import { answerFailure } from './failures';
import { limitRate } from './rateLimit';
import { logRequests } from './requestLog';
import { readBody, readIdentity, readOrder } from './requests';

/** `/quota` is one address for every user, so a cache would hand one user's count to the next. */
const UNCACHED = { 'Cache-Control': 'no-store' };

interface AppOptions {
  callers: Callers;
  quotas: Quotas;
  readings: Readings;
  reports: Reports;
  checkHealth: () => Promise<Health>;
  rateLimit: CoreSettings['rateLimit'];
  log: Logger;
  now: () => Date;
}

export function createApp(options: AppOptions): Hono {
  const { callers, quotas, readings, reports, checkHealth, rateLimit, log, now } = options;
  const onError = answerFailure(now);

  const app = new Hono();
  app.onError(onError);
  app.notFound(c => onError(new Refusal('notFound'), c));
  app.use(logRequests(log));

  // Ahead of the rate limit, which a load balancer's probes would use up.
  app.get('/health', async c => {
    const health = await checkHealth();
    return health.status === 'down'
      ? c.json({ error: 'busy', ...health }, 503, UNCACHED)
      : c.json(health, 200, UNCACHED);
  });

  app.use(limitRate(rateLimit, now));
  app.use(limitBody);

  app.post('/readings', async c => c.json(await readings.create(await readOrder(c))));

  app.get('/quota', async c => {
    const caller = await callers.identify(readIdentity(c));
    return c.json(await quotas.status(caller), 200, UNCACHED);
  });

  app.post('/reports', async c => {
    const { reason } = await readBody(c, reportRequestSchema);
    await reports.count(reason);
    return c.body(null, 204);
  });

  return app;
}
