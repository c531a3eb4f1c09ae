import { randomUUID } from 'node:crypto';

import { type RawBuilder, sql } from 'kysely';

import { connect, unusableDatabase } from '../../apps/server/src';

/** For development and tests. Production has no default. */
export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/warmread';

const NO_SUCH_DATABASE = ['3D000'];
/** The second is what the loser gets when two processes create a database at once. */
const ALREADY_EXISTS = ['42P04', '23505'];

export interface ScratchDatabase {
  url: string;
  drop: () => Promise<void>;
}

const hasCode = (error: unknown, codes: string[]) =>
  codes.includes((error as { code?: string }).code ?? '');

function withDatabaseName(url: string, name: string): string {
  const address = new URL(url);
  address.pathname = `/${name}`;
  return address.href;
}

async function execute(url: string, statement: RawBuilder<unknown>): Promise<void> {
  const database = connect({ url, connections: 1 });
  try {
    await statement.execute(database);
  } finally {
    await database.destroy();
  }
}

/** Runs on the same server's `postgres` database, which is always there. */
function administer(url: string, statement: RawBuilder<unknown>): Promise<void> {
  return execute(withDatabaseName(url, 'postgres'), statement);
}

async function createDatabase(url: string): Promise<void> {
  const name = decodeURI(new URL(url).pathname.slice(1));
  try {
    await administer(url, sql`create database ${sql.id(name)}`);
  } catch (error) {
    if (!hasCode(error, ALREADY_EXISTS)) throw unusableDatabase(error);
  }
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    await execute(url, sql`select 1`);
  } catch (error) {
    if (!hasCode(error, NO_SUCH_DATABASE)) throw unusableDatabase(error);
    await createDatabase(url);
  }
}

/** An empty database of its own for a test or a benchmark, on the server of `DATABASE_URL`. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `warmread_scratch_${randomUUID().replaceAll('-', '')}`;
  const url = withDatabaseName(process.env.DATABASE_URL || DEFAULT_DATABASE_URL, name);
  await createDatabase(url);
  return {
    url,
    drop: () => administer(url, sql`drop database if exists ${sql.id(name)} with (force)`),
  };
}
