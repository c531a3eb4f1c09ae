import { type Migration, Migrator } from 'kysely';

import { connect, unusableDatabase } from './connect';
import { createTables } from './migrations/createTables';

/** Run in the order of their names. A released migration never changes. */
const MIGRATIONS: Record<string, Migration> = {
  '001-create-tables': createTables,
};

/** Safe when instances start together: the migrator holds an advisory lock. */
export async function migrate(url: string): Promise<void> {
  // A connection of its own, since a migration may take longer than a request's query may.
  const database = connect({ url, connections: 1 });
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  await database.destroy();
  if (error) throw unusableDatabase(error);
}
