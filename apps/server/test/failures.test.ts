import { request } from 'node:http';

import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import {
  errorAnswer,
  messageAnswer,
  MODEL_OUTPUT,
  readingAnswer,
  readingRequest,
} from '../../../dev/server/harness';
import { RESERVATION_MS } from '../src/quota/ledger';
import { burst, call, phone } from './support/client';
import { startDatabaseProxy } from './support/databaseProxy';
import { eventually, useWorld } from './support/world';

const world = useWorld();
const BUSY = { status: 503, body: { error: 'busy' } };

async function expectWholeQuotaLeft(user) {
  expect(await user.quota()).toMatchObject({ dayUsed: 0, monthUsed: 0 });
  world.provider.answer = () => readingAnswer();
  expect(await user.readTimes(4)).toEqual([200, 200, 200, 429]);
}

const isReleased = () =>
  eventually(() => world.rows('model_calls')).toMatchObject([{ state: 'released' }]);

describe('a provider failure is a 503 that counts nothing', () => {
  it.each([
    ['a bad request', () => errorAnswer(400, 'invalid_request_error')],
    ['a bad key', () => errorAnswer(401, 'authentication_error')],
    ['its own 429', () => errorAnswer(429, 'rate_limit_error')],
    ['an internal error', () => errorAnswer(500, 'api_error')],
    ['overload', () => errorAnswer(529, 'overloaded_error')],
    ['a dropped connection', () => Promise.reject(new Error('dropped'))],
    ['a reply that is no message', () => ({ status: 200, body: 'Welcome to the proxy' })],
    ['cut-off output', () => messageAnswer('{"reason1":"{B} sta', 'max_tokens')],
    ['an early stop', () => messageAnswer(JSON.stringify(MODEL_OUTPUT), 'max_tokens')],
    ['output that is not JSON', () => messageAnswer('Here is your reading!')],
    ['a score over 100', () => readingAnswer({ score: 101 })],
    ['a fractional score', () => readingAnswer({ score: 61.5 })],
    ['an unknown type', () => readingAnswer({ type: 'soulmates' })],
    ['a missing reason', () => readingAnswer({ reason3: undefined })],
    ['a blank summary', () => readingAnswer({ summary: '  ' })],
    ['a runaway summary', () => readingAnswer({ summary: 'and so on '.repeat(200) })],
    ['a suggestion that is only a blank', () => readingAnswer({ nextMessage: 'call [PHONE]' })],
  ])('%s', async (_, answer) => {
    const user = phone(await world.start());
    world.provider.answer = answer;

    expect(await user.read()).toMatchObject(BUSY);
    expect(world.provider.calls).toHaveLength(1);
    await expectWholeQuotaLeft(user);
  });

  it('a refusal, under a code of its own', async () => {
    const user = phone(await world.start());
    world.provider.answer = () => messageAnswer('', 'refusal');
    expect(await user.read()).toMatchObject({ status: 503, body: { error: 'declined' } });
    await expectWholeQuotaLeft(user);
  });

  it('a timeout, which cancels the call', async () => {
    const user = phone(await world.start({ WARMREAD_DEADLINE_MS: '1000' }));
    world.holdProvider();

    expect(await user.read()).toMatchObject(BUSY);
    expect(world.logLines.join('')).toContain('timedOut');
    await Promise.all(world.provider.calls.map(({ closed }) => closed));
    await expectWholeQuotaLeft(phone(await world.start(), user));
  });
});

