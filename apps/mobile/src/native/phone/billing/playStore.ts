import { APP_ID, GOOGLE_PRODUCT_ID, PLANS, type Plan } from '@warmread/contracts';

import type { PlayPurchase, Spec as PlayBilling } from '../../../../specs/NativePlayBillingAndroid';
import type { PlanOffer, PurchaseOutcome } from '../../billing';
import { hasCode } from '../hasCode';
import type { Store, Subscription } from './store';

const PURCHASE_STATE = { purchased: 1, pending: 2 };
const RESPONSE_CODE = { userCanceled: '1', itemAlreadyOwned: '7' };

/** Enough of a token to tell subscribers apart, and too little to pass for one. */
const SUBSCRIBER_ID_LENGTH = 24;

function findPremium(purchases: PlayPurchase[], state: number): PlayPurchase | undefined {
  return purchases.find(
    ({ productIds, purchaseState }) =>
      productIds.includes(GOOGLE_PRODUCT_ID) && purchaseState === state
  );
}

function outcomeOf(purchases: PlayPurchase[]): PurchaseOutcome {
  if (findPremium(purchases, PURCHASE_STATE.purchased)) return 'purchased';
  return findPremium(purchases, PURCHASE_STATE.pending) ? 'pending' : 'failed';
}

function toSubscription({ purchaseToken }: PlayPurchase): Subscription {
  const subscriberId = purchaseToken.slice(0, SUBSCRIBER_ID_LENGTH);
  return { plan: null, expiresAt: null, subscriberId, proof: purchaseToken };
}

export function createPlayStore(play: PlayBilling): Store {
  /**
   * Google refunds a purchase that stays unacknowledged for three days. A failure here doesn't
   * hold Premium back, since every later look at the purchases tries again.
   */
  function acknowledged(purchases: PlayPurchase[]): PlayPurchase[] {
    const paid = findPremium(purchases, PURCHASE_STATE.purchased);
    if (paid && !paid.isAcknowledged) play.acknowledge(paid.purchaseToken).catch(() => undefined);
    return purchases;
  }

  const getPurchases = (): Promise<PlayPurchase[]> => play.getPurchases().then(acknowledged);

  /** The plain base plans only: the paywall shows no trial or discount, so it sells none. */
  async function getBasePlans(): Promise<(PlanOffer & { offerToken: string })[]> {
    const offers = await play.getOffers(GOOGLE_PRODUCT_ID);
    return offers.flatMap(({ basePlanId, offerId, offerToken, formattedPrice }) => {
      const plan = PLANS.find(name => name === basePlanId);
      return plan && !offerId ? { plan, price: formattedPrice, offerToken } : [];
    });
  }

  async function purchase(plan: Plan): Promise<PurchaseOutcome> {
    // Asked for again, because Google Play refuses stale product details.
    const offer = (await getBasePlans()).find(basePlan => basePlan.plan === plan);
    if (!offer) return 'failed';
    try {
      return outcomeOf(await play.purchase(offer.offerToken).then(acknowledged));
    } catch (error) {
      if (hasCode(error, RESPONSE_CODE.userCanceled)) return 'cancelled';
      if (hasCode(error, RESPONSE_CODE.itemAlreadyOwned)) return outcomeOf(await getPurchases());
      throw error;
    }
  }

  return {
    purchase,
    manageUrl: `https://play.google.com/store/account/subscriptions?sku=${GOOGLE_PRODUCT_ID}&package=${APP_ID}`,
    getOffers: async () => (await getBasePlans()).map(({ plan, price }) => ({ plan, price })),
    async getSubscription() {
      const paid = findPremium(await getPurchases(), PURCHASE_STATE.purchased);
      return paid ? toSubscription(paid) : null;
    },
    subscribe(onChange) {
      const subscription = play.onPurchasesChanged(onChange);
      return () => subscription.remove();
    },
  };
}
