import { sql } from 'kysely';
import { afterAll, afterEach, beforeAll, beforeEach, expect } from 'vitest';

import { createScratchDatabase, createStandInStore } from '../../../../dev/server';
import {
  readingAnswer,
  spawnProductionServer,
  startLoopbackApi,
} from '../../../../dev/server/harness';
import { connect, createAnthropicModel, createLog, migrate, startServer } from '../../src';
import { readSettings } from '../../src/settings';

export const eventually = read => expect.poll(read, { timeout: 30_000, interval: 20 });

/**
 * Gives each test empty tables on real PostgreSQL, a loopback provider for the real Anthropic SDK
 * and a clock to set. All that a test starts is stopped after it.
 */
export function useWorld() {
  let scratch;
  let cleanUps;

  const world = {
    database: undefined,
    databaseUrl: undefined,
    provider: undefined,
    time: undefined,
    logLines: [],

    now: () => world.time,
    setTime: iso => (world.time = new Date(iso)),
    advance: ms => (world.time = new Date(world.time.getTime() + ms)),
    onCleanUp: cleanUp => cleanUps.push(cleanUp),

    env: changes => ({
      DATABASE_URL: scratch.url,
      WARMREAD_API_HOST: '127.0.0.1',
      WARMREAD_API_PORT: '0',
      WARMREAD_DATABASE_CONNECTIONS: '4',
      WARMREAD_ANTHROPIC_KEY: 'made-up-key',
      WARMREAD_ANTHROPIC_URL: world.provider.url,
      WARMREAD_REQUESTS_PER_MINUTE: '100000',
      ...changes,
    }),

    /** An instance in this process, on the world's clock. */
    async start(env = {}, store = createStandInStore(world.now)) {
      const { core, anthropic } = readSettings(world.env(env));
      const server = await startServer({
        settings: core,
        model: createAnthropicModel(anthropic),
        store,
        log: createLog('info', { write: line => world.logLines.push(line) }),
        now: world.now,
      });
      world.onCleanUp(server.close);
      return { url: `http://127.0.0.1:${server.port}` };
    },

    /** The production entry in a process of its own, on the real clock. */
    async spawn(env = {}) {
      const server = await spawnProductionServer(world.env(env));
      world.onCleanUp(() => server.stop('SIGKILL'));
      return server;
    },

    async startApi(answer) {
      const api = await startLoopbackApi(answer);
      world.onCleanUp(api.close);
      return api;
    },

    /** Keeps the provider thinking until the returned function is called. */
    holdProvider() {
      let finish;
      const answer = new Promise(resolve => (finish = resolve));
      world.provider.answer = () => answer;
      return () => finish(readingAnswer());
    },

    providerIsAsked: times => eventually(() => world.provider.calls.length).toBe(times),

    async tableNames() {
      return (await world.database.introspection.getTables()).map(table => table.name);
    },

    rows: table => world.database.selectFrom(table).selectAll().execute(),
  };

  beforeAll(async () => {
    scratch = await createScratchDatabase();
    await migrate(scratch.url);
    world.databaseUrl = scratch.url;
    world.database = connect({ url: scratch.url, connections: 2 });
  });

  beforeEach(async () => {
    const tables = (await world.tableNames()).map(name => sql.id(name));
    await sql`truncate ${sql.join(tables)}`.execute(world.database);
    cleanUps = [];
    world.logLines = [];
    world.setTime('2026-03-14T12:00:00Z');
    world.provider = await world.startApi(() => readingAnswer());
  });

  afterEach(() => Promise.all(cleanUps.map(cleanUp => cleanUp())));

  afterAll(async () => {
    await world.database.destroy();
    await scratch.drop();
  });

  return world;
}
