import type { AppleSettings, GoogleSettings, Settings } from '../settings';
import type { Store } from './store';

/** Apple's proof is a JWS: three parts, the first a JSON object. Google's token is opaque. */
const SIGNED_TRANSACTION = /^eyJ[\w-]*\.[\w-]*\.[\w-]*$/;

/** Sends each proof to the store that it came from. A missing store's proofs earn nothing. */
export function combineStores({ apple, google }: { apple?: Store; google?: Store }): Store {
  return {
    async verify(proof, signal) {
      const store = SIGNED_TRANSACTION.test(proof) ? apple : google;
      return store ? store.verify(proof, signal) : null;
    },
  };
}

async function loadAppleStore(settings: AppleSettings): Promise<Store> {
  const { createAppleStore } = await import('./appleStore');
  return createAppleStore(settings);
}

async function loadGoogleStore(settings: GoogleSettings): Promise<Store> {
  const { createGoogleStore, serviceAccountCredentials } = await import('./googleStore');
  const credentials = serviceAccountCredentials(settings);
  return createGoogleStore({ credentials, now: () => new Date() });
}

/** The stores' SDKs are large, so each is loaded only if its store is set up. */
export async function createAppStores({
  apple,
  google,
}: Pick<Settings, 'apple' | 'google'>): Promise<Store> {
  return combineStores({
    apple: apple && (await loadAppleStore(apple)),
    google: google && (await loadGoogleStore(google)),
  });
}
