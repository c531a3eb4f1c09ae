import { useRef } from 'react';

import { useWording } from '../i18n';
import { useRuntime } from '../services';
import { showToast } from '../shell';

/** Opens the file chooser, once however often it is tapped, and starts importing the choice. */
export function useChooseFile(onStarted?: () => void): () => void {
  const { services, importer } = useRuntime();
  const { t } = useWording();
  const choosing = useRef(false);

  async function choose(): Promise<void> {
    if (choosing.current) return;
    choosing.current = true;
    try {
      const file = await services.files.pick();
      if (!file) return;
      void importer.start([file]);
      onStarted?.();
    } catch {
      showToast('error', t('import.chooserFailed'));
    } finally {
      choosing.current = false;
    }
  }

  return () => void choose();
}
