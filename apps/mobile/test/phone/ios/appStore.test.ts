import { createPhoneServices } from '../../../src/native/phone';
import { emit, failure, native } from '../device';

const storeKit = native.StoreKitIOS;
const monthly = {
  productId: 'app.warmread.premium.monthly',
  originalId: '2000000123456789',
  expiresAtMs: Date.UTC(2099, 0, 1),
  isUpgraded: false,
  jws: 'header.payload.signature',
};

let billing;
beforeEach(() => {
  ({ billing } = createPhoneServices());
});

test('plans are the products that the store knows, yearly first, priced in its words', async () => {
  expect(await billing.getPlans()).toEqual([]);

  storeKit.getProducts.mockResolvedValue([
    { id: 'app.warmread.premium.weekly', displayPrice: '2,99 €' },
    { id: 'app.warmread.premium.yearly', displayPrice: '39,99 €' },
  ]);
  expect(await billing.getPlans()).toEqual([
    { plan: 'yearly', price: '39,99 €' },
    { plan: 'weekly', price: '2,99 €' },
  ]);
});

test.each([
  ['verified', 'purchased'],
  ['unverified', 'failed'],
  ['pending', 'pending'],
  ['userCancelled', 'cancelled'],
])('the result %s ends a purchase as %s', async (result, outcome) => {
  storeKit.purchase.mockResolvedValue(result);
  expect(await billing.purchase('monthly')).toBe(outcome);
  expect(storeKit.purchase).toHaveBeenCalledWith(monthly.productId);
});

test.each([
  ['userCancelled', 'cancelled'],
  ['failed', 'failed'],
])('the error %s ends a purchase as %s', async (code, outcome) => {
  storeKit.purchase.mockRejectedValue({ code });
  expect(await billing.purchase('monthly')).toBe(outcome);
});

test('a current transaction gives Premium and its proof, with no sign-in prompt', async () => {
  storeKit.getCurrentEntitlements.mockResolvedValue([monthly]);
  expect(await billing.getEntitlement()).toMatchObject({
    isPremium: true,
    plan: 'monthly',
    expiresAt: '2099-01-01T00:00:00.000Z',
  });
  expect(await billing.getProof()).toEqual({
    subscriberId: monthly.originalId,
    proof: monthly.jws,
  });
  expect(storeKit.sync).not.toHaveBeenCalled();
});

test('a grace period keeps Premium past the expiry', async () => {
  storeKit.getCurrentEntitlements.mockResolvedValue([{ ...monthly, expiresAtMs: 1000 }]);
  expect(await billing.getEntitlement()).toMatchObject({ isPremium: true });
});

test.each([
  ['no transaction', []],
  ['another product', [{ ...monthly, productId: 'app.warmread.stickers' }]],
  ['a transaction that was upgraded from', [{ ...monthly, isUpgraded: true }]],
])('%s unlocks nothing', async (_, transactions) => {
  storeKit.getCurrentEntitlements.mockResolvedValue(transactions);
  expect(await billing.getEntitlement()).toMatchObject({ isPremium: false, plan: null });
  expect(await billing.getProof()).toBeNull();
});

test('restoring reads the entitlements after syncing', async () => {
  storeKit.sync.mockImplementation(async () => {
    await Promise.resolve();
    storeKit.getCurrentEntitlements.mockResolvedValue([monthly]);
  });
  expect(await billing.restore()).toMatchObject({ isPremium: true });
});

test('restoring bears a dismissed sign-in, and rejects when the store is unreachable', async () => {
  storeKit.sync.mockRejectedValue(failure('userCancelled'));
  expect(await billing.restore()).toMatchObject({ isPremium: false });

  storeKit.sync.mockRejectedValue(failure('failed'));
  await expect(billing.restore()).rejects.toMatchObject({ code: 'failed' });
});

test('transactions are observed from launch, and listeners hear of them', () => {
  expect(storeKit.observeTransactions).toHaveBeenCalledTimes(1);
  const [staying, leaving] = [jest.fn(), jest.fn()];
  billing.subscribe(staying);
  billing.subscribe(leaving)();
  emit('onTransaction');
  expect(staying).toHaveBeenCalledTimes(1);
  expect(leaving).not.toHaveBeenCalled();
});
