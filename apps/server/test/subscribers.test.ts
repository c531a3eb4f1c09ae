import { randomUUID } from 'node:crypto';

import { describe, expect, it, vi } from 'vitest';

import { createStandInStore } from '../../../dev/server';
import { readingRequest } from '../../../dev/server/harness';
import { VERIFIED_FOR_MS } from '../src/subscribers/callers';
import { phone, post, standInProof } from './support/client';
import { useWorld } from './support/world';

const world = useWorld();

describe('a subscription', () => {
  it('has one count, however many installs show its proof', async () => {
    const server = await world.start();
    const proof = standInProof();
    await phone(server, { proof }).read();

    expect((await phone(server, { proof }).read()).body.quota).toMatchObject({
      dayUsed: 2,
      dayLimit: 30,
      monthLimit: 300,
      tier: 'premium',
      plan: 'monthly',
      expiresAt: '2030-01-01T00:00:00.000Z',
    });
  });

  it('is not had by claiming its ID', async () => {
    const server = await world.start();
    await phone(server, { proof: standInProof({ id: 'paid' }) }).read();
    const claim = { ...readingRequest(randomUUID()), subscriberId: 'paid' };
    const { body } = await post(`${server.url}/readings`, claim);
    expect(body.quota).toMatchObject({ tier: 'free', dayUsed: 1 });
  });

  it('unlocks at once for an install that has spent its free readings', async () => {
    const server = await world.start();
    const { installId, readTimes } = phone(server);
    await readTimes(3);
    expect((await phone(server, { installId, proof: standInProof() }).read()).status).toBe(200);
  });

  it('is remembered briefly, and a refund shows after that', async () => {
    const verify = vi.fn(createStandInStore(world.now).verify);
    const user = phone(await world.start({}, { verify }), { proof: standInProof() });
    await user.readTimes(2);
    expect(verify).toHaveBeenCalledOnce();

    verify.mockResolvedValue(null);
    world.advance(VERIFIED_FOR_MS);
    expect(await user.quota()).toMatchObject({ tier: 'free' });
  });

  it('is not remembered past its expiry', async () => {
    const proof = standInProof({ expiresAt: '2026-03-14T12:00:01Z' });
    const user = phone(await world.start(), { proof });
    expect(await user.quota()).toMatchObject({ tier: 'premium' });
    world.advance(1000);
    expect(await user.quota()).toMatchObject({ tier: 'free', plan: null, expiresAt: null });
  });
});
