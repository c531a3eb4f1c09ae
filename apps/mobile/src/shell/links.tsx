import { Button, Wrap } from '@warmread/design';
import type { ReactElement } from 'react';

import { useWording } from '../i18n';
import { useRuntime } from '../services';
import { showToast } from './Toasts';

export function useOpenUrl(): (url: string) => void {
  const { openUrl } = useRuntime().services;
  const { t } = useWording();
  return url => void openUrl(url).catch(() => showToast('error', t('common.linkFailed')));
}

export function LegalLinks(): ReactElement {
  const { termsUrl, privacyUrl } = useRuntime().services.appInfo;
  const { t } = useWording();
  const openUrl = useOpenUrl();
  return (
    <Wrap justify="center">
      <Button variant="ghost" label={t('common.terms')} onPress={() => openUrl(termsUrl)} />
      <Button variant="ghost" label={t('common.privacy')} onPress={() => openUrl(privacyUrl)} />
    </Wrap>
  );
}
