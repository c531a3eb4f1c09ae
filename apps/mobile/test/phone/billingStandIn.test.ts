import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createBillingStandIn } from '../../../../dev/billing';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

let time;
let billing;
const launch = () =>
  createBillingStandIn({
    storage: createAsyncStorage('warmread'),
    now: () => new Date(time),
    newId: () => 'subscriber',
  });
const isPremium = async () => (await billing.getEntitlement()).isPremium;

beforeEach(() => {
  time = 0;
  billing = launch();
});

test('a subscription survives a restart and runs out with its plan', async () => {
  await billing.purchase('weekly');
  billing = launch();
  expect(await billing.getProof()).toEqual({
    subscriberId: 'subscriber',
    proof: `stand-in:weekly:${WEEK_MS}:subscriber`,
  });
  time = WEEK_MS;
  expect(await billing.getProof()).toBeNull();
});

test.each(['pending', 'cancelled', 'failed'])('a %s purchase grants nothing', async outcome => {
  billing.setOutcome(outcome);
  expect(await billing.purchase('weekly')).toBe(outcome);
  expect(await isPremium()).toBe(false);
});

test('listeners hear of an approval and of an expiry', async () => {
  const onChange = jest.fn();
  billing.subscribe(onChange);
  billing.setOutcome('pending');
  await billing.purchase('monthly');

  await billing.approvePending();
  expect(await isPremium()).toBe(true);
  await billing.expire();
  expect(await isPremium()).toBe(false);
  expect(onChange).toHaveBeenCalledTimes(2);
});

test('while it is unreachable, only the cache answers', async () => {
  await billing.purchase('weekly');
  billing.setReachable(false);
  await expect(billing.getPlans()).rejects.toThrow('unreachable');
  await expect(billing.restore()).rejects.toThrow('unreachable');
  expect(await billing.purchase('yearly')).toBe('failed');
  expect(await billing.getEntitlement()).toMatchObject({ isPremium: true, plan: 'weekly' });
});
