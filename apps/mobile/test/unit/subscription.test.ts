import { expect, it, vi } from 'vitest';

import { freeEntitlement } from '../../src/billing/subscription';
import { createStorage, launch, NOW } from './support/app';
import { aQuota } from './support/records';

const FREE = freeEntitlement(NOW);
const TERM = { plan: 'monthly', expiresAt: '2026-05-01T00:00:00.000Z' };
const PREMIUM = { ...FREE, isPremium: true, ...TERM };
const PROOF = { subscriberId: 'subscriber', proof: 'signed-transaction' };

async function subscribed(fields = {}) {
  const billing = {
    getEntitlement: vi.fn().mockResolvedValue({ ...PREMIUM, ...fields }),
    getProof: vi.fn().mockResolvedValue(PROOF),
  };
  const { subscription, storage } = await launch(createStorage(), { billing });
  await subscription.refresh();
  return { ...subscription, billing, storage };
}

it('saves the entitlement, but never the proof', async () => {
  const { proof, storage } = await subscribed();
  await vi.waitFor(() => expect(storage.data.has('settings/entitlement')).toBe(true));
  expect(proof.getState()).toEqual(PROOF);
  expect([...storage.data].join()).not.toContain(PROOF.proof);
  expect((await launch(storage)).subscription.entitlement.getState()).toEqual(PREMIUM);
});

it.each([
  ['holds before', TERM.expiresAt, true],
  ['lapses at', NOW.toISOString(), false],
])('%s its expiry while the store is out of reach', async (_, expiresAt, isPremium) => {
  const { billing, refresh, entitlement } = await subscribed({ expiresAt });
  billing.getEntitlement.mockRejectedValue(new Error('Offline'));
  await refresh();
  expect(entitlement.getState().isPremium).toBe(isPremium);
});

it('ends when the store says so', async () => {
  const { billing, refresh, entitlement, proof } = await subscribed();
  billing.getEntitlement.mockResolvedValue(FREE);
  billing.getProof.mockResolvedValue(null);
  await refresh();
  expect([entitlement.getState(), proof.getState()]).toEqual([FREE, null]);
});

it('ignores an answer that a later one has overtaken', async () => {
  const { billing, refresh, entitlement } = await subscribed();
  let answer;
  billing.getEntitlement.mockReturnValueOnce(new Promise(resolve => (answer = resolve)));
  const slow = refresh();
  await refresh();
  answer(FREE);
  await slow;
  expect(entitlement.getState()).toEqual(PREMIUM);
});

it('keeps the plan and expiry from the server where the store gives neither', async () => {
  const { learnFrom, refresh, entitlement } = await subscribed({ plan: null, expiresAt: null });
  learnFrom(aQuota({ tier: 'premium', ...TERM }));
  await refresh();
  expect(entitlement.getState()).toEqual(PREMIUM);
});

it('keeps an answer when only the later ask fails', async () => {
  const { billing, refresh, entitlement } = await subscribed(FREE);
  billing.getEntitlement.mockResolvedValueOnce(PREMIUM).mockRejectedValueOnce(new Error('Busy'));
  await Promise.all([refresh(), refresh()]);
  expect(entitlement.getState().isPremium).toBe(true);
});
