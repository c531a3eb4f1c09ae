import { subscriberIdSchema } from '@warmread/contracts';

import { createPhoneServices } from '../../../src/native/phone';
import { emit, failure, native } from '../device';

const play = native.PlayBillingAndroid;
const TOKEN = `${'k'.repeat(24)}.AO-J1O${'x'.repeat(300)}`;
const paid = {
  productIds: ['premium'],
  purchaseToken: TOKEN,
  purchaseState: 1,
  isAcknowledged: false,
};
const pending = { ...paid, purchaseState: 2 };
const offer = (basePlanId, formattedPrice, offerId = null) => ({
  basePlanId,
  offerId,
  formattedPrice,
  offerToken: offerId ?? `${basePlanId}-token`,
});

let billing;
beforeEach(() => {
  play.getOffers.mockResolvedValue([
    offer('weekly', '₩3,900'),
    offer('yearly', '₩29,000', 'discount'),
    offer('yearly', '₩49,000'),
    offer('quarterly', '₩19,000'),
  ]);
  ({ billing } = createPhoneServices());
});

test('plans are the plain base plans that the app knows, yearly first', async () => {
  expect(await billing.getPlans()).toEqual([
    { plan: 'yearly', price: '₩49,000' },
    { plan: 'weekly', price: '₩3,900' },
  ]);
  expect(play.getOffers).toHaveBeenCalledWith('premium');

  play.getOffers.mockResolvedValue([]);
  expect(await billing.getPlans()).toEqual([]);
});

test('a purchase buys the base plan and acknowledges it', async () => {
  play.purchase.mockResolvedValue([paid]);
  expect(await billing.purchase('yearly')).toBe('purchased');
  expect(play.purchase).toHaveBeenCalledWith('yearly-token');
  expect(play.acknowledge.mock.calls).toEqual([[TOKEN]]);
});

test('a plan that isn’t on sale fails without a sheet', async () => {
  expect(await billing.purchase('monthly')).toBe('failed');
  expect(play.purchase).not.toHaveBeenCalled();
});

test.each([
  ['USER_CANCELED', 'cancelled', '1'],
  ['BILLING_UNAVAILABLE', 'failed', '3'],
  ['SERVICE_DISCONNECTED', 'failed', '-1'],
  ['NETWORK_ERROR', 'failed', '12'],
])('%s ends a purchase as %s', async (_, outcome, code) => {
  play.purchase.mockRejectedValue(failure(code));
  expect(await billing.purchase('weekly')).toBe(outcome);
});

test.each([
  ['purchased', [paid]],
  ['pending', [pending]],
  ['failed', []],
])('ITEM_ALREADY_OWNED goes by what the account holds: %s', async (outcome, purchases) => {
  play.purchase.mockRejectedValue(failure('7'));
  play.getPurchases.mockResolvedValue(purchases);
  expect(await billing.purchase('weekly')).toBe(outcome);
});

test('a pending purchase unlocks nothing until it is paid', async () => {
  play.purchase.mockResolvedValue([pending]);
  play.getPurchases.mockResolvedValue([pending]);
  expect(await billing.purchase('weekly')).toBe('pending');
  expect(await billing.getEntitlement()).toMatchObject({ isPremium: false });
  expect(await billing.getProof()).toBeNull();
  expect(play.acknowledge).not.toHaveBeenCalled();

  play.getPurchases.mockResolvedValue([paid]);
  expect(await billing.getEntitlement()).toMatchObject({
    isPremium: true,
    plan: null,
    expiresAt: null,
  });
  expect(play.acknowledge).toHaveBeenCalledWith(TOKEN);
});

test('a failed acknowledgement keeps Premium and is repeated until it holds', async () => {
  play.getPurchases.mockResolvedValue([paid]);
  play.acknowledge.mockRejectedValueOnce(failure('12'));
  expect(await billing.restore()).toMatchObject({ isPremium: true });
  await billing.getEntitlement();
  play.getPurchases.mockResolvedValue([{ ...paid, isAcknowledged: true }]);
  await billing.getEntitlement();
  expect(play.acknowledge).toHaveBeenCalledTimes(2);
});

test('another product unlocks nothing', async () => {
  play.getPurchases.mockResolvedValue([{ ...paid, productIds: ['stickers'] }]);
  expect(await billing.restore()).toMatchObject({ isPremium: false });
});

test('the proof is the token, beside a subscriber ID that the server accepts', async () => {
  play.getPurchases.mockResolvedValue([paid]);
  const { proof, subscriberId } = await billing.getProof();
  expect(proof).toBe(TOKEN);
  expect(subscriberIdSchema.safeParse(subscriberId).success).toBe(true);
});

test('an unreachable store is never taken for a lapsed subscription', async () => {
  play.getOffers.mockRejectedValue(failure('2'));
  play.getPurchases.mockRejectedValue(failure('2'));
  for (const call of ['getPlans', 'getEntitlement', 'getProof', 'restore']) {
    await expect(billing[call]()).rejects.toMatchObject({ code: '2' });
  }
  expect(await billing.purchase('yearly')).toBe('failed');
});

test('a listener hears of changed purchases until it unsubscribes', () => {
  const onChange = jest.fn();
  const unsubscribe = billing.subscribe(onChange);
  emit('onPurchasesChanged');
  unsubscribe();
  emit('onPurchasesChanged');
  expect(onChange).toHaveBeenCalledTimes(1);
});
