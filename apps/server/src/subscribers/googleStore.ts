import { hash } from 'node:crypto';

import { androidpublisher, type androidpublisher_v3, auth } from '@googleapis/androidpublisher';
import { APP_ID, GOOGLE_PRODUCT_ID, PLANS } from '@warmread/contracts';

import type { GoogleSettings } from '../settings';
import type { Store, Subscription } from './store';

type Purchase = androidpublisher_v3.Schema$SubscriptionPurchaseV2;
type Credentials = InstanceType<typeof auth.OAuth2>;

/** A cancelled subscription runs until the end of the period that was paid for. */
const ENTITLED_STATES = new Set<Purchase['subscriptionState']>([
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
]);

/** Google's answers to a made-up token, another app's, and one that expired long ago. */
const NO_SUCH_PURCHASE = new Set<unknown>([400, 404, 410]);

interface GoogleStoreOptions {
  credentials: Credentials;
  now: () => Date;
  rootUrl?: string;
}

/** The token itself is the proof, so only its hash is kept. */
const idOf = (token: string) => `google:${hash('sha256', token, 'base64url')}`;

function toSubscription(token: string, purchase: Purchase, at: Date): Subscription | null {
  const item = purchase.lineItems?.find(
    ({ productId, expiryTime }) => productId === GOOGLE_PRODUCT_ID && new Date(expiryTime ?? 0) > at
  );
  if (!item?.expiryTime || !ENTITLED_STATES.has(purchase.subscriptionState)) return null;
  return {
    id: idOf(token),
    replaces: purchase.linkedPurchaseToken ? idOf(purchase.linkedPurchaseToken) : undefined,
    plan: PLANS.find(plan => plan === item.offerDetails?.basePlanId) ?? null,
    expiresAt: new Date(item.expiryTime),
  };
}

export function serviceAccountCredentials({ email, key }: GoogleSettings): Credentials {
  return new auth.JWT({ email, key, scopes: 'https://www.googleapis.com/auth/androidpublisher' });
}

export function createGoogleStore({ credentials, now, rootUrl }: GoogleStoreOptions): Store {
  const { purchases } = androidpublisher({ version: 'v3', auth: credentials, rootUrl });

  return {
    async verify(token, signal) {
      // Signs in outside the `try`: a revoked key is a 400 too, and must not demote anyone.
      await credentials.getAccessToken();
      try {
        const { data } = await purchases.subscriptionsv2.get(
          { packageName: APP_ID, token },
          { signal, retry: false }
        );
        return toSubscription(token, data, now());
      } catch (error) {
        if (NO_SUCH_PURCHASE.has((error as { status?: number }).status)) return null;
        throw error;
      }
    },
  };
}
