import { hash } from 'node:crypto';

import { Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';

import { StartupError } from '../errors';
import type { Database, Tables } from './tables';

/** For a new connection, or for a turn on one of the pool's, which a burst makes slow to come. */
const CONNECTION_WAIT_MS = 10_000;

interface ConnectOptions {
  url: string;
  connections: number;
  queryTimeoutMs?: number;
}

/**
 * Lends Kysely a client that does two things its own driver doesn't. Statements get a name, so
 * PostgreSQL plans each once, where planning a reservation takes longer than running it. And a
 * connection is dropped after a failure, since one that timed out is still waiting for its answer.
 */
function lend(client: pg.PoolClient): PostgresPoolClient {
  let failed = false;
  const query = (text: string, values: unknown[]) =>
    client.query({ name: hash('sha1', text), text, values }).catch((error: unknown) => {
      failed = true;
      throw error;
    });
  const release = (destroy?: boolean) => client.release(destroy || failed);
  // Kysely's type also has a form of `query` for cursors, which it uses only if given one.
  return { query, release } as unknown as PostgresPoolClient;
}

export function connect({ url, connections, queryTimeoutMs }: ConnectOptions): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: connections,
    connectionTimeoutMillis: CONNECTION_WAIT_MS,
    query_timeout: queryTimeoutMs,
    keepAlive: true,
  });
  // A dropped connection fails its query, and the pool replaces it. It also emits an error, on the
  // pool when idle and on the client when in use, which ends the process if nobody listens.
  const carryOn = () => {};
  pool.on('error', carryOn);
  pool.on('connect', client => client.on('error', carryOn));

  const lender = { connect: () => pool.connect().then(lend), end: () => pool.end() };
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool: lender }) });
}

/** Gives the driver's reason, which never holds the password, in place of the address. */
export function unusableDatabase(error: unknown): StartupError {
  // When every address of a host refuses, Node's error has a code but no message.
  const { message, code } = error as NodeJS.ErrnoException;
  return new StartupError(`Cannot use PostgreSQL at DATABASE_URL: ${message || code}`);
}
