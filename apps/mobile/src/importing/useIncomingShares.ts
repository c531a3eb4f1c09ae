import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { useWording } from '../i18n';
import { useRuntime } from '../services';
import { showToast } from '../shell';

/** Imports what is shared to the app. A share waits while it would cost the user typed text. */
export function useIncomingShares(ready: boolean, onStarted: () => void): void {
  const { services, importer } = useRuntime();
  const { shares } = services;
  const typing = useStore(importer.typing);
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
    if (!ready || typing) return;
    void takeAll();
    return shares.subscribe(() => void takeAll());
  }, [ready, typing, shares]);
}
