import { connect, migrate } from './database';
import { checkHealth } from './health';
import { createApp, listen, type Listener } from './http';
import type { Logger } from './log';
import type { Model } from './model';
import { createQuotas, schedulePurge } from './quota';
import { createReadings } from './readings';
import { createReports } from './reports';
import type { CoreSettings } from './settings';
import { createCallers, type Store } from './subscribers';

const QUERY_TIMEOUT_MS = 5_000;

interface ServerOptions {
  settings: CoreSettings;
  model: Model;
  store: Store;
  log: Logger;
  now?: () => Date;
}

/** Migrates, then listens. */
export async function startServer(options: ServerOptions): Promise<Listener> {
  const { settings, model, store, log, now = () => new Date() } = options;
  const { callCeilings, deadlineMs, rateLimit } = settings;
  await migrate(settings.database.url);

  const database = connect({ ...settings.database, queryTimeoutMs: QUERY_TIMEOUT_MS });
  const callers = createCallers({ database, store, now });
  const quotas = createQuotas({ database, ceilings: callCeilings, now });
  const app = createApp({
    callers,
    quotas,
    readings: createReadings({ callers, quotas, model, deadlineMs, log, now }),
    reports: createReports({ database, now }),
    checkHealth: () => checkHealth(database, model),
    rateLimit,
    log,
    now,
  });

  const listener = await listen(app, settings.address);
  const stopPurging = schedulePurge({ database, log, now });
  log.info({ port: listener.port }, 'listening');

  return {
    port: listener.port,
    async close() {
      stopPurging();
      await listener.close();
      await database.destroy();
      log.info('stopped');
    },
  };
}
