import { QueryClientProvider } from '@tanstack/react-query';
import { Screen } from '@warmread/design';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { LocalizationProvider, useWording } from '../i18n';
import { RuntimeContext, startRuntime, useRuntime, type Runtime, type Services } from '../services';
import { StorageError } from './MissingPage';
import { showToast } from './Toasts';

function StorageFailureToasts(): null {
  const { t } = useWording();
  const { storageFailure } = useRuntime();
  useEffect(
    () =>
      storageFailure.subscribe(
        ({ kind }) => kind && showToast('error', t(`storage.failed.${kind}`))
      ),
    [storageFailure, t]
  );
  return null;
}

function Started({ runtime, children }: { runtime: Runtime; children: ReactNode }): ReactElement {
  const { locale, now } = runtime.services;
  const language = useStore(runtime.prefs, prefs => prefs.language);
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <LocalizationProvider chosen={language} device={locale} now={now}>
          <StorageFailureToasts />
          {children}
        </LocalizationProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}

/** Opens what the phone has stored, then shows its children with the runtime around them. */
export function Startup({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactElement {
  const [state, setState] = useState<Runtime | 'starting' | 'failed'>('starting');
  const starting = state === 'starting';
  useEffect(() => {
    if (starting) startRuntime(services).then(setState, () => setState('failed'));
  }, [starting, services]);

  if (starting) return <Screen />;
  if (state !== 'failed') return <Started runtime={state}>{children}</Started>;
  return (
    <LocalizationProvider chosen={null} device={services.locale} now={services.now}>
      <Screen>
        <StorageError onRetry={() => setState('starting')} />
      </Screen>
    </LocalizationProvider>
  );
}
