import type { Settings } from '../settings';
import { createAppleStore } from './appleStore';
import { createGoogleStore, serviceAccountCredentials } from './googleStore';
import type { Store } from './store';

/** Apple's proof is a JWS: three parts, the first a JSON object. Google's token is opaque. */
const SIGNED_TRANSACTION = /^eyJ[\w-]*\.[\w-]*\.[\w-]*$/;

/** Both real stores as one. The proofs of a store that has no settings earn nothing. */
export function createAppStores({ apple, google }: Pick<Settings, 'apple' | 'google'>): Store {
  const appleStore = apple && createAppleStore(apple);
  const googleStore =
    google &&
    createGoogleStore({ credentials: serviceAccountCredentials(google), now: () => new Date() });

  return {
    async verify(proof, signal) {
      const store = SIGNED_TRANSACTION.test(proof) ? appleStore : googleStore;
      return store ? store.verify(proof, signal) : null;
    },
  };
}
