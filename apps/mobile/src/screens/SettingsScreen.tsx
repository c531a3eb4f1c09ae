import { Text } from '@warmread/design';
import type { ReactElement } from 'react';

import { SubscriptionPanel } from '../billing';
import { useWording } from '../i18n';
import { useRuntime } from '../services';
import { LanguageChooser, PrivacySummary, YourData } from '../settings';
import { LegalLinks, Page } from '../shell';

interface SettingsScreenProps {
  onUpgrade: () => void;
  onBack: () => void;
}

export function SettingsScreen({ onUpgrade, onBack }: SettingsScreenProps): ReactElement {
  const { t } = useWording();
  const { version } = useRuntime().services.appInfo;
  return (
    <Page title={t('settings.title')} onBack={onBack}>
      <SubscriptionPanel onUpgrade={onUpgrade} />
      <LanguageChooser />
      <YourData />
      <PrivacySummary />
      <LegalLinks />
      <Text variant="small" centered>
        {t('settings.unofficial')}
      </Text>
      <Text variant="small" centered>
        {t('settings.version', { version })}
      </Text>
    </Page>
  );
}
