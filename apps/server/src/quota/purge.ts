import type { Database } from '../database';
import { describeError, type Logger } from '../log';
import { before, periodsAt } from './periods';

const HOUR_MS = 60 * 60_000;
const BATCH_ROWS = 5_000;

/** Deletes what no limit looks at any more. The hour's delay spares readings that span midnight. */
export async function purgeOldCounters(database: Database, at: Date): Promise<void> {
  const { today, firstOfMonth } = periodsAt(before(at, HOUR_MS));
  await database.deleteFrom('free_calls').where('day', '<', today).execute();

  // A whole month goes at once, so batches keep each statement short.
  const batch = database
    .selectFrom('model_calls')
    .select(['subject', 'number'])
    .where('day', '<', firstOfMonth)
    .limit(BATCH_ROWS)
    .$asTuple('subject', 'number');
  const deleteBatch = database
    .deleteFrom('model_calls')
    .where(eb => eb(eb.refTuple('subject', 'number'), 'in', batch));
  let deleted;
  do {
    deleted = (await deleteBatch.executeTakeFirst()).numDeletedRows;
  } while (deleted > 0);
}

interface PurgeOptions {
  database: Database;
  log: Logger;
  now: () => Date;
}

/** Purges now and then hourly, until the returned function is called. */
export function schedulePurge({ database, log, now }: PurgeOptions): () => void {
  const purge = () => {
    purgeOldCounters(database, now()).catch((error: unknown) => {
      log.warn({ error: describeError(error) }, 'purge failed');
    });
  };
  purge();
  const timer = setInterval(purge, HOUR_MS);
  return () => clearInterval(timer);
}
