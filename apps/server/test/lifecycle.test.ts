import { describe, expect, it, onTestFinished } from 'vitest';

import { createScratchDatabase } from '../../../dev/server';
import { call, phone, standInProof } from './support/client';
import { unreachableDatabaseUrl } from './support/databaseProxy';
import { eventually, useWorld } from './support/world';

const world = useWorld();

it('migrates an empty database once when several instances start together', async () => {
  const empty = await createScratchDatabase();
  onTestFinished(empty.drop);
  const servers = await Promise.all([1, 2, 3].map(() => world.start({ DATABASE_URL: empty.url })));
  for (const server of servers) expect((await phone(server).read()).status).toBe(200);
});

describe('the production entry', () => {
  it('serves without store settings, and honours no stand-in proof', async () => {
    const server = await world.spawn();
    const { body } = await phone(server, { proof: standInProof() }).read();

    expect(body).toMatchObject({ score: 78, quota: { tier: 'free' } });
    expect((await call(`${server.url}/health`)).body.status).toBe('ok');
    expect(server.output()).toMatch(/WARMREAD_APPLE_.*\n.*WARMREAD_GOOGLE_/);
  });

  it('finishes the readings under way before it stops, and takes no more', async () => {
    const server = await world.spawn();
    const finish = world.holdProvider();
    const reading = phone(server).read();
    await world.providerIsAsked(1);

    const exitCode = server.stop('SIGTERM');
    await eventually(server.output).toContain('stopping');
    await expect(phone(server).read()).rejects.toThrow('fetch failed');
    finish();

    expect((await reading).status).toBe(200);
    expect(await exitCode).toBe(0);
    expect(await world.rows('model_calls')).toMatchObject([{ state: 'counted' }]);
  });

  it('names every missing setting in one line', async () => {
    await expect(world.spawn({ DATABASE_URL: '', WARMREAD_ANTHROPIC_KEY: '' })).rejects.toThrow(
      /^Exited with 1: .* DATABASE_URL is not set; WARMREAD_ANTHROPIC_KEY is not set\. .*\n$/
    );
  });

  it('names DATABASE_URL, and not its password, when PostgreSQL is unreachable', async () => {
    const env = { DATABASE_URL: await unreachableDatabaseUrl('hunter2') };
    const { message } = await world.spawn(env).catch(error => error);
    expect(message).toMatch(/^Exited with 1: .*DATABASE_URL: connect ECONNREFUSED/s);
    expect(message).not.toContain('hunter2');
  });

  it('names the port setting when the port is taken', async () => {
    const env = { WARMREAD_API_PORT: new URL(world.provider.url).port };
    await expect(world.spawn(env)).rejects.toThrow(/^Exited with 1: .*API_PORT.*EADDRINUSE/s);
  });
});