describe('a client that hangs up', () => {
  function startReading(server, user, headers = {}) {
    const outgoing = request(`${server.url}/readings`, { method: 'POST', headers });
    return outgoing.on('error', () => {}).end(JSON.stringify(readingRequest(user.installId)));
  }

  it.each([
    ['a plain body', {}],
    ['a chunked body', { 'Transfer-Encoding': 'chunked' }],
  ])('cancels the call and is not counted, after %s', async (_, headers) => {
    const server = await world.start();
    const user = phone(server);
    world.holdProvider();
    const reading = startReading(server, user, headers);
    await world.providerIsAsked(1);

    reading.destroy();

    await world.provider.calls[0].closed;
    await eventually(() => world.logLines.join('')).toContain('cancelled');
    await expectWholeQuotaLeft(user);
  });

  it('is not counted even if it leaves while the count is being written', async () => {
    const server = await world.start();
    const user = phone(server);
    const finish = world.holdProvider();
    const reading = startReading(server, user);
    await world.providerIsAsked(1);

    const blocked = sql`
      select pid from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`;
    await world.database.transaction().execute(async transaction => {
      await transaction.selectFrom('model_calls').selectAll().forUpdate().execute();
      finish();
      await eventually(async () => (await blocked.execute(world.database)).rows).toHaveLength(1);
      reading.destroy();
      await user.quota();
    });

    await isReleased();
    await expectWholeQuotaLeft(user);
  });
});

describe('reservations', () => {
  it('of a killed instance are never counted, and expire', async () => {
    const doomed = await world.spawn();
    const user = phone(await world.start());
    world.holdProvider();
    const lost = burst(3, () => phone(doomed, user).read()).catch(() => 'connection lost');
    await world.providerIsAsked(3);

    await doomed.stop('SIGKILL');

    expect(await lost).toBe('connection lost');
    world.setTime(Date.now());
    expect(await user.quota()).toMatchObject({ dayUsed: 0 });
    world.advance(RESERVATION_MS);
    await expectWholeQuotaLeft(user);
  });

  it('of a frozen instance cannot be counted once they have expired', async () => {
    const user = phone(await world.start());
    world.provider.answer = () => {
      world.advance(RESERVATION_MS);
      return readingAnswer();
    };
    expect(await user.read()).toMatchObject(BUSY);
    await expectWholeQuotaLeft(user);
  });
});

describe('the server carries on, having counted nothing', () => {
  async function startBehindProxy(env = {}) {
    const proxy = await startDatabaseProxy(world.databaseUrl);
    world.onCleanUp(proxy.stop);
    const server = await world.start({ DATABASE_URL: proxy.url, ...env });
    return { proxy, server, user: phone(server) };
  }

  it('after a database restart in the middle of a reading', async () => {
    const { proxy, server, user } = await startBehindProxy();
    world.provider.answer = () => {
      proxy.stop();
      return readingAnswer();
    };

    expect(await user.read()).toMatchObject(BUSY);
    expect(await user.read()).toMatchObject(BUSY);
    expect(world.provider.calls).toHaveLength(1);
    expect(await user.quota()).toEqual({ error: 'busy' });
    expect(await call(`${server.url}/health`)).toMatchObject({
      status: 503,
      body: { error: 'busy', status: 'down', database: 'unreachable' },
    });

    await proxy.restart();
    expect((await call(`${server.url}/health`)).status).toBe(200);
    world.advance(RESERVATION_MS);
    await expectWholeQuotaLeft(user);
  });

  it('after its connection goes silent', async () => {
    const { proxy, user } = await startBehindProxy({ WARMREAD_DATABASE_CONNECTIONS: '1' });
    // The purge at start-up takes turns with these, so it is done before the connection dies.
    await user.quota();
    await user.quota();
    proxy.stall();
    expect(await user.read()).toMatchObject(BUSY);
    await expectWholeQuotaLeft(user);
  });

  it('after PostgreSQL ends the production process’s connections', async () => {
    const server = await world.spawn();
    await burst(8, () => call(`${server.url}/health`));
    await sql`
      select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = current_database() and backend_type = 'client backend'
        and pid <> pg_backend_pid()`.execute(world.database);

    await eventually(() => phone(server).quota()).toMatchObject({ dayUsed: 0 });
    expect(await server.stop('SIGTERM')).toBe(0);
  });
});
