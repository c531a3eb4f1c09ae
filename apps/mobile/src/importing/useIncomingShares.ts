import { useEffect, useEffectEvent } from 'react';

import { useWording } from '../i18n';
import { useRuntime } from '../services';
import { showToast } from '../shell';

/** Imports what is shared to the app. Shares wait until `ready`; the latest one is shown. */
export function useIncomingShares(ready: boolean, onStarted: () => void): void {
  const { services, importer } = useRuntime();
  const { shares } = services;
  const { t } = useWording();

  const takeAll = useEffectEvent(async () => {
    const complain = (): void => showToast('error', t('import.shareFailed'));
    try {
      for (let files = await shares.take(); files; files = await shares.take()) {
        if (files.length === 0) {
          complain();
        } else {
          void importer.start(files);
          onStarted();
        }
      }
    } catch {
      complain();
    }
  });

  useEffect(() => {
    if (!ready) return;
    void takeAll();
    return shares.subscribe(() => void takeAll());
  }, [ready, shares]);
}
