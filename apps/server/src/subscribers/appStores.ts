import type { Settings } from '../settings';
import { createAppleStore } from './appleStore';
import { createGoogleStore, serviceAccountCredentials } from './googleStore';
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

export function createAppStores({ apple, google }: Pick<Settings, 'apple' | 'google'>): Store {
  const credentials = google && serviceAccountCredentials(google);
  return combineStores({
    apple: apple && createAppleStore(apple),
    google: credentials && createGoogleStore({ credentials, now: () => new Date() }),
  });
}
