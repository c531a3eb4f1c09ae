import { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSubscription, freeEntitlement, type Subscription } from '../billing/subscription';
import { createImporter, type Importer } from '../importing/importer';
import { forgetOrphanedAttempts } from '../reading/attemptCache';
import { NO_CONSENT } from '../reading/consent';
import {
  consentSchema,
  createRecordStore,
  entitlementSchema,
  openHistory,
  openSetting,
  prefsSchema,
  type Consent,
  type History,
  type Prefs,
  type StorageFailure,
} from '../storage';
import type { Services } from './services';

/** Every query that reads the history has a key that starts with this. */
export const HISTORY_QUERIES = 'history';

/** The services, and the app's long-lived state built on them. */
export interface Runtime {
  services: Services;
  queryClient: QueryClient;
  prefs: StoreApi<Prefs>;
  consent: StoreApi<Consent>;
  subscription: Subscription;
  history: History;
  importer: Importer;
  /** Set anew each time that a write or a delete fails. */
  storageFailure: StoreApi<{ kind?: StorageFailure }>;
}

/** Rejects when the phone's storage can't be read at all. */
export async function startRuntime(services: Services): Promise<Runtime> {
  const { storage, billing, files, now, newId } = services;
  const storageFailure: Runtime['storageFailure'] = createStore(() => ({}));
  const records = createRecordStore({
    storage,
    onFailure: kind => storageFailure.setState({ kind }),
  });
  // In any other network mode, a request made offline is parked and sent later, unasked.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });

  const [prefs, consent, entitlement, history] = await Promise.all([
    openSetting(records, 'prefs', prefsSchema, {
      installId: newId(),
      ageConfirmed: false,
      language: null,
    }),
    openSetting(records, 'consent', consentSchema, NO_CONSENT),
    openSetting(records, 'entitlement', entitlementSchema, freeEntitlement(now())),
    openHistory({
      records,
      async onChange(): Promise<void> {
        await importer.forgetDeleted();
        await forgetOrphanedAttempts(queryClient, history);
        await queryClient.invalidateQueries({ queryKey: [HISTORY_QUERIES] });
      },
    }),
  ]);
  const importer: Importer = createImporter({ history, files, now, newId });
  const subscription = createSubscription({ billing, entitlement, now });

  return { services, queryClient, prefs, consent, subscription, history, importer, storageFailure };
}
