import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  Environment,
  type LastTransactionsItem,
  SignedDataVerifier,
  Status,
  VerificationException,
} from '@apple/app-store-server-library';
import { APP_ID, APPLE_PRODUCT_IDS, PLANS } from '@warmread/contracts';
import fetch from 'node-fetch';

import { Fault } from '../errors';
import type { AppleSettings } from '../settings';
import type { Store, Subscription } from './store';

/**
 * App Review buys in the sandbox against the live server. The library's two other environments
 * skip the signature check, and must never be added here.
 */
const API_URLS = {
  [Environment.PRODUCTION]: 'https://api.storekit.apple.com',
  [Environment.SANDBOX]: 'https://api.storekit-sandbox.apple.com',
};
type SignedEnvironment = keyof typeof API_URLS;

const NO_SUCH_PURCHASE = new Set<APIException['apiError']>([
  APIError.ACCOUNT_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.TRANSACTION_ID_NOT_FOUND,
]);

interface AppleStoreOptions extends AppleSettings {
  apiUrls?: typeof API_URLS;
}

const planOf = (productId?: string) => PLANS.find(plan => APPLE_PRODUCT_IDS[plan] === productId);

/** The library's client takes no signal or address, but leaves its transport to a subclass. */
class CancellableClient extends AppStoreServerAPIClient {
  private readonly apiUrl: string;

  constructor(
    { signingKey, keyId, issuerId, apiUrls = API_URLS }: AppleStoreOptions,
    environment: SignedEnvironment,
    private readonly signal: AbortSignal
  ) {
    super(signingKey, keyId, issuerId, APP_ID, environment);
    this.apiUrl = apiUrls[environment];
  }

  protected override makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | Buffer | undefined,
    headers: Record<string, string>
  ) {
    const url = `${this.apiUrl}${path}?${query.toString()}`;
    return fetch(url, { method, body, headers, signal: this.signal });
  }
}

function createEnvironmentStore(options: AppleStoreOptions, environment: SignedEnvironment): Store {
  // Revocation checks can take 30 s, and Apple is asked about every purchase anyway.
  const onlineChecks = false;
  const verifier = new SignedDataVerifier(
    [options.rootCertificate],
    onlineChecks,
    environment,
    APP_ID,
    options.appAppleId
  );

  /** A signed transaction stays valid after a refund or a lapse, so it only says whose it is. */
  async function purchaseIdOf(proof: string): Promise<string | undefined> {
    try {
      const transaction = await verifier.verifyAndDecodeTransaction(proof);
      return planOf(transaction.productId) && transaction.originalTransactionId;
    } catch (error) {
      if (error instanceof VerificationException) return undefined;
      throw error;
    }
  }

  async function fetchLatest(purchaseId: string, signal: AbortSignal) {
    try {
      const client = new CancellableClient(options, environment, signal);
      const { data: groups = [] } = await client.getAllSubscriptionStatuses(purchaseId);
      return groups
        .flatMap(group => group.lastTransactions ?? [])
        .find(item => item.originalTransactionId === purchaseId);
    } catch (error) {
      if (error instanceof APIException && NO_SUCH_PURCHASE.has(error.apiError)) return undefined;
      throw error;
    }
  }

  async function toSubscription(latest: LastTransactionsItem): Promise<Subscription | null> {
    const { status, signedTransactionInfo = '', signedRenewalInfo = '' } = latest;
    if (status !== Status.ACTIVE && status !== Status.BILLING_GRACE_PERIOD) return null;

    const transaction = await verifier.verifyAndDecodeTransaction(signedTransactionInfo);
    const expiry =
      status === Status.ACTIVE
        ? transaction.expiresDate
        : (await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo)).gracePeriodExpiresDate;
    if (expiry === undefined) throw new Fault('appleGaveNoExpiry');
    return {
      id: `apple:${environment}:${latest.originalTransactionId}`,
      plan: planOf(transaction.productId) ?? null,
      expiresAt: new Date(expiry),
    };
  }

  return {
    async verify(proof, signal) {
      const purchaseId = await purchaseIdOf(proof);
      const latest = purchaseId && (await fetchLatest(purchaseId, signal));
      return latest ? toSubscription(latest) : null;
    },
  };
}

export function createAppleStore(options: AppleStoreOptions): Store {
  const production = createEnvironmentStore(options, Environment.PRODUCTION);
  const sandbox = createEnvironmentStore(options, Environment.SANDBOX);
  return {
    verify: async (proof, signal) =>
      (await production.verify(proof, signal)) ?? sandbox.verify(proof, signal),
  };
}
