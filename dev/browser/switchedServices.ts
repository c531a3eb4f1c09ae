import type { StoreApi } from 'zustand/vanilla';

import { createReadingApi, type ReadingApi } from '../../apps/mobile/src/api';
import type { Connectivity, KeyValueStore } from '../../apps/mobile/src/native';
import type { Switches } from './switches';

/** The real client, which records each call and sends readings to a failing address on demand. */
export function switchedApi(switches: StoreApi<Switches>): ReadingApi {
  const api = createReadingApi({ baseUrl: '/api' });
  const record = (call: string, payload: unknown): void =>
    switches.setState(({ requests }) => ({ requests: [...requests, { call, payload }] }));

  return {
    requestReading(call) {
      record('POST /readings', call.request);
      const { serverReply } = switches.getState();
      const target =
        serverReply === 'normal' ? api : createReadingApi({ baseUrl: `/fault/${serverReply}` });
      return target.requestReading(call);
    },
    getQuota(installId, proof) {
      record('GET /quota', { installId, ...proof });
      return api.getQuota(installId, proof);
    },
    report(report) {
      record('POST /reports', report);
      return api.report(report);
    },
  };
}

export function switchedStorage(
  storage: KeyValueStore,
  switches: StoreApi<Switches>
): KeyValueStore {
  const unlessFailing = (change: () => Promise<void>): Promise<void> =>
    switches.getState().storageFails
      ? Promise.reject(new Error('Storage is switched to fail'))
      : change();
  return {
    getMany: keys => storage.getMany(keys),
    getAllKeys: () => storage.getAllKeys(),
    setMany: entries => unlessFailing(() => storage.setMany(entries)),
    removeMany: keys => unlessFailing(() => storage.removeMany(keys)),
  };
}

export function switchedConnectivity(switches: StoreApi<Switches>): Connectivity {
  for (const event of ['online', 'offline']) {
    window.addEventListener(event, () => switches.setState({ offline: !navigator.onLine }));
  }
  return { isOnline: () => !switches.getState().offline, subscribe: switches.subscribe };
}
